import { offlineIndexQuery, searchOffline, searchQuery } from '@/lib/topics/search';
import { newDevice } from '../support/device';
import { sql } from '../support/stack';
import { addDueTopics } from '../support/topics';
import { newUser } from '../support/users';

const FILTERS = { text: '', examId: 'RBI_B', subject: null, from: '2019-01-01', to: '2019-12-31' };
let user, account, index;

beforeAll(async () => {
  user = await newUser({ examId: 'RBI_B' });
  const add = (count, options) => addDueTopics(user, count, 0, { examIds: ['RBI_B'], ...options });
  await add(1, {
    title: 'RBI holds repo rate at 6.5% for 2031-32 with ₹2,50,000 crore',
    subject: 'Monetary Policy',
    publishedOn: '2019-01-10',
  });
  await add(330, { publishedOn: '2019-06-30', perDay: 15, examIds: ['RBI_B', 'SEBI_A'] });
  await add(1, { title: 'Bail ruling', examIds: ['CLAT_PG'], publishedOn: '2019-02-01' });
  const [withdrawn] = await add(1, { title: 'Withdrawn repo', publishedOn: '2019-02-01' });
  await sql("update topics set status = 'unpublished' where id = $1", withdrawn);
  ({ account } = await newDevice().signIn(user));
  index = await offlineIndexQuery(account, 0).queryFn();
});

async function searchServer(filters) {
  const query = { ...searchQuery(account, filters), pages: 99, gcTime: 0 };
  return (await account.queries.fetchInfiniteQuery(query)).pages.flat();
}

/** Also holds the device's search to the server's answer, order included. */
async function titles(changes) {
  const filters = { ...FILTERS, ...changes };
  const found = await searchServer(filters);
  expect(searchOffline(index, filters).map(({ id }) => id)).toEqual(found.map(({ id }) => id));
  return found.map(({ title }) => title);
}

test.each([
  'repo',
  'REPO Rate',
  '  rbi  hol',
  "RBI's",
  'RBI’s repo',
  '6.5%',
  '"repo',
  '(repo rate]',
  "repo' & !| :* \\",
  '2031-32',
  '250000',
  '₹2,50,000',
  'the repo rates',
])('%j finds the topic', async (text) =>
  expect(await titles({ text })).toEqual([expect.stringContaining('RBI holds repo')]),
);

test.each(['6.55', 'repo unicorn', 'withdrawn', "'); drop table topics; --"])(
  '%j finds nothing',
  async (text) => {
    expect(await titles({ text })).toEqual([]);
  },
);

test('a word that only a Pro layer holds finds nothing', async () => {
  expect(await titles({ text: 'quillform' })).toEqual([]);
});

test.each(['', '"" ()', 'drill'])(
  '%j pages through every topic once, newest first',
  async (text) => {
    const found = await titles({ text });
    expect(new Set(found).size).toBe(331);
    expect(found).toHaveLength(331);
    expect(found.at(-1)).toContain('RBI holds');
  },
);

test('exam, subject and dates narrow the results', async () => {
  expect(await titles({ text: 'bail' })).toEqual([]);
  expect(await titles({ text: 'bail', examId: null })).toHaveLength(1);
  expect(await titles({ examId: null })).toHaveLength(332);
  expect(await titles({ subject: 'Monetary Policy' })).toHaveLength(1);
  expect(await titles({ from: '2019-06-28', to: '2019-06-29' })).toHaveLength(30);
});
