import { type Day, DAY_MS, IST_OFFSET_MS } from '@study/days';
import type { StudyWindow } from '@study/settings';
import { parseTime } from '@study/windows';
import type { Target } from './notifier';

const WEEK_MS = 7 * DAY_MS;
const NOTICE_HOUR_IST = 8;
/** With the 28 that windows can take, this stays under the 64 that iOS keeps. */
const NOTICES_AHEAD = 12;

export interface Reminder {
  /** Scheduling the same key again replaces it. */
  key: string;
  title: string;
  body: string;
  target: Target;
  /** Each week in local time, with Sunday as 0, or once. */
  when: { weekday: number; hour: number; minute: number } | { atMs: number };
}

export const windowReminders = ({ id, label, startTime, days, minutes }: StudyWindow): Reminder[] =>
  days.map((weekday) => ({
    key: `window/${id}/${weekday}`,
    title: label,
    body: `Your ${minutes}-minute session is ready.`,
    target: { screen: 'session', minutes },
    when: { weekday, ...parseTime(startTime) },
  }));

/** Dated one by one, because 08:00 IST is no fixed local time where clocks change in summer. */
export function weeklyNotices(firstSetOn: Day, nowMs: number): Reminder[] {
  const firstMs = Date.parse(firstSetOn) + NOTICE_HOUR_IST * 3_600_000 - IST_OFFSET_MS;
  const weeksGone = Math.max(0, Math.floor((nowMs - firstMs) / WEEK_MS) + 1);
  return Array.from({ length: NOTICES_AHEAD }, (_, week) => ({
    key: `weekly/${week}`,
    title: 'Your weekly set is ready',
    body: '20 questions on the week’s topics, whenever it suits you.',
    target: { screen: 'test' },
    when: { atMs: firstMs + (weeksGone + week) * WEEK_MS },
  }));
}
