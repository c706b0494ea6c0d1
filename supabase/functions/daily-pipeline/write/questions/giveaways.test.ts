import assert from 'node:assert/strict';
import { builtInWriter } from '../built-in-writer.ts';
import { briefFor, sampleReleases } from '../test-releases.ts';

// A release's address seeds its questions, so each copy of the samples is a new draw.
const topics = await Promise.all(
  [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((copy) =>
    sampleReleases().map((release) =>
      builtInWriter.write(briefFor({ ...release, url: release.url + copy }, 'retry')),
    ),
  ),
);
const questions = topics.flatMap((topic) => topic.questions);
const isPair = ({ stem }) => stem.includes('\n1. ');
const gaps = questions.filter((question) => !isPair(question));
const pairs = topics
  .flatMap(({ angles }) => angles.map((angle) => angle.sampleQuestion))
  .concat(questions)
  .filter(isPair);

/** Always taking the option of one rank, by some measure, must score about one in four. */
function assertNoRankPays(some, measure) {
  assert.ok(some.length > 200, `only ${some.length} questions`);
  for (const rank of [0, 1, 2, 3]) {
    const marks = some.map(({ options, correctIndex }) => {
      const sizes = options.map(measure);
      const size = sizes.toSorted((a, b) => a - b)[rank];
      return sizes[correctIndex] === size ? 1 / sizes.filter((other) => other === size).length : 0;
    });
    const score = marks.reduce((sum, mark) => sum + mark) / some.length;
    assert.ok(Math.abs(score - 0.25) < 0.07, `rank ${rank} scores ${score}`);
  }
}

Deno.test('position does not give an answer away', () => {
  assertNoRankPays(gaps, (_, place) => place);
  assertNoRankPays(pairs, (_, place) => place);
});

Deno.test('length does not give an answer away', () => {
  assertNoRankPays(gaps, (option) => option.length);
});

Deno.test('rank by size does not give an answer away', () => {
  const sizeOf = (option) =>
    /[a-z] \d{4}$/.test(option) ? Date.parse(option) : parseFloat(option.replace(/^\D+|,/g, ''));
  assertNoRankPays(
    gaps.filter(({ options }) => options.every((option) => sizeOf(option) > 0)),
    sizeOf,
  );
});

Deno.test('the right option restores what the topic says, and the stem does not show it', () => {
  for (const { stem, options, correctIndex, explanation } of gaps) {
    const answer = options[correctIndex];
    assert.ok(explanation.includes(answer), stem);
    assert.ok(!` ${stem} `.replace(/[.,“”()]?\s[“(]?/g, ' ').includes(` ${answer} `), stem);
  }
});

Deno.test('a statement is marked wrong exactly when its explanation corrects it', () => {
  for (const { stem, correctIndex, explanation } of pairs) {
    const verdicts = explanation.split(/ ?Statement \d is /).slice(1);
    assert.deepEqual(
      verdicts.map((verdict) => verdict === 'correct.'),
      [
        [true, false],
        [false, true],
        [true, true],
        [false, false],
      ][correctIndex],
    );
    for (const verdict of verdicts.filter((text) => text !== 'correct.')) {
      assert.ok(!stem.includes(verdict.replace('wrong. ', '')), stem);
    }
  }
});
