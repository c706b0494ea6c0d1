import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { counted } from '@/lib/wording';
import { discardRefused } from '@/store/outbox';

export function UnsentSection() {
  const account = useAccount();
  const outbox = useAccountState((state) => state.outbox);
  const refusals = outbox.flatMap(({ refusal }) => refusal ?? []);
  return (
    <Section label="Sync">
      <Card>
        <Text>
          {outbox.length > 0
            ? `${counted(outbox.length, 'change')} waiting to be sent.`
            : 'Everything is synced.'}
        </Text>
        {refusals.length > 0 && (
          <>
            <Text variant="small" tone="secondary">
              The server did not accept {refusals.length}: {[...new Set(refusals)].join(' ')}
            </Text>
            <Button
              kind="danger"
              label="Discard what was not accepted"
              onPress={() => discardRefused(account).catch(account.report)}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
