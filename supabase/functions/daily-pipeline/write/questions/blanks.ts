import type { Release } from '../../types.ts';
import { MONTH } from '../text/house-style.ts';
import { anyOf, mentions, pattern } from '../text/patterns.ts';
import type { Chance } from './chance.ts';
import { ARTICLES, CASES, LOOK_ALIKES } from './look-alikes.ts';
import {
  dateScales,
  ladderScales,
  neighboursOn,
  numberScales,
  type Scale,
} from './wrong-figures.ts';

/** A part of a fact that a question can ask for. */
export interface Blank {
  fact: string;
  index: number;
  answer: string;
  /** What the answer is, as in "Which amount…?" */
  kind: string;
  wrongOptions: string[];
  /** The question, where it is not simply the fact with a gap. */
  stem?: string;
}

interface Found {
  /** The part of the answer that differs between the options. */
  value: string;
  /** The rest of the fact. */
  after: string;
  publishedOn: string;
  chance: Chance;
}

const NUMBER_WORDS = 'two three four five six seven eight nine ten eleven twelve'.split(' ');
const BENCH_SIZES = 'two three five seven nine eleven thirteen'.split(' ');
const spans = (counts: string, unit: string) =>
  counts.split(' ').map((count) => `${count} ${unit}${/^(?:one|1)$/.test(count) ? '' : 's'}`);
const PERIODS = [
  [
    ...spans('one two three', 'week'),
    ...spans('one two three six nine twelve eighteen twenty-four thirty thirty-six', 'month'),
  ],
  [
    ...spans('three six nine', 'month'),
    ...spans('one two three four five six seven eight ten twelve fifteen twenty', 'year'),
  ],
  [...spans('7 15 21', 'day'), ...spans('1 2 3 6', 'month')],
  [...spans('3 6 9', 'month'), ...spans('1 2 3 5', 'year')],
];
const DAYS_IN_WORDS = 'two three five seven ten fifteen thirty forty-five sixty ninety'.split(' ');
const TIMES = [
  ...['five', 'three', 'two'].map((count) => `once in ${count} years`),
  ...['once', 'twice', 'thrice', 'four times', 'six times'].map((times) => `${times} a year`),
];
const MAJORITIES = '2:1 3:2 4:3 4:1 5:2 6:1 7:2 8:1 6:3 5:4 7:6'.split(' ');
const RANKS = 'second third fourth fifth sixth seventh eighth'.split(' ');
const RATIOS = '25:75 30:70 40:60 50:50 60:40 70:30 75:25 80:20 85:15 90:10 95:5'.split(' ');

const START =
  /(?<![\w.,:/+×=–-]|(?:last|past|next) |\d (?:to|[–-]) |\b(?:one|two|three|four|five|six|seven|eight|nine|ten|\w+teen|\w+ty) \()/;
const END = /(?![\w/–]|[.,:]\d|-\d|(?<=\d) (?:to|[–-]) ₹?\d)/;
const NUMBER = /[1-9]\d*(?:,\d+)*(?:\.\d+)?|0\.\d+/;
const CITED = /\b(?:Article|[Ss]ection|Entry)s? (\d+[A-Z]*(?:\(\w+\))*)/g;
const NOT_IN_A_NAME =
  /(?<![₹$]|[A-Z][\w.]* (?<!\b(?:Over|About|Around|Nearly|Almost|Approximately|Only|All|Total|With|Of|The) ))/;
const COUNTED = pattern()`(?= (?!${MONTH}|to |and |of |lakh|crore|[mb]illion)[A-Za-z]|(?<=\d{3}|crore|lakh)(?:\.$| \())`;
const SIZE = /(?: (?:lakh|crore|thousand|million|billion|trillion))*/;
const MEASURE = anyOf('[GM]W, km, LMT, MMT, MT, tonnes, hectares, basis points');
const TIME = /(?:working |calendar |trading )?(?:hours|days|weeks|months|years)/;

const onNumbers = ({ value, after, chance }: Found) => numberScales(value, after, chance);
const onDates = ({ value, publishedOn }: Found) => dateScales(value, publishedOn);
const onLadders =
  (...ladders: string[][]) =>
  ({ value }: Found) =>
    ladderScales(ladders, value);
const onSections = ({ value }: Found): Scale[] =>
  [3, 1].map(
    (step) => (steps) =>
      Number(value) + steps * step > 1 ? String(Number(value) + steps * step) : undefined,
  );

/** In the order that examiners favour. Each pattern's group is the value. */
const FIGURES: [kind: string, RegExp, (found: Found) => Scale[]][] = [
  ['provision', /(?<=\bArticles? )(\d+(?:\(\w\))*)(?![\w(])/g, onLadders(...ARTICLES)],
  [
    'provision',
    /(?<=\b(?:[Ss]ections?|Entry|Rule|Regulation) )(\d{1,3})(?:-?[A-Z]{1,2})?(?:\(\w+\))*(?![\w(]|\.\d)/g,
    onSections,
  ],
  ['amount', pattern('g')`(?:₹|(?:US)?\$|USD )(${NUMBER})${SIZE}${END}`, onNumbers],
  ['figure', pattern('g')`${START}(${NUMBER})(?:%|${SIZE} ${MEASURE})${END}`, onNumbers],
  ['period', pattern('g')`${START}(${NUMBER}) ${TIME}\b`, onNumbers],
  [
    'period',
    pattern('g')`${START}((?:1|[a-z]{3,}) (?:week|month|year)s?)\b(?!-)`,
    onLadders(...PERIODS),
  ],
  [
    'period',
    pattern('g')`${START}([a-z]+) (?:working |calendar |trading )?days\b`,
    onLadders(DAYS_IN_WORDS),
  ],
  ['majority', /\b(\d:\d)(?:(?= majority)|(?<=majority of ...))/g, onLadders(MAJORITIES)],
  [
    'rank',
    pattern('g')`\b(${RANKS.join('|')})(?=[ -](?:largest|highest|biggest))`,
    onLadders(RANKS),
  ],
  ['frequency', /\b((?:once|twice|thrice) a year)/g, onLadders(TIMES)],
  ['ratio', /\b(\d\d:\d\d)\b(?! ?[AaPp]\.?[Mm]|:)/g, onLadders(RATIOS)],
  [
    'number',
    pattern('g')`${START}${NOT_IN_A_NAME}(?!(?:19|20)\d\d\b)(${NUMBER})${SIZE}${COUNTED}`,
    onNumbers,
  ],
  ['number', /\b(two|three|five|seven|nine)(?=[ -]judge)/g, onLadders(BENCH_SIZES)],
  [
    'date',
    pattern(
      'g',
    )`${START}(?<!\d (?:and )?|(?:[Aa]s o[nf]|till|up to|reported) )((?:\d{1,2} )?${MONTH} \d{4})${END}`,
    onDates,
  ],
  [
    'year',
    pattern('g')`(?<=\b(?:[Ii]n|[Ss]ince|[Bb]y|of|year|until|Act,) )((?:19|20)\d\d)${END}`,
    onDates,
  ],
  [
    'number',
    pattern(
      'g',
    )`(?<![\w-]|(?:[Tt]he|last|past|next|and) )(${NUMBER_WORDS.join('|')})(?= (?!judges|hundred)(?:[a-z]+ed )?(?:[A-Za-z]+ )?[A-Za-z]+s\b)`,
    onLadders(NUMBER_WORDS),
  ],
];

function figureBlanks(fact: string, { text, publishedAt }: Release, chance: Chance): Blank[] {
  const publishedOn = publishedAt.slice(0, 10);
  // Another provision that the release cites may be right too.
  const isCited = (provision: string) =>
    [...text.matchAll(CITED)].some(([, cited]) => cited === provision);
  const taken: [from: number, to: number][] = [];
  return FIGURES.flatMap(([kind, figure, scalesFor]) =>
    [...fact.matchAll(figure)].flatMap(({ 0: answer, 1: value = '', index }) => {
      if (taken.some(([from, to]) => index < to && index + answer.length > from)) return [];
      taken.push([index, index + answer.length]);
      const after = fact.slice(index + answer.indexOf(value) + value.length);
      const asOption = (other: string) =>
        answer.replace(value, other).replace(/^(1 .*(?:hour|day|week|month|year))s$/, '$1');
      const scales = scalesFor({ value, after, publishedOn, chance });
      const wrongOptions = neighboursOn(
        scales,
        (other) =>
          !mentions(fact, asOption(other)) && !(kind === 'provision' && isCited(asOption(other))),
        chance,
      ).map(asOption);
      return [{ fact, index, answer, kind, wrongOptions }];
    }),
  );
}

/** A wrong name is one that the release never mentions, so it can't be right as well. */
function nameBlanks(fact: string, source: string, chance: Chance): Blank[] {
  return Object.entries(LOOK_ALIKES).flatMap(([kind, groups]) => {
    const [answer, ...others] = groups.flat().filter((name) => fact.includes(name));
    if (!answer || others.length > 0 || /\b(?:including|such as|like)\b/.test(fact)) return [];
    const index = fact.indexOf(answer);
    const isPartOfName =
      /(?:(?!The|In)\b[A-Z]\w*,? |\(| v State of |(?<!India)[–-])$/.test(fact.slice(0, index)) ||
      /^(?:[\w–-]| v\b|(?:,| and| &)? (?!India|Joint|Free)[A-Z]| \([A-Z])/.test(
        fact.slice(index + answer.length),
      );
    const absent = groups
      .find((group) => group.includes(answer))
      ?.filter((name) => !source.includes(name));
    return isPartOfName
      ? []
      : [{ fact, index, answer, kind, wrongOptions: chance.shuffled(absent ?? []).slice(0, 3) }];
  });
}

/** Asks which case laid down a holding that is labelled with it, as in "Sita Soren case (2024)". */
export function caseBlank(
  holding: string,
  label: string | undefined,
  source: string,
  chance: Chance,
): Blank | undefined {
  const [, answer] = /^(.+) case \(\d{4}\)$/.exec(label ?? '') ?? [];
  const [, rule] =
    /^The (?:Court|majority)\b.{0,25} (?:held|ruled) that (?!.*\b(?:appellant|petitioner|respondent))(.+)\.$/.exec(
      holding,
    ) ?? [];
  if (!answer || !rule) return undefined;
  return {
    fact: `${label}: ${holding}`,
    stem: `In which case did the Supreme Court hold that ${rule}?`,
    index: 0,
    answer,
    kind: 'case',
    wrongOptions: chance.shuffled(CASES.filter((name) => !source.includes(name))).slice(0, 3),
  };
}

/** The parts of a fact that could be asked for. Some may lack their three wrong options. */
export const blanksIn = (fact: string, release: Release, chance: Chance): Blank[] => [
  ...figureBlanks(fact, release, chance),
  ...nameBlanks(fact, release.text, chance),
];

export const filledWith = ({ fact, index, answer }: Blank, text: string): string =>
  fact.slice(0, index) + text + fact.slice(index + answer.length);

export const sidesOf = ({ fact, index, answer }: Blank) => ({
  before: fact.slice(0, index),
  after: fact.slice(index + answer.length),
});
