import { type ServiceClient, unwrap } from '../_shared/server/database.ts';
import type { Day } from '../_shared/study/days.ts';
import { isReviewEvent, type ReviewEvent, type SyncEntry } from '../_shared/study/entries.ts';
import type { AnswerKey } from '../_shared/study/scoring.ts';

/** What the database holds about one batch's entries. */
export interface SyncState {
  clock: number;
  examDate: Day | null;
  timezone: string;
  settingsStamps: Record<string, number>;
  reviewCapOn: Day | null;
  appliedIds: string[];
  topicIds: string[];
  events: ReviewEvent[];
  sets: { id: string; answerKey: AnswerKey; answeredAt: number | null }[];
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

/** Why a well-formed entry cannot be applied, if it cannot. */
export function refusalOf(entry: SyncEntry, state: SyncState): string | undefined {
  if (isReviewEvent(entry) && !state.topicIds.includes(entry.topicId)) {
    return 'This topic does not exist.';
  }
  if (entry.kind !== 'attempt') return undefined;
  const questions = state.sets.find(({ id }) => id === entry.testSetId)?.answerKey.length;
  if (!questions) return 'This test is not available.';
  return entry.answers.length === questions ? undefined : `This test takes ${questions} answers.`;
}
