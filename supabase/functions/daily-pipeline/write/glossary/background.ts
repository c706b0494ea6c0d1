import { claimsMissingFrom } from '../../check/claims.ts';
import type { Release } from '../../types.ts';
import { isShouted } from '../text/sentence-case.ts';
import { keywords, shareIn } from '../text/words.ts';
import { AREAS } from './areas.ts';
import { PARTNERS } from './entries/partners.ts';
import type { GlossaryEntry } from './entry.ts';
import { type Presence, presenceIn } from './presence.ts';

interface TopicTexts {
  title: string;
  /** Read's first sentence. */
  opening: string;
  /** Read and the facts. */
  told: string;
}

type Evidence = Partial<Record<keyof TopicTexts | 'headline' | 'body' | 'issuer', Presence>>;

interface Candidate extends Evidence {
  entry: GlossaryEntry;
  /** A name that both the topic and its release keep coming back to. */
  isTheme: boolean;
}

/** The narrower an entry, the more its place in the title says about the topic. */
const POINTS_BY_BREADTH = {
  specific: { always: 0, inTitle: 14 },
  wide: { always: 0, inTitle: 9 },
  widest: { always: -1.5, inTitle: 4 },
  issuer: { always: -4, inTitle: 0 },
};
const POINTS = { opening: 1.5, issuer: 1.5, theme: 3, earlyInTitle: 1 };
const SHARE_FOR_THE_SOURCE_HEADLINE = 0.75;
/** A rule for one kind of lender is about its subject, and not about that kind of lender. */
const SHARE_BESIDE_A_SPECIFIC_NAME = 0.3;
const THEME = { fewestInTopic: 3, fewestInRelease: 6, charactersPerMention: 1200 };
const MOST_SHARED_BY_TWO_ENTRIES = 0.35;

const isSameArea = (a: GlossaryEntry, b: GlossaryEntry): boolean =>
  AREAS.some((area) => area.includes(a) && area.includes(b));

function breadthOf({ issuer, sector, generic }: GlossaryEntry): keyof typeof POINTS_BY_BREADTH {
  if (issuer) return 'issuer';
  if (sector && generic) return 'widest';
  return sector || generic ? 'wide' : 'specific';
}

function recurs({ opening, told, body }: Evidence, text: string): boolean {
  if (!told || !body || body.count < Math.floor(text.length / THEME.charactersPerMention))
    return false;
  return (
    told.count + (opening ? 1 : 0) >= THEME.fewestInTopic || body.count >= THEME.fewestInRelease
  );
}

/** Leaves out a name that is met only in passing, and an entry whose figures the release lacks. */
function candidatesFor(texts: TopicTexts, release: Release): Candidate[] {
  const { title, text, issuer } = release;
  const missingClaims = claimsMissingFrom([release]);
  // In capitals, any word could pass for a short form.
  const headline = isShouted(title) ? '' : title;
  return [...presenceIn({ ...texts, headline, body: text, issuer })]
    .map(([entry, evidence]) => ({
      ...evidence,
      entry,
      isTheme: !entry.sector && !entry.issuer && recurs(evidence, text),
    }))
    .filter((it) => it.entry.sector || it.title || it.headline || it.opening || it.isTheme)
    .filter(({ entry }) => missingClaims(`${entry.what} ${entry.why}`).length === 0);
}

function pointsForTitle(candidate: Candidate, all: Candidate[]): number {
  const { entry, title, headline, opening, isTheme } = candidate;
  const isOutshone =
    entry.generic &&
    all.some((it) => (it.title || it.headline) && breadthOf(it.entry) === 'specific');
  const inTitle = (named: GlossaryEntry) =>
    POINTS_BY_BREADTH[breadthOf(named)].inTitle * (isOutshone ? SHARE_BESIDE_A_SPECIFIC_NAME : 1);
  if (title) return inTitle(entry) + POINTS.earlyInTitle / (1 + title.firstAt / 4);
  if (headline) return inTitle(entry) * SHARE_FOR_THE_SOURCE_HEADLINE;
  // Under the title "Help for fishermen", a release on one fisheries scheme is about that scheme.
  const sector = all.find((it) => it.title && it.entry.sector && isSameArea(it.entry, entry));
  return sector && isTheme && opening ? inTitle(sector.entry) : 0;
}

function pointsFor(candidate: Candidate, all: Candidate[]): number {
  const { entry, opening, told, body, issuer, isTheme } = candidate;
  return (
    POINTS_BY_BREADTH[breadthOf(entry)].always +
    pointsForTitle(candidate, all) +
    Math.log2(1 + (told?.count ?? 0)) +
    Math.log2(1 + (body?.count ?? 0)) / 2 +
    (opening ? POINTS.opening : 0) +
    (issuer && entry.sector ? POINTS.issuer : 0) +
    (isTheme && !entry.generic ? POINTS.theme : 0)
  );
}

/** The other half of a title such as "India–Oman trade agreement", if it has something new to say. */
function isSecondSubject({ entry, title, told }: Candidate, first: GlossaryEntry): boolean {
  const wordsOf = ({ what, why }: GlossaryEntry) => keywords(`${what} ${why}`);
  return (
    title !== undefined &&
    (told?.count ?? 0) > 1 &&
    !entry.generic &&
    !first.sector &&
    (!entry.sector || PARTNERS.includes(entry)) &&
    shareIn(wordsOf(entry), wordsOf(first)) <= MOST_SHARED_BY_TWO_ENTRIES
  );
}

/** The entry for a topic's real subject, or else for its sector. A title with two subjects gets two. */
export function backgroundFor(texts: TopicTexts, release: Release): GlossaryEntry[] {
  const [first, ...others] = candidatesFor(texts, release)
    .map((candidate, _, all) => ({ ...candidate, points: pointsFor(candidate, all) }))
    .sort((a, b) => b.points - a.points);
  if (!first) return [];
  const second = others.find((other) => isSecondSubject(other, first.entry));
  return second ? [first.entry, second.entry] : [first.entry];
}
