import assert from 'node:assert/strict';
import { clarityOf } from '../layers/clarity.ts';
import { asFact } from '../layers/fact.ts';
import { releaseWith } from '../test-releases.ts';
import { storyOf } from './story.ts';

const story = (text, fields) =>
  storyOf(releaseWith({ title: 'Help for farmers', text, ...fields }));
const texts = ({ sentences }) => sentences.map(({ text }) => text);

function lastAsFact(text, fields) {
  const told = story(text, fields);
  const sentence = told.sentences.at(-1);
  assert.match(sentence.text, /90/);
  return asFact(sentence.text, sentence, told);
}

Deno.test('"the scheme" and "it" get a name when only one can be meant', () => {
  const first = 'The Pond Revival Mission was started in 2020.';
  assert.equal(
    lastAsFact(`${first} The scheme pays ₹90 a day.`),
    'The Pond Revival Mission pays ₹90 a day.',
  );
  assert.equal(
    lastAsFact(`${first} It pays workers ₹90 a day.`),
    'The Pond Revival Mission pays workers ₹90 a day.',
  );
});

Deno.test('a figure is no fact when its scheme, place, period or whole is somewhere else', () => {
  for (const text of [
    'The Pond Revival Mission is funded with the Hill Roads Scheme. The scheme pays ₹90 a day.',
    'The Pond Revival Mission has reached Bihar. The mission has restored 90 ponds.',
    'Exports were reviewed for the year 2024-25. Exports of tea stood at 90 tonnes.',
    'Firms sign up on the Small Firms Portal.\n\nBILLEX is an online platform for invoices. The platform has paid ₹90 crore.',
    'India’s exports of tea to Europe stood at ₹90 crore.',
    'By 2024, the number of cases had eased. Convictions in India rose to 90, twice the 2020 figure.',
    'The Pond Revival Mission was started in 2020.\n\nA penalty of 90% is levied on any State that delays its share of the money.',
    'The Pond Revival Mission uses a tool named Aqua. The initiative has reached 90 ponds.',
    'Banks have opened many new rural branches. Of these, 90 are run by women farmers.',
  ]) {
    assert.equal(lastAsFact(text), undefined, text);
  }
});

Deno.test(
  "a fact is labelled with its title's scheme, and never with a name that may not cover it",
  () => {
    const parks = 'Parks are being built under HARIT. Work is going on at 90 sites.';
    assert.match(lastAsFact(parks, { title: 'Progress under HARIT' }), /^HARIT: Work/);
    assert.equal(lastAsFact(parks), undefined);
    const drifting =
      'Parks are being built under HARIT.\n\nBal Van is for schools and colleges. Work is going on at 90 sites.';
    assert.equal(lastAsFact(drifting, { title: 'Progress under HARIT' }), undefined);
    const title = 'Garuda-2: reaching for the stars';
    assert.equal(
      lastAsFact('A rocket will lift the space sector.\n\nThe sector is worth ₹90 crore.', {
        title,
      }),
      undefined,
    );
  },
);

Deno.test('a running total keeps its month, and what goes stale is no fact', () => {
  assert.match(
    lastAsFact('Under HARIT, 90 sites have been surveyed.'),
    /surveyed \(as of March 2026\)\.$/,
  );
  for (const state of [
    'The Budget proposed 90 more parks under HARIT.',
    'HARIT has not opened its 90 parks as yet.',
  ])
    assert.match(lastAsFact(state, { title: 'HARIT' }), /March 2026\)\.$/);
  assert.equal(lastAsFact('Under HARIT, the States will spend ₹90 crore next year.'), undefined);
});

Deno.test('a sentence is known by its verb, however rare or late', () => {
  const whole = [
    'The scheme reserves 40% of its places for women.',
    'Farmers who borrow seed must return it in time.',
  ];
  assert.deepEqual(
    texts(story([...whole, 'Training of 400 women in seed storage.'].join(' '))),
    whole,
  );
});

Deno.test('two schemes of one family keep their full names', () => {
  const text =
    'The PLI Scheme for Toys and Games was approved in 2021. The scheme has drawn ₹90 crore in 2025.';
  assert.match(lastAsFact(text), /^The PLI Scheme for Toys and Games has drawn/);
});

Deno.test('a sentence that continues its paragraph is not told after another', () => {
  const told = story(
    'Public bodies can lease port land. The leases will be given at the floor price.',
  );
  assert.equal(clarityOf(told.sentences[1], told)('Private firms can renew their leases.'), false);
});

Deno.test('"the policy repo rate" is not taken for an unnamed policy', () => {
  const text = 'The MPC voted on 2 March 2026 to keep the policy repo rate at 4.90%.';
  assert.equal(lastAsFact(text), text);
});

Deno.test('tables, denied claims, posts, ceremony and damaged figures are left out', () => {
  for (const text of [
    'Matter Old Law New Law The fine is ₹500 for a first offence. The fine is ₹900 for a first offence.',
    'The post read: “A good day. The bank has paid a dividend of ₹9 crore. Well done.”',
    'Claim 2: The new fuel will ruin 40 lakh engines. The Centre has admitted the harm.',
    'The Claim | The Record\nThe new fuel will ruin 40 lakh engines. | No harm to engines has been found.',
    'Myth\n\nThe new fuel will ruin 40 lakh engines.',
    '(a) the details of the grants released and the farmers covered there;',
    'Fig: A drawing shows the orbit of the 2 stars.',
    'The network has grown into the largest in the world, processing.',
    'Early completion of ongoing works sanctioned in 2025.',
    'The Minister thanked the 40 officers for their work.',
    'The reserve is large, covering 900 km across the hills.',
    'The survey has now been held in 1 4 districts.',
  ]) {
    assert.deepEqual(texts(story(text)), [], text);
  }
});

Deno.test('a title is plain, keeps its names, and is cut only where it still makes sense', () => {
  const text = 'Work under the Pond Revival Mission (PRM) is going well in Odisha.';
  const titles = {
    'PARLIAMENT QUESTION: PROGRESS OF PRM IN ODISHA': 'Progress of PRM in Odisha',
    'Centre Clears Historic Grant For Pond Revival Mission Today':
      'Centre clears grant for Pond Revival Mission',
    'Centre clears a new grant for village ponds; the money will reach every district before the rains begin':
      'Centre clears a new grant for village ponds',
  };
  for (const [title, plain] of Object.entries(titles))
    assert.equal(story(text, { title }).title, plain);
});

Deno.test('a circular gives its new rule and date, and never the old rule', () => {
  const circular = story(
    `RBI/2025-26/900
Madam / Sir,
1. Banks are at present required to return locker keys within 30 days. It has been decided to shorten the time for returning keys.
2. In case a locker holder dies:
(a) the bank shall inform the nominee within 7 days; and
(b) the rent shall stop from that day.
3. A bank shall charge ₹100 for a lost key. However, see Paragraph 9 for students.
3. Paragraph 4 of the old directions shall be deleted.
4. These directions shall come into force from July 01, 2026.
5. They are issued in exercise of the powers under Section 35A of the Banking Regulation Act, 1949.
Yours faithfully,`,
    {
      source: 'rbi',
      title:
        'Reserve Bank of India (Small Finance Banks – Safe Deposit Lockers) Amendment Directions, 2026',
    },
  );
  assert.equal(circular.title, 'RBI amends rules for small finance banks on safe deposit lockers');
  assert.deepEqual(texts(circular), [
    'The RBI has decided to shorten the time for returning keys.',
    'If a locker holder dies, the bank must inform the nominee within 7 days.',
    'As a general rule, a bank must charge ₹100 for a lost key.',
  ]);
  assert.match(circular.lead, /small finance banks.*with effect from 1 July 2026/);
});

const summary = (decision) => `Right to a hearing before a licence is cancelled.
STATE OF GOA V. M/S RIVER FERRIES ETC.2026 INSC 900Justices:Justice A, Justice B, Justice CQuestion(s):Is a hearing needed?Factual Background:The High Court held that no hearing was needed.Decision of the Supreme Court:${decision}Reasons for the Decision:Fair procedureThe Supreme Court noted that Article 14 forbids arbitrary action (¶4).Dissenting opinionA licence is only a privilege under Section 5.`;

Deno.test("a judgment gives the Court's view, and not a lower court's or a dissent", () => {
  const judgment = story(
    summary('The Three-Judge Bench of the Supreme Court held that a hearing is needed.'),
  );
  assert.equal(
    judgment.lead,
    'A three-judge bench of the Supreme Court decided State of Goa v River Ferries on 11 March 2026.',
  );
  assert.equal(judgment.label, 'River Ferries case (2026)');
  assert.deepEqual(texts(judgment), [
    'The Court held that a hearing is needed.',
    'The Court noted that Article 14 forbids arbitrary action.',
  ]);
});

Deno.test(
  'the size of a bench is never counted, and a split verdict has no reasons of the Court',
  () => {
    const judgment = story(summary('The Supreme Court delivered a split verdict in the appeal.'));
    assert.match(judgment.lead, /^The Supreme Court gave a split verdict/);
    assert.deepEqual(texts(judgment), ['The Court delivered a split verdict in the appeal.']);
  },
);
