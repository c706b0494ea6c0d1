import { EXAM_IDS, type ExamId } from '../../_shared/study/exams.ts';
import type { Description, Rarity } from './features.ts';

/** An ordinal logistic regression from a release's features to its grade in each exam. */
export interface Model {
  releasesCounted: number;
  /** How many of the counted releases use each word. The rarest words are left out. */
  wordCounts: [word: string, releases: number][];
  /** In the order of `EXAM_IDS`. */
  weights: [feature: string, perExam: number[]][];
}

/** On the scale of the grades: 0 noise, 1 marginal, 2 worth a place, 3 must not miss. */
export type Scores = Record<ExamId, number>;

export const perExam = <T>(valueOf: (examId: ExamId, index: number) => T) =>
  Object.fromEntries(EXAM_IDS.map((id, index) => [id, valueOf(id, index)])) as Record<ExamId, T>;

const UNLISTED_WORD_COUNT = 3;

export function rarityFrom({ releasesCounted, wordCounts }: Omit<Model, 'weights'>): Rarity {
  const counts = new Map(wordCounts);
  return (word) => Math.log(1 + releasesCounted / (counts.get(word) ?? UNLISTED_WORD_COUNT));
}

/** The weighted sums at which grades 1, 2 and 3 become as likely as not. */
const GRADE_THRESHOLDS = [0, 2.8, 6];

export const expectedGrade = (sum: number): number =>
  GRADE_THRESHOLDS.reduce((grade, threshold) => grade + 1 / (1 + Math.exp(threshold - sum)), 0);

export function predictorFrom(model: Model): (description: Description) => Scores {
  const weights = new Map(model.weights);
  return ({ common, fit }) =>
    perExam((examId, index) =>
      expectedGrade(
        [...common, ...fit(examId)].reduce(
          (sum, [name, value]) => sum + value * (weights.get(name)?.[index] ?? 0),
          0,
        ),
      ),
    );
}
