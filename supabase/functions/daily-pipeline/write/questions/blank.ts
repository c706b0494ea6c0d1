import type { Question } from '../../../_shared/study/layers.ts';
import { mentions } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import type { Chance } from './chance.ts';
import { sizesIn } from './sizes.ts';

export const QUANTITIES = ['amount', 'percentage', 'measure', 'count', 'period'] as const;

export type Kind =
  | (typeof QUANTITIES)[number]
  | ('date' | 'provision' | 'rank' | 'ratio' | 'bench' | 'frequency')
  | ('ministry' | 'body' | 'law' | 'status' | 'State' | 'city' | 'country')
  | ('basic' | 'wording' | 'case');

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

const ROUNDING = 0.06;

/** Whether a text states the answer, even rounded or in another unit. */
export function tells(text: string, gap: Gap): boolean {
  if (gap.kind === 'wording') return shareIn(keywords(filled(gap)), keywords(text)) >= 0.6;
  if (gap.kind === 'basic' && shareIn(keywords(gap.answer), keywords(text)) >= 0.6) return true;
  const [size] = isQuantity(gap) ? sizesIn(gap.answer) : [];
  if (!size) return mentions(text, gap.answer);
  const leeway = size.value < 1000 && Number.isInteger(size.value) ? Number.EPSILON : ROUNDING;
  return sizesIn(text).some(
    ({ value, unit }) => unit === size.unit && Math.abs(value / size.value - 1) < leeway,
  );
}

const IN_MANY_NAMES = 'development affairs authority commission board council act';

/** Whether a text shares more words with the right name than with any wrong one. */
export function hintsAt(text: string, { answer, wrongOptions }: Blank): boolean {
  const rootsOf = (words: string) => new Set([...keywords(words)].map((word) => word.slice(0, 5)));
  const shown = rootsOf(text).difference(rootsOf(IN_MANY_NAMES));
  const echoOf = (option: string) => rootsOf(option).intersection(shown).size;
  return wrongOptions.every((option) => echoOf(option) < echoOf(answer));
}

export function itemOf(stem: string, blank: Blank, explanation: string, chance: Chance): Item {
  const options = chance.shuffled([blank.answer, ...blank.wrongOptions]);
  const correctIndex = options.indexOf(blank.answer);
  return { question: { stem, options, correctIndex, explanation }, gaps: [blank] };
}
