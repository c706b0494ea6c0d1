import { countWords } from '../../../_shared/study/layers.ts';
import { figuresIn } from '../appraisal/signs.ts';
import { PUFFERY } from '../appraisal/waffle.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { shorterForms } from '../text/shorten.ts';
import { clarityOf } from './clarity.ts';
import { gistOf } from './gist.ts';
import type { Read } from './read.ts';

const SENTENCE_WORDS = { min: 10, max: 42 };
const MOST_SHARED_WITH_READ = 0.14;
const LEAST_CLARITY = 0.8;

const phrasesOf = (text: string): string[] =>
  text
    .toLowerCase()
    .split(' ')
    .map((_, at, words) => words.slice(at, at + 5).join(' '))
    .slice(0, -4);

/** The release's own sentences on purpose and background that Read left out, the best first. */
export function explanationsIn(story: Story, read: Read) {
  const told = new Set(phrasesOf(read.text));
  const suits = (form: string) =>
    countWords(form) >= SENTENCE_WORDS.min &&
    countWords(form) <= SENTENCE_WORDS.max &&
    figuresIn(form) < 1 &&
    !/\d,\d{3}|\b\d{1,3} .*\b\d{1,3} /.test(form) &&
    !PUFFERY.test(form) &&
    phrasesOf(form).filter((phrase) => told.has(phrase)).length <=
      MOST_SHARED_WITH_READ * (countWords(form) - 4);

  return story.sentences
    .filter(
      (sentence) =>
        !read.used.includes(sentence) &&
        !sentence.isSpoken &&
        !/\b(?:must|shall)\b/.test(sentence.text),
    )
    .flatMap((sentence) => {
      const text = shorterForms(introduce(sentence.text, story.abbreviations, read.text)).find(
        suits,
      );
      if (!text) return [];
      const { explains, standsUnderTitle, badlyWorded } = sentence.appraisalOf(text);
      const givesAReason = /\b(?:matters|because)\b/.test(text);
      const worth =
        Math.max(explains, 0.6 * Number(givesAReason)) * standsUnderTitle * (1 - badlyWorded);
      const isClear =
        standsUnderTitle >= LEAST_CLARITY &&
        clarityOf(sentence, story)(`${story.title} ${read.text}`);
      return [{ text, place: sentence.place, gist: gistOf(text), isClear, worth }];
    })
    .sort((a, b) => Number(b.isClear) - Number(a.isClear) || b.worth - a.worth);
}
