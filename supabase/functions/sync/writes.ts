import { type Day, istDay } from '../_shared/study/days.ts';
import {
  isReviewEvent,
  oldestFirst,
  type ReviewEvent,
  type SyncEntry,
} from '../_shared/study/entries.ts';
import { capDayFor } from '../_shared/study/exam-cap.ts';
import { foldEvents } from '../_shared/study/history.ts';
import { scheduleTopic } from '../_shared/study/schedule.ts';
import { scoreAnswers } from '../_shared/study/scoring.ts';
import type { Settings } from '../_shared/study/settings.ts';
import type { SyncState } from './state.ts';

function dayIn(timeZone: string, nowMs: number): Day {
  try {
    return new Date(nowMs).toLocaleDateString('sv', { timeZone });
  } catch (error) {
    // A phone may know a zone that this runtime does not.
    if (error instanceof RangeError) return istDay(nowMs);
    throw error;
  }
}

/** Each setting is decided by itself, so that two devices can change different ones. */
function winningSettings(entries: SyncEntry[], state: SyncState) {
  const settings: Partial<Settings> = {};
  const settingsStamps = { ...state.settingsStamps };
  for (const { changes, at } of entries.filter((entry) => entry.kind === 'settings')) {
    for (const [field, value] of Object.entries(changes)) {
      if (at <= (settingsStamps[field] ?? -1)) continue;
      Object.assign(settings, { [field]: value });
      settingsStamps[field] = at;
    }
  }
  return { settings, settingsStamps };
}

function winningAttempts(entries: SyncEntry[], state: SyncState) {
  const attempts = entries.filter((entry) => entry.kind === 'attempt');
  return state.sets.flatMap(({ id, answerKey, answeredAt }) => {
    const latest = attempts.findLast(({ testSetId }) => testSetId === id);
    if (!latest || latest.at <= (answeredAt ?? -1)) return [];
    return { ...latest, score: scoreAnswers(latest.answers, answerKey).score };
  });
}

function reviewItems(events: ReviewEvent[], examDate: Day | null, today: Day) {
  return [...Map.groupBy(events, ({ topicId }) => topicId)].map(([topicId, ofTopic]) => {
    const history = foldEvents(ofTopic, today);
    if (!history) return { topicId };
    const schedule = scheduleTopic({ ...history, examDate, today });
    return { topicId, ...schedule, isResting: history.restedOn !== null };
  });
}

/** What new entries change in the database; undefined when nothing does. */
export async function planWrites(
  fresh: SyncEntry[],
  state: SyncState,
  nowMs: number,
  readAllEvents: () => Promise<ReviewEvent[]>,
) {
  // An entry from the future counts as made now, and keeps its order among such entries.
  let clock = Math.max(nowMs, state.clock + 1);
  const entries = fresh
    .toSorted(oldestFirst)
    .map((entry) => (entry.at > nowMs ? { ...entry, at: ++clock } : entry));

  const { settings, settingsStamps } = winningSettings(entries, state);
  const { examDate, timezone } = { ...state, ...settings };
  const today = dayIn(timezone, nowMs);
  const reviewCapOn = capDayFor(examDate, today);
  const hasCapMoved = reviewCapOn !== state.reviewCapOn;
  if (entries.length === 0 && !hasCapMoved) return undefined;

  const events = entries.filter(isReviewEvent);
  const stored = hasCapMoved ? await readAllEvents() : state.events;
  return {
    clock,
    events,
    items: reviewItems([...stored, ...events], examDate, today),
    reviewCapOn,
    settings,
    settingsStamps,
    attempts: winningAttempts(entries, state),
    appliedIds: entries.filter((entry) => !isReviewEvent(entry)).map(({ id }) => id),
  };
}
