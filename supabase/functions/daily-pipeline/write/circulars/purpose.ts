import { countWords } from '../../../_shared/study/layers.ts';
import { pointsBack } from '../rulings/points.ts';
import { introduce } from '../text/abbreviations.ts';
import { wordsLike } from '../text/patterns.ts';
import { keywords } from '../text/words.ts';
import { isFit } from './formalities.ts';
import type { Provision } from './provisions.ts';
import { LONGEST_RECITAL } from './recital.ts';
import type { Setting } from './rules.ts';

const AIM =
  /\b(?:[Ii]n order|[Ww]ith a view|with the objective|a review and|amend (?:the same|these Directions)) to (?!\w+ing\b|be\b|comply)((?:[^,.\n]|, (?!it has|the |there |[A-Z]))+)(?=, it has been decided|, there is a (?:felt )?need|(?<=(?:decided|need to|has reviewed) [^.\n]*)\.)/;
const LONGEST_AIM_WORDS = 24;

/** What the decision is for, if the sentence that takes it says so. */
export function aimOf(text: string): string | undefined {
  const aim = AIM.exec(text)?.[1];
  return aim &&
    countWords(aim) <= LONGEST_AIM_WORDS &&
    !/\b(?:th(?:is|ese|em)|such|same|above|said)\b/.test(aim)
    ? `The aim is to ${aim}.`
    : undefined;
}

/** Says what a thing is, why it exists or what was wrong, which stays true when a rule changes. */
const EXPLAINS = wordsLike(
  `aims? (?:to|at), objective of .* is, (?:is|are) issued with, (?:was|has been) (?:introduced|set up|conceived|launched) .*\\bto,
  (?:is|are) (?:an? )?(?:key|important|integral|fundamental), acts as, reduces, helps, has the potential, challenges?, generally does not`,
  '',
);
const MAY_BE_AN_OLD_RULE = wordsLike(
  'shall, must, should, requir(?:ed|es), mandat\\w+, decided, present(?:ly)?, current(?:ly)?, existing',
);

/** What the opening of a circular says of its subject and its purpose. */
export const purposesIn = (
  provisions: Provision[],
  { title, abbreviations, inPlainWords }: Setting,
): string[] =>
  provisions
    .slice(0, LONGEST_RECITAL)
    .filter(({ text }) => EXPLAINS.test(text) && !MAY_BE_AN_OLD_RULE.test(text))
    .map(({ text }) => inPlainWords(text))
    .filter(
      (text) =>
        isFit(text) &&
        !pointsBack(text) &&
        keywords(title).intersection(keywords(introduce(text, abbreviations))).size > 1,
    );
