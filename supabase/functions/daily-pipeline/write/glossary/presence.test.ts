import assert from 'node:assert/strict';
import { presenceIn } from './presence.ts';

const found = (title: string, text = '') =>
  [...presenceIn({ title, text }).keys()].flatMap(({ names, sector }) => (sector ? [] : names[0]));

Deno.test('a release that names nothing has no entries', () => {
  assert.deepEqual(found('', ''), []);
  assert.deepEqual(found('District review', 'Officials went over the work of the season.'), []);
});

Deno.test('a name followed by its acronym is one mention', () => {
  const text = 'Fees go through the Unified Payments Interface (UPI). '.repeat(2);
  assert.deepEqual([...presenceIn({ text }).values()], [{ text: { count: 2, firstAt: 4 } }]);
});

Deno.test('an acronym matches only as a whole word in its own case', () => {
  assert.deepEqual(found('Orders on GeM'), ['Government e-Marketplace']);
  assert.deepEqual(found('GEM AND JEWELLERY GROUPINGS', 'A gem from Udupi.'), []);
});

Deno.test('case, plurals, line breaks and spelling do not hide a full name', () => {
  for (const title of ['URBAN CO-OPERATIVE BANKS', 'urban cooperative\nbank’s board']) {
    assert.deepEqual(found(title), ['Urban Cooperative Bank']);
  }
  assert.deepEqual(found('Farmer Producer Organizations'), ['Farmer Producer Organisation']);
  assert.deepEqual(found('Insolvency & Bankruptcy Code'), ['Insolvency and Bankruptcy Code']);
});

for (const [acronym = '', otherSense, support, name] of [
  ['CCI', 'It bought cotton.', 'A proposed combination.', 'Competition Commission of India'],
  ['IBC', 'Monks met at its office.', 'Insolvency cases fell.', 'Insolvency and Bankruptcy Code'],
  ['PLI', 'The postal PLI scheme grew.', 'Manufacturing grew.', 'Production Linked Incentive'],
  ['STT', 'A firm was sold.', 'The Securities Transaction Tax rose.', 'Securities Transaction Tax'],
  ['MPC', 'A multipurpose centre opened.', 'Monetary policy eased.', 'Monetary Policy Committee'],
  ['RRB', 'Railway exams begin.', 'Each has a sponsor bank.', 'Regional Rural Bank'],
  ['Article 21', 'A pact changed.', 'The Constitution applies.', 'Article 21 of the Constitution'],
]) {
  Deno.test(`${acronym} needs its full name or supporting context`, () => {
    assert.deepEqual(found(`${acronym} update`, otherSense), []);
    assert.deepEqual(found(`${acronym} update`, support), [name]);
  });
}

Deno.test('an amending Bill leads to its Act', () => {
  assert.deepEqual(found('Draft Advocates (Amendment) Bill'), ['Advocates Act']);
});

Deno.test('the longer of two overlapping names wins', () => {
  assert.deepEqual(found('State Finance Commission reports'), ['State Finance Commission']);
  assert.deepEqual(found('Article 21-A of the Constitution'), ['Right to Education Act']);
});

Deno.test('a name is not read across sentences or out of a longer number', () => {
  assert.deepEqual(found('Review', 'They lack finance. Commission agents lend.'), []);
  assert.deepEqual(found('Article 213 and Article 21.4 of the Constitution'), []);
});

Deno.test('each Article in a list is found', () => {
  assert.deepEqual(found('Ban breaches Articles 14, 19(1)(a) and 21 of the Constitution'), [
    'Article 14 of the Constitution',
    'Article 19 of the Constitution',
    'Article 21 of the Constitution',
  ]);
});

Deno.test('a circular is not about its addressees or those it leaves out', () => {
  const circular = 'To\nAll Mutual Funds\nAll Portfolio Managers\nMadam / Sir,\nREITs must report.';
  assert.deepEqual(found('Reporting', circular), ['Real Estate Investment Trust']);
  assert.deepEqual(found('Reporting', 'All funds (other than mutual funds) must report.'), []);
});
