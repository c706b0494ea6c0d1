import { layOut, mostPressingFirst, MOVED_A_DAY, type Review } from './calendar.ts';
import { type Day, shiftDay } from './days.ts';
import { FREE_REVIEWS_A_DAY } from './entitlement.ts';
import type { QueueItem } from './history.ts';

export interface PlanInput {
  queue: readonly QueueItem[];
  today: Day;
  examDate: Day | null;
  hasFullAccess: boolean;
}

/** Every queued topic's id is in exactly one of the first four lists. */
export interface DayPlan {
  /** What is left of today's reviews. It counts down and never refills. */
  portion: string[];
  /** First rated Again today, and waiting for a second look. */
  repeats: string[];
  upcoming: { day: Day; topicIds: string[] }[];
  ifTimeAllows: string[];
  /** The carried reviews that a later session takes once the portion is done. */
  nextCarried: string[];
  /** What "Revise a few more" takes. */
  aFewMore: string[];
  /** Due, but beyond what the free plan allows today. */
  locked: Set<string>;
  hasCarried: boolean;
  hasStudiedToday: boolean;
}

function reviewsOf(queue: readonly QueueItem[], moment: 'atDawn' | 'now'): Review[] {
  const reviews: Review[] = [];
  for (const { topicId, importance, [moment]: standing } of queue) {
    if (standing) {
      reviews.push({
        topicId,
        importance,
        dueOn: standing.dueOn,
        lastRatedOn: standing.lastRatedOn,
      });
    }
  }
  return reviews;
}

const idsOf = (items: { topicId: string }[]) => items.map(({ topicId }) => topicId);

/** The one plan behind Today, Revise and every session. It never changes a due date. */
export function planDay(input: PlanInput): DayPlan {
  const { queue, today } = input;
  const ratedToday = queue.filter(({ now }) => now && now.lastRatedOn >= today);
  const rated = new Set(idsOf(ratedToday));
  const settled = new Set([...rated, ...idsOf(queue.filter(({ now }) => !now))]);
  const open = (reviews: Review[]) => idsOf(reviews).filter((id) => !settled.has(id));

  // The portion comes from the queue as it stood at dawn, so that working cannot refill it.
  const dawn = layOut(reviewsOf(queue, 'atDawn'), today, input);
  const dawnPortion = (dawn.days.get(today) ?? []).sort(mostPressingFirst);
  const offered = dawnPortion.concat(dawn.waiting);
  const reviewed = offered.filter(({ topicId }) => rated.has(topicId)).length;
  const allowance = input.hasFullAccess ? Infinity : Math.max(0, FREE_REVIEWS_A_DAY - reviewed);

  const portion = open(dawnPortion).slice(0, allowance);
  const repeats = idsOf(ratedToday.filter(({ now }) => now && now.dueOn <= today));
  const forToday = new Set([...portion, ...repeats]);
  const waiting = open(offered);
  const extra = portion.length > 0 ? 0 : Math.min(MOVED_A_DAY, allowance);

  const later = reviewsOf(queue, 'now').filter(({ topicId }) => !forToday.has(topicId));
  const ahead = layOut(
    later,
    shiftDay(today, 1),
    input,
    input.hasFullAccess ? MOVED_A_DAY : FREE_REVIEWS_A_DAY,
  );
  const carried = open(dawn.carried);

  return {
    portion,
    repeats,
    upcoming: [...ahead.days]
      .map(([day, reviews]) => ({ day, topicIds: idsOf(reviews.sort(mostPressingFirst)) }))
      .sort((a, b) => (a.day < b.day ? -1 : 1)),
    ifTimeAllows: idsOf(ahead.ifTimeAllows),
    nextCarried: carried.slice(0, extra),
    aFewMore: waiting.slice(0, extra),
    locked: new Set(waiting.slice(allowance)),
    hasCarried: carried.length > 0,
    hasStudiedToday: ratedToday.length > 0,
  };
}
