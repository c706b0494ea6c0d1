import { DAY_MS } from '@study/days';
import { readTexts } from '@/lib/topics/stored-texts';
import { selectStatus } from '@/store/account-state';
import { newDevice } from '../support/device';
import { sql } from '../support/stack';
import { addDueTopics } from '../support/topics';
import { newUser } from '../support/users';

let user, phone, topics;
beforeEach(async () => {
  user = await newUser({ examId: 'NABARD_AB' });
  await user.age(31);
  topics = await addDueTopics(user, 14, 0, { examIds: ['NABARD_AB'] });
  phone = await newDevice().signIn(user);
});

const entitlement = () => sql('select * from entitlements where user_id = $1', user.id);
const claim = (days, store = 'test-store') =>
  user.rpc('record_subscription', {
    store,
    plan: 'monthly',
    expires_at: new Date(Date.now() + days * DAY_MS),
  });

test('Pro brings the missing layers, and a lapse gives the free limits with the whole queue', async () => {
  expect((await readTexts(phone.account, topics))[0].pro).toBeUndefined();
  await phone.account.billing.purchase('yearly');
  await phone.sync();
  expect(await entitlement()).toMatchObject([{ status: 'pro', plan: 'yearly' }]);
  expect((await readTexts(phone.account, topics))[0].pro.rememberFacts).toHaveLength(5);
  expect(phone.day().plan.portion).toHaveLength(14);

  await phone.account.billing.lapse();
  await phone.sync();
  expect(selectStatus(phone.state())).toBe('expired');
  expect([phone.day().plan.portion.length, phone.queue().length]).toEqual([10, 14]);
});

test('a cancelled or failed purchase changes nothing', async () => {
  const before = await entitlement();
  const { billing } = phone.account;
  billing.outcome.setState('cancel');
  expect((await billing.purchase('monthly')).status).toBe('free');
  billing.outcome.setState('failure');
  await expect(billing.purchase('monthly')).rejects.toThrow('The test store declined the payment.');
  await phone.sync();
  expect(await entitlement()).toEqual(before);
});

test('a store that fails, or knows only an older subscription, never downgrades', async () => {
  await phone.account.billing.purchase('monthly');
  await phone.account.billing.lapse();
  await phone.sync();
  await claim(30);
  await phone.sync();
  await phone.sync();
  phone.account.billing.getStatus = () => Promise.reject(new Error('The store is down.'));
  await expect(phone.sync()).rejects.toThrow('The store is down.');
  expect(selectStatus(phone.state())).toBe('pro');
});

test('a server with no registered store, as a hosted one starts, never grants Pro', async () => {
  expect((await claim(36)).status).toBe(400);
  expect((await claim(30, 'another-store')).status).toBe(403);
  await sql('delete from private.billing_stores');
  const refused = await claim(30).finally(() =>
    sql("insert into private.billing_stores values ('test-store')"),
  );
  expect(refused.status).toBe(403);
  expect(await entitlement()).toMatchObject([{ status: 'free' }]);
});
