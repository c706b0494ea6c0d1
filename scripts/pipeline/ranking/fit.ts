import { EXAM_IDS } from '../../../supabase/functions/_shared/study/exams.ts';
import {
  type Features,
  featuresOf,
} from '../../../supabase/functions/daily-pipeline/rank/features.ts';
import { type Model, rarityFrom } from '../../../supabase/functions/daily-pipeline/rank/model.ts';
import { themesOf } from '../../../supabase/functions/daily-pipeline/rank/themes.ts';
import type { Release } from '../../../supabase/functions/daily-pipeline/types.ts';
import {
  carriesMeaning,
  tally,
  wordsOf,
} from '../../../supabase/functions/daily-pipeline/words.ts';
import type { GradedRelease } from './graded.ts';

export const FIT = { penalty: 1, passes: 40 };
const MIN_RELEASES_PER_WORD = 5;
const MIN_EXAMPLES_PER_FEATURE = 3;

/** Ridge regression by coordinate ascent on its dual, which suits few examples with many features. */
function ridge(examples: { features: Features; target: number }[]): Map<string, number> {
  const weights = new Map<string, number>();
  const rows = examples.map((example) => ({
    ...example,
    dual: 0,
    squaredLength: example.features.reduce((sum, [, value]) => sum + value * value, 0),
  }));
  for (let pass = 0; pass < FIT.passes; pass++) {
    // A new order on each pass, since neighbouring releases are alike and would stall the ascent.
    const order = rows
      .map((row, at) => ({ row, key: Math.sin((at + 1) * (pass + 1) * 12.9898) }))
      .sort((a, b) => a.key - b.key);
    for (const { row } of order) {
      const estimate = row.features.reduce(
        (sum, [name, value]) => sum + value * (weights.get(name) ?? 0),
        0,
      );
      const change =
        (row.target - estimate - FIT.penalty * row.dual) / (row.squaredLength + FIT.penalty);
      row.dual += change;
      for (const [name, value] of row.features)
        weights.set(name, (weights.get(name) ?? 0) + change * value);
    }
  }
  return weights;
}

/** Fits the ranker to the grades. The corpus needs no grades: it only shows which words are rare. */
export function fitModel(graded: GradedRelease[], corpus: Release[]): Model {
  const words = corpus.flatMap(({ title, text }) => [
    ...new Set(wordsOf(title + ' ' + text.slice(0, 3000))),
  ]);
  const vocabulary = {
    releasesCounted: corpus.length,
    wordCounts: [...tally(words.filter(carriesMeaning))]
      .filter(([, count]) => count >= MIN_RELEASES_PER_WORD)
      .sort(),
  };
  const rarity = rarityFrom(vocabulary);

  const described = graded.map(({ release, grades }) => ({
    grades,
    features: featuresOf(release, themesOf(release), rarity),
  }));
  const uses = tally(described.flatMap(({ features }) => features.map(([name]) => name)));
  const isCommon = (name: string) => (uses.get(name) ?? 0) >= MIN_EXAMPLES_PER_FEATURE;
  const fits = EXAM_IDS.map((examId) =>
    ridge(
      described.map(({ features, grades }) => ({
        features: features.filter(([name]) => isCommon(name)),
        target: grades[examId],
      })),
    ),
  );
  return {
    ...vocabulary,
    weights: [...uses.keys()]
      .filter(isCommon)
      .sort()
      .map((name) => [name, fits.map((fit) => Number((fit.get(name) ?? 0).toFixed(3)))]),
  };
}
