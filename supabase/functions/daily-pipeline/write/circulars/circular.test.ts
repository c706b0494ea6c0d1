import assert from 'node:assert/strict';
import { countWords } from '../../../_shared/study/layers.ts';
import { builtInWriter } from '../built-in-writer.ts';
import { briefFor, releaseWith } from '../test-releases.ts';
import { storyOf } from '../story/story.ts';

// Made up for the tests. No such rules exist.
const circular = (body, title = 'Review of Rules for Locker Loans') =>
  releaseWith({
    source: 'rbi',
    title,
    text: `RBI/2025-26/900\n\nAll Payments Banks\n\nMadam / Sir,\n\n${body.join('\n\n')}`,
  });
const rulesOf = (...body) =>
  storyOf(circular(body))
    .points.filter(({ isBackground, follows }) => !isBackground && !follows)
    .map(({ forms }) => forms[0]);
const leadOf = (...body) => storyOf(circular(body)).lead;
const topicOf = (...body) => builtInWriter.write(briefFor(circular(body)));
const AMENDMENT =
  'Reserve Bank of India (Payments Banks – Branch Services) Amendment Directions, 2026';

Deno.test('old wording, tables, alternatives and worked examples are never rules', () => {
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
    ['At present, locker loans are capped at ₹1 lakh.'],
    [
      'Locker Size | Existing Rent | Revised Rent\nSmall | Rent shall be ₹700. | Rent shall be ₹900.',
    ],
    [
      'A bank shall:',
      '(a) return the key within 7 days; or',
      '(b) pay the holder ₹100 for each day.',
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
      'The third term of the locker code states that:',
      '“A bank shall return a locker key within 30 days.”',
    ],
    ['A bank shall return a locker key within 30 days.', '2. The clause stands modified as under:'],
    ['Chapter II - Illustration of Locker Rent', '4. The bank will charge ₹400 for the locker.'],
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
      'For foreign banks, the fee for a visit must not exceed ₹90.',
      'A lost key must be replaced within 7 days.',
      'For lockers not held at the home branch, the yearly rent must not exceed ₹900.',
    ],
  );
});

Deno.test('a proviso joins its rule, or leaves its mark on it', () => {
  assert.equal(
    rulesOf(
      'A bank shall inspect lockers twice a year. However, rural branches shall do so once a year.',
    )[0],
    'A bank must inspect lockers twice a year, but rural branches must do so once a year.',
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
  assert.match(rulesOf(`${rules}.`)[1], /^A bank must wait for 60 days/);
  assert.equal(rulesOf(`${rules}, unless a court orders the sale.`).length, 1);
});

Deno.test('a rulebook after the signature is read, and any other annex is not', () => {
  const rule = 'A lender shall have a net worth of ₹40 crore.';
  assert.deepEqual(rulesOf('Yours faithfully,', '1. Short Title', rule), [
    rule.replace('shall', 'must'),
  ]);
  assert.deepEqual(rulesOf('Yours faithfully,', 'Annex', rule), []);
});

Deno.test('a starting date is given only as far as it holds', () => {
  const start = 'These directions shall come into force from July 1, 2026';
  assert.match(
    leadOf(`${start}, or earlier if a bank so chooses.`),
    /by 1 July 2026 at the latest\.$/,
  );
  assert.doesNotMatch(leadOf(`${start}, except for the rules on rent.`), /July/);
});

Deno.test('one fact names the change with its dates, and none its law or addressees', async () => {
  const { rememberFacts } = await topicOf(
    '1. A locker loan to a farmer shall not exceed ₹2 lakh.',
    '2. This circular shall come into force with immediate effect.',
    '3. It is issued under Section 21 of the Banking Regulation Act, 1949.',
  );
  assert.deepEqual(rememberFacts, [
    'On 11 March 2026, the RBI revised its rules on locker loans, with immediate effect.',
    'Locker loans (RBI, 2026): A locker loan to a farmer must not exceed ₹2 lakh.',
  ]);
});

Deno.test('only one chief rule may make a long fact, and only on the retry', async () => {
  const rule =
    'A bank may lend up to ₹2 lakh against the contents of a locker only if the holder has rented that locker for 3 years and has lodged with the branch a signed list of the contents from an approved valuer.';
  const lesser =
    'A branch shall tell the heirs of a borrower who has died, by a letter sent to the last address known to it, how much is still owed on the loan, within 30 days of hearing of the death.';
  const longFactsOn = async (attempt) => {
    const topic = await builtInWriter.write(briefFor(circular([rule, lesser]), attempt));
    return topic.rememberFacts.filter((fact) => countWords(fact) > 35);
  };
  assert.deepEqual(await longFactsOn('first'), []);
  assert.deepEqual(await longFactsOn('retry'), [`Locker loans (RBI, 2026): ${rule}`]);
});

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

Deno.test('a condition of one thing never passes for a rule on all', () => {
  assert.deepEqual(
    rulesOf(
      'Night access shall be subject to the following conditions.',
      '(i) Two guards shall stay for at least 3 hours. They shall be armed.',
    ).at(-1),
    'For night access, two guards must stay for at least 3 hours.',
  );
  assert.deepEqual(
    rulesOf(
      'For rural branches, a locker loan shall not exceed ₹1 lakh. Repayment shall begin within 3 months.',
    ).at(-1),
    'For rural branches, repayment must begin within 3 months.',
  );
  assert.equal(
    rulesOf(
      'If a holder dies, a bank shall seal the locker within 2 days. Rent shall not be charged for 6 months.',
    ).length,
    1,
  );
});

Deno.test('a heading ends where its numbering does, and the contents are no headings', () => {
  assert.deepEqual(
    rulesOf(
      'Index',
      'Foreign Banks',
      'These rules are for lockers.',
      '1. Gold Lockers',
      '1.1 The yearly rent shall not exceed ₹900.',
      '2. A bank shall replace a key within 7 days.',
    ),
    [
      'On gold lockers, the yearly rent must not exceed ₹900.',
      'A bank must replace a key within 7 days.',
    ],
  );
});

Deno.test("a PDF's line that ends in “and” does not end a list of exceptions", () => {
  const { points } = storyOf({
    ...circular([]),
    text: 'CIRCULAR\nMadam / Sir,\n1. All banks shall return a locker key within 7 days, except rural banks, foreign banks, and\nPayments Banks with one branch.\n2. The end.',
  });
  assert.match(points[0].forms[0], /foreign banks, and Payments Banks with one branch\.$/);
});

Deno.test('a pointer to another text goes, and never leaves half a sentence', () => {
  const rulebook = 'the Reserve Bank of India (Payments Banks – Lockers) Directions, 2025';
  assert.deepEqual(
    rulesOf(
      `A bank shall seal a locker within 2 days in accordance with ${rulebook}.`,
      `After 3 years, locker rent shall be as per ${rulebook}.`,
    ),
    ['A bank must seal a locker within 2 days.'],
  );
});

Deno.test('"shall" becomes a duty, a bar or a state of things', () => {
  assert.deepEqual(
    rulesOf(
      'No fee above ₹90 shall be charged for a locker visit.',
      'A locker unused for 7 years shall be treated as dormant.',
    ),
    [
      'No fee above ₹90 may be charged for a locker visit.',
      'A locker unused for 7 years will be treated as dormant.',
    ],
  );
});

Deno.test('a shorter form keeps every figure and exception', () => {
  const formsOf = (rule) => storyOf(circular([rule])).points[0].forms;
  assert.equal(
    formsOf('A bank shall insure a locker for ₹2 lakh against perils such as fire and flood.').at(
      -1,
    ),
    'A bank must insure a locker for ₹2 lakh against perils.',
  );
  assert.equal(
    formsOf('A bank shall insure a locker for ₹2 lakh against perils such as fire, but not war.')
      .length,
    1,
  );
});

Deno.test('a title says what an amendment is about', () => {
  assert.equal(
    storyOf(
      circular(
        [
          'The following section shall be inserted:',
          'F. Doorstep Cash Delivery',
          '9A. A bank shall deliver within 2 days.',
        ],
        AMENDMENT,
      ),
    ).title,
    'RBI amends rules for payments banks on doorstep cash delivery',
  );
});

Deno.test(
  'rules that differ in their figure are two facts, and office routine is none',
  async () => {
    const { rememberFacts } = await topicOf(
      '1. A locker loan to a farmer shall not exceed ₹2 lakh.',
      '2. A locker loan to a trader shall not exceed ₹5 lakh.',
      '3. Banks shall amend their bye-laws within 30 days.',
    );
    assert.deepEqual(rememberFacts.join(' ').match(/₹\d lakh|30 days/g), ['₹2 lakh', '₹5 lakh']);
  },
);

Deno.test('a circular that teaches nothing has no facts', async () => {
  const { rememberFacts } = await topicOf(
    'Banks shall put in place a suitable policy on keys.',
    'This circular shall come into force from July 1, 2026.',
  );
  assert.deepEqual(rememberFacts, []);
});

Deno.test('a day in May is not read as a year', () => {
  assert.match(leadOf('These directions shall come into force on May 15, 2026.'), /15 May 2026\.$/);
});

Deno.test('the sentence at which a long text is cut off is left out', () => {
  const padding = Array(400).fill('The keys are of steel or brass.');
  assert.deepEqual(
    rulesOf(...padding, 'A bank shall:', '(a) insure every locker for at least ₹5'),
    [],
  );
});

Deno.test('a list of members is never cut short', () => {
  const [{ forms }] = storyOf(
    circular([
      'The locker panel shall comprise at least 3 banks, including rural banks, and two insurers.',
    ]),
  ).points;
  assert.equal(forms.length, 1);
});

Deno.test('what follows a definition belongs to the term, and a bare "if" is no rule', () => {
  assert.deepEqual(
    rulesOf(
      '‘Key Office’ means a room for spare keys. Visits of more than 10 minutes shall not be permitted.',
    ),
    [],
  );
  assert.deepEqual(
    rulesOf(
      'A locker will be reopened:',
      '(1) if the rent for 2 years should be found paid; and',
      '(2) on a written request',
    ),
    [],
  );
});

Deno.test('limits are kept though their list notes exclusions elsewhere', () => {
  assert.deepEqual(
    rulesOf(
      'A bank shall keep to the following ceilings, subject to the exclusions in the next part:',
      '(1) Locker loans shall not exceed 4% of all loans.',
    ),
    ['Locker loans must not exceed 4% of all loans.'],
  );
});

Deno.test('a limit on "these" items marks every rule of its paragraph', () => {
  const [first] = rulesOf(
    'Gold shall be valued at 90% for a locker loan. Silver shall be valued at 70%. However, these metals together shall count for at most ₹2 lakh.',
  );
  assert.match(first, /^As a general rule, gold/);
});

Deno.test('new wording for part of a paragraph is told only if it names its subject', () => {
  const edit = 'Paragraph 12(3) shall be modified as below:';
  assert.deepEqual(rulesOf(edit, '“A bank shall work out the extra margin once in 3 months.”'), []);
  assert.equal(rulesOf(edit, '“A locker loan shall be reviewed once in 3 months.”').length, 1);
});

Deno.test(
  'an amendment is named after the term that it defines, and Read defines it first',
  async () => {
    const release = circular(
      [
        '1. ‘Night Safe’ means a chute in the wall of a branch that takes cash after hours.',
        ...['lit', 'guarded', 'filmed', 'locked', 'oiled', 'insured', 'tested'].map(
          (done, at) => `${at + 2}. A night safe shall be ${done}.`,
        ),
        '9. A bank shall empty a night safe within 2 hours of opening.',
      ],
      AMENDMENT,
    );
    const { title, readText, rememberFacts } = await builtInWriter.write(briefFor(release));
    assert.match(title, /on night safe$/);
    assert.match(readText, /^[^.]*\. Night safe means a chute/);
    assert.match(rememberFacts.at(-1), /^Night safe, payments banks/);
  },
);

Deno.test('the first rule on the subject itself outranks a later detail with a figure', () => {
  const [main, detail] = storyOf(
    circular([
      '1. Locker loans may be given to any adult who rents a locker.',
      '2. A bank shall keep the forms for 5 years.',
    ]),
  ).points;
  assert.ok(main.worth > detail.worth);
});

Deno.test("Understand gives the circular's own purpose, and no old rule", async () => {
  const { understandText } = await topicOf(
    '1. The locker loan scheme aims to give small traders a cheap source of credit.',
    '2. At present, a cap on locker loans helps banks to limit their losses.',
    '3. It has been decided to cap the yearly rent of a small locker at ₹900 in every branch.',
    '4. A bank shall not lend more than ₹2 lakh to one trader against the gold in a locker.',
    '5. A bank shall give a holder at least 60 days of notice in writing before it sells anything.',
    '6. A loan shall be repaid within 3 years.',
  );
  assert.match(understandText, /cheap source of credit/);
  assert.doesNotMatch(understandText, /limit their losses/);
});

Deno.test("a rule in the regulator's own shorthand is put plainly or left out", () => {
  assert.deepEqual(rulesOf('A bank shall compute the QLV within 7 days.'), []);
  assert.deepEqual(
    rulesOf('A loan made in terms of the Parent Directions shall be repaid within 2 years.'),
    ['A loan made under specified directions must be repaid within 2 years.'],
  );
});

Deno.test('an exception that can be told is never only hinted at', () => {
  const [{ forms }] = storyOf(
    circular([
      'A bank shall not charge for a locker key. However, a lost key shall be charged at ₹50.',
    ]),
  ).points;
  assert.deepEqual(forms, [
    'A bank must not charge for a locker key, but a lost key must be charged at ₹50.',
  ]);
});

Deno.test('a subject gets the article that the drafter dropped', () => {
  assert.equal(
    rulesOf(
      '1. Gold is weighed by an Assayer.',
      '2. Assayer shall seal the gold within 2 days.',
    )[0],
    'An Assayer must seal the gold within 2 days.',
  );
});

Deno.test('a long title loses its frame before it loses its subject', () => {
  assert.equal(
    storyOf(circular([], 'Doorstep Delivery of Cash to Senior Citizens in Remote Hill Districts'))
      .title,
    'RBI: Doorstep delivery of cash to senior citizens in remote hill districts',
  );
});

Deno.test('a circular that only puts off a deadline gives nothing to drill', () => {
  const body = ['It has been decided to extend the timeline to July 1, 2026.'];
  assert.deepEqual(storyOf(circular(body, 'Extension of timeline for Locker Audits')).points, []);
});

Deno.test('details are never told without the decision that they belong to', () => {
  const detail = 'A bank may leave out any loan of up to ₹1 lakh.';
  assert.equal(rulesOf(`2. ${detail}`).length, 1);
  assert.deepEqual(
    rulesOf(
      '1. It has been decided that a bank shall report night loans to the QLV.',
      `2. ${detail}`,
    ),
    [],
  );
  assert.deepEqual(
    rulesOf('Such reporting shall be subject to the following requirements:', `(a) ${detail}`),
    [],
  );
});

Deno.test(
  'the lead keeps a start that only the title gives, and says if a rule is temporary',
  () => {
    assert.match(
      storyOf(circular([], `${AMENDMENT} (Effective from April 1, 2027)`)).lead,
      /from 1 April 2027\.$/,
    );
    assert.match(
      leadOf('These instructions shall apply with immediate effect, until further notice.'),
      /until further notice\.$/,
    );
  },
);

Deno.test('one rule with no figure is enough only if it changes something', async () => {
  const decided = await topicOf('It has been decided to allow locker loans for minors.');
  assert.match(decided.rememberFacts.at(-1), /allow locker loans for minors\.$/);
  for (const rule of [
    'Locker loans shall be entered in a register.',
    'It has been decided to introduce rules on locker loans.',
  ])
    assert.deepEqual((await topicOf(rule)).rememberFacts, []);
});

Deno.test('rules are not lost to the numbering or the quotation before them', () => {
  const rule = 'A bank shall return a key within 7 days.';
  for (const body of [
    [
      '1. The revised framework is as under:',
      '2. Keys:',
      '2.1 Keys are of brass.',
      '3. Timelines:',
      `3.1 ${rule}`,
    ],
    ['1. The rules are modified as follows:', `Para 4.1.2: “${rule}”`],
    [
      '1.1. Regulation 4 specifies as under:',
      '(a) a bank may let lockers;',
      'In this regard, the following is specified –',
      `1.1.1. ${rule}`,
    ],
    [`Irrespective of the above, a${rule.slice(1)}`],
  ])
    assert.deepEqual(rulesOf(...body), ['A bank must return a key within 7 days.']);
});

Deno.test('a pointer gives way to what it points at, or to a word that keeps its limit', () => {
  for (const [rule, ...body] of [
    [
      'The notice periods for sealing will apply to gold safes.',
      'Last year, paragraph 3.2 of the Master Circular provided the notice periods for sealing.',
      'It is clarified that the provisions prescribed under paragraph 3.2 of the Master Circular shall be applicable for gold safes.',
    ],
    [
      'The RBI has decided to withdraw the age limit and size limit for farmers.',
      'Safes carry (i) age limit and (ii) size limit. It has been decided to withdraw the above two limits for farmers.',
    ],
    [
      'The specified key fees will be done away with.',
      'Based on the feedback of holders, the key fees, as prescribed under paragraph 6.1 and paragraph 6.2 of Master Circular, shall be done away with.',
    ],
    [
      'Subject to the specified assay norms, banks must weigh coins annually.',
      'It has been decided that, in terms of Regulation 4(2) and subject to the assay norms specified in Third Schedule of SEBI (Safes) Regulations, 2020, banks shall weigh coins on yearly basis.',
    ],
  ])
    assert.deepEqual(rulesOf(...body), [rule]);
});

Deno.test('the rule that a decision replaces is told in the past', () => {
  assert.deepEqual(
    rulesOf(
      'At present, locker loans are capped at ₹1 lakh.',
      'It has been decided that locker loans shall not exceed ₹2 lakh.',
    ),
    ['Locker loans must not exceed ₹2 lakh.', 'Previously, locker loans were capped at ₹1 lakh.'],
  );
});

Deno.test('each fact of a framework for some firms says so', async () => {
  const { rememberFacts } = await topicOf(
    '1. The framework shall be applicable to the vault keepers having more than 900 safes.',
    '2. Vault keepers shall report a theft within 3 hours.',
  );
  assert.match(rememberFacts.at(-1), /certain vault keepers .* within 3 hours\.$/);
});

Deno.test('the legal basis is a fact only on a retry, and only beside a rule', async () => {
  const basis = 'This is issued under Section 35 A of the Locker Act, 1990.';
  const rule = 'A locker loan shall not exceed ₹2 lakh.';
  const retried = async (...body) =>
    (await builtInWriter.write(briefFor(circular(body), 'retry'))).rememberFacts;
  assert.equal(
    (await retried(rule, basis)).at(-1),
    'Locker loans (RBI, 2026): The rules were issued under Section 35A of the Locker Act, 1990.',
  );
  assert.deepEqual(await retried(basis), []);
  assert.doesNotMatch((await topicOf(rule, basis)).rememberFacts.join(), /Section/);
});

Deno.test('a short form may be defined in quotes', () => {
  const { abbreviations } = storyOf(circular(['Keys are of brass.'], 'Night Cash Safe (“NCS”)'));
  assert.equal(abbreviations.get('NCS'), 'Night Cash Safe');
});

Deno.test('a short form that is defined in the plural is spelled out for one thing too', () => {
  const { abbreviations } = storyOf(
    circular(['Night Cash Safes (NCS) are common. A bank may rent an NCS.']),
  );
  assert.equal(abbreviations.get('NCS'), 'Night Cash Safe');
});

Deno.test('a later start is drilled even when there are rules enough', async () => {
  const { rememberFacts } = await topicOf(
    ...[2, 3, 4, 5].map((lakh) => `${lakh}. A locker loan shall not exceed ₹${lakh} lakh.`),
    '6. These directions shall come into force from July 1, 2026.',
  );
  assert.equal(rememberFacts.length, 5);
  assert.match(rememberFacts[0], /locker loans, with effect from 1 July 2026\.$/);
});

Deno.test('a rule that starts later never passes for one in force', () => {
  assert.match(
    leadOf(
      '1. A bank shall insure each locker.',
      '2. These provisions shall come into effect after the expiry of twelve months.',
    ),
    /with a later start/,
  );
});

Deno.test('a rule is left out when its exception is printed in another paragraph', () => {
  const rule = '4.1. All lockers shall be insured for ₹2 lakh.';
  assert.match(rulesOf(rule).join(), /All lockers/);
  assert.doesNotMatch(
    rulesOf(rule, '4.2. The provisions at 4.1 shall not apply to rural branches.').join(),
    /All lockers/,
  );
});
