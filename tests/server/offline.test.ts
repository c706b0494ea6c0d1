import { DAY_MS } from '@study/days';
import { RATINGS } from '@study/schedule';
import { isOffline } from '@/lib/errors';
import { restTopic, undoLast } from '@/lib/reviews/actions';
import { placeInQueue } from '@/lib/reviews/study-day';
import { eventsOf } from '@/lib/reviews/topic-log';
import { seededRandom } from '@/scripts/lib/random';
import { selectSettings } from '@/store/account-state';
import { discardRefused } from '@/store/outbox';
import { selectProgress, startSession } from '@/store/study-session';
import { newDevice, serverEventIds, serverQueue } from '../support/device';
import { request, sql } from '../support/stack';
import { addDueTopics, daysFromToday, rating } from '../support/topics';
import { newUser } from '../support/users';

async function studying(topicCount = 3) {
  const user = await newUser();
  const topics = await addDueTopics(user, topicCount, 10);
  return { user, topics, phone: await newDevice().signIn(user) };
}

function expireToken({ disk }) {
  const key = [...disk.keys()].find((name) => name.endsWith('auth-token'));
  disk.set(key, JSON.stringify({ ...JSON.parse(disk.get(key)), expires_at: 1 }));
}

beforeEach(() =>
  ['warn', 'error'].forEach((level) => jest.spyOn(console, level).mockImplementation()),
);

test('A signs out offline and B signs in: nothing of A shows or is sent as B', async () => {
  const { user: first, topics, phone } = await studying();
  phone.goOffline();
  await phone.rate(topics[0]);
  await phone.account.close({ keepUnsent: true });
  expect([...phone.disk.keys()]).toEqual([expect.stringContaining(`${first.id}/outbox/`)]);

  phone.goOnline();
  const second = await newUser();
  await phone.signIn(second);
  expect(phone.state().logs.size).toBe(0);
  expect(await serverEventIds(second)).toEqual([]);
  expect(await serverEventIds(first)).toHaveLength(3);

  await phone.account.close({ keepUnsent: true });
  await phone.signIn(first);
  expect(await serverEventIds(first)).toHaveLength(4);
});

test('a reply that arrives after signing out stores nothing', async () => {
  const { topics, phone } = await studying();
  await phone.rate(topics[0]);
  phone.network = async (send) => {
    const reply = await send();
    phone.goOnline();
    await phone.account.close({ keepUnsent: false });
    return reply;
  };
  await phone.account.refresh();
  expect([...phone.disk.keys()]).toEqual([]);
});

test('a phone that was offline for a week ends with the same queue as the second device', async () => {
  const { user, topics, phone } = await studying();
  const tablet = await newDevice().signIn(user);
  phone.goOffline();
  for (const [device, daysAgo, rating] of [
    [phone, 7, 'good'],
    [tablet, 5, 'again'],
    [phone, 3, 'shaky'],
    [tablet, 0, 'easy'],
  ]) {
    device.clockErrorMs = -daysAgo * DAY_MS;
    for (const topic of topics) await device.rate(topic, rating);
  }
  await tablet.sync();
  phone.clockErrorMs = 0;
  phone.goOnline();
  await phone.restart();
  await phone.sync();
  await tablet.sync();

  const queue = await serverQueue(user);
  expect(queue[0]).toMatchObject({ lastRating: 'easy', lapses: 1 });
  expect([phone.queue(), tablet.queue()]).toEqual([queue, queue]);
});

test('the server commits and the reply is lost: the retry changes nothing', async () => {
  const { user, topics, phone } = await studying();
  await phone.rate(topics[0]);
  await phone.account.save({ kind: 'flag', topicId: topics[0], reason: 'The date is wrong.' });
  for (const lost of ['sync', 'flag-topic']) {
    phone.network = (send, url) =>
      send().then((reply) => (url.endsWith(lost) ? Promise.reject(new Error('lost')) : reply));
    await phone.account.refresh();
    expect(isOffline(phone.state().problem)).toBe(true);
  }
  const committed = await serverQueue(user);
  phone.goOnline();
  await phone.sync();

  expect(await serverQueue(user)).toEqual(committed);
  expect(await serverEventIds(user)).toHaveLength(4);
  expect(await sql('select from flags where user_id = $1', user.id)).toHaveLength(1);
  expect(phone.state().outbox).toEqual([]);
});

test('a rating made while a batch is in flight is kept', async () => {
  const { user, topics, phone } = await studying();
  await phone.rate(topics[0], 'shaky');
  phone.network = async (send) => {
    const reply = await send();
    phone.goOffline();
    await phone.rate(topics[0], 'easy');
    return reply;
  };
  await phone.account.refresh();
  await phone.restart();
  expect(phone.state().outbox).toMatchObject([{ entry: { rating: 'easy' } }]);

  phone.goOnline();
  await phone.sync();
  expect(await serverQueue(user)).toContainEqual(
    expect.objectContaining({ id: topics[0], lastRating: 'easy' }),
  );
});

test('a refused entry stays with its reason and blocks no other', async () => {
  const { user, topics, phone } = await studying();
  const topicId = '00000000-0000-4000-8000-000000000000';
  await phone.account.save({ kind: 'read', topicId, on: daysFromToday(0) });
  await phone.account.save({ kind: 'flag', topicId, reason: 'Wrong.' });
  await phone.rate(topics[0]);
  await phone.sync();
  await phone.restart();

  expect(phone.state().outbox.map(({ refusal }) => refusal)).toEqual(
    Array(2).fill('This topic does not exist.'),
  );
  expect(await serverEventIds(user)).toHaveLength(4);
  await discardRefused(phone.account);
  await phone.restart();
  expect(phone.state().outbox).toEqual([]);
});

test('after a failure the outbox is sent again by itself', async () => {
  const { user, topics, phone } = await studying();
  phone.goOffline();
  await phone.rate(topics[0]);
  await phone.account.refresh();
  phone.goOnline();
  await new Promise((resolve) =>
    phone.account.store.subscribe(({ outbox }) => outbox.length === 0 && resolve()),
  );
  expect(await serverEventIds(user)).toHaveLength(4);
});

test.each([
  ['no connection', () => Promise.reject(new TypeError('Network request failed'))],
  ['a Wi-Fi login page', async () => new Response('<html>Log in</html>', { status: 403 })],
  [
    'a gateway’s refusal',
    async () => Response.json({ message: 'Invalid API key' }, { status: 401 }),
  ],
  ['a rate limit', async () => Response.json({ msg: 'Slow down' }, { status: 429 })],
])('%s during a token refresh does not sign the user out', async (_, network) => {
  const { user, topics, phone } = await studying();
  expireToken(phone);
  phone.network = network;
  await phone.restart();
  await phone.rate(topics[0]);
  await phone.account.refresh();
  expect(phone.state().problem).not.toBeNull();

  phone.goOnline();
  await phone.sync();
  expect(phone.wasSignedOut).toBe(false);
  expect(await serverEventIds(user)).toHaveLength(4);
});

test('a definite refusal signs the user out, and their work waits for the next sign-in', async () => {
  const { user, topics, phone } = await studying();
  await request('auth/v1/logout?scope=global', {}, user);
  expireToken(phone);
  await phone.rate(topics[0]);
  await phone.account.refresh();
  expect(phone.wasSignedOut).toBe(true);

  await phone.account.close({ keepUnsent: true });
  await phone.signIn(user);
  expect(await serverEventIds(user)).toHaveLength(4);
});

test('two devices that change different settings both have their way', async () => {
  const { user, phone } = await studying();
  const tablet = await newDevice().signIn(user);
  phone.goOffline();
  await phone.account.save({
    kind: 'settings',
    changes: { examId: 'RBI_B', examDate: daysFromToday(200) },
  });
  await tablet.sync();
  await tablet.account.save({ kind: 'settings', changes: { examId: 'CLAT_PG' } });
  phone.goOnline();
  for (const device of [tablet, phone, tablet]) await device.sync();
  for (const device of [phone, tablet]) {
    expect(selectSettings(device.state())).toMatchObject({
      examId: 'CLAT_PG',
      examDate: daysFromToday(200),
    });
  }
});

test('two devices each keep the windows that they add, and a fifth is refused aloud', async () => {
  const { user, phone } = await studying();
  const tablet = await newDevice().signIn(user);
  for (const [device, label] of [
    [phone, '1'],
    [phone, '2'],
    [phone, '3'],
    [tablet, '4'],
    [tablet, '5'],
  ]) {
    const window = { label, startTime: `0${label}:00`, days: [1], minutes: 5, enabled: true };
    await device.account.save({ kind: 'window', windowId: crypto.randomUUID(), window });
  }
  for (const device of [phone, tablet, phone]) await device.sync();
  expect(selectSettings(phone.state()).windows.map(({ label }) => label)).toEqual([...'1234']);
  expect(tablet.state().outbox).toMatchObject([
    { refusal: 'An account has at most 4 study windows.' },
  ]);
});

test('what a closed tab left unsent is sent by one that stayed open', async () => {
  const { user, topics, phone } = await studying();
  phone.host.sharesDisk = true;
  const closedTab = await newDevice().signIn(user);
  closedTab.goOffline();
  await closedTab.rate(topics[0]);
  closedTab.disk.forEach((value, key) => key.includes('/outbox/') && phone.disk.set(key, value));
  await phone.sync();
  expect(await serverEventIds(user)).toHaveLength(4);
  expect(phone.queue()).toEqual(await serverQueue(user));
});

test('a phone, which has no tabs, lists no keys at a refresh', async () => {
  const { phone } = await studying();
  const listKeys = jest.spyOn(phone.host.disk, 'getAllKeys');
  await phone.sync();
  expect(listKeys).not.toHaveBeenCalled();
});

test('a topic is early before its own day, but not while it waits for its turn after a gap', async () => {
  const { user, phone } = await studying(16);
  const [notDue] = await addDueTopics(user, 1, 3);
  await user.sync([rating(notDue, 'easy', 1)]);
  await phone.sync();
  const [carried] = phone.day().plan.upcoming[0].topicIds;
  expect([carried, notDue].map((id) => placeInQueue(phone.day(), id))).toMatchObject([
    { state: 'upcoming', isEarly: false },
    { state: 'upcoming', isEarly: true },
  ]);
});

test('a session does not offer to undo a later rating from another device', async () => {
  const { user, phone } = await studying();
  startSession(phone.account, null);
  const { topicId } = selectProgress(phone.state()).current;
  await phone.rate(topicId);
  await phone.sync();
  expect(selectProgress(phone.state()).undoable).toMatchObject({ topicId });

  const tablet = await newDevice().signIn(user);
  await tablet.rate(topicId, 'easy');
  for (const device of [tablet, phone]) await device.sync();
  expect(selectProgress(phone.state()).undoable).toBeUndefined();
});

test('1,000 ratings on two devices survive dropped, repeated and reordered requests, and restarts', async () => {
  const { user, topics, phone } = await studying(60);
  const devices = [phone, await newDevice().signIn(user)];
  const made = new Set(await serverEventIds(user));
  const random = seededRandom(8);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const delayed = [];
  const lost = () => Promise.reject(new Error('lost'));
  const faults = [
    lost,
    (send) => send().then(lost),
    (send) => Promise.all([send(), send()]).then(pick),
    (send) => delayed.push(send) && lost(),
    (send) => Promise.all([send(), delayed.pop()?.()]).then(([reply]) => reply),
    (send) => send(),
    (send) => send(),
  ];
  for (const device of devices) device.network = (send) => pick(faults)(send);

  const syncing = new Map();
  for (let count = 0; count < 1000; count++) {
    const device = pick(devices);
    const act = async (action) => {
      const stop = device.account.store.subscribe(({ outbox }) =>
        outbox.forEach(({ entry }) => made.add(entry.id)),
      );
      await action.finally(stop);
    };
    device.clockErrorMs = Math.round((count / 1000 - 1) * 9 * DAY_MS);
    await act(device.rate(pick(topics), pick(RATINGS)));
    if (random() < 0.06) await act(pick([undoLast, restTopic])(device.account, pick(topics)));
    if (random() < 0.15) syncing.set(device, device.account.refresh());
    if (random() < 0.15) await syncing.get(device);
    if (random() < 0.03) {
      device.account.stopSyncing();
      await device.account.device.close(() => true);
      await device.restart();
    }
  }

  for (const device of [...devices, ...devices]) {
    device.clockErrorMs = 0;
    device.goOnline();
    await device.sync();
    await Promise.all(delayed.splice(0).map((send) => send()));
    await device.restart();
  }
  const [{ ratings }] = await sql(
    "select count(*)::int as ratings from review_events where user_id = $1 and kind = 'rate'",
    user.id,
  );
  expect(ratings).toBe(1000 + topics.length);
  expect(await serverEventIds(user)).toEqual([...made].sort());
  for (const device of devices) {
    expect(
      [...device.state().logs.values()]
        .flatMap(eventsOf)
        .map(({ id }) => id)
        .sort(),
    ).toEqual([...made].sort());
    expect(device.queue()).toEqual(await serverQueue(user));
  }
}, 120_000);
