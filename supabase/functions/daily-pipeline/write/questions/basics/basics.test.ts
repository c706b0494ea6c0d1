import assert from 'node:assert/strict';
import { topicWith } from '../test-topics.ts';
import { BASICS } from './basics.ts';

const blanks = BASICS.flatMap((subject) => subject.blanks);

Deno.test('every sentence is whole and has four different options', () => {
  for (const { before, answer, after, wrongOptions } of blanks) {
    assert.equal(new Set([answer, ...wrongOptions]).size, 4, before);
    assert.match(before + answer + after, /^[A-Z][^[\]|]+\.$/);
  }
});

Deno.test('neither the longest nor the shortest option is a good guess', () => {
  for (const pick of [Math.max, Math.min]) {
    const hits = blanks.filter(({ answer, wrongOptions }) => {
      const rival = pick(...wrongOptions.map(({ length }) => length));
      return answer.length !== rival && pick(answer.length, rival) === answer.length;
    });
    assert.ok(hits.length / blanks.length < 0.3, `${hits.length} of ${blanks.length}`);
  }
});

Deno.test('a subject that is named in passing is not asked about', () => {
  const facts = [
    'The Pond Mission has an outlay of ₹90 crore.',
    'The Pond Mission pays wages through Aadhaar within 7 days.',
  ];
  assert.equal(topicWith(facts).questions.length, 2);
  assert.match(
    topicWith(facts, { title: 'Aadhaar in the Pond Mission' }).questions.at(-1).stem,
    /^An Aadhaar number/,
  );
});
