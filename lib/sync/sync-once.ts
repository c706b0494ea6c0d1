import type { Workspace } from '@/lib/account/workspace';
import { reportStoreStatus } from '@/lib/billing/report-status';
import { isOffline, SignedOutError } from '@/lib/errors';
import { QUERY_KEYS } from '@/lib/queries';
import { downloadTests } from '@/lib/tests/test-queries';
import { selectSettings } from '@/store/account-state';
import { adoptUnsent } from '@/store/outbox';
import { downloadHeadings } from './download-headings';
import { downloadTexts } from './download-texts';
import { exchangeEntries, sendFlags } from './exchange';

/**
 * Sends the outbox, and downloads too when asked to refresh or when the reply brings news. A step
 * that fails stops no other, unless there is no connection; the first failure is thrown at the end.
 */
export async function syncOnce(workspace: Workspace, wantsRefresh: boolean): Promise<void> {
  const { host, store, queries, billing } = workspace;
  const failures: unknown[] = [];
  async function attempt(step: () => Promise<void>) {
    try {
      await step();
    } catch (error) {
      if (isOffline(error) || error instanceof SignedOutError) throw error;
      failures.push(error);
    }
  }

  const before = store.getState();
  if (wantsRefresh && host.sharesDisk) await attempt(() => adoptUnsent(workspace));
  if (billing && wantsRefresh) {
    await attempt(async () => reportStoreStatus(workspace, billing, await billing.getStatus()));
  }
  await attempt(() => exchangeEntries(workspace));
  await attempt(() => sendFlags(workspace));

  const { profile, logs, headings } = store.getState();
  const { examId } = selectSettings(store.getState());
  const hasNews = profile !== before.profile || [...logs.keys()].some((id) => !headings.has(id));
  if (examId && (wantsRefresh || hasNews)) {
    await attempt(async () => {
      await downloadHeadings(workspace, examId);
      await downloadTexts(workspace, examId);
    });
    const hasNewTopics = store.getState().download?.revision !== before.download?.revision;
    if (hasNewTopics || profile !== before.profile) {
      await queries.invalidateQueries({ queryKey: QUERY_KEYS.lists });
    }
    await attempt(() => downloadTests(workspace, examId));
  }
  if (failures.length > 0) throw failures[0];
}
