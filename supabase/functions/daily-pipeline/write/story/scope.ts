import { anyOf, pattern } from '../text/patterns.ts';
import { STATES } from '../text/places.ts';
import { keywords } from '../text/words.ts';
import type { Context } from './context.ts';
import { PROPER_NAME } from './names.ts';

const STATE = pattern('g')`\b${anyOf(STATES.join(', '))}\b`;
const WHOLE_COUNTRY = /\b(?:India|country|national(?:ly)?|nationwide|States)\b/;
const PAST_STATISTIC =
  /(?<!ha(?:s|ve) (?:\w+ )?)\b(?:stood|rose|grew|fell|increased|declined|climbed|reached|crossed|exceeded|totalled|numbered|amounted|remained \w+ at)\b.{0,35}\d/;
const FORECAST =
  /(?<!\b(?:cost|potential|investment|outlay|reserves?|capacity)\b.*) (?:is|are) (?:estimated|projected|budgeted) (?:at|to (?:grow|be|rise))\b.{0,12}\d/;
const OWN_PERIOD =
  /\b(?:in|during|for|by|to|on|of|till|until|from|between) (?:\S+ ){0,3}\(?(?:FY ?)?(?:19|20)\d\d\b(?! (?:figure|level|base))|\bFY ?\d\d/i;

const SPAN_OR_WHOLE =
  /\b[Oo]ut of the [\d₹]|\b(?:[Dd]uring|[Ii]n|[Oo]ver) the (?:last|past|current)\b|^During /;

const hasPlace = (text: string): boolean => text.search(STATE) >= 0 || WHOLE_COUNTRY.test(text);

/** "Exports rose to 90 tonnes" is true only of some period. */
export const lacksItsPeriod = (text: string): boolean =>
  (PAST_STATISTIC.test(text) && !OWN_PERIOD.test(text)) ||
  (FORECAST.test(text) && !/\b20\d\d\b/.test(text));

/** Each way in which a figure may hold only within limits that were set before it. */
const BORROWINGS: Record<string, (sentence: string, context: Context) => boolean> = {
  place: (sentence, { before, read, title }) => {
    // A release on one State stays there from paragraph to paragraph.
    const lastPlace = title.match(STATE) && read.find(({ text }) => hasPlace(text))?.text;
    const states = new Set([...before, lastPlace].join(' ').match(STATE)).size;
    return states > 0 && states <= 3 && !hasPlace(sentence);
  },
  period: (sentence, { before }) => {
    const isPast =
      /\b(?:was|were|recorded|registered|won|participated)\b/.test(sentence) &&
      !/\bha(?:s|ve)\b/.test(sentence);
    const needsOne = lacksItsPeriod(sentence) || (isPast && !OWN_PERIOD.test(sentence));
    return needsOne && OWN_PERIOD.test(before.join(' '));
  },
  spanOrWhole: (sentence, { before }) =>
    SPAN_OR_WHOLE.test(before.at(-1) ?? '') &&
    !SPAN_OR_WHOLE.test(sentence) &&
    /^(?!.*\b20\d\d\b).*\bha(?:s|ve) been\b/.test(sentence),
  heading: (sentence, { heading, before, read }) =>
    /: ?$/.test(heading) &&
    keywords(heading).size <= 3 &&
    !/key|progress|achievements|status|highlights|features|benefits|impact|background/i.test(
      heading,
    ) &&
    read.slice(0, before.length).every(({ names }) => names.length === 0) &&
    !PROPER_NAME.test(sentence) &&
    !/^The [Ss]cheme/.test(sentence) &&
    !/\b(?:shall|must)\b/.test(sentence) &&
    keywords(heading).isDisjointFrom(keywords(sentence)),
  goods: (sentence, { before }) =>
    before.length > 0 && /^(?:Exports|Imports|Production|Sales) (?!of )/.test(sentence),
  revision: (sentence) => /inflation.* revised from/.test(sentence) && !OWN_PERIOD.test(sentence),
  peers: (sentence) =>
    /\bthe (?:highest|largest) (?:share|benefit)\b(?!.*\b(?:among|in|of the)\b)/.test(sentence),
  index: (sentence) =>
    /['’]s rank(?:ing)?\b(?! (?:in|on|among) [A-Za-z])/.test(sentence) &&
    !/Index|Report/.test(sentence),
};

export const borrowsScope = (sentence: string, context: Context): boolean =>
  /\d/.test(sentence) && Object.values(BORROWINGS).some((borrows) => borrows(sentence, context));
