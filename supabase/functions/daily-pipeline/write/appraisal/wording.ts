import { countWords } from '../../../_shared/study/layers.ts';
import { PROPER_NAME } from '../story/names.ts';
import { lacksItsPeriod } from '../story/scope.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { FINITE_VERB } from '../text/grammar.ts';
import { countMatches, pattern } from '../text/patterns.ts';
import { isFunctionWord, isTitleCased, keywords } from '../text/words.ts';
import { flags, graded, WORD_FEATURE } from './measures.ts';
import { figuresIn, substanceIn } from './signs.ts';
import { PUFFERY, stockShareOf } from './waffle.ts';

const TOKEN = /\d[\d,.]*\d|\d|[A-Za-z]+|[₹$%:;(“?]/g;
const MAIN_VERB = pattern()` ${FINITE_VERB}`;

export const beforeItsVerb = (text: string): string => text.slice(0, MAIN_VERB.exec(text)?.index);

export const namedWordsIn = (text: string): Set<string> =>
  keywords(text.match(/(?<!^|\. )\b[A-Z]\w+|^[A-Z]{2,}/g)?.join(' ') ?? '');

/** Figures, years and short forms count by their kind, so that nothing is learnt of any one release. */
function generalised(token: string): string {
  if (/^(?:19|20)\d\d$/.test(token)) return 'YEAR';
  if (/^\d/.test(token)) return 'NUMBER';
  return /^.+[A-Z]/.test(token) ? 'SHORT' : token.toLowerCase();
}

const shapeOf = (token: string): string =>
  isFunctionWord(token) || !/^[a-z]/.test(generalised(token))
    ? generalised(token)
    : token.replace(/^[A-Z]/, 'A').replace(/[a-z]+?(ing|ed|ion|s|ly)?$/, 'a$1');

/** What a sentence shows by its own words, wherever it stands. */
export function wordingFeaturesOf(text: string): string[] {
  const tokens = text.match(TOKEN) ?? [];
  const words = tokens.map(generalised);
  const subject = beforeItsVerb(text);
  const verbAt = countMatches(subject, TOKEN);
  const oddWords = text.match(/\b[a-z]{2,}\b/g)?.filter((word) => !isEnglishWord(word)) ?? [];
  return [
    ...[
      ...words,
      ...words.slice(1).map((word, at) => `${words[at]} ${word}`),
      ...[1, 2].map((count) => `^${words.slice(0, count).join(' ')}`),
      `subject=${words[verbAt - 1]}`,
      `verb=${words.slice(verbAt, verbAt + 2).join(' ')}`,
    ].map((word) => WORD_FEATURE + word),
    ...[1, 2, 3].map((count) => `start:${tokens.slice(0, count).map(shapeOf).join(' ')}`),
    ...graded('words', countWords(text), 9, 13, 18, 25, 35, 50),
    ...graded('figures', figuresIn(text), 0.5, 1, 1.5, 2.5, 5),
    ...graded('substance', substanceIn(text), 1, 2),
    ...graded('puffery', countMatches(text, PUFFERY), 1, 2),
    ...graded('stock', stockShareOf(text), 0.1, 0.2, 0.3, 0.4, 0.55),
    ...graded('commas', countMatches(text, /[,;] /g) / countWords(text), 0.05, 0.1, 0.18),
    ...graded('oddWords', oddWords.length, 1, 2, 3),
    ...graded('namedWords', namedWordsIn(text).size, 1, 2, 4, 7, 12),
    ...graded('namedSubject', namedWordsIn(subject).size, 1, 3),
    ...graded('subjectLength', countWords(subject), 2, 3, 4, 7, 14),
    ...flags({
      properName: PROPER_NAME.test(text),
      titleCased: isTitleCased(text, 0.7),
      noVerb: subject === text,
      noAuxiliary: !/ (?:is|are|was|were|ha[sd]|have|will|shall) /.test(text),
      lacksPeriod: lacksItsPeriod(text),
    }),
  ];
}
