import assert from 'node:assert/strict';
import { AREAS } from '../glossary/areas.ts';
import { claimOf } from './claims.ts';
import { drawsOf, topicWith } from './test-topics.ts';

const answerOf = ({ options, correctIndex }) => options[correctIndex];
const answersOn = (facts, setting) => topicWith(facts, setting).questions.map(answerOf);
const stemFor = (answer, fact, setting) =>
  topicWith([fact], setting).questions.find((question) => answerOf(question) === answer)?.stem;
const assertUnasked = (...facts) => assert.deepEqual(answersOn(facts), []);

function assertOptions(fact, answer, isBelievable, setting) {
  const options = drawsOf([fact], setting)
    .flatMap(({ questions }) => questions)
    .flatMap((question) => (answerOf(question) === answer ? question.options : []));
  assert.ok(options.length > 0, `nothing asks for ${answer}`);
  assert.deepEqual(
    options.filter((option) => !isBelievable(option)),
    [],
  );
}

const OUTLAY = 'The Pond Mission has an outlay of ₹4,280 crore.';
const LOAN = 'The Pond Mission gives loans up to ₹3 lakh.';
const MINISTRY = 'The Ministry of Jal Shakti is implementing the Pond Mission.';
const JUDGMENT = {
  title: 'Fees for grazing',
  citation: 'Hill Graziers Union v State of Goa (2026)',
};
const HOLDINGS = [
  'The Court held that a grazing fee is not a tax.',
  'The Court held that a panchayat cannot fence a common pasture.',
  'The Court held that the ban on herding offends Article 14 of the Constitution.',
];

Deno.test(
  'a fact becomes a direct question where its shape allows one, and a gap elsewhere',
  () => {
    for (const [answer, fact, stem] of [
      ['₹4,280 crore', OUTLAY, 'What is the outlay of the Pond Mission?'],
      ['Ministry of Jal Shakti', MINISTRY, 'Which ministry is implementing the Pond Mission?'],
      [
        '2021',
        'The Pond Mission was launched on 2 May 2021 to revive ponds.',
        'In which year was the Pond Mission launched?',
      ],
      [
        '900',
        'Nearly 900 ponds have been dug under the Pond Mission (as of March 2026).',
        'About how many ponds have been dug under the Pond Mission (as of March 2026)?',
      ],
      [
        '7 days',
        'Under the Pond Mission, wages are paid within 7 days.',
        'Under the Pond Mission, wages are paid within _____.',
      ],
    ])
      assert.equal(stemFor(answer, fact), stem);
  },
);

Deno.test('a stem gets a caption only when it does not name its subject', () => {
  assert.equal(
    stemFor('₹9 lakh', 'Pond Mission: The largest grant is ₹9 lakh.', { text: '' }),
    'Pond Mission:\nWhat is the largest grant?',
  );
  assert.match(
    stemFor('Article 14', HOLDINGS[2], JUDGMENT),
    /^Hill Graziers Union v State of Goa \(2026\):\n/,
  );
});

Deno.test('a bound keeps its words', () => {
  for (const [answer, words] of [
    ['₹3 lakh', 'gives loans up to _____.'],
    ['40%', 'keeps at least _____ of its jobs for women.'],
    ['5 hectares', 'requires a survey of tanks over _____.'],
    ['12%', 'treats water with more than _____ salt, for which a licence is mandatory.'],
  ]) {
    const stem = `The Pond Mission ${words}`;
    assert.equal(stemFor(answer, stem.replace('_____', answer)), stem);
  }
});

Deno.test('an open total is asked as the official figure, since others would be true too', () => {
  assert.equal(
    stemFor('900', 'The Pond Mission has dug over 900 ponds.'),
    'The Pond Mission has dug over _____ ponds.\nWhich figure was officially given?',
  );
});

Deno.test('an event is never given the month of the release that reports it', () => {
  const facts = [
    OUTLAY,
    'Pond Mission: The Cabinet approved a grant of ₹9 lakh (reported March 2026).',
  ];
  const { questions, sampleFor } = topicWith(facts, { text: '' });
  assert.deepEqual(questions.map(answerOf), ['₹4,280 crore', '₹9 lakh']);
  assert.doesNotMatch(JSON.stringify([questions, sampleFor('UPSC_CSE').question]), /2026/);
});

Deno.test('the figure that matters in a sentence is asked, and not one beside it', () => {
  const answers = [
    'The Pond Mission will spend ₹730 crore in all 26 States.',
    'The share of lined ponds rose from less than 2.5% in 2012-13 to 18% in 2025-26.',
    'The Pond Mission will reduce its rate of interest from 7% to 4%.',
    'Section 63A of the Ponds Act requires a survey within 60 days.',
  ].flatMap((fact) => topicWith([fact]).points.map(({ answer }) => answer));
  assert.deepEqual(answers, ['₹730 crore', '18%', '4%', '60 days']);
});

Deno.test('ceremony, and a tie that other countries have too, are not asked', () => {
  assertUnasked(
    'The Ministry of Jal Shakti organised a workshop on the Pond Mission with 640 farmers.',
    'Japan and India are strategic partners in the Pond Mission.',
  );
});

Deno.test('a ministry is set against others that work near its field', () => {
  assertOptions(
    'The Ministry of Textiles is implementing the Yarn Mission.',
    'Ministry of Textiles',
    (option) => !/Mines|Coal|Steel|Heavy/.test(option),
  );
});

Deno.test('a stem holds neither the parts of its answer nor the figure that it rose from', () => {
  assert.doesNotMatch(
    stemFor(
      '₹900 crore',
      'The Pond Mission has an outlay of ₹900 crore (Centre: ₹600 crore; States: ₹300 crore).',
    ),
    /600/,
  );
  assert.equal(
    stemFor(
      '₹3 lakh',
      'The loan limit of the Pond Mission was raised from ₹2 lakh to ₹3 lakh in 2026.',
    ),
    'The loan limit of the Pond Mission was raised to _____ in 2026.',
  );
});

Deno.test('a name is not asked beside its short form, or where the stem echoes it', () => {
  assert.doesNotMatch(
    stemFor('Ministry of Jal Shakti', MINISTRY.replace('Shakti', 'Shakti (MoJS)')),
    /MoJS/,
  );
  assert.equal(
    stemFor(
      'Ministry of Textiles',
      'The Ministry of Textiles is implementing the Textile Parks Scheme.',
    ),
    undefined,
  );
});

Deno.test('wrong options look like the answer and could be true', () => {
  const about = (words) => `The Pond Mission ${words}.`;
  assertOptions(about('has a budget of ₹1,24,560 crore'), '₹1,24,560 crore', (option) =>
    /^₹(\d,)?\d\d,\d\d0 crore$/.test(option),
  );
  assertOptions(about('lends at a rate of 6.25%'), '6.25%', (option) =>
    /^\d\.(00|25|50|75)%$/.test(option),
  );
  assertOptions(about('covers 97.4% of homes'), '97.4%', (option) => parseFloat(option) <= 100);
  assertOptions(
    about('has filled 470 tanks of the 500 that it dug'),
    '470',
    (option) => option < 500,
  );
  assertOptions(about('was launched in 2024'), '2024', (option) => option <= 2026);
  assertOptions(
    about('is extended till 31 March 2027'),
    '31 March 2027',
    (option) => Date.parse(option) > Date.parse('2026-03-11'),
  );
});

Deno.test('a name or a provision that the release mentions is never a wrong option', () => {
  assertOptions(
    'The Pond Institute is located in Odisha.',
    'Odisha',
    (option) => option !== 'Kerala',
    { text: 'It has a branch in Kerala.' },
  );
  assertOptions(HOLDINGS[2], 'Article 14', (option) => option !== 'Article 15', {
    ...JUDGMENT,
    text: 'The ban also offends Article 15.',
  });
});

Deno.test('a part of a range or of a name is never asked for', () => {
  assertUnasked('The Pond Mission has a turnover of $45-$50 billion.');
  assertUnasked(
    'Old tanks in every dry block are being cleared of silt under Mission Neela Talab.',
  );
  assertUnasked('Mission 2.0 pays 5-6% for 2025-26 in Sector 48, for five to seven years.');
});

Deno.test('trivia is not asked while there are two main facts', () => {
  const trivia = [
    'The Pond Mission held 640 workshops in 2025.',
    'Under the Pond Mission, Bihar got ₹12 crore.',
    'The Hill Roads Scheme was launched in May 2019.',
    'The Pond Mission met its auditors on 4 January 2026.',
    'In 2014, the share of lined ponds under the Pond Mission was 7%.',
    'The Fifth Session of the Pond Mission will be held next.',
  ];
  assert.deepEqual(answersOn(trivia.slice(-3)), []);
  assert.deepEqual(answersOn([...trivia, OUTLAY, LOAN]), ['₹4,280 crore', '₹3 lakh']);
});

Deno.test("no question of a topic states another's answer", () => {
  const both = 'With an outlay of ₹4,280 crore, the Pond Mission gives loans up to ₹3 lakh.';
  assert.deepEqual(answersOn([both, MINISTRY]), ['₹4,280 crore', 'Ministry of Jal Shakti']);
});

Deno.test('news with no figure is asked by the things that it names', () => {
  const answers = [
    'The National Water Development Agency (NWDA) will map the ponds of the Pond Mission.',
    'The Pond Mission has opened the TALAB portal, on which a village can ask for its tank to be cleared.',
    'Kerala, Odisha and Punjab lead the rankings of the Pond Mission.',
    'The Pond Mission will stock shrimp in its coastal ponds.',
  ].flatMap((fact) => answersOn([fact]));
  assert.deepEqual(answers, ['NWDA', 'TALAB', 'Odisha', 'shrimp']);
});

const PONDS = {
  names: ['Pond Mission'],
  what: 'The Pond Mission is the agriculture ministry’s scheme for village tanks.',
  why: 'Tanks carry a village through the summer.',
};

Deno.test('Understand is asked only when the news runs short, and never as the sample', () => {
  const setting = { background: [PONDS] };
  assert.deepEqual(answersOn([OUTLAY, LOAN], setting), ['₹4,280 crore', '₹3 lakh']);
  assert.deepEqual(answersOn([OUTLAY], setting), ['₹4,280 crore', 'agriculture ministry']);
  assert.equal(topicWith(['Ponds matter.'], setting).sampleFor('NABARD_AB'), undefined);
});

Deno.test('a figure is not asked twice in two units', () => {
  const output = (figure) => `The output of the Pond Mission is ${figure}.`;
  assert.equal(answersOn([output('12.34 LMT'), output('12.34 lakh metric tonnes')]).length, 1);
});

Deno.test('a portal that the title names is not asked under another spelling', () => {
  const fact = 'A village can ask for its old tank to be cleared of silt on the eTalab portal.';
  assert.deepEqual(answersOn([fact], { title: 'Silt clearing' }), ['ETALAB']);
  assert.deepEqual(answersOn([fact], { title: 'e-Talab opens' }), []);
});

Deno.test('a ministry is not asked twice under two names', () => {
  const fact = 'The Ministry of Agriculture and Farmers Welfare is implementing the Pond Mission.';
  assert.equal(answersOn([fact], { background: [PONDS] }).length, 1);
});

Deno.test('a scheme is told from others of its field, unless its name says what it does', () => {
  const definitionsOf = (name) => {
    const entry = AREAS.flat().find(({ names }) => names.includes(name));
    return answersOn([], { background: [entry] }).filter((answer) =>
      entry.what.endsWith(` ${answer}.`),
    );
  };
  assert.equal(definitionsOf('PM-AASHA').length, 1);
  assert.deepEqual(definitionsOf('Project Tiger'), []);
});

Deno.test('a plain report is denied only to save a worthwhile topic', () => {
  const facts = ['The Pond Mission will line old tanks.', 'Every village has been sent a map.'];
  assert.deepEqual(answersOn(facts), []);
  assert.match(topicWith(facts, { standard: 'any' }).questions[0].stem, /\n1\. .*\n2\. /);
});

Deno.test('a statement that cannot be made false is only ever stated truly', () => {
  const facts = ['The Pond Mission will line old tanks.', 'Villagers own the silt.'];
  for (const { questions } of drawsOf(facts, { standard: 'any' })) {
    const [, number] = /(\d)\. Villagers own the silt\./.exec(questions[0].stem);
    assert.ok(questions[0].explanation.includes(`Statement ${number} is correct.`));
  }
});

Deno.test("a short form is asked only if it is the topic's subject", () => {
  const facts = ['The Pond Development Fund (PDF) opens soon.'];
  assert.match(topicWith(facts, { title: 'PDF opens' }).questions[0].stem, /^PDF stands for Pond /);
  assert.deepEqual(answersOn(facts, { title: 'Canals open' }), []);
});

Deno.test('two statements never settle each other', () => {
  const verdicts = ['The Court struck down the grazing fee.', 'The levy on herds is not valid.'];
  assert.deepEqual(answersOn(verdicts, JUDGMENT), []);
});

Deno.test('each exam gets a sample in its style', () => {
  const { sampleFor } = topicWith([OUTLAY, LOAN, MINISTRY]);
  assert.equal(answerOf(sampleFor('NABARD_AB').question), '₹4,280 crore');
  assert.equal(answerOf(sampleFor('SEBI_A').question), '₹3 lakh');
  assert.match(sampleFor('UPSC_CSE').question.stem, /\n1\. .*\n2\. .*\nWhich .* correct\?$/);
  assert.match(
    topicWith(HOLDINGS, JUDGMENT).sampleFor('CLAT_PG').question.stem,
    /\n1\. A .*\n2\. A .*\n.* Court hold\?$/,
  );
});

Deno.test('the headline never answers the sample, even in round figures', () => {
  const { sampleFor } = topicWith([OUTLAY, LOAN], { title: 'Pond Mission gets over ₹4,200 crore' });
  assert.equal(answerOf(sampleFor('NABARD_AB').question), '₹3 lakh');
});

Deno.test('a rough figure is made false only by one that is far from it', () => {
  const counts = drawsOf([OUTLAY, 'The Pond Mission aims to dig about 530 ponds.']).map(
    ({ sampleFor }) => Number(/about (\d+) ponds/.exec(sampleFor('UPSC_CSE').question.stem)[1]),
  );
  assert.ok(counts.some((count) => count !== 530));
  assert.ok(counts.every((count) => count === 530 || Math.abs(count - 530) > 120));
});

Deno.test('an open total is made false only by a larger one', () => {
  const counts = drawsOf([OUTLAY, 'The Pond Mission aims to dig over 530 ponds.']).flatMap(
    ({ sampleFor }) => /over (\d+) ponds/.exec(sampleFor('UPSC_CSE').question.stem)?.[1] ?? [],
  );
  assert.ok(counts.some((count) => count > 530));
  assert.ok(counts.every((count) => count >= 530));
});

Deno.test('a holding is made false at its main verb, and never inside a condition', () => {
  const turnsOf = (fact) =>
    topicWith([fact], JUDGMENT).points.flatMap(({ kind, answer, wrongOptions }) =>
      kind === 'wording' ? [answer, ...wrongOptions] : [],
    );
  assert.deepEqual(turnsOf('The Court held that a panchayat may levy a fee.'), ['may', 'must']);
  assert.deepEqual(topicWith(['A village must save water to prosper.']).points, []);
  assert.deepEqual(turnsOf(HOLDINGS[0]), ['is not', 'is']);
  assert.deepEqual(turnsOf('The Court held that a grazier who cannot pay keeps the permit.'), []);
});

Deno.test('a label leaves a claim, but the colon in a name stays', () => {
  const story = { release: { text: 'Work under PM Talab: Har Gaon goes on.' } };
  assert.deepEqual(claimOf('HARIT: 90 ponds have been dug (as of May 2026).', story), {
    label: 'HARIT',
    text: '90 ponds have been dug.',
    asOf: 'May 2026',
  });
  assert.equal(claimOf('Under PM Talab: Har Gaon, 90 ponds were dug.', story).label, undefined);
});

Deno.test('a judgment is asked by name, and a little-known clause by its section alone', () => {
  assert.equal(
    stemFor('Hill Graziers Union v State of Goa', 'The appeal was heard.', {
      ...JUDGMENT,
      title: 'Supreme Court quashes a fee on herds',
    }),
    'In which case did the Supreme Court quash a fee on herds?',
  );
  assert.ok(
    stemFor(
      'Section 48',
      'The Court quashed a fine under Section 48(2)(b) of the Pastures Act.',
      JUDGMENT,
    ),
  );
});

Deno.test('a count is not asked if it is off the subject, or its sentence lists the things', () => {
  assertUnasked(
    'One dairy has 240 vans.',
    'The Pond Mission runs in two phases, first the survey and then the digging.',
  );
});

Deno.test('a number that counts nothing is not asked for', () => {
  assertUnasked('The Pond Mission runs a helpline, 155 Talab Sahayata.');
});

Deno.test('a figure that the others in its sentence give by arithmetic is not asked for', () => {
  const fact = 'The Pond Mission has 80 tanks with 55 tanks full and 25 tanks dry.';
  assertUnasked(fact);
  const growth =
    'The Pond Mission spent ₹560 crore in 2025, a growth of 12% over ₹500 crore in 2024.';
  assertUnasked(growth);
});

Deno.test('a title that only looks like a provision is not asked as one', () => {
  assert.deepEqual(topicWith(['Article 21 won the prize for best play.']).points, []);
});

Deno.test('a measure is found in the singular too', () => {
  assert.equal(
    stemFor('41.5 lakh tonne', 'The output of the Pond Mission rose to 41.5 lakh tonne in 2025.'),
    'The output of the Pond Mission rose to _____ in 2025.',
  );
});

Deno.test('news that matters is saved by a minor detail, and other news is not', () => {
  const facts = [
    'The Prime Minister spoke to the President of Kenya on 2 March 2026.',
    'The Prime Minister thanked the President for cutting the tariff on tea to 18%.',
  ];
  assert.ok(topicWith(facts, { standard: 'fair' }).questions.length < 2);
  assert.equal(topicWith(facts, { standard: 'any' }).questions.length, 2);
});
