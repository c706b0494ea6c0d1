import { FULL_DATE } from '../text/house-style.ts';
import { wordsLike } from '../text/patterns.ts';
import { capitalise, keywords } from '../text/words.ts';
import { isFit } from './formalities.ts';
import type { Provision } from './provisions.ts';
import { FIGURE } from './worth.ts';
import { aside, POINT_WORTH, pointsBack, type RulingPoint } from '../rulings/points.ts';

export const LONGEST_RECITAL = 15;

/** Where a circular turns from how things stood to what it lays down. */
const TURN =
  /\b(?:has(?: now)? been|is) (?:\w+ )?decided\b|\b(?:it|following) is (?:being |hereby )?(?:specified|stipulated|clarified|directed)\b|\bhereby\b.*\bissues\b|\b(?:is|are) (?:being |hereby |thus )?(?:modified|revised|amended)\b|\b(?:stands?|shall be) (?:modified|revised|amended|substituted|replaced|inserted)\b.*:$/i;
/** A circular recites the old rule in the present or past tense, and gives the new one as an order. */
const ORDERS = wordsLike(
  `shall, will, must, may, should, decided, stands?, now, henceforth, ha(?:s|ve) been (?:discontinued|withdrawn|extended|deferred),
  (?:is|are) (?:also |hereby |not |\\w+ly )?(?:advised|permitted|directed|mandated|exempt(?:ed)?|revised|modified|extended|withdrawn|raised|reduced)`,
  '',
);
const SIDE_CLAUSE =
  /\bas may\b|\bmay (?:arise|include|lead|lose|vary|occur|result)\b|(?<!ed )\b(?:that|which|whether) (?:\S+ ){0,3}?(?:will|may)\b/g;
/** Once the recital is over, these lay down a rule too. */
const ALSO_ORDERS = wordsLike(
  'can, cannot, would, means?, (?:is|are) (?:also |not )?(?:required|allowed|eligible)',
  '',
);
const IN_THE_PAST = wordsLike('was, were, had', '');
const SOUNDS_LIKE_A_RULE = wordsLike(
  'must, will, may, can, require\\w*, mandat\\w+, specifie[sd], provides, allow\\w+, permitted, current\\w*, present\\w*, existing',
);
const CONSULTATION = wordsLike(
  'represent\\w+, feedback, comments, consultation, draft, requests?, suggestions, discuss\\w+, deliberat\\w+, review\\w*, amend',
);
const RECITES =
  /\b(?:states|stated|provides|specifies|stipulates|mandates|(?<!is |are )(?:mandated|specified|provided that the|stipulated)|was \w+ed|had been \w+ed),? that\b|^(?:At present|Presently|Currently|As per the (?:existing|current))\b/;

/** The place of the provision that turns to the new rules, or -1. A late decision does not make the rules before it old. */
export function turnIn(provisions: Provision[]): number {
  const turn = provisions.findIndex(({ text }) => TURN.test(text));
  return turn < Math.max(LONGEST_RECITAL, provisions.length / 3) ? turn : -1;
}

export function laysDownARule(sentence: string, isAfterTheTurn: boolean): boolean {
  const statesOne =
    ALSO_ORDERS.test(sentence) || (FIGURE.test(sentence) && / (?:is|are) /.test(sentence));
  return (
    !RECITES.test(sentence) &&
    (ORDERS.test(sentence.replace(SIDE_CLAUSE, '')) ||
      (isAfterTheTurn && statesOne && !IN_THE_PAST.test(sentence)))
  );
}

const OLD_RULE_OPENING =
  /^(?:At present|Presently|Currently|(?:As per|Under) the (?:existing|current) [\w ]{3,30}), /;
const PAST_OF: Record<string, string> = {
  is: 'was',
  are: 'were',
  can: 'could',
  has: 'had',
  have: 'had',
  must: 'had to',
};

/** The rule that a circular replaces, put in the past. Undefined unless all its verbs can be. */
function asFormerRule(sentence: string): string | undefined {
  if (!OLD_RULE_OPENING.test(sentence) || / (?:will|may|must not) /.test(sentence))
    return undefined;
  const past = sentence.replace(
    /(?<!to |must )\b(?:is|are|can|has|have|must)\b/g,
    (verb) => PAST_OF[verb] ?? verb,
  );
  return past === sentence ? undefined : past.replace(OLD_RULE_OPENING, 'Previously, ');
}

/** What can be told of a circular's recital: the old rule in the past tense, a dated event, or the trouble that it mends. */
export function asBackground(sentence: string, title: string): RulingPoint[] {
  const former = asFormerRule(sentence);
  if (former) return isFit(former) ? [aside(former, POINT_WORTH.minor)] : [];
  const text = sentence
    .replace(/^.*\b(SEBI|the RBI) (?:ha[sd] )?issued (?=.* on \d+ \w+ \d{4}\.$)/, '$1 issued ')
    .replace(
      /^The provisions of the circular were to come in ?to/,
      'The rules were earlier to come into',
    );
  if (
    SOUNDS_LIKE_A_RULE.test(text) ||
    CONSULTATION.test(text) ||
    FIGURE.test(text) ||
    /\b(?:deferred|extended|amended)\b/.test(text) ||
    !isFit(text) ||
    pointsBack(text)
  )
    return [];
  if (/\b(?:was|were|issued)\b/.test(text) && FULL_DATE.test(text))
    return [{ forms: [capitalise(text)], worth: POINT_WORTH.minor }];
  return keywords(text).intersection(keywords(title)).size > 1 &&
    !/\bissue[sd]\b|\bSection \d|.{240}/.test(text)
    ? [aside(text, POINT_WORTH.minor / 2)]
    : [];
}
