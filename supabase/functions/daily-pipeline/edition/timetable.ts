import { type Day, istDay, shiftDay } from '../../_shared/study/days.ts';
import { istInstant, istStamp, MINUTE_MS } from '../ist-time.ts';
import type { Edition, Span } from './store.ts';

export const publishingTime = (day: Day) => istInstant(day, '04:00');

/** Work on an edition begins this long after midnight IST. */
const WORK_BEGINS_MS = 120 * MINUTE_MS;

/** After this long, so from 03:30, an operator's slow model no longer holds an edition up. */
export const HURRY_AFTER_MS = 90 * MINUTE_MS;

/** Nor does collecting, until 04:30. An edition that is stuck must not cost a day's news too. */
export const EDITION_FIRST_UNTIL_MS = 150 * MINUTE_MS;

/** How long an unused event may still fill a thin day. */
export const CANDIDATE_DAYS = 7;

/** How long a topic keeps its story from returning. A monthly bulletin must not meet the last. */
export const MEMORY_DAYS = 24;

/** The edition that the scheduler works on. Made late, as a first one is, it takes all news so far. */
export function editionAt(now: number): Edition {
  const day = istDay(now - WORK_BEGINS_MS);
  return { day, newsDay: day, isSample: false, closesAt: now + MINUTE_MS };
}

/** The releases of an edition's last `days` days. Samples count whatever their age. */
export function spanOf({ newsDay, isSample, closesAt }: Edition, days: number): Span {
  return {
    from: istStamp(isSample ? 0 : istInstant(shiftDay(newsDay, -days), '00:00')),
    before: istStamp(closesAt ?? publishingTime(newsDay)),
    isSample,
  };
}
