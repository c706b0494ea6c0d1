import { type Day, daysBetween, shiftDay } from './days.ts';

const FINAL_STRETCH_DAYS = 90;
const CLEAR_DAYS_BEFORE_EXAM = 2;

/** Where a topic stands in the queue before the exam cap. */
export interface Standing {
  dueOn: Day;
  lastRatedOn: Day;
}

/** The last day on which a review may fall, while the exam is near. */
export function capDayFor(examDate: Day | null, today: Day): Day | null {
  if (!examDate || examDate < today || daysBetween(today, examDate) > FINAL_STRETCH_DAYS)
    return null;
  return shiftDay(examDate, -CLEAR_DAYS_BEFORE_EXAM);
}

export const isHeldByCap = ({ dueOn, lastRatedOn }: Standing, capDay: Day | null): boolean =>
  capDay !== null && dueOn > capDay && lastRatedOn < capDay;

export const cappedDueOn = (standing: Standing, capDay: Day | null): Day =>
  capDay && isHeldByCap(standing, capDay) ? capDay : standing.dueOn;
