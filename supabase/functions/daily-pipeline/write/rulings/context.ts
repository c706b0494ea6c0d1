import { countWords } from '../../../_shared/study/layers.ts';
import type { Story } from '../story/story.ts';
import { splitSentences } from '../text/split.ts';
import { saysAgain } from './points.ts';
import { spelledOut } from './short-forms.ts';

const MOST = { words: 60, sentences: 3 };

/** The sentences of most worth that fit in a short paragraph, in their own order. */
export function paragraphOf(sentences: { text: string; worth: number }[]): string {
  const chosen: string[] = [];
  for (const { text } of sentences.toSorted((a, b) => b.worth - a.worth)) {
    const fits =
      chosen.length < MOST.sentences && countWords([...chosen, text].join(' ')) <= MOST.words;
    if (fits && !chosen.some((told) => saysAgain(text, told))) chosen.push(text);
  }
  return [...new Set(sentences.map(({ text }) => text))]
    .filter((text) => chosen.includes(text))
    .join(' ');
}

/** A ruling's own background, without what the texts before it have said. */
export function writeRulingContext(
  { context = '', abbreviations }: Story,
  before: string[],
): string {
  const told = before.flatMap(splitSentences);
  const untold = splitSentences(context).filter(
    (sentence) => !told.some((earlier) => saysAgain(sentence, earlier)),
  );
  return spelledOut(untold.join(' '), abbreviations, before.join(' '));
}
