import { AREAS } from './areas.ts';
import type { GlossaryEntry } from './entry.ts';
import { type Presence, presenceIn } from './presence.ts';

export type { GlossaryEntry };

/** The entries that define a name or a term, in order of field. */
export const GLOSSARY: readonly GlossaryEntry[] = AREAS.flat().filter(({ sector }) => !sector);

const OPENING_WORDS = 80;
const FEWEST_MENTIONS_OF_A_THEME = 3;
const CHARACTERS_PER_MENTION_OF_A_THEME = 2400;
const TITLE_WEIGHT = 10;
const GENERIC_SHARE = 0.45;
const ISSUER_SHARE = 0.01;

/** Zero for an entry that the text names only in passing. */
function centrality(
  entry: GlossaryEntry,
  { title, text }: { title?: Presence; text?: Presence },
  textLength: number,
): number {
  const { count = 0, firstAt = Infinity } = text ?? {};
  const leads = firstAt < OPENING_WORDS && (!entry.generic || entry.issuer || count > 1);
  const recurs =
    count >= Math.max(FEWEST_MENTIONS_OF_A_THEME, textLength / CHARACTERS_PER_MENTION_OF_A_THEME);
  if (!title && !leads && !recurs) return 0;

  const earliness = OPENING_WORDS / (OPENING_WORDS + firstAt);
  const score = (title ? TITLE_WEIGHT : 0) + Math.log2(1 + count) + 2 * earliness;
  if (entry.issuer) return score * ISSUER_SHARE;
  return entry.generic ? score * GENERIC_SHARE : score;
}

/** The names and terms that a text is about, most central first. May be empty. */
export const findGlossaryEntries = (title: string, text: string): GlossaryEntry[] =>
  [...presenceIn({ title, text })]
    .map(([entry, presence]) => ({ entry, score: centrality(entry, presence, text.length) }))
    .filter(({ entry, score }) => score > 0 && !entry.sector)
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);
