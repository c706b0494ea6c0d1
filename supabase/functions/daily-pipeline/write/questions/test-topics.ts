import type { Release } from '../../types.ts';
import { storyOf } from '../story/story.ts';
import { releaseWith } from '../test-releases.ts';
import { writeQuestions } from './questions.ts';

interface Setting extends Partial<Release> {
  citation?: string;
}

/** The questions on some made-up facts, whatever the layers would have chosen. */
export function topicWith(
  facts: string[],
  { title = 'Pond Mission', citation, ...fields }: Setting = {},
) {
  const story = {
    ...storyOf(releaseWith({ title, text: facts.join('\n\n'), ...fields })),
    title,
    citation,
  };
  const read = { text: '', used: [] };
  return { story, facts, ...writeQuestions({ facts, read, understandText: '' }, story) };
}

/** A release's address seeds its questions, so each address is a new draw. */
export const drawsOf = (facts: string[], setting: Setting = {}) =>
  Array.from({ length: 16 }, (_, draw) =>
    topicWith(facts, { ...setting, url: `https://news.example/${draw}` }),
  );
