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
export function neighboursOn(
  scales: Scale[],
  isFree: (value: string) => boolean,
  chance: Chance,
): string[] {
  const rank = chance.below(4);
  const side = (scale: Scale, direction: number, count: number) =>
    [1, 2, 3, 4, 5]
      .flatMap((steps) => scale(direction * steps) ?? [])
      .filter(isFree)
      .slice(0, count);
  return (
    scales
      .map((scale) => [...side(scale, -1, rank), ...side(scale, 1, 3 - rank)])
      .find((values) => values.length === 3) ?? []
  );
}

export const ladderScales = (ladders: readonly string[][], answer: string): Scale[] =>
  ladders
    .filter((rungs) => rungs.includes(answer))
    .map((rungs) => (steps) => rungs[rungs.indexOf(answer) + steps]);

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

/** The smallest change that leaves a number as round, or as exact, as it was. */
function grainOf(value: number, decimals: number): number {
  if (decimals === 2 && value < 15 && Number.isInteger(value * 4)) return 0.25;
  const [whole = '', fraction] = String(value).split('.');
  const lastPlace =
    10 ** (fraction ? -fraction.length : whole.length - whole.replace(/0+$/, '').length);
  return value >= 25 * lastPlace &&
    Math.round(value / lastPlace) % 5 === 0 &&
    value < 1000 * lastPlace
    ? 5 * lastPlace
    : lastPlace;
}

/** Scales for a number, the most natural first. `unit` is the text that follows it. */
export function numberScales(digits: string, unit: string, chance: Chance): Scale[] {
  const value = Number(digits.replaceAll(',', ''));
  const decimals = digits.split('.')[1]?.length ?? 0;
  const ceiling =
    unit.startsWith('%') && value <= 100
      ? 100
      : /^ States/i.test(unit)
        ? /^ States ?(?:\/|and) ?U/i.test(unit)
          ? 36
          : 28
        : Infinity;
  const grouping = /,\d{3},|^\d{3},/.test(digits) ? /\B(?=(?:\d{3})+$)/g : /\B(?=(?:\d\d)*\d{3}$)/g;
  const separator = digits.includes(',') || value < 1000 ? ',' : '';
  const spell = (other = 0) =>
    other > 1e-9 && other <= ceiling
      ? other.toFixed(decimals).replace(/^\d+/, (whole) => whole.replace(grouping, separator))
      : undefined;

  const usual = USUAL_VALUES.find(([pattern]) => pattern.test(unit))?.[1] ?? ROUND_NUMBERS;
  const grain = grainOf(value, decimals);
  const room = Math.min(value, 2 * (ceiling - value));
  const step =
    grain === 0.25
      ? grain
      : grain * Math.max(1, Math.round((room * (0.09 + chance.below(70) / 1000)) / grain));
  return [
    (steps) =>
      usual.includes(value) && grain !== 0.25
        ? spell(usual[usual.indexOf(value) + steps])
        : undefined,
    (steps) => spell(value + steps * step),
  ];
}

/** Scales for a year, a month or a day. What has happened stays past, and a deadline stays ahead. */
export function dateScales(answer: string, publishedOn: string): Scale[] {
  const [year = '', monthName, dayText] = answer.split(' ').reverse();
  const [month, day] = [Math.max(0, MONTHS.indexOf(monthName ?? '')), Number(dayText ?? 1)];
  const isMonthEnd = new Date(Date.UTC(Number(year), month, day + 1)).getUTCDate() === 1;
  const after = (months: number) =>
    new Date(Date.UTC(Number(year), month + months + Number(isMonthEnd), isMonthEnd ? 0 : day));
  const isPast = (date: Date) => date.getTime() <= Date.parse(publishedOn);

  // Rules start and end with a quarter, and targets are set for round years.
  const roundStep = monthName
    ? (dayText === '1' || isMonthEnd) && 3
    : Number(year) % 5 === 0 && !isPast(after(0)) && 60;
  return [...(roundStep ? [roundStep] : []), ...(monthName ? [1] : roundStep ? [] : [12])].map(
    (months) => (steps) => {
      const date = after(steps * months);
      const parts = [
        dayText && date.getUTCDate(),
        monthName && MONTHS[date.getUTCMonth()],
        date.getUTCFullYear(),
      ];
      return isPast(date) === isPast(after(0)) ? parts.filter(Boolean).join(' ') : undefined;
    },
  );
}
