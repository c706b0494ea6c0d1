import type { ReactNode } from 'react';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccountState } from '@/lib/account/use-account';
import { selectLacksDownload } from '@/store/account-state';
import { SyncNotice } from './SyncNotice';

/** Shows what the device holds. An empty state waits until a download has shown it to be true. */
export function Downloaded({ hasContent, children }: { hasContent: boolean; children: ReactNode }) {
  const lacksDownload = useAccountState(selectLacksDownload);
  const hasFailed = useAccountState(({ problem }) => !!problem);
  if (hasContent || !lacksDownload) return children;
  if (!hasFailed) return <Skeleton shape="heroAndRows" />;
  return (
    <SyncNotice offlineMessage="You’re offline. This exam’s topics will arrive when you have signal." />
  );
}
