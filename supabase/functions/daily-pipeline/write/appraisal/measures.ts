/** A measure as one feature for each step that it reaches, so that near values share most of theirs. */
export const graded = (name: string, value: number, ...steps: number[]): string[] =>
  steps.filter((step) => value >= step).map((step) => `${name}>=${step}`);

export const share = (name: string, value: number): string[] =>
  graded(name, value, 0.01, 0.15, 0.3, 0.5, 0.75, 1);

export const flags = (tests: Record<string, unknown>): string[] =>
  Object.keys(tests).filter((name) => tests[name]);

/** There are thousands of these, so training trusts each less than a measure. */
export const WORD_FEATURE = 'word:';
