import type { Release } from '../../types.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { storyOf } from '../story/story.ts';
import { releaseWith } from '../test-releases.ts';
import { type QuestionStandard, writeQuestions } from './questions.ts';

interface Setting extends Partial<Release> {
  citation?: string;
  background?: GlossaryEntry[];
  standard?: QuestionStandard;
}

/** The questions on some made-up facts, whatever the layers would have chosen. */
export function topicWith(
  facts: string[],
  { title = 'Pond Mission', citation, background = [], standard = 'good', ...fields }: Setting = {},
) {
  const story = {
    ...storyOf(releaseWith({ title, text: facts.join('\n\n'), ...fields })),
    title,
    citation,
  };
  const read = { text: '', used: [] };
  const understandText = background.map(({ what, why }) => `${what} ${why}`).join(' ');
  const taught = { facts, read, understandText, background };
  return { story, facts, background, ...writeQuestions(taught, story, standard) };
}

/** A release's address seeds its questions, so each address is a new draw. */
export const drawsOf = (facts: string[], setting: Setting = {}) =>
  Array.from({ length: 16 }, (_, draw) =>
    topicWith(facts, { ...setting, url: `https://news.example/${draw}` }),
  );
