import assert from 'node:assert/strict';
import { databaseStore } from '../../supabase/functions/daily-pipeline/edition/database-store.ts';
import {
  advanceEdition,
  completeEdition,
} from '../../supabase/functions/daily-pipeline/edition/steps.ts';
import { perExam } from '../../supabase/functions/daily-pipeline/rank/model.ts';
import {
  database,
  emptyPipeline,
  rowsOf,
} from '../../supabase/functions/daily-pipeline/testing/database.ts';
import { aRelease } from '../../supabase/functions/daily-pipeline/testing/releases.ts';
import { editionsBetween, makeEditions } from './editions.ts';
import { memoryStore } from './memory-store.ts';

const QUESTION = {
  stem: 'Which?',
  options: ['a', 'b', 'c', 'd'],
  correctIndex: 0,
  explanation: 'So.',
};
const [FIRST, SECOND] = editionsBetween('2026-03-10', '2026-03-11');
const NEXT_DAY = { publishedAt: '2026-03-10T12:00:00+05:30' };

/** A release that carries its own scores, so that these tests depend on no model and no writer. */
const scored = (title, scores, fields) =>
  aRelease({ title, issuer: JSON.stringify(scores), ...fields });
const many = (name, count, score) =>
  Array.from({ length: count }, (_, at) => scored(name + at, { RBI_B: score - at / 1000 }));

const writer = (name) => ({
  name,
  async write({
    event: {
      releases: [{ title, publishedAt }],
    },
    placements,
    attempt,
  }) {
    if (title.startsWith('throws')) throw new Error('Out of ink.');
    return {
      title: title === 'unstorable' ? 'half \ud83d' : title,
      eventDate: publishedAt.slice(0, 10),
      readText: 'word\u00a0word '.repeat(35),
      understandText: attempt,
      rememberFacts: ['1', '2', '3', '4'],
      questions: [QUESTION, QUESTION],
      angles: placements.map(({ examId }) => ({
        examId,
        whyAngle: 'Why',
        sampleQuestion: QUESTION,
      })),
    };
  },
});

const newsroomOf = (store) => ({
  store,
  ranker: async () => ({
    rarity: () => 1,
    judge: ({ title, issuer, text }) =>
      issuer === '"noise"'
        ? { noise: 'a greeting' }
        : {
            scores: perExam((id) => JSON.parse(issuer)[id] ?? 0),
            subjects: perExam(() => 'Economy'),
            words: 300,
            isReply: text.endsWith('reply'),
            isPreview: title.includes(' to '),
          },
  }),
  desk: async () => ({
    writers: { first: writer('model'), retry: writer('built-in') },
    check: ({ title, understandText }) =>
      title === 'hopeless' || (title === 'shaky' && understandText === 'first')
        ? ['A wrong figure.']
        : [],
  }),
});

const make = (store, editions, releases) =>
  makeEditions(editions, releases, newsroomOf(store), () => {});
const titles = (entries, { day }) =>
  entries.filter(({ date }) => date === day).map(({ title }) => title);

Deno.test.beforeEach(emptyPipeline);
Deno.test.afterAll(emptyPipeline);

for (const [kind, open] of Object.entries({
  memory: memoryStore,
  database: () => databaseStore(database),
})) {
  Deno.test(
    `${kind}: a full day stops at 12, and its rest fills the next at importance 1`,
    async () => {
      const entries = await make(open(), [FIRST, SECOND], many('big', 15, 2.5));
      assert.equal(titles(entries, FIRST).length, 12);
      assert.deepEqual(titles(entries, SECOND), ['big12', 'big13', 'big14']);
      assert.deepEqual(
        entries.map(({ importance }) => importance),
        [...Array(12).fill(3), 1, 1, 1],
      );
    },
  );

  Deno.test(`${kind}: a thin day is filled to 8, but never with noise`, async () => {
    const store = open();
    const releases = [
      ...many('good', 2, 1.8),
      ...many('minor', 9, 0.6),
      scored('idle', {}),
      scored('wish', 'noise'),
    ];
    assert.equal((await make(store, [FIRST], releases)).length, 8);
    const { report } = await completeEdition(SECOND, newsroomOf(store));
    assert.deepEqual(
      report.published.map(({ title }) => title),
      ['minor6', 'minor7', 'minor8'],
    );
    assert.match(report.shortfalls[0], /RBI Grade B is short. Relevant unused events: 3\./);
  });

  Deno.test(`${kind}: a failed topic is written once more, then dropped for the next`, async () => {
    const store = open();
    const failing = ['hopeless', 'throws', 'unstorable', 'shaky'].map((title, at) =>
      scored(title, { RBI_B: 3 - at / 10 }),
    );
    await store.addReleases([...failing, ...many('big', 12, 2)], false);
    const { report } = await completeEdition(FIRST, newsroomOf(store));
    assert.equal(report.topicsPerExam.RBI_B, 12);
    assert.deepEqual(
      report.published.slice(0, 2).map(({ title, writer }) => [title, writer]),
      [
        ['shaky', 'built-in'],
        ['big0', 'model'],
      ],
    );
    assert.deepEqual(
      report.dropped.map(({ title, problems }) => [title, ...problems]),
      [
        ['hopeless', 'A wrong figure.'],
        ['throws', 'The writer failed: Out of ink.'],
        ['unstorable', "It holds a character that can't be stored."],
      ],
    );
    assert.deepEqual((await completeEdition(SECOND, newsroomOf(store))).report.dropped, []);
  });

  Deno.test(`${kind}: a dropped story is tried again when a fuller release tells it`, async () => {
    const text = 'Tariffs on steel, yarn, shrimp, gems, toys and tea will fall. '.repeat(5);
    const fuller = scored('fuller', { RBI_B: 2 }, { text, ...NEXT_DAY });
    const entries = await make(
      open(),
      [FIRST, SECOND],
      [scored('hopeless', { RBI_B: 1 }, { text }), fuller],
    );
    assert.deepEqual(
      entries.map(({ title, sourceUrls }) => [title, sourceUrls.length]),
      [['fuller', 2]],
    );
  });

  Deno.test(
    `${kind}: a story that is told again three weeks later is not published twice`,
    async () => {
      const store = open();
      await make(store, [FIRST], [scored('treaty', { RBI_B: 2 })]);
      const again = scored('treaty', { RBI_B: 2 }, { publishedAt: '2026-03-30T12:00:00+05:30' });
      assert.deepEqual(await make(store, editionsBetween('2026-03-31', '2026-03-31'), [again]), []);
    },
  );

  Deno.test(`${kind}: one event is one topic, which no exam gets twice`, async () => {
    const tellings = [scored('treaty', { RBI_B: 1 }), scored('treaty', { RBI_B: 2 })];
    const repeat = scored('treaty', { RBI_B: 3, CLAT_PG: 2 }, NEXT_DAY);
    const entries = await make(open(), [FIRST, SECOND], [...tellings, repeat]);
    const sources = [tellings[1].url, tellings[0].url];
    assert.deepEqual(
      entries.map(({ date, examId, sourceUrls }) => [date, examId, sourceUrls]),
      [
        [FIRST.day, 'RBI_B', sources],
        [SECOND.day, 'CLAT_PG', sources],
      ],
    );
    assert.equal((await rowsOf('topics')).length, kind === 'database' ? 1 : 0);
  });

  Deno.test(
    `${kind}: yesterday's reply does not swallow news that is only somewhat like it`,
    async () => {
      const releases = [
        scored(
          'asked',
          { RBI_B: 2 },
          { text: 'camel herd census breed milk wool fodder pasture desert reply' },
        ),
        scored(
          'counted',
          { RBI_B: 2 },
          { text: 'camel herd census breed milk drone photo tally village app', ...NEXT_DAY },
        ),
      ];
      assert.deepEqual(titles(await make(open(), [FIRST, SECOND], releases), SECOND), ['counted']);
    },
  );

  Deno.test(`${kind}: an edition uses the 7 days before its 04:00 IST`, async () => {
    const store = open();
    const stamps = {
      stale: '03-02T23:59',
      week: '03-03T00:00',
      early: '03-10T03:59',
      late: '03-10T04:00',
    };
    await store.addReleases(
      Object.entries(stamps).map(([title, at]) =>
        scored(title, { RBI_B: 2 }, { publishedAt: `2026-${at}:00+05:30` }),
      ),
      false,
    );
    const entries = await make(store, [FIRST, SECOND], []);
    assert.deepEqual(
      [titles(entries, FIRST), titles(entries, SECOND)],
      [['early', 'week'], ['late']],
    );
  });

  Deno.test(`${kind}: runs that race or repeat publish one edition between them`, async () => {
    const store = open();
    const releases = many('big', 5, 2);
    const runs = await Promise.all([1, 2, 3].map(() => make(store, [FIRST], releases)));
    assert.deepEqual(runs.map((entries) => entries.length).sort(), [0, 0, 5]);
    assert.deepEqual(await make(store, [FIRST], releases), []);
  });
}

Deno.test('the main source is the report of an event, not the praise of it', async () => {
  const text =
    'Six hill districts get a council with powers over land, schools and forests. '.repeat(5);
  const tellings = [
    scored('PM hails the accord', { UPSC_CSE: 2.5 }, { text }),
    scored('Accord signed', { UPSC_CSE: 2 }, { text }),
  ];
  assert.deepEqual(titles(await make(memoryStore(), [FIRST], tellings), FIRST), ['Accord signed']);
});

Deno.test(
  'a crowded-out story beats marginal news the next day, but not important news',
  async () => {
    const isCarriedPast = async (score) => {
      const next = many('next', 12, score).map((release) => ({ ...release, ...NEXT_DAY }));
      const entries = await make(
        memoryStore(),
        [FIRST, SECOND],
        [...many('big', 13, 2.9), ...next],
      );
      return titles(entries, SECOND).includes('big12');
    };
    assert.deepEqual([await isCarriedPast(1.2), await isCarriedPast(1.5)], [true, false]);
  },
);

Deno.test('a preview waits a day, and gives way to the report of its event', async () => {
  const text = 'Drivers own the ferry service, share its profits and pay no commission.';
  const releases = [
    scored('Minister to launch ferries', { RBI_B: 2 }, { text }),
    scored('Delhi to host bankers', { RBI_B: 1.8 }),
    scored('Minister launches ferries', { RBI_B: 1.9 }, { text, ...NEXT_DAY }),
  ];
  const entries = await make(memoryStore(), [FIRST, SECOND], releases);
  assert.deepEqual(
    entries.map(({ date, title, importance }) => [date, title, importance]),
    [
      [SECOND.day, 'Minister launches ferries', 2],
      [SECOND.day, 'Delhi to host bankers', 2],
    ],
  );
});

Deno.test('a full day takes another subject before a second story on one scheme', async () => {
  const releases = [
    scored('Mudra loans for tailors double', { RBI_B: 2.2 }),
    scored('Mudra defaults by lorry owners fall', { RBI_B: 2.1 }),
    ...many('other', 11, 2),
  ];
  const published = titles(await make(memoryStore(), [FIRST], releases), FIRST);
  assert.deepEqual(
    published.filter((title) => title.startsWith('Mudra')),
    ['Mudra loans for tailors double'],
  );
});

Deno.test('an edition that the database refuses leaves no part of itself', async () => {
  const store = databaseStore(database);
  const spoiling = {
    ...store,
    publish: (id, topics, report) =>
      store.publish(id, topics.with(-1, { ...topics.at(-1), readText: 'Short.' }), report),
  };
  await assert.rejects(make(spoiling, [FIRST], many('big', 3, 2)), /read_has_60_to_90_words/);
  assert.deepEqual(await rowsOf('topics'), []);
  assert.equal((await advanceEdition(FIRST, newsroomOf(store))).topics.length, 3);
});

Deno.test('a run that found nothing does not close its day', async () => {
  const store = databaseStore(database);
  await make(store, [FIRST], []);
  assert.equal(await completeEdition(FIRST, newsroomOf(store)), undefined);
  assert.equal((await make(store, [FIRST], many('big', 2, 2))).length, 2);
});

Deno.test('a judgment listed weeks late is fresh news, under its true date', async () => {
  const store = databaseStore(database);
  await store.addReleases(
    [
      scored(
        'ruling',
        { CLAT_PG: 2.7 },
        { publishedAt: '2026-02-02T23:59:00+05:30', listedAt: '2026-03-09T10:00:00+05:30' },
      ),
    ],
    false,
  );
  const [{ eventDate, importance }] = await make(store, [FIRST], []);
  assert.deepEqual([eventDate, importance], ['2026-02-02', 3]);
});

Deno.test('a topic that an editor has unpublished goes to no further exam', async () => {
  const store = databaseStore(database);
  await make(store, [FIRST], [scored('treaty', { RBI_B: 2 })]);
  await database
    .from('topics')
    .update({ status: 'unpublished' })
    .eq('title', 'treaty')
    .throwOnError();
  assert.deepEqual(await make(store, [SECOND], [scored('treaty', { CLAT_PG: 2 })]), []);
});

Deno.test('samples make way for real topics, and never follow them', async () => {
  const store = databaseStore(database);
  const sample = scored('sample', { RBI_B: 2 }, { publishedAt: '2024-05-01T12:00:00+05:30' });
  await make(store, [{ ...FIRST, isSample: true }], [sample]);
  await make(store, [FIRST], many('real', 1, 2));
  assert.deepEqual((await rowsOf('topic_exams')).map((row) => row.published_on).sort(), [
    '2024-05-01',
    FIRST.day,
  ]);
  assert.deepEqual(await make(store, [{ ...SECOND, isSample: true }], [sample]), []);
});

Deno.test('pruning keeps the sources that topics cite, and the run reports', async () => {
  await make(databaseStore(database), [FIRST], [scored('cited', { RBI_B: 2 }), scored('idle', {})]);
  await database.rpc('prune_pipeline', { as_of: '2100-01-01' }).throwOnError();
  assert.deepEqual(
    (await rowsOf('source_events')).map(({ title }) => title),
    ['cited'],
  );
  assert.deepEqual(await rowsOf('edition_drafts'), []);
  assert.equal((await rowsOf('edition_runs')).length, 1);
});
