import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { istDay, shiftDay } from '../../supabase/functions/_shared/study/days.ts';
import { EXAM_IDS } from '../../supabase/functions/_shared/study/exams.ts';
import { emptyPipeline, rowsOf } from '../../supabase/functions/daily-pipeline/testing/database.ts';
import { samplesFrom } from '../../supabase/functions/daily-pipeline/testing/releases.ts';

const COMMAND = [
  'run',
  '-A',
  '--config',
  'supabase/functions/deno.json',
  'scripts/pipeline/main.ts',
];

const pipeline = (args, settings) =>
  spawnSync(Deno.execPath(), [...COMMAND, ...args], {
    encoding: 'utf8',
    env: { ...process.env, WRITER_MODEL_URL: '', ...settings },
  });

Deno.test.beforeEach(emptyPipeline);
Deno.test.afterAll(emptyPipeline);

Deno.test('--samples gives every exam 8 topics and a sectional test, once', async () => {
  assert.equal(pipeline(['--samples']).status, 0);
  const [topics, placed, questions] = await Promise.all(
    ['topics', 'topic_exams', 'questions'].map(rowsOf),
  );
  assert.ok(topics.every((topic) => topic.is_sample && topic.published_on === istDay(Date.now())));
  for (const examId of EXAM_IDS) {
    const own = placed.filter((row) => row.exam_id === examId);
    const sections = [...Map.groupBy(own, ({ subject }) => subject).values()].map((rows) =>
      questions.filter(({ topic_id }) => rows.some((row) => row.topic_id === topic_id)),
    );
    assert.ok(own.length >= 8 && own.length <= 12, examId);
    assert.ok(
      sections.some((section) => section.length >= 10),
      examId,
    );
  }
  assert.match(pipeline(['--samples']).stderr, /already an edition/);
  assert.deepEqual(await rowsOf('topics'), topics);
});

Deno.test('--replay ends today, keeps event dates, and does nothing the second time', async () => {
  const file = Deno.makeTempFileSync();
  const judgments = samplesFrom('sci', 8).map((sample) => JSON.stringify(sample));
  Deno.writeTextFileSync(file, judgments.join('\n'));
  const replay = () => pipeline(['--from', file, '--replay']);
  assert.equal(replay().status, 0);
  const topics = await rowsOf('topics');
  assert.deepEqual(
    topics.map((topic) => [topic.published_on, topic.event_date]).sort(),
    samplesFrom('sci', 8)
      .slice(1)
      .map(({ publishedAt }, at) => [
        shiftDay(istDay(Date.now()), at - 6),
        publishedAt.slice(0, 10),
      ]),
  );
  assert.equal(replay().stderr.match(/already published/g).length, 7);
  assert.deepEqual(await rowsOf('topics'), topics);
  Deno.removeSync(file);
});

Deno.test('--dry-run --json needs no database, and prints only JSON on standard output', () => {
  const [judgment] = samplesFrom('sci', 1);
  const date = shiftDay(judgment.publishedAt.slice(0, 10), 1);
  const { stdout, stderr } = pipeline(
    ['--from', 'samples', '--date', date, '--dry-run', '--json'],
    { SUPABASE_SECRET_KEY: '' },
  );
  const entry = JSON.parse(stdout).find(({ examId }) => examId === 'CLAT_PG');
  assert.deepEqual(
    [entry.date, entry.sourceUrls, typeof entry.sampleQuestion],
    [date, [judgment.url], 'string'],
  );
  assert.ok(stderr.startsWith(date));
});

Deno.test('half of the database settings is an error, not a reason to use the emulator', () => {
  const { status, stderr } = pipeline(['--samples'], { SUPABASE_SECRET_KEY: '' });
  assert.equal(status, 1);
  assert.match(stderr, /^Set both SUPABASE_URL and SUPABASE_SECRET_KEY/);
});
