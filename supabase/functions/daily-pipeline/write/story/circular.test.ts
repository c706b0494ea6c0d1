import assert from 'node:assert/strict';
import { checkTopic } from '../../check/check-topic.ts';
import { builtInWriter } from '../built-in-writer.ts';
import { briefFor, releaseWith } from '../test-releases.ts';
import { storyOf } from './story.ts';

// Made up for the tests. No such rules exist.
const circular = (body, title = 'Review of Rules for Locker Loans') =>
  releaseWith({
    source: 'rbi',
    title,
    text: `RBI/2025-26/900\n\nAll Payments Banks\n\nMadam / Sir,\n\n${body.join('\n\n')}`,
  });
const rulesOf = (...body) =>
  storyOf(circular(body))
    .sentences.filter(({ isBackground }) => !isBackground)
    .map(({ text }) => text);

Deno.test('an amendment gives the words that it puts in, wherever they stand', () => {
  assert.deepEqual(
    rulesOf(
      '(1) Paragraph 4 shall be substituted as under, namely: “4. A locker loan shall not exceed ₹2 lakh.”',
      '(2) In paragraph 6, the item “3. A bank shall value the contents of a pledged locker once in every 12 months at its own cost” shall be inserted.',
    ),
    [
      'A locker loan shall not exceed ₹2 lakh.',
      'A bank shall value the contents of a pledged locker once in every 12 months at its own cost.',
    ],
  );
});

Deno.test('old, struck-out and footnoted wording and worked examples are never rules', () => {
  for (const body of [
    [
      'Paragraph 4 shall be partially modified as under:',
      '“A locker loan shall run for at most six nine months.”',
    ],
    [
      'Last year, the following was mandated:',
      '(a) A bank shall charge ₹50 for a visit.',
      '(b) A bank shall allow 12 visits in a year.',
    ],
    ['Illustration 1: A holder who owes ₹4 lakh will pay ₹400 in a month.'],
    ['The rate on a locker loan shall not exceed 9% in a year^1.'],
    [
      'The fee falls in steps, as illustrated below:',
      '(a) The borrower will pay ₹400 in the first month.',
    ],
    [
      'A bank may waive the fee on the following conditions:',
      '(a) The balance shall be at least ₹9,000 at all times.',
    ],
    [
      'A bank shall:',
      '(a) return the key within 7 days; or',
      '(b) pay the holder ₹100 for each day.',
    ],
  ]) {
    assert.deepEqual(rulesOf(...body), [], body[0]);
  }
});

Deno.test('each item of a list keeps whom it is for, with the exception', () => {
  assert.deepEqual(
    rulesOf(
      'On a review, it has been decided to allow a holder, not being a minor, to –',
      'borrow up to ₹2 lakh against one locker;',
      'pledge up to 3 lockers with one bank.',
      'Yours faithfully,',
    ),
    [
      'A holder, not being a minor, may borrow up to ₹2 lakh against one locker.',
      'A holder, not being a minor, may pledge up to 3 lockers with one bank.',
    ],
  );
});

Deno.test('a rule keeps the limit that its chapter or heading sets', () => {
  assert.deepEqual(
    rulesOf(
      'Chapter II - Foreign Banks',
      'The fee for a visit shall not exceed ₹90.',
      'Chapter III - Other Provisions',
      'A lost key shall be replaced within 7 days.',
      'Lockers not held at the home branch:',
      '(a) The yearly rent shall not exceed ₹900.',
    ),
    [
      'For foreign banks, the fee for a visit shall not exceed ₹90.',
      'A lost key shall be replaced within 7 days.',
      'In case of lockers not held at the home branch, the yearly rent shall not exceed ₹900.',
    ],
  );
});

Deno.test('a proviso joins its rule, or leaves its mark on it', () => {
  assert.equal(
    rulesOf(
      'A bank shall inspect lockers twice a year. However, rural branches shall do so once a year.',
    )[0],
    'A bank shall inspect lockers twice a year, but rural branches shall do so once a year.',
  );
  assert.equal(
    rulesOf(
      'A bank may break open a locker after 7 years. Provided that paragraph 9 is followed.',
    )[0],
    'A bank may break open a locker after 7 years, subject to conditions.',
  );
});

Deno.test('a decision loses its preamble, and goes to whoever took it', () => {
  const decisions = {
    'In the light of what banks have told us, it has been decided to cap the rent at ₹900.':
      /^The RBI has decided to cap/,
    'It has been decided by the Locker Council to cap the rent at ₹900.':
      /^The Locker Council has decided to cap/,
    'Government of India has approved a grant. It has been decided to cap the rent at ₹900.':
      /^The Government has decided to cap/,
    'For rural branches, it has been decided to cap the rent at ₹900.':
      /^For rural branches, the RBI/,
  };
  for (const [text, plain] of Object.entries(decisions)) assert.match(rulesOf(text).at(-1), plain);
});

Deno.test('two rules in a long sentence come apart, unless a condition may cover both', () => {
  const rules =
    'A bank shall send the holder of every pledged locker a written notice within 15 days of default and shall wait for 60 days before the sale of the contents';
  assert.match(rulesOf(`${rules}.`)[1], /^A bank shall wait for 60 days/);
  assert.equal(rulesOf(`${rules}, unless a court orders the sale.`).length, 1);
});

Deno.test('a plain table gives its new figures and not its old ones', () => {
  assert.deepEqual(rulesOf('Locker Size | Existing Rent | Revised Rent\nSmall | ₹700 | ₹900'), [
    'Where the locker size is small, the revised rent shall be ₹900.',
  ]);
});

Deno.test('a rulebook after the signature is read, and any other annex is not', () => {
  const rule = 'A lender shall have a net worth of ₹40 crore.';
  assert.deepEqual(rulesOf('Yours faithfully,', '1. Short Title', rule), [rule]);
  assert.deepEqual(rulesOf('Yours faithfully,', 'Annex', rule), []);
});

Deno.test('the old rule is told in the past, and never drilled', () => {
  const [old] = storyOf(circular(['At present, locker loans are capped at ₹1 lakh.'])).sentences;
  assert.deepEqual(
    [old.text, old.isBackground],
    ['Previously, locker loans were capped at ₹1 lakh.', true],
  );
});

Deno.test('a starting date is given only as far as it holds', () => {
  const start = 'These directions shall come into force from July 1, 2026';
  assert.deepEqual(rulesOf(`${start}, or earlier if a bank so chooses.`), [
    'The circular takes effect by 1 July 2026 at the latest.',
  ]);
  assert.deepEqual(rulesOf(`${start}, except for the rules on rent.`), []);
});

Deno.test(
  'a circular with one long rule keeps it whole, with its date, law and reach',
  async () => {
    const rule =
      'A bank may lend up to ₹2 lakh against the contents of a locker only if the holder has rented that locker for 3 years and has lodged with the branch a signed list of the contents from an approved valuer.';
    const brief = briefFor(
      circular([
        rule,
        'This circular shall come into force with immediate effect.',
        'It is issued under Section 21 read with Section 56 of the Banking Regulation Act, 1949.',
      ]),
    );
    const topic = await builtInWriter.write(brief);
    assert.deepEqual(checkTopic(topic, brief.event), []);
    assert.equal(topic.title, 'RBI revises its rules on locker loans');
    assert.deepEqual(
      topic.rememberFacts.map((fact) => fact.split(': ')[1]),
      [
        rule,
        'The circular took effect at once, on 11 March 2026.',
        'The RBI used its powers under Section 21 read with Section 56 of the Banking Regulation Act, 1949.',
        'The circular is addressed to payments banks.',
      ],
    );
  },
);

Deno.test('a rulebook that binds only larger lenders is never said to bind them all', () => {
  const { title, shortLabel } = storyOf(
    circular(
      ['These Directions shall be applicable to banks having 50 or more branches.'],
      'Reserve Bank of India (Payments Banks – Locker Loans) Directions, 2026',
    ),
  );
  assert.equal(title, 'RBI issues rules for certain payments banks on locker loans');
  assert.match(shortLabel, /certain payments banks/);
});

Deno.test("a PDF's page number is not taken for an item of a list", () => {
  assert.deepEqual(
    rulesOf('Banks are advised to:\n1.1. return a key within 7 days.\nPage 2 of 3\n2. The end.'),
    ['Banks are advised to return a key within 7 days.'],
  );
});

Deno.test('"the above two limits" are named', () => {
  assert.deepEqual(
    rulesOf(
      'At present, loans are subject to (i) age limit and (ii) size limit. It has been decided to withdraw the above two limits.',
    ),
    ['The RBI has decided to withdraw the age limit and size limit.'],
  );
});
