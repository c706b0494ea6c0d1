import * as fc from 'fast-check';
import { foldEvents } from './history.ts';

const on = '2027-05-01';
const event = (id, at, rest) => ({ id, at, on, topicId: 'topic', ...rest });
const first = event('a', 1, { kind: 'rate', rating: 'good', importance: 3 });
const second = event('b', 2, { kind: 'rate', rating: 'easy', importance: 1 });
const rest = event('c', 3, { kind: 'rest' });
const undo = ({ id }) => event(`undo ${id}`, 9, { kind: 'undo', voids: id });

test('the events may come in any order, and the first importance is kept', () => {
  const events = [first, second, { ...second, id: 'tie', rating: 'shaky' }, rest, undo(rest)];
  const expected = foldEvents(events, on);
  expect(expected).toMatchObject({ importance: 3, restedOn: null, lastEventId: 'tie' });
  fc.assert(
    fc.property(
      fc.shuffledSubarray(events, { minLength: 5 }),
      (shuffled) => void expect(foldEvents(shuffled, on)).toEqual(expected),
    ),
    { seed: 1 },
  );
});

test('reading, or a rating that was undone, puts nothing in the queue', () => {
  expect(foldEvents([event('r', 0, { kind: 'read' }), first, undo(first)], on)).toBeNull();
});

test('a topic rests until it is rated again', () => {
  expect(foldEvents([first, rest], on).restedOn).toBe(on);
  expect(foldEvents([first, rest, { ...second, at: 4 }], on).restedOn).toBeNull();
});
