import * as z from 'zod/mini';
import { type ServiceClient, unwrap } from '../_shared/server/database.ts';
import { describeIssue, HttpError } from '../_shared/server/http.ts';
import { type ReviewEvent, type SyncEntry, syncEntrySchema } from '../_shared/study/entries.ts';
import type { EntryResult, SyncReply, SyncRequest } from '../_shared/study/sync-messages.ts';
import { readState, refusalOf } from './state.ts';
import { planWrites } from './writes.ts';

const TRIES = 8;
const withId = z.object({ id: z.string().check(z.maxLength(64)) });

type Changes = Required<Omit<SyncReply, 'results'>>;

function parseEntry(given: unknown): SyncEntry | Required<EntryResult> {
  const { data, error } = syncEntrySchema.safeParse(given);
  return data ?? { id: withId.safeParse(given).data?.id ?? null, refusal: describeIssue(error) };
}

/** Applies each entry once, and answers with what the device lacks. */
export async function syncBatch(
  database: ServiceClient,
  account: string,
  request: SyncRequest,
): Promise<SyncReply> {
  const parsed = request.entries.map(parseEntry);
  const entries = parsed.filter((entry) => 'kind' in entry);
  const readAllEvents = async () =>
    unwrap(await database.rpc('all_review_events', { account })) as ReviewEvent[];

  for (let tries = 0; tries < TRIES; tries++) {
    const state = await readState(database, account, entries);
    const seen = new Set(state.appliedIds);
    const fresh: SyncEntry[] = [];
    const results = parsed.map((entry): EntryResult => {
      if (!('kind' in entry)) return entry;
      if (seen.has(entry.id)) return { id: entry.id };
      const refusal = refusalOf(entry, fresh, state);
      if (!refusal) {
        seen.add(entry.id);
        fresh.push(entry);
      }
      return { id: entry.id, refusal };
    });

    const nowMs = Date.now();
    const reply = await database.rpc('sync_commit', {
      account,
      seen_clock: state.clock,
      since: request.cursor,
      held_ids: fresh.filter(({ at }) => at <= nowMs).map(({ id }) => id),
      writes: await planWrites(fresh, state, nowMs, readAllEvents),
    });
    const changes = unwrap<unknown>(reply) as Changes | null;
    if (!changes) continue;
    const isProfileKnown = changes.profile.tag === request.profileTag;
    return { ...changes, results, profile: isProfileKnown ? undefined : changes.profile };
  }
  throw new HttpError(503, 'Other devices are syncing this account. Try again.');
}
