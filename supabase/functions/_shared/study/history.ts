import type { Review } from './calendar.ts';
import { type Day, daysBetween, istDay } from './days.ts';
import { oldestFirst, type ReviewEvent } from './entries.ts';
import type { Importance } from './exams.ts';
import { type DatedRating, scheduleTopic } from './schedule.ts';

/** What a topic's events come to once the undone ones are left out. */
export interface TopicHistory {
  /** As it was at the first rating, so that no past interval is ever rewritten. */
  importance: Importance;
  ratings: DatedRating[];
  /** The day on which the user stopped revising it, unless they have rated it since. */
  restedOn: Day | null;
  firstEventId: string;
  /** The rating or rest that Undo would void. */
  lastEventId: string;
}

/**
 * Time zones explain one day ahead. More than that was a wrong clock, and then the day comes from
 * the timestamp, which the server keeps out of the future.
 */
const trustedDay = ({ on, at }: ReviewEvent, today: Day): Day =>
  on > today && daysBetween(today, on) > 1 ? istDay(at) : on;

/** Null until the topic has a rating. The events may come in any order. */
export function foldEvents(events: readonly ReviewEvent[], today: Day): TopicHistory | null {
  const voided = new Set<string>();
  for (const event of events) if (event.kind === 'undo') voided.add(event.voids);

  let history = null as TopicHistory | null;
  for (const event of [...events].sort(oldestFirst)) {
    if (voided.size > 0 && voided.has(event.id)) continue;
    if (event.kind === 'rate') {
      history ??= {
        importance: event.importance,
        ratings: [],
        restedOn: null,
        firstEventId: event.id,
        lastEventId: event.id,
      };
      history.ratings.push({ on: trustedDay(event, today), rating: event.rating });
    } else if (event.kind !== 'rest' || !history) continue;
    history.restedOn = event.kind === 'rest' ? trustedDay(event, today) : null;
    history.lastEventId = event.id;
  }
  return history;
}

export interface QueueItem {
  topicId: string;
  /** Before today's ratings; null if it was not in the queue then. */
  atDawn: Review | null;
  /** Null while it rests. */
  now: Review | null;
}

export type Ratings = Pick<TopicHistory, 'importance' | 'ratings' | 'restedOn'>;

export function toQueueItem(topicId: string, history: Ratings, today: Day): QueueItem {
  const { importance, ratings, restedOn } = history;
  const reviewAfter = (given: DatedRating[]): Review | null => {
    const last = given.at(-1);
    if (!last) return null;
    const { dueOn } = scheduleTopic({ importance, ratings: given, examDate: null, today });
    return { topicId, importance, dueOn, lastRatedOn: last.on };
  };
  const current = reviewAfter(ratings);
  const earlier = ratings.filter(({ on }) => on < today);
  const atDawn = earlier.length === ratings.length ? current : reviewAfter(earlier);
  return {
    topicId,
    atDawn: restedOn && restedOn < today ? null : atDawn,
    now: restedOn ? null : current,
  };
}
