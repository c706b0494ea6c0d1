import { isEnglishWord } from './dictionary.ts';
import { rewrite, type Rewrite } from './patterns.ts';
import { isFunctionWord } from './words.ts';

const LONGEST_GLUED_PAIR = 32;
const SUFFIX =
  /^(?:less|ability|able|ness|ships?|hood|wise|wide|ions?|ally|ants?|led|red|ted|sing|ping|ting|holders?|lines?)$/;
const PREFIX =
  /^(?:under|over|inter|micro|multi|non|sub|out|pro|con|dis|mis|per|agro|bio|eco|geo)$/i;

const SPACE_AT_PUNCTUATION: Rewrite[] = [
  [/(?<=[a-z]{3}|[\d)%”]|[A-Z]{3}s?)([.?])(?=[A-Z][a-z]|A |[A-Z]{3})/g, '$1 '],
  [/([,;:])(?=[A-Za-z₹“‘])/g, '$1 '],
  [/(?<=[A-Za-z)])([,;:])(?=\d)/g, '$1 '],
  [/([)%”])(?=[A-Za-z]{2}|a )/g, '$1 '],
  [/(?<=[a-z]{2})(?=[₹“‘$]|\([A-Z])/g, ' '],
];

/** "ofIndia" and "in2025" are two words, but "AgriStack" and "eCourts" are one. */
function splitAtCaseOrDigit(text: string): string {
  return text
    .replace(/\b(?:[A-Za-z][a-z]+|a)(?=[A-Z\d])(?!(?<=\b[A-Z][a-z])[A-Z]s?\b)/g, (left) =>
      isFunctionWord(left) || (/^[a-z]{3}/.test(left) && isEnglishWord(left)) ? `${left} ` : left,
    )
    .replace(/(?<=\d|[A-Z]{2})[a-z]{2,}\b/g, (right) => {
      if (isFunctionWord(right)) return ` ${right}`;
      if (right.startsWith('s') && isFunctionWord(right.slice(1))) return `s ${right.slice(1)}`;
      return right.length > 3 && isEnglishWord(right) ? ` ${right}` : right;
    });
}

function splitPair(token: string, uses: Map<string, number>): string {
  if (token.length > LONGEST_GLUED_PAIR || isEnglishWord(token)) return token;
  const isName = /^[A-Z]/.test(token);
  if (isName && (uses.get(token) ?? 0) > 1) return token;
  const isPart = (part: string) =>
    isFunctionWord(part) || (part.length > 2 && (isEnglishWord(part) || uses.has(part)));
  const pairs = [...token]
    .map((_, at) => [token.slice(0, at), token.slice(at)] as const)
    .filter(
      ([left, right]) =>
        right.length > 1 &&
        !SUFFIX.test(right) &&
        !PREFIX.test(left) &&
        isPart(left) &&
        isPart(right),
    )
    .filter(
      ([left, right]) =>
        !isName ||
        (isFunctionWord(left)
          ? right.length > 4
          : uses.has(left) && (isFunctionWord(right) || right.length > 4)),
    );
  return (pairs.find((pair) => pair.some(isFunctionWord)) ?? pairs.at(-1))?.join(' ') ?? token;
}

/** Puts back the spaces that are lost where a page's bold or italic text began or ended. */
export function unglue(text: string): string {
  const punctuated = rewrite(text, SPACE_AT_PUNCTUATION);
  const spaced = splitAtCaseOrDigit(punctuated);
  // Splitting plain words is a guess, so it is kept for texts that show the fault.
  if (spaced === punctuated) return spaced;
  const uses = new Map<string, number>();
  for (const word of spaced.match(/[A-Za-z]+/g) ?? []) uses.set(word, (uses.get(word) ?? 0) + 1);
  return spaced.replace(/\b[A-Za-z][a-z]{2,}\b/g, (token) => splitPair(token, uses));
}
