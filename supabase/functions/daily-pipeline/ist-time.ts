import { type Day, IST_OFFSET_MS } from '../_shared/study/days.ts';

export const MINUTE_MS = 60_000;

/** The instant of `HH:mm` IST on a day. */
export const istInstant = (day: Day, time: string): number => Date.parse(`${day}T${time}:00+05:30`);

/** ISO 8601 in IST. Such stamps sort as text, and begin with the Indian calendar day. */
export const istStamp = (instantMs: number): string =>
  `${new Date(instantMs + IST_OFFSET_MS).toISOString().slice(0, 19)}+05:30`;
