import assert from 'node:assert/strict';
import { DAY_MS, istDay, shiftDay } from '../_shared/study/days.ts';
import { istInstant, MINUTE_MS } from './ist-time.ts';
import { database, emptyPipeline, rowsOf } from './testing/database.ts';
import { samplesFrom } from './testing/releases.ts';
import { serveFunction } from './testing/served-function.ts';
import { lookAlike, paragraphs, pibPages, pibPath, rss, serveSite } from './testing/sites.ts';

const DAY = istDay(Date.now() - 2 * DAY_MS);
const at = (time) => istInstant(DAY, time);
const news = (source, count) => samplesFrom(source, count, `${shiftDay(DAY, -1)}T17:05:00+05:30`);
const pibSettings = (site, ...others) => ({
  EXTRA_FEEDS: JSON.stringify([...others, lookAlike('RssMain', `${site.origin}/feed`)]),
});

/** Ticks once a minute until nothing is due. */
async function tickFrom(served, now) {
  const steps = [];
  for (; steps.at(-1)?.step !== 'none'; now += MINUTE_MS) {
    steps.push(await served.tick(now));
    assert.equal(steps.at(-1).status, 200);
  }
  return steps;
}

/** A page that never answers, and a promise of its next request. */
function hangingPage() {
  let asked = () => {};
  return {
    page: () => new Promise(() => asked()),
    nextRequest: () => new Promise((resolve) => (asked = resolve)),
  };
}

async function killAt(hanging, settings, now) {
  await using served = await serveFunction(settings);
  const asked = hanging.nextRequest();
  const cutOff = assert.rejects(tickFrom(served, now));
  await Promise.race([asked, cutOff]);
  await served.kill();
  await cutOff;
}

const expireLease = () =>
  database
    .from('pipeline_lease')
    .update({ expires_at: '2020-01-01' })
    .eq('only_row', true)
    .throwOnError();

Deno.test.beforeEach(emptyPipeline);
Deno.test.afterAll(emptyPipeline);

Deno.test(
  'loopback feeds become an edition at 04:00, while broken feeds are reported',
  async () => {
    using elsewhere = serveSite({ '/feed': rss([]) });
    using site = serveSite({
      ...pibPages(news('pib', 14)),
      '/rbi': rss(
        news('rbi', 4).map(({ title, text, publishedAt }, id) => ({
          title,
          link: `/rbi/${id}`,
          pubDate: publishedAt,
          description: paragraphs(text),
        })),
      ),
      '/down': () => new Response(null, { status: 503 }),
      '/malformed': '<rss version="2.0"><channel><item><title>Cut off</title><link>/a',
      '/hindi': rss([{ title: 'मंत्रिमंडल ने नई योजना को मंजूरी दी', link: '/a' }]),
      '/html': '<!DOCTYPE html><html><body>Back soon</body></html>',
      '/moved': () => Response.redirect(`${elsewhere.origin}/feed`),
    });
    const broken = {
      '/down': /answered 503/,
      '/malformed': /not well-formed/,
      '/hindi': /not in English/,
      '/html': /HTML page/,
      '/moved': /off the feed's site/,
    };
    const feeds = [...Object.keys(broken), '/rbi'].map((path) =>
      lookAlike('rbi', site.origin + path),
    );
    await using served = await serveFunction(pibSettings(site, ...feeds));

    const night = await tickFrom(served, at('02:00'));
    assert.deepEqual(
      [...new Set(night.map(({ step }) => step))],
      ['poll', 'fetch', 'group', 'rank', 'write', 'none'],
    );
    assert.deepEqual(await rowsOf('topics'), [], 'drafts wait for 04:00');
    const polls = await rowsOf('feed_polls');
    for (const [path, problem] of Object.entries(broken)) {
      assert.match(polls.find(({ feed }) => feed.endsWith(path)).problem, problem);
    }
    assert.deepEqual(elsewhere.requests, []);

    const { report } = (await tickFrom(served, at('04:00'))).find(({ step }) => step === 'publish');
    const topics = await rowsOf('topics');
    const placed = await rowsOf('topic_exams');
    const questions = await rowsOf('questions');
    assert.equal(report.saw.releases, 18);
    assert.equal(topics.length, report.published.length);
    assert.ok(report.topicsPerExam.RBI_B >= 8);
    assert.equal(
      placed.filter((row) => row.exam_id === 'RBI_B').length,
      report.topicsPerExam.RBI_B,
    );
    for (const topic of topics) {
      assert.deepEqual([topic.status, topic.published_on], ['published', DAY]);
      assert.ok(topic.source_event_ids.length >= 1);
      assert.ok(questions.filter(({ topic_id }) => topic_id === topic.id).length >= 2);
    }
    assert.deepEqual((await rowsOf('edition_runs'))[0].report, report);

    await tickFrom(served, at('04:30'));
    assert.deepEqual(await rowsOf('topics'), topics, 'a second run changes nothing');
    assert.equal(site.requests.filter((path) => path === pibPath(0)).length, 1);
    assert.ok(!site.requests.includes('/rbi/0'), 'a whole text in the feed needs no page');
  },
);

Deno.test('two functions that tick at once make one edition', async () => {
  using site = serveSite(pibPages(news('pib', 4)));
  await using one = await serveFunction(pibSettings(site));
  await using other = await serveFunction(pibSettings(site));
  const steps = [];
  while (!steps.some(({ reason }) => reason === 'Nothing is due.')) {
    steps.push(...(await Promise.all([one, other, one].map((served) => served.tick(at('09:00'))))));
    assert.ok(steps.every(({ status }) => status === 200));
  }
  const [published, ...again] = steps.filter(({ step }) => step === 'publish');
  assert.deepEqual(again, []);
  assert.ok(published.report.published.length >= 3);
  assert.equal((await rowsOf('topics')).length, published.report.published.length);
  assert.deepEqual(site.requests, [...new Set(site.requests)], 'nothing is fetched twice');
});

Deno.test('killed while fetching and while writing, it still makes one whole edition', async () => {
  const hanging = hangingPage();
  using site = serveSite({ ...pibPages(news('pib', 4)), '/chat/completions': hanging.page });
  const page = site.pages[pibPath(2)];
  site.pages[pibPath(2)] = hanging.page;
  await killAt(hanging, pibSettings(site), at('02:00'));
  site.pages[pibPath(2)] = page;

  await using served = await serveFunction(pibSettings(site));
  assert.equal((await served.tick(at('02:05'))).reason, 'Another tick is at work.');
  for (const time of ['02:20', '02:28']) {
    await expireLease();
    await killAt(hanging, { ...pibSettings(site), WRITER_MODEL_URL: site.origin }, at(time));
  }
  assert.deepEqual(await rowsOf('topics'), []);

  await expireLease();
  await served.tick(at('02:29'));
  const [givenUp, ...others] = await rowsOf('edition_drafts');
  assert.match(givenUp.problems[0], /cut off again and again/);
  assert.deepEqual(others, []);

  const { report } = (await tickFrom(served, at('04:00'))).find(({ step }) => step === 'publish');
  assert.equal(report.saw.releases, 4);
  assert.ok(
    report.published.some(({ url }) => url === givenUp.story),
    'the retry wrote it',
  );
  assert.equal((await rowsOf('topics')).length, report.published.length);
});

Deno.test('from 03:30 to 04:30 the edition goes first, and without the model', async () => {
  using site = serveSite(pibPages(news('pib', 3)));
  await using served = await serveFunction({ ...pibSettings(site), WRITER_MODEL_URL: site.origin });
  let done;
  do done = await served.tick(at('02:00'));
  while (['poll', 'fetch', 'group'].includes(done.step));
  await database
    .from('edition_runs')
    .update({ started_at: new Date(at('02:00')) })
    .eq('day', DAY)
    .throwOnError();

  assert.equal((await tickFrom(served, at('03:30')))[0].step, 'write');
  assert.equal((await served.tick(at('04:30'))).step, 'poll');
  assert.equal((await served.tick(at('04:31'))).step, 'publish');
  assert.ok(!site.requests.includes('/chat/completions'));
});

Deno.test('only the scheduler may call it, and nobody while no secret is set', async () => {
  using site = serveSite(pibPages([]));
  await using served = await serveFunction(pibSettings(site));
  await using unset = await serveFunction({ ...pibSettings(site), SCHEDULER_SECRET: '' });
  assert.equal((await served.tick(at('02:00'), 'a guess')).status, 401);
  assert.equal((await served.tick(at('02:00'), '')).status, 401);
  assert.deepEqual(await unset.tick(at('02:00'), ''), {
    status: 503,
    error: 'SCHEDULER_SECRET is not set, so no job can run.',
  });
  assert.deepEqual(site.requests, []);
});

Deno.test('with no feed turned on it does nothing', async () => {
  await using served = await serveFunction({});
  assert.equal((await served.tick(at('04:00'))).reason, 'No feed is turned on.');
  assert.deepEqual(await rowsOf('edition_runs'), []);
});

// A bad body stops the call before its tick, which a developer's settings could point at real feeds.
Deno.test('the emulator serves it to the scheduler', async () => {
  const reply = await fetch(`${Deno.env.get('SUPABASE_URL')}/functions/v1/daily-pipeline`, {
    method: 'POST',
    headers: {
      apikey: Deno.env.get('SUPABASE_PUBLISHABLE_KEY'),
      'x-scheduler-secret': Deno.env.get('SCHEDULER_SECRET'),
    },
    body: '{',
  });
  assert.deepEqual(
    [reply.status, await reply.json()],
    [400, { error: 'The request is not valid JSON.' }],
  );
});
