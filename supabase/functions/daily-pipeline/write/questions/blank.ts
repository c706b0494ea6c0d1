import type { Question } from '../../../_shared/study/layers.ts';
import { mentions } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import type { Chance } from './chance.ts';
import { sizesIn } from './sizes.ts';

export const WRONG_OPTIONS = 3;

export const QUANTITIES = ['amount', 'percentage', 'measure', 'count', 'period'] as const;

export type Kind =
  | (typeof QUANTITIES)[number]
  | ('date' | 'provision' | 'rank' | 'edition' | 'ratio' | 'bench' | 'frequency')
  | ('ministry' | 'body' | 'law' | 'status' | 'State' | 'city' | 'country')
  | ('name' | 'member' | 'term' | 'definition' | 'word' | 'wording' | 'denial' | 'case');

/** A sentence in three parts, of which a question asks for the middle one. */
export interface Gap {
  before: string;
  answer: string;
  after: string;
  kind: Kind;
}

export interface Blank extends Gap {
  wrongOptions: string[];
}

/** A question, with the gaps that it turns on. */
export interface Item {
  question: Question;
  gaps: Gap[];
}

export const gapAt = (sentence: string, index: number, answer: string, kind: Kind): Gap => ({
  before: sentence.slice(0, index),
  answer,
  after: sentence.slice(index + answer.length),
  kind,
});

export const filled = ({ before, answer, after }: Gap, text = answer): string =>
  before + text + after;

export const isQuantity = ({ kind }: Gap): boolean => QUANTITIES.some((other) => other === kind);

export const isWording = ({ kind }: Gap): boolean => kind === 'wording' || kind === 'denial';

const ROUNDING = { money: 0.04, other: 0.04, percent: 0.015 };

/** "The labour ministry" is the Ministry of Labour and Employment. */
const namesMinistry = (text: string, { answer }: Gap): boolean =>
  !rootsOf(text.match(/\w+ ministry|Ministry of \w+/g)?.join() ?? '').isDisjointFrom(
    rootsOf(answer),
  );

/** Whether a text states the answer, even rounded or in another unit. */
export function tells(text: string, gap: Gap): boolean {
  if (isWording(gap)) return shareIn(keywords(filled(gap)), keywords(text)) >= 0.75;
  if (gap.kind === 'definition') return shareIn(keywords(gap.answer), keywords(text)) >= 0.5;
  if (gap.kind === 'ministry' && namesMinistry(text, gap)) return true;
  if (gap.kind === 'frequency' && mentions(text, gap.answer.replace(/ly$/, ''))) return true;
  if (gap.answer.startsWith('statutory') && /\bAct\b/.test(text)) return true;
  const [size] = isQuantity(gap) ? sizesIn(gap.answer) : [];
  if (!size) return mentions(text, gap.answer);
  // Digits this exact are the same figure, whatever its unit is called.
  const [decimal] = /\d+\.\d\d/.exec(gap.answer) ?? [];
  if (decimal && mentions(text, decimal)) return true;
  const leeway =
    size.value < 1000 && Number.isInteger(size.value) ? Number.EPSILON : ROUNDING[size.unit];
  return sizesIn(text).some(
    ({ value, unit }) => unit === size.unit && Math.abs(value / size.value - 1) < leeway,
  );
}

const IN_MANY_NAMES = keywords(
  'development affairs authority commission board council act mission yojana programme',
);

export const rootsOf = (words: string): Set<string> =>
  new Set([...keywords(words).difference(IN_MANY_NAMES)].map((word) => word.slice(0, 5)));

/** Whether a text shares more words or years with the right option than with any wrong one. */
export function hintsAt(text: string, { answer, wrongOptions }: Blank): boolean {
  const cluesIn = (words: string) => rootsOf(words).union(new Set(words.match(/\b20\d\d\b/g)));
  const shown = cluesIn(text);
  const echoOf = (option: string) => cluesIn(option).intersection(shown).size;
  return wrongOptions.every((option) => echoOf(option) < echoOf(answer));
}

export function itemOf(stem: string, blank: Blank, explanation: string, chance: Chance): Item {
  const options = chance.shuffled([blank.answer, ...blank.wrongOptions]);
  const correctIndex = options.indexOf(blank.answer);
  return { question: { stem, options, correctIndex, explanation }, gaps: [blank] };
}
