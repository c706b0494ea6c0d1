import { MONTH } from '../text/house-style.ts';
import { pattern } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';

const DATE = pattern('g')`\b(?:19|20)\d\d(?:[–-]\d+)?\b|\d+ (?=${MONTH})`;
const NUMBER = /\d+(?:[.,]\d+)*|\b(?:three|four|five|six|seven|eight|nine|ten)\b/g;

const valueOf = (number: string): string => String(Number(number.replaceAll(',', '')) || number);

/** What a sentence says, reduced so that repeats can be found. A long name that many share is left out. */
export const gistOf = (text: string, sharedName = '') => ({
  words: keywords(text).difference(keywords(sharedName)),
  isAnAim: /\b(?:aims|seeks) (?:to|at)\b/.test(text),
  /** Another period, or a denial, makes the same words say something else. */
  turns: new Set(text.match(/\b(?:20\d\d[–-]\d\d|not|no)\b/g)),
  numbers: new Set(text.replace(DATE, '').match(NUMBER)?.map(valueOf)),
});
export type Gist = ReturnType<typeof gistOf>;

/** Releases often say a thing twice, in the summary and in the body, and may round it differently. */
export function repeats(later: Gist, earlier: Gist): boolean {
  const sameWords = Math.max(
    shareIn(later.words, earlier.words),
    shareIn(earlier.words, later.words) - 0.1,
  );
  if (shareIn(later.numbers, earlier.numbers) >= 0.5) return sameWords >= 0.35;
  if (later.isAnAim && earlier.isAnAim && later.numbers.size === 0) return sameWords >= 0.3;
  if (!later.turns.isSubsetOf(earlier.turns)) return false;
  return later.numbers.size === 0 ? sameWords >= 0.65 : shareIn(later.words, earlier.words) >= 0.88;
}
