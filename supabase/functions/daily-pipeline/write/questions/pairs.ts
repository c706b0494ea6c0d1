import { countWords } from '../../../_shared/study/layers.ts';
import { wordsLike } from '../text/patterns.ts';
import { sidesOf } from './blanks.ts';
import { tells } from './formats.ts';
import type { Point } from './points.ts';

const BOUND = wordsLike(
  '(?:over|than|above|below|least|most|up to|within|nearly|about|around|approximately|almost|exceed\\w*|cross\\w*|surpass\\w*|by|before|after|since) $',
);
const CEILING = wordsLike('(?:less than|fewer than|below) $');
/** A rule sets its bound exactly, so any other bound misstates it. */
const RULE = wordsLike('shall, must', '');
const CLEARLY_MORE = 1.25;
const STATEMENT_WORDS = { comfortable: 16, max: 45 };

const sizeOf = (option: string) => parseFloat(option.replace(/^\D+|,/g, ''));

/** "Over 40" is still true when the source says "over 50", so only a far larger figure makes it false. */
function withFalseOptions(point: Point): Point {
  const { before } = sidesOf(point);
  if (!BOUND.test(before) || RULE.test(before) || !/\d|^[a-z]/.test(point.answer)) return point;
  const canGrow = !/date|year/.test(point.kind) && !CEILING.test(before);
  const wrongOptions = point.wrongOptions.filter(
    (option) => canGrow && sizeOf(option) >= CLEARLY_MORE * sizeOf(point.answer),
  );
  return { ...point, wrongOptions };
}

/** The two points that make the best short statements, neither of which settles the other. */
export function pairAmong(points: Point[]): Point[] | undefined {
  const appeal = ({ weight, fact }: Point) =>
    weight - 0.2 * Math.max(0, countWords(fact) - STATEMENT_WORDS.comfortable);
  const ranked = points
    .map(withFalseOptions)
    .filter(
      ({ weight, wrongOptions, fact }) =>
        weight >= 0 && wrongOptions.length > 0 && countWords(fact) <= STATEMENT_WORDS.max,
    )
    .sort((a, b) => appeal(b) - appeal(a));
  return ranked
    .flatMap((first, at) => ranked.slice(at + 1).map((second) => [first, second] as const))
    .find(
      ([a, b]) =>
        a.claim.text !== b.claim.text &&
        a.fact !== b.fact &&
        !tells(a.fact, b) &&
        !tells(b.fact, a),
    )
    ?.slice();
}
