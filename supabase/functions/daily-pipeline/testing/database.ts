import { createServiceClient, unwrap } from '../../_shared/server/database.ts';

const url = Deno.env.get('SUPABASE_URL') ?? '';
// The pipeline command takes a real project from the same two settings, and these tests delete.
if (!url.startsWith('http://127.0.0.1:') || !Deno.env.has('SUPABASE_DB_URL')) {
  throw new Error('Run these tests with `npm test -- functions`, which gives them an emulator.');
}

export const database = createServiceClient(url, Deno.env.get('SUPABASE_SECRET_KEY'));

const KEYS = {
  topics: 'id',
  edition_runs: 'id',
  source_events: 'id',
  feed_items: 'url',
  feed_polls: 'feed',
  pipeline_lease: 'only_row',
} as const;

export async function emptyPipeline(): Promise<void> {
  for (const table of Object.keys(KEYS) as (keyof typeof KEYS)[]) {
    unwrap(await database.from(table).delete().not(KEYS[table], 'is', null));
  }
}

export const rowsOf = async (
  table: keyof typeof KEYS | 'topic_exams' | 'questions' | 'edition_drafts',
) => unwrap(await database.from(table).select());
