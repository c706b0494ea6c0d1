import { countWords } from '../../../_shared/study/layers.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { explanationsIn } from './explanations.ts';
import { gistOf, repeats } from './gist.ts';
import type { Read } from './read.ts';
import { withKindsForNames, withShortForms } from './second-mention.ts';

const WORDS = { least: 40, most: 95 };
const MOST_FROM_RELEASE = 2;

/** What the subject is and why it matters, from the glossary; then why this was done, from the release. */
export function writeUnderstand(
  story: Story,
  read: Read,
  facts: string[],
  background: GlossaryEntry[],
): string {
  const standing = background.map(({ what, why }) =>
    read.text.includes(what) ? why : `${what} ${why}`,
  );
  const said = [...read.used.map(({ text }) => text), ...facts, ...standing].map((text) =>
    gistOf(text, story.law?.full),
  );
  const definesAgain = (text: string) =>
    background[0]?.names.some((name) =>
      [' is a', ') is a'].some((verb) => text.includes(name + verb)),
    );
  const explanations = explanationsIn(story, read).filter(({ text }) => !definesAgain(text));
  const chosen: typeof explanations = [];
  const lengthWith = (...texts: string[]) =>
    countWords([...texts, ...chosen.map(({ text }) => text)].join(' '));
  const take = (isWanted: (sentence: (typeof chosen)[number]) => boolean) => {
    for (const sentence of explanations) {
      const readsWell =
        sentence.isClear || chosen.some(({ place }) => place === sentence.place - 1);
      if (!readsWell || !isWanted(sentence) || said.some((gist) => repeats(sentence.gist, gist)))
        continue;
      chosen.push(sentence);
      said.push(sentence.gist);
    }
  };

  take(
    ({ isGood, text }) =>
      isGood && lengthWith(...standing, text) <= WORDS.most && chosen.length < MOST_FROM_RELEASE,
  );
  take(() => lengthWith(...standing) < WORDS.least);

  const context = chosen
    .sort((a, b) => a.place - b.place)
    .reduce((before, { text }) => {
      const above = [...standing, before].join(' ');
      const brief = withShortForms(text, story.abbreviations, `${read.text} ${above}`);
      const named = namesIn(above, story.abbreviations);
      return `${before} ${withKindsForNames(brief, named, story.abbreviations)}`;
    }, '');
  return [...standing, context.trim()].filter(Boolean).join('\n\n');
}
