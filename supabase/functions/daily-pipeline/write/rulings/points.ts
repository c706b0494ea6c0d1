import { wordsLike } from '../text/patterns.ts';
import { isUsable } from '../text/unusable.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import type { Account } from '../story/account.ts';
import { leansOnPrevious } from '../story/references.ts';

/** One thing that a circular or a judgment says, ready to be told as it stands. */
export interface RulingPoint {
  /** The fullest first. Each is as true as the last. */
  forms: string[];
  /** See `POINT_WORTH`. */
  worth: number;
  /** The point that it must come straight after, if it makes no sense alone. */
  follows?: RulingPoint;
  /** It may explain the news, but is never drilled. */
  isBackground?: boolean;
  /** It is what the circular was issued to say. */
  isDecision?: boolean;
}

export const POINT_WORTH = { filler: 0, minor: 1.5, main: 3.5, chief: 4.2, essential: 6.2 };

export const byWorth = (points: RulingPoint[]): RulingPoint[] =>
  points.toSorted((a, b) => b.worth - a.worth);

/** A drafter's "such" and "the same" often point within their own sentence. */
const POINTS_WITHIN =
  /\bthese(?=[^.]*: )|\bsuch(?= (?:\w+ ){1,3}(?:as|where)\b| time)|(?<=only )such|\bthe(?= balance in| \w+ (?:for|during) which| same (?:\w+ )?day| same (\w+)\b(?<=\b\1\b.+))/g;

export const pointsBack = (sentence: string): boolean =>
  leansOnPrevious(sentence.replace(POINTS_WITHIN, 'some'));

export const isProse = (sentence: string): boolean =>
  isUsable(sentence.replace(/: (?=[A-Z])/, ', '));

const KEEPS_THE_SENSE = wordsLike(
  'subject to, provided, unless, except, excluding, only, if, other than, but, both, not, net of, per cent, minutes, hours?, days?, months?, years?',
);

/** A sentence, and what is left after each cut in turn. No cut takes a figure or a condition. */
export function formsOf(sentence: string, cuts: RegExp[]): string[] {
  let text = sentence;
  const shorter = cuts.map(
    (cut) =>
      (text = capitalise(
        text.replace(cut, (words) =>
          /\d/.test(words) || KEEPS_THE_SENSE.test(words) ? words : '',
        ),
      )),
  );
  return [...new Set([sentence, ...shorter])];
}

const SHARE_OF_A_REPEAT = 0.66;

const figuresIn = (text: string) =>
  new Set(text.match(/(?<!(?:Article|Section|Entry)s? )\b\d[\d,.]*\d|\d(?=%| lakh| crore)/g));

/** Rules on one matter share many words, so a repeat must share most of them and add no figure. */
export function saysAgain(text: string, told: string): boolean {
  const [words, toldWords] = [keywords(text), keywords(told)];
  return (
    Math.max(shareIn(words, toldWords), shareIn(toldWords, words) - 0.1) >= SHARE_OF_A_REPEAT &&
    figuresIn(text).isSubsetOf(figuresIn(told))
  );
}

export const aside = (text: string, worth: number): RulingPoint => ({
  forms: [text],
  worth,
  isBackground: true,
});

/** The points, and the same as paragraphs for the layers that are written from sentences. */
export const toldBy = (points: RulingPoint[]): Pick<Account, 'points' | 'paragraphs'> => ({
  points,
  paragraphs: points
    .filter(({ follows }) => !follows)
    .map(({ forms: [text = ''], worth, isBackground }) => ({
      text,
      isListItem: false,
      isBackground,
      isKey: !isBackground && worth >= POINT_WORTH.main,
    })),
});
