import { namesIn } from '../story/names.ts';
import { listOf } from '../text/words.ts';
import type { Topic } from './news.ts';

const MOST_LAWS = 2;

/** Advice to revise the laws that the facts name, for a topic that sets no trap. */
export function lawsToKnow({ facts }: Topic, mayName: (name: string) => boolean): string[] {
  const named = facts
    .flatMap((fact) => namesIn(fact, new Map()))
    .filter(({ kind, text }) => kind === 'Act' && /, \d{4}$/.test(text))
    .map(({ text }) => text);
  const laws = [...new Set(named)].filter(mayName).slice(0, MOST_LAWS);
  return laws.length > 0 ? [`Revise it beside ${listOf(laws)}.`] : [];
}
