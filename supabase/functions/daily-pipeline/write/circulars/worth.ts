import { countWords } from '../../../_shared/study/layers.ts';
import { type Abbreviations, introduce } from '../text/abbreviations.ts';
import { MONTH } from '../text/house-style.ts';
import { anyOf, countMatches, pattern, wordsLike } from '../text/patterns.ts';
import { keywords } from '../text/words.ts';

const NUMBER = anyOf(
  '\\d+, one, two, three, four, five, six, seven, eight, nine, ten, twelve, \\w+teen, (?:twen|thir|for|fif|six|nine)ty, hundred',
);
const AMOUNT = pattern()`(?:₹|\$|USD )(?:\d|${NUMBER})|\d%|\bper ?cent\b|basis points|\d(?::1| times)\b`;
const PERIOD = pattern()`\b${NUMBER}[ -](?:\w+ )?(?:minute|hour|day|week|month|year|hectare)s?\b|\b(?:once|twice) (?:a|in|every)\b|\b(?:same|next) (?:\w+ )?day\b|\b(?:a fortnight|quarterly|half-yearly|annually|perpetual)\b(?! report| [a-z]+s\b(?<!basis))|\d ?(?:[ap]\.?m\b|[AP]M)|\bT ?\+ ?\d|\b(?:at least|more than|up to|maximum of|minimum of) ${NUMBER}\b`;
export const FIGURE = pattern()`${AMOUNT}|${PERIOD}`;

export const DEFINES =
  /^[“‘"][^”’"]+[”’"](?: \(\w+\))? (?:will )?(?:mean|include|refer)|^(?:\S+ ){1,9}means\b|purpose of the directions/;

const FORBIDS_OR_ALLOWS =
  wordsLike(`(?:must|will|need|is|are) not, cannot, ^No, only, exempt\\w*, permitted, allow(?:ed)?, may(?! be), prohibited, mandatory, prior approval, free of,
    withdrawn?, discontinued, deferred, extend(?:ed)?, now, do(?:ne)? away`);

/** What makes a rule worth learning, and what marks it as office routine. */
const SIGNS: [sign: RegExp, weight: number][] = [
  [AMOUNT, 1],
  [FIGURE, 2.5],
  [pattern()`\d ${MONTH}|\b(?:must|will|may) now\b`, 1.3],
  [
    wordsLike(
      'exceed\\w*, minimum, maximum, at least, up to, more than, ceiling, cap(?:ped)?, limited to, risk weights?, threshold, lock-in, (?:and|or) (?:above|more), lower of',
    ),
    1,
  ],
  [FORBIDS_OR_ALLOWS, 1],
  [/^(?:If|Where|While)\b/, -0.7],
  // Good practice that every rulebook asks for, and no examiner does.
  [
    wordsLike(`appropriate(?:ly)?, suitabl[ey], adequate(?:ly)?, effective(?:ly)?, robust, proper, necessary, relevant, guided by, put in place, polic(?:y|ies), endeavour, strive, scrupulously, meticulously, comply with the, in compliance with, encouraged,
    the specified, (?:Board|Committee)\\)? must (?:review|examine|oversee), wherever, as far as possible, selectively, also examine, as (?:may be )?(?:specified|prescribed), existing (?:\\w+ )?(?:guidelines|instructions|regulations), etc`),
    -1.5,
  ],
  [
    wordsLike(
      `submit\\w*, attend, invited, furnish\\w*, forward\\w*, formats?, Form, Department, Regional Offices?, e-?mail, portal, websites?, letter, declaration, records, operat\\w+ guidelines, SOP`,
    ),
    -1.2,
  ],
  [DEFINES, -5],
];
const COMFORTABLE_WORDS = 28;

/** How much an examiner would care for a rule, from its words alone. See `POINT_WORTH`. */
export function worthOfRule(rule: string, subject: string, abbreviations: Abbreviations): number {
  const shared = keywords(subject).intersection(keywords(introduce(rule, abbreviations))).size;
  // A deadline for a routine filing is still a deadline, and a ban a ban.
  const harm = FIGURE.test(rule) || /\b(?:must not|only)\b/.test(rule) ? 0.5 : 1;
  return (
    SIGNS.reduce(
      (sum, [sign, weight]) =>
        sum + Number(sign.test(rule)) * (weight < 0 ? weight * harm : weight),
      0,
    ) +
    0.5 * Math.min(3, shared) -
    Number(shared === 0 && harm === 1) -
    0.15 * countMatches(rule, /\//) -
    0.05 * Math.max(0, countWords(rule) - COMFORTABLE_WORDS)
  );
}
