import { countWords } from '../../../_shared/study/layers.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { wordsLike } from '../text/patterns.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import { filled, isQuantity, type Item, tells } from './blank.ts';
import type { Chance } from './chance.ts';
import type { Point } from './points.ts';
import { HOLDING } from './reversals.ts';
import { captionFor, dated } from './setting.ts';
import { sizesIn } from './sizes.ts';

const VERDICTS = ['1 only', '2 only', 'Both 1 and 2', 'Neither 1 nor 2'];
const STATEMENT_WORDS = { comfortable: 16, max: 45 };
const ROUGH = wordsLike('(?:nearly|about|around|approximately|almost|estimated) $');
const CLEARLY_OTHER = 0.24;
/** What is done by one year is also done by any later one. */
const OPEN_ENDED = wordsLike('(?:by|before|after|since) $');

/** The options that make a statement false beyond argument. */
function falseOptionsOf(point: Point): string[] {
  const sizeOf = (option: string) => sizesIn(option)[0]?.value ?? NaN;
  if (point.kind === 'date' && OPEN_ENDED.test(point.before) && !point.aspect) return [];
  if (!isQuantity(point) || !ROUGH.test(point.before)) return point.wrongOptions;
  return point.wrongOptions.filter(
    (option) => Math.abs(sizeOf(option) / sizeOf(point.answer) - 1) >= CLEARLY_OTHER,
  );
}

function settles(a: Point, b: Point): boolean {
  const isReworded = shareIn(keywords(filled(a)), keywords(filled(b))) >= 0.8 && a.kind !== b.kind;
  return a.claim === b.claim || isReworded || tells(filled(a), b);
}

/** The two points that make the best short statements, neither of which settles the other. */
function pairAmong(points: Point[]): Point[] | undefined {
  // A statement tests what a thing is more often than its exact size. One that opens on a digit runs into its number.
  const appeal = (point: Point) =>
    point.worth -
    Number(/^\d/.test(filled(point))) +
    Number(!isQuantity(point) && !/date|basic/.test(point.kind)) -
    0.1 * Math.max(0, countWords(filled(point)) - STATEMENT_WORDS.comfortable);
  const ranked = points
    .filter((point) => falseOptionsOf(point).length > 0)
    .filter((point) => countWords(filled(point)) <= STATEMENT_WORDS.max)
    .sort((a, b) => appeal(b) - appeal(a));
  return ranked
    .flatMap((first, at) => ranked.slice(at + 1).map((second) => [first, second] as const))
    .find(([a, b]) => !settles(a, b) && !settles(b, a))
    ?.slice();
}

function misstated(point: Point, chance: Chance): string {
  const [option = ''] = chance.shuffled(falseOptionsOf(point));
  const article = /^(?:[aeio]|8|1[18]\b)/i.test(option) ? '$1n ' : '$1 ';
  return filled({ ...point, before: point.before.replace(/\b([Aa])n? $/, article) }, option);
}

/** Two statements to judge, where a false one has one detail changed. */
export function statementsQuestion(
  points: Point[],
  story: Story,
  chance: Chance,
): Item | undefined {
  const pair = pairAmong(points);
  if (!pair) return undefined;
  const correctIndex = chance.below(VERDICTS.length);
  const isTrue = (at: number) => correctIndex === at || correctIndex === 2;
  const caption = captionFor(pair, story);
  const areHoldings = pair.every(
    ({ before }) => HOLDING.test(before) && !/ that (?:its?|the Court) /.test(before),
  );

  const statements: string[] = [];
  for (const [at, point] of pair.entries()) {
    const text = isTrue(at) ? filled(point) : misstated(point, chance);
    const bare = areHoldings ? capitalise(text.replace(HOLDING, '')) : text;
    const full =
      point.kind === 'basic' ? bare : introduce(bare, story.abbreviations, statements.join());
    statements.push(`${at + 1}. ${caption ? full : dated(full, point, story)}`);
  }
  const stem = [
    ...(caption ? [`${caption}:`] : []),
    'Consider the following statements.',
    ...statements,
    areHoldings
      ? 'Which of the statements given above did the Supreme Court hold?'
      : 'Which of the statements given above is/are correct?',
  ].join('\n');
  const explanation = pair
    .map(
      ({ claim }, at) =>
        `Statement ${at + 1} is ${isTrue(at) ? 'correct.' : `wrong. ${claim.text}`}`,
    )
    .join(' ');
  return {
    question: {
      stem,
      options: VERDICTS,
      correctIndex,
      explanation,
    },
    gaps: pair,
  };
}
