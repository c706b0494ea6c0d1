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

const ascending = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);

export const mostPressingFirst = (a: Review, b: Review): number =>
  b.importance - a.importance || ascending(a.dueOn, b.dueOn) || ascending(a.topicId, b.topicId);

const longestUnseenFirst = (a: Review, b: Review): number =>
  b.importance - a.importance ||
  ascending(a.lastRatedOn, b.lastRatedOn) ||
  ascending(a.topicId, b.topicId);

function place({ days }: Calendar, day: Day, reviews: Review[]): void {
  const placed = days.get(day);
  if (placed) placed.push(...reviews);
  else if (reviews.length > 0) days.set(day, reviews);
}

/** Fills the cap day, then as few days before it as the excess needs. Returns what is left. */
function placeHeld(calendar: Calendar, held: Review[], firstDay: Day, capDay: Day): Review[] {
  const stretchStart = shiftDay(capDay, -BRING_FORWARD_DAYS);
  const unrevised = held.filter(({ lastRatedOn }) => lastRatedOn < stretchStart);
  const revised = held.filter(({ lastRatedOn }) => lastRatedOn >= stretchStart);

  // Carried reviews have first call on a day's 15, so that a gap and the cap never pile up together.
  const roomOn = (day: Day) => {
    const placesSoFar = MOVED_A_DAY * (daysBetween(firstDay, day) + 1);
    return Math.max(0, Math.min(MOVED_A_DAY, placesSoFar - calendar.carried.length));
  };
  const freePlaces = Array.from({ length: BRING_FORWARD_DAYS }, (_, index) =>
    shiftDay(stretchStart, index),
  ).flatMap((day) => Array<Day>(roomOn(day)).fill(day));
  const excess = Math.min(freePlaces.length, unrevised.length, held.length - roomOn(capDay));
  for (const day of freePlaces.slice(freePlaces.length - excess))
    place(calendar, day, unrevised.splice(0, 1));

  const rest = unrevised.concat(revised);
  place(calendar, capDay, rest.splice(0, roomOn(capDay)));
  return rest;
}

/** Returns those that would fall after `lastDay`. */
function placeCarried(calendar: Calendar, firstDay: Day, lastDay: Day | null, perDay: number) {
  const carried = calendar.carried.sort(mostPressingFirst);
  for (let start = 0; start < carried.length; start += perDay) {
    const day = shiftDay(firstDay, start / perDay);
    if (lastDay && day > lastDay) return carried.slice(start);
    place(calendar, day, carried.slice(start, start + perDay));
  }
  return [];
}

/** Gives each review a day from `firstDay` on, so that no day has a pile. */
export function layOut(
  reviews: Review[],
  firstDay: Day,
  { today, examDate }: { today: Day; examDate: Day | null },
  carriedADay = MOVED_A_DAY,
): Calendar {
  const capDay = capDayFor(examDate, today);
  const isCapAhead = capDay !== null && capDay >= firstDay;
  const calendar: Calendar = { days: new Map(), carried: [], ifTimeAllows: [], waiting: [] };
  const held: Review[] = [];
  for (const review of reviews) {
    if (isHeldByCap(review, capDay)) held.push(review);
    else if (review.dueOn < firstDay) calendar.carried.push(review);
    else place(calendar, review.dueOn, [review]);
  }
  held.sort(longestUnseenFirst);
  const lastDay = capDay && today > capDay ? examDate : capDay;
  const unplaced = placeCarried(calendar, firstDay, lastDay, carriedADay);
  const leftByCap = isCapAhead ? placeHeld(calendar, held, firstDay, capDay) : held;
  calendar.ifTimeAllows = unplaced.concat(leftByCap);
  calendar.waiting = calendar.carried.slice(carriedADay).concat(leftByCap);
  return calendar;
}
