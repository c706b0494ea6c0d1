import type { Rarity } from '../rank/features.ts';
import type { Release } from '../types.ts';
import { carriesMeaning, scaledTo, tally, wordsOf } from '../words.ts';
import { withoutLender } from './reissues.ts';

const TERMS_KEPT = 40;
const LEADING_TERMS = 5;
const OPENING_CHARACTERS = 3000;
const TITLE_REPEATS = 3;

/** A release's most telling words and figures with their weights, as `term weight term weight …`. */
export function fingerprintOf({ title, text, source }: Release, rarity: Rarity): string {
  const opening = `${title} `.repeat(TITLE_REPEATS) + text.slice(0, OPENING_CHARACTERS);
  const words = wordsOf(source === 'rbi' ? withoutLender(opening) : opening).filter(carriesMeaning);
  const strongest = [...tally(words)]
    .map(([word, count]): [string, number] => [word, (1 + Math.log(count)) * rarity(word)])
    .sort(([, a], [, b]) => b - a)
    .slice(0, TERMS_KEPT);
  return scaledTo(100, strongest)
    .map(([term, weight]) => `${term} ${Math.round(weight)}`)
    .join(' ');
}

export const leadingTerms = (fingerprint: string): string[] =>
  fingerprint.split(' ', 2 * LEADING_TERMS).filter((_, at) => at % 2 === 0);

function forEachTerm(fingerprint: string, visit: (term: string, weight: number) => void): void {
  const parts = fingerprint.split(' ');
  for (let at = 1; at < parts.length; at += 2) visit(parts[at - 1] ?? '', Number(parts[at]) / 100);
}

/** Indexes some fingerprints, to give any other's cosine similarity with each in one pass. */
export function similarityTo(fingerprints: string[]): (other: string) => Float32Array {
  const holders = new Map<string, { index: number; weight: number }[]>();
  fingerprints.forEach((fingerprint, index) =>
    forEachTerm(fingerprint, (term, weight) => {
      holders.set(term, [...(holders.get(term) ?? []), { index, weight }]);
    }),
  );
  return (other) => {
    const similarities = new Float32Array(fingerprints.length);
    forEachTerm(other, (term, otherWeight) => {
      for (const { index, weight } of holders.get(term) ?? []) {
        similarities[index] = (similarities[index] ?? 0) + weight * otherWeight;
      }
    });
    return similarities;
  };
}
