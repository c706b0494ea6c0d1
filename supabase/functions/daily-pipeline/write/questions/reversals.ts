import { anyOf, pattern } from '../text/patterns.ts';
import { type Blank, filled, gapAt, type Kind } from './blank.ts';

type Turn = [words: RegExp, opposite: string];

/** `next` is what must follow the words for their opposite to be believable. */
const turns = (list: string, next = ''): Turn[] =>
  list.split(/,\s+/).map((pair) => {
    const [words = '', opposite = ''] = pair.split('/');
    return [pattern()`(?<= )${words}(?=[ .]${next})`, opposite];
  });
const bothWays = (list: string) =>
  turns(`${list}, ${list.replace(/(\w[\w ]*)\/([\w ]+)/g, '$2/$1')}`);

/** The second of a pair, put in place of the first, makes a sentence false. */
const IN_ANY_FACT = [
  ...bothWays(`Central Sector Scheme/Centrally Sponsored Scheme, central sector scheme/centrally sponsored scheme, statutory body/constitutional body,
    is mandatory/is optional, is voluntary/is compulsory, prohibited/permitted`),
  ...turns(`shall not be/shall be, shall not apply/shall apply, shall not/may, need not/must, must not/may, may not/may, cannot/can, will not/will, will no longer/will still, ineligible/eligible,
    exempt from/subject to, exempted from/subject to, does not require/requires, free of cost/for a fee, irrespective of/depending on, decided to withdraw/decided to retain, has not/has, is required/is not required, are not covered/are covered`),
];

/** Outside a ruling, "must" and "may" need not mean a duty and a choice. */
const IN_A_RULE = [
  ...IN_ANY_FACT,
  ...turns('must/may choose to, shall/may choose to, may/must', '(?!not |be |have |still |also )'),
];

const LEGAL_STANDING = anyOf(
  'an?, entitled, bound, valid, liable, subject, applicable, required, empowered, necessary, sufficient, part, within, permissible, maintainable',
);
const IN_A_HOLDING = [
  ...IN_A_RULE,
  ...bothWays(`does not violate/violates, does not apply/applies, did not violate/violated, would not violate/would violate,
    unconstitutional/constitutionally valid, struck down/upheld, overruled/affirmed`),
  ...turns(
    'is not/is, are not/are, was not/was, were not/were, could not/could, does not have/has, do not have/have, has the power/has no power, have the power/have no power, is no absolute/is an absolute, upheld the constitutional validity of/struck down',
  ),
  ...turns('is/is not, are/are not', `${LEGAL_STANDING} `),
  ...turns('can/cannot'),
];

const DENIALS = [
  ...turns(
    'has been/has not been, have been/have not been, will/will not, must be/may optionally be, can/cannot, may be/must always be, should/should not, must/need not',
    '(?!not |no |also |now )',
  ),
  ...turns('is/is not, are/are not, was/was not', '(?:an?|the|being|\\w+ed) '),
  ...turns('has/has not, have/have not', '\\w+ed '),
  ...'provide cover include allow require enable support empower permit define mandate guarantee make aim seek fund'
    .split(' ')
    .flatMap((verb) => turns(`${verb}s/does not ${verb}`)),
];

/** How a judgment's summary reports what was decided. */
export const HOLDING =
  /^The (?:Supreme )?(?:Court|majority)\b(?:, [^,]*,)? (?:\w+ly |also |further )?(?:held|ruled|found|clarified|observed|noted|stated|declared|concluded|emphasi[sz]ed) that /;
/** Turning a word inside a condition or an aside may leave the statement true. */
const SIDE_CLAUSE =
  /\b(?:which|who|where|when|while|if|unless|whether|because|since|no|not|neither|only|that|although|though)\b|\(/i;
/** A reason or a consequence would contradict the turned words, and so show that they were turned. */
const BETRAYS_THE_TURN =
  /^Mere|_ (?:no|not|only|neither|also|now|(?:\w+ ){0,3}and)\b|_.*(?:;|\b(?:any|as (?:it|the)|because|since|hence|thus|therefore|but|merely|only|unless|and (?:is|are|was|were|can|cannot|must|does|shall|should))\b)/;

const MUDDLES_A_DENIAL = /_.*\b(?:if|unless|not?)\b/;

function turnIn(sentence: string, among: Turn[], kind: Kind): Blank | undefined {
  const [first] = among
    .flatMap(([words, opposite]) => {
      const found = words.exec(sentence);
      return found
        ? { ...gapAt(sentence, found.index, found[0], kind), wrongOptions: [opposite] }
        : [];
    })
    .sort((a, b) => a.before.length - b.before.length || b.answer.length - a.answer.length);
  if (!first) return undefined;
  const isUnsafe =
    SIDE_CLAUSE.test(first.before.replace(HOLDING, '').replace(/\([^()]*\)/g, '')) ||
    (kind === 'wording' ? BETRAYS_THE_TURN : MUDDLES_A_DENIAL).test(filled(first, '_'));
  return isUnsafe ? undefined : first;
}

const TURNS = { fact: IN_ANY_FACT, rule: IN_A_RULE, holding: IN_A_HOLDING };

/**
 * The word on which a statement turns, when it has no figure to change. Failing that, the verb at
 * which it can be denied, which is easy to guess. Failing that too, it can only be stated truly.
 */
export const reversalIn = (sentence: string, sort: keyof typeof TURNS): Blank =>
  turnIn(sentence, TURNS[sort], 'wording') ??
  turnIn(sentence, DENIALS, 'denial') ?? { ...gapAt(sentence, 0, '', 'denial'), wrongOptions: [] };

/** A bare "is not" gives itself away, so the sentence is then only stated truly. */
export const withoutDenial = <Some extends Blank>(blank: Some): Some =>
  blank.kind === 'denial' ? { ...blank, wrongOptions: [] } : blank;
