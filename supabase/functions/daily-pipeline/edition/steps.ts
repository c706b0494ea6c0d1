import { fingerprintOf } from '../group/fingerprint.ts';
import { assignStories } from '../group/stories.ts';
import type { Ranker } from '../rank/ranker.ts';
import { type Shortlist, shortlistOf } from '../rank/shortlist.ts';
import { stepBudget } from '../step-budget.ts';
import type { Release, Settings } from '../types.ts';
import { abandoned, attemptDraft, type Desk } from './drafting.ts';
import { finishedTopics, nextAssignment } from './lineup.ts';
import { reportOf } from './report.ts';
import type { Attempt, Edition, EditionStore } from './store.ts';
import { CANDIDATE_DAYS, MEMORY_DAYS, spanOf } from './timetable.ts';

/** The ranker and the writers are large, so each is loaded only by the step that needs it. */
export interface Newsroom {
  store: EditionStore;
  ranker(): Promise<Ranker>;
  desk(): Promise<Desk>;
}

export const openNewsroom = (store: EditionStore, settings: Settings): Newsroom => ({
  store,
  ranker: async () => (await import('../rank/ranker.ts')).shippedRanker,
  desk: async () => (await import('./desk.ts')).deskFromSettings(settings),
});

interface Progress {
  runId: string;
  shortlist: Shortlist;
  attempts: Attempt[];
}

const RELEASES_PER_GROUP_STEP = 100;

async function group(batch: Release[], edition: Edition, { ranker, store }: Newsroom) {
  const { rarity, judge } = await ranker();
  const profiles = batch.map((release) => {
    const { text, issuer, ...heading } = release;
    const relevance = judge(release);
    // Noise matches nothing, or a speech that mentions two events would join them into one.
    if ('noise' in relevance) return { ...heading, relevance, fingerprint: '', isReply: false };
    const fingerprint = fingerprintOf(release, rarity);
    return { ...heading, relevance, fingerprint, isReply: relevance.isReply };
  });
  const recent = spanOf(edition, CANDIDATE_DAYS);
  const older = { ...spanOf(edition, MEMORY_DAYS), before: recent.from };
  const known = [
    ...(await store.grouped(older, { withTopic: true })),
    ...(await store.grouped(recent)),
  ];
  await store.saveGrouping(assignStories(profiles, known, rarity));
  return { step: 'group', releases: batch.length } as const;
}

async function rank(runId: string, edition: Edition, store: EditionStore) {
  const releases = await store.judged(spanOf(edition, CANDIDATE_DAYS));
  const shortlist = shortlistOf(releases, edition.isSample ? undefined : edition.newsDay);
  await store.saveShortlist(runId, shortlist);
  return { step: 'rank', stories: shortlist.saw.stories } as const;
}

async function write(
  { runId, shortlist, attempts }: Progress,
  newsroom: Newsroom,
  isStuck: boolean,
) {
  const { store } = newsroom;
  const desk = await newsroom.desk();
  const budget = stepBudget();
  const made: Attempt[] = [];
  do {
    const assignment = nextAssignment(shortlist, [...attempts, ...made]);
    if (!assignment) break;
    const sources = await budget.waitFor(store.releasesAt(assignment.sourceUrls));
    const attempt = isStuck
      ? abandoned(assignment, desk)
      : await attemptDraft(assignment, sources, desk);
    await budget.waitFor(store.saveAttempt(runId, attempt));
    made.push(attempt);
  } while (!isStuck && !budget.isSpent());
  return { step: 'write', drafts: made.length } as const;
}

async function publish({ runId, shortlist, attempts }: Progress, store: EditionStore) {
  const topics = finishedTopics(shortlist, attempts, await store.passedDrafts(runId));
  const report = reportOf(shortlist, attempts, topics);
  const isFirst = await store.publish(runId, topics, report);
  return isFirst ? ({ step: 'publish', report, topics } as const) : undefined;
}

/**
 * Does the next small piece of an edition, which follows from the store alone. Undefined if the
 * edition is published, or only waits for its hour. `isStuck` gives up the draft that is next.
 */
export async function advanceEdition(
  edition: Edition,
  newsroom: Newsroom,
  { mayPublish = true, isStuck = false } = {},
) {
  const { store } = newsroom;
  const { id: runId, shortlist, isPublished } = await store.openRun(edition);
  if (isPublished) return undefined;

  if (!shortlist) {
    const batch = await store.ungrouped(spanOf(edition, CANDIDATE_DAYS), RELEASES_PER_GROUP_STEP);
    return batch.length > 0 ? group(batch, edition, newsroom) : rank(runId, edition, store);
  }
  const progress = { runId, shortlist, attempts: await store.attempts(runId) };
  if (nextAssignment(shortlist, progress.attempts)) return write(progress, newsroom, isStuck);
  return mayPublish ? publish(progress, store) : undefined;
}

/** Runs every remaining step. Undefined if some other run published the edition. */
export async function completeEdition(edition: Edition, newsroom: Newsroom) {
  for (;;) {
    const done = await advanceEdition(edition, newsroom);
    if (!done || done.step === 'publish') return done;
  }
}
