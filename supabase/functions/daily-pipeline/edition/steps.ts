import { fingerprintOf } from '../group/fingerprint.ts';
import { assignStories, MEMORY_DAYS } from '../group/stories.ts';
import type { Ranker } from '../rank/ranker.ts';
import { shortlistOf } from '../rank/shortlist.ts';
import type { Release } from '../types.ts';
import { attemptDraft, type Desk } from './drafting.ts';
import { finishedTopics, nextAssignment, reportOf } from './lineup.ts';
import type { Edition, EditionStore, FinishedTopic, RunReport } from './store.ts';
import { CANDIDATE_DAYS, spanOf, STEP_BUDGET_MS } from './timetable.ts';

export interface Newsroom {
  store: EditionStore;
  ranker: Ranker;
  desk: Desk;
}

export type EditionStep =
  | { step: 'group'; releases: number }
  | { step: 'rank'; stories: number }
  | { step: 'write'; drafts: number }
  | { step: 'publish'; report: RunReport; topics: FinishedTopic[] }
  | { step: 'ready' | 'already published' };

const RELEASES_PER_GROUP_STEP = 100;

async function group(batch: Release[], edition: Edition, { store, ranker }: Newsroom) {
  const profiles = batch.map((release) => {
    const { text, issuer, ...heading } = release;
    return {
      ...heading,
      fingerprint: fingerprintOf(release, ranker.rarity),
      relevance: ranker.judge(release),
    };
  });
  await store.saveGrouping(
    assignStories(profiles, await store.grouped(spanOf(edition, MEMORY_DAYS))),
  );
}

/** Does the next small piece of an edition. What that is follows from the store alone. */
export async function advanceEdition(
  edition: Edition,
  newsroom: Newsroom,
  { mayPublish = true } = {},
): Promise<EditionStep> {
  const { store, desk } = newsroom;
  const { id, shortlist, isPublished } = await store.openRun(edition);
  if (isPublished) return { step: 'already published' };

  if (!shortlist) {
    const span = spanOf(edition, CANDIDATE_DAYS);
    const batch = await store.ungrouped(span, RELEASES_PER_GROUP_STEP);
    if (batch.length > 0) {
      await group(batch, edition, newsroom);
      return { step: 'group', releases: batch.length };
    }
    const ranked = shortlistOf(
      await store.judged(span),
      edition.isSample ? undefined : edition.newsDay,
    );
    await store.saveShortlist(id, ranked);
    return { step: 'rank', stories: ranked.saw.stories };
  }

  const attempts = await store.attempts(id);
  const deadline = performance.now() + STEP_BUDGET_MS;
  let drafts = 0;
  do {
    const assignment = nextAssignment(shortlist, attempts);
    if (!assignment) break;
    const attempt = await attemptDraft(assignment, desk, store);
    await store.saveAttempt(id, attempt);
    attempts.push(attempt);
    drafts += 1;
  } while (performance.now() < deadline);
  if (drafts > 0) return { step: 'write', drafts };

  if (!mayPublish) return { step: 'ready' };
  const topics = finishedTopics(shortlist, attempts);
  const report = reportOf(shortlist, attempts, topics);
  return (await store.publish(id, topics, report))
    ? { step: 'publish', report, topics }
    : { step: 'already published' };
}

/** Runs every remaining step. Undefined if some other run published the edition. */
export async function completeEdition(edition: Edition, newsroom: Newsroom) {
  for (;;) {
    const done = await advanceEdition(edition, newsroom);
    if (done.step === 'publish') return done;
    if (done.step === 'already published') return undefined;
  }
}
