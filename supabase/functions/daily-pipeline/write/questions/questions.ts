import type { ExamId } from '../../../_shared/study/exams.ts';
import { FEWEST_QUESTIONS } from '../../check/check-topic.ts';
import type { Read } from '../layers/read.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { basicPoints } from './basics/basics.ts';
import { filled, type Gap, type Item, tells } from './blank.ts';
import { caseQuestion } from './cases.ts';
import { chanceFrom } from './chance.ts';
import { claimsOf } from './claims.ts';
import { type Point, pointsIn, WORTH } from './points.ts';
import { singleQuestion } from './single-question.ts';
import { statementsQuestion } from './statements.ts';
import { askedBy } from './tastes.ts';

interface Taught {
  facts: string[];
  read: Read;
  understandText: string;
}

const QUESTIONS = { enough: 3, most: 4 };

const worthAtLeast = (least: number, points: Point[]) =>
  points.filter(({ worth }) => worth >= least);

const givesAway = (item: Item, gap: Gap): boolean =>
  tells(item.question.stem, gap) || item.gaps.some((asked) => tells(filled(asked), gap));

/** Two questions of a topic can meet in one test. */
const clash = (a: Item, b: Item): boolean =>
  b.gaps.some((gap) => givesAway(a, gap)) || a.gaps.some((gap) => givesAway(b, gap));

/** A topic's test questions, what is worth asking of its news, and the question that suits each exam best. */
export function writeQuestions({ facts, read, understandText }: Taught, story: Story) {
  const chance = chanceFrom(story.release.url);
  const news = pointsIn(claimsOf(facts, read, story), story, chance);
  const basics = basicPoints([read.text, ...facts].join(' '), understandText, story, chance);
  const [good, fair] = [worthAtLeast(WORTH.good, news), worthAtLeast(WORTH.fair, news)];
  const mainBasic = worthAtLeast(WORTH.good, basics).slice(0, 1);

  const singles = new Map(
    [...news, ...basics].map((point) => [point, singleQuestion(point, story, chance)]),
  );
  const singlesOn = (points: Point[]) => points.flatMap((point) => singles.get(point) ?? []);
  const statementsOn = (points: Point[]) =>
    [statementsQuestion(points, story, chance) ?? []].flat();

  const onTheCase = [caseQuestion(story, chance) ?? []].flat();

  const set: Item[] = [];
  const ask = (upTo: number, items: Item[], isBarred = clash) => {
    for (const item of items)
      if (set.length < upTo && !set.some((other) => isBarred(item, other))) set.push(item);
  };
  const unasked = (points: Point[]) =>
    points.filter((point) => !set.some((item) => givesAway(item, point)));
  const reserves = singlesOn([...basics, ...news].sort((a, b) => b.worth - a.worth));

  ask(QUESTIONS.enough, singlesOn(good));
  ask(QUESTIONS.most, statementsOn(unasked(good)));
  ask(FEWEST_QUESTIONS, [...singlesOn(fair), ...statementsOn(unasked(fair))]);
  ask(1, [
    ...onTheCase,
    ...statementsOn([...fair, ...mainBasic]),
    ...singlesOn(worthAtLeast(WORTH.least, news).filter(({ kind }) => kind !== 'count')),
  ]);
  ask(QUESTIONS.enough, singlesOn(mainBasic));
  ask(FEWEST_QUESTIONS, reserves);
  ask(FEWEST_QUESTIONS, reserves, Object.is);

  // The reader shows the headline above the sample.
  const headline = introduce(story.title, story.abbreviations);
  const isHidden = (gap: Gap) => gap.kind === 'wording' || !tells(headline, gap);
  function sampleFor(examId: ExamId): Item | undefined {
    const hidden = fair.filter(isHidden);
    const points = askedBy(examId, hidden);
    const inItsStyle: Partial<Record<ExamId, Point[][]>> = {
      UPSC_CSE: [
        [...points, ...mainBasic],
        [...hidden, ...worthAtLeast(WORTH.fair, basics)],
        [...hidden, ...basics.slice(0, 3)],
      ],
      CLAT_PG: [points.filter(({ kind }) => story.citation && kind === 'wording')],
    };
    return (
      [
        ...(inItsStyle[examId] ?? []).flatMap(statementsOn),
        ...singlesOn(points),
        ...onTheCase,
        ...statementsOn([...points, ...mainBasic]),
        ...singlesOn(mainBasic),
        ...set,
        ...reserves,
      ].find(({ gaps }) => gaps.every(isHidden)) ?? set[0]
    );
  }
  return {
    questions: set.map(({ question }) => question),
    points: fair,
    sampleFor,
  };
}
