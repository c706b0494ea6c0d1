import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import { namesIn } from '../story/names.ts';
import { leansOnPrevious, unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { abbreviate, introduce } from '../text/abbreviations.ts';
import { wordsLike } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import type { Read } from './read.ts';
import { figuresIn, gistOf, PUFFERY, repeats, worthOf } from './worth.ts';

const FACT_WORDS = { min: 7, comfortable: 26, max: 35 };
const LEAST_WORTH = 1.2;
const WORTH_AN_EXTRA_FACT = 4.2;

/** True on the day, but a fact is drilled for months. */
const GOES_STALE = wordsLike(
  `(?:last|next|current) (?:financial |fiscal )?(?:year|month|week), recently, soon`,
);

function namesItsSubject(form: string, sentence: Sentence, story: Story): boolean {
  if (unnamedIn(form).length > 0) return false;
  if (namesIn(form, story.abbreviations).length > 0) return true;
  const [title, words] = [keywords(story.title), keywords(form)];
  const shared = shareIn(title, words) * title.size;
  return shared >= Math.min(2, title.size) || (shared >= 1 && sentence.about === undefined);
}

/** The fact as it stands, or under the name of what it is about. Undefined when that is unsure. */
function selfContained(form: string, sentence: Sentence, story: Story): string | undefined {
  if (leansOnPrevious(form) || GOES_STALE.test(form) || PUFFERY.test(form)) return undefined;
  if (story.label)
    return shareIn(keywords(story.label), keywords(form)) >= 0.5 ? form : `${story.label}: ${form}`;
  if (namesItsSubject(form, sentence, story)) return form;
  if (sentence.about === null) return undefined;
  const label = sentence.about?.text.replace(/^the /, '') ?? story.title;
  return `${capitalise(label)}: ${form}`;
}

/** Four to six facts that each stand alone, those with a figure, date or provision first. */
export function writeRemember(story: Story, read: Read): string[] {
  const candidates = story.sentences
    .filter((sentence) => !sentence.isBackground)
    .flatMap((sentence) =>
      shorterForms(sentence.text).flatMap((form) => {
        const fact = selfContained(form, sentence, story);
        if (!fact) return [];
        const text = introduce(
          abbreviate(fact, story.abbreviations),
          story.abbreviations,
          read.text,
        );
        const words = countWords(text);
        const worth = worthOf(form, sentence, story);
        if (words < FACT_WORDS.min || words > FACT_WORDS.max || worth < LEAST_WORTH) return [];
        const undated = form.replace(story.date, '');
        const specificity = (/\d/.test(form) ? 1.5 : 0) + (figuresIn(undated) > 0 ? 1 : 0);
        const clumsiness =
          (fact === form ? 0 : 0.7) +
          (form === sentence.text ? 0 : 0.2) +
          0.06 * Math.max(0, words - FACT_WORDS.comfortable);
        return [{ text, sentence, gist: gistOf(form), worth: worth + specificity - clumsiness }];
      }),
    )
    .sort((a, b) => Number(/\d/.test(b.text)) - Number(/\d/.test(a.text)) || b.worth - a.worth);

  const facts: typeof candidates = [];
  for (const fact of candidates) {
    const isNeeded = facts.length < REMEMBER_FACTS.min;
    const isWelcome =
      facts.length < REMEMBER_FACTS.max &&
      fact.worth >= WORTH_AN_EXTRA_FACT &&
      /\d/.test(fact.text);
    const isNew = facts.every(
      ({ sentence, gist }) => sentence !== fact.sentence && !repeats(fact.gist, gist),
    );
    if (isNew && (isNeeded || isWelcome)) facts.push(fact);
  }
  return facts.sort((a, b) => a.sentence.place - b.sentence.place).map(({ text }) => text);
}
