import { BANKING } from './entries/banking.ts';
import { MARKETS } from './entries/markets.ts';
import type { GlossaryEntry } from './entry.ts';
import { type Mention, mentionFinder } from './mentions.ts';

export type { GlossaryEntry };

export const GLOSSARY: readonly GlossaryEntry[] = [...BANKING, ...MARKETS];

const OPENING_WORDS = 80;
const MENTIONS_OF_A_THEME = 3;
const TITLE_WEIGHT = 10;
const GENERIC_SHARE = 0.2;

const mentionsIn = mentionFinder(GLOSSARY);

/** Zero for an entry that the release names only in passing. */
function centrality(entry: GlossaryEntry, inTitle: Mention[], inText: Mention[]): number {
  // "Cash Reserve Ratio (CRR)" is one mention.
  const count = inText.filter(({ start }, at) => start !== inText[at - 1]?.end).length;
  const firstAt = inText[0]?.start ?? Infinity;
  if (!inTitle.length && firstAt > OPENING_WORDS && count < MENTIONS_OF_A_THEME) return 0;

  const earliness = OPENING_WORDS / (OPENING_WORDS + firstAt);
  const score = (inTitle.length ? TITLE_WEIGHT : 0) + Math.log2(1 + count) + 2 * earliness;
  return entry.generic ? score * GENERIC_SHARE : score;
}

/** The entries that a release is about, most central first. May be empty. */
export function findGlossaryEntries(title: string, text: string): GlossaryEntry[] {
  const titleMentions = Map.groupBy(mentionsIn(title), ({ entry }) => entry);
  const textMentions = Map.groupBy(mentionsIn(text), ({ entry }) => entry);

  return [...new Set([...titleMentions.keys(), ...textMentions.keys()])]
    .map((entry) => {
      const inTitle = titleMentions.get(entry) ?? [];
      const inText = textMentions.get(entry) ?? [];
      const isMeant =
        [...inTitle, ...inText].some(({ ambiguous }) => !ambiguous) ||
        entry.context?.test(`${title} ${text}`);
      return { entry, score: isMeant ? centrality(entry, inTitle, inText) : 0 };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);
}
