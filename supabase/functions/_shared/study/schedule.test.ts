import * as fc from 'fast-check';
import { daysBetween, shiftDay } from './days.ts';
import { previewRatings, RATINGS, scheduleTopic } from './schedule.ts';

fc.configureGlobal({ seed: 20270106, numRuns: 500 });

const day = (number) => shiftDay('2027-05-01', number);
const schedule = (importance, given, exam = {}) => {
  const ratings = given.map((rating, index) => (rating.on ? rating : { on: day(index), rating }));
  return scheduleTopic({ importance, ratings, examDate: null, today: ratings.at(-1).on, ...exam });
};

test.each([
  [1, [0, 1, 3, 5]],
  [2, [0, 1, 3, 4]],
  [3, [0, 1, 2, 4]],
])('the first intervals at importance %i are %j', (importance, intervals) => {
  expect(RATINGS.map((rating) => schedule(importance, [rating]).intervalDays)).toEqual(intervals);
});

test('an interval grows by the old ease, and the ease changes afterwards', () => {
  expect(schedule(1, ['good', 'easy'])).toEqual({
    ease: 2.65,
    intervalDays: 10,
    dueOn: day(11),
    lapses: 0,
    lastRating: 'easy',
  });
});

test('a first Again is a step, and any later one is a lapse of one day', () => {
  const sameDay = (...ratings) =>
    schedule(
      1,
      ratings.map((rating) => ({ on: day(0), rating })),
    );
  expect(sameDay('again', 'good')).toMatchObject({ intervalDays: 3, ease: 2.3, lapses: 0 });
  expect(sameDay('again', 'again', 'again')).toMatchObject({
    intervalDays: 1,
    ease: 2.1,
    lapses: 1,
  });
  expect(sameDay('easy', 'shaky')).toEqual(sameDay('shaky'));
});

test('an important topic that lapsed does not return daily for ever', () => {
  expect(schedule(3, ['good', 'again', 'good']).intervalDays).toBe(2);
});

test('a late review is neither punished nor rewarded, and intervals stop at ten years', () => {
  expect(schedule(1, ['good', { on: day(80), rating: 'good' }]).intervalDays).toBe(8);
  expect(schedule(1, Array(12).fill('easy')).intervalDays).toBe(3650);
});

const importance = fc.constantFrom(1, 2, 3);
const history = fc
  .array(fc.tuple(fc.nat(40), fc.constantFrom(...RATINGS)), { minLength: 1, maxLength: 14 })
  .map((steps) => {
    let number = 0;
    return steps.map(([gap, rating]) => ({ on: day((number += gap)), rating }));
  });

test('intervals are ordered Again ≤ Shaky ≤ Good ≤ Easy, and each preview is what then happens', () => {
  fc.assert(
    fc.property(importance, history, fc.nat(30), (level, ratings, gap) => {
      const today = shiftDay(ratings.at(-1).on, gap);
      const intervals = previewRatings({ importance: level, ratings, examDate: null, today }).map(
        ({ intervalDays }) => intervalDays,
      );
      expect(intervals).toEqual(intervals.toSorted((a, b) => a - b));
      expect(intervals).toEqual(
        RATINGS.map((rating) =>
          daysBetween(today, schedule(level, [...ratings, { on: today, rating }]).dueOn),
        ),
      );
    }),
  );
});

test('higher importance is never due later, and ease stays in range', () => {
  fc.assert(
    fc.property(history, (ratings) => {
      const schedules = [3, 2, 1].map((level) => schedule(level, ratings));
      const dates = schedules.map(({ dueOn }) => dueOn);
      expect(dates).toEqual(dates.toSorted());
      expect(schedules[0].ease).toBeGreaterThanOrEqual(1.3);
      expect(schedules[0].ease).toBeLessThanOrEqual(2.8);
    }),
  );
});

test('the cap holds for 90 days before the exam, and changes nothing but the date', () => {
  fc.assert(
    fc.property(
      importance,
      history,
      fc.integer({ min: -5, max: 100 }),
      (level, ratings, daysToExam) => {
        const examDate = shiftDay(ratings.at(-1).on, daysToExam);
        const free = schedule(level, ratings);
        const capDay = shiftDay(examDate, -2);
        const isCapped = daysToExam > 2 && daysToExam <= 90 && free.dueOn > capDay;
        expect(schedule(level, ratings, { examDate })).toEqual({
          ...free,
          dueOn: isCapped ? capDay : free.dueOn,
        });
      },
    ),
  );
});
