import { abbreviationsIn } from './abbreviations.ts';
import { isEnglishWord, isKnownWord } from './dictionary.ts';
import { HEADLINE_WORD, offsetsInNames } from './headline-names.ts';
import { MONTH } from './house-style.ts';
import { pattern } from './patterns.ts';
import { capitalise, isFunctionWord, isTitleCased } from './words.ts';

const ALWAYS_CAPITALISED = pattern(
  'i',
)`^(?:(?!may\b(?!,? \d))${MONTH}|india|cabinet|parliament|centre(?! stage)|government(?! (?:data|schools?|hospitals?|buildings?))|president|china|turkey|jordan|panama|guinea|bills?|act(?! against)|states?(?![ -](?:of|visit|honours))|union|minister|ministry|budget)\b`;
/** The word that closes a name whose other words have kept their capitals. */
const END_OF_A_NAME =
  /(?<=\S (?!India )[A-Z][a-z]+ )(?:mission|commission|council|board|authority|index|yojana)\b|(?<=[A-Z]\w+ )(?:rules|regulations)(?=, \d{4})/g;
/** An adjective that describes the ordinary noun after it, as in "Joint statement". */
const STRAY_ADJECTIVE =
  /(?<= )(?:Joint|Mega|Socio|[A-Z][a-z]+(?:ional|ical|ial|ural))(?=[ -]([a-z]+))/g;
const ENGLISH_ENDING = /(?:[sz]e[sd]|tted|ing|tions?|ity|ives?|ments?)$/;

export const isShouted = (headline: string): boolean =>
  !/[a-z]{4}/.test(headline) || /(?:\b[A-Z]{4,} ){2}[A-Z]{4,}\b/.test(headline);

const isShortForm = (word: string): boolean => /^.+[A-Z\d]|^[B-Z]$/.test(word);

/** In a headline set in capitals, only the release's sentences can show what is a short form. */
function shortFormOf(word: string, seen: string[], isBracketed: boolean): string | undefined {
  const shortForms = seen.filter(isShortForm);
  if (/^[A-Z]{2,}s$/.test(word) || (isBracketed && seen.length === 0 && !isKnownWord(word)))
    return word;
  const isAlsoAWord = isKnownWord(word) && seen.includes(word.toLowerCase());
  if (shortForms.length <= seen.length / 2 || isAlsoAWord) return undefined;
  return shortForms.includes(word) ? word : shortForms[0];
}

/** A rare word that the release only ever writes with a capital, such as "China", is a name. */
function isOrdinary(lower: string, seen: string[]): boolean {
  if (isEnglishWord(lower) || seen.includes(lower)) return true;
  const isLong = lower.length > (seen.length > 0 ? 6 : 4);
  return isLong && (isKnownWord(lower) || (seen.length === 0 && ENGLISH_ENDING.test(lower)));
}

/** Lowers a headline's capitals, except where the release's own sentences show a name. */
export function inSentenceCase(headline: string, prose: string, knownNames: string[] = []): string {
  const inCapitals = isShouted(headline);
  const isCasedAlready = !inCapitals && !isTitleCased(headline, 0.65);
  const witnesses = [prose, ...abbreviationsIn(headline).values()].join('. ');
  const names = offsetsInNames(headline, witnesses, knownNames);
  const spellings = Map.groupBy(prose.match(/[\p{L}\d]+/gu) ?? [], (word) => word.toLowerCase());

  const cased = headline.replace(HEADLINE_WORD, (token, at: number) => {
    const [word = '', possessive = ''] = token.split(/(?=['’])/);
    const [before, onward] = [headline.slice(0, at), headline.slice(at)];
    const lower = word.toLowerCase();
    const seen = spellings.get(lower) ?? [];
    const spelling = (): string => {
      const isQuoted = /(?:^| )[‘“'"][^’”'"]*$/.test(before);
      if (!inCapitals && (isShortForm(word) || isQuoted)) return word;
      if (word.length === 1 && /(?:[&(-]|(?:Group|Grade|Category|Part|Phase) )$/i.test(before))
        return word;
      const shortForm = inCapitals && shortFormOf(word, seen, before.endsWith('('));
      if (shortForm) return shortForm;
      const isInACode = /\b[B-DF-HJ-NP-TV-Z]{2}-$/.test(before);
      if (inCapitals && (isInACode || (word === 'IT' && seen.includes(word)))) return word;
      if (ALWAYS_CAPITALISED.test(onward)) return capitalise(lower);
      if (isFunctionWord(lower)) return lower;
      if (names.has(at))
        return isCasedAlready && !/[A-Z][a-z]+ $/.test(before) ? word : capitalise(lower);
      const isInARun = /\S [A-Z]\S* $/.test(before) || /^\S+ [A-Z]/.test(onward);
      if (isCasedAlready && isInARun && !seen.includes(lower)) return word;
      if (word === lower || isOrdinary(lower, seen)) return lower;
      return seen.length > 0 || lower.length > 4 ? capitalise(lower) : word;
    };
    return spelling() + possessive.toLowerCase();
  });
  return cased
    .replace(END_OF_A_NAME, capitalise)
    .replace(STRAY_ADJECTIVE, (adjective, next) =>
      isFunctionWord(next) ? adjective : adjective.toLowerCase(),
    );
}
