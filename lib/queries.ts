import type { ExamId } from '@study/exams';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { DeviceStore } from './storage/device-store';

const PAPERS_KEPT = 8;

export const QUERY_KEYS = {
  /** Everything that new topics can change. */
  lists: ['list'],
  testOverview: (examId: ExamId) => ['list', 'tests', examId],
  search: (filters: object) => ['list', 'search', filters],
  offlineIndex: (textCount: number) => ['list', 'offline index', textCount],
  papers: ['paper'],
  paper: (testSetId: string) => ['paper', testSetId],
  topic: (topicId: string, version: string) => ['topic', topicId, version],
  plans: ['plans'],
  flagged: ['flagged'],
};

/** For a query that is kept on the device, however old it grows. */
export const KEPT_ON_DEVICE = { gcTime: Infinity, meta: { isKept: true } };

// Failed requests say whether there is a connection, and the sync loop does the retrying.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: KEPT_ON_DEVICE },
    },
  });

/** Restores the kept queries, and saves them whenever one is fetched. */
export async function keepQueries(
  queryClient: QueryClient,
  device: DeviceStore,
  report: (error: Error) => void,
) {
  const persister = createAsyncStoragePersister({
    key: 'lists',
    throttleTime: 0,
    storage: {
      getItem: device.readOne,
      setItem: (key, value) => device.write([[key, value]]).catch(report),
      removeItem: (key) => device.remove([key]),
    },
  });
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    (error: unknown) =>
      console.warn('The stored lists are damaged, and will be fetched again.', error),
  );

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.isKept)
      return;
    const olderPapers = queryClient
      .getQueryCache()
      .findAll({ queryKey: QUERY_KEYS.papers })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(PAPERS_KEPT);
    // A query whose last fetch failed still holds what the user saw before.
    const shouldDehydrateQuery = (query: Query) =>
      Boolean(query.meta?.isKept && query.state.data) && !olderPapers.includes(query);
    const dehydrateOptions = { shouldDehydrateQuery };
    persistQueryClientSave({ queryClient, persister, dehydrateOptions }).catch(report);
  });
}
