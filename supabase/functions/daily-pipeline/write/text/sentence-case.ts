import { abbreviationsIn } from './abbreviations.ts';
import { isEnglishWord } from './dictionary.ts';
import { MONTH } from './house-style.ts';
import { pattern } from './patterns.ts';
import { capitalise, isFunctionWord, isTitleCased } from './words.ts';

const WORD = /[\p{L}\d]+(?:['’][sS]\b)?/gu;
const ALWAYS_CAPITALISED = pattern(
  'i',
)`^(?:${MONTH}|india|cabinet|parliament|centre|bills?|act|states|union|minister|ministry|budget)$`;
const OPENS_A_NAME = /(?:(?:Ministry|Department) of |Union |[A-Z]\w+ \()$/;
const KNOWN_NAME =
  /\bnew (?:delhi|zealand)\b|\bdepartment(?= of)|\bvice.president\b|\b(?:national|digital)(?: \w+){1,2} mission\b|^(?:(?!of |\w+ing )\w+ ){2,3}(?:mission|yojana)$/gi;
const CAPITALISED_RUN =
  /\b[A-Z][\w’']*(?:(?:[ –-]|,? (?:of|for|on|and|&) |, )[A-Z\d][\w’']*){1,11}/g;

const stem = (word: string): string => word.toLowerCase().replace(/(?:['’]s|s)$/, '');
const keyOf = (words: string[]): string =>
  ` ${words
    .filter((word) => !isFunctionWord(word))
    .map(stem)
    .join(' ')} `;
const isShortForm = (word: string): boolean => /^.+[A-Z\d]|^[B-Z]$/.test(word);

/** The places of the words that make up a name which the prose writes with capitals. */
function placesOfNames(words: string[], prose: string): Set<number> {
  const runs = prose.replace(/ \([A-Z&-]+s?\)|[()]/g, '').match(CAPITALISED_RUN) ?? [];
  const names = [...runs, ...runs.flatMap((run) => run.split(/,? (?:of|for|on|and) |, /))].map(
    (run) => keyOf(run.match(WORD) ?? []),
  );
  const places = new Set<number>();
  words.forEach((_, from) => {
    for (let to = from + 2; to <= Math.min(words.length, from + 6); to++) {
      const phrase = words.slice(from, to);
      const key = keyOf(phrase);
      const size = key.split(' ').length - 2;
      const isName =
        size > 1 && names.some((name) => name === key || (size > 2 && name.includes(key)));
      if (isName && !prose.includes(phrase.join(' ').toLowerCase()))
        phrase.forEach((_word, at) => places.add(from + at));
    }
  });
  return places;
}

export const isShouted = (headline: string): boolean =>
  !/[a-z]{4}/.test(headline) || /(?:\b[A-Z]{4,} ){3}/.test(headline);

/** Lowers a headline's capitals, except where the release's own sentences show a name. */
export function inSentenceCase(headline: string, prose: string): string {
  const inCapitals = isShouted(headline);
  if (!inCapitals && !isTitleCased(headline, 0.65)) return headline;
  const spellings = Map.groupBy(prose.match(/[\p{L}\d]+/gu) ?? [], (word) => word.toLowerCase());
  const names = placesOfNames(
    headline.match(WORD) ?? [],
    [prose, ...abbreviationsIn(headline).values()].join('. '),
  );
  const known = [...headline.matchAll(KNOWN_NAME)];
  let place = -1;

  return headline.replace(WORD, (token, at: number) => {
    place++;
    const [word = '', possessive = ''] = token.split(/(?=['’])/);
    const lower = word.toLowerCase();
    const seen = spellings.get(lower) ?? [];
    const spelling = () => {
      if (
        (!inCapitals ||
          (headline[at - 1] === '(' &&
            !isEnglishWord(word) &&
            !seen.includes(capitalise(lower)))) &&
        isShortForm(word)
      )
        return word;
      if (/^[A-Z]{2,}s$/.test(word)) return word;
      const shortForms = seen.filter(isShortForm);
      if (shortForms.length > seen.length / 2) return shortForms[0];
      if (isFunctionWord(lower) && !(lower === 'may' && /may,? \d/i.test(headline))) return lower;
      if (
        names.has(place) ||
        known.some(({ 0: name, index }) => at >= index && at < index + name.length) ||
        OPENS_A_NAME.test(headline.slice(0, at)) ||
        (ALWAYS_CAPITALISED.test(lower) &&
          !/^(?:centre stage|act against)/i.test(headline.slice(at)))
      )
        return capitalise(lower);
      if (
        isEnglishWord(lower) ||
        seen.includes(lower) ||
        (!seen[0] && /(?:[sz]es|ing|tion)$/.test(lower))
      )
        return lower;
      return seen[0] ?? (lower.length > 4 ? capitalise(lower) : word);
    };
    return spelling() + possessive.toLowerCase();
  });
}
