import { isReviewEvent, SYNC_BATCH_LIMIT, type SyncEntry } from '@study/entries';
import { type SyncReply, syncReplySchema } from '@study/sync-messages';
import * as z from 'zod/mini';
import type { Workspace } from '@/lib/account/workspace';
import { chunksOf } from '@/lib/chunks';
import { ServerError } from '@/lib/errors';
import { withEvents, withoutEvents } from '@/lib/reviews/topic-log';
import { RECORDS } from '@/lib/storage/records';
import { storeLogs } from '@/lib/storage/stored-logs';
import { acceptedIds, settleUnsent } from '@/store/outbox';

/** The statuses by which `flag-topic` refuses the report itself. */
const FLAG_REFUSALS = [400, 404, 413];

const unsentEntries = ({ store }: Workspace) => store.getState().outbox.map(({ entry }) => entry);

/** Stores the events, then the cursor, and only then empties the outbox, so a crash loses nothing. */
async function storeReply(workspace: Workspace, sent: SyncEntry[], reply: SyncReply) {
  const { device, store } = workspace;
  const before = store.getState();
  const arrived = new Set([...acceptedIds(reply.results), ...reply.events.map(({ id }) => id)]);
  const stillUnsent = unsentEntries(workspace)
    .filter(isReviewEvent)
    .filter(({ id }) => !arrived.has(id));
  const changedIds = [...sent.filter(isReviewEvent), ...reply.events]
    .filter(({ id }) => arrived.has(id))
    .map(({ topicId }) => topicId);

  const logs = withEvents(before.logs, reply.events);
  const changedCounts = await storeLogs(device, withoutEvents(logs, stillUnsent), changedIds);
  const eventCounts = { ...before.eventCounts, ...changedCounts };
  await device.write(
    reply.attempts.map((attempt) => RECORDS.attempt.encode(attempt, attempt.testSetId)),
  );

  const { cursor, profile = before.profile } = reply;
  if (profile && (cursor !== before.cursor || profile !== before.profile)) {
    await device.write([RECORDS.sync.encode({ cursor, profile, eventCounts })]);
  }

  // The user may have rated during those writes, so the merge starts from the newest state.
  store.setState((state) => ({
    cursor,
    profile,
    eventCounts,
    logs: state.logs === before.logs ? logs : withEvents(state.logs, reply.events),
    attempts: new Map([
      ...state.attempts,
      ...reply.attempts.map((attempt) => [attempt.testSetId, attempt] as const),
    ]),
  }));
  await settleUnsent(workspace, reply.results);
}

function callSync({ server, store }: Workspace, entries: SyncEntry[], cursor: number) {
  const profileTag = store.getState().profile?.tag;
  return server.invoke('sync', { entries, cursor, profileTag }, syncReplySchema);
}

/**
 * A page touches nearly every group of logs, so storing each in turn would write the whole history
 * once a page. They are stored together instead.
 */
async function downloadRemainingPages(workspace: Workspace): Promise<void> {
  const pages: SyncReply[] = [];
  let last: SyncReply | undefined;
  try {
    do {
      last = await callSync(workspace, [], last?.cursor ?? workspace.store.getState().cursor);
      pages.push(last);
    } while (last.hasMore);
  } finally {
    // After a failure too, so that a weak signal still gets to the end.
    if (last) {
      const events = pages.flatMap((page) => page.events);
      const attempts = pages.flatMap((page) => page.attempts);
      await storeReply(workspace, [], { ...last, events, attempts });
    }
  }
}

/** Sends each waiting entry once, and takes in what other devices have done. */
export async function exchangeEntries(workspace: Workspace): Promise<void> {
  const waiting = unsentEntries(workspace).filter((entry) => entry.kind !== 'flag');
  const batches = waiting.length > 0 ? chunksOf(waiting, SYNC_BATCH_LIMIT) : [[]];
  let hasMore = false;
  for (const entries of batches) {
    const reply = await callSync(workspace, entries, workspace.store.getState().cursor);
    await storeReply(workspace, entries, reply);
    hasMore = reply.hasMore;
  }
  if (hasMore) await downloadRemainingPages(workspace);
}

export async function sendFlags(workspace: Workspace): Promise<void> {
  for (const flag of unsentEntries(workspace).filter((entry) => entry.kind === 'flag')) {
    let refusal: string | undefined;
    try {
      await workspace.server.invoke('flag-topic', flag, z.object({ id: z.string() }));
    } catch (error) {
      if (!(error instanceof ServerError && FLAG_REFUSALS.includes(error.status))) throw error;
      refusal = error.message;
    }
    await settleUnsent(workspace, [{ id: flag.id, refusal }]);
  }
}
