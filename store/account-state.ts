import { hasFullAccess, statusAt } from '@study/entitlement';
import { applyToSettings, type Attempt, prevailingAttempt } from '@study/entries';
import type { ExamId } from '@study/exams';
import type { Settings } from '@study/settings';
import type { Profile } from '@study/sync-messages';
import { openingsFrom } from '@study/windows';
import memoizeOne from 'memoize-one';
import type { TopicLogs } from '@/lib/reviews/topic-log';
import type { Download, EventCounts, StudySession, Unsent } from '@/lib/storage/records';
import type { StoredText } from '@/lib/storage/text-keys';
import type { Heading } from '@/lib/topics/topic';
import { describeOpening, localDay } from '@/lib/wording';

/** Everything that the screens derive from, for the account that is signed in. */
export interface AccountState {
  /** Moves with each minute and each action. */
  nowMs: number;
  /** Null until this device's first sync. */
  profile: Profile | null;
  cursor: number;
  /** Of the synced events that the device has stored. */
  eventCounts: EventCounts;
  download: Download | null;
  /** Oldest first. */
  outbox: readonly Unsent[];
  /** Each topic's events, whether sent or not. */
  logs: TopicLogs;
  /** By test set, as the server holds them. */
  attempts: ReadonlyMap<string, Attempt>;
  /** Null marks an unpublished topic. */
  headings: ReadonlyMap<string, Heading | null>;
  texts: ReadonlyMap<string, StoredText>;
  session: StudySession | null;
  isSyncing: boolean;
  /** Why the last sync or save failed. */
  problem: Error | null;
}

export const EMPTY_STATE: AccountState = {
  nowMs: 0,
  profile: null,
  cursor: 0,
  eventCounts: {},
  download: null,
  outbox: [],
  logs: new Map(),
  attempts: new Map(),
  headings: new Map(),
  texts: new Map(),
  session: null,
  isSyncing: false,
  problem: null,
};

const NO_SETTINGS: Settings = { examId: null, examDate: null, timezone: 'UTC', windows: [] };

const dayOf = memoizeOne(localDay);
const settingsOf = memoizeOne((saved: Settings, outbox: AccountState['outbox']) =>
  outbox.reduce((settings, { entry }) => applyToSettings(settings, entry), saved),
);

export const selectToday = (state: AccountState) => dayOf(state.nowMs);

export const selectSettings = ({ profile, outbox }: AccountState) =>
  settingsOf(profile?.settings ?? NO_SETTINGS, outbox);

/** For what comes after onboarding. */
export function selectExamId(state: AccountState): ExamId {
  const { examId } = selectSettings(state);
  if (!examId) throw new Error('No exam has been chosen yet.');
  return examId;
}

export const selectStatus = ({ profile, nowMs }: AccountState) =>
  profile ? statusAt(profile.entitlement, nowMs) : 'free';

export const selectHasFullAccess = (state: AccountState) => hasFullAccess(selectStatus(state));

export function selectOpening(state: AccountState, { skipsOpen = false } = {}) {
  const now = new Date(state.nowMs);
  const minuteOfDay = now.getHours() * 60 + now.getMinutes();
  const openings = openingsFrom(selectSettings(state).windows, {
    weekday: now.getDay(),
    minuteOfDay,
  });
  return openings.find(({ isOpen }) => !(skipsOpen && isOpen));
}

export function selectOpeningLine(state: AccountState, options?: { skipsOpen: boolean }) {
  const opening = selectOpening(state, options);
  return opening && describeOpening(opening, state.nowMs);
}

/** True until this exam's topics have been downloaded once. */
export const selectLacksDownload = (state: AccountState) =>
  state.download?.examId !== selectSettings(state).examId;

export function selectAttempt(state: AccountState, testSetId: string): Attempt | undefined {
  let attempt = state.attempts.get(testSetId);
  for (const { entry } of state.outbox) {
    if (entry.kind === 'attempt' && entry.testSetId === testSetId) {
      attempt = prevailingAttempt(attempt, entry);
    }
  }
  return attempt;
}
