import { type Day, daysBetween, shiftDay } from './days.ts';
import { capDayFor, isHeldByCap, type Standing } from './exam-cap.ts';
import type { Importance } from './exams.ts';

/** The most that any day gets on top of its own reviews, from an absence or from the exam cap. */
export const MOVED_A_DAY = 15;
const BRING_FORWARD_DAYS = 13;

export interface Review extends Standing {
  topicId: string;
  importance: Importance;
}

export interface Calendar {
  days: Map<Day, Review[]>;
  /** Due before the first day, most pressing first. Each is also on a day or in `ifTimeAllows`. */
  carried: Review[];
  /** No day before the exam has room for these. */
  ifTimeAllows: Review[];
  /** What could be revised beyond the first day's own: carried ones, then those that the cap left. */
  waiting: Review[];
}

type Layout = Pick<Calendar, 'days' | 'carried'>;

/** Higher importance, then the earlier day, then id. Grouping first spares most of the comparing. */
function ordered(reviews: Review[], day: keyof Standing): Review[] {
  const byImportance = [3, 2, 1].map(() => new Map<Day, Review[]>());
  for (const review of reviews) {
    const days = byImportance[3 - review.importance];
    if (days) place(days, review[day], review);
  }
  const inOrder: Review[] = [];
  for (const days of byImportance) {
    for (const key of [...days.keys()].sort()) {
      inOrder.push(...(days.get(key) ?? []).sort((a, b) => (a.topicId < b.topicId ? -1 : 1)));
    }
  }
  return inOrder;
}

export const mostPressingFirst = (reviews: Review[]) => ordered(reviews, 'dueOn');
const longestUnseenFirst = (reviews: Review[]) => ordered(reviews, 'lastRatedOn');

function place(days: Calendar['days'], day: Day, ...reviews: Review[]): void {
  const placed = days.get(day);
  if (placed) placed.push(...reviews);
  else if (reviews.length > 0) days.set(day, reviews);
}

/** Fills the cap day, then as few days before it as the excess needs. Returns what is left. */
function placeHeld(calendar: Layout, held: Review[], firstDay: Day, capDay: Day): Review[] {
  const stretchStart = shiftDay(capDay, -BRING_FORWARD_DAYS);
  const unrevised = held.filter(({ lastRatedOn }) => lastRatedOn < stretchStart);
  const revised = held.filter(({ lastRatedOn }) => lastRatedOn >= stretchStart);

  // Carried reviews have first call on a day's 15, so that a gap and the cap never pile up together.
  const freePlaces = Array.from({ length: BRING_FORWARD_DAYS }, (_, index) =>
    shiftDay(stretchStart, index),
  ).flatMap((day) => {
    const placesSoFar = MOVED_A_DAY * (daysBetween(firstDay, day) + 1);
    return Array.from(
      { length: Math.min(MOVED_A_DAY, placesSoFar - calendar.carried.length) },
      () => day,
    );
  });
  const excess = Math.min(freePlaces.length, unrevised.length, held.length - MOVED_A_DAY);
  for (const day of freePlaces.slice(freePlaces.length - excess))
    place(calendar.days, day, ...unrevised.splice(0, 1));

  const rest = unrevised.concat(revised);
  place(calendar.days, capDay, ...rest.splice(0, MOVED_A_DAY));
  return rest;
}

/** Returns those that would fall after `lastDay`. */
function placeCarried(calendar: Layout, firstDay: Day, lastDay: Day | null): Review[] {
  const { carried } = calendar;
  for (let start = 0; start < carried.length; start += MOVED_A_DAY) {
    const day = shiftDay(firstDay, start / MOVED_A_DAY);
    if (lastDay && day > lastDay) return carried.slice(start);
    place(calendar.days, day, ...carried.slice(start, start + MOVED_A_DAY));
  }
  return [];
}

/** Gives each review a day from `firstDay` on, so that no day has a pile. */
export function layOut(
  reviews: Review[],
  firstDay: Day,
  { today, examDate }: { today: Day; examDate: Day | null },
): Calendar {
  const capDay = capDayFor(examDate, today);
  const isCapAhead = capDay !== null && capDay >= firstDay;
  const days: Calendar['days'] = new Map();
  const [capped, pastDue]: [Review[], Review[]] = [[], []];
  for (const review of reviews) {
    if (isHeldByCap(review, capDay)) capped.push(review);
    else if (review.dueOn < firstDay) pastDue.push(review);
    else place(days, review.dueOn, review);
  }
  const calendar = { days, carried: mostPressingFirst(pastDue) };
  const held = longestUnseenFirst(capped);
  const unplaced = placeCarried(calendar, firstDay, capDay && today > capDay ? examDate : capDay);
  const leftByCap = isCapAhead ? placeHeld(calendar, held, firstDay, capDay) : held;
  return {
    ...calendar,
    ifTimeAllows: unplaced.concat(leftByCap),
    waiting: calendar.carried.slice(MOVED_A_DAY).concat(leftByCap),
  };
}
