import { countWords } from '../../../_shared/study/layers.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { countMatches, wordsLike } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';
import { clarityOf } from './clarity.ts';
import { gistOf, repeats } from './gist.ts';
import type { Read } from './read.ts';
import { withKindsForNames, withShortForms } from './second-mention.ts';
import { PUFFERY, waffleIn } from './waffle.ts';
import { figuresIn, isOnSubject, saysNothing, worthOf } from './worth.ts';

const WORDS = { least: 40, most: 95 };
const MOST_FROM_RELEASE = 2;
const SENTENCE_WORDS = { min: 10, max: 42 };
const MOST_SHARED_WITH_READ = 0.14;

const EXPLAINS = wordsLike(
  `aims?, aimed, objectives?, purpose, seeks?, intended, designed to, expected to, because, matters, so that,
  refers to, (?<!there )(?:is|are) (?:an?|the), will (?:help|enable|reduce|improve|benefit|allow), helps?, enables?, allows?, reasoned, observed that`,
  'gi',
);

const phrasesOf = (text: string): string[] =>
  text
    .toLowerCase()
    .split(' ')
    .map((_, at, words) => words.slice(at, at + 5).join(' '))
    .slice(0, -4);

/** The release's own sentences on purpose and background that Read left out, the best first. */
function explanationsIn(story: Story, read: Read) {
  const told = new Set(phrasesOf(read.text));
  const suits = (form: string) =>
    countWords(form) <= SENTENCE_WORDS.max &&
    figuresIn(form) < 1 &&
    !/\d,\d{3}|\b\d{1,3} .*\b\d{1,3} /.test(form) &&
    !saysNothing(form, story) &&
    !PUFFERY.test(form) &&
    waffleIn(form) <= 1.1 &&
    phrasesOf(form).filter((phrase) => told.has(phrase)).length <=
      MOST_SHARED_WITH_READ * (countWords(form) - 4);

  return story.sentences
    .filter((sentence) => !read.used.includes(sentence) && !sentence.isSpoken)
    .flatMap((sentence) => {
      const text = shorterForms(introduce(sentence.text, story.abbreviations, read.text)).find(
        suits,
      );
      if (!text || countWords(text) < SENTENCE_WORDS.min) return [];
      const explains =
        isOnSubject(text, story) || /\b(?:matters|because)\b/.test(text)
          ? Math.min(2, countMatches(text, EXPLAINS) + Number(sentence.role === 'reasons'))
          : 0;
      const worth =
        worthOf(text, sentence, story) / 2 +
        1.5 * explains -
        3 * figuresIn(text) -
        Number(sentence.isListItem);
      const isClear = clarityOf(sentence, story)(`${story.title} ${read.text}`);
      return [
        {
          text,
          place: sentence.place,
          gist: gistOf(text),
          isClear,
          isGood: explains > 0 && worth >= 1.6,
          worth,
        },
      ];
    })
    .sort((a, b) => Number(b.isClear) - Number(a.isClear) || b.worth - a.worth);
}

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
