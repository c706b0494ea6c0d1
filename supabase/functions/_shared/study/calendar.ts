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

export const byId = (a: Pick<Review, 'topicId'>, b: Pick<Review, 'topicId'>): number =>
  a.topicId < b.topicId ? -1 : 1;

export const mostPressingFirst = (a: Review, b: Review): number =>
  b.importance - a.importance || ascending(a.dueOn, b.dueOn) || byId(a, b);

function place(days: Calendar['days'], day: Day, review: Review): void {
  const placed = days.get(day);
  if (placed) placed.push(review);
  else days.set(day, [review]);
}

const placeAll = ({ days }: Calendar, day: Day, reviews: Review[]) =>
  reviews.forEach((review) => place(days, day, review));

/** Higher importance, then the earlier day; ties keep their order. It compares only the days. */
function ranked(reviews: Review[], day: keyof Standing): Review[] {
  const days: Calendar['days'] = new Map();
  for (const review of reviews) place(days, review[day], review);
  const levels: Record<Importance, Review[]> = { 1: [], 2: [], 3: [] };
  for (const key of [...days.keys()].sort())
    days.get(key)?.forEach((review) => levels[review.importance].push(review));
  return levels[3].concat(levels[2], levels[1]);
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
    placeAll(calendar, day, unrevised.splice(0, 1));

  const rest = unrevised.concat(revised);
  placeAll(calendar, capDay, rest.splice(0, roomOn(capDay)));
  return rest;
}

/** Returns those that would fall after `lastDay`. */
function placeCarried(calendar: Calendar, firstDay: Day, lastDay: Day | null, perDay: number) {
  const { carried } = calendar;
  for (let start = 0; start < carried.length; start += perDay) {
    const day = shiftDay(firstDay, start / perDay);
    if (lastDay && day > lastDay) return carried.slice(start);
    placeAll(calendar, day, carried.slice(start, start + perDay));
  }
  return [];
}

/** Gives each review a day from `firstDay` on, so that no day has a pile. Takes them in id order. */
export function layOut(
  reviews: Review[],
  firstDay: Day,
  { today, examDate }: { today: Day; examDate: Day | null },
  carriedADay = MOVED_A_DAY,
): Calendar {
  const capDay = capDayFor(examDate, today);
  const isCapAhead = capDay !== null && capDay >= firstDay;
  const days: Calendar['days'] = new Map();
  const capped: Review[] = [];
  const passed: Review[] = [];
  for (const review of reviews) {
    if (isHeldByCap(review, capDay)) capped.push(review);
    else if (review.dueOn < firstDay) passed.push(review);
    else place(days, review.dueOn, review);
  }
  const held = ranked(capped, 'lastRatedOn');
  const carried = ranked(passed, 'dueOn');
  const calendar: Calendar = { days, carried, ifTimeAllows: [], waiting: [] };
  const lastDay = capDay && today > capDay ? examDate : capDay;
  const unplaced = placeCarried(calendar, firstDay, lastDay, carriedADay);
  const leftByCap = isCapAhead ? placeHeld(calendar, held, firstDay, capDay) : held;
  calendar.ifTimeAllows = unplaced.concat(leftByCap);
  calendar.waiting = calendar.carried.slice(carriedADay).concat(leftByCap);
  return calendar;
}
