import { isEnglishWord } from './dictionary.ts';
import { rewrite, type Rewrite } from './patterns.ts';
import { isFunctionWord } from './words.ts';

const LONGEST_GLUED_PAIR = 32;
const SUFFIX =
  /^(?:less|or|fully|down|ability|able|ness|ships?|hood|wise|wide|ions?|ally|ants?|led|red|ted|[spt]ing|hold(?:er)?s?|lines?|sheets?|works?)$/;
const PREFIX =
  /^(?:under|over|inter|micro|multi|non|sub|out|pro|con|dis|mis|per|agro|bio|eco|geo)$/i;
const NEVER_IN_A_WORD =
  /^(?:the|has|have|been|from|were|[Cc]rores?|[Ll]akhs?) | (?:the|of|has|have|been|from|with|were|that|which)$|^(?:for|of|to|by) (?:about|over)$/;

const SPACE_AT_PUNCTUATION: Rewrite[] = [
  [/(?<=[a-z]’s)(?=[A-Z])/g, ' '],
  [/(?<=[a-z]{3}i) ([sz]) (?=(?:ed|ing|ation)\b)/g, '$1'],
  [
    /(?<=Pradhan|Mantri|Deendayal|Lakhpati|Rashtriya)(?=[A-Z][a-z])|(?<=[a-z]{3})(?=Yojana|Abhiyan|Janjatiya)/g,
    ' ',
  ],
  [/(?<=[a-z]{3}|[\d)%”]|[A-Z]{3}s?)([.?])(?=[A-Z][a-z]|A |[A-Z]{3})/g, '$1 '],
  [/([,;:])(?=[A-Za-z₹“‘])/g, '$1 '],
  [/(?<=[a-z)])([,;:])(?=\d)/g, '$1 '],
  [/([)%”])(?=[A-Za-z]{2}|a )/g, '$1 '],
  [/(?<=[a-z]{2}|\ba)(?=[₹“‘$]|\([A-Z])/g, ' '],
  [/(?<=[a-z]{3})(?=which\b)|(?<=\bthat)(?=an?\b)|(?<=[a-z]{3})(?=\([“‘])/g, ' '],
  [/(?<=\d(?:st|nd|rd|th|TH))(?=[A-Z][a-z]|(?!ousand|rough)[a-z]{4})/g, ' '],
];

/** How often the text uses each word, which vouches for words that the dictionary lacks. */
type Uses = Map<string, number>;

function splitPair(token: string, uses: Uses): string {
  if (token.length > LONGEST_GLUED_PAIR || isEnglishWord(token)) return token;
  const isName = /^[A-Z]/.test(token);
  const [, word = '', tail] =
    /^(\w{5,}?)(the|of|has|have|were|which|(?<=e)and|(?<=[^s]s)to)$/.exec(token) ?? [];
  const [, noun = '', after] = /^a([a-z]{4,}?)(as|under|of|in|to|for)$/.exec(token) ?? [];
  if (uses.has(noun) && isEnglishWord(noun)) return `a ${noun} ${after}`;
  if (isEnglishWord(word)) return `${word} ${tail}`;
  if ((uses.get(token) ?? 0) > (isName ? 1 : 4)) return token;
  const isPart = (part: string) =>
    isFunctionWord(part) || (part.length > 2 && (isEnglishWord(part) || uses.has(part)));
  const isLikely = ([left = '', right = '']: string[]) => {
    if (SUFFIX.test(right) || (PREFIX.test(left) && !isFunctionWord(right))) return false;
    if (left === 'in' && /(?:tion|ity|ed|ble|ent)$/.test(right)) return uses.has(right);
    if (left === 'a') return uses.has(right) || right.length > 7;
    if (isFunctionWord(left)) return isFunctionWord(right) || right.length > (isName ? 4 : 3);
    return (
      (!isName || uses.has(left)) &&
      (isFunctionWord(right) ||
        (Math.min(left.length, right.length) > 3 && (uses.has(left) || uses.has(right))))
    );
  };
  const pairs = [...token]
    .map((_, at) => [token.slice(0, at), token.slice(at)])
    .filter(
      (pair) =>
        pair.every(isPart) &&
        (pair[1] !== 'a' || (/(?:ing|ed|s)a$/.test(token) && !isName)) &&
        isLikely(pair),
    );
  return (pairs.find((pair) => pair.some(isFunctionWord)) ?? pairs.at(-1))?.join(' ') ?? token;
}

/** "ofIndia" and "in2025" are two words, but "AgriStack", "eCourts" and "ToR" are one. */
function splitAtCaseOrDigit(text: string, uses: Uses): string {
  return text
    .replace(/\b([A-Za-z][a-z]+|a)([A-Z\d]\w*)/g, (token, left: string, right: string) => {
      if (/^[A-Z][a-z][A-Z]+s?$/.test(token) && right.length < 4) return token;
      const endsWord =
        isFunctionWord(left) ||
        (left.length > 2 &&
          isEnglishWord(left) &&
          (/^[a-z]/.test(left) ||
            /^(?:The|Both|In|This|They)$/.test(right) ||
            (left.length > 8 && isEnglishWord(right)) ||
            text.includes(`${left} ${right}`))) ||
        splitPair(left, uses) !== left;
      return endsWord ? `${left} ${right}` : token;
    })
    .replace(/(?<=\d|[A-Z]{2})[a-z]{2,}\b/g, (right) => {
      if (isFunctionWord(right)) return ` ${right}`;
      if (right.startsWith('s') && isFunctionWord(right.slice(1))) return `s ${right.slice(1)}`;
      return (right.length > 3 || /^(?:key|new)$/.test(right)) &&
        (isEnglishWord(right) || splitPair(right, uses) !== right)
        ? ` ${right}`
        : right;
    });
}

/** A page may also set a word's first letter apart, as in "t he". */
const withFirstLetters = (text: string): string =>
  text.replace(/(?<=^|\s)([b-zB-HJ-Z]) ([a-z]{2,}|(?<=b )y)\b/g, (apart, letter, rest) =>
    isEnglishWord(letter + rest) && (/^(?:he|ut|y)$/.test(rest) || !isEnglishWord(rest))
      ? letter + rest
      : apart,
  );

/** Puts back the spaces that are lost where a page's bold or italic text began or ended. */
export function unglue(text: string): string {
  const uses: Uses = new Map();
  for (const word of text.match(/[A-Za-z]+/g) ?? []) uses.set(word, (uses.get(word) ?? 0) + 1);
  const spaced = splitAtCaseOrDigit(rewrite(withFirstLetters(text), SPACE_AT_PUNCTUATION), uses);
  const faults = spaced.length - text.length;
  return spaced.replace(/\b[A-Za-z][a-z]{2,}\b/g, (token) => {
    const split = splitPair(token, uses);
    // A rare word can look like two common ones, so the text must show the fault elsewhere.
    const isSure = NEVER_IN_A_WORD.test(split) || faults > (/^[A-Z]/.test(token) ? 4 : 0);
    return isSure ? split : token;
  });
}
