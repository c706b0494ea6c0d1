import type { Question } from '../../../_shared/study/layers.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { mentions, wordsLike } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import { type Blank, blanksIn, filledWith } from './blanks.ts';
import { type Chance, chanceFrom } from './chance.ts';

const GAP = '_____';
const VERDICTS = ['1 only', '2 only', 'Both 1 and 2', 'Neither 1 nor 2'];

/** "Over 40" is still true when the source says "over 50", so it makes no false statement. */
const BOUND = wordsLike(
  '(?:over|than|above|below|least|most|up to|within|nearly|about|around|approximately|almost|exceed\\w*|cross\\w*|surpass\\w*|by|before|after|since) $',
);

function gapQuestion(blank: Blank, story: Story, chance: Chance): Question {
  const { fact, answer, kind, wrongOptions } = blank;
  const options = chance.shuffled([answer, ...wrongOptions]);
  const gapped = introduce(filledWith(blank, GAP), story.abbreviations);
  return {
    stem: `${setting(story, [blank])}, which ${kind} completes this statement?\n${gapped}`,
    options,
    correctIndex: options.indexOf(answer),
    explanation: fact,
  };
}

/** A test mixes topics, so a stem says which news it is about, unless that would tell the answer. */
function setting({ title, date }: Story, blanks: Blank[]): string {
  const tells = blanks.some(
    ({ answer }) =>
      mentions(title, answer) || (/\d/.test(answer) && /(?<![\d-])(?!20\d\d)\d/.test(title)),
  );
  const isNamed = blanks.every(({ fact }) => shareIn(keywords(title), keywords(fact)) >= 0.7);
  return tells || isNamed
    ? `From the news of ${date.replace(/^\d+ /, '')}`
    : `On “${title}” (${date.replace(/^\d+ /, '')})`;
}

/** "Which of these statements is correct?", where a false one has one detail changed. */
function statementsQuestion(pair: Blank[], story: Story, chance: Chance): Question {
  const correctIndex = chance.below(VERDICTS.length);
  const isTrue = (at: number) => correctIndex === at || correctIndex === 2;
  const statements = pair.map((blank, at) => {
    const text = isTrue(at)
      ? blank.fact
      : filledWith(blank, chance.shuffled(blank.wrongOptions)[0] ?? '');
    return `${at + 1}. ${text}`;
  });
  return {
    stem: [
      `${setting(story, pair)}, consider these statements:`,
      introduce(statements.join('\n'), story.abbreviations),
      'Which of them is or are correct?',
    ].join('\n'),
    options: VERDICTS,
    correctIndex,
    explanation: pair
      .map(
        ({ fact }, at) =>
          `Statement ${at + 1} is ${isTrue(at) ? 'correct.' : `wrong. It should read: ${fact}`}`,
      )
      .join(' '),
  };
}

export interface Questions {
  /** One for each fact that has something to ask. */
  gaps: Question[];
  statements?: Question;
}

export function writeQuestions(facts: string[], story: Story, seed: string): Questions {
  const chance = chanceFrom(seed);
  const isFair = (blank: Blank) =>
    !story.date.endsWith(blank.answer) &&
    ![blank.answer, ...blank.wrongOptions].some((option) =>
      mentions(filledWith(blank, GAP), option),
    );
  const blanks = facts.map((fact) => blanksIn(fact, story.release, chance).filter(isFair));
  const exact = blanks.flatMap(
    (found) => found.find(({ fact, index }) => !BOUND.test(fact.slice(0, index))) ?? [],
  );
  const pair = exact.slice(0, 2);
  return {
    gaps: blanks.flatMap(([best]) => (best ? [gapQuestion(best, story, chance)] : [])),
    statements: pair.length === 2 ? statementsQuestion(pair, story, chance) : undefined,
  };
}
