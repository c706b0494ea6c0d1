import assert from 'node:assert/strict';
import { pickQuestions } from './pick-questions.ts';

const topics = (count, describe) =>
  Array.from({ length: count }, (_, index) => describe(index)).flatMap((topic) =>
    [0, 1, 2].map((number) => ({
      is_from_week: true,
      ...topic,
      id: `${topic.topic_id}/${number}`,
    })),
  );
const tally = (picked, field) =>
  Object.values(Object.groupBy(picked, (question) => question[field])).map(({ length }) => length);

Deno.test('a week dominated by one subject still gives a balanced set', () => {
  const subjects = ['Economy', 'Economy', 'Economy', 'Economy', 'Polity', 'Science', 'Security'];
  const picked = pickQuestions(
    topics(70, (index) => ({
      topic_id: `t${index}`,
      subject: subjects[index % 7],
      importance: [3, 2, 2, 1, 1][index % 5],
    })),
  );
  assert.equal(new Set(picked.map(({ topic_id }) => topic_id)).size, 20);
  assert.deepEqual(tally(picked, 'subject'), [5, 5, 5, 5]);
  const [low, middle, high] = tally(picked, 'importance');
  assert.ok(low > 0 && low < middle && middle < high, `${low}, ${middle}, ${high}`);
});

Deno.test('a thin week is used up before older topics fill the set', () => {
  const picked = pickQuestions(
    topics(30, (index) => ({
      topic_id: `t${index}`,
      subject: 'Economy',
      importance: 2,
      is_from_week: index >= 26,
    })),
  );
  assert.equal(picked.length, 20);
  assert.equal(picked.filter(({ is_from_week }) => is_from_week).length, 12);
});
