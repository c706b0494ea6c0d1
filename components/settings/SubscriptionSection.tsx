import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { PlanStatus } from '@/components/paywall/PlanStatus';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { useStoreAction } from '@/lib/billing/use-store-action';
import { selectStatus } from '@/store/account-state';

export function SubscriptionSection() {
  const { billing, report } = useAccount();
  const isPro = useAccountState(selectStatus) === 'pro';
  const { restore, isBusy, failure, outcome } = useStoreAction();
  const manage = () =>
    isPro && billing?.manageUrl
      ? openURL(billing.manageUrl).catch(report)
      : router.push('/paywall');
  return (
    <Section label="Subscription">
      <Card>
        <PlanStatus />
        <Row wraps gap={0} style={{ columnGap: 24 }}>
          <Button kind="quiet" label="Manage" onPress={manage} />
          <Button kind="quiet" label="Restore purchases" isBusy={isBusy} onPress={restore} />
        </Row>
        {outcome && <Notice message={outcome} />}
        <ErrorText message={failure} />
      </Card>
    </Section>
  );
}
