import { MONTH } from '../text/house-style.ts';
import { anyOf, pattern } from '../text/patterns.ts';
import { type Gap, gapAt, type Kind } from './blank.ts';
import { MOVED, THINGS } from './phrases.ts';
import { CURRENCY, MEASURE, MULTIPLE, NUMBER, YEAR } from './sizes.ts';

const IN_WORDS = anyOf(
  'one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, [a-z]+teen, twenty, thirty, forty, sixty, ninety',
);
/** Neither end of a range is a figure by itself, but the end of a rise or a fall is. */
const START = pattern()`(?<![\w.,:/+×=±–-]|[–-][$₹]|(?:last|past|next|first) |(?:\d%?|${IN_WORDS}) (?:to(?<!${MOVED}.{0,70} from .{0,50})|or|[–-]) ₹?|${IN_WORDS} \()`;
const END = /(?![\w/–±+]|[.,:]\d|-[\d$₹]|(?<=[\d%]) (?:to|[–-]) ₹?\d)/;
const NOT_IN_A_NAME =
  /(?<![₹$]|[A-Z][\w.]* (?<!\b(?:Over|About|Around|Nearly|Almost|Approximately|Only|All|Total|With|Of|The) ))/;
const COUNTS_THINGS = pattern()`(?= (?!${MONTH}|lakh|crore|[mb]illion)${THINGS}|(?<=\d{3}|crore|lakh|illion|number of .* is \d+)(?:\.$| (?:in|by|as) ))`;
const TIME = /(?:working |calendar |trading |business )?(?:hour|day|week|month|year)s?\b(?!-)/;

/** An earlier pattern takes its words from the later ones. */
const FIGURES: [Kind, RegExp][] = [
  [
    'provision',
    /\b(?:Article|[Ss]ection|Entry) \d{1,3}(?:-?[A-Z]{1,2})?(?:\([a-z\d]+\))*(?![\w(]|\.\d)/g,
  ],
  ['amount', pattern('g')`${START}${CURRENCY}${NUMBER}${MULTIPLE}${END}(?! lakh| crore)`],
  ['percentage', pattern('g')`${START}${NUMBER}%${END}`],
  ['measure', pattern('g')`${START}${NUMBER}${MULTIPLE} ${MEASURE}`],
  ['frequency', /\b(?:once|twice|thrice) a year/g],
  ['period', pattern('g')`${START}(?:${NUMBER}|${IN_WORDS}) ${TIME}`],
  ['bench', /\b\d:\d(?:(?= majority)|(?<=majority of ...))|\b(?:two|three|five|seven|nine)-judge/g],
  [
    'rank',
    /\b(?:second|third|fourth|fifth|sixth)(?=[ -](?:largest|highest|biggest))|\b\d+(?:st|nd|rd|th)(?=[ -](?:largest|rank|position|place))|(?<=\brank(?:s|ed) )(?:first|second|third|\d+(?:st|nd|rd)|\w+th)\b/g,
  ],
  [
    'edition',
    /\b(?:[Ss]econd|[Tt]hird|[Ff]ourth|[Ff]ifth|[Ss]ixth|[Ss]eventh|[Ee]ighth|[Nn]inth|\d+(?:st|nd|rd|th))(?= (?:[\w–-]+ ){0,5}?(?:[Ee]dition|[Ss]ession|Summit|Meeting|Dialogue|[Ss]ite|Reserve|country|frigate|ship|vessel)\b)/g,
  ],
  ['ratio', /\b\d[05]:\d?[05]\b(?! ?[AaPp]\.?[Mm]|:| h)/g],
  ['count', pattern('g')`${START}${NOT_IN_A_NAME}(?!${YEAR})${NUMBER}${MULTIPLE}${COUNTS_THINGS}`],
  [
    'count',
    pattern(
      'g',
    )`${START}${IN_WORDS}(?= (?:\w+ )?(?:pillars|components|verticals|phases|sectors|categories|members|species|sites|firms|judges|directors|nominees)\b)`,
  ],
  ['date', pattern('g')`${START}(?<!\d (?:and )?)(?:\d\d? )?${MONTH} \d{4}${END}`],
  [
    'date',
    pattern(
      'g',
    )`(?<=\b(?:[Ii]n|[Ss]ince|[Bb]y|year|FY|until|till|to|Act,?|Code,|Policy,?|Rules,|Regulations,|(?:Act|law|decision) of) )${YEAR}(?:[–-]\d\d)?${END}`,
  ],
];

export function figureGapsIn(sentence: string): Gap[] {
  let rest = sentence;
  return FIGURES.flatMap(([kind, figure]) =>
    [...sentence.matchAll(figure)].flatMap(({ 0: answer, index }) => {
      if (!rest.startsWith(answer, index)) return [];
      rest = rest.slice(0, index) + ' '.repeat(answer.length) + rest.slice(index + answer.length);
      return gapAt(sentence, index, answer, kind);
    }),
  );
}
