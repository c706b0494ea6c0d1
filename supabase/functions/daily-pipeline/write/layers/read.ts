import { DAY_MS } from '../../../_shared/study/days.ts';
import { countWords, READ_WORDS } from '../../../_shared/study/layers.ts';
import { attributed } from '../story/press-release.ts';
import { unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { shorterForms } from '../text/shorten.ts';
import { keywords, shareIn } from '../text/words.ts';
import { clarityOf } from './clarity.ts';
import { type Gist, gistOf, repeats } from './gist.ts';
import { worthOf } from './worth.ts';

const WORDS = { least: 70, best: 80, longestLead: 62, longestSentence: 48 };
const DAYS_STILL_NEWS = 7;
const LEAD_CANDIDATES = 12;
const LEAST_WORTH = -1;
const BODY_CANDIDATES = 24;

export interface Read {
  text: string;
  used: Sentence[];
}

interface Summary extends Read {
  gists: Gist[];
  worth: number;
}

function hasDateOfTheNews(text: string, { date }: Story): boolean {
  const [stated = ''] = FULL_DATE.exec(text) ?? [];
  return (
    text.includes(date) ||
    Math.abs(Date.parse(stated) - Date.parse(date)) <= DAYS_STILL_NEWS * DAY_MS
  );
}

/** The dated opening sentences that a summary could start with, the best first. */
function openings(story: Story): Summary[] {
  if (story.lead) return [{ text: story.lead, used: [], gists: [], worth: 0 }];
  const titleWords = keywords(story.title);
  return story.sentences
    .slice(0, LEAD_CANDIDATES)
    .filter((sentence) => !sentence.leansOnPrevious)
    .flatMap((sentence, at) =>
      shorterForms(sentence.text).map((form) => {
        const isDated = hasDateOfTheNews(form, story);
        const text = introduce(
          isDated ? form : attributed(form, story.release),
          story.abbreviations,
        );
        const worth =
          worthOf(form, sentence, story) +
          2 * shareIn(titleWords, keywords(text)) +
          (isDated && sentence.opensParagraph && !/^As o[nf]/.test(form) ? 2 : 0) +
          (at === 0 && sentence.opensParagraph ? 2.2 : 0) -
          (sentence.place > 1 && /^The [a-z]/.test(form) ? 1 : 0) -
          (sentence.opensParagraph ? 0 : 1) -
          0.04 * Math.min(sentence.place, 40) -
          (sentence.place > 1 ? 2 * unnamedIn(form).length : 0) -
          0.08 * Math.max(0, countWords(text) - 42);
        return { text, used: [sentence], gists: [gistOf(form)], worth };
      }),
    )
    .filter(({ text }) => countWords(text) <= WORDS.longestLead)
    .sort((a, b) => b.worth - a.worth);
}

const follows = (sentence: Sentence, { used }: Read) => used.at(-1)?.place === sentence.place - 1;

/** For each length, the summary of most worth that keeps the release's order. */
function summariesFrom(opening: Summary, story: Story): Summary[] {
  const candidates = story.sentences
    .filter((sentence) => !opening.used.includes(sentence))
    .map((sentence) => ({ sentence, worth: worthOf(sentence.text, sentence, story) }))
    .filter(({ worth }) => worth > LEAST_WORTH)
    .sort((a, b) => b.worth - a.worth)
    .slice(0, BODY_CANDIDATES)
    .map(({ sentence }) => sentence)
    .sort((a, b) => a.place - b.place);

  const byLength = new Map([[countWords(opening.text), opening]]);
  for (const sentence of candidates) {
    const [inContext = [], alone = []] = [sentence.inContext, sentence.text].map((text) =>
      shorterForms(text)
        .filter((form) => sentence.isKey || countWords(form) <= WORDS.longestSentence)
        .map((form) => ({
          form,
          gist: gistOf(form),
          worth:
            (worthOf(form, sentence, story) -
              (sentence.isBackground ? 2.5 : 0) -
              (form === text ? 0 : 0.3)) *
            countWords(form) ** 0.8,
        })),
    );
    const isClear = clarityOf(sentence, story);
    for (const summary of [...byLength.values()]) {
      const isNext = follows(sentence, summary);
      if (!isNext && !isClear(summary.text)) continue;
      for (const { form, gist, worth } of isNext ? inContext : alone) {
        if (summary.gists.some((earlier) => repeats(gist, earlier))) continue;
        const text = `${summary.text} ${introduce(form, story.abbreviations, summary.text)}`;
        const length = countWords(text);
        if (
          length > READ_WORDS.max ||
          summary.worth + worth <= (byLength.get(length)?.worth ?? -Infinity)
        )
          continue;
        byLength.set(length, {
          text,
          used: [...summary.used, sentence],
          gists: [...summary.gists, gist],
          worth: summary.worth + worth,
        });
      }
    }
  }
  return [...byLength.values()];
}

function appeal({ text, worth }: Summary): number {
  const length = countWords(text);
  return worth - 1.5 * Math.max(0, length - WORDS.best) - 20 * Math.max(0, WORDS.least - length);
}

/** About 80 words: a dated opening, then the sentences that say the most. */
export function writeRead(story: Story): Read {
  let longest: Read = { text: '', used: [] };
  for (const opening of openings(story).slice(0, 3)) {
    const [best = opening] = summariesFrom(opening, story).sort((a, b) => appeal(b) - appeal(a));
    if (countWords(best.text) >= WORDS.least) return best;
    if (best.text.length > longest.text.length) longest = best;
  }
  return longest;
}
