import type { Day } from '@study/days';
import type { ExamId } from '@study/exams';
import type { QueueItem } from '@study/history';
import { planDay } from '@study/plan';
import memoizeOne from 'memoize-one';
import { recentTopics } from '@/lib/topics/editions';
import { placementIn } from '@/lib/topics/topic';
import {
  type AccountState,
  selectHasFullAccess,
  selectSettings,
  selectToday,
} from '@/store/account-state';
import { historyOf, queueItemOf, type TopicLogs } from './topic-log';

const EARLIER_TOPICS_SHOWN = 3;

/** A new object each time, so a hook must select a part of it. */
export const selectHistory = (state: AccountState, topicId: string) =>
  historyOf(state.logs.get(topicId), selectToday(state));

const recentTopicsOf = memoizeOne(recentTopics);

const studyDayOf = memoizeOne(
  (
    logs: TopicLogs,
    headings: AccountState['headings'],
    examId: ExamId | null,
    examDate: Day | null,
    today: Day,
    hasFullAccess: boolean,
  ) => {
    // Topics that this exam does not share are parked: their events stay, outside the queue.
    const queued = new Map<string, QueueItem>();
    for (const log of logs.values()) {
      const item = placementIn(headings.get(log.topicId), examId) && queueItemOf(log, today);
      if (item) queued.set(log.topicId, item);
    }
    const queue = [...queued.values()];
    const recent = recentTopicsOf(headings, examId);
    const unread = recent.filter(({ heading }) => !queued.has(heading.id));
    const editionOn = recent[0]?.publishedOn ?? null;
    return {
      today,
      plan: planDay({ queue, today, examDate, hasFullAccess }),
      queued,
      resting: queue.filter(({ now }) => !now).map(({ topicId }) => topicId),
      recent: recent.map(({ heading }) => heading.id),
      unread: unread.map(({ heading }) => heading.id),
      editionOn,
      edition: recent.filter(({ publishedOn }) => publishedOn === editionOn),
      earlierImportant: unread
        .filter(({ publishedOn, importance }) => publishedOn !== editionOn && importance === 3)
        .slice(0, EARLIER_TOPICS_SHOWN),
    };
  },
);

export type StudyDay = ReturnType<typeof studyDayOf>;

/** The day's topics and plan, worked out once for Today, Revise and the sessions. */
export function selectStudyDay(state: AccountState): StudyDay {
  const { examId, examDate } = selectSettings(state);
  const { logs, headings } = state;
  return studyDayOf(
    logs,
    headings,
    examId,
    examDate,
    selectToday(state),
    selectHasFullAccess(state),
  );
}

export type QueuePlace =
  | { state: 'unread' | 'due' | 'resting' | 'if time allows' }
  /** A carried review that waits for its turn is upcoming, but not early. */
  | { state: 'upcoming'; day: Day; isEarly: boolean };

/** Where the plan has a topic, so that the reader gives the same date as Revise. */
export function placeInQueue({ plan, queued, today }: StudyDay, topicId: string): QueuePlace {
  const item = queued.get(topicId);
  if (!item) return { state: 'unread' };
  if (!item.now) return { state: 'resting' };
  if (plan.ifTimeAllows.includes(topicId)) return { state: 'if time allows' };
  const day = plan.upcoming.find(({ topicIds }) => topicIds.includes(topicId))?.day;
  if (!day) return { state: 'due' };
  return { state: 'upcoming', day, isEarly: !!item.atDawn && item.atDawn.dueOn > today };
}
