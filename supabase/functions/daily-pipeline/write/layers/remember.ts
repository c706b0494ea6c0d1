import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import { isSameName, namesIn, PROPER_NAME } from '../story/names.ts';
import type { Sentence, Story } from '../story/story.ts';
import { abbreviate, introduce } from '../text/abbreviations.ts';
import { clausesOf } from '../text/clauses.ts';
import { shorterForms } from '../text/shorten.ts';
import { keywords, shareIn } from '../text/words.ts';
import { asFact } from './fact.ts';
import { gistOf, repeats } from './gist.ts';
import type { Read } from './read.ts';
import { withShortForms } from './second-mention.ts';
import { waffleIn } from './waffle.ts';
import {
  figuresIn,
  isGenerality,
  isProvision,
  saysNothing,
  substanceIn,
  worthOf,
} from './worth.ts';

export const FACT_WORDS = { min: 7, comfortable: 18, long: 27, max: 35, asLastResort: 44 };
const WORTH = { least: 0, ofAnExtraFact: 1.4, ofANumeral: 1.6 };

/** A fact needs a figure, or else a decision, a rule or a name. */
function isWorthDrilling(form: string, sentence: Sentence, story: Story, read: Read): boolean {
  const [figures, waffle] = [figuresIn(form), waffleIn(form)];
  if (!sentence.isKey && saysNothing(form, story)) return false;
  if (!story.label && !sentence.role && isGenerality(form)) return false;
  if (figures > 0)
    return waffle <= Math.min(figures, 1) + (read.used.includes(sentence) ? 1.5 : 0.7);
  const isNamed = story.label !== undefined || PROPER_NAME.test(form);
  const particulars = substanceIn(form) + Number(isNamed) + Number(isProvision(form, sentence));
  return waffle < 0.3 + 0.45 * (particulars - Number(sentence.isSpoken));
}

const USES_OF_A_KNOWN_SHORT_FORM = 4;
/** The first fact says which ministry, and the rest need not. */
const MINISTRY_AS_DOER =
  /^(?:The )?(?:Ministry|Department) of (?:[A-Z(]\S* |and |& )*[A-Z(]\S*(?<!,)(?= (?:(?:has )?(?:launched|notified|issued|introduced|established|set up|developed|revised|signed)|is implementing) )/;

/** A fact spells out its names if it has room. If not, it shortens those that Read has taught, the most used first. */
function spelled(fact: string, { abbreviations, release, law }: Story, read: Read): string {
  let text = introduce(fact, abbreviations);
  if (countWords(text) <= FACT_WORDS.comfortable) return text;
  const longName =
    law &&
    namesIn(text, abbreviations).find(
      (name) => law.full.includes(name.kind) && isSameName(name, { ...name, text: law.full }),
    );
  if (longName)
    text = text.replace(longName.text.slice('the '.length), law.short.slice('the '.length));

  const byUse = [...abbreviations]
    .filter(([, name]) => text.includes(name))
    .map((entry) => ({ one: new Map([entry]), uses: release.text.split(entry[0]).length - 1 }))
    .sort((a, b) => b.uses - a.uses);
  for (const [at, { one, uses }] of byUse.entries()) {
    const room =
      at < 2 && uses >= USES_OF_A_KNOWN_SHORT_FORM ? FACT_WORDS.comfortable : FACT_WORDS.long;
    if (countWords(text) > room) text = withShortForms(abbreviate(text, one), one, read.text);
  }
  return text;
}

/** An aim is for Understand. */
const STATES_AN_AIM = /\b(?:aims? (?:to|at)|seeks to|is expected to)\b/;

const lengthCost = (words: number): number =>
  0.14 * Math.max(0, words - FACT_WORDS.comfortable) +
  0.3 * Math.max(0, Math.min(words, FACT_WORDS.max) - FACT_WORDS.long);

/** Weighs a fact, given the form of its sentence that it was made from. */
function weighed(text: string, form: string, sentence: Sentence, story: Story, read: Read) {
  const isLead = sentence === read.used[0] && !story.lead;
  const [words, hasNumeral] = [countWords(text), /\d/.test(text)];
  const figures = hasNumeral ? figuresIn(form) : 0;
  const isExact = figures > 0 || isProvision(form, sentence);
  const merit =
    worthOf(form, sentence, story) +
    0.4 * Math.min(3, figures) +
    0.6 * Number(read.used.includes(sentence)) +
    (isLead ? 1 + 3 * shareIn(keywords(story.title), keywords(form)) : 0);
  const worth = merit - lengthCost(words) - Number(!isExact && !isLead && STATES_AN_AIM.test(form));
  const longest = figures >= 1 && !story.citation ? FACT_WORDS.asLastResort : FACT_WORDS.max;
  return {
    text,
    form,
    sentence,
    isLead,
    isFit: words >= FACT_WORDS.min && words <= longest && merit >= WORTH.least,
    isExtra: isExact && hasNumeral && worth >= WORTH.ofAnExtraFact && words <= FACT_WORDS.long + 2,
    hasFigure: hasNumeral || figuresIn(form) > 0,
    isTooLong: words > FACT_WORDS.max,
    rank: worth + WORTH.ofANumeral * (Number(isExact) + Number(hasNumeral)),
    gist: gistOf(form, story.law?.full ?? story.matter),
  };
}

type Fact = ReturnType<typeof weighed>;

function candidatesFrom(sentence: Sentence, story: Story, read: Read): Fact[] {
  const isLong = countWords(sentence.text) > FACT_WORDS.comfortable;
  const doer = sentence === read.used[0] ? '$&' : 'The Government';
  return [sentence.text, ...(isLong ? clausesOf(sentence.text) : [])]
    .flatMap(shorterForms)
    .flatMap((form) => {
      const fact = isWorthDrilling(form, sentence, story, read) && asFact(form, sentence, story);
      if (!fact) return [];
      return weighed(
        spelled(fact.replace(MINISTRY_AS_DOER, doer), story, read),
        form,
        sentence,
        story,
        read,
      );
    })
    .filter(({ isFit }) => isFit);
}

/** Two clauses of a sentence are two facts, but neither goes with the whole. */
const overlaps = (a: Fact, b: Fact): boolean =>
  a.sentence === b.sentence
    ? [[a, b] as const, [b, a] as const].some(
        ([part, whole]) =>
          whole.form.includes(part.form.slice(-30, -1)) ||
          part.gist.numbers.isSubsetOf(whole.gist.numbers),
      )
    : repeats(a.gist, b.gist);

const placeOf = ({ isLead, sentence, form }: Fact): number =>
  (isLead ? -1 : sentence.place) + 0.5 * Number(sentence.text.endsWith(form.slice(-20)));

/** How many facts may lack a figure, and how many may run long. */
export interface Leeway {
  withoutFigure: number;
  tooLong: number;
}

/** Up to six short facts that each stand alone, the news first. */
export function writeRemember(story: Story, read: Read, leeway: Leeway): string[] {
  const candidates = story.sentences
    .filter((sentence) => !sentence.isBackground)
    .flatMap((sentence) => candidatesFrom(sentence, story, read))
    .sort((a, b) => b.rank - a.rank);

  const facts: Fact[] = [];
  for (const fact of candidates) {
    const taken = [...facts, fact];
    const isAllowed =
      taken.filter(({ hasFigure }) => !hasFigure).length <= leeway.withoutFigure &&
      taken.filter(({ isTooLong }) => isTooLong).length <= leeway.tooLong;
    const room = fact.isExtra ? REMEMBER_FACTS.max : REMEMBER_FACTS.min;
    if (isAllowed && facts.length < room && !facts.some((other) => overlaps(fact, other)))
      facts.push(fact);
  }
  return facts.sort((a, b) => placeOf(a) - placeOf(b)).map(({ text }) => text);
}
