import { MONTH } from '../text/house-style.ts';
import { anyOf, pattern } from '../text/patterns.ts';

const MULTIPLES: Record<string, number> = {
  thousand: 1e3,
  lakh: 1e5,
  million: 1e6,
  crore: 1e7,
  billion: 1e9,
  trillion: 1e12,
};

export const NUMBER = /[1-9]\d*(?:,\d+)*(?:\.\d+)?|0\.\d+/;
export const MULTIPLE = pattern()`(?: (?:${Object.keys(MULTIPLES).join('|')})\b)*`;
export const CURRENCY = /₹|(?:US)?\$|USD |Rupees /;
export const MEASURE = pattern()`${anyOf(`[GMk]Wh?, (?:sq\\.? |square )?(?:km|kilomet(?:re|er)s?), [LM]?MT, MTPA, BCM, (?:metric )?ton(?:ne)?s?, hectares?, kmph, knots, ha, acres, kg, litres,
  met(?:re|er)s, m, nautical miles, basis points`)}\b`;
export const YEAR = /\b(?:19|20)\d\d\b/;
/** A figure with its currency or unit. */
export const VALUE = pattern()`${CURRENCY}?${NUMBER}${MULTIPLE}(?:%| ${MEASURE}| (?:day|month|year)s?\b)?`;

const DATE = pattern('g')`\b\d\d? ${MONTH}|(?<![₹$\d.,])(?:19|20)\d\d(?:[–-]\d+)?\b`;
const SIZE = pattern('g')`(${CURRENCY})?(?<![\w.,-])(${NUMBER})(${MULTIPLE})(%)?`;

export interface Size {
  value: number;
  unit: 'money' | 'percent' | 'other';
}

/** The figures of a text, other than its dates, with "lakh" and the like multiplied out. */
export const sizesIn = (text: string): Size[] =>
  [...text.replace(DATE, '').matchAll(SIZE)].map(
    ([, currency, digits = '', multiples = '', percent]) => ({
      value: multiples
        .split(' ')
        .reduce((value, word) => value * (MULTIPLES[word] ?? 1), Number(digits.replace(/,/g, ''))),
      unit: currency ? 'money' : percent ? 'percent' : 'other',
    }),
  );
