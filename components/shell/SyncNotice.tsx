import { Notice } from '@/components/ui/Notice';
import { Footer } from '@/components/ui/Screen';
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

/** At the foot of a screen. Among the content, it would move what the user is reaching for. */
export function PinnedSyncNotice() {
  return (
    useAccountState(({ problem }) => !!problem) && (
      <Footer>
        <SyncNotice />
      </Footer>
    )
  );
}
