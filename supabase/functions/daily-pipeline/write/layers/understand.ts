import { countWords } from '../../../_shared/study/layers.ts';
import type { GlossaryEntry } from '../glossary/glossary.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { countMatches, wordsLike } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';
import { clarityOf } from './clarity.ts';
import type { Read } from './read.ts';
import { figuresIn, gistOf, PUFFERY, repeats, worthOf } from './worth.ts';

const WORDS = { least: 45, fromRelease: 60, longestSentence: 45, most: 125 };
const MOST_SHARED_WITH_READ = 0.14;

const EXPLAINS =
  wordsLike(`aims?, aimed, objectives?, purpose, seeks?, intended, designed to, expected to, in order to, with a view to, because, matters, so that, means, refers to,
  (?:is|are) (?:an?|the), will (?:help|enable|reduce|improve|benefit|allow), helps?, enables?, allows?, address(?:es)?, due to, reasoned, was (?:set up|established|launched|enacted)`);

const phrasesOf = (text: string): string[] =>
  text
    .toLowerCase()
    .split(' ')
    .map((_, at, words) => words.slice(at, at + 5).join(' '))
    .slice(0, -4);

/** The release's own sentences on purpose and background that Read left out, the best first. */
function explanations(story: Story, read: Read) {
  const told = new Set(phrasesOf(read.text));
  const isFresh = (form: string) =>
    phrasesOf(form).filter((phrase) => told.has(phrase)).length <=
    MOST_SHARED_WITH_READ * (countWords(form) - 4);

  return story.sentences
    .filter(
      (sentence) =>
        !read.used.includes(sentence) && clarityOf(sentence, story)(`${story.title} ${read.text}`),
    )
    .flatMap((sentence) => {
      const text = shorterForms(introduce(sentence.text, story.abbreviations, read.text)).find(
        (form) => countWords(form) <= WORDS.longestSentence && !PUFFERY.test(form) && isFresh(form),
      );
      if (!text) return [];
      const explains = Math.min(2, countMatches(text, EXPLAINS));
      const worth =
        worthOf(text, sentence, story) / 2 +
        1.5 * explains -
        figuresIn(text) -
        Number(sentence.isListItem);
      return [{ text, place: sentence.place, gist: gistOf(text), worth, explains }];
    })
    .sort((a, b) => b.worth - a.worth);
}

/** What the subject is, why this was done, and why it matters. */
export function writeUnderstand(story: Story, read: Read, [main, second]: GlossaryEntry[]): string {
  const terms = main ? [`${main.what} ${main.why}`] : [];
  const said = [...read.used.map(({ text }) => text), main?.what ?? '', main?.why ?? ''].map(
    gistOf,
  );
  const chosen: ReturnType<typeof explanations> = [];
  const lengthOf = (...texts: string[]) =>
    countWords([...texts, ...chosen.map(({ text }) => text)].join(' '));

  for (const sentence of explanations(story, read)) {
    const isWanted =
      sentence.explains > 0 &&
      sentence.worth >= 1.5 &&
      lengthOf(sentence.text) <= WORDS.fromRelease;
    const isNeeded = lengthOf(...terms) < WORDS.least;
    if (!(isWanted || isNeeded) || said.some((gist) => repeats(sentence.gist, gist))) continue;
    chosen.push(sentence);
    said.push(sentence.gist);
  }
  if (second && !second.generic && lengthOf(...terms, second.what) <= WORDS.most)
    terms.push(second.what);

  const context = chosen
    .sort((a, b) => a.place - b.place)
    .reduce(
      (before, { text }) => `${before} ${introduce(text, story.abbreviations, read.text + before)}`,
      '',
    );
  return [terms.join(' '), context.trim()].filter(Boolean).join('\n\n');
}
