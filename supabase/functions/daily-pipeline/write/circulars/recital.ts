import { wordsLike } from '../text/patterns.ts';
import { pointsBack } from '../rulings/points.ts';
import { keywords } from '../text/words.ts';
import { isFit } from './formalities.ts';
import type { Setting } from './rules.ts';
import type { Provision } from './provisions.ts';
import { FIGURE } from './worth.ts';

export const LONGEST_RECITAL = 15;

/** Where a circular turns from how things stood to what it lays down. */
const TURN =
  /\b(?:has(?: now)? been|is) (?:\w+ )?decided\b|\b(?:it|following) is (?:being |hereby )?(?:specified|stipulated|clarified|directed)\b|\bhereby\b.*\bissues\b|\bbe done away\b|\b(?:is|are) (?:being |hereby |thus )?(?:modified|revised|amended)\b|\b(?:stands?|shall be) (?:modified|revised|amended|substituted|replaced|inserted)\b.*:$/i;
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
const RECITES =
  /\b(?:states|stated|provides|specifies|stipulates|mandates|(?<!is |are )(?:mandated|specified|provided that the|stipulated)|was \w+ed|had been \w+ed),? that\b|^(?:At present|Presently|Currently|As per the (?:existing|current))\b/;

/** The place of the provision that turns to the new rules, or -1. A late decision does not make the rules before it old. */
export function turnIn(provisions: Provision[]): number {
  const turn = provisions.findIndex(({ text }) => TURN.test(text));
  return turn < Math.max(LONGEST_RECITAL, provisions.length / 3) ? turn : -1;
}

const AS_THINGS_STAND =
  /^(?:At present|Presently|Currently|(?:As per|Under) the (?:existing|current) [\w ]{3,30}), (?!.* (?:will|may|must) )|^Para.* Master Circular [^,]*?(?=allows )/;
const PAST_OF = new Map(
  Object.entries({ is: 'was', are: 'were', can: 'could', has: 'had', allows: 'the rules allowed' }),
);

/** The rule on its matter that a circular replaces, put in the past. */
export function formerRuleIn(
  provisions: Provision[],
  { matter, inPlainWords }: Setting,
): string | undefined {
  return provisions
    .slice(0, Math.max(0, turnIn(provisions)))
    .flatMap(({ text, provisos }) => (provisos.length > 0 ? [] : inPlainWords(text)))
    .filter((rule) => AS_THINGS_STAND.test(rule))
    .map((rule) =>
      rule
        .replace(AS_THINGS_STAND, 'Previously, ')
        .replace(/\w+/g, (word) => PAST_OF.get(word) ?? word),
    )
    .find(
      (rule) =>
        isFit(rule) && !pointsBack(rule) && keywords(rule).intersection(keywords(matter)).size > 1,
    );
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
