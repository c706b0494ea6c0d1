import assert from 'node:assert/strict';
import { EXAM_IDS, EXAMS } from '../../_shared/study/exams.ts';
import { aRelease, SAMPLES } from '../testing/releases.ts';
import { shippedRanker } from './ranker.ts';
import { BAR } from './shortlist.ts';

const judge = (source, title, fields) =>
  shippedRanker.judge(aRelease({ source, title, ...fields }));

Deno.test('RBI, SEBI and court items earn a place in their exams', () => {
  for (const [source, examId] of Object.entries({ rbi: 'RBI_B', sebi: 'SEBI_A', sci: 'CLAT_PG' })) {
    const own = SAMPLES.filter((sample) => sample.source === source);
    assert.ok(own.length > 0);
    for (const sample of own)
      assert.ok(shippedRanker.judge(sample).scores[examId] >= BAR.place, sample.title);
  }
  assert.ok(judge('nabard', 'Refinance for dairy units').scores.NABARD_AB >= BAR.place);
});

Deno.test("a bank rule reaches NABARD only when it is rural, not for its lender's name", () => {
  const nabard = (title) => judge('rbi', title).scores.NABARD_AB;
  assert.ok(nabard('Kisan Credit Card scheme for crop loans to farmers') >= BAR.place);
  assert.ok(
    nabard('Regional Rural Banks: open positions in currency swaps') < BAR.filler.NABARD_AB,
  );
});

Deno.test("every subject is on its exam's list, and fits its source", () => {
  for (const { subjects } of SAMPLES.map(shippedRanker.judge)) {
    for (const examId of EXAM_IDS) assert.ok(EXAMS[examId].subjects.includes(subjects[examId]));
  }
  assert.equal(
    judge('sebi', 'Ease of doing business for advisers').subjects.SEBI_A,
    'Securities Markets',
  );
  assert.equal(judge('sci', 'Bail after a long arrest').subjects.CLAT_PG, 'Criminal Law');
  const text = 'Permits now take ten days. An appeal lies to a court.';
  assert.equal(judge('pib', 'Faster permits', { text }).subjects.CLAT_PG, 'Administrative Law');
});

Deno.test('a judgment ranks by its own bench, not by one that it cites', () => {
  const by = (judges) =>
    judge('sci', 'A v. State', {
      text: `Justices: ${'Justice A, '.repeat(judges)} Question(s): one. A Constitution Bench once held otherwise.`,
    }).scores.CLAT_PG;
  assert.ok(by(5) >= BAR.importance3);
  assert.ok(by(2) < BAR.importance3);
});

Deno.test('a Constitution Bench tips a mixed case towards constitutional law', () => {
  const subjectBy = (bench) =>
    judge('sci', 'A v. State', {
      text: `${bench} read Article 39, a directive principle, on private property, tenancy and inheritance.`,
    }).subjects.CLAT_PG;
  assert.equal(subjectBy('A nine-judge bench'), 'Constitutional Law');
  assert.notEqual(subjectBy('A bench'), 'Constitutional Law');
});

Deno.test(
  'a decision is important for the exam it touches, and a visit is not worth a place',
  () => {
    const { scores } = judge('pib', 'Cabinet approves higher support prices for rabi crops', {
      issuer: 'Ministry of Agriculture & Farmers Welfare',
      text: 'The Union Cabinet raised the MSP of wheat, pulses and oilseeds by up to 7%. Farmers will gain ₹9,000 crore.',
    });
    assert.ok(scores.NABARD_AB >= BAR.importance2);
    assert.ok(scores.CLAT_PG < BAR.filler.CLAT_PG);
    const visit = judge('pib', 'Minister visits a handicraft exhibition and meets its organisers');
    for (const examId of EXAM_IDS) assert.ok(visit.scores[examId] < BAR.filler[examId], examId);
  },
);

Deno.test('a rare landmark is top news even when it is told as a speech', () => {
  const text = 'The Minister said he was glad, and he thanked the Secretary and the guests.';
  assert.ok(
    judge('pib', 'Peace accord signed with hill groups', { text }).scores.UPSC_CSE >=
      BAR.importance3,
  );
});

Deno.test('events too rare to have been learned are important by their kind', () => {
  const events = [
    ['CLAT_PG', 'Senior judge appointed as the next Chief Justice of India'],
    ['UPSC_CSE', "President's Rule imposed in a hill State"],
    ['UPSC_CSE', 'A breeder reactor attains criticality'],
    ['UPSC_CSE', 'WHO declares the country free of kala-azar'],
    ['UPSC_CSE', 'A ravine forest becomes the 60th tiger reserve'],
    ['RBI_B', 'Borrowing plan for the second half of the year'],
    ['NABARD_AB', 'Centre fixes the remunerative price of cane'],
  ];
  for (const [examId, title] of events)
    assert.ok(judge('pib', title).scores[examId] >= BAR.importance2, title);
  assert.ok(judge('pib', 'An officer takes charge as Joint Secretary').scores.UPSC_CSE < BAR.place);
});

Deno.test('enforcement, market routine and ceremony are noise whatever they score', () => {
  const noise = [
    ['sebi', 'Settlement order for a broker', /enforcement/],
    ['sebi', 'Notice to the holder of PAN ABCPE1234F', /enforcement/],
    ['rbi', 'RBI imposes a monetary penalty on a district bank', /enforcement/],
    ['rbi', 'RBI cancels the licence of a town bank', /enforcement/],
    ['pib', 'Tax officers arrest two traders over false invoices', /enforcement/],
    ['pib', 'Commission takes <i>suo motu</i> notice of a report', /enforcement/],
    ['pib', 'ED attaches the flats of a jeweller', /enforcement/],
    ['pib', 'DRI intercepts a lorry of areca nuts', /enforcement/],
    ['pib', 'Vice-President to visit two coastal towns', /ceremony/],
    ['pib', 'Institute holds a training programme on company law', /ceremony/],
    ['rbi', 'Result of the 91-day Treasury Bill auction', /routine/],
    ['pib', 'President greets the nation on a harvest festival', /ceremony/],
  ];
  for (const [source, title, reason] of noise)
    assert.match(judge(source, title).noise ?? title, reason);
  for (const [source, title] of [
    ['sci', 'In the matter of a person arrested without reasons'],
    ['pib', 'Steps against digital arrests'],
    ['pib', 'Auction of critical mineral blocks opens'],
    ['sebi', 'A closing auction session for equities'],
  ]) {
    assert.equal(judge(source, title).noise, undefined, title);
  }
});

Deno.test('a source with any other name is scored by the model', () => {
  assert.deepEqual(judge('constructor', 'A new wetland law'), judge('pib', 'A new wetland law'));
});

Deno.test('a session of Parliament is polity, whatever it is named after', () => {
  for (const name of ['Monsoon', 'Winter', 'Budget']) {
    const text = `The ${name} Session had 19 sittings. The ${name} Session began in the rain.`;
    const { subjects } = judge('pib', `${name} Session of Parliament adjourns`, { text });
    assert.equal(subjects.UPSC_CSE, 'Polity and Governance', name);
  }
});

Deno.test("a reply with one State's figures only fills a thin day", () => {
  const text =
    'The Kisan Credit Card scheme gives farmers crop loans at 4%. Cooperative banks and NABARD have lent ₹8,400 crore to 12 lakh farmers under the scheme. This was stated in a written reply.';
  const nabard = (title) =>
    judge('pib', title, { text, issuer: 'Ministry of Agriculture & Farmers Welfare' }).scores
      .NABARD_AB;
  assert.ok(nabard('Kisan Credit Card loans') >= BAR.importance2);
  assert.ok(nabard('Kisan Credit Card loans in Tripura') < BAR.place);
  assert.ok(nabard('Kisan Credit Card loans in Dhalai district') < BAR.place);
});

Deno.test('only the notice of a coming event is a preview, not a decision or a rule', () => {
  assert.equal(judge('pib', 'Minister to launch a ferry service').isPreview, true);
  assert.equal(judge('pib', 'Cabinet approves a plan to launch ferries').isPreview, false);
  assert.equal(judge('pib', 'Sugar quota raised ahead of the festivals').isPreview, false);
  assert.equal(judge('sebi', 'Leave for brokers to hold client bonds').isPreview, false);
});

Deno.test('a trade deal is filed under trade, even when its title is a telephone call', () => {
  const text = 'The two leaders spoke warmly and agreed on reduced tariffs.';
  assert.equal(judge('pib', 'Two leaders talk', { text }).subjects.RBI_B, 'External Sector');
});
