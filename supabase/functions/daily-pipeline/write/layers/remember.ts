import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import { kindOf, namesIn } from '../story/names.ts';
import { leansOnPrevious, unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { abbreviate, introduce } from '../text/abbreviations.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { mentions, wordsLike } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import type { Read } from './read.ts';
import { figuresIn, gistOf, PUFFERY, repeats, worthOf } from './worth.ts';

const FACT_WORDS = { min: 7, comfortable: 26, max: 35 };
const LEAST_WORTH = 1.2;
const WORTH_AN_EXTRA_FACT = 3.6;

/** True on the day, but a fact is drilled for months. */
const GOES_STALE = wordsLike(
  `(?:last|next|current) (?:financial |fiscal )?(?:year|month|week), recently, soon`,
);

const RUNNING_TOTAL = /\d.*\bha(?:s|ve) been \w+|\bha(?:s|ve) (?:been )?(?:\w+ed|risen|grown) .*\d/;
const HEADLINE_FRAME =
  /^(?:(?:status|progress|implementation|impact|promotion|strengthening|objectives?|and) )+(?:of|under) (?:the )?/i;
const PROPER_NAME =
  /(?<!^)\b(?!Government|Ministry|State|Union|Central|Department)[A-Z][a-z]+ [A-Z]|\b(?!UTs?\b|FY|USD?\b)[A-Z]{3}|\bIndia/;

export const isShortEnough = (fact: string): boolean => countWords(fact) <= FACT_WORDS.max;

/** What to put before a sentence so that it names its subject: nothing, a name, or null if unsure. */
function labelFor(
  form: string,
  { scheme, opensParagraph, isListItem }: Sentence,
  story: Story,
): string | null {
  const subject = keywords(story.label ?? story.title);
  const shared = shareIn(subject, keywords(form)) * subject.size;
  if (story.label) return shared >= subject.size / 2 ? '' : story.label;

  const unnamed = unnamedIn(form);
  const isNamed = namesIn(form, story.abbreviations).length > 0;
  const isOnSubject =
    shared >= (scheme === undefined && (opensParagraph || PROPER_NAME.test(form)) ? 1 : 2);
  if (unnamed.length === 0 && (isNamed || isOnSubject || /^India\b/.test(form))) return '';
  if (scheme !== undefined)
    return scheme && unnamed.every((noun) => kindOf(noun) === 'Scheme')
      ? scheme.text.replace(/^the /, '')
      : null;
  if (unnamed.length === 0 && !isListItem && (shared >= 1 || PROPER_NAME.test(form))) return '';

  const matter = story.title.replace(HEADLINE_FRAME, '');
  const fitsTitle =
    unnamed.length > 0
      ? unnamed.every((noun) => mentions(matter, noun))
      : opensParagraph && !isListItem;
  return fitsTitle && countWords(matter) <= 9 && (unnamed.length > 0 || !headlineHasVerb(matter))
    ? matter
    : null;
}

/** A sentence with the subject and the date that it needs to be true by itself, months later. */
function selfContained(form: string, sentence: Sentence, story: Story): string | undefined {
  const leans =
    sentence.leansOnPrevious && !(leansOnPrevious(sentence.text) && !leansOnPrevious(form));
  const label = leans || GOES_STALE.test(form) ? null : labelFor(form, sentence, story);
  if (label === null) return undefined;
  const isUndated = RUNNING_TOTAL.test(form) && !/\b(?:19|20)\d\d\b/.test(form) && !story.lead;
  const dated = isUndated ? form.replace(/\.$/, ` (as of ${story.month}).`) : form;
  return label ? `${capitalise(label)}: ${dated}` : dated;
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
        if (
          words < FACT_WORDS.min ||
          words > FACT_WORDS.max ||
          worth < LEAST_WORTH ||
          (PUFFERY.test(form) && figuresIn(form) < 1)
        )
          return [];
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
