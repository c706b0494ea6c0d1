import { MONTHS } from '../../check/dates.ts';
import type { Gap } from './blank.ts';
import type { Chance } from './chance.ts';
import { NUMBER, sizesIn } from './sizes.ts';

/**
 * Gives the option that lies some steps above or below the answer, spelled like the answer.
 * Undefined where no believable value lies there.
 */
export type Scale = (steps: number) => string | undefined;

const each = (values: string, spell = (value: string) => value) => values.split(' ').map(spell);
const spans = (counts: string, unit: string) =>
  each(counts, (count) => `${count} ${unit}${/^(?:one|1)$/.test(count) ? '' : 's'}`);

/** The values that rules and examiners use, in order. */
const LADDERS = [
  ...['day', 'working day', 'calendar day', 'trading day', 'business day'].flatMap((day) => [
    spans('1 2 3 5 7 10 15 21 30 45 60 90 120 180 270 365', day),
    spans('one two three five seven ten fifteen thirty forty-five sixty ninety', day),
  ]),
  spans('1 2 3 6 12 24 36 48 72 96 120', 'hour'),
  spans('1 2 3 6 9 12 18 24 36 48 60', 'month'),
  spans('one two three four six eight twelve', 'week'),
  spans('one two three four six nine twelve eighteen twenty-four', 'month'),
  [...spans('3 6', 'month'), ...spans('1 2 3 5 7 10 15 20 25 30 40 50', 'year')],
  [
    ...spans('three six', 'month'),
    ...spans('one two three four five six seven eight ten twelve fifteen twenty', 'year'),
  ],
  ['once in three years', 'once in two years', ...each('once twice thrice', (n) => `${n} a year`)],
  each('two three four five six seven eight nine ten eleven twelve'),
  each('two three five seven nine eleven thirteen', (size) => `${size}-judge`),
  each('2:1 3:2 4:1 4:3 5:2 6:1 5:4 6:3 7:2 8:1 7:6'),
  each('second third fourth fifth sixth seventh eighth ninth tenth eleventh'),
  each('Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth Eleventh'),
  each('first second third fourth'),
  each('25:75 40:60 50:50 60:40 70:30 75:25 80:20 85:15 90:10 95:5'),
  ...[
    '12 13 14 15 16 17 19 20 21 22 25 30 32 38 39 41 44 45 46 72 105 110 123 131 136 141 142 143 161 163 200 226 227 246 254 265 275 280 311 324 341 356 368 370 371 372',
    '13(2) 15(3) 15(4) 16(1) 16(4) 19(2) 20(1) 20(3) 22(1) 22(2) 22(5) 25(1) 29(2) 30(1) 75(3) 102(1) 105(2) 124(4) 164(4) 194(2) 217(1) 233(2) 275(1) 311(2) 324(1) 368(2)',
    '13(3)(a) 15(2)(a) 15(2)(b) 19(1)(a) 19(1)(c) 19(1)(d) 19(1)(g) 22(3)(b) 25(2)(a) 25(2)(b)',
    '21A 31A 31C 39A 43B 48A 51A 239AA 243D 243G 243W 279A 300A 323A 338A 342A 371A',
  ].map((numbers) => each(numbers, (number) => `Article ${number}`)),
  ...['', '-'].map((dash) =>
    each(
      '41A 65B 66A 120B 124A 153A 295A 304B 354A 436A 498A',
      (number) => `Section ${number.replace(/\D/, `${dash}$&`)}`,
    ),
  ),
];

export const ladderScales = (answer: string): Scale[] =>
  LADDERS.filter((rungs) => rungs.includes(answer))
    .slice(0, 1)
    .map((rungs) => (steps) => rungs[rungs.indexOf(answer) + steps]);

const ORDINALS = new Intl.PluralRules('en', { type: 'ordinal' });
const ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };

/** For the number of a section or a place in a ranking. */
export const serialScale =
  (answer: string): Scale =>
  (steps) => {
    const serial = Number(/\d+/.exec(answer));
    const other = serial + steps * Math.min(4, Math.ceil(serial / 12));
    if (!serial || other < 2) return undefined;
    const ending = ENDINGS[ORDINALS.select(other)] ?? 'th';
    return answer.replace(/\d+([a-z]{2}$)?/, (_, isRank) => other + (isRank ? ending : ''));
  };

const ROUND_NUMBERS = [1, 2, 3, 4, 5].concat(
  [1, 10, 100, 1e3, 1e4, 1e5, 1e6].flatMap((size) =>
    [10, 15, 20, 25, 30, 40, 50, 60, 75].map((digits) => digits * size),
  ),
);
const ROUND_PERCENTAGES = [1, 2, 3, 4, 5, 10, 15, 20, 25, 30, 40, 50, 60, 70, 75, 80, 90, 100];

/** The smallest change that leaves a number as round, or as exact, as it was. */
function grainOf(value: number, decimals: number, { kind }: Gap): number {
  if (kind === 'percentage' && decimals === 2 && value < 15 && Number.isInteger(value * 4))
    return 0.25;
  if (decimals > 0 && Number.isInteger(value)) return 1;
  const [whole = '', fraction] = String(value).split('.');
  const lastPlace =
    10 ** (fraction ? -fraction.length : whole.length - whole.replace(/0+$/, '').length);
  const places = Math.round(value / lastPlace);
  return places >= 15 && places < 1000 && places % 5 === 0 ? 5 * lastPlace : lastPlace;
}

/** How far the answer can be scaled before it passes another figure of its sentence, or the possible. */
function roomOf({ before, answer, after }: Gap): [least: number, most: number] {
  const [size] = sizesIn(answer);
  if (!size) return [0, Infinity];
  const factors = sizesIn(`${before} ${after}`)
    .filter(({ unit }) => unit === size.unit)
    .map(({ value }) => value)
    .concat(size.unit === 'percent' ? 100.001 : [])
    .map((value) => value / size.value);
  return [
    Math.max(0, ...factors.filter((factor) => factor < 1)),
    Math.min(...factors.filter((factor) => factor > 1)),
  ];
}

/** Scales for a quantity, the most natural first. */
export function numberScales(gap: Gap, chance: Chance): Scale[] {
  const [digits] = NUMBER.exec(gap.answer) ?? [];
  if (!digits) return [];
  const value = Number(digits.replaceAll(',', ''));
  const decimals = digits.split('.')[1]?.length ?? 0;
  const [least, most] = roomOf(gap);
  const spell = (other = 0) =>
    other > value * least + 1e-9 && other < value * most - 1e-9
      ? gap.answer.replace(
          digits,
          other.toLocaleString(/,\d{3},|^\d{3},/.test(digits) ? 'en-US' : 'en-IN', {
            minimumFractionDigits: decimals,
            maximumFractionDigits: decimals,
            useGrouping: digits.includes(',') || value < 1000,
          }),
        )
      : undefined;

  const grain = grainOf(value, decimals, gap);
  const usual = gap.kind === 'percentage' ? ROUND_PERCENTAGES : ROUND_NUMBERS;
  const onUsual: Scale = (steps) => spell(usual[usual.indexOf(value) + steps]);
  const byShare = (share: number): Scale => {
    const step = grain === 0.25 ? grain : grain * Math.max(1, Math.round((value * share) / grain));
    return (steps) => spell(value + steps * step);
  };
  const share = 0.13 + chance.below(70) / 1000;
  return [
    ...(usual.includes(value) && decimals === 0 ? [onUsual] : []),
    byShare(share),
    byShare(share / 3),
  ];
}

const TARGET_YEARS = [2027, 2028, 2030, 2032, 2035, 2040, 2047, 2050, 2060, 2070, 2075, 2080];
const AGE_AT_WHICH_ONLY_THE_YEAR_MATTERS = 2;

/** For a year, a month or a day. What has happened stays past, and a deadline stays ahead. */
export function dateScales(answer: string, publishedOn: string): Scale[] {
  const [yearText = '', monthName, dayText] = answer.split(' ').reverse();
  const [year, day] = [parseInt(yearText), Number(dayText ?? 1)];
  const month = Math.max(0, MONTHS.indexOf(monthName ?? ''));
  const isMonthEnd = new Date(Date.UTC(year, month, day + 1)).getUTCDate() === 1;
  const after = (months: number) =>
    new Date(Date.UTC(year, month + months + Number(isMonthEnd), isMonthEnd ? 0 : day));
  const isPast = (date: Date) => date.getTime() <= Date.parse(publishedOn);

  const age = parseInt(publishedOn) - year;
  const targets = TARGET_YEARS.filter((target) => target > parseInt(publishedOn)).map(String);
  if (targets.includes(answer)) return [(steps) => targets[targets.indexOf(answer) + steps]];

  // Rules start and end with a quarter.
  const inMonths = dayText === '1' || isMonthEnd ? 3 : 1;
  const strides = monthName && age < AGE_AT_WHICH_ONLY_THE_YEAR_MATTERS ? [inMonths, 1] : [12];
  return strides.map((months) => (steps) => {
    const date = after(steps * months);
    const otherYear = date.getUTCFullYear();
    const parts = [
      dayText && date.getUTCDate(),
      monthName && MONTHS[date.getUTCMonth()],
      otherYear + yearText.slice(4).replace(/\d\d/, String(otherYear + 1).slice(2)),
    ];
    return isPast(date) === isPast(after(0)) ? parts.filter(Boolean).join(' ') : undefined;
  });
}
