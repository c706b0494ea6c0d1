import { type Day, DAY_MS, istDay, shiftDay } from '@study/days';
import { SYNC_BATCH_LIMIT } from '@study/entries';
import type { ExamId, Importance } from '@study/exams';
import type { Rating } from '@study/schedule';
import { chunksOf } from '@/lib/chunks';
import { sql } from './stack';
import { stamped, type TestUser } from './users';

export const daysFromToday = (days: number): Day => shiftDay(istDay(Date.now()), days);

// Not news: a made-up drill with the shape and the size of a published topic.
const READ =
  'The Drill Board set its practice rate at 6.25% on 5 March 2026, under Article 21 of its charter. ' +
  "The Board's exercise fund of ₹1,00,000 crore covers 2026-27 and reaches 640 districts. " +
  'Each district files one return within 45 days, and the Board publishes the totals every quarter. ' +
  'The decision replaces an earlier schedule and applies to all the members, whatever their size. ' +
  'It exists only so that the app can be tested.';
const UNDERSTAND =
  'A practice rate is what the members of the Drill Board pay when they borrow from it overnight. '.repeat(
    6,
  );
const FACTS = [
  'The Drill Board set its practice rate at 6.25% for all of its members, whatever their size.',
  'The exercise fund of the Drill Board holds ₹1,00,000 crore for the financial year 2026-27.',
  'The exercise fund reaches 640 districts, each of which files one return with the Board.',
  'A district must file its return within 45 days, in the form that is called the quillform.',
  'The Drill Board acts under Article 21 of its charter when it sets the practice rate.',
];
const ANGLE =
  'An examiner could ask for the rate, the size of the fund or the power that was used. '.repeat(3);
const STEM =
  'Consider these statements about the Drill Board:\n1. It set its practice rate at 6.25%.\n' +
  '2. Its exercise fund reaches 460 districts.\nWhich of the statements is correct?';

interface TopicOptions {
  title?: string;
  examIds?: ExamId[];
  subject?: string;
  importance?: Importance;
  /** By default long ago, so that no other test finds them in an edition. */
  publishedOn?: Day;
  /** Spreads them over the days before `publishedOn`. */
  perDay?: number;
  status?: 'draft' | 'published';
}

/** Adds topics called "<title> 1", "<title> 2" and so on, each with two questions. Gives their ids. */
export async function addTopics(count: number, options: TopicOptions = {}): Promise<string[]> {
  const {
    title = 'Practice drill',
    examIds = ['UPSC_CSE'],
    subject = 'Economy',
    importance = 2,
  } = options;
  const { publishedOn = daysFromToday(-400), perDay = count, status = 'published' } = options;
  const rows = await sql<{ id: string }>(
    `with source as (
      insert into source_events (url, title, domain, source, issuer, published_at, body)
      values ('http://127.0.0.1/drill/' || gen_random_uuid(), 'Drill notice', '127.0.0.1', 'drill',
        'Drill Board', '2020-03-05', $4) returning id)
    insert into topics (title, event_date, published_on, read_text, understand_text, remember_facts,
      source_event_ids, status)
    select $2 || ' ' || number, '2026-03-05', $3::date - (number - 1) / $7::int, $4, $5, $6, array[source.id], $8
    from generate_series(1, $1::int) as number, source returning id`,
    ...[count, title, publishedOn, READ, UNDERSTAND, FACTS, perDay, status],
  );
  const ids = rows.map(({ id }) => id);
  await sql(
    `with asked as (
      insert into questions (topic_id, stem, options, correct_index, explanation)
      select id, $6, $7, 0, $8 from unnest($1::uuid[]) as id, generate_series(1, 2))
    insert into topic_exams
    select id, exam, published_on, $3, $4, $5, $6, $7, 0, $8
    from unnest($1::uuid[]) as id join topics using (id), unnest($2::exam_id[]) as exam`,
    ...[
      ids,
      examIds,
      subject,
      importance,
      ANGLE,
      STEM,
      ['1 only', '2 only', 'Both', 'Neither'],
      `${FACTS[0]} ${FACTS[2]}`,
    ],
  );
  return ids;
}

export const rating = (
  topicId: string,
  given: Rating = 'good',
  daysAgo = 0,
  importance: Importance = 2,
) =>
  stamped({
    kind: 'rate' as const,
    topicId,
    rating: given,
    importance,
    on: daysFromToday(-daysAgo),
    at: Date.now() - daysAgo * DAY_MS,
  });

export async function syncAll(user: TestUser, entries: unknown[]): Promise<void> {
  for (const batch of chunksOf(entries, SYNC_BATCH_LIMIT))
    await user.sync(batch, Number.MAX_SAFE_INTEGER);
}

/** Puts new topics in the user's queue, all of which fell due `daysAgo`. */
export async function addDueTopics(
  user: TestUser,
  count: number,
  daysAgo = 0,
  options?: TopicOptions,
) {
  const ids = await addTopics(count, options);
  await syncAll(
    user,
    ids.map((id) => rating(id, 'shaky', daysAgo + 1)),
  );
  return ids;
}
