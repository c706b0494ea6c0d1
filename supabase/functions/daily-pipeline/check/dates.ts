import type { Day } from '../../_shared/study/days.ts';

export const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const MONTH = `(?<month>${MONTHS.map((name) => `${name}|${name.slice(0, 3)}`).join('|')}|Sept)(?![a-z])\\.?`;
const ORDINAL = String.raw`(?:\s*(?:st|nd|rd|th))?`;
const DAY = String.raw`(?<!\d)(?<day>\d{1,2})(?!\d|[.,]\d{1,3}\b)${ORDINAL}`;
const YEAR = String.raw`(?<year>\d{4})(?!\d)`;

/** Fullest spelling first, since each one takes its matches out of the text. */
const SPELLINGS = [
  String.raw`${YEAR}-(?<month>\d\d)-(?<day>\d\d)`,
  String.raw`(?<!\d)(?<day>\d{1,2})[./-](?<month>\d{1,2})[./-]${YEAR}`,
  String.raw`${DAY}[\s-]*(?:of\s+)?${MONTH}[\s,-]*${YEAR}`,
  String.raw`${MONTH}\s*${DAY}[\s,]*${YEAR}`,
  String.raw`${MONTH}[\s,-]*${YEAR}`,
  String.raw`${DAY}\s*(?:of\s+)?${MONTH}`,
  String.raw`${MONTH}\s*${DAY}`,
].map((source) => new RegExp(source, 'gi'));

interface StatedDate {
  text: string;
  month: number;
  day?: number;
  year?: number;
}

const monthNumber = (month: string): number =>
  Number(month) ||
  MONTHS.findIndex((name) => name.toLowerCase().startsWith(month.toLowerCase())) + 1;

/** The dates of a text in any usual spelling, and the text without them. */
export function takeDates(text: string): { dates: StatedDate[]; rest: string } {
  const dates: StatedDate[] = [];
  let rest = text;
  for (const spelling of SPELLINGS) {
    rest = rest.replace(spelling, (match, ...found) => {
      const { day, month = '', year }: Record<string, string | undefined> = found.at(-1);
      if (month === 'may') return match;
      dates.push({
        text: match,
        month: monthNumber(month),
        ...(day && { day: Number(day) }),
        ...(year && { year: Number(year) }),
      });
      return ' | ';
    });
  }
  return { dates, rest };
}

/** A source's date with no year is taken to be in the year of its release. */
export function isAmong(date: StatedDate, stated: StatedDate[], releaseYear: number): boolean {
  return stated.some(
    ({ day, month, year = releaseYear }) =>
      month === date.month &&
      (date.day === undefined || day === date.day) &&
      (date.year === undefined || year === date.year),
  );
}

/** `2026-02-03` as `3 February 2026`. */
export function spellDay(day: Day): string {
  const [year, month = 1, date] = day.split('-').map(Number);
  return `${date} ${MONTHS[month - 1]} ${year}`;
}
