import { readTexts, textsByNeed } from '@/lib/topics/stored-texts';
import { newDevice, serverQueue } from '../support/device';
import { fillAccount } from '../support/full-account';
import { sql } from '../support/stack';
import { addDueTopics, addTopics, daysFromToday, rating, syncAll } from '../support/topics';
import { newUser } from '../support/users';

const recordsOf = ({ disk }, kind) => [...disk].filter(([key]) => key.split('/')[2] === kind);
const bytesOf = (records) => Buffer.byteLength(records.flat().join(''));

// Without a newer edition, the old topics that fill the queues would count as the latest.
beforeAll(() => addTopics(1, { publishedOn: daysFromToday(-100) }));

test('a queue of 2,500 arrives whole on a new device, within Android’s limits', async () => {
  const user = await newUser();
  const topics = await addDueTopics(user, 2500, 3);
  await syncAll(
    user,
    topics.map((id) => rating(id, 'good', 30)),
  );
  const phone = await newDevice().signIn(user);
  await phone.restart();

  expect(phone.queue()).toHaveLength(2500);
  expect(phone.queue()).toEqual(await serverQueue(user));
  expect(Math.max(...[...phone.disk].map(bytesOf))).toBeLessThan(1_000_000);
  expect(phone.bytesUsed()).toBeLessThan(6_000_000);
  expect(bytesOf(recordsOf(phone, 'text'))).toBeLessThanOrEqual(4_000_000);

  const { texts } = phone.state();
  expect(texts.size).toBeGreaterThan(1000);
  expect(new Set(texts.keys())).toEqual(new Set(textsByNeed(phone.state()).slice(0, texts.size)));

  phone.written = [];
  await phone.rate(phone.day().plan.portion[0]);
  await phone.sync();
  expect(phone.written.map((key) => key.split('/')[2])).toEqual(['outbox', 'logs', 'sync']);

  const farOff = textsByNeed(phone.state()).at(-1);
  await phone.rate(farOff, 'again');
  await phone.sync();
  expect(phone.state().texts.has(farOff)).toBe(true);
}, 120_000);

describe('a history of five pages', () => {
  const eventCount = (phone) =>
    [...phone.state().logs.values()].reduce((sum, { count }) => sum + count, 0);

  async function phoneLeftBehind() {
    const user = await newUser();
    const phone = await newDevice().signIn(user);
    const ratings = (await addTopics(100)).flatMap((id) =>
      Array.from({ length: 45 }, (_, index) => rating(id, 'shaky', 45 - index)),
    );
    await syncAll(user, ratings);
    return { user, phone };
  }

  test('is not written again for each page', async () => {
    const { user, phone } = await phoneLeftBehind();
    phone.written = [];
    await phone.sync();
    const writes = recordsOf(phone, 'logs').map(
      ([group]) => phone.written.filter((key) => key === group).length,
    );
    expect(Math.max(...writes)).toBeLessThanOrEqual(2);

    await phone.restart();
    expect(eventCount(phone)).toBe(4500);
    expect(phone.queue()).toEqual(await serverQueue(user));
  }, 60_000);

  test('goes on from the page at which the signal was lost', async () => {
    const { phone } = await phoneLeftBehind();
    let pagesLeft = 3;
    phone.network = (send, url) =>
      url.endsWith('/sync') && pagesLeft-- <= 0
        ? Promise.reject(new TypeError('Network request failed'))
        : send();
    await expect(phone.sync()).rejects.toThrow();
    await phone.restart();
    expect(eventCount(phone)).toBe(3000);

    pagesLeft = 2;
    await phone.sync();
    expect(eventCount(phone)).toBe(4500);
  }, 60_000);
});

test('14 days of editions and the whole queue are held, and older unread topics leave', async () => {
  const examIds = ['CLAT_PG'];
  const editions = await addTopics(20, { examIds, publishedOn: daysFromToday(-1), perDay: 1 });
  const user = await newUser({ examId: 'CLAT_PG' });
  const queued = await addDueTopics(user, 1, 0, { examIds });
  const phone = await newDevice().signIn(user);
  expect(new Set(phone.state().texts.keys())).toEqual(
    new Set([...editions.slice(0, 14), ...queued]),
  );

  const newest = await addTopics(1, { examIds, publishedOn: daysFromToday(0) });
  await phone.sync();
  await phone.restart();
  const expected = new Set([...newest, ...editions.slice(0, 13), ...queued]);
  expect(new Set(phone.state().texts.keys())).toEqual(expected);
  expect(new Set(phone.state().headings.keys())).toEqual(expected);
  expect(phone.state().download.hasAllTexts).toBe(true);
});

test('a correction arrives, and an unpublished topic leaves the queue and the cache', async () => {
  const user = await newUser();
  const [corrected, withdrawn] = await addDueTopics(user, 2);
  const phone = await newDevice().signIn(user);
  await sql(
    "update topics set understand_text = 'Mended.', corrected_at = now() where id = $1",
    corrected,
  );
  await sql("update topics set status = 'unpublished' where id = $1", withdrawn);
  await phone.sync();
  await phone.restart();

  expect(await readTexts(phone.account, [corrected, withdrawn])).toMatchObject([
    { understandText: 'Mended.', correctedOn: daysFromToday(0) },
  ]);
  expect(phone.day().plan.portion).toEqual([corrected]);
  expect((await newDevice().signIn(user)).day().plan.portion).toEqual([corrected]);
});

test('changing exam parks what it does not share, and changing back restores it', async () => {
  const user = await newUser();
  await addDueTopics(user, 2);
  const shared = await addDueTopics(user, 1, 0, { examIds: ['UPSC_CSE', 'RBI_B'] });
  const phone = await newDevice().signIn(user);
  const before = phone.queue();
  const changeTo = (examId) =>
    phone.account.save({ kind: 'settings', changes: { examId } }).then(phone.sync);

  await changeTo('RBI_B');
  expect(phone.day().plan.portion).toEqual(shared);
  expect(await readTexts(phone.account, shared)).toMatchObject([{ pro: { examId: 'RBI_B' } }]);
  await changeTo('UPSC_CSE');
  expect(phone.queue()).toEqual(before);
});

describe.each([
  ['garbled', (disk, key) => disk.set(key, '{"broken')],
  ['of the wrong shape', (disk, key) => disk.set(key, '[[7]]')],
  ['gone', (disk, key) => disk.delete(key)],
])('records that are %s are fetched again, with the outbox intact', (_, damage) => {
  test.each(['logs', 'headings', 'sync', 'download', 'text', 'lists'])('%s', async (kind) => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
    const examIds = ['SEBI_A'];
    const user = await newUser({ examId: 'SEBI_A' });
    const topics = await addDueTopics(user, 3, 0, { examIds });
    const phone = await newDevice().signIn(user);
    phone.goOffline();
    await phone.rate(topics[0], 'easy');
    const [queue, recent] = [phone.queue(), phone.day().recent];

    expect(recordsOf(phone, kind)).not.toEqual([]);
    recordsOf(phone, kind).forEach(([key]) => damage(phone.disk, key));
    await phone.restart();
    await readTexts(phone.account, topics);
    await phone.restart();
    phone.goOnline();
    await phone.sync();
    await phone.restart();

    expect([phone.queue(), await serverQueue(user), phone.day().recent]).toEqual([
      queue,
      queue,
      recent,
    ]);
    expect(await readTexts(phone.account, topics)).toHaveLength(3);
    expect(phone.state().cursor).toBeGreaterThan(0);
  });
});

test('a group of logs that another tab overwrote with an older one is fetched again', async () => {
  const user = await newUser();
  const [topic] = await addDueTopics(user, 1);
  const phone = await newDevice().signIn(user);
  const [older] = recordsOf(phone, 'logs');
  await phone.rate(topic, 'easy');
  await phone.sync();
  phone.disk.set(...older);

  await phone.restart();
  await phone.sync();
  expect(phone.queue()).toMatchObject([{ lastRating: 'easy' }]);
});

test('events stored in format 1 open whole, and move into logs as their groups change', async () => {
  const user = await newUser();
  const topics = await addDueTopics(user, 40);
  const phone = await newDevice().signIn(user);
  for (const [key, group] of recordsOf(phone, 'logs')) {
    phone.disk.delete(key);
    for (const { topicId, rows } of JSON.parse(group))
      phone.disk.set(`v1/${user.id}/events/${topicId}`, rows);
  }
  const { cursor, profile } = phone.state();
  phone.disk.set(`v1/${user.id}/sync`, JSON.stringify({ cursor, profile, topicCount: 40 }));

  for (const rated of [[], topics.slice(0, 1), topics]) {
    await phone.restart();
    for (const topic of rated) await phone.rate(topic);
    await phone.sync();
    await phone.restart();
    expect(phone.state().cursor).toBeGreaterThanOrEqual(cursor);
    expect(phone.queue()).toEqual(await serverQueue(user));
  }
  expect(recordsOf(phone, 'events')).toEqual([]);
});

test('synced test answers are there after a restart', async () => {
  const user = await newUser();
  const testSetId = await fillAccount(user, (await addTopics(5))[0]);
  const phone = await newDevice().signIn(user);
  await phone.restart();
  expect([...phone.state().attempts.keys()]).toEqual([testSetId]);
});

test('on a full disk texts give way to a rating; with none left, the rating fails aloud', async () => {
  const user = await newUser({ examId: 'NABARD_AB' });
  const topics = await addDueTopics(user, 3, 0, { examIds: ['NABARD_AB'] });
  const phone = await newDevice().signIn(user);
  phone.goOffline();
  phone.diskBytes = phone.bytesUsed();
  await phone.rate(topics[0]);
  expect(phone.state().texts.size).toBe(0);

  phone.diskBytes = phone.bytesUsed();
  const queue = phone.queue();
  await expect(phone.rate(topics[1])).rejects.toThrow('storage is full');
  phone.goOnline();
  await expect(phone.sync()).rejects.toThrow('storage is full');
  await phone.restart();
  expect(phone.queue()).toEqual(queue);
  expect(phone.state().outbox).toHaveLength(1);
});
