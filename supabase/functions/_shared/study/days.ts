/** A calendar day as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;

export const DAY_MS = 86_400_000;

// A fixed offset, because Hermes may not know the zone's name and India has no summer time.
export const IST_OFFSET_MS = 19_800_000;

const utcDay = (instantMs: number): Day => new Date(instantMs).toISOString().slice(0, 10);

export const istDay = (instantMs: number): Day => utcDay(instantMs + IST_OFFSET_MS);

export const shiftDay = (day: Day, days: number): Day => utcDay(Date.parse(day) + days * DAY_MS);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Sunday is 0. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();
