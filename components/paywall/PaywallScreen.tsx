import type { PlanId } from '@study/entitlement';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, HeroCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Option } from '@/components/ui/Option';
import { Body, Footer, Header, Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import type { Plan } from '@/lib/billing/billing';
import { isTestStore } from '@/lib/billing/test-store';
import { NO_STORE, useStoreAction } from '@/lib/billing/use-store-action';
import { goBack } from '@/lib/navigation';
import { QUERY_KEYS } from '@/lib/queries';
import { selectStatus } from '@/store/account-state';
import { PlanStatus } from './PlanStatus';
import { TestStoreControls } from './TestStoreControls';

const BENEFITS = [
  'Remember: the facts to recall',
  'Why it matters, with a sample question',
  'Your whole revision queue, every day',
];
const PLANS = {
  monthly: { name: 'Monthly', period: 'a month' },
  yearly: { name: 'Yearly', period: 'a year' },
};

const describeTerms = ({ id, price }: Plan) => `${price} ${PLANS[id].period}, until you cancel`;

export function PaywallScreen() {
  const { billing } = useAccount();
  const isPro = useAccountState(selectStatus) === 'pro';
  const plans = useQuery({
    queryKey: QUERY_KEYS.plans,
    queryFn: async () => billing?.getPlans() ?? [],
  });
  const [planId, setPlanId] = useState<PlanId>('monthly');
  const chosen = plans.data?.find(({ id }) => id === planId);
  const { ask, restore, isBusy, failure, outcome } = useStoreAction();
  const buy = () =>
    ask(
      (store) => store.purchase(planId),
      'Pro is on.',
      'The purchase was cancelled. Nothing has changed.',
    );

  return (
    <Screen>
      <TopBar />
      <Body>
        <Header above="Subscription" title="Exam Current Affairs Pro" />
        {billing && isTestStore(billing) && (
          <Notice message="This is a test store. Its prices are examples, and no money is taken." />
        )}
        <HeroCard label="With Pro" title="All four layers, and no daily limit">
          {BENEFITS.map((benefit) => (
            <Row key={benefit} gap={10}>
              <Icon name="check" tone="onAccent" size={14} />
              <Text tone="onAccent">{benefit}</Text>
            </Row>
          ))}
        </HeroCard>
        {!billing && <Notice message={NO_STORE} />}
        {billing && !isPro && (
          <Loaded query={plans} shape="rows">
            {(offered) => (
              <Column gap={8} role="radiogroup" aria-label="Plan">
                {offered.map((plan) => (
                  <Option
                    key={plan.id}
                    label={PLANS[plan.id].name}
                    detail={describeTerms(plan)}
                    isChosen={plan === chosen}
                    onPress={() => setPlanId(plan.id)}
                  />
                ))}
              </Column>
            )}
          </Loaded>
        )}
        {billing && !isPro && <Button kind="quiet" label="Restore purchases" onPress={restore} />}
        {billing && isTestStore(billing) && (
          <TestStoreControls
            store={billing}
            onLapse={
              isPro ? () => ask(billing.lapse, '', 'The subscription has ended.') : undefined
            }
          />
        )}
        <Card>
          <PlanStatus />
        </Card>
      </Body>
      {billing && (
        <Footer>
          {outcome && <Notice message={outcome} />}
          <ErrorText message={failure} />
          {chosen && !isPro && (
            <Text variant="small" tone="secondary" isCentred>
              {describeTerms(chosen)}
            </Text>
          )}
          {isPro ? (
            <Button label="Done" onPress={goBack} />
          ) : (
            <Button
              label={`Buy the ${planId} plan`}
              disabled={!chosen}
              isBusy={isBusy}
              onPress={buy}
            />
          )}
        </Footer>
      )}
    </Screen>
  );
}
