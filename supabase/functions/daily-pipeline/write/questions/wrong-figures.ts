import { MONTHS } from '../../check/dates.ts';
import type { Chance } from './chance.ts';

/**
 * Gives the value that lies some steps above or below the answer, spelled like the answer.
 * Undefined where no believable value lies there.
 */
export type Scale = (steps: number) => string | undefined;

/**
 * Three neighbours of the answer. Its rank among them is drawn first and never adjusted, since
 * moving it when a scale runs out would make the smallest or largest option a good guess.
 */
export function neighboursOn(scale: Scale, chance: Chance): string[] {
  const rank = chance.below(4);
  return [0, 1, 2, 3].flatMap((place) => (place === rank ? [] : (scale(place - rank) ?? [])));
}

export const ladderScale =
  (rungs: readonly string[], answer: string): Scale =>
  (steps) =>
    rungs.includes(answer) ? rungs[rungs.indexOf(answer) + steps] : undefined;

const ROUND_NUMBERS = [
  1,
  2,
  3,
  4,
  5,
  ...[1, 10, 100, 1e3, 1e4, 1e5, 1e6].flatMap((size) =>
    [10, 15, 20, 25, 30, 40, 50, 60, 75].map((digits) => digits * size),
  ),
];
const USUAL_VALUES: [unit: RegExp, values: number[]][] = [
  [/^[ -](?:working |calendar )?day/, [2, 3, 5, 7, 10, 15, 21, 30, 45, 60, 90, 120, 180, 270, 365]],
  [/^[ -]month/, [1, 2, 3, 6, 9, 12, 18, 24, 36, 48, 60]],
  [/^[ -]hour/, [3, 6, 12, 24, 36, 48, 72, 96, 120]],
  [/^%/, [2, 3, 4, 5, 10, 15, 20, 25, 30, 40, 50, 60, 70, 75, 80, 90, 100]],
];

function stepFor(value: number, decimals: number, isPercent: boolean, chance: Chance): number {
  if (decimals > 0 && value < 15 && Number.isInteger(value * 4)) return decimals === 1 ? 0.5 : 0.25;
  const zeros =
    10 **
    (decimals > 0
      ? -(String(value).split('.')[1]?.length ?? 0)
      : (/0*$/.exec(String(value))?.[0].length ?? 0));
  const grain =
    value >= 25 * zeros && Math.round(value / zeros) % 5 === 0 && decimals === 0
      ? 5 * zeros
      : zeros;
  const room = isPercent && value < 100 ? Math.min(value, 2 * (100 - value)) : value;
  return grain * Math.max(1, Math.round((room * (0.09 + chance.below(70) / 1000)) / grain));
}

/** Values as round, or as exact, as the answer. `unit` is the text that follows it. */
export function numberScale(digits: string, unit: string, chance: Chance): Scale {
  const value = Number(digits.replaceAll(',', ''));
  const decimals = digits.split('.')[1]?.length ?? 0;
  const isPercent = unit.startsWith('%');
  const usual = USUAL_VALUES.find(([pattern]) => pattern.test(unit))?.[1] ?? ROUND_NUMBERS;
  const step = stepFor(value, decimals, isPercent, chance);
  const grouping = /,\d{3},|^\d{3},/.test(digits) ? /\B(?=(?:\d{3})+$)/g : /\B(?=(?:\d\d)*\d{3}$)/g;
  const isGrouped = digits.includes(',') || value < 1000;

  return (steps) => {
    const other = usual.includes(value)
      ? usual[usual.indexOf(value) + steps]
      : value + steps * step;
    if (other === undefined || other < 1e-9 || (isPercent && value <= 100 && other > 100))
      return undefined;
    return other
      .toFixed(decimals)
      .replace(/^\d+/, (whole) => (isGrouped ? whole.replace(grouping, ',') : whole));
  };
}

/** A year, a month or a day. What has happened stays in the past, and a deadline in the future. */
export function dateScale(answer: string, publishedOn: string): Scale {
  const [year = '', month, day] = answer.split(' ').reverse();
  const monthsPerStep = month
    ? day === '1' || Number(day) >= 30
      ? 3
      : 1
    : Number(year) % 5 === 0 && year > publishedOn
      ? 60
      : 12;
  const after = (steps: number) => {
    const months = Math.max(0, MONTHS.indexOf(month ?? '')) + steps * monthsPerStep;
    const isMonthEnd =
      Number(day) >= 30 &&
      new Date(
        Date.UTC(Number(year), MONTHS.indexOf(month ?? ''), Number(day) + 1),
      ).getUTCDate() === 1;
    return new Date(
      Date.UTC(Number(year), months + Number(isMonthEnd), isMonthEnd ? 0 : Number(day ?? 1)),
    );
  };
  const isPast = (date: Date) => date.getTime() <= Date.parse(publishedOn);
  return (steps) => {
    const date = after(steps);
    if (isPast(date) !== isPast(after(0))) return undefined;
    return [day && date.getUTCDate(), month && MONTHS[date.getUTCMonth()], date.getUTCFullYear()]
      .filter(Boolean)
      .join(' ');
  };
}
