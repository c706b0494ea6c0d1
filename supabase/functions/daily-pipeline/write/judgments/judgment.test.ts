import assert from 'node:assert/strict';
import { releaseWith } from '../test-releases.ts';
import { storyOf } from '../story/story.ts';

// Made up for the tests. No such cases exist.
const judgment = (
  reasons,
  decision = 'The Supreme Court held that a hearing is needed.',
  { headnote = 'Right to a hearing', facts = '' } = {},
) =>
  storyOf(
    releaseWith({
      text: `${headnote}.
STATE OF GOA V. RIVER FERRIES2026 INSC 900Question(s):Whether the Ferry Licensing Board (“FLB”) must hear a boatman.Factual Background:He relied onHill Buses v. State of Goa(1990 INSC 9)(“Hill Buses”) and the Inland Ferries Act, 1988 (“1988 Act”).${facts}Decision of the Supreme Court:${decision}Reasons for the Decision:${reasons}`,
    }),
  );
const textOf = ({ sentences }) => sentences.map(({ text }) => text).join(' ');

Deno.test('after a dissent, only what is put down to the majority is kept', () => {
  const text = textOf(
    judgment(
      'Justice Rao dissented on the first point. The Court has no power to order a hearing. The majority held that reasons must be given in writing.',
    ),
  );
  assert.match(text, /reasons must be given/);
  assert.doesNotMatch(text, /no power/);
});

Deno.test('the ruling on the law is the key sentence, and not the fate of the appeal', () => {
  const { sentences } = judgment(
    '',
    'The Supreme Court allowed the appeal with costs. It held that a hearing is needed.',
  );
  assert.deepEqual(
    sentences.filter(({ isKey }) => isKey).map(({ text }) => text),
    ['The Court held that a hearing is needed.'],
  );
});

Deno.test('an Act is named, and not left as its year', () => {
  assert.match(
    textOf(judgment('The Court held that Section 4 of the 1988 Act is valid.')),
    /Section 4 of the Inland Ferries Act is/,
  );
});

Deno.test('names of cases and codes survive, and the question explains the case', () => {
  const story = judgment(
    'The Court held that theHill Busesruling does not govern Section 482 Cr.P.C. at all.',
  );
  assert.match(
    textOf(story),
    /the Hill Buses ruling does not govern Section 482 of the CrPC at all/,
  );
  assert.equal(story.abbreviations.get('FLB'), 'Ferry Licensing Board');
  assert.match(story.sentences[0].text, /^The question was whether/);
  assert.ok(story.sentences[0].isBackground);
});

const holdingsOf = (reasons) =>
  judgment(reasons)
    .points.slice(2)
    .map(({ forms }) => forms[0]);

Deno.test('the title is what was held, or else what the case was about', () => {
  assert.equal(judgment('').title, 'Supreme Court: A hearing is needed');
  assert.equal(
    judgment('', 'The Supreme Court struck down the rule that barred a hearing.').title,
    'Supreme Court strikes down the rule that barred a hearing',
  );
  assert.equal(
    judgment('', 'The Supreme Court allowed the appeal.').title,
    'Supreme Court rules on the right to a hearing',
  );
});

Deno.test('a holding keeps the exception that follows it', () => {
  assert.equal(
    holdingsOf(
      'The Court held that a boatman has a right to be heard (¶4). However, a hearing can wait in a flood (¶5).',
    )[0],
    'The Court held that a boatman has a right to be heard, but a hearing can wait in a flood.',
  );
});

Deno.test("a heading that states the law is kept only over the Court's own reasons", () => {
  const heading = 'A hearing cannot be replaced by a letter';
  assert.deepEqual(holdingsOf(`${heading}The Supreme Court examined the rules (¶4).`), [
    `${heading}.`,
  ]);
  assert.deepEqual(holdingsOf(`${heading}Justice Rao examined the rules (¶4).`), []);
});

Deno.test("a concurring judge's view and an earlier case's are not the Court's", () => {
  assert.deepEqual(
    holdingsOf(
      'Justice Rao wrote a separate opinion. Every boatman has a right to a public hearing.',
    ),
    [],
  );
  assert.deepEqual(
    holdingsOf('The Court in Hill Buses held that there is no right to a hearing.'),
    [],
  );
});

Deno.test('the lead says how the bench divided', () => {
  assert.match(
    judgment('', 'The Five-Judge Bench, by a 4:1 majority, held that a hearing is needed.').lead,
    /^A five-judge bench .*, by a majority of 4:1\.$/,
  );
});

Deno.test('what the Court did is never put down to a party', () => {
  const [, { forms }] = judgment(
    '',
    'The Court found that the Board had denied a hearing and set aside the licence.',
  ).points;
  assert.deepEqual(forms, [
    'The Court found that the Board had denied a hearing and set aside the licence.',
  ]);
});

Deno.test('the lesser part of an outcome is never told without the main part', () => {
  const { points, title } = judgment(
    '',
    'The Court found the boatman guilty of sailing without a hearing. However, the Court upheld his right to keep the boat.',
  );
  assert.equal(points.filter(({ forms }) => forms[0].includes('upheld')).length, 1);
  assert.doesNotMatch(title, /upholds/);
});

Deno.test("the background is marked as past, and holds no party's argument", () => {
  const { context } = judgment('', undefined, {
    facts:
      'Under Section 4, the Board could cancel the licence of a boatman at will. The boatman argued that every ferry licensing board must hear a boatman.',
  });
  assert.equal(
    context,
    'Before this judgment: Under Section 4, the Board could cancel the licence of a boatman at will.',
  );
});

Deno.test('a section is given with its Act', () => {
  const { title } = judgment(
    '',
    'The Supreme Court upheld the constitutional validity of Section 4.',
    {
      headnote: 'Challenge to Section 4 of the Inland Ferries Act, 1988',
    },
  );
  assert.equal(title, 'Supreme Court upholds Section 4 of the Inland Ferries Act');
});

Deno.test(
  'a question that is too long for a title gives its key words, and is never halved',
  () => {
    const { title } = judgment('', 'The Supreme Court restored the ferry licence.', {
      headnote:
        'Whether a ferry licence can be taken from a boatman who was away at sea when the notice came',
    });
    assert.equal(title, 'Supreme Court on ferry licence in the River Ferries case');
  },
);

Deno.test("a split verdict gives each judge's view under that judge's name", () => {
  const views = [
    'Justice Rao held that the licence must be restored.',
    'Justice Sen held that the licence had lapsed by itself.',
  ];
  const { points } = judgment(
    '',
    `The Supreme Court delivered a split verdict. ${views.join(' ')}`,
  );
  assert.deepEqual(
    points.slice(-2).map(({ forms }) => forms[0]),
    views,
  );
});

Deno.test('an overruled precedent outranks what a provision is said to provide', () => {
  const [overruled, restated] = judgment(
    'The Court held that Article 21 guarantees a right to a hearing.',
    'The Supreme Court overruled the decision in Hill Buses.',
  ).points.slice(-2);
  assert.ok(overruled.worth > restated.worth);
});

Deno.test('a short form with jumbled letters is still explained', () => {
  const { abbreviations } = judgment('', undefined, {
    facts: 'He held a river ferry permit (“FRP”).',
  });
  assert.equal(abbreviations.get('FRP'), 'river ferry permit');
});

Deno.test("a majority's holding is kept however its vote is typed", () => {
  for (const vote of ['7:2', '7-2']) {
    const decision = `The Supreme Court by a ${vote} majority held that not every ferry needs a licence.`;
    const { sentences } = judgment('A ferry is a public service.', decision);
    assert.match(sentences.find(({ isKey }) => isKey).text, /not every ferry needs/i);
  }
});

Deno.test('a headnote that is too long for a title gives way to the name of the case', () => {
  const headnote = `A licence must not be withdrawn ${'without notice, reasons or a hearing, '.repeat(4)}or at all`;
  const decision = 'The Supreme Court allowed the appeal.';
  assert.ok(judgment('A ferry is a public service.', decision, { headnote }).title.length < 80);
});
