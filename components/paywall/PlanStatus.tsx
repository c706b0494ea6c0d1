import { FREE_REVIEWS_A_DAY } from '@study/entitlement';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/lib/account/use-account';
import { formatInstant } from '@/lib/wording';
import { selectStatus } from '@/store/account-state';

export function PlanStatus() {
  const status = useAccountState(selectStatus);
  const entitlement = useAccountState(({ profile }) => profile?.entitlement);
  if (!entitlement) return null;
  const { plan, expiresAt, trialEndsAt } = entitlement;
  const freeLimits = `Read, Understand, tests and ${FREE_REVIEWS_A_DAY} reviews a day.`;
  const [title, detail] = {
    trial: ['Free trial', `Everything is open until ${formatInstant(trialEndsAt)}.`],
    pro: [`Pro, ${plan}`, `Paid until ${formatInstant(expiresAt ?? trialEndsAt)}.`],
    free: ['Free', freeLimits],
    expired: ['Pro has expired', `Your whole queue is kept. You have ${freeLimits}`],
  }[status];
  return (
    <Column gap={2}>
      <Text isStrong>{title}</Text>
      <Text variant="small" tone="secondary">
        {detail}
      </Text>
    </Column>
  );
}
