import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { keepAccount, requestDeletion } from '@/lib/account/deletion';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { useTask } from '@/lib/use-task';
import { counted, formatInstant } from '@/lib/wording';
import { signOut } from '@/store/signed-in';

function UnsentWorkDialog({ count, onClose }: { count: number; onClose: () => void }) {
  return (
    <Dialog
      title="Some work is unsent"
      message={`This device holds ${counted(count, 'unsent change')}. What you keep is sent the next time you sign in here.`}
      actions={[
        { label: 'Keep it and sign out', run: () => signOut({ keepUnsent: true }) },
        {
          label: 'Discard it and sign out',
          isDangerous: true,
          run: () => signOut({ keepUnsent: false }),
        },
      ]}
      onClose={onClose}
    />
  );
}

export function AccountSection() {
  const account = useAccount();
  const erasesAt = useAccountState(({ profile }) => profile?.erasesAt);
  const unsentCount = useAccountState(({ outbox }) => outbox.length);
  const [dialog, setDialog] = useState<'unsent' | 'delete' | null>(null);
  const { run, isBusy, failure } = useTask();
  const close = () => setDialog(null);

  return (
    <Section label="Account">
      <Button
        kind="secondary"
        label="Sign out"
        onPress={() =>
          unsentCount > 0 ? setDialog('unsent') : run(() => signOut({ keepUnsent: true }))
        }
      />
      {erasesAt ? (
        <Card>
          <Text>Your account and its data will be erased on {formatInstant(erasesAt)}.</Text>
          <Button
            label="Keep my account"
            isBusy={isBusy}
            onPress={() => run(() => keepAccount(account))}
          />
        </Card>
      ) : (
        <Button kind="danger" label="Delete my account" onPress={() => setDialog('delete')} />
      )}
      <ErrorText message={failure} />
      {dialog === 'unsent' && <UnsentWorkDialog count={unsentCount} onClose={close} />}
      {dialog === 'delete' && (
        <Dialog
          title="Delete your account?"
          message="Your queue, tests and address will be erased within 30 days. Until then you can use the account, or keep it. A subscription must be cancelled in its store."
          actions={[
            { label: 'Request deletion', isDangerous: true, run: () => requestDeletion(account) },
          ]}
          onClose={close}
        />
      )}
    </Section>
  );
}
