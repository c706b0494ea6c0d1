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
  [/\b(20\d\d) ?([–-]) ?(\d\d)\b(?![,.]\d| [A-Z][a-z]+ 20)/g, '$1$2$3'],
  [/(?:at )?@ ?(?=[\d₹])/g, 'at '],
  [/%\(/g, '% ('],
  [/(?:\b(?:Rs|INR)\.?|₹\.?) ?(?=\d)/g, '₹'],
  [/(?<=\d) ?\/-/g, ''],
  [/(?<=\d) ?per ?cent\b/gi, '%'],
  [/(?<=\d) ?lakhs?\b/gi, ' lakh'],
  [/(?<=\d|lakh) ?(?:crores?\b|cr\b(?:\.(?= [a-z(]))?)/gi, ' crore'],
  [/(?<=\d) ?(?:billion|bn)\b/gi, ' billion'],
  [/(?<=\d) ?(?:million|mn)\b/gi, ' million'],
  [/\$ (?=\d)/g, '$'],
  [/~ ?(?=[\d₹])/g, 'about '],
];

const ORDINAL = /(?:st|nd|rd|th|TH)?/;
const DATES: Rewrite[] = [
  [
    pattern(
      'g',
    )`(?:the )?\b(\d\d?)(?:st|nd|rd|th)(?=(?:(?:, | and | to | ?[–-] ?)\d\d?\w\w){1,3} (?:of )?${MONTH})`,
    '$1',
  ],
  ...MONTHS.map((name): Rewrite => [
    pattern('g')`(?<=\d${ORDINAL} )${name.slice(0, 3)},? (?:20)?(?=\d\d\b)`,
    `${name} 20`,
  ]),
  [pattern('g')`\b(${MONTH}) 0?(\d{1,2})${ORDINAL}(?:, ?| )(\d{4})`, '$2 $1 $3'],
  [pattern('g')`\b(?:the (?=\d+\w\w of))?0?(\d{1,2})${ORDINAL} ?(?:of )?(${MONTH})`, '$1 $2'],
  [pattern('g')`(${MONTH}), ?(\d{4})`, '$1 $2'],
  [/\b(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day,? (?:the )?(?=\d)/g, ''],
];

const OFFICIALESE: Rewrite[] = [
  [
    pattern(
      'g',
    )`,? vide (?:\w+ ){0,2}(?:[Cc]ircular|[Nn]otification|letter|[Oo]rder|judge?ment) (?:[Nn]o\.? ?)?(?:\S*[/.]\S* ){0,3}dated (${FULL_DATE}|[\d.]{8,10}\b),?`,
    ' on $1',
  ],
  [
    /(?<=(?:Ministry|Department) of [^.]{3,70}?), (?:Government|Govt\.) of India\b(?: \([^()]*\))?,?/g,
    '',
  ],
  [
    /(?<=Department of (?:[A-Z]\w+ |and |& ){0,5}[A-Z]\w+(?: \(\w+\))?), Ministry of (?:[A-Z][\w’']+,? |and |& ){1,8}(?=(?:has|is|had|was|will|[a-z]+ed)\b)/g,
    ' ',
  ],
  [/ ?[([](?:https?:\/\/)?[\w.]+\.(?:gov|nic|org)\.in\S*?[)\]]/g, ''],
  [/\b(?:aforesaid|aforementioned)\b/g, 'said'],
  [/\b([Aa]) total (?:number |amount )?of (?=[\d₹])(?<!^A.*|\. A.*)/g, ''],
  [/(?<![\d.,:/–-]|No\. )\b0(?=[1-9] [A-Za-z])/g, ''],
  [
    /\b[a-z]+(?:-[a-z]+)? \(0?(\d{1,3})\)(?<=\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w+ty) \(\d+\))/g,
    '$1',
  ],
  [/(?<=[A-Za-z]) ?\/ (?=[A-Za-z])/g, '/'],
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

/**
 * `14.07.2026` as `14 July 2026`, where that shows no numeral that the source lacks.
 * Otherwise the day of a running total gives way to its month, and any other date stays as it is.
 */
export function spellNumericDates(text: string, isInSource: (text: string) => boolean): string {
  return text.replace(
    /\b([Aa]s o[nf] )?(\d{1,2})[./-](\d{1,2})[./-](\d{4})\b/g,
    (numeric, asOn = '', day, month, year) => {
      const name = MONTHS[Number(month) - 1];
      if (!name) return numeric;
      const spelled = `${Number(day)} ${name} ${year}`;
      if (isInSource(spelled)) return asOn + spelled;
      return asOn ? `${asOn.replace('on', 'of')}${name} ${year}` : numeric;
    },
  );
}
