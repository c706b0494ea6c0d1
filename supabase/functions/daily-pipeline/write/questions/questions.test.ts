import assert from 'node:assert/strict';
import { builtInWriter } from '../built-in-writer.ts';
import { briefFor, releaseWith, sampleReleases } from '../test-releases.ts';
import { asked } from './asking.ts';
import { blanksIn, filledWith } from './blanks.ts';
import { chanceFrom } from './chance.ts';
import { pairAmong } from './pairs.ts';
import { claimOf } from './points.ts';
import { reversalIn } from './reversals.ts';

// A release's address seeds its questions, so each copy of the samples is a new draw.
const topics = await Promise.all(
  [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((copy) =>
    sampleReleases().map((release) =>
      builtInWriter.write(briefFor({ ...release, url: release.url + copy }, 'retry')),
    ),
  ),
);
const questions = topics.flatMap((topic) => topic.questions);
const gaps = questions.filter(({ stem }) => !stem.includes('\n1. '));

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
  assertWrongOptions(
    'The rate is 5.00%.',
    '5.00%',
    (option) => Math.abs(parseFloat(option) - 5) < 1,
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

Deno.test('a fact becomes a direct question where its shape allows one', () => {
  for (const [fact, answer, kind, stem] of [
    [
      'The minimum lot size shall be ₹9 lakh.',
      '₹9 lakh',
      'amount',
      'What is the minimum lot size?',
    ],
    [
      'The Pond Mission was launched on 2 May 2021 to revive ponds.',
      '2 May 2021',
      'date',
      'On which date was the Pond Mission launched?',
    ],
    [
      'Over 900 ponds have been dug under HARIT.',
      '900',
      'number',
      'About how many ponds have been dug under HARIT?',
    ],
    [
      'A bank shall return the key within 7 days.',
      '7 days',
      'period',
      'A bank shall return the key within how many days?',
    ],
    [
      'If a key is lost for 7 days, the bank shall act.',
      '7 days',
      'period',
      'If a key is lost for _____, the bank shall act.',
    ],
  ]) {
    assert.equal(
      asked({ fact, answer, kind, index: fact.indexOf(answer), wrongOptions: [] }),
      stem,
    );
  }
});

const draws = (fields) =>
  Promise.all(
    [1, 2, 3, 4, 5, 6].map((copy) =>
      builtInWriter.write(
        briefFor(releaseWith({ ...fields, url: `https://news.example/${copy}` })),
      ),
    ),
  );
const answerOf = ({ options, correctIndex }) => options[correctIndex];

Deno.test('the headline never answers the sample question, even in round figures', async () => {
  for (const { angles } of await draws({
    title: 'Cabinet approves over ₹4,200 crore for Village Seed Bank Scheme',
  })) {
    const [single, statements] = angles.map(({ sampleQuestion }) => sampleQuestion);
    assert.notEqual(answerOf(single), '₹4,280 crore');
    assert.doesNotMatch(statements.stem, /outlay of (?!₹4,280)/);
  }
});

Deno.test("no question of a topic states another's answer", async () => {
  for (const topic of await draws()) {
    assert.ok(topic.questions.length >= 3);
    for (const answer of topic.questions.map(answerOf))
      assert.deepEqual(
        topic.questions.filter(({ stem }) => ` ${stem}`.includes(` ${answer} `)),
        [],
      );
  }
});

Deno.test('a stem names its subject without quoting a headline', async () => {
  for (const { stem } of (await draws()).flatMap((topic) => topic.questions)) {
    assert.match(stem, /Village Seed Bank|village seed bank/);
    assert.doesNotMatch(stem, /“|\(reported/);
  }
});

Deno.test('the business of a meeting is not asked while there are main facts', async () => {
  const text = releaseWith().text.replace(
    '\n\nThe scheme will',
    '\n\nVSBS has held 640 workshops in 2025.\n\nThe scheme will',
  );
  for (const topic of await draws({ text }))
    assert.ok(!topic.questions.map(answerOf).includes('640'));
});

Deno.test('a statement with "over" is made false only by a far larger figure', () => {
  const pointFor = (fact, answer, wrongOptions) => ({
    fact,
    answer,
    wrongOptions,
    index: fact.indexOf(answer),
    kind: 'number',
    weight: 1,
    claim: { text: fact },
  });
  const [bounded] = pairAmong([
    pointFor('HARIT has dug over 500 ponds.', '500', ['400', '550', '750']),
    pointFor('HARIT runs in 14 districts.', '14', ['10', '12', '16']),
  ]);
  assert.deepEqual(bounded.wrongOptions, ['750']);
});

Deno.test('a provision that the release cites is never a wrong option', () => {
  const release = releaseWith({ text: 'The ban offends Article 14. It also offends Article 15.' });
  const options = Array.from({ length: 20 }, (_, seed) =>
    blanksIn('The ban offends Article 14.', release, chanceFrom(`${seed}`)).flatMap(
      ({ wrongOptions }) => wrongOptions,
    ),
  ).flat();
  assert.ok(options.includes('16') && !options.includes('15'));
});

Deno.test('a label leaves a claim, but the colon in a name stays', () => {
  const story = { release: releaseWith({ text: 'Work under PM Talab: Har Gaon goes on.' }) };
  assert.deepEqual(claimOf('HARIT: 90 ponds have been dug (as of May 2026).', story), {
    label: 'HARIT',
    text: '90 ponds have been dug.',
    reported: 'May 2026',
  });
  assert.equal(claimOf('Under PM Talab: Har Gaon, 90 ponds were dug.', story).label, undefined);
});
