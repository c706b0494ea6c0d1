import { byId, layOut, mostPressingFirst, MOVED_A_DAY, type Review } from './calendar.ts';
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

const reviewsOf = (queue: readonly QueueItem[], moment: 'atDawn' | 'now'): Review[] =>
  queue.map((item) => item[moment]).filter((review) => review !== null);

const idsOf = (items: { topicId: string }[]) => items.map(({ topicId }) => topicId);

/** The one plan behind Today, Revise and every session. It never changes a due date. */
export function planDay(input: PlanInput): DayPlan {
  const { today } = input;
  const queue = [...input.queue].sort(byId);
  const ratedToday = queue.filter(({ now }) => now && now.lastRatedOn >= today);
  const rated = new Set(idsOf(ratedToday));
  const settled = new Set([...rated, ...idsOf(queue.filter(({ now }) => !now))]);
  const open = (reviews: Review[], most: number) =>
    idsOf(reviews.slice(0, most + settled.size))
      .filter((id) => !settled.has(id))
      .slice(0, most);

  // The portion comes from the queue as it stood at dawn, so that working cannot refill it.
  const dawn = layOut(reviewsOf(queue, 'atDawn'), today, input);
  const dawnPortion = (dawn.days.get(today) ?? []).sort(mostPressingFirst);
  const offered = dawnPortion.concat(dawn.waiting);
  const rationed = input.hasFullAccess ? [] : offered;
  const reviewed = rationed.filter(({ topicId }) => rated.has(topicId)).length;
  const allowance = input.hasFullAccess ? Infinity : Math.max(0, FREE_REVIEWS_A_DAY - reviewed);

  const portion = open(dawnPortion, allowance);
  const repeats = idsOf(ratedToday.filter(({ now }) => now && now.dueOn <= today));
  const forToday = new Set([...portion, ...repeats]);
  const extra = portion.length > 0 ? 0 : Math.min(MOVED_A_DAY, allowance);

  const later = reviewsOf(queue, 'now').filter(({ topicId }) => !forToday.has(topicId));
  const ahead = layOut(
    later,
    shiftDay(today, 1),
    input,
    input.hasFullAccess ? MOVED_A_DAY : FREE_REVIEWS_A_DAY,
  );

  return {
    portion,
    repeats,
    upcoming: [...ahead.days]
      .map(([day, reviews]) => ({ day, topicIds: idsOf(reviews.sort(mostPressingFirst)) }))
      .sort((a, b) => (a.day < b.day ? -1 : 1)),
    ifTimeAllows: idsOf(ahead.ifTimeAllows),
    nextCarried: open(dawn.carried, extra),
    aFewMore: open(offered, extra),
    locked: new Set(open(rationed, Infinity).slice(allowance)),
    hasCarried: open(dawn.carried, 1).length > 0,
    hasStudiedToday: ratedToday.length > 0,
  };
}
