import { MONTH } from '../text/house-style.ts';
import { anyOf, pattern, wordsLike } from '../text/patterns.ts';
import { STATES } from '../text/places.ts';
import { keywords, shareIn } from '../text/words.ts';
import { KIND_WORD, kindOf } from './names.ts';

const OPENS_BY_POINTING = pattern()`^(?:[^,]{0,60}, |(?:By|To|With) [^,]*, )?${anyOf(`[Hh]e, [Ss]he, [Hh]is, [Hh]er, [Ii]ts?(?! (?:has been|is) (?:estimated|mandatory)), [Tt]hey, [Tt]heir`)}\b|^${anyOf(`That, Those, Both(?! sides| countries), Other, All other, Others, Another, Such, Each of, Here, Then, But, And, So(?! far), Yet,
  Corresponding, Beyond, In reality, Later, Earlier, Subsequently, Thereafter, Consequently, Together, Collectively, Instead, Conversely, Nevertheless, However, Provided, Explanation, Alternatively, Soon, (?:Of|Out of) (?:which|the total), First(?:ly)?(?=,), Second(?:ly)?(?=,), Third(?:ly)?(?=,), Finally, Lastly,
  For (?:example|instance|other|remaining), In (?:contrast|comparison|turn|response(?! to)), On the other hand, Of the total`)}\b`;
const POINTS_BACK =
  wordsLike(`(?<=^.{0,30})(?:among|of|for|to) them, since then, that (?:year|period|date|day|right|case),
  the (?:same(?! (?:period|month|quarter) (?:of|in|last)| (?:group|investor|client|borrower|entity))(?<!(?:shall|must) .{30,})|said|latter|former|remaining|residual|rest|balance(?! of| sheet)|present case),
  (?:during|in|over|for) the (?:corresponding |reporting )?(?:period|year|month|quarter|visit)(?! (?:of|from|to|in which|between|end|last|FY|\\d|${MONTH}))`);
const DEMONSTRATIVE =
  /\b(?:this(?! year| regard)|these|such(?! (?:as|that|of|\w+ as)\b| (?:\w+ ){1,2}who))\b(?= ?(\S* ?\S*))/gi;

/** Whether a sentence makes sense only straight after the one before it. */
export function leansOnPrevious(sentence: string): boolean {
  const pointsOutside = [...sentence.matchAll(DEMONSTRATIVE)].some(
    ({ 1: thing = '', index }) =>
      shareIn(keywords(thing), keywords(sentence.slice(0, index))) === 0,
  );
  return pointsOutside || OPENS_BY_POINTING.test(sentence) || POINTS_BACK.test(sentence);
}

const THING =
  anyOf(`projects, schemes, commission, council, board, body, authority, study, report, system, facility, plant, event, meeting,
  conference, workshop, exercise, MoU, framework, guidelines, amendments?, state, district, region, city, sector, company,
  institute, app, dashboard, cluster, technology, process, list, cooperation, building, headquarters, review, ship, partnership, collaboration, component, sides, leaders, countries`);
const UNNAMED = pattern(
  'gi',
)`\b(?:the|both) (?:(?:proposed|new|revised|amended|approved|pilot|two|\w+-(?:day|month|year)) )?(${KIND_WORD}|${THING})\b(?! (?:of|on|in|that|which)\b| \w+ed (?:by|under|in)\b| \(| [Gg]overnments|[/-])`;
const DESCRIBES_NEXT_NOUN =
  /^the (?:policy|project|state|technology|district|city) (?:repo|rate|stance|corridor|level|cost|budget)/i;
const CONTINUES_AS_NAME = /^ (?:for )?[A-Z\d]/;

/** The things that a sentence speaks of without naming them, as in "the project". */
export function unnamedIn(sentence: string): string[] {
  return [...sentence.matchAll(UNNAMED)].flatMap(({ 0: phrase, 1: noun = '', index }) => {
    const earlier = sentence.slice(0, index).toLowerCase().match(/\w+/g) ?? [];
    const isIntroduced =
      (noun.toLowerCase() === 'state' && STATES.some((state) => sentence.includes(state))) ||
      earlier.some((word) => (kindOf(word) ?? word) === (kindOf(noun) ?? noun.toLowerCase()));
    return isIntroduced ||
      DESCRIBES_NEXT_NOUN.test(sentence.slice(index)) ||
      CONTINUES_AS_NAME.test(sentence.slice(index + phrase.length))
      ? []
      : [noun.toLowerCase()];
  });
}
