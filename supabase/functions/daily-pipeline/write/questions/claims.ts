import { asFact, GOES_STALE } from '../layers/fact.ts';
import type { Read } from '../layers/read.ts';
import { unnamedIn } from '../story/references.ts';
import { lacksItsPeriod } from '../story/scope.ts';
import type { Sentence, Story } from '../story/story.ts';
import { splitSentences } from '../text/split.ts';

/** A fact without the words that Remember adds to make it stand alone. */
export interface Claim {
  text: string;
  label?: string;
  /** The month in which a running total was given. */
  asOf?: string;
  /** True whatever the news, and names its own subject. */
  isStanding?: boolean;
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

/** A question can have a caption, so it can use a sentence that would not stand as a fact. */
function underACaption(form: string, { leansOnPrevious }: Sentence): string[] {
  const isUnclear =
    leansOnPrevious ||
    unnamedIn(form).some((noun) => noun !== 'state' || !form.includes('Constitution')) ||
    lacksItsPeriod(form);
  return isUnclear || GOES_STALE.test(form) ? [] : [form];
}

const MATCHED_CHARACTERS = 30;

/** A sentence as far as Read shows it. */
function formIn(read: Read, { text }: Sentence): string | undefined {
  if (read.text.includes(text.slice(-MATCHED_CHARACTERS, -1))) return text;
  const start = read.text.indexOf(text.slice(0, MATCHED_CHARACTERS));
  return start < 0 ? undefined : splitSentences(read.text.slice(start))[0];
}

/** A topic asks only about what it has shown: its facts, and Read's sentences that stand alone. */
export function claimsOf(facts: string[], read: Read, story: Story): Claim[] {
  const fromRead = read.used.flatMap((sentence) => {
    const form = sentence.isBackground ? undefined : formIn(read, sentence);
    return form ? (asFact(form, sentence, story) ?? underACaption(form, sentence)) : [];
  });
  return [...new Set([...facts, ...fromRead])].map((fact) => claimOf(fact, story));
}
