/** What the network tells of a sentence, each as a chance from 0 to 1. */
export const VERDICTS = [
  /** An editor would leave it in. */
  'passable',
  /** It is worth learning by heart. */
  'memorable',
  /** The topic would miss its point without it. */
  'central',
  'opensWell',
  /** It gives purpose or background. */
  'explains',
  /** It names its subject, and is true by itself. */
  'standsAlone',
  /** It is true by itself once the topic's subject is known. */
  'standsUnderTitle',
  'badlyWorded',
] as const;

export type Appraisal = Record<(typeof VERDICTS)[number], number>;

/** One hidden layer. Weights are whole numbers of `WEIGHT_STEP`, which keeps their file small. */
export interface Network {
  features: Record<string, number[]>;
  /** For each verdict, a weight on each hidden unit and then a bias. */
  verdicts: number[][];
}

export const UNITS = 32;
export const WEIGHT_STEP = 0.01;

export const chanceOf = (score: number): number => 1 / (1 + Math.exp(-score));

export const dot = (a: number[], b: number[]): number =>
  a.reduce((sum, value, at) => sum + value * (b[at] ?? 0), 0);

export function addTo(sums: number[], values: number[], scale: number): void {
  for (let at = 0; at < sums.length; at++) sums[at] = (sums[at] ?? 0) + scale * (values[at] ?? 0);
}

/** The hidden units that some features' weights switch on, and then a 1 for the bias. */
export function hiddenLayerOf(rows: number[][], scale: number): number[] {
  const sums = new Array<number>(UNITS).fill(0);
  for (const weights of rows) addTo(sums, weights, scale);
  return [...sums.map((sum) => Math.max(0, sum)), 1];
}

export function appraise(features: string[], network: Network): Appraisal {
  const rows = features.map((name) => network.features[name]).filter((row) => row !== undefined);
  const hidden = hiddenLayerOf(rows, WEIGHT_STEP);
  const chances = network.verdicts.map((weights) => chanceOf(dot(hidden, weights) * WEIGHT_STEP));
  return Object.fromEntries(VERDICTS.map((verdict, at) => [verdict, chances[at]])) as Appraisal;
}
