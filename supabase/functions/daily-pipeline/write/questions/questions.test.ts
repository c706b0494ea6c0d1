import assert from 'node:assert/strict';
import { builtInWriter } from '../built-in-writer.ts';
import { briefFor, releaseWith, sampleReleases } from '../test-releases.ts';
import { blanksIn, filledWith } from './blanks.ts';
import { chanceFrom } from './chance.ts';
import { reversalIn } from './reversals.ts';

// A release's address seeds its questions, so each copy of the samples is a new draw.
const topics = await Promise.all(
  [1, 2, 3, 4, 5, 6].flatMap((copy) =>
    sampleReleases().map((release) =>
      builtInWriter.write(briefFor({ ...release, url: release.url + copy }, 'retry')),
    ),
  ),
);
const questions = topics.flatMap((topic) => topic.questions);
const gaps = questions.filter(({ stem }) => stem.includes('_____'));

/** Always taking the option of one rank, by some measure, must score about one in four. */
function assertNoRankPays(asked, measure) {
  assert.ok(asked.length > 200, `only ${asked.length} questions`);
  for (const rank of [0, 1, 2, 3]) {
    const marks = asked.map(({ options, correctIndex }) => {
      const sizes = options.map(measure);
      const size = sizes.toSorted((a, b) => a - b)[rank];
      return sizes[correctIndex] === size ? 1 / sizes.filter((other) => other === size).length : 0;
    });
    const score = marks.reduce((sum, mark) => sum + mark) / asked.length;
    assert.ok(Math.abs(score - 0.25) < 0.07, `rank ${rank} scores ${score}`);
  }
}

const wrongOptionsFor = (fact, answer) =>
  Array.from({ length: 40 }, (_, seed) =>
    blanksIn(fact, releaseWith({ text: `${fact} Kerala` }), chanceFrom(`${seed}`)),
  )
    .flat()
    .flatMap((blank) => (blank.answer === answer ? blank.wrongOptions : []));

function assertWrongOptions(fact, answer, isBelievable) {
  const options = wrongOptionsFor(fact, answer);
  assert.ok(options.length > 0, `nothing asks for ${answer}`);
  assert.deepEqual(
    options.filter((option) => option === answer || !isBelievable(option)),
    [],
  );
}

Deno.test('position does not give an answer away', () => {
  assertNoRankPays(gaps, (_, place) => place);
  assertNoRankPays(
    questions.filter((question) => !gaps.includes(question)),
    (_, place) => place,
  );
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
  for (const { stem, correctIndex, explanation } of questions.filter(
    (question) => !gaps.includes(question),
  )) {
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
      assert.ok(!stem.includes(verdict.replace('wrong. It should read: ', '')), stem);
    }
  }
});

Deno.test('wrong options look like the answer and could be true', () => {
  assertWrongOptions('It costs ₹1,24,560 crore.', '₹1,24,560 crore', (option) =>
    /^₹(\d,)?\d\d,\d\d0 crore$/.test(option),
  );
  assertWrongOptions('The rate is 6.25%.', '6.25%', (option) =>
    /^\d\.(00|25|50|75)%$/.test(option),
  );
  assertWrongOptions('It covers 97.4% of homes.', '97.4%', (option) => parseFloat(option) <= 100);
  assertWrongOptions('It runs in 27 States.', '27', (option) => option <= 28);
  assertWrongOptions('It began in 2024.', '2024', (option) => option <= 2026);
  assertWrongOptions(
    'It ends on 31 March 2027.',
    '31 March 2027',
    (option) => Date.parse(option) > Date.parse('2026-03-11'),
  );
  assertWrongOptions('The port is in Odisha.', 'Odisha', (option) => option !== 'Kerala');
});

Deno.test('a part of a range or of a name is never asked for', () => {
  const fact = 'Mission 2.0 pays 5-6% for 2025-26 on Highway 48.';
  assert.deepEqual(blanksIn(fact, releaseWith(), chanceFrom('')), []);
});

Deno.test('a rule is made false at its main verb, and never inside a condition', () => {
  const reversal = reversalIn('The Court held that a fee is not a tax.');
  assert.equal(
    filledWith(reversal, reversal.wrongOptions[0]),
    'The Court held that a fee is a tax.',
  );
  assert.equal(reversalIn('A lender that cannot pay loses its licence.'), undefined);
});
