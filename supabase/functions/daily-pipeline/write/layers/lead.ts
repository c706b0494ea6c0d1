import { countWords } from '../../../_shared/study/layers.ts';
import type { Sentence, Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { clausesOf } from '../text/clauses.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { pattern } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';

const WORDS = { comfortable: 24, max: 68 };
const CANDIDATES = 4;
const NEARLY_AS_GOOD = 2.5;

/** A good opening says what happened, and needs nothing before it. */
function worthAsLead(form: string, sentence: Sentence): number {
  const { opensWell, central, standsUnderTitle, standsAlone, badlyWorded } =
    sentence.appraisalOf(form);
  return (
    Math.log(opensWell * central ** 2 * standsUnderTitle * Math.sqrt(standsAlone)) - 4 * badlyWorded
  );
}

const OWN_DATE = pattern()`(?<!\b(?:dated|by|till|launch on) )${FULL_DATE}`;
const UNDATED_EVENT =
  /\b(?:launched|approved|enacted|introduced|notified|established|constituted|started)\b(?!.*\d{4}\b(?<!Act, \d+))/;

/** A sentence with no date of its own gets a dateline, which must not make an old event look new. */
function dated(form: string, { date, month, house, title }: Story): string {
  if (OWN_DATE.test(form) || form.includes(month)) return form;
  if (house) return `${house} reply, ${date}: ${form}`;
  const isNews =
    title.startsWith('Cabinet') ||
    (headlineHasVerb(title) && !/\b(?:was|were|has|have)\b/.test(title));
  return `${!isNews && UNDATED_EVENT.test(form) ? 'Status on ' : ''}${date}: ${form}`;
}

/** The dated sentences that Read could open with, the best first. */
export function leadsOf(story: Story): { text: string; sentence: Sentence; worth: number }[] {
  const leads = story.sentences
    .filter((sentence) => !sentence.leansOnPrevious)
    .sort((a, b) => worthAsLead(b.text, b) - worthAsLead(a.text, a))
    .slice(0, CANDIDATES)
    .flatMap((sentence) =>
      [sentence.text, ...clausesOf(sentence.text)].flatMap(shorterForms).map((form) => {
        const spelled = introduce(form, story.abbreviations);
        const excess = Math.max(0, countWords(spelled) - WORDS.comfortable);
        const worth = worthAsLead(form, sentence) - 0.03 * excess;
        return { text: dated(spelled, story), sentence, worth };
      }),
    )
    .filter(({ text }) => countWords(text) <= WORDS.max)
    .sort((a, b) => b.worth - a.worth);
  return leads.filter(({ worth }) => worth >= (leads[0]?.worth ?? 0) - NEARLY_AS_GOOD);
}
