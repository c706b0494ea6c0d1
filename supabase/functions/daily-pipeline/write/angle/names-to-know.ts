import { sortOf } from '../questions/subjects.ts';
import { namesIn } from '../story/names.ts';
import { isFamiliar } from '../text/abbreviations.ts';
import { mentions } from '../text/patterns.ts';
import { listOf } from '../text/words.ts';
import type { Topic } from './news.ts';

const MOST_NAMES = 2;

/** Advice to learn the laws, schemes and bodies that the facts name, for a topic that sets no trap. */
export function namesToKnow({ story, facts }: Topic, mayName: (name: string) => boolean): string[] {
  const told = facts.join(' ');
  const spelled = [...story.abbreviations]
    .filter(
      ([short, full]) =>
        !isFamiliar(short) && !short.endsWith('s') && /^(?!Ministry|Department)[A-Z]/.test(full),
    )
    .filter((forms) => sortOf(forms[1]) && forms.some((form) => mentions(told, form)))
    .filter(([short, full]) => mayName(short) && !/[‘’“”]/.test(full))
    .map(([, full]) => `the ${full}`);
  const laws = facts
    .flatMap((fact) => namesIn(fact, new Map()))
    .filter(({ kind, text }) => kind === 'Act' && /, \d{4}$/.test(text))
    .map(({ text }) => text);
  const first = (names: string[]) => [...new Set(names)].filter(mayName).slice(0, MOST_NAMES);
  const [acts, others] = [first(laws), first(spelled)];
  if (acts.length > 0) return [`Revise it beside ${listOf(acts)}.`];
  const verb = others.length > 1 ? 'are' : 'is';
  return others.length > 0 ? [`Be able to say in a line what ${listOf(others)} ${verb}.`] : [];
}
