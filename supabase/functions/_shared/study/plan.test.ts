import * as fc from 'fast-check';
import { shiftDay } from './days.ts';
import { toQueueItem } from './history.ts';
import { planDay } from './plan.ts';
import { RATINGS } from './schedule.ts';
import { fillRevision, fillSession, MINUTES_A_CARD } from './session.ts';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

const TODAY = '2027-05-01';
const UNREAD = ['new1', 'new2', 'new3', 'new4'];
const day = (number) => shiftDay(TODAY, number);

const topics = (count, name, ratings, importanceOf = () => 1) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${name}${String(index).padStart(3, '0')}`,
    importance: importanceOf(index),
    ratings: ratings.map(([number, rating]) => ({ on: day(number), rating })),
    restedOn: null,
  }));
const carried = (count, importanceOf) => topics(count, 'carried', [[-8, 'shaky']], importanceOf);
const dueToday = (count) => topics(count, 'due', [[-1, 'shaky']]);
const dueAfterExam = (count) =>
  topics(
    count,
    'far',
    [-60, -50, -40, -20].map((number) => [number, 'easy']),
  );

const queueOf = (all, today = TODAY) => all.map((topic) => toQueueItem(topic.id, topic, today));
const plan = (all, { today = TODAY, ...rest } = {}) =>
  planDay({ queue: queueOf(all, today), today, examDate: null, hasFullAccess: true, ...rest });
const rate = (all, ids, rating = 'good', on = TODAY) =>
  all.map((topic) =>
    ids.includes(topic.id) ? { ...topic, ratings: [...topic.ratings, { on, rating }] } : topic,
  );
const counts = ({ upcoming }) =>
  Object.fromEntries(upcoming.map((listed) => [listed.day, listed.topicIds.length]));
const kinds = (cards) => cards.map(({ kind }) => kind).join(' ');

describe('40 carried items', () => {
  const all = carried(40, (index) => (index >= 35 ? 3 : 1));

  test('give a portion of 15, the important first, and the rest on the next days', () => {
    const before = plan(all);
    expect(before.portion).toEqual([...all.slice(35), ...all.slice(0, 10)].map(({ id }) => id));
    expect(counts(before)).toEqual({ [day(1)]: 15, [day(2)]: 10 });
    expect(kinds(fillSession(before, UNREAD, 30))).toBe(`${'review '.repeat(15)}new new new new`);
  });

  test('count down to zero without refilling, and then offer 15 more', () => {
    const { portion } = plan(all);
    expect(
      portion.map((_, done) => plan(rate(all, portion.slice(0, done + 1))).portion.length),
    ).toEqual([...Array(15).keys()].reverse());
    const after = plan(rate(all, portion, 'easy'));
    expect(counts(after)).toEqual({ [day(1)]: 15, [day(2)]: 10 + 5, [day(3)]: 10 });
    expect(fillRevision(after)).toHaveLength(15);
    expect(fillSession(after, [], 30)).toHaveLength(15);
  });
});

test('a 5-minute window keeps a place for the news only while nothing is carried', () => {
  expect(kinds(fillSession(plan(dueToday(9)), UNREAD, 5))).toBe('review review new');
  expect(kinds(fillSession(plan(carried(9)), UNREAD, 5))).toBe(
    'review review review review review',
  );
  expect(kinds(fillSession(plan(carried(9)), UNREAD, 10))).toBe(`${'review '.repeat(7)}new`);
  expect(kinds(fillSession(plan(rate(dueToday(9), ['due000'])), UNREAD, 5))).not.toContain('new');
});

test('a free user’s day ends at 10 different due topics', () => {
  const free = { hasFullAccess: false };
  const all = [...dueToday(8), ...carried(30)];
  const { portion, locked } = plan(all, free);
  expect([portion.length, locked.size]).toEqual([10, 28]);
  expect(Object.values(counts(plan(all, free)))).toEqual([10, 10, 8]);
  const after = plan(rate(rate(all, portion, 'again'), portion), free);
  expect([after.portion, fillRevision(after), kinds(fillSession(after, UNREAD, 6))]).toEqual([
    [],
    [],
    'new new',
  ]);
  expect(plan([...all, ...topics(5, 'read', [[0, 'good']])], free).portion).toHaveLength(10);
});

test('a first Again returns at the end, outside the minutes', () => {
  expect(kinds(fillSession(plan(topics(1, 'hard', [[0, 'again']])), UNREAD, 6))).toBe(
    'new new repeat',
  );
});

describe('with the exam 5 days away', () => {
  const exam = { examDate: day(5) };

  test('3 topics all fall on the cap day', () => {
    expect(counts(plan(dueAfterExam(3), exam))).toEqual({ [day(3)]: 3 });
  });

  test('450 topics make no pile on any day, and the rest wait under "If time allows"', () => {
    let all = dueAfterExam(450);
    const first = plan(all, exam);
    expect(counts(first)).toEqual({ [day(1)]: 15, [day(2)]: 15, [day(3)]: 15 });
    expect(first.ifTimeAllows).toHaveLength(390);
    for (const today of [0, 1, 2, 3, 4, 5].map(day)) {
      const { portion } = plan(all, { ...exam, today });
      expect(portion).toHaveLength(today <= day(3) ? 15 : 0);
      all = rate(all, portion, 'good', today);
      expect(plan(all, { ...exam, today }).aFewMore).toHaveLength(15);
    }
    expect(all.filter(({ ratings }) => ratings.length === 5)).toHaveLength(60);
  });

  test('carried topics and brought-forward ones share a day’s 15', () => {
    const mixed = plan([...carried(20), ...dueAfterExam(450)], exam);
    expect(mixed.portion).toEqual(carried(15).map(({ id }) => id));
    expect(counts(mixed)).toEqual({ [day(1)]: 15, [day(2)]: 15, [day(3)]: 15 });
  });

  test('a return in the last days brings no double portion on the cap day', () => {
    let all = carried(90);
    for (const today of [0, 1, 2, 3].map(day)) {
      const { portion } = plan(all, { ...exam, today });
      expect(
        portion.filter((id) => all.find((topic) => topic.id === id).ratings.length === 1),
      ).toHaveLength(15);
      all = rate(all, portion, 'easy', today);
    }
    // Those rated on the first day fall due by themselves; the cap adds none.
    expect(all.filter(({ ratings }) => ratings.length === 3)).toHaveLength(15);
  });

  test('clearing or passing the date puts every topic back on its own day', () => {
    const all = dueAfterExam(450);
    expect(plan(all, { ...exam, today: day(6) }).upcoming).toEqual(plan(all).upcoming);
  });
});

const anyTopic = fc.record({
  importance: fc.constantFrom(1, 2, 3),
  steps: fc.array(fc.tuple(fc.integer({ min: -40, max: 0 }), fc.constantFrom(...RATINGS)), {
    minLength: 1,
    maxLength: 5,
  }),
  restedOn: fc.option(fc.constantFrom(null, null, null, TODAY, day(-1))),
});
const anyQueue = fc.array(anyTopic, { maxLength: 120, size: 'max' }).map((all) =>
  all.map(({ steps, ...topic }, index) => ({
    ...topics(
      1,
      `t${index}/`,
      steps.toSorted(([a], [b]) => a - b),
    )[0],
    ...topic,
  })),
);
const anyUser = fc.record({
  examDate: fc.option(fc.integer({ min: -2, max: 30 }).map(day)),
  hasFullAccess: fc.boolean(),
});

test('every queued topic is in the plan exactly once', () => {
  fc.assert(
    fc.property(anyQueue, anyUser, (all, user) => {
      const { portion, repeats, upcoming, ifTimeAllows } = plan(all, user);
      const planned = [
        ...portion,
        ...repeats,
        ...upcoming.flatMap(({ topicIds }) => topicIds),
        ...ifTimeAllows,
      ];
      expect(planned.sort()).toEqual(
        all
          .filter(({ restedOn }) => !restedOn)
          .map(({ id }) => id)
          .sort(),
      );
      expect(upcoming.filter((listed) => listed.day <= TODAY)).toEqual([]);
    }),
  );
});

test('the plan is the same whatever order the queue comes in', () => {
  fc.assert(
    fc.property(anyQueue, anyUser, (all, user) => {
      expect(plan(all.toReversed(), user)).toEqual(plan(all, user));
    }),
  );
});

test('no session of a day exceeds its minutes or 15 carried items, and the portion only shrinks', () => {
  fc.assert(
    fc.property(
      anyQueue,
      anyUser,
      fc.integer({ min: 5, max: 30 }),
      fc.constantFrom(...RATINGS),
      (start, user, minutes, rating) => {
        const isCarried = new Set(
          queueOf(start)
            .filter(({ now }) => now?.dueOn < TODAY)
            .map(({ topicId }) => topicId),
        );
        for (let all = start, sessions = 0; sessions < 3; sessions++) {
          const before = plan(all, user);
          const cards = fillSession(before, UNREAD, minutes);
          const ids = cards.map(({ topicId }) => topicId);
          expect(
            cards.reduce((sum, { kind }) => sum + MINUTES_A_CARD[kind], 0),
          ).toBeLessThanOrEqual(minutes);
          for (const session of [cards, fillRevision(before)]) {
            expect(
              session.filter(({ topicId }) => isCarried.has(topicId)).length,
            ).toBeLessThanOrEqual(15);
          }
          expect(new Set(ids).size).toBe(ids.length);
          all = rate(all, ids, rating);
          expect(before.portion).toEqual(expect.arrayContaining(plan(all, user).portion));
        }
      },
    ),
  );
});
