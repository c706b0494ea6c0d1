import type { ExamId } from '../../../_shared/study/exams.ts';
import type { Question } from '../../../_shared/study/layers.ts';
import type { GlossaryEntry } from '../glossary/glossary.ts';
import type { Read } from '../layers/read.ts';
import type { Story } from '../story/story.ts';
import { introduce, isFamiliar } from '../text/abbreviations.ts';
import { mentions, wordsLike } from '../text/patterns.ts';
import { type Blank, blanksIn, filledWith } from './blanks.ts';
import { type Chance, chanceFrom } from './chance.ts';
import { gapQuestion, statementsQuestion } from './formats.ts';
import { reversalIn } from './reversals.ts';
import { definitionBlank, fullFormBlank, meaningBlank, properNameBlanks } from './terms.ts';

/** A topic asks only about what it has shown. */
interface Taught {
  facts: string[];
  read: Read;
  terms: GlossaryEntry[];
}

const QUESTIONS = { least: 2, enough: 4, most: 5 };

/** "Over 40" is still true when the source says "over 50", so it makes no false statement. */
const BOUND = wordsLike(
  '(?:over|than|above|below|least|most|up to|within|nearly|about|around|approximately|almost|exceed\\w*|cross\\w*|surpass\\w*|by|before|after|since) $',
);

/** The newer of two figures, and one outside brackets, is the one that an examiner asks for. */
const SIDE_FIGURE =
  /(?:\b(?:from|against|compared (?:to|with))(?: \w+)? (?<!(?:effect|force|effective) from )|\([^)]*)$/;

/** The same amount again in other units. */
const RESTATED = /^ \((?:about |approx\S* )?(?:₹|US\S+ ?)?[\d.,]+ (?:lakh|crore|[mb]illion)/;

const comesAfter = (words: RegExp, { fact, index }: Blank): boolean =>
  words.test(fact.slice(0, index));

const isFair = (blank: Blank | undefined): blank is Blank =>
  blank?.wrongOptions.length === 3 &&
  !RESTATED.test(blank.fact.slice(blank.index + blank.answer.length)) &&
  !mentions(filledWith(blank, ' '), blank.answer);

/** What can be asked of a fact, the best first. The day that it was published is not worth asking. */
const askable = (fact: string, { release, date }: Story, chance: Chance): Blank[] =>
  blanksIn(fact, release, chance)
    .filter((blank) => !date.endsWith(blank.answer) && isFair(blank))
    .sort((a, b) => Number(comesAfter(SIDE_FIGURE, a)) - Number(comesAfter(SIDE_FIGURE, b)));

/** Figures first. Names, terms and second details follow only while questions are short. */
function gapQuestions({ facts, read, terms }: Taught, story: Story, chance: Chance): Question[] {
  const { abbreviations, release, lead = '' } = story;
  const asked = new Map<string, Question>();
  const ask = (upTo: number, find: () => (Blank | undefined)[], about?: Story) => {
    for (const blank of asked.size < upTo ? find().filter(isFair) : []) {
      if (asked.size < upTo && !asked.has(blank.answer))
        asked.set(blank.answer, gapQuestion(blank, chance, about));
    }
  };
  // Read's main sentences may be too long for facts, and still hold the figure that matters.
  const main = read.used.filter(
    (sentence, at) =>
      (sentence.isKey || (at === 0 && !lead)) &&
      !sentence.leansOnPrevious &&
      read.text.includes(sentence.text.slice(-30, -1)),
  );
  const blanks = [...facts, ...main.map(({ text }) => text), lead].map((fact) =>
    askable(fact, story, chance),
  );
  const specific = terms.filter(({ generic }) => !generic).slice(0, 2);
  const definitions = specific.map((term) => definitionBlank(term, chance));
  const basics = specific.filter((_, at) => !isFair(definitions[at]));
  const shortForms = [...abbreviations].filter(
    ([short]) =>
      !isFamiliar(short) &&
      /^.{2,}[A-Z]$/.test(short) &&
      facts.some((fact) => fact.includes(short)),
  );

  ask(QUESTIONS.most, () => blanks.map(([best]) => best), story);
  ask(QUESTIONS.enough, () => definitions);
  ask(
    QUESTIONS.enough - 1,
    () =>
      facts.map((fact) =>
        properNameBlanks(introduce(fact, abbreviations), release.text, chance).find(isFair),
      ),
    story,
  );
  ask(QUESTIONS.enough - 1, () =>
    shortForms.map(([short, name]) => fullFormBlank(short, name, chance)),
  );
  ask(QUESTIONS.least, () => blanks.flat(), story);
  ask(QUESTIONS.least, () => basics.map((term) => meaningBlank(term, chance)));
  return [...asked.values()];
}

/** Up to five questions on a topic's facts and terms, and the one that suits each exam best. */
export function writeQuestions(taught: Taught, story: Story, attempt: string) {
  const chance = chanceFrom(`${story.release.url} ${attempt}`);
  const gaps = gapQuestions(taught, story, chance);

  // The last facts, since the first have the gap questions that are kept.
  const pair = taught.facts
    .flatMap(
      (fact) =>
        askable(fact, story, chance).find(
          (blank) => blank.kind !== 'case' && !comesAfter(BOUND, blank),
        ) ??
        reversalIn(fact) ??
        [],
    )
    .slice(-2);
  const statements =
    pair.length === 2 && pair[0]?.answer !== pair[1]?.answer
      ? [statementsQuestion(pair, story, chance)]
      : [];

  const legal = gaps.find(({ stem }) => /which (?:provision|case) /.test(stem));
  const favourites: Partial<Record<ExamId, Question>> = {
    UPSC_CSE: statements[0],
    CLAT_PG: legal ?? statements[0],
  };
  return {
    questions: [...gaps.slice(0, QUESTIONS.most - statements.length), ...statements],
    sampleFor: (examId: ExamId) => favourites[examId] ?? gaps[0] ?? statements[0],
  };
}
