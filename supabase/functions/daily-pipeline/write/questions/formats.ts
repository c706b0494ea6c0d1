import type { Question } from '../../../_shared/study/layers.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { mentions } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import { type Blank, filledWith } from './blanks.ts';
import type { Chance } from './chance.ts';

const GAP = '_____';
const VERDICTS = ['1 only', '2 only', 'Both 1 and 2', 'Neither 1 nor 2'];

/** With no story, the question is on standing knowledge and needs no setting. */
export function gapQuestion(blank: Blank, chance: Chance, story?: Story): Question {
  const { fact, answer, kind, wrongOptions } = blank;
  const options = chance.shuffled([answer, ...wrongOptions]);
  const gapped = filledWith(blank, GAP).replace(/\b([Aa])n? (?=_)/, '$1(n) ');
  const stem = story
    ? `${setting(story, [blank])}, which ${kind} fills the gap?\n${introduce(gapped, story.abbreviations)}`
    : `Which ${kind} fills the gap?\n${gapped}`;
  return { stem, options, correctIndex: options.indexOf(answer), explanation: fact };
}

/** A test mixes topics, so a stem says which news it is about, unless that would tell the answer. */
function setting({ title, month }: Story, blanks: Blank[]): string {
  const hasFigure = /(?<![\d-])(?!20\d\d)\d/.test(title);
  const tells = blanks.some(({ answer, kind }) =>
    /^\D+$/.test(answer)
      ? kind === 'name' || kind === 'words' || shareIn(keywords(answer), keywords(title)) > 0
      : hasFigure || mentions(title, answer),
  );
  const isNamed = blanks.every(({ fact }) => shareIn(keywords(title), keywords(fact)) >= 0.6);
  return tells || isNamed ? `From the news of ${month}` : `On “${title}” (${month})`;
}

/** "Which of these statements is correct?", where a false one has one detail changed. */
export function statementsQuestion(pair: Blank[], story: Story, chance: Chance): Question {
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
      'Which of these statements is/are correct?',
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
