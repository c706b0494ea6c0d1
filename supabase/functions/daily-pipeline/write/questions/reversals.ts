import { type Blank, gapAt } from './blank.ts';

const pairsOf = (list: string) => list.split(/,\s+/).map((pair) => pair.split('/'));
const bothWays = (list: string) => pairsOf(list).flatMap((pair) => [pair, pair.toReversed()]);

/** The second of a pair, put in place of the first, makes a sentence false and leaves it believable. */
const IN_ANY_FACT = [
  ...bothWays(`Central Sector Scheme/Centrally Sponsored Scheme, central sector scheme/centrally sponsored scheme, statutory body/constitutional body,
    mandatory/optional, voluntary/compulsory, ineligible/eligible, need not/must, prohibited/permitted, cannot/can`),
  ...pairsOf(`shall not be/shall be, shall not apply/shall apply, shall not/may, must not/may, exempt from/subject to, exempted from/subject to,
    shall require/shall not require, shall also apply/shall not apply, will not/will, does not require/requires, free of cost/for a fee, irrespective of/depending on`),
].filter(([word]) => word !== 'can' && word !== 'eligible');

const IN_A_HOLDING = [
  ...IN_ANY_FACT,
  ...bothWays(`is not/is, are not/are, was not/was, were not/were, should not/should, could not/could, does not violate/violates, does not apply/applies,
    did not violate/violated, would not violate/would violate, does not have/has, do not have/have, unconstitutional/constitutionally valid, struck down/upheld, overruled/affirmed`),
  ...pairsOf('can/cannot, has the power/has no power, have the power/have no power'),
].filter(([word]) => word !== 'has' && word !== 'have');

/** How a judgment's summary reports what was decided. */
export const HOLDING =
  /^The (?:Supreme )?(?:Court|majority)\b(?:, [^,]*,)? (?:\w+ly |also |further )?(?:held|ruled|found|clarified|observed|noted|stated|declared|concluded|emphasi[sz]ed) that /;
const VERDICT = /^The (?:Supreme )?(?:Court|majority)\b/;
/** Turning a word inside a condition or an aside may leave the statement true. */
const SIDE_CLAUSE =
  /\b(?:which|who|where|when|while|if|unless|whether|because|since|no|not|neither|only|that|although|though)\b|\(/i;
/** A reason or a consequence would contradict the turned words, and so show that they were turned. */
const BETRAYS_THE_TURN =
  /^ (?:no|not|only|neither|also|now|(?:\w+ ){1,3}and)\b|\bany\b|\b(?:as (?:it|the)|because|since|hence|thus|therefore|but|merely|unless|and (?:is|are|was|were|can|cannot|must|does|shall|should))\b|;/;

/** The word on which a rule or a holding turns, for a statement that has no figure to change. */
export function reversalIn(sentence: string): Blank | undefined {
  const [first] = (VERDICT.test(sentence) ? IN_A_HOLDING : IN_ANY_FACT)
    .filter(([words]) => sentence.includes(` ${words} `))
    .map(([words = '', opposite = '']) => ({
      ...gapAt(sentence, sentence.indexOf(` ${words} `) + 1, words, 'wording'),
      wrongOptions: [opposite],
    }))
    .sort((a, b) => a.before.length - b.before.length || b.answer.length - a.answer.length);
  if (!first) return undefined;
  const isUnsafe =
    SIDE_CLAUSE.test(first.before.replace(HOLDING, '').replace(/\([^()]*\)/g, '')) ||
    BETRAYS_THE_TURN.test(first.after);
  return isUnsafe ? undefined : first;
}
