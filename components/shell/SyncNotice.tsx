import { Notice } from '@/components/ui/Notice';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { isOffline } from '@/lib/errors';

/** The retry chip over what the device holds, while the last sync stands failed. */
export function SyncNotice({
  offlineMessage = 'You’re offline. Your work is saved on this device.',
}) {
  const { refresh } = useAccount();
  const problem = useAccountState((state) => state.problem);
  const isRetrying = useAccountState((state) => !!state.problem && state.isSyncing);
  return (
    problem && (
      <Notice
        message={isOffline(problem) ? offlineMessage : problem.message}
        isBusy={isRetrying}
        onRetry={refresh}
      />
    )
  );
}
