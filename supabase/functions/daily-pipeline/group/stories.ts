import { DAY_MS } from '../../_shared/study/days.ts';
import type { Release } from '../types.ts';
import { similarityTo } from './fingerprint.ts';
import { reissueKey } from './reissues.ts';

export interface Fingerprinted extends Pick<Release, 'url' | 'title' | 'publishedAt' | 'source'> {
  fingerprint: string;
}

export interface Grouped extends Fingerprinted {
  /** The address of the first release that told the same event. */
  story: string;
}

/** How far back a release is compared with others. */
export const MEMORY_DAYS = 14;

const NEWS_CYCLE_MS = 2 * DAY_MS;

/** The similarity from which two releases tell one story. */
export const SAME_STORY = { inOneNewsCycle: 0.42, later: 0.6, legalTexts: 0.7 };

function similarityNeeded(a: Fingerprinted, b: Fingerprinted): number {
  const inOneCycle =
    Math.abs(Date.parse(a.publishedAt) - Date.parse(b.publishedAt)) <= NEWS_CYCLE_MS;
  // Two circulars or judgments share much wording even when they decide different things.
  if (a.source === b.source && a.source !== 'pib')
    return inOneCycle ? SAME_STORY.later : SAME_STORY.legalTexts;
  return inOneCycle ? SAME_STORY.inOneNewsCycle : SAME_STORY.later;
}

/** Gives each new release the story of the release most like it, or a story of its own. */
export function assignStories<T extends Fingerprinted>(
  batch: T[],
  known: Grouped[],
): (T & Grouped)[] {
  const similarities = similarityTo(batch.map(({ fingerprint }) => fingerprint));
  const matches = batch.map((release) => ({
    release,
    key: reissueKey(release),
    story: release.url,
    similarity: 0,
  }));

  function offer(earlier: Grouped): void {
    const key = reissueKey(earlier);
    const cosines = similarities(earlier.fingerprint);
    matches.forEach((match, index) => {
      const similarity = key && key === match.key ? Infinity : (cosines[index] ?? 0);
      if (similarity < SAME_STORY.inOneNewsCycle || similarity <= match.similarity) return;
      if (similarity < similarityNeeded(match.release, earlier)) return;
      Object.assign(match, { story: earlier.story, similarity });
    });
  }

  known.forEach(offer);
  return matches.map(({ release, story }) => {
    const grouped = { ...release, story };
    offer(grouped);
    return grouped;
  });
}
