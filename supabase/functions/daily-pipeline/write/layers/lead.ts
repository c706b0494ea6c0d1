import { DAY_MS } from '../../../_shared/study/days.ts';
import { countWords } from '../../../_shared/study/layers.ts';
import { attributionOf } from '../story/press-release.ts';
import { unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { shorterForms } from '../text/shorten.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import { substanceIn, worthOf } from './worth.ts';

const WORDS = { comfortable: 42, max: 68 };
const CANDIDATES = 12;
const DAYS_STILL_NEWS = 7;

function hasDateOfTheNews(text: string, { date }: Story): boolean {
  const [stated = ''] = FULL_DATE.exec(text) ?? [];
  return (
    text.includes(date) ||
    Math.abs(Date.parse(stated) - Date.parse(date)) <= DAYS_STILL_NEWS * DAY_MS
  );
}

/** A good opening comes first in its release or dates the event, and needs nothing before it. */
function worthAsLead(form: string, sentence: Sentence, story: Story): number {
  const { opensParagraph, place } = sentence;
  const datesTheEvent = hasDateOfTheNews(form, story) && !/^As o[nf]/.test(form);
  const merits =
    2 * shareIn(keywords(story.title), keywords(introduce(form, story.abbreviations))) +
    (datesTheEvent ? 2 * (Number(opensParagraph) + substanceIn(form)) : 0) +
    2.2 * Number(opensParagraph && sentence === story.sentences[0]);
  const faults =
    Number(!opensParagraph) +
    0.04 * Math.min(place, 40) +
    (place > 1 ? 2 * unnamedIn(form).length + Number(/^The [a-z]/.test(form)) : 0);
  return worthOf(form, sentence, story) + merits - faults;
}

/** The dated sentences that Read could open with, the best first. */
export function leadsOf(story: Story): { text: string; sentence?: Sentence }[] {
  if (story.lead) return [{ text: story.lead }];
  const attribution = attributionOf(story.release);
  // The date is that of the saying, since what a sentence tells of may be much older.
  const attributed = (form: string) =>
    capitalise(form.replace(`As of ${story.month}, `, '')).replace(
      /(?:(?<=etc\.)|(?<!etc)\.([”"’]?))$/,
      (_, quote = '') => `${quote}, ${attribution(form)} on ${story.date}.`,
    );
  return story.sentences
    .slice(0, CANDIDATES)
    .filter((sentence) => !sentence.leansOnPrevious)
    .flatMap((sentence) =>
      shorterForms(sentence.text).map((form) => {
        const dated = hasDateOfTheNews(form, story) ? form : attributed(form);
        const text = introduce(dated, story.abbreviations);
        const excess = Math.max(0, countWords(text) - WORDS.comfortable);
        return { text, sentence, worth: worthAsLead(form, sentence, story) - 0.08 * excess };
      }),
    )
    .filter(({ text }) => countWords(text) <= WORDS.max)
    .sort((a, b) => b.worth - a.worth);
}
