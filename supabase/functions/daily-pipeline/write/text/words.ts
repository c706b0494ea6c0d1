import { isEnglishWord } from './dictionary.ts';

const SMALL_WORDS = new Set(
  `a an the and or but nor of for in on at to by with from under over into as through across among
  between during per via against towards about after before within without upon`.split(/\s+/),
);
const GRAMMAR_WORDS = new Set(
  `is are was were has have had will shall would may be been that this these those it its their which
  who while where when not also such all any each than there since until including more`.split(
    /\s+/,
  ),
);
/** So common in official writing that they say nothing about a release's subject. */
const OFFICIAL_FILLER = new Set(
  `india indian government ministry minister union national department scheme state states country
  central parliament question status implementation update shri new press release`.split(/\s+/),
);

const MEANINGLESS = SMALL_WORDS.union(GRAMMAR_WORDS).union(OFFICIAL_FILLER);

/** The words that a headline leaves in lower case. */
export const isSmallWord = (word: string): boolean => SMALL_WORDS.has(word.toLowerCase());

export const isFunctionWord = (word: string): boolean =>
  isSmallWord(word) || GRAMMAR_WORDS.has(word.toLowerCase());

export const capitalise = (text: string): string =>
  /^[a-z]{1,2}-?[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);

/** Lowers a sentence's first letter, unless it starts with a name. */
export function decapitalise(text: string): string {
  const [first = '', second = ''] = text.split(/[ ,]+/);
  const isOrdinary =
    isFunctionWord(first) || (isEnglishWord(first) && first !== 'India' && /^[a-z]/.test(second));
  return isOrdinary && !/^.[A-Z]/.test(first) ? text.charAt(0).toLowerCase() + text.slice(1) : text;
}

/** The stems of the words that carry a text's meaning. */
export function keywords(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  return new Set(
    words
      .filter((word) => !MEANINGLESS.has(word))
      .map((word) => word.replace(/(?<=...)(?:ing|ed|es|s|e)$/, '').slice(0, 7)),
  );
}

/** The share of the first set that is also in the second. */
export function shareIn(part: Set<string>, whole: Set<string>): number {
  return part.size === 0 ? 0 : [...part].filter((item) => whole.has(item)).length / part.size;
}

export function isTitleCased(text: string, leastShare = 0.8): boolean {
  const words = (text.match(/\p{L}[\p{L}'’-]*/gu) ?? []).filter((word) => !isFunctionWord(word));
  return words.filter((word) => /\p{Lu}/u.test(word)).length >= words.length * leastShare;
}

export const listOf = (items: string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

export const withoutThe = (name: string): string => name.replace(/^the /, '');
