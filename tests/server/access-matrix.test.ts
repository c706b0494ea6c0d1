import { DAY_MS } from '@study/days';
import { readdirSync } from 'node:fs';
import { fillAccount } from '../support/full-account';
import { database, request, sql, stack } from '../support/stack';
import { addTopics } from '../support/topics';
import { newUser, stamped } from '../support/users';

const USERS = ['trial', 'free', 'pro', 'another user', 'editor'];
const CALLERS = ['signed out', ...USERS, 'scheduler'];

/** What a signed-in user can read. Nobody else reads anything, and nobody writes directly. */
const RELATIONS = {
  own: [
    'users',
    'entitlements',
    'study_windows',
    'review_events',
    'read_records',
    'review_items',
    'test_attempts',
    'flags',
  ],
  published: ['topics', 'topic_exams'],
  nothing: [
    'source_events',
    'questions',
    'test_sets',
    'story_topics',
    'edition_runs',
    'edition_drafts',
    'feed_items',
    'feed_polls',
    'pipeline_lease',
    'grouped_releases',
  ],
};

const exam = 'UPSC_CSE';
const verdict = async () => {
  const [id] = await addTopics(1);
  const [row] = await sql('select * from topics where id = $1', id);
  return [{ topic: id, seen_revision: Number(row.revision), seen_flags: 0 }, row];
};

/** Who may call each SQL function, and with what. */
const SQL_FUNCTIONS = {
  topic_changes: [USERS, () => ({ exam, needs_editions: true })],
  topic_headings: [USERS, () => ({ ids: [topic] })],
  topic_texts: [USERS, () => ({ ids: [topic], exam })],
  search_topics: [USERS, () => ({ query: 'drill' })],
  test_overview: [USERS, () => ({ exam, sections: ['Economy'] })],
  test_paper: [USERS, (caller) => ({ set_id: testSets[caller] ?? testSets.trial })],
  create_sectional_test: [USERS, () => ({ exam, section: 'Economy', question_count: 10 })],
  keep_account: [USERS, () => ({})],
  record_subscription: [USERS, (caller) => subscription(caller === 'pro' ? 30 : -1)],
  flagged_topics: [['editor'], () => ({})],
  dismiss_flags: [['editor'], async () => (await verdict())[0]],
  unpublish_topic: [['editor'], async () => (await verdict())[0]],
  correct_topic: [
    ['editor'],
    async () => {
      const [seen, { title, read_text: readText, remember_facts: rememberFacts }] = await verdict();
      return { ...seen, correction: { title, readText, rememberFacts, understandText: 'Mended.' } };
    },
  ],
};
/** Only the Edge Functions call these, with the secret key. */
const SERVER_FUNCTIONS = [
  'sync_state',
  'sync_commit',
  'all_review_events',
  'file_flag',
  'request_deletion',
  'weekly_candidates',
  'take_pipeline_lease',
  'add_releases',
  'save_grouping',
  'open_edition_run',
  'publish_edition',
  'prune_pipeline',
];

const EDGE_FUNCTIONS = {
  sync: [USERS, () => ({ entries: [] })],
  'flag-topic': [USERS, () => stamped({ topicId: topic, reason: 'Wrong.' })],
  'request-deletion': [USERS, () => ({})],
  'weekly-sets': [['scheduler'], () => ({})],
  'daily-pipeline': [['scheduler'], () => ({})],
};

const subscription = (days) => ({
  store: 'test-store',
  plan: 'monthly',
  expires_at: new Date(Date.now() + days * DAY_MS),
});
const callers = {
  'signed out': {},
  scheduler: { headers: { 'x-scheduler-secret': stack.schedulerSecret } },
};
const testSets = {};
let topic, draft;

beforeAll(async () => {
  [topic] = await addTopics(5);
  [draft] = await addTopics(1, { status: 'draft', title: 'Embargoed', publishedOn: '2999-01-01' });
  for (const name of USERS) {
    callers[name] = await newUser();
    testSets[name] = await fillAccount(callers[name], topic);
  }
  await Promise.all([callers.free.age(31), callers.pro.age(31), callers.editor.makeEditor()]);
  await callers.pro.rpc('record_subscription', subscription(30));
});

const read = (caller, path) =>
  request(`rest/v1/${path}`, undefined, { ...callers[caller], method: 'GET' });
const names = async (query) => (await sql(query)).map(({ name }) => name).sort();

/** Runs SQL in the caller's database role, as the API would, and undoes it. Gives the error code. */
async function errorCodeAs(caller, statement) {
  const client = await database.connect();
  const { id } = callers[caller];
  await client.query(
    `begin; set local role ${id ? 'authenticated' : 'anon'}; set local request.jwt.claim.sub = '${id ?? ''}'`,
  );
  const code = await client.query(statement).then(
    () => 'allowed',
    (error) => error.code,
  );
  await client.query('rollback').finally(() => client.release());
  return code;
}
const DENIED = '42501';

test('the matrix lists every table, view, SQL function and Edge Function', async () => {
  expect(
    await names(
      `select relname as name from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')`,
    ),
  ).toEqual(Object.values(RELATIONS).flat().sort());
  // Names that start with an underscore are the emulator's own.
  expect(
    await names(
      `select proname as name from pg_proc where pronamespace = 'public'::regnamespace and proname !~ '^_'`,
    ),
  ).toEqual([...Object.keys(SQL_FUNCTIONS), ...SERVER_FUNCTIONS].sort());
  expect(readdirSync('supabase/functions').filter((name) => /^[^_.]+$/.test(name))).toEqual(
    Object.keys(EDGE_FUNCTIONS).sort(),
  );
});

describe.each(CALLERS)('%s', (caller) => {
  const isUser = USERS.includes(caller);

  test.each(RELATIONS.own)(
    `reads ${isUser ? 'only their own' : 'no'} rows of %s`,
    async (table) => {
      const { status, body } = await read(caller, table);
      if (isUser)
        expect(new Set(body.map((row) => row.user_id ?? row.id))).toEqual(
          new Set([callers[caller].id]),
        );
      else expect([401, 403]).toContain(status);
    },
  );

  test.each([
    ['topics', 'id', ['remember_facts', '*']],
    [
      'topic_exams',
      'topic_id',
      ['why_angle', 'sample_question', 'sample_options', 'sample_explanation', '*'],
    ],
  ])('reads neither drafts nor Pro layers from %s', async (table, key, lockedColumns) => {
    const { status, body } = await read(
      caller,
      `${table}?select=${key}&${key}=in.(${topic},${draft})`,
    );
    if (isUser) expect(body).toEqual([{ [key]: topic }]);
    else expect([401, 403]).toContain(status);
    for (const column of lockedColumns)
      expect([401, 403]).toContain((await read(caller, `${table}?select=${column}`)).status);
  });

  test.each(RELATIONS.nothing)('cannot read %s', async (table) => {
    expect([401, 403]).toContain((await read(caller, table)).status);
  });

  test('cannot write to any table, nor reach the private schema', async () => {
    const tables =
      await sql(`select tablename, attname from pg_tables join pg_attribute on attrelid = format('%I.%I', schemaname, tablename)::regclass
      where schemaname = 'public' and attnum > 0 and attgenerated = ''`);
    const statements = new Set(
      tables.flatMap(({ tablename, attname }) => [
        `insert into ${tablename} default values`,
        `update ${tablename} set ${attname} = null`,
        `delete from ${tablename}`,
        `truncate ${tablename}`,
      ]),
    );
    for (const statement of [
      ...statements,
      'select private.erase_accounts()',
      'select from private.readable_topics',
    ]) {
      expect([statement, await errorCodeAs(caller, statement)]).toEqual([statement, DENIED]);
    }
  });

  test('cannot change a role or a trial through the API', async () => {
    for (const change of [{ role: 'editor' }, { trial_ends_at: '2099-01-01' }]) {
      const { status } = await request(
        `rest/v1/users?id=eq.${callers[caller].id ?? callers.trial.id}`,
        change,
        { ...callers[caller], method: 'PATCH' },
      );
      expect([401, 403]).toContain(status);
    }
  });

  test.each(SERVER_FUNCTIONS)('cannot call %s', async (name) => {
    const [{ pronargs }] = await sql('select pronargs from pg_proc where proname = $1', name);
    expect(await errorCodeAs(caller, `select ${name}(${Array(pronargs).fill('null')})`)).toBe(
      DENIED,
    );
  });

  for (const [path, functions] of [
    ['rest/v1/rpc', SQL_FUNCTIONS],
    ['functions/v1', EDGE_FUNCTIONS],
  ]) {
    for (const [name, [allowed, argsFor]] of Object.entries(functions)) {
      test(`${allowed.includes(caller) ? 'can' : 'cannot'} call ${name}`, async () => {
        const { status } = await request(`${path}/${name}`, await argsFor(caller), callers[caller]);
        expect(allowed.includes(caller) ? [200, 204] : [401, 403]).toContain(status);
      });
    }
  }
});

describe.each(USERS)('through the SQL functions, %s', (caller) => {
  test(`gets ${caller === 'free' ? 'no' : 'the'} Pro layers, and no draft`, async () => {
    const { rpc } = callers[caller];
    const ids = [topic, draft];
    const everything = JSON.stringify([
      await rpc('topic_texts', { ids, exam }),
      await rpc('topic_headings', { ids }),
      await rpc('topic_changes', { exam, needs_editions: true, since: 0 }),
      await rpc('search_topics', {}),
      await rpc('search_topics', { query: 'embargoed' }),
    ]);
    expect(everything).toContain('The Drill Board set its practice rate');
    expect(everything).not.toContain(draft);
    expect(
      ['quillform', 'An examiner could ask', 'Consider these'].map((words) =>
        everything.includes(words),
      ),
    ).toEqual(Array(3).fill(caller !== 'free'));
  });

  test('gets nothing of another user', async () => {
    const other = caller === 'trial' ? 'another user' : 'trial';
    const { rpc, sync, id } = callers[caller];
    expect((await rpc('test_paper', { set_id: testSets[other] })).status).toBe(404);
    expect(JSON.stringify(await rpc('test_overview', { exam, sections: [] }))).not.toContain(
      testSets[other],
    );
    const { events, attempts } = await sync();
    expect(events.map((event) => ({ id: event.id }))).toEqual(
      await sql('select id from review_events where user_id = $1', id),
    );
    expect(attempts).toMatchObject([{ testSetId: testSets[caller] }]);
  });
});

describe.each(Object.entries(SQL_FUNCTIONS))('%s', (name, [, argsFor]) => {
  const call = async (body) => callers.editor.rpc(name, body ?? (await argsFor('editor')));
  const setCalls = (calls) =>
    sql(
      'update private.rate_limits set calls = $2, since = now() where user_id = $1',
      callers.editor.id,
      calls,
    );

  test('refuses a malformed call and a flood, and keeps serving', async () => {
    expect((await call('{"ids":')).status).toBe(400);
    await call();
    await setCalls(600);
    expect(await call()).toMatchObject({
      status: 429,
      body: { message: 'Too many requests. Try again in a minute.' },
    });
    await setCalls(0);
    expect([200, 204]).toContain((await call()).status);
  });
});
