import { abbreviate, type Abbreviations, introduce, isFamiliar } from '../text/abbreviations.ts';

/** A capital A in mid-sentence is part of a name, as in "Section 153-A". */
const ARTICLE = /(?<=^|\s)(a|(?<=^|[.:] )A)n? (?=([A-Za-z]{2}[\w-]*))/g;
const OPENS_WITH_VOWEL_SOUND =
  /^(?:(?!SEBI|REIT|FEMA)[AEFHILMNORSX][A-Z]|(?![Uu](?:ni|s[eu]|ti)|[Oo]ne|Eu)[AEIOUaeiou][a-z]|ho(?:ur|n))/;

/** "A" or "an", whichever the next word takes. */
export const withFittingArticles = (text: string): string =>
  text.replace(ARTICLE, (_, a: string, word: string) =>
    OPENS_WITH_VOWEL_SOUND.test(word) ? `${a}n ` : `${a} `,
  );

/** Gives each short form with its name, unless `before` has, also after "an" or beside a slash. */
export const spelledOut = (text: string, abbreviations: Abbreviations, before = ''): string =>
  withFittingArticles(
    introduce(
      text.replace(ARTICLE, '$1 ').replaceAll('/', ' / '),
      abbreviations,
      before,
    ).replaceAll(' / ', '/'),
  );

/** Uses a short form alone if `taught` explains it, and otherwise its name alone. */
export function spelledBriefly(text: string, abbreviations: Abbreviations, taught: string): string {
  const known = new Map(
    [...abbreviations].filter(
      ([short]) => isFamiliar(short) || taught.includes(`(${short.replace(/s$/, '')}`),
    ),
  );
  const brief = abbreviate(spelledOut(text, abbreviations, taught), known);
  return withFittingArticles(
    [...abbreviations.keys()]
      .filter((short) => brief.split(short.replace(/s$/, '')).length === 2)
      .reduce((rest, short) => rest.replace(` (${short})`, ''), brief),
  );
}
