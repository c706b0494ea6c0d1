import type { Release } from '../../types.ts';
import { MONTH } from '../text/house-style.ts';
import { anyOf, pattern } from '../text/patterns.ts';
import type { Chance } from './chance.ts';
import { ARTICLES, LOOK_ALIKES } from './look-alikes.ts';
import { dateScale, ladderScale, neighboursOn, numberScale, type Scale } from './wrong-figures.ts';

/** A part of a fact that a question can ask for. */
export interface Blank {
  fact: string;
  index: number;
  answer: string;
  /** What the answer is, as in "Which amount…?" */
  kind: string;
  wrongOptions: string[];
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
const RATIOS = '25:75 30:70 40:60 50:50 60:40 70:30 75:25 80:20 85:15 90:10 95:5'.split(' ');

const START =
  /(?<![\w.,:/–-]|\d (?:to|[–-]) |\b(?:one|two|three|four|five|six|seven|eight|nine|ten|\w+teen|\w+ty) \()/;
const END = /(?![\w/–]|[.,:]\d|-\d| (?:to|[–-]) ₹?\d)/;
const NUMBER = /[1-9]\d*(?:,\d+)*(?:\.\d+)?|0\.\d+/;
const SIZE = /(?: (?:lakh|crore|thousand|million|billion|trillion))*/;
const MEASURE = anyOf('[GM]W, km, LMT, MMT, MT, tonnes, hectares, basis points');
const TIME = /(?:working |calendar )?(?:hours|days|weeks|months|years)/;

const onNumbers = ({ value, after, chance }: Found) => numberScale(value, after, chance);
const onDates = ({ value, publishedOn }: Found) => dateScale(value, publishedOn);

/** In the order that examiners favour. Each pattern's group is the value. */
const FIGURES: [kind: string, RegExp, (found: Found) => Scale][] = [
  [
    'provision',
    /\bArticle (\d+(?:\(\w\))*)(?![\w(])/g,
    ({ value }) => ladderScale(ARTICLES.find((ladder) => ladder.includes(value)) ?? [], value),
  ],
  [
    'provision',
    /\b(?:[Ss]ection|Entry|Rule|Regulation) (\d+)(?:-?[A-Z]{1,2})?(?:\(\w+\))*(?![\w(]|\.\d)/g,
    ({ value }) =>
      (steps) => {
        const other = Number(value) + steps * (Number(value) > 12 ? 3 : 1);
        return other > 1 ? String(other) : undefined;
      },
  ],
  ['amount', pattern('g')`(?:₹|(?:US)?\$|USD )(${NUMBER})${SIZE}${END}`, onNumbers],
  ['figure', pattern('g')`${START}(${NUMBER})(?:%|${SIZE} ${MEASURE})${END}`, onNumbers],
  ['period', pattern('g')`${START}(${NUMBER}) ${TIME}\b`, onNumbers],
  ['ratio', /\b(\d\d:\d\d)\b(?! ?[AaPp]\.?[Mm]|:)/g, ({ value }) => ladderScale(RATIOS, value)],
  [
    'number',
    pattern(
      'g',
    )`${START}(?<![₹$]|[A-Z][\w.]* (?<!^\w+ ))(?!(?:19|20)\d\d\b)(${NUMBER})${SIZE}(?= (?!${MONTH}|to |and |of |lakh|crore)[A-Za-z])`,
    onNumbers,
  ],
  [
    'number',
    /\b(two|three|five|seven|nine)(?=[ -]judge)/g,
    ({ value }) => ladderScale(BENCH_SIZES, value),
  ],
  ['date', pattern('g')`${START}(?<!\d (?:and )?)((?:\d{1,2} )?${MONTH} \d{4})${END}`, onDates],
  [
    'year',
    pattern('g')`(?<=\b(?:[Ii]n|[Ss]ince|[Bb]y|of|year|until|Act,) )((?:19|20)\d\d)${END}`,
    onDates,
  ],
  [
    'number',
    pattern(
      'g',
    )`(?<![\w-]|(?:[Tt]he|last|past) )(${NUMBER_WORDS.join('|')})(?= (?!judges)(?:[a-z]+ )?[A-Za-z]+s\b)`,
    ({ value }) => ladderScale(NUMBER_WORDS, value),
  ],
];

function figureBlanks(fact: string, publishedOn: string, chance: Chance): Blank[] {
  const taken: [from: number, to: number][] = [];
  return FIGURES.flatMap(([kind, figure, scaleFor]) =>
    [...fact.matchAll(figure)].flatMap(({ 0: answer, 1: value = '', index }) => {
      if (taken.some(([from, to]) => index < to && index + answer.length > from)) return [];
      taken.push([index, index + answer.length]);
      const after = fact.slice(index + answer.indexOf(value) + value.length);
      const wrongOptions = neighboursOn(
        scaleFor({ value, after, publishedOn, chance }),
        chance,
      ).map((other) =>
        answer.replace(value, other).replace(/^(1 .*(?:hour|day|week|month|year))s$/, '$1'),
      );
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
      /(?:[A-Z]\w*,? |[(–-])$/.test(fact.slice(0, index)) ||
      /^(?:[\w–-]|,? [A-Z(])/.test(fact.slice(index + answer.length));
    const absent = groups
      .find((group) => group.includes(answer))
      ?.filter((name) => !source.includes(name));
    return isPartOfName
      ? []
      : [{ fact, index, answer, kind, wrongOptions: chance.shuffled(absent ?? []).slice(0, 3) }];
  });
}

/** What can fairly be asked of a fact, the best first. */
export function blanksIn(fact: string, release: Release, chance: Chance): Blank[] {
  return [
    ...figureBlanks(fact, release.publishedAt.slice(0, 10), chance),
    ...nameBlanks(fact, release.text, chance),
  ].filter(({ wrongOptions }) => wrongOptions.length === 3);
}

export const filledWith = ({ fact, index, answer }: Blank, text: string): string =>
  fact.slice(0, index) + text + fact.slice(index + answer.length);
