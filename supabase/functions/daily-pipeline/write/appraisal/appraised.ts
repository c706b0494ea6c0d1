import type { PlainSentence } from '../story/sentences.ts';
import type { PlainStory } from '../story/story.ts';
import { type Appraisal, appraise } from './network.ts';
import { bearingOf, borrowingsOf, placeOf, releaseSettingOf } from './setting.ts';
import { DECIDES_POLICY, figuresIn, SETS_A_RATE } from './signs.ts';
import { PUFFERY, saysNothing, TRIVIA } from './waffle.ts';
import network from './weights.json' with { type: 'json' };
import { wordingFeaturesOf } from './wording.ts';

/** Each method takes the sentence or a shorter form of it, and sees it in its place in its release. */
export interface Sentence extends PlainSentence {
  featuresOf(form: string): string[];
  appraisalOf(form: string): Appraisal;
}

const OF_A_DECISION = { passable: 1, memorable: 1, central: 1, standsUnderTitle: 1 };
const OF_TRIVIA = { passable: 0, memorable: 0, explains: 0 };
const OF_PRAISE = { badlyWorded: 0.4 };
const SWEEPING = /^(?!.*exceptions).*\b(?:all|any|every|no|not)\b/i;

/** The network has seen only PIB releases, so a ruling's layout and a policy's own words outrank it. */
function knownOf(
  form: string,
  { isKey, isQualified, role }: PlainSentence,
  story: PlainStory,
): Partial<Appraisal> {
  if (story.points) return isKey ? OF_A_DECISION : { standsUnderTitle: 1 };
  if (story.release.source === 'rbi' && DECIDES_POLICY.test(form))
    return { ...OF_A_DECISION, standsAlone: 1, ...(SETS_A_RATE.test(form) && { opensWell: 1 }) };
  if (TRIVIA.test(form) || saysNothing(form, story.subjectWords)) return OF_TRIVIA;
  if (isQualified && SWEEPING.test(form)) return { ...OF_TRIVIA, standsUnderTitle: 0 };
  if (story.law && role === 'provisions') return { passable: 1, standsUnderTitle: 1 };
  return PUFFERY.test(form) && figuresIn(form) < 1 ? OF_PRAISE : {};
}

export function withAppraisals(story: PlainStory): Sentence[] {
  const setting = releaseSettingOf(story);
  return story.sentences.map((sentence) => {
    const place = placeOf(sentence, setting);
    const featuresOf = (form: string) => [
      ...new Set([
        ...place.features,
        ...wordingFeaturesOf(form),
        ...bearingOf(form, place),
        ...borrowingsOf(form, place),
      ]),
    ];
    const made = new Map<string, Appraisal>();
    const appraisalOf = (form: string) => {
      const appraisal = made.get(form) ?? {
        ...appraise(featuresOf(form), network),
        ...knownOf(form, sentence, story),
      };
      made.set(form, appraisal);
      return appraisal;
    };
    return { ...sentence, featuresOf, appraisalOf };
  });
}
