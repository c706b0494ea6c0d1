import { randomUUID } from 'node:crypto';
import { openAccount } from '@/lib/account/account';
import { createSignIn } from '@/lib/account/sign-in';
import { openTestStore } from '@/lib/billing/test-store';
import { rateTopic } from '@/lib/reviews/actions';
import { selectHistory, selectStudyDay } from '@/lib/reviews/study-day';
import { selectSettings, selectToday } from '@/store/account-state';
import { scheduleTopic } from '@study/schedule';
import { sql, stack } from './stack';
import { mailedCode } from './users';

const opened = [];
afterEach(() => opened.splice(0).forEach((account) => account.stopSyncing()));

/** The app's own account, storage and sync code, on a disk in memory and a network that a test steers. */
export function newDevice() {
  const disk = new Map();
  const bytesUsed = () =>
    [...disk].reduce((sum, record) => sum + Buffer.byteLength(record.join('')), 0);
  const host = {
    project: { url: stack.apiUrl, key: stack.publishableKey },
    fetch: (url, init) => device.network(() => fetch(url, init), String(url), init),
    disk: {
      getAllKeys: async () => [...disk.keys()],
      multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
      multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
      async multiSet(records) {
        for (const [key, value] of records) {
          if (device.diskBytes && bytesUsed() + key.length + value.length > device.diskBytes) {
            throw new Error('database or disk is full');
          }
          device.written.push(key);
          disk.set(key, value);
        }
      },
    },
    sharesDisk: false,
    now: () => Date.now() + device.clockErrorMs,
    newId: randomUUID,
    openBilling: (store) => openTestStore(store, Date.now),
  };

  const device = {
    host,
    disk,
    bytesUsed,
    written: [],
    diskBytes: 0,
    clockErrorMs: 0,
    wasSignedOut: false,
    network: (send) => send(),
    goOffline: () =>
      (device.network = () => Promise.reject(new TypeError('Network request failed'))),
    goOnline: () => (device.network = (send) => send()),
    state: () => device.account.store.getState(),
    day: () => selectStudyDay(device.state()),
    rate: (topicId, rating = 'good') =>
      rateTopic(device.account, device.state().headings.get(topicId), rating),

    async restart(user = device.account.user) {
      device.account?.stopSyncing();
      device.account = await openAccount(host, user, () => (device.wasSignedOut = true));
      opened.push(device.account);
    },
    async sync() {
      await device.account.refresh();
      if (device.state().problem) throw device.state().problem;
    },
    async signIn({ email }) {
      const { sendCode, verifyCode } = createSignIn(host);
      await device.restart(await verifyCode(email, await mailedCode(email, () => sendCode(email))));
      await device.sync();
      return device;
    },
    queue() {
      const state = device.state();
      const dates = { examDate: selectSettings(state).examDate, today: selectToday(state) };
      return [...device.day().queued.keys()]
        .sort()
        .map((id) => ({ id, ...scheduleTopic({ ...selectHistory(state, id), ...dates }) }));
    },
  };
  return device;
}

export const serverQueue = (user) =>
  sql(
    `select topic_id as id, ease::float, interval_days as "intervalDays", due_on as "dueOn", lapses,
      last_rating as "lastRating" from review_items where user_id = $1 order by topic_id`,
    user.id,
  );

export const serverEventIds = async (user) =>
  (await sql('select id from review_events where user_id = $1 order by id', user.id)).map(
    ({ id }) => id,
  );
