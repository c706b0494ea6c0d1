import assert from 'node:assert/strict';
import { clarityOf } from '../layers/clarity.ts';
import { asFact } from '../layers/fact.ts';
import { releaseWith } from '../test-releases.ts';
import { storyOf, withTellings } from './story.ts';

// Every release here is made up.
const story = (text, title = 'Help for farmers') => storyOf(releaseWith({ title, text }));
const told = (text, title) =>
  story(text, title)
    .sentences.map((sentence) => sentence.text)
    .join('|');

function assertTold(pairs) {
  for (const [text, expected = text] of pairs) assert.equal(told(text), expected);
}

function lastAsFact(text, title) {
  const whole = story(text, title);
  const last = whole.sentences.at(-1);
  assert.match(last.text, /\d/);
  return asFact(last.text, last, whole);
}

Deno.test('bullet points become sentences', () =>
  assertTold([
    [
      'The plan has three parts:\n• seed stores;\n• drying yards; and\n• village fairs.',
      'The plan has three parts, namely seed stores, drying yards and village fairs.',
    ],
    [
      'The main features of the report are:\n• Recommends a weekly market in each block.',
      'The report recommends a weekly market in each block.',
    ],
    [
      'Progress\n• 900 ponds have been dug in dry districts',
      '900 ponds have been dug in dry districts.',
    ],
  ]),
);

Deno.test('a heading that lost its line break is taken off', () =>
  assertTold([
    [
      'Pond Revival (PR) Programme 24 ponds have been dug in dry districts.',
      '24 ponds have been dug in dry districts.',
    ],
    ['Water and Soil The States have dug 24 new ponds.', 'The States have dug 24 new ponds.'],
    ['Pond Revival Mission 2.0 has dug 24 new ponds.'],
  ]),
);

Deno.test('no date is left in numerals, and no unit is changed', () =>
  assertTold([
    ['All 4 ponds were opened on 04.02.2026.', 'All 4 ponds were opened on 4 February 2026.'],
    ['The last pond was opened on 17.02.2026.', 'The last pond was opened in February 2026.'],
    ['The new engine gives a thrust of 300 mN.'],
  ]),
);

Deno.test('a figure that was damaged in printing is left out', () =>
  assertTold([
    ['The mission was launched with an outlay of 74,280 crore.', ''],
    ['The budget has an allocation of Rs 4,280.50 made for ponds.', ''],
  ]),
);

Deno.test('a sentence keeps the breakdown, exception or undoing that follows it', () => {
  assertTold([
    [
      'Banks have opened 400 rural branches. Of these, 90 are run by women.',
      'Banks have opened 400 rural branches, of which 90 are run by women.',
    ],
  ]);
  assert.match(
    told('No State shall levy a toll on ferries. However, the Centre may allow one.'),
    /ferries, with exceptions\./,
  );
  assert.doesNotMatch(
    told('The Ferries Act came into force in 2015. However, it was struck down a year later.'),
    /into force/,
  );
});

Deno.test("a speaker's opinion keeps its speaker, and a post is left out", () =>
  assertTold([
    [
      'The Prime Minister said that the pact will create many jobs.',
      'The Prime Minister said that the pact will create many jobs.',
    ],
    ['He wrote on X:\n“A fine day.\nThe pact has cut duties to 9% for all.\nThanks to all.”', ''],
  ]),
);

Deno.test('the Budget, a commission and the parties to a merger get their names', () => {
  assert.equal(
    lastAsFact(
      'The Budget proposes to cut the duty on nets to 5%.',
      'Union Budget 2026-27 helps fishers',
    ),
    'The Budget 2026-27 proposes to cut the duty on nets to 5%.',
  );
  assert.equal(
    lastAsFact(
      'Parliament has created a National Ferries Commission.\n\nThe Commission has 9 members from the coastal States.',
    ),
    'The National Ferries Commission has 9 members from the coastal States (as of March 2026).',
  );
  assert.equal(
    lastAsFact(
      'The CCI has approved the purchase of Delta Ferries (Target) by Gamma Ports (Acquirer). The Acquirer takes 40% of the Target.',
    ),
    'Gamma Ports takes 40% of Delta Ferries.',
  );
});

Deno.test('a fact never speaks of an unnamed amount, rank, span, group or year', () => {
  for (const text of [
    'Banks met in Pune. The amount will flow to 90 villages of small farmers.',
    'Courts are faster. India’s rank has gone up from 120 to 90 in 2019.',
    'During the last five years, 400 ponds were planned under HARIT. 90 ponds have been dug under HARIT.',
    'Sales on the portal are up.\n\nStart-ups:\nOrders have grown to ₹90 crore in the country.',
    'Out of the 400 houses cleared this week, 300 have been given to women. 90 houses have been given to elders in India.',
    'India’s indirect taxes are estimated at ₹90 lakh crore.',
  ])
    assert.equal(lastAsFact(text), undefined, text);
});

Deno.test("a national figure does not take the label of the release's scheme", () => {
  const national =
    'The country’s fish output has grown from 40 tonnes in 2015 to 90 tonnes in 2025.';
  assert.equal(
    lastAsFact(`The Fish Ponds Mission was launched in 2024.\n\n${national}`, 'Fish Ponds Mission'),
    national,
  );
});

Deno.test("a committee's report is titled by its subject", () => {
  const { title, label } = story(
    'The Department-related Parliamentary Standing Committee on Transport presented its 90th Report on ‘Safety of river ferries’ today.',
    'PRESS RELEASE ON THE 90TH REPORT OF THE STANDING COMMITTEE ON TRANSPORT',
  );
  assert.equal(title, 'Standing Committee reports on safety of river ferries');
  assert.equal(label, 'Standing Committee report on safety of river ferries (2026)');
});

Deno.test('a like deal between other firms lends no sentences', () => {
  const deal = (firm) =>
    story(
      `The regulator has approved the sale of ${firm} Ferries. ${firm} Ferries is a listed company in Goa.`,
      `Regulator approves sale of ${firm} Ferries`,
    );
  assert.equal(withTellings(deal('Delta'), [deal('Gamma')]).sentences.length, 2);
  assert.equal(withTellings(deal('Delta'), [deal('Delta')]).sentences.length, 4);
});

Deno.test('"the Bill" is not told in news of many Bills', () => {
  const session = story(
    'The two Houses have passed 12 Bills.\n\nThe Bill provides for a fine of ₹900.',
    'Session ends',
  );
  assert.equal(clarityOf(session.sentences[1], session)(session.sentences[0].text), false);
});

Deno.test(
  'a figure for one scheme, State, product, edition or group never passes for another',
  () => {
    for (const text of [
      'The Pond Revival Mission began in 2024.\n\nWELL-II ran till 2023. 90 wells have been dug under the scheme.',
      'Two farms have been approved in Assam.\n\nFurther, ₹90 crore has been released under the Pond Revival Mission.',
      'India’s exports of fish stood at ₹400 crore in 2025-26. Exports from Bihar stood at ₹90 crore in 2025-26.',
      'The first Pond Challenge was held in March 2025. Nine teams from IIT Madras won prizes worth ₹90 lakh.',
      'The rest of the money went to the States. Uttar Pradesh has received the highest share of ₹90 lakh.',
    ])
      assert.equal(lastAsFact(text, 'Pond Revival Mission'), undefined, text);
    assert.match(
      told('Small ponds do not need a clearance. However, those in forests need one.'),
      /clearance, with exceptions\./,
    );
  },
);

Deno.test('a sweeping rule is no fact when the next sentence takes part of it back', () => {
  const rule = 'Flood cover of 90% is given to all crops under the Pond Revival Mission.';
  const asFactBefore = (next) => {
    const whole = story(`${rule} ${next}`, 'Pond Revival Mission');
    return asFact(rule, whole.sentences[0], whole);
  };
  assert.equal(asFactBefore('Claims are paid within a month.'), rule);
  assert.equal(asFactBefore('However, it is not given for paddy.'), undefined);
});

Deno.test('a name from the end of a headline never labels a fact about something else', () => {
  const fact = lastAsFact(
    'The Centre held a workshop on the Ponds Act, 2020.\n\nOfficers from 18 States have been trained in mapping.',
    'Centre holds workshop on Ponds Act, 2020',
  );
  assert.doesNotMatch(fact ?? '', /Ponds Act/);
});

Deno.test('a speech that opens with "Madam" is no circular', () => {
  assert.equal(story('Madam Speaker,\nThe Budget has ₹900 crore for ponds.').citation, undefined);
});

Deno.test('growth at current prices says so', () =>
  assert.match(
    told('The GVA of fishing registered a growth of 9.5% in 2024-25.\n\nGVA at current prices'),
    /9\.5% at current prices in 2024-25/,
  ),
);

Deno.test("a scheme's limit never passes for that of a fund that it uses", () => {
  const text =
    'The Pond Revival Mission lends to farmers. Loans up to ₹2 crore are guaranteed under the Small Firms Guarantee Scheme.';
  assert.equal(lastAsFact(text, 'Pond Revival Mission'), undefined);
});
