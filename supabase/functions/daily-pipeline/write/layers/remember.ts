import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import { PROPER_NAME } from '../story/names.ts';
import type { Sentence, Story } from '../story/story.ts';
import { abbreviate, introduce } from '../text/abbreviations.ts';
import { secondClause, shorterForms } from '../text/shorten.ts';
import { asFact } from './fact.ts';
import { gistOf, repeats } from './gist.ts';
import type { Read } from './read.ts';
import { figuresIn, substanceIn, waffleIn, worthOf } from './worth.ts';

export const FACT_WORDS = { min: 7, comfortable: 26, max: 35 };
const WORTH = { least: 1.5, ofAnExtraFact: 2.2 };

/** A fact needs a figure, or else a decision or rule about something with a name. */
function isWorthDrilling(form: string, sentence: Sentence, story: Story): boolean {
  const [figures, waffle] = [figuresIn(form), waffleIn(form)];
  if (figures > 0) return waffle <= Math.min(figures, 1) + 0.7;
  const isNamed = story.label !== undefined || PROPER_NAME.test(form);
  return !sentence.isSpoken && waffle < 0.45 * (substanceIn(form) + Number(isNamed));
}

function candidatesFrom(sentence: Sentence, story: Story, read: Read) {
  // Only the opening of Read is sure to be remembered, with the short forms that it explains.
  const explained = read.text.slice(0, 200);
  const isLong = countWords(sentence.text) > FACT_WORDS.max;
  const parts = [sentence.text, (isLong && secondClause(sentence.text)) || []].flat();
  return parts
    .flatMap((part) => shorterForms(part).map((form) => ({ part, form })))
    .flatMap(({ part, form }) => {
      const fact = asFact(form, sentence, story);
      const worth = worthOf(form, sentence, story);
      if (!fact || worth < WORTH.least || !isWorthDrilling(form, sentence, story)) return [];
      const brief = abbreviate(fact, story.abbreviations);
      const spellings = [
        sentence === read.used[0] ? fact : introduce(fact, story.abbreviations, explained),
        ...[explained, read.text].map((before) => introduce(brief, story.abbreviations, before)),
      ];
      const text = spellings.find(
        (spelled, at) =>
          countWords(spelled) <= (at === 0 ? FACT_WORDS.comfortable : FACT_WORDS.max),
      );
      if (!text || countWords(text) < FACT_WORDS.min) return [];
      const clumsiness =
        0.2 * Number(form !== sentence.text) +
        0.06 * Math.max(0, countWords(text) - FACT_WORDS.comfortable);
      const hasFigure = figuresIn(form) > 0 && (/\d/.test(form) || substanceIn(form) > 0);
      return [
        {
          text,
          part,
          place: sentence.place,
          hasFigure,
          gist: gistOf(form),
          worth: worth - clumsiness,
        },
      ];
    });
}

const exactness = ({ text, hasFigure }: { text: string; hasFigure: boolean }): number =>
  Number(hasFigure) + Number(/\d/.test(text));

/**
 * Up to six facts that each stand alone. Those with a figure, date or provision come first,
 * and `mostWithoutFigure` others may make up the four that a topic needs. A rule or holding has
 * its date in its label.
 */
export function writeRemember(story: Story, read: Read, mostWithoutFigure: number): string[] {
  const candidates = story.sentences
    .filter((sentence) => !sentence.isBackground)
    .flatMap((sentence) => candidatesFrom(sentence, story, read))
    .sort((a, b) => exactness(b) - exactness(a) || b.worth - a.worth);

  const facts: typeof candidates = [];
  for (const fact of candidates) {
    const allowance = Math.max(mostWithoutFigure, Number(fact.hasFigure));
    const isAllowed =
      /\d/.test(fact.text) || facts.filter(({ text }) => !/\d/.test(text)).length < allowance;
    const room =
      fact.hasFigure && fact.worth >= WORTH.ofAnExtraFact ? REMEMBER_FACTS.max : REMEMBER_FACTS.min;
    const isNew = facts.every(({ part, gist }) => part !== fact.part && !repeats(fact.gist, gist));
    if (isAllowed && isNew && facts.length < room) facts.push(fact);
  }
  return facts
    .sort((a, b) => a.place - b.place || b.part.length - a.part.length)
    .map(({ text }) => text);
}
