import Rand from 'rand-seed';
import { tally } from '../../../supabase/functions/daily-pipeline/words.ts';
import { WORD_FEATURE } from '../../../supabase/functions/daily-pipeline/write/appraisal/measures.ts';
import {
  addTo,
  chanceOf,
  dot,
  hiddenLayerOf,
  type Network,
  UNITS,
  VERDICTS,
  WEIGHT_STEP,
} from '../../../supabase/functions/daily-pipeline/write/appraisal/network.ts';
import type { Example } from './labels.ts';

const PASSES = 12;
const FEWEST_RELEASES_PER_FEATURE = 15;
const RATE = { usual: 0.05, ofAWord: 0.0125 };
/** Each step sees only this share of a sentence's features, so that none is leant on too hard. */
const SEEN = 0.7;

/** Weights under gradient descent, with a step that shrinks as their gradients add up (AdaGrad). */
class Row {
  #squares = 1;

  constructor(
    readonly weights: number[],
    readonly rate: number,
  ) {}

  descend(gradient: number[], scale: number, ease: number): void {
    this.#squares += (scale ** 2 * dot(gradient, gradient)) / UNITS;
    addTo(this.weights, gradient, (-ease * this.rate * scale) / Math.sqrt(this.#squares));
  }

  stored = () => this.weights.map((weight) => Math.round(weight / WEIGHT_STEP));
}

/** Fits the network to labelled sentences, given release by release. The same labels give the same weights. */
export function fitNetwork(releases: Example[][]): Network {
  const chance = new Rand('sentences');
  const drawn = (length: number, spread: number) =>
    Array.from({ length }, () => (chance.next() - 0.5) * spread);
  const uses = tally(
    releases.flatMap((examples) => [...new Set(examples.flatMap(({ features }) => features))]),
  );
  const inputs = new Map(
    [...uses]
      .filter(([, count]) => count >= FEWEST_RELEASES_PER_FEATURE)
      .sort()
      .map(([name]) => [
        name,
        name.startsWith(WORD_FEATURE)
          ? new Row(drawn(UNITS, 0), RATE.ofAWord)
          : new Row(drawn(UNITS, 0.1), RATE.usual),
      ]),
  );
  const outputs = VERDICTS.map((name) => ({
    name,
    row: new Row(drawn(UNITS + 1, 0.6), RATE.usual),
  }));
  const examples = releases.flat().map(({ features, truth }) => ({
    rows: features.flatMap((name) => inputs.get(name) ?? []),
    truth,
  }));

  for (let pass = 0; pass < PASSES; pass++) {
    const ease = 1 - pass / PASSES;
    const shuffled = examples
      .map((example) => ({ ...example, turn: chance.next() }))
      .sort((a, b) => a.turn - b.turn);
    for (const { rows, truth } of shuffled) {
      const seen = rows.filter(() => chance.next() < SEEN);
      const hidden = hiddenLayerOf(
        seen.map(({ weights }) => weights),
        1 / SEEN,
      );
      const errors = new Array<number>(UNITS).fill(0);
      for (const { name, row } of outputs.filter(({ name }) => name in truth)) {
        const error = chanceOf(dot(hidden, row.weights)) - Number(truth[name]);
        addTo(errors, row.weights, error);
        row.descend(hidden, error, ease);
      }
      const gradient = errors.map((error, unit) => (hidden[unit] ? error : 0));
      for (const row of seen) row.descend(gradient, 1, ease);
    }
  }
  return {
    features: Object.fromEntries([...inputs].map(([name, row]) => [name, row.stored()])),
    verdicts: outputs.map(({ row }) => row.stored()),
  };
}
