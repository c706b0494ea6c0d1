import type { DayPlan } from './plan.ts';

export const MINUTES_A_CARD = { new: 3, review: 1, repeat: 0 };
const SHORT_SESSION_MINUTES = 10;

export interface SessionCard {
  topicId: string;
  kind: keyof typeof MINUTES_A_CARD;
}

const cardsOf = (kind: SessionCard['kind'], topicIds: readonly string[]): SessionCard[] =>
  topicIds.map((topicId) => ({ topicId, kind }));

/**
 * Reviews come before new topics, because a topic that is read and never revised is forgotten by
 * the exam. The day's first session still keeps one place for the news.
 */
export function fillSession(
  plan: DayPlan,
  unread: readonly string[],
  minutes: number,
): SessionCard[] {
  const keepsPlace =
    unread.length > 0 &&
    !plan.hasStudiedToday &&
    (minutes >= SHORT_SESSION_MINUTES || !plan.hasCarried);
  const reviewMinutes = minutes - (keepsPlace ? MINUTES_A_CARD.new : 0);
  const reviews = [...plan.portion, ...plan.nextCarried].slice(
    0,
    reviewMinutes / MINUTES_A_CARD.review,
  );
  const minutesLeft = minutes - reviews.length * MINUTES_A_CARD.review;
  return [
    ...cardsOf('review', reviews),
    ...cardsOf('new', unread.slice(0, Math.floor(minutesLeft / MINUTES_A_CARD.new))),
    ...cardsOf('repeat', plan.repeats),
  ];
}

/** All that is left for today; once that is done, a few more. */
export function fillRevision(plan: DayPlan): SessionCard[] {
  const forToday = [...cardsOf('review', plan.portion), ...cardsOf('repeat', plan.repeats)];
  return forToday.length > 0 ? forToday : cardsOf('review', plan.aFewMore);
}
