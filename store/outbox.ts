import { entrySchema, isReviewEvent, type NewEntry, oldestFirst } from '@study/entries';
import type { EntryResult } from '@study/sync-messages';
import type { Workspace } from '@/lib/account/workspace';
import { eventsOf, withEvents, withoutEvents } from '@/lib/reviews/topic-log';
import { RECORDS, type Unsent } from '@/lib/storage/records';
import type { AccountState } from './account-state';

/** What the user does now comes after all that they could see, even if a clock was put back. */
function stampAfterKnown({ outbox, logs }: AccountState, draft: NewEntry, nowMs: number): number {
  const known = 'topicId' in draft ? eventsOf(logs.get(draft.topicId)) : [];
  return Math.max(nowMs, (outbox.at(-1)?.entry.at ?? 0) + 1, ...known.map(({ at }) => at + 1));
}

export function withUnsent(
  { outbox, logs }: Pick<AccountState, 'outbox' | 'logs'>,
  found: Unsent[],
) {
  const known = new Set(outbox.map(({ entry }) => entry.id));
  const added = found.filter(({ entry }) => !known.has(entry.id));
  return {
    outbox: [...outbox, ...added].sort((a, b) => oldestFirst(a.entry, b.entry)),
    logs: withEvents(logs, added.map(({ entry }) => entry).filter(isReviewEvent)),
  };
}

/** Takes over what another tab of the same browser saved and did not send. */
export async function adoptUnsent({ device, store }: Workspace): Promise<void> {
  const keys = (await device.keys()).filter(RECORDS.outbox.owns);
  const held = new Set(store.getState().outbox.map(({ entry }) => RECORDS.outbox.keyOf(entry.id)));
  const records = await device.read(keys.filter((key) => !held.has(key)));
  const found = records.flatMap(([, stored]) => RECORDS.outbox.decode(stored) ?? []);
  if (found.length > 0) store.setState((state) => withUnsent(state, found));
}

async function removeUnsent({ device, store }: Workspace, ids: Set<string | null>) {
  const leaving = store.getState().outbox.filter(({ entry }) => ids.has(entry.id));
  if (leaving.length === 0) return;
  await device.remove(leaving.map(({ entry }) => RECORDS.outbox.keyOf(entry.id)));
  store.setState(({ outbox }) => ({ outbox: outbox.filter(({ entry }) => !ids.has(entry.id)) }));
}

/** Saves the entry on the device, and only then shows it. */
export async function addUnsent(workspace: Workspace, draft: NewEntry): Promise<void> {
  const { host, device, store } = workspace;
  const nowMs = host.now();
  const before = store.getState();
  const entry = entrySchema.parse({
    ...draft,
    id: host.newId(),
    at: stampAfterKnown(before, draft, nowMs),
  });

  await device.write([RECORDS.outbox.encode({ entry }, entry.id)]);
  store.setState((state) => ({ nowMs, ...withUnsent(state, [{ entry }]) }));

  if (entry.kind !== 'attempt') return;
  // An attempt holds all its answers so far, so it replaces the earlier ones.
  const replaced = before.outbox.flatMap(({ entry: earlier }) =>
    earlier.kind === 'attempt' && earlier.testSetId === entry.testSetId ? earlier.id : [],
  );
  await removeUnsent(workspace, new Set(replaced));
}

export const acceptedIds = (results: EntryResult[]) =>
  new Set(results.flatMap(({ id, refusal }) => (refusal ? [] : id)));

/** Accepted entries leave the outbox. Refused ones stay, with the reason. */
export async function settleUnsent(workspace: Workspace, results: EntryResult[]): Promise<void> {
  const { device, store } = workspace;
  await removeUnsent(workspace, acceptedIds(results));
  for (const { id, refusal } of results.filter((result) => result.refusal)) {
    const unsent = store.getState().outbox.find(({ entry }) => entry.id === id);
    if (!unsent || unsent.refusal === refusal) continue;
    const refused = { ...unsent, refusal };
    await device.write([RECORDS.outbox.encode(refused, unsent.entry.id)]);
    store.setState(({ outbox }) => ({
      outbox: outbox.map((held) => (held === unsent ? refused : held)),
    }));
  }
}

export async function discardRefused(workspace: Workspace): Promise<void> {
  const refused = workspace.store
    .getState()
    .outbox.flatMap(({ entry, refusal }) => (refusal ? entry : []));
  await removeUnsent(workspace, new Set(refused.map(({ id }) => id)));
  workspace.store.setState(({ logs }) => ({
    logs: withoutEvents(logs, refused.filter(isReviewEvent)),
  }));
}
