import { EXAM_IDS, type ExamId } from '../../_shared/study/exams.ts';
import type { Description, Rarity } from './features.ts';

/** An ordinal logistic regression from a release's features to its grade in each exam. */
export interface Model {
  releasesCounted: number;
  /** How many of the counted releases use each word. The rarest words are left out. */
  wordCounts: [word: string, releases: number][];
  /** In hundredths: a level for each of `EXAM_IDS`, then a tilt for each. */
  weights: [feature: string, hundredths: number[]][];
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

/**
 * Grades 1, 2 and 3. A release's level raises its odds of reaching each. Its tilt moves them apart,
 * as a routine reply is seldom noise and seldom top news, and a launch is often one or the other.
 */
export const GRADES = [
  { threshold: 0, tilt: -0.5 },
  { threshold: 2.8, tilt: 0.5 },
  { threshold: 6, tilt: 1 },
];

export const chanceOf = (grade: (typeof GRADES)[number], level: number, tilt: number): number =>
  1 / (1 + Math.exp(grade.threshold - level - grade.tilt * tilt));

/** Predicts each exam's expected grade. */
export function predictorFrom(model: Model): (description: Description) => Scores {
  const weights = new Map(model.weights);
  return ({ common, fit }) =>
    perExam((examId, index) => {
      const features = [...common, ...fit(examId)];
      const sumOf = (column: number) =>
        features.reduce(
          (sum, [name, value]) => sum + value * (weights.get(name)?.[column] ?? 0),
          0,
        ) / 100;
      const [level, tilt] = [sumOf(index), sumOf(EXAM_IDS.length + index)];
      return GRADES.reduce((expected, grade) => expected + chanceOf(grade, level, tilt), 0);
    });
}
