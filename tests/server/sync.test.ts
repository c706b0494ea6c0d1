import { DAY_MS } from '@study/days';
import { serverEventIds, serverQueue } from '../support/device';
import { sql } from '../support/stack';
import { addTopics, daysFromToday, rating } from '../support/topics';
import { newUser, stamped } from '../support/users';

let user, topic;
beforeEach(async () => ([user, [topic]] = await Promise.all([newUser(), addTopics(1)])));

const setExamDate = (examDate) => user.sync([stamped({ kind: 'settings', changes: { examDate } })]);

test('a rating makes a review item and a read record, and its undo takes the item away', async () => {
  const good = rating(topic);
  await user.sync([good]);
  expect(await serverQueue(user)).toEqual([
    {
      id: topic,
      ease: 2.5,
      intervalDays: 3,
      dueOn: daysFromToday(3),
      lapses: 0,
      lastRating: 'good',
    },
  ]);
  expect(await sql('select from read_records where user_id = $1', user.id)).toHaveLength(1);

  await user.sync([stamped({ kind: 'undo', topicId: topic, on: good.on, voids: good.id })]);
  expect(await serverQueue(user)).toEqual([]);
});

test('the later timestamp wins, whatever the order of arrival', async () => {
  const later = rating(topic, 'easy');
  await user.sync([later]);
  await user.sync([{ ...rating(topic, 'shaky'), at: later.at - 1000 }]);
  expect(await serverQueue(user)).toMatchObject([{ lastRating: 'easy' }]);
});

test('a clock set in the future does not win for ever, even when its entries are sent again', async () => {
  const at = Date.now() + 400 * DAY_MS;
  const fromTheFuture = [
    rating(topic, 'easy', -400),
    stamped({ kind: 'settings', changes: { examId: 'RBI_B' }, at }),
  ];
  const { events } = await user.sync(fromTheFuture);
  expect(events[0].at).toBeLessThan(Date.now() + 1000);
  expect(await serverQueue(user)).toMatchObject([{ dueOn: daysFromToday(4) }]);

  await user.sync([
    rating(topic, 'shaky'),
    stamped({ kind: 'settings', changes: { examId: 'CLAT_PG' } }),
  ]);
  expect((await user.sync(fromTheFuture)).profile.settings.examId).toBe('CLAT_PG');
  expect(await serverQueue(user)).toMatchObject([{ lastRating: 'shaky', dueOn: daysFromToday(1) }]);
});

test('each entry gets its own answer, and a bad one blocks no other', async () => {
  const [draft] = await addTopics(1, { status: 'draft' });
  const good = rating(topic);
  const { results } = await user.sync([
    { ...rating(topic), rating: 'superb' },
    7,
    rating(draft),
    { ...rating(topic), on: '2027-02-30' },
    good,
    good,
  ]);
  expect(results.map(({ refusal }) => refusal)).toEqual([
    expect.stringMatching(/^rating: /),
    expect.stringContaining('expected object'),
    'This topic does not exist.',
    expect.stringMatching(/^on: /),
    undefined,
    undefined,
  ]);
  expect(await serverEventIds(user)).toEqual([good.id]);
});

test('simultaneous requests apply each entry once and fold them all', async () => {
  const entries = [9, 6, 3, 0].map((daysAgo) => rating(topic, 'again', daysAgo));
  await Promise.all([...entries, ...entries].map((entry) => user.sync([entry])));
  expect(await serverEventIds(user)).toHaveLength(4);
  expect(await serverQueue(user)).toMatchObject([{ lapses: 3 }]);
});

test('setting, moving and clearing the exam date re-dates the queue and keeps its intervals', async () => {
  await user.sync([30, 20, 0].map((daysAgo) => rating(topic, 'easy', daysAgo)));
  const [uncapped] = await serverQueue(user);
  for (const days of [10, 20]) {
    await setExamDate(daysFromToday(days));
    expect(await serverQueue(user)).toEqual([{ ...uncapped, dueOn: daysFromToday(days - 2) }]);
  }
  await setExamDate(null);
  expect(await serverQueue(user)).toEqual([uncapped]);
});

test('the user comes from the token, and settings reach neither role nor trial', async () => {
  const other = await newUser();
  const { profile } = await user.sync();
  const changes = { role: 'editor', trialEndsAt: 4e12, trial_ends_at: '2099-01-01' };
  await user.invoke('sync', {
    account: other.id,
    entries: [{ ...rating(topic), userId: other.id }, stamped({ kind: 'settings', changes })],
  });
  expect(await serverEventIds(other)).toEqual([]);
  expect((await user.sync()).profile).toMatchObject({
    role: 'aspirant',
    entitlement: profile.entitlement,
  });
});

test('a label that Postgres could not store is cleaned, not a failure of the batch', async () => {
  const window = {
    id: topic,
    label: ' Met\0ro \uD83D',
    startTime: '08:30',
    days: [1],
    minutes: 15,
    enabled: true,
  };
  const { profile } = await user.sync([
    stamped({ kind: 'settings', changes: { windows: [window], timezone: 'Mars/Olympus' } }),
  ]);
  expect(profile.settings.windows).toEqual([{ ...window, label: 'Metro' }]);
});
