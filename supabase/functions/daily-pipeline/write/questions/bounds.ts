import { wordsLike } from '../text/patterns.ts';
import { filled, type Gap, isQuantity } from './blank.ts';
import { sizesIn } from './sizes.ts';

const FLOOR = wordsLike(
  '(?:over|more than|above|exceed(?:s|ed|ing)|cross(?:es|ed|ing)|surpass(?:es|ed|ing))(?: the)? $',
);
const CEILING = wordsLike('(?:less than|fewer than|below|under) $');
const ROUGH = wordsLike('(?:nearly|about|around|approximately|almost|estimated) $');
/** Beside these words, "over 50" draws a line. Elsewhere it rounds a total. */
const DRAWS_A_LINE = wordsLike(
  'shall, must, should, may, [Ii]f, eligible, requir(?:es?|ed), mandatory, exempt\\w*, appl(?:y|ies|icable), aged, whose',
  '',
);
const CLEARLY_OTHER = 0.24;

/** A total of "over 900" is also over 600, so a bare gap would have several true answers. */
export const isOpenTotal = (gap: Gap): boolean =>
  isQuantity(gap) &&
  gap.kind !== 'period' &&
  (FLOOR.test(gap.before) || CEILING.test(gap.before)) &&
  !DRAWS_A_LINE.test(filled(gap));

/** Whether a figure in place of the answer makes its sentence false beyond argument. */
export function isSurelyFalse(option: string, gap: Gap): boolean {
  const sizeOf = (figure: string) => sizesIn(figure)[0]?.value ?? NaN;
  const excess = sizeOf(option) / sizeOf(gap.answer) - 1;
  if (isOpenTotal(gap)) return (FLOOR.test(gap.before) ? excess : -excess) >= CLEARLY_OTHER;
  return !isQuantity(gap) || !ROUGH.test(gap.before) || Math.abs(excess) >= CLEARLY_OTHER;
}
