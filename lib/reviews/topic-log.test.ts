import { DAY_MS, shiftDay } from '@study/days';
import { foldEvents, toQueueItem } from '@study/history';
import { RATINGS } from '@study/schedule';
import * as fc from 'fast-check';
import { eventsOf, historyOf, packLog, queueItemOf, withEvents, withoutEvents } from './topic-log';

const day = (number) => shiftDay('2027-05-01', number);
const event = (id, number, rest) => ({
  id: String(id),
  at: Date.parse(day(0)) + id * DAY_MS,
  on: day(number),
  topicId: 'topic',
  ...rest,
});
const rated = (id, number, rating) => event(id, number, { kind: 'rate', rating, importance: 2 });

const anyKind = fc.oneof(
  fc.record({
    kind: fc.constant('rate'),
    rating: fc.constantFrom(...RATINGS),
    importance: fc.constantFrom(1, 2, 3),
  }),
  fc.record({ kind: fc.constantFrom('read', 'rest') }),
  fc.record({ kind: fc.constant('undo'), voids: fc.nat(5).map(String) }),
);
// The days are in no order, as after a wrong clock.
const anyEvents = fc
  .array(fc.tuple(fc.nat(8), anyKind), { minLength: 1, maxLength: 8 })
  .map((all) => all.map(([number, rest], id) => event(id, number, rest)));

test('on any day, a stored log gives what its events give', () => {
  fc.assert(
    fc.property(anyEvents, fc.nat(12).map(day), (events, today) => {
      const log = JSON.parse(JSON.stringify(packLog('topic', events)));
      const history = foldEvents(events, today);
      expect(eventsOf(log)).toEqual(events);
      expect(historyOf(log, today)).toEqual(history);
      expect(queueItemOf(log, today)).toEqual(history && toQueueItem('topic', history, today));
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('the plan unpacks no topic that was last touched on an earlier day', () => {
  const log = { ...packLog('topic', [rated(0, 0, 'good')]), rows: 'not JSON' };
  expect(queueItemOf(log, day(1)).now.dueOn).toBe(day(3));
});

// If the intervals ever change, devices must pack their logs again or they will keep the old dates.
test('a history is packed with the date that devices already hold for it', () => {
  const ratings = ['easy', 'again', 'good', 'shaky', 'easy', 'good', 'shaky', 'good'];
  const events = ratings.map((rating, id) => rated(id, id, rating));
  expect(packLog('topic', events).standing).toEqual({ lastRatedOn: day(7), dueOn: day(27) });
});

test('an event replaces one with its id, and a log goes with its last event', () => {
  const [first, moved] = [rated(0, 5, 'good'), rated(0, 2, 'good')];
  const logs = withEvents(withEvents(new Map(), [first]), [moved]);
  expect(eventsOf(logs.get('topic'))).toEqual([moved]);
  expect(withoutEvents(logs, [first]).size).toBe(0);
});

test('logs are kept in the order of their ids', () => {
  const first = (topicId) => ({ ...rated(0, 0, 'good'), topicId });
  const logs = withEvents(withEvents(new Map(), ['c', 'a'].map(first)), [first('b')]);
  expect([...logs.keys()]).toEqual(['a', 'b', 'c']);
});
