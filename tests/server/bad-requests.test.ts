import { randomUUID } from 'node:crypto';
import { request, sql, stack } from '../support/stack';
import { addTopics, rating } from '../support/topics';
import { newUser, stamped } from '../support/users';

let user, topicId;
beforeEach(async () => ([user, [topicId]] = await Promise.all([newUser(), addTopics(1)])));

const call = (name, body, method) =>
  request(`functions/v1/${name}`, body, {
    token: user.token,
    method,
    headers: { 'x-scheduler-secret': stack.schedulerSecret },
  });

const GOOD_BODIES = {
  sync: () => ({ entries: [] }),
  'flag-topic': () => stamped({ topicId, reason: 'Wrong.' }),
  'request-deletion': () => ({}),
  'weekly-sets': () => ({}),
  'daily-pipeline': () => ({}),
};

test.each(Object.keys(GOOD_BODIES))(
  '%s refuses malformed and oversized requests, and keeps serving',
  async (name) => {
    const refusal = (status, words) => ({
      status,
      body: { error: expect.stringContaining(words) },
    });
    expect(await call(name, '{"entries":')).toEqual(refusal(400, 'not valid JSON'));
    expect(await call(name, '[]')).toEqual(refusal(400, 'expected object'));
    expect(await call(name, { padding: 'x'.repeat(600_000) })).toEqual(refusal(413, 'bytes'));
    expect(await call(name, undefined, 'GET')).toEqual(refusal(405, 'POST'));
    expect((await call(name, GOOD_BODIES[name]())).status).toBe(200);
  },
);

test.each(['sync', 'flag-topic', 'request-deletion'])(
  '%s refuses one user’s flood, for a minute',
  async (name) => {
    await call(name, GOOD_BODIES[name]());
    await sql('update private.rate_limits set calls = 600 where user_id = $1', user.id);
    expect(await call(name, GOOD_BODIES[name]())).toEqual({
      status: 429,
      body: { error: 'Too many requests. Try again in a minute.' },
    });
    expect((await (await newUser()).invoke(name, GOOD_BODIES[name]())).status).toBe(200);
    await sql(
      "update private.rate_limits set since = since - interval '1 minute' where user_id = $1",
      user.id,
    );
    expect((await call(name, GOOD_BODIES[name]())).status).toBe(200);
  },
);

test('the twenty-first report in a minute is the first to be refused', async () => {
  const replies = await Promise.all(
    Array.from({ length: 21 }, () => call('flag-topic', GOOD_BODIES['flag-topic']())),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(20).fill(200), 429]);
});

test('each stated size limit is named when it is passed', async () => {
  const ids = (length) => Array.from({ length }, () => randomUUID());
  const messageOf = async (reply) => JSON.stringify((await reply).body);
  expect(await messageOf(call('sync', { entries: ids(201).map(() => rating(topicId)) }))).toContain(
    'at most 200 entries',
  );
  expect(
    await messageOf(call('flag-topic', stamped({ topicId, reason: 'x'.repeat(301) }))),
  ).toContain('300 characters');
  expect(await messageOf(call('flag-topic', stamped({ topicId, reason: ' \n ' })))).toContain(
    'Say what looks wrong',
  );
  expect(await messageOf(user.rpc('topic_texts', { ids: ids(101), exam: 'RBI_B' }))).toContain(
    'at most 100',
  );
  expect(await messageOf(user.rpc('topic_headings', { ids: ids(501) }))).toContain('at most 500');
  expect(
    await messageOf(user.rpc('test_overview', { exam: 'RBI_B', sections: ids(31) })),
  ).toContain('at most 30');
  expect(await messageOf(user.rpc('search_topics', { query: 'x'.repeat(201) }))).toContain(
    '200 characters',
  );
  await user.makeEditor();
  const [{ revision }] = await sql('select revision::int from topics where id = $1', topicId);
  const correction = { title: 'x'.repeat(30_001) };
  expect(
    await messageOf(
      user.rpc('correct_topic', {
        topic: topicId,
        seen_revision: revision,
        seen_flags: 0,
        correction,
      }),
    ),
  ).toContain('30,000 characters');
});
