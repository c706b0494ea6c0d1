import { setImmediate as nextTurn } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { selectHistory } from '@/lib/reviews/study-day';
import { newDevice } from '../support/device';
import { addDueTopics } from '../support/topics';
import { newUser } from '../support/users';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

test('a rated card leaves neither its old log nor its unpacked history in memory', async () => {
  const user = await newUser();
  const [topic] = await addDueTopics(user, 1);
  const phone = await newDevice().signIn(user);
  await phone.restart();
  const oldLog = new WeakRef(phone.state().logs.get(topic));
  await phone.rate(topic);
  await phone.sync();
  const history = new WeakRef(selectHistory(phone.state(), topic));

  await nextTurn();
  collectGarbage();
  expect([oldLog.deref(), history.deref()]).toEqual([undefined, undefined]);
});
