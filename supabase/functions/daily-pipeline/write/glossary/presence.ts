import { AREAS } from './areas.ts';
import type { GlossaryEntry } from './entry.ts';
import { mentionFinder } from './mentions.ts';

/** How a text names an entry. */
export interface Presence {
  count: number;
  /** How many words come before its first mention. */
  firstAt: number;
}

// A circular is not about everyone it is addressed to, nor about those it leaves out.
const ADDRESSEES = /^[^]{0,2000}?\n\s*(?:Dear\s+)?(?:Madam|Sir)s?\s*[/,(]/i;
const EXCLUSIONS = /\b(?:excluding|other\s+than)\s[^.;]{0,150}/gi;

const mentionsIn = mentionFinder(AREAS.flat());

/** The names in a text that their entries write with capitals in running prose. */
export const properNamesIn = (text: string): string[] =>
  mentionsIn(text).flatMap(({ name, entry: { what, why } }) => {
    const prose = `${what} ${why}`;
    const isEverLowered = name.includes(' ') && prose.includes(name.slice(1).toLowerCase());
    // A sentence's first word has its capital whatever it is.
    const isShown = name.includes(' ')
      ? prose.includes(name)
      : [what, why].some((half) => half.includes(` ${name}`));
    return /^[A-Z]/.test(name) && isShown && !isEverLowered ? [name] : [];
  });

/** The schemes, bodies, laws and terms that a headline names. */
export const subjectsIn = (headline: string): string[] =>
  mentionsIn(headline).flatMap(({ entry, name }) => (entry.issuer || entry.sector ? [] : [name]));

/** The entries named in each of a topic's texts. Any of the texts may settle an ambiguous name. */
export function presenceIn<Part extends string>(
  texts: Record<Part, string>,
): Map<GlossaryEntry, Partial<Record<Part, Presence>>> {
  const found = new Map<GlossaryEntry, Partial<Record<Part, Presence>>>();
  const surelyMeant = new Set<GlossaryEntry>();
  for (const part in texts) {
    const mentions = mentionsIn(texts[part].replace(ADDRESSEES, '').replace(EXCLUSIONS, '.'));
    for (const [entry, own] of Map.groupBy(mentions, (mention) => mention.entry)) {
      // "Cash Reserve Ratio (CRR)" is one mention.
      const count = own.filter(({ start }, at) => start !== own[at - 1]?.end).length;
      const parts: Partial<Record<Part, Presence>> = found.get(entry) ?? {};
      parts[part] = { count, firstAt: own[0]?.start ?? 0 };
      found.set(entry, parts);
      if (own.some(({ ambiguous }) => !ambiguous)) surelyMeant.add(entry);
    }
  }
  const whole = Object.values(texts).join(' ');
  return new Map(
    [...found].filter(([entry]) => surelyMeant.has(entry) || entry.context?.test(whole)),
  );
}
