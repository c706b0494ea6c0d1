import { foldEvents } from '@study/history';
import { fillRevision, fillSession, type SessionCard } from '@study/session';
import memoizeOne from 'memoize-one';
import type { Account } from '@/lib/account/account';
import { selectHistory, selectStudyDay } from '@/lib/reviews/study-day';
import { eventsOf } from '@/lib/reviews/topic-log';
import { type CardView, RECORDS, type StudySession } from '@/lib/storage/records';
import { placementIn } from '@/lib/topics/topic';
import { localDay } from '@/lib/wording';
import { type AccountState, selectSettings, selectToday } from './account-state';

/** A session that began shortly before midnight can still be resumed after it. */
const OVERNIGHT_GRACE_MS = 3 * 3_600_000;

export const cardKey = ({ kind, topicId }: SessionCard) => `${kind}/${topicId}`;

// Only the place in the session is at stake here, so no screen waits for the write.
function keep({ store, device, report }: Account, session: StudySession): void {
  store.setState({ session });
  device.write([RECORDS.session.encode(session)]).catch(report);
}

/** Fills the given minutes, or with null takes today's reviews alone. */
export function startSession(account: Account, minutes: number | null): void {
  account.store.setState({ nowMs: account.host.now() });
  const state = account.store.getState();
  const { plan, unread } = selectStudyDay(state);
  const cards = (minutes ? fillSession(plan, unread, minutes) : fillRevision(plan)).map((card) => ({
    ...card,
    startEventId: selectHistory(state, card.topicId)?.lastEventId ?? null,
  }));
  keep(account, { startedAt: state.nowMs, cards, place: null });
}

function change(account: Account, changesTo: (session: StudySession) => Partial<StudySession>) {
  const { session } = account.store.getState();
  if (session) keep(account, { ...session, ...changesTo(session) });
}

export function setCardView(account: Account, card: SessionCard, view: CardView): void {
  change(account, () => ({ place: { cardKey: cardKey(card), view } }));
}

/** For a card whose text cannot be had. Its topic stays where it was in the plan. */
export function skipCard(account: Account, { topicId }: SessionCard): void {
  change(account, ({ cards }) => ({ cards: cards.filter((card) => card.topicId !== topicId) }));
}

const FIRST_VIEWS: Record<SessionCard['kind'], CardView> = {
  new: { stage: 'layers', layer: 0 },
  review: { stage: 'recall', layer: 0 },
  repeat: { stage: 'recall', layer: 0 },
};

export const selectCardView = ({ session }: AccountState, card: SessionCard): CardView =>
  session?.place?.cardKey === cardKey(card) ? session.place.view : FIRST_VIEWS[card.kind];

type PlannedCard = StudySession['cards'][number];

/** False once the topic has been rated again elsewhere: that rating is not this session's to undo. */
function wouldUndoReopen(state: AccountState, { topicId, startEventId }: PlannedCard): boolean {
  const lastEventId = selectHistory(state, topicId)?.lastEventId;
  const others = eventsOf(state.logs.get(topicId)).filter(({ id }) => id !== lastEventId);
  return (foldEvents(others, selectToday(state))?.lastEventId ?? null) === startEventId;
}

/** Read from the ratings themselves, so that it is right after a crash, an undo or a sync. */
function progressOf(state: AccountState) {
  const { examId } = selectSettings(state);
  const planned: (PlannedCard & { isDone: boolean })[] = [];
  const repeats: typeof planned = [];
  for (const { topicId, kind, startEventId } of state.session?.cards ?? []) {
    if (!placementIn(state.headings.get(topicId), examId)) continue;
    const history = selectHistory(state, topicId);
    planned.push({
      topicId,
      kind,
      startEventId,
      isDone: (history?.lastEventId ?? null) !== startEventId,
    });
    if (kind === 'new' && history?.ratings[0]?.rating === 'again') {
      repeats.push({
        topicId,
        kind: 'repeat',
        startEventId: history.firstEventId,
        isDone: history.lastEventId !== history.firstEventId,
      });
    }
  }
  const cards = [...planned, ...repeats];
  const [current, next] = cards.filter(({ isDone }) => !isDone);
  const previous = cards[(current ? cards.indexOf(current) : cards.length) - 1];
  return {
    total: cards.length,
    done: cards.filter(({ isDone }) => isDone),
    undoable: previous && wouldUndoReopen(state, previous) ? previous : undefined,
    current,
    next,
  };
}

export const selectProgress = memoizeOne(
  progressOf,
  ([state], [last]) =>
    state.session?.cards === last.session?.cards &&
    state.logs === last.logs &&
    state.headings === last.headings &&
    selectSettings(state).examId === selectSettings(last).examId,
);

/** How far an unfinished session has come, if there is one to resume. */
export function selectResumePoint(state: AccountState): string | null {
  const { session, nowMs } = state;
  if (!session) return null;
  const isRecent =
    localDay(session.startedAt) === selectToday(state) ||
    nowMs - session.startedAt < OVERNIGHT_GRACE_MS;
  const { current, done, total } = selectProgress(state);
  return isRecent && current ? `card ${done.length + 1} of ${total}` : null;
}
