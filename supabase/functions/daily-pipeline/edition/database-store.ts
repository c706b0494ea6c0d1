import type { PostgrestSingleResponse } from '@supabase/supabase-js';
import type { Json } from '../../_shared/database-types.ts';
import { type ServiceClient, unwrap } from '../../_shared/server/database.ts';
import type { Grouped } from '../group/stories.ts';
import { istStamp } from '../ist-time.ts';
import type { JudgedRelease, Shortlist } from '../rank/shortlist.ts';
import type { TopicDraft } from '../types.ts';
import type { Attempt, EditionStore, Span } from './store.ts';

const ROWS_PER_REPLY = 1000;
const RELEASES_PER_REQUEST = 100;
const RELEASE = 'url, title, published_at, source, issuer, text:body';

// Interfaces have no index signature, so the compiler can't see that they are JSON.
const asJson = (value: object | null) => value as Json;

const inIst = <Row extends { published_at: string | null }>({ published_at, ...row }: Row) => ({
  ...row,
  publishedAt: istStamp(Date.parse(String(published_at))),
});

interface Filterable<Query> {
  filter(column: string, operator: string, value: unknown): Query;
  order(column: string): Query;
}

const within = <Query extends Filterable<Query>>(span: Span, query: Query) =>
  query
    .filter('is_sample', 'eq', span.isSample)
    .filter('news_at', 'gte', span.from)
    .filter('news_at', 'lt', span.before)
    .order('news_at')
    .order('url');

async function everyRow<Row>(query: {
  range(from: number, to: number): PromiseLike<PostgrestSingleResponse<Row[]>>;
}): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = unwrap(await query.range(rows.length, rows.length + ROWS_PER_REPLY - 1));
    rows.push(...page);
    if (page.length < ROWS_PER_REPLY) return rows;
  }
}

export function databaseStore(database: ServiceClient): EditionStore {
  const releases = () => database.from('source_events');
  return {
    async addReleases(added, isSample) {
      for (let at = 0; at < added.length; at += RELEASES_PER_REQUEST) {
        const part = asJson(added.slice(at, at + RELEASES_PER_REQUEST));
        unwrap(await database.rpc('add_releases', { releases: part, as_samples: isSample }));
      }
    },
    async releasesAt(urls) {
      // One request each, since a list filter can't quote every character that an address may hold.
      const replies = await Promise.all(
        urls.map((url) => releases().select(RELEASE).eq('url', url)),
      );
      return replies.flatMap((reply) => unwrap(reply).map(inIst));
    },
    async ungrouped(span, limit) {
      return unwrap(
        await within(span, releases().select(RELEASE).is('story', null)).limit(limit),
      ).map(inIst);
    },
    async grouped(span, only) {
      const query = database
        .from('grouped_releases')
        .select('url, title, published_at, source, story, fingerprint, isReply:relevance->isReply');
      const wanted = only ? query.not('topic_id', 'is', null) : query;
      return (await everyRow(within(span, wanted))).map(inIst) as Grouped[];
    },
    async saveGrouping(grouped) {
      unwrap(await database.rpc('save_grouping', { releases: asJson(grouped) }));
    },
    async judged(span) {
      const query = database
        .from('grouped_releases')
        .select(
          'url, title, newsAt:news_at, story, relevance, closedTo:closed_to, citedUrls:cited_urls',
        );
      return (await everyRow(within(span, query))) as JudgedRelease[];
    },
    async openRun({ day, newsDay, isSample }) {
      const run = unwrap(
        await database.rpc('open_edition_run', {
          for_day: day,
          for_news_day: newsDay,
          of_samples: isSample,
        }),
      );
      return {
        id: run.id,
        startedAt: run.started_at,
        shortlist: run.shortlist as Shortlist | null,
        isPublished: run.published_at !== null,
      };
    },
    async saveShortlist(runId, shortlist) {
      const update = database.from('edition_runs').update({ shortlist: asJson(shortlist) });
      unwrap(await update.eq('id', runId).is('shortlist', null).is('published_at', null));
    },
    async attempts(runId) {
      const query = database.from('edition_drafts').select('story, attempt, writer, problems');
      return unwrap(await query.eq('run_id', runId).order('attempt')) as Attempt[];
    },
    async saveAttempt(runId, attempt) {
      const row = { ...attempt, run_id: runId, draft: asJson(attempt.draft) };
      unwrap(await database.from('edition_drafts').upsert(row, { ignoreDuplicates: true }));
    },
    async passedDrafts(runId) {
      const query = database.from('edition_drafts').select('story, draft, problems');
      const rows = unwrap(await query.eq('run_id', runId)).filter(
        ({ problems }) => !problems.length,
      );
      return new Map(rows.map(({ story, draft }) => [story, draft as unknown as TopicDraft]));
    },
    async publish(runId, topics, report) {
      return unwrap(
        await database.rpc('publish_edition', {
          run_id: runId,
          topics: asJson(topics),
          run_report: asJson(report),
        }),
      );
    },
  };
}
