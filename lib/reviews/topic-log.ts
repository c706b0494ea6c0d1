import { byId } from '@study/calendar';
import { type Day, shiftDay } from '@study/days';
import type { ReviewEvent } from '@study/entries';
import type { Standing } from '@study/exam-cap';
import type { Importance } from '@study/exams';
import { foldEvents, type QueueItem, toQueueItem } from '@study/history';
import { type EventRow, fromEventRow, toEventRow } from '@/lib/storage/event-rows';

/**
 * A topic's events, packed, with what they come to. The plan needs only that outcome, so a start
 * unpacks none but today's topics, however long the history.
 */
export interface TopicLog {
  topicId: string;
  /** The JSON of its event rows. */
  rows: string;
  count: number;
  /** The latest day of any event. On each day after it, the next two hold. */
  lastOn: Day;
  /** Absent until the topic has a rating. */
  importance?: Importance;
  /** Null too while it rests. */
  standing: Standing | null;
}

export type TopicLogs = ReadonlyMap<string, TopicLog>;

/** The plan starts from this order, and keeping it is cheaper than sorting for every plan. */
export function inIdOrder(logs: TopicLogs): TopicLogs {
  const ordered = new Map<string, TopicLog>();
  for (const log of [...logs.values()].sort(byId)) ordered.set(log.topicId, log);
  return ordered;
}

function fold(topicId: string, events: readonly ReviewEvent[], today: Day) {
  const history = foldEvents(events, today);
  return { history, item: history && toQueueItem(topicId, history, today) };
}

/** Takes at least one event. */
export function packLog(topicId: string, events: readonly ReviewEvent[]): TopicLog {
  const lastOn = events.map(({ on }) => on).reduce((a, b) => (a > b ? a : b));
  const { history, item } = fold(topicId, events, shiftDay(lastOn, 1));
  return {
    topicId,
    rows: JSON.stringify(events.map(toEventRow)),
    count: events.length,
    lastOn,
    importance: history?.importance,
    standing: item?.now ? { dueOn: item.now.dueOn, lastRatedOn: item.now.lastRatedOn } : null,
  };
}

export const eventsOf = (log: TopicLog | undefined): ReviewEvent[] =>
  log ? (JSON.parse(log.rows) as EventRow[]).map((row) => fromEventRow(log.topicId, row)) : [];

export const historyOf = (log: TopicLog | undefined, today: Day) =>
  foldEvents(eventsOf(log), today);

export function queueItemOf(log: TopicLog, today: Day): QueueItem | null {
  const { topicId, lastOn, importance, standing } = log;
  if (today <= lastOn) return fold(topicId, eventsOf(log), today).item;
  if (!importance) return null;
  const review = standing && {
    topicId,
    importance,
    dueOn: standing.dueOn,
    lastRatedOn: standing.lastRatedOn,
  };
  return { topicId, atDawn: review, now: review };
}

/** Takes `events` out of their topics' logs, and puts them back in as given if `areKept`. */
function repack(logs: TopicLogs, events: readonly ReviewEvent[], areKept: boolean): TopicLogs {
  if (events.length === 0) return logs;
  const touched = new Map<string, ReviewEvent[]>();
  for (const event of events) {
    const held = touched.get(event.topicId) ?? eventsOf(logs.get(event.topicId));
    const others = held.filter(({ id }) => id !== event.id);
    touched.set(event.topicId, areKept ? [...others, event] : others);
  }
  const changed = new Map(logs);
  for (const [topicId, ofTopic] of touched) {
    if (ofTopic.length > 0) changed.set(topicId, packLog(topicId, ofTopic));
    else changed.delete(topicId);
  }
  return changed.size > logs.size ? inIdOrder(changed) : changed;
}

/** An event replaces one with the same id. */
export const withEvents = (logs: TopicLogs, added: readonly ReviewEvent[]) =>
  repack(logs, added, true);

export const withoutEvents = (logs: TopicLogs, removed: readonly ReviewEvent[]) =>
  repack(logs, removed, false);
