import { type Day, daysBetween } from '@study/days';
import type { StudyWindow } from '@study/settings';
import { parseTime, type WindowOpening } from '@study/windows';
import { format } from 'date-fns/format';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** The device's calendar day. */
export const localDay = (instantMs: number): Day => format(instantMs, 'yyyy-MM-dd');

export const formatDay = (day: Day, pattern = 'd MMM yyyy') =>
  format(new Date(`${day}T12:00`), pattern);

export const formatInstant = (instantMs: number) => formatDay(localDay(instantMs));

export function describeDay(day: Day, today: Day): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    ['Today', 'Tomorrow'][daysBetween(today, day)] ??
    formatDay(day, isThisYear ? 'EEE, d MMM' : 'EEE, d MMM yyyy')
  );
}

export function formatTime(startTime: string): string {
  const { hour, minute } = parseTime(startTime);
  return format(new Date(2000, 0, 1, hour, minute), 'h:mm aaa');
}

export const shortWeekday = (weekday: number) => WEEKDAYS[weekday]?.slice(0, 3) ?? '';

const DAY_SETS: Record<string, string> = {
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};

export function describeWindow({ startTime, days, minutes }: StudyWindow): string {
  const ordered = MONDAY_FIRST.filter((weekday) => days.includes(weekday));
  const when = DAY_SETS[ordered.join('')] ?? ordered.map(shortWeekday).join(', ');
  return `${formatTime(startTime)} · ${minutes} min · ${when}`;
}

export function describeOpening({ window, inDays, isOpen }: WindowOpening, nowMs: number): string {
  if (isOpen) return `${window.label} is open now`;
  const day = ['today', 'tomorrow'][inDays] ?? WEEKDAYS[(new Date(nowMs).getDay() + inDays) % 7];
  return `Next window: ${window.label}, ${day} at ${formatTime(window.startTime)}`;
}
