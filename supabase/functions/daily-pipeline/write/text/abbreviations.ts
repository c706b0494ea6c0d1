import { capitalise, isSmallWord } from './words.ts';

/** From a short form to the name that the release gives for it. */
export type Abbreviations = Map<string, string>;

const DEFINITION = / \(([A-Z][A-Za-z&\d]*(?:[ –-]{1,2}[A-Z][A-Za-z&\d]*){0,2})\)/g;
const LONGEST_NAME_WORDS = 14;

/** Any aspirant reads these without help. */
const FAMILIAR = new Set(
  'AI CPI DRDO EU FDI FTA WTO FY GDP GST IIT IMF ISRO IT MoU MSME MSP NABARD NBFC RBI SC SEBI ST UK UN UPI US USD UT FIR CBI MW GW'.split(
    ' ',
  ),
);

/** Spelling out a unit such as LMT would put a new word of size after the number before it. */
const CHANGES_A_NUMBER = /^(?:lakh|crore|thousand|million|billion)/i;

const singular = (short: string): string => short.replace(/(?<=[A-Z])s$/, '');

/** How well a name fits a short form: its letters must come in order, at best as initials. */
function fit(short: string, words: string[]): number {
  const letters = singular(short)
    .replace(/[^A-Za-z]/g, '')
    .toLowerCase();
  const name = words.join(' ').toLowerCase();
  let at = -1;
  const inOrder = [...letters].every((letter) => (at = name.indexOf(letter, at + 1)) >= 0);
  if (!inOrder || name[0] !== letters[0] || isSmallWord(words[0] ?? '')) return 0;
  const initials = name.split(/[ –-]+/).filter((word) => /^[a-z]/.test(word) && !isSmallWord(word));
  const unused = [...letters];
  const used = initials.filter(
    (word) => unused.includes(word.charAt(0)) && unused.splice(unused.indexOf(word.charAt(0)), 1),
  );
  return used.length - (initials.length - used.length);
}

export function abbreviationsIn(text: string): Abbreviations {
  const found: Abbreviations = new Map();
  for (const { 1: short = '', index } of text.matchAll(DEFINITION)) {
    if (found.has(short) || !/[A-Z].*[A-Z]/.test(short) || /[a-z]{4}/.test(short)) continue;
    const clause =
      text
        .slice(Math.max(0, index - 160), index)
        .split(/[.;:()\n“”‘"]|(?<= )'/)
        .at(-1) ?? '';
    const words = clause.trim().split(' ').slice(-LONGEST_NAME_WORDS);
    const [best] = words
      .map((_, at) => words.slice(-at - 1))
      .filter((name) => fit(short, name) > 1)
      .sort((a, b) => fit(short, b) - fit(short, a));
    if (best) found.set(short, best.join(' '));
  }
  return found;
}

/** "Long Name (LN)" as "LN", unless those words are only the end of a longer name. */
const shortened = (text: string, [short, name]: [string, string]): string =>
  text.replace(`${name} (${short})`, (definition, at) =>
    /(?<!^|: )\b[A-Z]\w* $/.test(text.slice(0, at)) ? definition : short,
  );

export const abbreviate = (text: string, abbreviations: Abbreviations): string =>
  [...abbreviations]
    .reduce(shortened, text)
    .replace(/\b[Tt]he (?=(?:SEBI|NABARD|ISRO) [a-z])/g, '');

export const isFamiliar = (short: string): boolean => FAMILIAR.has(singular(short));

const TAKES_THE =
  /^[A-Z].*\b(?:Scheme|Mission|Programme|Yojana|Fund|Board|Commission|Committee|Council|Authority|Corporation|Agency|Institute)\b|^(?:Ministry|Department)/;

/** A full name may need an article or a capital where its short form did not. */
function inPlaceAfter(before: string, definition: string): string {
  const opensSentence = /(?:^|[.:] )$/.test(before);
  const needsArticle =
    TAKES_THE.test(definition) &&
    (opensSentence || /(?:\b(?:[Uu]nder|by|of|with)|,) $/.test(before));
  const name = needsArticle ? `the ${definition}` : definition;
  return opensSentence ? capitalise(name) : name;
}

/** Spells out each unfamiliar short form at its first use, and not again once `before` has. */
export function introduce(text: string, abbreviations: Abbreviations, before = ''): string {
  let result = text;
  for (const [short, name] of abbreviations) {
    if (!text.includes(short)) continue;
    const definition = `${name} (${short})`;
    if (before.includes(`(${singular(short)}`)) result = shortened(result, [short, name]);
    else if (
      !isFamiliar(short) &&
      !result.includes(`(${singular(short)}`) &&
      !result.includes(name) &&
      !before.includes(`${short} (${name}`) &&
      !CHANGES_A_NUMBER.test(name)
    ) {
      result = result.replace(
        new RegExp(`(?<![\\w(/–-]|\\ban )${short}(?![\\w):/–-]| \\(| \\d\\.\\d)`),
        (_, at: number) => inPlaceAfter(result.slice(0, at), definition),
      );
    }
  }
  return result
    .replace(/^An (?=[^AEIOUaeiouh][a-z])/, 'A ')
    .replace(/^A (?=[AEIO][a-z]|Urban)/, 'An ');
}

/** The short forms in a text that neither the release nor common knowledge explains. */
export const unexplainedIn = (text: string, abbreviations: Abbreviations): string[] =>
  (text.match(/(?<![\w(-])[A-Z]{3,}(?=s?\b(?!-))/g) ?? []).filter(
    (short) => !FAMILIAR.has(short) && !abbreviations.has(short) && !abbreviations.has(`${short}s`),
  );
