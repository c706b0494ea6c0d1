import { EXAM_IDS, type ExamId } from '../../_shared/study/exams.ts';
import type { Features, Rarity } from './features.ts';

/** A ridge regression from a release's features to its grade in each exam. */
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

export function predictorFrom(model: Model): (features: Features) => Scores {
  const weights = new Map(model.weights);
  return (features) =>
    perExam((_, index) =>
      features.reduce((sum, [name, value]) => sum + value * (weights.get(name)?.[index] ?? 0), 0),
    );
}
