import { MONTHS } from '../../check/dates.ts';
import { pattern, rewrite, type Rewrite } from './patterns.ts';

export const MONTH = `(?:${MONTHS.join('|')})`;
export const FULL_DATE = pattern()`\b\d{1,2} ${MONTH} \d{4}\b`;

const SPACING: Rewrite[] = [
  [/[\u200b-\u200d\u2060\ufeff\u00ad]/g, ''],
  [/\u2011/g, '-'],
  [/\s+/g, ' '],
  [/(?<=\w)\*(?!\*)/g, ''],
  [/(?<=\d) (st|nd|rd|th)\b/g, '$1'],
  [/ ([,.;:%)’”])/g, '$1'],
  [/([(‘“]) /g, '$1'],
  [/:\s?[-–]+/g, ':'],
  [/(?<=[a-z])- (?!and|or|to)(?=[a-z])/g, '-'],
  [/\([“"‘']([^()]{1,30})[”"’']\)/g, '($1)'],
  [/(?<!\.)\.\.(?!\.)/g, '.'],
];

const AMOUNTS: Rewrite[] = [
  [/(?:\b(?:Rs|INR)\b\.?|₹\.?) ?(?=\d)/g, '₹'],
  [/(?<=\d) ?\/-/g, ''],
  [/(?<=\d) ?per ?cent\b/gi, '%'],
  [/(?<=\d) ?lakhs?\b/gi, ' lakh'],
  [/(?<=\d|lakh) ?(?:crores?\b|cr\b(?:\.(?= [a-z(]))?)/gi, ' crore'],
  [/(?<=\d) ?(?:billion|bn)\b/gi, ' billion'],
  [/(?<=\d) ?(?:million|mn)\b/gi, ' million'],
  [/\$ (?=\d)/g, '$'],
  [/~ ?(?=[\d₹])/g, 'about '],
];

const ORDINAL = /(?:st|nd|rd|th)?/;
const DATES: Rewrite[] = [
  [pattern('g')`\b(${MONTH}) 0?(\d{1,2})${ORDINAL}, ?(\d{4})`, '$2 $1 $3'],
  [pattern('g')`\b(?:the (?=\d+\w\w of))?0?(\d{1,2})${ORDINAL} ?(?:of )?(${MONTH})`, '$1 $2'],
  [pattern('g')`(${MONTH}), ?(\d{4})`, '$1 $2'],
  [/\b(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day,? (?=\d)/g, ''],
];

const OFFICIALESE: Rewrite[] = [
  [/,? \binter[- ]?alia\b,?/gi, ''],
  [/\bw\.e\.f\b\.?/gi, 'from'],
  [/\bw\.r\.t\b\.?/gi, 'on'],
  [/\bu\/s\b/g, 'under Section'],
  [/,? \bviz\b\.?,?/g, ', namely'],
  [/\bupto\b/g, 'up to'],
  [/\bextant\b/g, 'existing'],
  [/\bvis-[aà]-vis\b/g, 'compared with'],
  [/ ?\((?:hereinafter|hereafter)[^()]*\)/gi, ''],
  [/ ?\((?:¶|Para(?:graph)? \d|[Ss]ee |Annex|Fig|Table)(?:[^()]|\([^()]*\))*\)/g, ''],
];

/** One spelling for spaces, amounts and dates, and plain words for office shorthand. */
export const inHouseStyle = (text: string): string =>
  rewrite(text, [...SPACING, ...AMOUNTS, ...DATES, ...OFFICIALESE]).trim();

/** `14.07.2026` as `14 July 2026`, where that shows no numeral that the source lacks. */
export function spellNumericDates(text: string, isInSource: (text: string) => boolean): string {
  return text.replace(/\b(\d{1,2})[./-](\d{1,2})[./-](\d{4})\b/g, (numeric, day, month, year) => {
    const name = MONTHS[Number(month) - 1];
    const spelled = `${Number(day)} ${name} ${year}`;
    return name && isInSource(spelled) ? spelled : numeric;
  });
}
