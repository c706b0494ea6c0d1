import { type Day, DAY_MS, daysBetween } from '../../_shared/study/days.ts';
import { isPreview, isReaction } from '../rank/cues.ts';
import type { Rarity } from '../rank/features.ts';
import { type Landmark, landmarkOf } from '../rank/landmarks.ts';
import { PREVIEW_WAIT_DAYS } from '../rank/shortlist.ts';
import type { Release } from '../types.ts';
import { wordsOf } from '../words.ts';
import { wordsLike } from '../write/text/patterns.ts';
import { leadingTerms, similarityTo } from './fingerprint.ts';
import { reissueKey } from './reissues.ts';

export interface Fingerprinted extends Pick<Release, 'url' | 'title' | 'publishedAt' | 'source'> {
  fingerprint: string;
  isReply: boolean;
}

export interface Grouped extends Fingerprinted {
  /** The address of the first release that told the same event. */
  story: string;
}

const NEWS_CYCLE_MS = 3 * DAY_MS;

/** The cosine similarity from which two releases tell one story. */
const SAME_STORY = {
  oneLandmarkByName: 0.2,
  byName: 0.3,
  inOneNewsCycle: 0.42,
  withAReply: 0.5,
  later: 0.6,
  nearlyTheSameText: 0.7,
  theSameText: 0.9,
};

/** A word this rare is in about one release in fifty. */
const RARITY_OF_A_NAME = 3.9;

/** What a release is about by name: rare words of its title that also lead its text. */
function namesIn({ title, fingerprint }: Fingerprinted, rarity: Rarity): string[] {
  const leading = leadingTerms(fingerprint);
  return wordsOf(title).filter(
    (word) => leading.includes(word) && rarity(word) >= RARITY_OF_A_NAME,
  );
}

const kindOf = ({ title }: Fingerprinted) => landmarkOf({ title, text: '' });
const dayOf = ({ publishedAt }: Fingerprinted) => publishedAt.slice(0, 10);

/** Kinds whose releases follow a template, and so look alike whatever they decide. */
const TEMPLATED: Landmark[] = [
  'localWorks',
  'cabinetDecision',
  'headlineStatistics',
  'budgetMeasure',
  'newRule',
];

/** The steps by which a Bill, a deal or a scheme comes about. Each is news of its own. */
const STAGES = [
  `(?:into|in) (?:force|effect)`,
  `assent`,
  `pass(?:es|ed|age)`,
  `introduce[sd]`,
  `sign(?:s|ed|ing)?`,
  `launch(?:es|ed)?`,
  `approv(?:es|ed|al)`,
  `draft`,
].map((stage) => wordsLike(stage));

const stageOf = ({ title }: Fingerprinted) => STAGES.find((stage) => stage.test(title));

function isAnotherStage(release: Fingerprinted, earlier: Fingerprinted): boolean {
  const [stage, earlierStage] = [stageOf(release), stageOf(earlier)];
  return stage !== undefined && earlierStage !== undefined && stage !== earlierStage;
}

function similarityNeeded(
  release: Fingerprinted,
  earlier: Fingerprinted,
  storyDay: Day,
  rarity: Rarity,
): number {
  const apartMs = Math.abs(Date.parse(release.publishedAt) - Date.parse(earlier.publishedAt));
  const kind = kindOf(release);
  const isSameKind = kind !== undefined && kind === kindOf(earlier);
  const isSameRegulator = release.source === earlier.source && release.source !== 'pib';
  if (isSameRegulator || (isSameKind && TEMPLATED.includes(kind))) {
    return apartMs <= NEWS_CYCLE_MS ? SAME_STORY.later : SAME_STORY.nearlyTheSameText;
  }
  const daysOld = daysBetween(storyDay, dayOf(release));
  const isLaterDay = daysOld > 0;
  const followsPreview = isPreview(earlier) && !isPreview(release);
  // By now the preview may be a topic, which can't say how the event went.
  if (followsPreview && daysOld > PREVIEW_WAIT_DAYS) return SAME_STORY.theSameText;
  if (isLaterDay && isAnotherStage(release, earlier)) return SAME_STORY.theSameText;
  const hasReply = release.isReply || earlier.isReply;
  // Applause shares few words with the report that it applauds.
  if (isReaction(release.title) && !hasReply && apartMs <= NEWS_CYCLE_MS)
    return SAME_STORY.oneLandmarkByName;
  // A decision is news even if its scheme was a topic only yesterday.
  if (kind && !isSameKind && isLaterDay && !followsPreview) return SAME_STORY.nearlyTheSameText;
  if (apartMs > NEWS_CYCLE_MS) return SAME_STORY.later;
  // One ministry's replies share much wording, though each answers a question of its own.
  if (hasReply) return SAME_STORY.withAReply;

  const names = namesIn(earlier, rarity);
  if (!namesIn(release, rarity).some((name) => names.includes(name)))
    return SAME_STORY.inOneNewsCycle;
  return isSameKind ? SAME_STORY.oneLandmarkByName : SAME_STORY.byName;
}

/** Gives each new release the story of the release most like it, or a story of its own. */
export function assignStories<T extends Fingerprinted>(
  batch: T[],
  known: Grouped[],
  rarity: Rarity,
): (T & Grouped)[] {
  const similarities = similarityTo(batch.map(({ fingerprint }) => fingerprint));
  const matches = batch.map((release) => ({
    release,
    key: reissueKey(release),
    story: release.url,
    similarity: 0,
  }));

  const storyDays = new Map<string, Day>();

  function offer(earlier: Grouped): void {
    const storyDay = storyDays.get(earlier.story) ?? dayOf(earlier);
    storyDays.set(earlier.story, storyDay);
    const key = reissueKey(earlier);
    const cosines = similarities(earlier.fingerprint);
    matches.forEach((match, index) => {
      const similarity = key && key === match.key ? Infinity : (cosines[index] ?? 0);
      if (similarity < SAME_STORY.oneLandmarkByName || similarity <= match.similarity) return;
      if (similarity < similarityNeeded(match.release, earlier, storyDay, rarity)) return;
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
