import { countWords } from '../../../_shared/study/layers.ts';
import { within } from '../circulars/names.ts';

const FEWEST_WORDS_OF_A_CUT_SUBJECT = 5;
const LONGEST_TITLE_CHARACTERS = 80;

/** The first of some titles that can be taken in at a glance, or else the shortest. */
export const fittingTitle = (titles: string[]): string =>
  titles.find(({ length }) => length <= LONGEST_TITLE_CHARACTERS) ??
  titles.reduce((shortest, title) => (title.length < shortest.length ? title : shortest));

/** Titles with less and less of a subject, so that the first to fit says the most. */
export function titlesOn(subject: string, ...frames: ((matter: string) => string)[]): string[] {
  const words = countWords(subject);
  const matters = Array.from({ length: words }, (_, cut) => within(words - cut, subject));
  return [...new Set(matters)]
    .filter((matter, at) => at === 0 || countWords(matter) >= FEWEST_WORDS_OF_A_CUT_SUBJECT)
    .flatMap((matter) => frames.map((frame) => frame(matter)));
}
