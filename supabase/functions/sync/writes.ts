import { type Day, istDay } from '../_shared/study/days.ts';
import {
  applyToSettings,
  isReviewEvent,
  oldestFirst,
  prevailingAttempt,
  type ReviewEvent,
  type SyncEntry,
} from '../_shared/study/entries.ts';
import { capDayFor } from '../_shared/study/exam-cap.ts';
import { foldEvents } from '../_shared/study/history.ts';
import { scheduleTopic } from '../_shared/study/schedule.ts';
import { scoreAnswers } from '../_shared/study/scoring.ts';
import { MAX_WINDOWS } from '../_shared/study/settings.ts';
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

/** Each setting and each window is decided by itself, so that two devices can change different ones. */
function winningSettings(entries: SyncEntry[], state: SyncState) {
  let { settings } = state;
  const settingsStamps = { ...state.settingsStamps };
  function wins(subject: string, at: number): boolean {
    if (at <= (settingsStamps[subject] ?? -1)) return false;
    settingsStamps[subject] = at;
    return true;
  }
  for (const entry of entries) {
    if (entry.kind === 'settings') {
      const won = Object.entries(entry.changes).filter(([field]) => wins(field, entry.at));
      settings = { ...settings, ...Object.fromEntries(won) };
    } else if (entry.kind === 'window' && wins(entry.windowId, entry.at)) {
      settings = applyToSettings(settings, entry);
    }
  }
  return {
    settings: { ...settings, windows: settings.windows.slice(0, MAX_WINDOWS) },
    settingsStamps,
  };
}

function winningAttempts(entries: SyncEntry[], state: SyncState) {
  const attempts = entries.filter((entry) => entry.kind === 'attempt');
  return state.sets.flatMap(({ id, answerKey, answeredAt, isSubmitted }) => {
    const stored = { id, at: answeredAt ?? -1, isSubmitted };
    const sent = attempts.filter(({ testSetId }) => testSetId === id);
    const { id: winnerId } = [stored, ...sent].sort(oldestFirst).reduce(prevailingAttempt);
    const winner = sent.find((attempt) => attempt.id === winnerId);
    return winner ? { ...winner, score: scoreAnswers(winner.answers, answerKey).score } : [];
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
  const { examDate, timezone } = settings;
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
    settings: entries.some(({ kind }) => kind === 'settings' || kind === 'window')
      ? settings
      : undefined,
    settingsStamps,
    attempts: winningAttempts(entries, state),
    appliedIds: entries.filter((entry) => !isReviewEvent(entry)).map(({ id }) => id),
  };
}
