import { asFact } from '../layers/fact.ts';
import type { Read } from '../layers/read.ts';
import type { Story } from '../story/story.ts';

/** A fact without the words that Remember adds to make it stand alone. */
export interface Claim {
  text: string;
  label?: string;
  /** The month in which a running total was given. */
  asOf?: string;
}

export function claimOf(fact: string, { release }: Story): Claim {
  const [start = '', label, lastWord, next] =
    /^([^:]{0,130}?(\S+)): (?=([A-Z\d₹“‘]\w*))/.exec(fact) ?? [];
  // Some names hold a colon.
  const isLabelled = label !== undefined && !release.text.includes(`${lastWord}: ${next}`);
  const [when = '', asOf] = / \((?:reported \w+ \d{4}|as of (\w+ \d{4}))\)(?=\.$)/.exec(fact) ?? [];
  const text = fact.slice(isLabelled ? start.length : 0).replace(when, '');
  return { text, asOf, label: isLabelled ? label : undefined };
}

/** A topic asks only about what it has shown: its facts, and Read's sentences that stand alone. */
export function claimsOf(facts: string[], read: Read, story: Story): Claim[] {
  const isShownWhole = (text: string) => read.text.includes(text.slice(-30, -1));
  const fromRead = read.used
    .filter(({ text, isBackground }) => !isBackground && isShownWhole(text))
    .flatMap((sentence) => asFact(sentence.text, sentence, story) ?? []);
  return [...new Set([...facts, ...fromRead])].map((fact) => claimOf(fact, story));
}
