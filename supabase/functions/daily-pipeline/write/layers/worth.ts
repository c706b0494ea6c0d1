import { countWords } from '../../../_shared/study/layers.ts';
import type { Sentence, Story } from '../story/story.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { countMatches, wordsLike } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';

export const AMOUNT =
  /[₹$]\d|\d(?:%| (?:lakh|crore|million|billion|trillion|[GM]W|km|tonnes|LMT|MMT|hectares|basis points|(?:working |calendar )?days|months|years)\b)(?<![₹$][\d,.]+ \w+)/;
export const PROVISION = /\b(?:[Ss]ection|Article|Entry|Rule|Regulation)s? \d/;
const COUNT = /\b(?!(?:19|20)\d\d\b)\d[\d,]* [A-Za-z]/;

const SUBSTANCE =
  wordsLike(`approved, recommends, recommended, launched, notified, signed, passed, decided, held that, struck down, overruled, overturned, upheld, quashed, unconstitutional,
  outlay, target, takes effect, took effect, into force, eligible, mandatory, limit, minimum, maximum, at least, ranks?, ranked, first, largest, highest, repo rate, projected, nodal`);
export const PUFFERY =
  wordsLike(`commitment, committed to, vision, milestone, transform\\w*, Viksit Bharat(?![ –-]*G), Amrit Kaal, reaffirm\\w*, reiterat\\w*, underscor\\w*, emphasi[sz]\\w*, highlight\\w*, stressed,
  urged, called upon, appreciat\\w*, welcomed, holistic, robust, seamless\\w*, vibrant, unprecedented, journey, spirit, leadership, dream, resolve, new era, world-class, cornerstone, game.changer,
  (?:significant|major|important) (?:step|boost|push), (?:several|various|number of|series of) (?:\\w+ )?(?:steps|measures|initiatives), Modi, from time to time`);
const PROCEEDINGS = wordsLike(
  `Secretary, Minister of State, Union Minister, senior offic\\w+, addressed, addressing, participants, delegation, deliberat\\w+, discussions?, interacted, presence, occasion, representations, feedback`,
);

export const figuresIn = (text: string): number =>
  countMatches(text, AMOUNT) +
  countMatches(text, PROVISION) +
  0.5 * Number(COUNT.test(text.replace(FULL_DATE, ''))) +
  0.5 * Number(FULL_DATE.test(text));

/** How much an examiner would care for a sentence, or for a shorter form of it. Around 1 to 6. */
export function worthOf(form: string, sentence: Sentence, story: Story): number {
  const figures = figuresIn(form);
  const earliness = 1 / (1 + story.sentences.indexOf(sentence) / 6);
  const commasPerWord = countMatches(form, /[,;] /) / countWords(form);
  return (
    0.5 +
    2 * earliness +
    1.5 * shareIn(keywords(story.title), keywords(form)) +
    Math.min(figures, 1.5) -
    0.4 * Math.max(0, figures - 5) +
    0.6 * Math.min(2, countMatches(form, SUBSTANCE)) -
    1.2 * countMatches(form, PUFFERY) -
    0.8 * countMatches(form, PROCEEDINGS) -
    (commasPerWord > 0.18 ? 0.8 : 0) -
    (sentence.isListItem ? 0.4 : 0) -
    (sentence.isSpoken && figures === 0 ? 1 : 0)
  );
}

const numbersIn = (text: string) =>
  new Set(text.replace(/\b(?:19|20)\d\d(?:[–-]\d+)?\b/g, '').match(/\d+(?:[.,]\d+)*/g));

/** What a sentence says, reduced so that repeats can be found. */
export const gistOf = (text: string) => ({ words: keywords(text), numbers: numbersIn(text) });
export type Gist = ReturnType<typeof gistOf>;

/** Releases often say a thing twice, in the summary and in the body. */
export function repeats(later: Gist, earlier: Gist): boolean {
  const sameWords = Math.max(
    shareIn(later.words, earlier.words),
    shareIn(earlier.words, later.words) - 0.15,
  );
  if (later.numbers.size === 0) return sameWords >= 0.65;
  return shareIn(later.numbers, earlier.numbers) >= 0.5 && sameWords >= 0.35;
}
