import type { Day } from '../../supabase/functions/_shared/study/days.ts';
import { EXAM_IDS } from '../../supabase/functions/_shared/study/exams.ts';
import type {
  EditionStore,
  Run,
  Span,
  WrittenAttempt,
} from '../../supabase/functions/daily-pipeline/edition/store.ts';
import type { Grouped } from '../../supabase/functions/daily-pipeline/group/stories.ts';
import type { Relevance } from '../../supabase/functions/daily-pipeline/rank/ranker.ts';
import type { JudgedRelease } from '../../supabase/functions/daily-pipeline/rank/shortlist.ts';
import type { Release } from '../../supabase/functions/daily-pipeline/types.ts';

/** The store of a dry run, which holds either samples or real releases and keeps nothing. */
export function memoryStore(): EditionStore {
  const releases = new Map<string, Release>();
  const groupings = new Map<string, Grouped & { relevance: Relevance }>();
  const runs = new Map<Day, Run & { attempts: Map<string, WrittenAttempt> }>();
  const droppedUrls = new Set<string>();
  const stories = new Map<string, Pick<JudgedRelease, 'closedTo' | 'citedUrls'>>();

  const keepFirst = <T>(map: Map<string, T>, key: string, value: T): T => {
    const kept = map.get(key) ?? value;
    map.set(key, kept);
    return kept;
  };
  const runOf = (id: string) =>
    keepFirst(runs, id, {
      id,
      startedAt: new Date().toISOString(),
      shortlist: null,
      isPublished: false,
      attempts: new Map(),
    });
  const historyOf = (story: string) => keepFirst(stories, story, { closedTo: [], citedUrls: [] });
  const within = <T extends { publishedAt: string }>({ from, before }: Span, all: Map<string, T>) =>
    [...all.values()]
      .filter(({ publishedAt }) => publishedAt >= from && publishedAt < before)
      .sort((a, b) => Date.parse(a.publishedAt) - Date.parse(b.publishedAt));

  return {
    addReleases: async (added) =>
      added.forEach((release) => keepFirst(releases, release.url, release)),
    releasesAt: async (urls) => urls.flatMap((url) => releases.get(url) ?? []),
    ungrouped: async (span, limit) =>
      within(span, releases)
        .filter(({ url }) => !groupings.has(url))
        .slice(0, limit),
    grouped: async (span, only) =>
      within(span, groupings).filter(({ story }) => !only || historyOf(story).citedUrls.length > 0),
    saveGrouping: async (grouped) =>
      grouped.forEach((release) => keepFirst(groupings, release.url, release)),
    judged: async (span) =>
      within(span, groupings).map((release) => ({
        ...release,
        ...historyOf(release.story),
        ...(droppedUrls.has(release.url) && { closedTo: [...EXAM_IDS] }),
        newsAt: release.publishedAt,
      })),
    openRun: async ({ day }) => runOf(day),
    async saveShortlist(runId, shortlist) {
      runOf(runId).shortlist ??= shortlist;
    },
    attempts: async (runId) => [...runOf(runId).attempts.values()],
    async saveAttempt(runId, attempt) {
      keepFirst(runOf(runId).attempts, attempt.attempt + attempt.story, attempt);
    },
    async passedDrafts(runId) {
      const passed = [...runOf(runId).attempts.values()].filter(({ problems }) => !problems.length);
      return new Map(
        passed.flatMap(({ story, draft }) => (draft ? [[story, draft] as const] : [])),
      );
    },
    async publish(runId, topics) {
      const run = runOf(runId);
      if (run.isPublished) return false;
      run.isPublished = true;
      for (const { story, sourceUrls, exams } of topics) {
        historyOf(story).citedUrls = sourceUrls;
        historyOf(story).closedTo.push(...exams.map(({ examId }) => examId));
      }
      for (const { story, attempt, problems } of run.attempts.values()) {
        if (attempt === 'first' || problems.length === 0) continue;
        for (const told of groupings.values()) if (told.story === story) droppedUrls.add(told.url);
      }
      return true;
    },
  };
}
