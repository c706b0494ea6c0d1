import { type ServiceClient, unwrap } from '../_shared/server/database.ts';
import type { Day } from '../_shared/study/days.ts';
import {
  applyToSettings,
  isReviewEvent,
  type ReviewEvent,
  type SyncEntry,
} from '../_shared/study/entries.ts';
import type { AnswerKey } from '../_shared/study/scoring.ts';
import { MAX_WINDOWS, type Settings } from '../_shared/study/settings.ts';

/** What the database holds about one batch's entries. */
export interface SyncState {
  clock: number;
  settings: Settings;
  settingsStamps: Record<string, number>;
  reviewCapOn: Day | null;
  appliedIds: string[];
  topicIds: string[];
  events: ReviewEvent[];
  sets: { id: string; answerKey: AnswerKey; answeredAt: number | null; isSubmitted: boolean }[];
}

export async function readState(database: ServiceClient, account: string, entries: SyncEntry[]) {
  const reply = await database.rpc('sync_state', {
    account,
    entry_ids: entries.map(({ id }) => id),
    topic_ids: entries.filter(isReviewEvent).map(({ topicId }) => topicId),
    set_ids: entries.flatMap((entry) => (entry.kind === 'attempt' ? entry.testSetId : [])),
  });
  return unwrap<unknown>(reply) as SyncState;
}

/** Why a well-formed entry cannot be applied after those already accepted, if it cannot. */
export function refusalOf(entry: SyncEntry, accepted: SyncEntry[], state: SyncState) {
  if (entry.kind === 'window') {
    const { windows } = [...accepted, entry].reduce(applyToSettings, state.settings);
    if (windows.length > MAX_WINDOWS) return `An account has at most ${MAX_WINDOWS} study windows.`;
  }
  if (isReviewEvent(entry) && !state.topicIds.includes(entry.topicId)) {
    return 'This topic does not exist.';
  }
  if (entry.kind !== 'attempt') return undefined;
  const questions = state.sets.find(({ id }) => id === entry.testSetId)?.answerKey.length;
  if (!questions) return 'This test is not available.';
  return entry.answers.length === questions ? undefined : `This test takes ${questions} answers.`;
}
