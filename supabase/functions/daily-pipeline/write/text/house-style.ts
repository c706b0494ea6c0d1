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
  [/(?<=Yojana|Mission)(?: -|- )(?=[A-Z][a-z])/g, '-'],
  [/(?<= )" ([^"]{1,60}?) ?"/g, '"$1"'],
  [/:\s?[-–]+/g, ':'],
  [/(?<=[a-z])- (?!and|or|to)(?=[a-z])|(?<=[A-Z]{2})- (?=[A-Z])|(?<=\d{4})- (?=\d{4})/g, '-'],
  [/\([“"‘']([^()]{1,30})[”"’']\)/g, '($1)'],
  [/(?<!\.)\.\.(?!\.)/g, '.'],
  [
    /(?<=(?:[a-z]{3}|\d\d|\))\.)(?=[A-Z]\w+ [a-z])|(?<=\w\w|%)(?=\([A-Za-z]{5})|(?<=[a-z],)(?=[A-Za-z])/g,
    ' ',
  ],
];

const AMOUNTS: Rewrite[] = [
  // A band is often typed as an underlined plus, and plain text loses the line.
  [/(?<=\bwithin (?:an? \w+ of )?)\+ ?(?=[\d.]+ ?%(?! (?:to|and) [-–]))/g, '±'],
  [/\b(20\d\d) ?([–-]) ?(\d\d)\b(?![,.]\d| [A-Z][a-z]+ 20)/g, '$1$2$3'],
  [/(?<=\b[A-Z]\w+) ?@ ?(?=20\d\d\b)/g, ' '],
  [/(?:at )?@ ?(?=[\d₹])/g, 'at '],
  [/(?:\b(?:Rs|RS|INR)\.?|₹\.?) ?(?=\d)/g, '₹'],
  [/(?<=\d) ?\/-/g, ''],
  [/(?<=\d) ?per ?cent\b/gi, '%'],
  [/(?<=\d) ?lakhs?\b/gi, ' lakh'],
  [/(?<=\d|lakh) ?(?:crores?\b|cr\b(?:\.(?= [a-z(]))?)/gi, ' crore'],
  [/(?<=\d) ?(?:billion|bn)\b/gi, ' billion'],
  // "mN" is a unit of thrust.
  [/(?<=\d) ?(?:[Mm]illion|MILLION|[Mm]n)\b/g, ' million'],
  [/\$ (?=\d)/g, '$'],
  [/\bUSD(?=\d)/g, 'USD '],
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
    pattern(
      'g',
    )`(?<=\d${ORDINAL} |\b(?:on|of|in|till) )${name.slice(0, 3)},? (?:20(?=\d\d\b)|(?<=\d\S* \w+,? )(?=\d\d\b(?!,? \d)))`,
    `${name} 20`,
  ]),
  [pattern('g')`\b(${MONTH}) 0?(\d{1,2})${ORDINAL}(?:, ?| )(\d{4})`, '$2 $1 $3'],
  [pattern('g')`\b(?:the (?=\d+\w\w of))?0?(\d{1,2})${ORDINAL} ?(?:of )?(${MONTH})`, '$1 $2'],
  [pattern('g')`(${MONTH})(?:, ?|-)(\d{4})`, '$1 $2'],
  [pattern('g')`(?<=\b[Aa]s )on(?= ${MONTH} \d{4})`, 'of'],
  [pattern('g')`(?<!based )\bon(?= ${MONTH} \d{4}(?:[.,]| (?:to|for|with|by|in|at|and)\b))`, 'in'],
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
  [/ ?[([](?:https?:\/\/|url: )?[\w.]+\.(?:gov|nic|org)\.in\S*?[)\]]/g, ''],
  [/\b(?:aforesaid|aforementioned)\b/g, 'said'],
  [/\b([Aa]) total (?:number |amount )?of (?=[\d₹])(?<!(?:^|\. )A total .{3,10})/g, ''],
  [/(?<![\d.,:/–-]|No\. )\b0(?=[1-9] [A-Za-z])/g, ''],
  [
    /\b[a-z]+(?:-[a-z]+)? \(0?(\d{1,3})\)(?<=\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w+ty) \(\d+\))/gi,
    '$1',
  ],
  [/(?<=[A-Za-z)]) ?\/ (?=[A-Za-z])/g, '/'],
  [/,? \binter[- ]?alia\b,?/gi, ''],
  [/\bw\.e\.f\b\.?/gi, 'from'],
  [/\bw\.r\.t\b\.?/gi, 'on'],
  [/\bu\/s\b/g, 'under Section'],
  [/,? \bviz\b\.?,?/g, ', namely'],
  [/\bupto\b/g, 'up to'],
  [/,? as the case may be,?|, by whatever name called,| in any manner whatsoever,?/g, ''],
  [/\bfinancial year(?: \(FY\))? (?=20\d\d)/gi, 'FY '],
  [/\bthe (?=FY 20\d\d[–-]\d+(?:[.,]| (?:to|and|for|in|with)\b))/g, ''],
  [pattern('g')`\bthe month of (?=${MONTH})`, ''],
  [/(?<=\b(?:within|for|over) )a period of |\ban amount of (?=₹)/g, ''],
  [
    /(?<=\b(?:[Ii]n|including) )the [Ss]tate of (?=[A-Z]\w+(?: [A-Z]\w+)?(?:[.,]| (?!vs?\b)[a-z]))/g,
    '',
  ],
  [/(?<=\b(?:[Aa]s per|[Uu]nder|with) )the provisions of /g, ''],
  [/,? i\.e\.,? ?(?=[\d₹])/g, ', that is, '],
  [/(?<=\d)(?=[GM]Wh?\b|Giga)/g, ' '],
  [/(?<=\b[Ii]n )(?:the )?year (?=\d{4}\b(?![–-]))/g, ''],
  [/(?<=(?:\bare|,|\band|:) )(?<!\([^)]*)[1-9]\) ?(?=[A-Z])/g, ''],
  [/\bM\/s\.? /g, ''],
  [/(?<=into (?:force|effect) )with effect from\b/g, 'from'],
  [/\bsubsequent to\b/g, 'after'],
  [/\bas compared (?:to|with)\b/g, 'compared with'],
  [/\ba positive growth\b/g, 'growth'],
  [
    / ?[([]\(?(?:19|20)\d\d\)? \d+ SCC \d+[)\]]| \((?:S\.O|G\.S\.R)\.[^()]*\)|,? (?:i\.e\. ?)?\(https?:[^()\s]+\)/g,
    '',
  ],
  [/\bextant\b/g, 'existing'],
  [/\bvis-[aà]-vis\b/g, 'compared with'],
  [/ ?\((?:hereinafter|hereafter)[^()]*\)/gi, ''],
  // A treaty defines its terms by repeating them in brackets.
  [/ \(([A-Z][a-z]+ [A-Z][a-z]+)\)(?<=\1.{1,70} \(\1\))/g, ''],
  [/ ?\((?:¶|Para(?:graph)? \d|[Ss]ee |Annex|Fig|Table|Source:)(?:[^()]|\([^()]*\))*\)/g, ''],
];

/** One spelling for spaces, amounts and dates, and plain words for office shorthand. */
export const inHouseStyle = (text: string): string =>
  rewrite(text, [...SPACING, ...AMOUNTS, ...DATES, ...OFFICIALESE]).trim();

const FOR_A_MONTH: Record<string, string> = {
  'as on': 'as of',
  'As on': 'As of',
  on: 'in',
  On: 'In',
  dated: 'of',
};

/** `14.07.2026` as `14 July 2026`, or as `July 2026` where the day would be a numeral that the source lacks. */
export function spellNumericDates(text: string, isInSource: (text: string) => boolean): string {
  return text.replace(
    /\b(?:([Aa]s on|[Oo]n|dated) )?(\d{1,2})[./-](\d{1,2})[./-](\d{4})\b/g,
    (numeric, word = '', day, month, year) => {
      const name = MONTHS[Number(month) - 1];
      if (!name) return numeric;
      const spelled = `${Number(day)} ${name} ${year}`;
      const words = isInSource(spelled) ? [word, spelled] : [FOR_A_MONTH[word], name, year];
      return words.filter(Boolean).join(' ');
    },
  );
}
