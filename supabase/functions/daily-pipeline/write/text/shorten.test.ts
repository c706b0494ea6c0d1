import assert from 'node:assert/strict';
import { clausesOf } from './clauses.ts';
import { shorterForms } from './shorten.ts';

Deno.test('an opening purpose and an afterthought can go', () => {
  const forms = shorterForms(
    'To ease the lives of hill farmers, the Centre has opened 40 cold stores in the north, thereby cutting waste.',
  );
  assert.equal(forms.at(-1), 'The Centre has opened 40 cold stores in the north.');
});

Deno.test('no cut loses a condition, period, scheme, purpose, object or verb', () => {
  for (const sentence of [
    'A bank may lend up to ₹5 lakh without any security, which is allowed only for crop loans.',
    'The railways have built 900 bridges across the northern plains, including 40 long ones, during 2024-25.',
    'The States have so far built 900 rural roads and bridges, including 40 long ones, under HARIT.',
    'The Commission has recommended a grant of ₹700 crore for towns to improve their clinics.',
    'The Centre has written to all the States and has asked them to ensure prompt payment.',
    'A rich donor in a closely fought election has a greater ability to support a party.',
    'The old terms of bail were too harsh and milder ones, such as a weekly visit, can be set.',
    'About 28% of all the toll payments that private cars make on the long national highways of the country in a usual week are now being made through the yearly pass.',
    'A board has three roles, namely watching its risks, ensuring good books and naming its chief.',
    'A bank may lend to a farmer against the gold ornaments that the family has held for many years at the usual rate for crop loans, where the sum is small and the purpose is sowing.',
    'The accused man was ordered by the judges to be set free from custody after furnishing bail.',
    'The exchanges have changed their hours and from now on are permitted to provide a window.',
  ]) {
    assert.deepEqual(shorterForms(sentence), [sentence]);
  }
});

Deno.test('a second clause stands alone only when the first sets no scope', () => {
  const clauses =
    'the panel voted to keep its lending rate at 5%, and the rate on its overnight deposits remains at 4% for now.';
  assert.equal(
    clausesOf(`Today ${clauses}`)[1],
    'The rate on its overnight deposits remains at 4% for now.',
  );
  assert.equal(clausesOf(`For small banks, ${clauses}`)[1], undefined);
});

Deno.test('no cut ends on "which"', () => {
  const forms = shorterForms(
    'The panel has released a long report on the ports, which after studying them names ten to close.',
  );
  assert.ok(
    forms.every((form) => !form.endsWith('which.')),
    forms.join('|'),
  );
});

Deno.test(
  'no cut ends inside a list, or loses a name, an update, a limit or the whole point',
  () => {
    for (const sentence of [
      'Since 2021 the Pond Fund has focused on digging new ponds, lining old ones and training their keepers.',
      'The 2026 plan has three parts: dry ports; river ports including their roads; and coastal ferries.',
      'The 2026 list has 2 summer crops, namely rice and maize, and 3 winter crops, namely wheat, gram and oats, and one tree crop.',
      'Since 2021 the Centre has been running an umbrella scheme, namely the Pond Revival Mission.',
      'The Centre is running the ferry project with an outlay of ₹400 crore which has now been increased to ₹900 crore.',
      'Since 2021 the fund has made cheap loans to the weavers of hill districts, with an income of up to ₹3 lakh.',
      'The Central Government has amended the Ferries Rules, 1990 to bring river taxis under licence.',
      'The Budget 2026-27 proposes to exclude the whole value of straw while calculating the duty on boards.',
    ]) {
      assert.deepEqual(shorterForms(sentence), [sentence]);
    }
  },
);

Deno.test('two counts of one verb are not two clauses', () => {
  const cards =
    'Health cards have been issued to 400 sewer workers and 900 waste pickers who were listed.';
  assert.deepEqual(clausesOf(cards), []);
});

Deno.test('an aside or a second deed becomes a sentence with the same subject', () => {
  const parts = {
    'The Pond Revival Mission, launched in May 2020, has restored 900 ponds in dry districts.':
      'The Pond Revival Mission was launched in May 2020.|The Pond Revival Mission has restored 900 ponds in dry districts.',
    'With an outlay of ₹4,280 crore, the Pond Revival Mission is doing well.':
      'The Pond Revival Mission has an outlay of ₹4,280 crore.',
    'HARIT was launched in May 2020 and has built 900 parks in the small towns.':
      'HARIT has built 900 parks in the small towns.',
    'Launched in May 2020, the Government has spent ₹900 crore on the mission.': '',
  };
  for (const [sentence, told] of Object.entries(parts))
    assert.equal(clausesOf(sentence).join('|'), told);
});
