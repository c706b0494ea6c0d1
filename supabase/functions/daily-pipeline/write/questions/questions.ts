import type { ExamId } from '../../../_shared/study/exams.ts';
import { FEWEST_QUESTIONS } from '../../check/check-topic.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import type { Read } from '../layers/read.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { filled, type Gap, isWording, type Item, tells } from './blank.ts';
import { caseQuestion } from './cases.ts';
import { chanceFrom } from './chance.ts';
import { claimsOf } from './claims.ts';
import { type Point, pointsIn, WORTH } from './points.ts';
import { withoutDenial } from './reversals.ts';
import { shortFormPoints } from './short-forms.ts';
import { singleQuestion } from './single-question.ts';
import { standingPoints } from './standing.ts';
import { statementsQuestion } from './statements.ts';
import { askedBy } from './tastes.ts';

interface Taught {
  facts: string[];
  read: Read;
  understandText: string;
  background: GlossaryEntry[];
}

/** "Any" admits a minor detail, a bare denial, and two questions of which one hints at the other. */
export type QuestionStandard = 'good' | 'fair' | 'any';

const MOST_QUESTIONS = 3;

const worthAtLeast = (least: number, points: Point[]) =>
  points.filter(({ worth }) => worth >= least);

const givesAway = (item: Item, gap: Gap): boolean =>
  tells(item.question.stem, gap) || item.gaps.some((asked) => tells(filled(asked), gap));

/** Two questions of a topic can meet in one test. */
const clash = (a: Item, b: Item): boolean =>
  b.gaps.some((gap) => givesAway(a, gap)) || a.gaps.some((gap) => givesAway(b, gap));

/** The best questions that do not clash. One that clashes with all the rest gives way to them. */
function setAmong(good: Item[], others: Item[], mayClash: boolean): Item[] {
  const ranked = [...new Set([...good, ...others])];
  const sets = ranked.map((_, first) => {
    const set: Item[] = [];
    for (const item of ranked.slice(first)) {
      const room = good.includes(item) ? MOST_QUESTIONS : FEWEST_QUESTIONS;
      if (set.length < room && !set.some((other) => clash(item, other))) set.push(item);
    }
    return set;
  });
  return (
    sets.find((set) => set.length >= FEWEST_QUESTIONS) ??
    ranked.slice(0, mayClash ? FEWEST_QUESTIONS : 1)
  );
}

function questionsOn(taught: Taught, story: Story, floor: number, isLastResort = false) {
  const { facts, read, understandText, background } = taught;
  const chance = chanceFrom(story.release.url);
  const news = worthAtLeast(
    floor,
    pointsIn(claimsOf(facts, read, story), story, background, chance).flatMap((point) =>
      isLastResort ? point : point.isTrivial ? [] : withoutDenial(point),
    ),
  );
  const [good, fair] = [worthAtLeast(WORTH.good, news), worthAtLeast(WORTH.fair, news)];
  const passable = worthAtLeast(WORTH.least, news);
  const standing = worthAtLeast(
    floor,
    standingPoints(`${read.text} ${understandText}`, background, story, chance),
  );
  const shortForms = worthAtLeast(
    floor,
    shortFormPoints([read.text, ...facts].join(' '), story, chance),
  ).slice(0, 1);

  const singles = new Map(
    [...news, ...standing, ...shortForms].map((point) => [
      point,
      singleQuestion(point, story, chance),
    ]),
  );
  const singlesOn = (points: Point[]) => points.flatMap((point) => singles.get(point) ?? []);
  const statementsOn = (points: Point[]) =>
    [statementsQuestion(points, story, chance) ?? []].flat();
  /** Two pairs of statements, neither of which gives away the other or the best single question. */
  function pairsOn(points: Point[]): Item[] {
    const beside = (items: Item[]) =>
      statementsOn(points.filter((point) => !items.some((item) => givesAway(item, point))));
    const first = beside(singlesOn(points).slice(0, 1));
    return [...first, ...beside(first)];
  }
  const onTheCase = [caseQuestion(story, chance) ?? []].flat();

  const set = setAmong(
    [...singlesOn(good), ...statementsOn(good.filter(isWording))],
    [
      ...singlesOn(fair),
      ...pairsOn(fair),
      ...singlesOn(passable).slice(0, 1),
      ...singlesOn(standing).slice(0, 1),
      ...singlesOn(passable),
      ...pairsOn(worthAtLeast(WORTH.least, [...news, ...standing])),
      ...onTheCase,
      ...singlesOn([...shortForms, ...news].sort((a, b) => b.worth - a.worth)),
      ...pairsOn([...news, ...standing]),
    ],
    isLastResort,
  );

  // The reader shows the headline above the sample.
  const headline = introduce(story.title, story.abbreviations);
  const isHidden = (gap: Gap) => !tells(headline, gap);
  const isOnTheNews = (item: Item) =>
    onTheCase.includes(item) || news.some((point) => item.gaps.includes(point));
  function sampleFor(examId: ExamId): Item | undefined {
    const hidden = news.filter(isHidden);
    const fit = askedBy(examId, fair.filter(isHidden));
    // The angle gives up its pointer rather than answer the sample.
    const unspoilt = fit.filter((point) => !tells(background[0]?.pointer ?? '', point));
    const points = unspoilt.length > 0 ? unspoilt : fit;
    const asStatements: Partial<Record<ExamId, Point[]>> = {
      UPSC_CSE: points,
      CLAT_PG: points.filter(isWording),
    };
    return [
      ...statementsOn(asStatements[examId] ?? []),
      ...singlesOn(points),
      ...statementsOn(points),
      ...singlesOn(hidden),
      ...onTheCase,
      ...statementsOn([...hidden, ...standing]),
      ...singlesOn(news),
      ...set,
    ].find(isOnTheNews);
  }
  return { questions: set.map(({ question }) => question), points: passable, sampleFor };
}

/** A topic's test questions, what is worth asking of its news, and the question that suits each exam best. */
export function writeQuestions(taught: Taught, story: Story, standard: QuestionStandard) {
  const written = questionsOn(taught, story, standard === 'good' ? WORTH.least : -Infinity);
  const isEnough = written.questions.length >= FEWEST_QUESTIONS && written.sampleFor('UPSC_CSE');
  return isEnough || standard !== 'any' ? written : questionsOn(taught, story, -Infinity, true);
}
