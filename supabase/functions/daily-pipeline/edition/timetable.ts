import { shiftDay } from '../../_shared/study/days.ts';
import { istInstant, istStamp } from '../ist-time.ts';
import type { Edition, Span } from './store.ts';

/** Times of day in IST. From `hurry`, an operator's slow model no longer holds the edition up. */
export const TIMETABLE = { prepare: '02:00', hurry: '03:30', publish: '04:00' };

/** How long an unused event may still fill a thin day. */
export const CANDIDATE_DAYS = 7;

/** A step starts no further piece of work after this long, which keeps it under a second of CPU. */
export const STEP_BUDGET_MS = 300;

/** The releases of an edition's last `days` days. Samples count whatever their age. */
export function spanOf({ newsDay, isSample }: Edition, days: number): Span {
  return {
    from: istStamp(isSample ? 0 : istInstant(shiftDay(newsDay, -days), '00:00')),
    before: istStamp(istInstant(newsDay, TIMETABLE.publish)),
    isSample,
  };
}
