import type { Day } from '../../supabase/functions/_shared/study/days.ts';
import type {
  Attempt,
  EditionStore,
  FinishedTopic,
  Run,
  Span,
} from '../../supabase/functions/daily-pipeline/edition/store.ts';
import type { Grouped } from '../../supabase/functions/daily-pipeline/group/stories.ts';
import type { Relevance } from '../../supabase/functions/daily-pipeline/rank/ranker.ts';
import type { Release } from '../../supabase/functions/daily-pipeline/types.ts';

/** The store of a dry run, which holds either samples or real releases and keeps nothing. */
export function memoryStore(): EditionStore {
  const releases = new Map<string, Release>();
  const groupings = new Map<string, Grouped & { relevance: Relevance }>();
  const runs = new Map<Day, Run & { attempts: Map<string, Attempt> }>();
  const published: FinishedTopic[] = [];

  const keepFirst = <T>(map: Map<string, T>, key: string, value: T): T => {
    const kept = map.get(key) ?? value;
    map.set(key, kept);
    return kept;
  };
  const runOf = (id: string) =>
    keepFirst(runs, id, { id, shortlist: null, isPublished: false, attempts: new Map() });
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
    grouped: async (span) => within(span, groupings),
    saveGrouping: async (grouped) =>
      grouped.forEach((release) => keepFirst(groupings, release.url, release)),
    async judged(span) {
      const topicsOf = Map.groupBy(published, ({ story }) => story);
      return within(span, groupings).map((release) => ({
        ...release,
        usedBy: (topicsOf.get(release.story) ?? []).flatMap(({ exams }) =>
          exams.map(({ examId }) => examId),
        ),
      }));
    },
    openRun: async ({ day }) => runOf(day),
    async saveShortlist(runId, shortlist) {
      runOf(runId).shortlist ??= shortlist;
    },
    attempts: async (runId) => [...runOf(runId).attempts.values()],
    async saveAttempt(runId, attempt) {
      keepFirst(runOf(runId).attempts, attempt.attempt + attempt.story, attempt);
    },
    async publish(runId, topics) {
      if (runOf(runId).isPublished) return false;
      runOf(runId).isPublished = true;
      published.push(...topics);
      return true;
    },
  };
}
