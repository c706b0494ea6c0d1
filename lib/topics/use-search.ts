import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { isOffline } from '@/lib/errors';
import { offlineIndexQuery, type SearchFilters, searchOffline, searchQuery } from './search';

/** The server's results, or the device's own when the server cannot give any. */
export function useSearch(filters: SearchFilters) {
  const account = useAccount();
  const headings = useAccountState((state) => state.headings);
  const textCount = useAccountState(({ texts }) => texts.size);
  const wasOffline = useAccountState(({ problem }) => isOffline(problem));

  const online = useInfiniteQuery({ ...searchQuery(account, filters), enabled: !wasOffline });
  const isFromDevice = wasOffline || (online.isError && !online.data);
  const { data: index, error: deviceError } = useQuery({
    ...offlineIndexQuery(account, textCount),
    enabled: isFromDevice,
  });

  // The sync loop then watches for the connection, and its success runs the search again.
  useEffect(() => {
    if (isOffline(online.error)) void account.refresh();
  }, [account, online.error]);

  const results = useMemo(() => {
    const found = isFromDevice && index ? searchOffline(index, filters) : online.data?.pages.flat();
    return found?.filter(({ id }) => headings.get(id) !== null);
  }, [isFromDevice, index, filters, online.data, headings]);

  return {
    results,
    isFromDevice,
    isOffline: wasOffline || isOffline(online.error),
    error: deviceError ?? online.error,
    hasMore: !isFromDevice && online.hasNextPage && !online.isPlaceholderData,
    isFetching: online.isFetching,
    loadMore: () => void online.fetchNextPage({ cancelRefetch: false }),
    retry: () => void (wasOffline ? account.refresh() : online.refetch()),
  };
}
