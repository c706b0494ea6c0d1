import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import { PROPER_NAME } from '../story/names.ts';
import type { Sentence, Story } from '../story/story.ts';
import { abbreviate, introduce } from '../text/abbreviations.ts';
import { clausesOf } from '../text/clauses.ts';
import { shorterForms } from '../text/shorten.ts';
import { asFact } from './fact.ts';
import { gistOf, repeats } from './gist.ts';
import type { Read } from './read.ts';
import { withShortForms } from './second-mention.ts';
import { waffleIn } from './waffle.ts';
import { figuresIn, isGenerality, saysNothing, substanceIn, worthOf } from './worth.ts';

export const FACT_WORDS = { min: 7, comfortable: 18, long: 27, max: 35 };
const WORTH = { least: 0, ofAnExtraFact: 1.4, ofTheLead: 2, ofBeingRead: 0.6, ofANumeral: 1.3 };

/** A fact needs a figure, or else a decision, a rule or a name. */
function isWorthDrilling(form: string, sentence: Sentence, story: Story): boolean {
  const [figures, waffle] = [figuresIn(form), waffleIn(form)];
  if (!sentence.isKey && saysNothing(form, story)) return false;
  if (figures > 0) return waffle <= Math.min(figures, 1) + 0.7;
  if (!story.label && !sentence.role && isGenerality(form)) return false;
  const isNamed = story.label !== undefined || PROPER_NAME.test(form);
  const particulars = substanceIn(form) + Number(isNamed) + Number(sentence.role === 'provisions');
  return waffle < 0.3 + 0.45 * (particulars - Number(sentence.isSpoken));
}

/** The first fact says which ministry, and the rest need not. */
const MINISTRY_AS_DOER =
  /^(?:The )?(?:Ministry|Department) of (?:[A-Z(]\S* |and |& )*[A-Z(]\S*(?<!,)(?= (?:has |provides |launched |is implementing ))/;
const USES_OF_A_KNOWN_SHORT_FORM = 4;

/** A fact spells out its names if it has room. If not, it uses the short forms that Read has taught and the release relies on. */
function spelled(fact: string, { abbreviations, release, law }: Story, read: Read): string {
  const full = introduce(fact, abbreviations);
  if (countWords(full) <= FACT_WORDS.comfortable) return full;
  const known = new Map(
    [...abbreviations].filter(
      ([short]) =>
        countWords(full) > FACT_WORDS.long ||
        release.text.split(short).length > USES_OF_A_KNOWN_SHORT_FORM,
    ),
  );
  const brief = withShortForms(abbreviate(full, known), known, read.text);
  return law ? brief.replace(law.full.slice(4), law.short.slice(4)) : brief;
}

function candidatesFrom(sentence: Sentence, story: Story, read: Read) {
  const isLead = sentence === read.used[0] && !story.lead;
  const isLong = countWords(sentence.text) > FACT_WORDS.comfortable;
  return [sentence.text, ...(isLong ? clausesOf(sentence.text) : [])]
    .flatMap((part) => shorterForms(part).map((form) => ({ part, form })))
    .flatMap(({ part, form }) => {
      const fact = isWorthDrilling(form, sentence, story) && asFact(form, sentence, story);
      if (!fact) return [];
      const text = spelled(
        isLead ? fact : fact.replace(MINISTRY_AS_DOER, 'The Government'),
        story,
        read,
      );
      const words = countWords(text);
      const hasFigure = figuresIn(form) > 0 && /\d/.test(text);
      const merit =
        worthOf(form, sentence, story) +
        WORTH.ofTheLead * Number(isLead) +
        WORTH.ofBeingRead * Number(read.used.includes(sentence));
      if (words < FACT_WORDS.min || words > FACT_WORDS.max || merit < WORTH.least) return [];
      const worth =
        merit -
        0.1 * Math.max(0, words - FACT_WORDS.comfortable) -
        0.2 * Math.max(0, words - FACT_WORDS.long);
      const rank = worth + WORTH.ofANumeral * (Number(hasFigure) + Number(/\d/.test(text)));
      const isExtra =
        (hasFigure || sentence.role === 'provisions') &&
        /\d/.test(text) &&
        worth >= WORTH.ofAnExtraFact;
      return [{ text, part, sentence, isLead, isExtra, rank, gist: gistOf(form, story.law?.full) }];
    });
}

type Fact = ReturnType<typeof candidatesFrom>[number];

/** Two clauses of a sentence are two facts, but neither goes with the whole. */
const overlaps = (a: Fact, b: Fact): boolean =>
  (a.sentence === b.sentence && [b.part, a.sentence.text].includes(a.part)) ||
  b.part === a.sentence.text ||
  repeats(a.gist, b.gist);

/** Up to six short facts that each stand alone, the news first. `mostWithoutFigure` may lack a numeral. */
export function writeRemember(story: Story, read: Read, mostWithoutFigure: number): string[] {
  const candidates = story.sentences
    .filter((sentence) => !sentence.isBackground)
    .flatMap((sentence) => candidatesFrom(sentence, story, read))
    .sort((a, b) => b.rank - a.rank);

  const facts: Fact[] = [];
  for (const fact of candidates) {
    const isAllowed =
      /\d/.test(fact.text) ||
      facts.filter(({ text }) => !/\d/.test(text)).length < mostWithoutFigure;
    const room = fact.isExtra ? REMEMBER_FACTS.max : REMEMBER_FACTS.min;
    if (isAllowed && facts.length < room && !facts.some((other) => overlaps(fact, other)))
      facts.push(fact);
  }
  const order = ({ isLead, sentence, part }: Fact) =>
    (isLead ? -1 : sentence.place) + 0.5 * Number(sentence.text.endsWith(part.slice(-20)));
  return facts.sort((a, b) => order(a) - order(b)).map(({ text }) => text);
}
