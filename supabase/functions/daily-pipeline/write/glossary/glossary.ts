import { AGRICULTURE } from './entries/agriculture.ts';
import { BANKING } from './entries/banking.ts';
import { CONSTITUTION } from './entries/constitution.ts';
import { ECONOMY } from './entries/economy.ts';
import { ENVIRONMENT } from './entries/environment.ts';
import { LAW } from './entries/law.ts';
import { MARKETS } from './entries/markets.ts';
import { RURAL } from './entries/rural.ts';
import { SCIENCE } from './entries/science.ts';
import { SOCIETY } from './entries/society.ts';
import { WORLD } from './entries/world.ts';
import type { GlossaryEntry } from './entry.ts';
import { type Mention, mentionFinder } from './mentions.ts';

export type { GlossaryEntry };

export const GLOSSARY: readonly GlossaryEntry[] = [
  ...AGRICULTURE,
  ...BANKING,
  ...CONSTITUTION,
  ...ECONOMY,
  ...ENVIRONMENT,
  ...LAW,
  ...MARKETS,
  ...RURAL,
  ...SCIENCE,
  ...SOCIETY,
  ...WORLD,
];

const OPENING_WORDS = 80;
const FEWEST_MENTIONS_OF_A_THEME = 3;
const CHARACTERS_PER_MENTION_OF_A_THEME = 2400;
const TITLE_WEIGHT = 10;
const GENERIC_SHARE = 0.45;
const ISSUER_SHARE = 0.01;

// A circular is not about everyone it is addressed to, nor about those it leaves out.
const ADDRESSEES = /^[^]{0,2000}?\n\s*(?:Dear\s+)?(?:Madam|Sir)s?\s*[/,(]/i;
const EXCLUSIONS = /\b(?:excluding|other\s+than)\s[^.;]{0,150}/gi;

const mentionsIn = mentionFinder(GLOSSARY);
const mentionsByEntry = (text: string) => Map.groupBy(mentionsIn(text), ({ entry }) => entry);

interface Evidence {
  entry: GlossaryEntry;
  inTitle: Mention[];
  inBody: Mention[];
}

/** Zero for an entry that the release names only in passing. */
function centrality({ entry, inTitle, inBody }: Evidence, bodyLength: number): number {
  // "Cash Reserve Ratio (CRR)" is one mention.
  const count = inBody.filter(({ start }, at) => start !== inBody[at - 1]?.end).length;
  const firstAt = inBody[0]?.start ?? Infinity;
  const leads = firstAt < OPENING_WORDS && (!entry.generic || entry.issuer || count > 1);
  const recurs =
    count >= Math.max(FEWEST_MENTIONS_OF_A_THEME, bodyLength / CHARACTERS_PER_MENTION_OF_A_THEME);
  if (!inTitle.length && !leads && !recurs) return 0;

  const earliness = OPENING_WORDS / (OPENING_WORDS + firstAt);
  const score = (inTitle.length ? TITLE_WEIGHT : 0) + Math.log2(1 + count) + 2 * earliness;
  if (entry.issuer) return score * ISSUER_SHARE;
  return entry.generic ? score * GENERIC_SHARE : score;
}

/** The entries that a release is about, most central first. May be empty. */
export function findGlossaryEntries(title: string, text: string): GlossaryEntry[] {
  const body = text.replace(ADDRESSEES, '').replace(EXCLUSIONS, '.');
  const titleMentions = mentionsByEntry(title);
  const bodyMentions = mentionsByEntry(body);
  const isMeant = ({ entry, inTitle, inBody }: Evidence) =>
    [...inTitle, ...inBody].some(({ ambiguous }) => !ambiguous) ||
    entry.context?.test(`${title} ${text}`);

  return [...new Set([...titleMentions.keys(), ...bodyMentions.keys()])]
    .map((entry) => ({
      entry,
      inTitle: titleMentions.get(entry) ?? [],
      inBody: bodyMentions.get(entry) ?? [],
    }))
    .filter(isMeant)
    .map((evidence) => ({ entry: evidence.entry, score: centrality(evidence, body.length) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);
}
