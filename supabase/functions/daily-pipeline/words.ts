const STOP_WORDS = new Set(
  `a about across after all also an and any are as at be been being between by can dr during each
  for from had has have he her his in including into is it its may more not of on or other our over
  said shall she shri smt so such than that the their them there these they this those through to
  today under up was we were which while who will with would`.split(/\s+/),
);

/** Plurals and American spellings fold into one form, which is all the stemming that ranking needs. */
const fold = (word: string) =>
  word.length < 4 || STOP_WORDS.has(word)
    ? word
    : word
        .replace(/ies$/, 'y')
        .replace(/(?<![su])s$/, '')
        .replace(/iz(?=e|ation|ing)/, 'is');

/** Lower-case words and numbers, in order. */
export function wordsOf(text: string): string[] {
  const plain = text.toLowerCase().replaceAll('co-op', 'coop');
  return (plain.match(/\d+(?:[,.]\d+)+|[a-z\d]{2,}/g) ?? []).map(fold);
}

export const carriesMeaning = (word: string) => !STOP_WORDS.has(word);

export function tally(items: Iterable<string>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return counts;
}

/** Scales weights to the given Euclidean length. */
export function scaledTo(length: number, weights: [string, number][]): [string, number][] {
  const scale = length / (Math.hypot(...weights.map(([, weight]) => weight)) || 1);
  return weights.map(([name, weight]) => [name, weight * scale]);
}
