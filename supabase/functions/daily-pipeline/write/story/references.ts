import { anyOf, pattern } from '../text/patterns.ts';
import { STATES } from '../text/places.ts';
import { KIND_WORD, kindOf } from './names.ts';

const OPENS_BY_POINTING = pattern()`^(?:[^,]{0,60}, )?${anyOf(`[Hh]e, [Ss]he, [Hh]is, [Hh]er, [Ii]ts?(?! (?:has been|is) (?:estimated|mandatory)), [Tt]hey, [Tt]heir`)}\b|^${anyOf(`That, Those, Both, Other, Others, Another, Such, Each of, Here, Then, But, And, So(?! far), Yet,
  Later, Earlier, Subsequently, Thereafter, Consequently, Together, Collectively, Instead, Conversely, Nevertheless, However, Provided, Explanation, Alternatively, Soon, (?:Of|Out of) (?:which|the total), First(?:ly)?(?=,), Second(?:ly)?(?=,), Third(?:ly)?(?=,), Finally, Lastly,
  As a result(?! of), For (?:example|instance|other), In (?:contrast|comparison|turn|response(?! to)), On the other hand, Of the total`)}\b`;
const POINTS_BACK = pattern(
  'i',
)`\b${anyOf(`this, these, such(?! as| that), (?:among|of|for|to) them, since then, the (?:same(?! (?:period|month|quarter) (?:of|in|last))|said|latter|former|remaining|rest|balance(?! of| sheet)),
  (?:during|in|over|for) the (?:corresponding |reporting )?(?:period|year|month|quarter|visit)(?! (?:of|from|to|between|end|last|FY|\\d|[A-Z]))(?= ?[a-z,.]), that (?:year|period|date|day|right|case),
  both (?:sides|countries|leaders|nations), the two (?:sides|countries|leaders|nations)`)}\b`;

/** Whether a sentence makes sense only straight after the one before it. */
export const leansOnPrevious = (sentence: string): boolean =>
  OPENS_BY_POINTING.test(sentence) || POINTS_BACK.test(sentence);

const UNNAMED = pattern(
  'gi',
)`\bthe (?:proposed |new |revised |amended )?(${KIND_WORD}|${anyOf(`projects?, schemes, committee, commission, council, board, authority, study, report, system, facility, plant, event, meeting, conference, summit, workshop, session,
  exercise, MoU, framework, guidelines, amendments?, state, district, region, city, sector, company, institute, app, technology, ship, partnership, collaboration, component`)})\b(?! (?:of|on|in|that|which)\b| \w+ed (?:by|under|in)\b| \(|-)`;
const CONTINUES_AS_NAME = /^ (?:for )?[A-Z\d]/;

/** The things that a sentence speaks of without naming them, as in "the project". */
export function unnamedIn(sentence: string): string[] {
  return [...sentence.matchAll(UNNAMED)].flatMap(({ 0: phrase, 1: noun = '', index }) => {
    const earlier = sentence.slice(0, index).toLowerCase().match(/\w+/g) ?? [];
    const isIntroduced =
      (noun.toLowerCase() === 'state' && STATES.some((state) => sentence.includes(state))) ||
      earlier.some((word) => (kindOf(word) ?? word) === (kindOf(noun) ?? noun.toLowerCase()));
    return isIntroduced || CONTINUES_AS_NAME.test(sentence.slice(index + phrase.length))
      ? []
      : [noun.toLowerCase()];
  });
}
