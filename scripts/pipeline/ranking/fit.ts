import { EXAM_IDS } from '../../../supabase/functions/_shared/study/exams.ts';
import { describe } from '../../../supabase/functions/daily-pipeline/rank/features.ts';
import {
  chanceOf,
  GRADES,
  type Model,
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

const PENALTY = { level: { shared: 1, own: 0.5 }, tilt: { shared: 1, own: 2 } };
const PASSES = 120;
const MOMENTUM = 0.9;
const MIN_RELEASES_PER_WORD = 5;
const MIN_EXAMPLES_PER_WORD = 8;

/** One number under gradient descent, with a step that shrinks as its gradients add up (AdaGrad). */
class Parameter {
  #value = 0;
  #velocity = 0;
  #squares = 1e-9;

  /** Gives the new value. */
  step(lossGradient: number, penalty: number): number {
    const gradient = lossGradient + penalty * this.#value;
    this.#squares += gradient ** 2;
    this.#velocity = MOMENTUM * this.#velocity + (1 - MOMENTUM) * gradient;
    this.#value -= this.#velocity / Math.sqrt(this.#squares);
    return this.#value;
  }
}

/** A part that all exams share plus each exam's own, so that a thin exam learns from the rest. */
class Weight {
  /** In the order of `EXAM_IDS`. */
  values = new Float64Array(EXAM_IDS.length);
  #gradients = new Float64Array(EXAM_IDS.length);
  #shared = new Parameter();
  #own = EXAM_IDS.map(() => new Parameter());

  addGradient(exam: number, gradient: number): void {
    this.#gradients[exam] = (this.#gradients[exam] ?? 0) + gradient;
  }

  step(penalty: { shared: number; own: number }): void {
    const shared = this.#shared.step(
      this.#gradients.reduce((sum, each) => sum + each),
      penalty.shared,
    );
    this.values.set(
      this.#own.map((own, exam) => shared + own.step(this.#gradients[exam] ?? 0, penalty.own)),
    );
    this.#gradients.fill(0);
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

/** Fits the ranker to the grades. The corpus needs none: it only shows which words are rare. */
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
    kept.sort().map(([name]) => [name, { level: new Weight(), tilt: new Weight() }]),
  );

  const examples = described.flatMap(({ grades, common, fit }) =>
    EXAM_IDS.map((examId, exam) => ({
      exam,
      given: grades[examId],
      terms: [...common, ...fit(examId)].flatMap(([name, value]) => {
        const weight = weights.get(name);
        return weight ? [{ value, level: weight.level, tilt: weight.tilt }] : [];
      }),
    })),
  );
  for (let pass = 0; pass < PASSES; pass++) {
    for (const { exam, given, terms } of examples) {
      let [level, tilt] = [0, 0];
      for (const term of terms) {
        level += term.value * (term.level.values[exam] ?? 0);
        tilt += term.value * (term.tilt.values[exam] ?? 0);
      }
      const error = { level: 0, tilt: 0 };
      GRADES.forEach((grade, below) => {
        // Two gradings that differ give a half, which reaches the higher grade half of the time.
        const miss = chanceOf(grade, level, tilt) - Math.min(1, Math.max(0, given - below));
        error.level += miss;
        error.tilt += miss * grade.tilt;
      });
      for (const term of terms) {
        term.level.addGradient(exam, error.level * term.value);
        term.tilt.addGradient(exam, error.tilt * term.value);
      }
    }
    for (const { level, tilt } of weights.values()) {
      level.step(PENALTY.level);
      tilt.step(PENALTY.tilt);
    }
  }
  return {
    ...vocabulary,
    weights: [...weights].map(([name, { level, tilt }]) => [
      name,
      [...level.values, ...tilt.values].map((value) => Math.round(100 * value)),
    ]),
  };
}
