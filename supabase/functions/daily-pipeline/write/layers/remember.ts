import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import type { Sentence, Story } from '../story/story.ts';
import { clausesOf } from '../text/clauses.ts';
import { shorterForms } from '../text/shorten.ts';
import { asFact } from './fact.ts';
import { gistOf, repeats } from './gist.ts';
import type { Read } from './read.ts';
import { spelled } from './spelling.ts';

export const FACT_WORDS = { min: 7, comfortable: 18, long: 27, max: 35, asLastResort: 44 };
const WORTH = { ofAnExtraFact: -0.1, ofANumeral: 0.4, ofASpare: -0.4 };

/** The first fact says which ministry, and the rest need not. */
const MINISTRY_AS_DOER =
  /^(?:The )?(?:Ministry|Department) of (?:[A-Z(]\S* |and |& )*[A-Z(]\S*(?<!,)(?= (?:(?:has )?(?:launched|notified|issued|introduced|established|set up|developed|revised|signed)|is implementing) )/;

const lengthCost = (words: number): number =>
  0.015 * Math.max(0, words - FACT_WORDS.comfortable) +
  0.03 * Math.max(0, Math.min(words, FACT_WORDS.max) - FACT_WORDS.long);

/** Weighs a fact, given the form of its sentence that it was made from. */
function weighed(text: string, form: string, sentence: Sentence, story: Story, read: Read) {
  const { passable, memorable, central, standsUnderTitle, badlyWorded } =
    sentence.appraisalOf(form);
  const [words, hasFigure] = [countWords(text), /\d/.test(text)];
  // Figures that are spoken are less exact than those that are filed.
  const risks =
    0.3 * Number(sentence.isSpoken) +
    2 * (1 - passable) +
    3 * (1 - standsUnderTitle) +
    2 * badlyWorded;
  const worth = memorable + central - risks - lengthCost(words);
  const rank = worth + WORTH.ofANumeral * (Number(/\d/.test(form)) + Number(hasFigure));
  const isTooLong = words > FACT_WORDS.max;
  return {
    text,
    form,
    sentence,
    worth,
    hasFigure,
    isLead: sentence === read.used[0],
    isFit:
      words >= FACT_WORDS.min &&
      words <= FACT_WORDS[/\d/.test(form) && memorable >= 0.7 ? 'asLastResort' : 'max'],
    isTooLong,
    // A long fact gives way to any sound short one, but not to a weak one.
    rank: isTooLong ? rank / 10 : rank,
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
      const fact = asFact(form, sentence, story);
      if (!fact) return [];
      return weighed(
        spelled(fact.replace(MINISTRY_AS_DOER, doer), story, read.text, FACT_WORDS),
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

export interface Leeway {
  /** How many facts may lack a figure, and how many may run long. */
  withoutFigure: number;
  tooLong: number;
  /** Below zero, a fact is likelier to be cut by an editor than to be asked in an exam. */
  leastWorth: number;
  /** How many standing facts from the glossary may make up the number. */
  spares: number;
}

/** A weak fact leaves the last place to a spare. */
function roomFor({ worth, hasFigure, isTooLong }: Fact): number {
  if (isTooLong) return REMEMBER_FACTS.min;
  if (hasFigure && worth >= WORTH.ofAnExtraFact) return REMEMBER_FACTS.max;
  return REMEMBER_FACTS.min - Number(worth < WORTH.ofASpare);
}

/** Up to six short facts that each stand alone, the news first. */
export function writeRemember(story: Story, read: Read, leeway: Leeway): string[] {
  const candidates = story.sentences
    .flatMap((sentence) => candidatesFrom(sentence, story, read))
    .sort((a, b) => b.rank - a.rank);

  const facts: Fact[] = [];
  for (const fact of candidates) {
    const taken = [...facts, fact];
    const isAllowed =
      fact.worth >= leeway.leastWorth &&
      taken.filter(({ hasFigure }) => !hasFigure).length <= leeway.withoutFigure &&
      taken.filter(({ isTooLong }) => isTooLong).length <= leeway.tooLong;
    if (isAllowed && facts.length < roomFor(fact) && !facts.some((other) => overlaps(fact, other)))
      facts.push(fact);
  }
  return facts.sort((a, b) => placeOf(a) - placeOf(b)).map(({ text }) => text);
}
