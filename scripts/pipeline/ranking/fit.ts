import { EXAM_IDS } from '../../../supabase/functions/_shared/study/exams.ts';
import { describe } from '../../../supabase/functions/daily-pipeline/rank/features.ts';
import {
  expectedGrade,
  type Model,
  perExam,
  rarityFrom,
} from '../../../supabase/functions/daily-pipeline/rank/model.ts';
import { themesOf } from '../../../supabase/functions/daily-pipeline/rank/themes.ts';
import type { Release } from '../../../supabase/functions/daily-pipeline/types.ts';
import {
  carriesMeaning,
  tally,
  wordsOf,
} from '../../../supabase/functions/daily-pipeline/words.ts';
import type { GradedRelease } from './graded.ts';

const PENALTY = { shared: 1, own: 0.5 };
const PASSES = 120;
const MOMENTUM = 0.9;
const MIN_RELEASES_PER_WORD = 5;
const MIN_EXAMPLES_PER_WORD = 6;

/** One number under gradient descent, with a step that shrinks as its gradients add up (AdaGrad). */
class Parameter {
  value = 0;
  gradient = 0;
  #velocity = 0;
  #squares = 1e-9;

  step(penalty: number): void {
    const gradient = this.gradient + penalty * this.value;
    this.#squares += gradient ** 2;
    this.#velocity = MOMENTUM * this.#velocity + (1 - MOMENTUM) * gradient;
    this.value -= this.#velocity / Math.sqrt(this.#squares);
    this.gradient = 0;
  }
}

function vocabularyOf(corpus: Release[]) {
  const words = corpus.flatMap(({ title, text }) => [
    ...new Set(wordsOf(`${title} ${text.slice(0, 3000)}`)),
  ]);
  const counts = [...tally(words.filter(carriesMeaning))];
  return {
    releasesCounted: corpus.length,
    wordCounts: counts.filter(([, count]) => count >= MIN_RELEASES_PER_WORD).sort(),
  };
}

/**
 * Fits the ranker to the grades. The corpus needs none: it only shows which words are rare.
 * A weight is a part that all exams share plus the exam's own, so a thin exam learns from the rest.
 */
export function fitModel(graded: GradedRelease[], corpus: Release[]): Model {
  const vocabulary = vocabularyOf(corpus);
  const rarity = rarityFrom(vocabulary);
  const described = graded.map(({ release, grades }) => ({
    grades,
    ...describe(release, themesOf(release), rarity),
  }));

  const uses = tally(
    described.flatMap(({ common, fit }) =>
      [...common, ...EXAM_IDS.flatMap(fit)].map(([name]) => name),
    ),
  );
  const kept = [...uses].filter(
    ([name, count]) => !/words:/i.test(name) || count >= MIN_EXAMPLES_PER_WORD,
  );
  const weights = new Map(
    kept
      .sort()
      .map(([name]) => [name, { shared: new Parameter(), own: perExam(() => new Parameter()) }]),
  );

  const examples = described.flatMap(({ grades, common, fit }) =>
    EXAM_IDS.map((examId) => ({
      grade: grades[examId],
      terms: [...common, ...fit(examId)].flatMap(([name, value]) => {
        const weight = weights.get(name);
        return weight ? [{ value, shared: weight.shared, own: weight.own[examId] }] : [];
      }),
    })),
  );
  for (let pass = 0; pass < PASSES; pass++) {
    for (const { grade, terms } of examples) {
      const sum = terms.reduce(
        (total, { value, shared, own }) => total + value * (shared.value + own.value),
        0,
      );
      const error = expectedGrade(sum) - grade;
      for (const { value, shared, own } of terms) {
        shared.gradient += error * value;
        own.gradient += error * value;
      }
    }
    for (const { shared, own } of weights.values()) {
      shared.step(PENALTY.shared);
      for (const examId of EXAM_IDS) own[examId].step(PENALTY.own);
    }
  }
  return {
    ...vocabulary,
    weights: [...weights].map(([name, { shared, own }]) => [
      name,
      EXAM_IDS.map((examId) => Number((shared.value + own[examId].value).toFixed(2))),
    ]),
  };
}
