import { countWords } from '../../../_shared/study/layers.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { wordsLike } from '../text/patterns.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import { filled, hintsAt, isQuantity, isWording, type Item, tells } from './blank.ts';
import { isSurelyFalse } from './bounds.ts';
import type { Chance } from './chance.ts';
import type { Point } from './points.ts';
import { HOLDING } from './reversals.ts';
import { captionFor, dated } from './setting.ts';

const VERDICTS = ['1 only', '2 only', 'Both 1 and 2', 'Neither 1 nor 2'];
const BOTH = 2;
const AFTER_ALL_NEWS = 10;
const STATEMENT_WORDS = { comfortable: 16, max: 45 };
/** Whoever knows that a law fell also knows that it failed its test. */
const ON_VALIDITY = wordsLike(
  'struck down, upheld, (?:un)?constitutional(?:ly)?, (?:in)?valid, arbitrary, violat\\w+',
);

/** A name that its own sentence echoes cannot be swapped unnoticed. */
const falseOptionsOf = (point: Point): string[] =>
  !isWording(point) && hintsAt(filled(point, '_'), point)
    ? []
    : point.wrongOptions.filter((option) => isSurelyFalse(option, point));

const canBeFalse = (point: Point): boolean => falseOptionsOf(point).length > 0;

function settles(a: Point, b: Point): boolean {
  const wordsOf = (point: Point) => keywords(filled(point).replace(HOLDING, ''));
  const isReworded = shareIn(wordsOf(a), wordsOf(b)) >= 0.7 && !(isQuantity(a) && isQuantity(b));
  const areVerdicts = [a, b].every((point) => ON_VALIDITY.test(filled(point)));
  return a.claim.text === b.claim.text || isReworded || areVerdicts || tells(filled(a), b);
}

/** The two points that make the best short statements, neither of which settles the other. */
function pairAmong(points: Point[]): [Point, Point] | undefined {
  // A statement tests what a thing is more often than its exact size. One that opens on a digit runs into its number.
  const appeal = (point: Point) =>
    point.worth +
    2 * Number(canBeFalse(point)) -
    AFTER_ALL_NEWS * Number(point.claim.isStanding === true) -
    Number(/^\d/.test(filled(point))) +
    Number(!isQuantity(point) && point.kind !== 'date') -
    0.1 * Math.max(0, countWords(filled(point)) - STATEMENT_WORDS.comfortable);
  const ranked = points
    .filter((point) => point.kind === 'denial' || canBeFalse(point))
    .filter((point) => countWords(filled(point)) <= STATEMENT_WORDS.max)
    .sort((a, b) => appeal(b) - appeal(a));
  return ranked
    .filter(canBeFalse)
    .flatMap((first) => ranked.map((second): [Point, Point] => [first, second]))
    .find(([a, b]) => !settles(a, b) && !settles(b, a));
}

/** A denial gives itself away, so where one statement is false, it is the other. */
function arranged([first, second]: [Point, Point], verdict: number, chance: Chance): Point[] {
  if (second.kind !== 'denial' || verdict >= BOTH) return chance.shuffled([first, second]);
  return verdict === 0 ? [second, first] : [first, second];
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
  const best = pairAmong(points);
  if (!best) return undefined;
  const correctIndex = chance.below(canBeFalse(best[1]) ? VERDICTS.length : BOTH + 1);
  const pair = arranged(best, correctIndex, chance);
  const isTrue = (at: number) => correctIndex === at || correctIndex === BOTH;
  const caption = captionFor(pair, story);
  const areHoldings = pair.every(
    ({ before }) => HOLDING.test(before) && !/ that (?:its?|the Court) /.test(before),
  );

  const statements: string[] = [];
  for (const [at, point] of pair.entries()) {
    const text = isTrue(at) ? filled(point) : capitalise(misstated(point, chance));
    const bare = areHoldings ? capitalise(text.replace(HOLDING, '')) : text;
    const full = point.claim.isStanding
      ? bare
      : introduce(bare, story.abbreviations, statements.join());
    statements.push(`${at + 1}. ${dated(full, point)}`);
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
