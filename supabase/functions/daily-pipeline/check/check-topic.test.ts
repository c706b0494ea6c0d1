import assert from 'node:assert/strict';
import { builtInWriter } from '../write/built-in-writer.ts';
import { briefFor, releaseWith } from '../write/test-releases.ts';
import { checkTopic } from './check-topic.ts';
import { figuresMissingFrom } from './figures.ts';

const sound = await builtInWriter.write(briefFor(releaseWith()));
const problems = (changes, more = '') =>
  checkTopic(
    { ...sound, ...changes },
    { releases: [releaseWith(), releaseWith({ text: more })] },
  ).join(' ');
const claiming = (fact, more) =>
  problems({ rememberFacts: [fact, ...sound.rememberFacts.slice(1)] }, more);
const asking = (changes) =>
  problems({ questions: sound.questions.map((question) => ({ ...question, ...changes })) });
const words = (count) => 'seed '.repeat(count);

Deno.test('the limits of each layer hold at their edges', () => {
  assert.equal(problems({ readText: words(60) }) + problems({ readText: words(90) }), '');
  assert.match(problems({ readText: words(59) }), /Read needs 60 to 90 words, and has 59/);
  assert.match(problems({ readText: words(91) }), /has 91/);
  assert.match(problems({ rememberFacts: Array(3).fill('A fact.') }), /has 3/);
  assert.match(problems({ rememberFacts: Array(7).fill('A fact.') }), /has 7/);
  assert.match(problems({ understandText: ' ' }), /Understand is empty/);
  assert.match(problems({ title: 'SEED BANKS' }), /in capitals/);
});

Deno.test('a figure must be in a source, with the same unit', () => {
  assert.equal(claiming('The outlay is ₹4280.00 crores, and women run 40% of the banks.'), '');
  assert.match(claiming('The outlay is ₹4,820 crore.'), /Remember gives "4820 crore"/);
  assert.match(claiming('The outlay is ₹4,280 lakh.'), /"4280 lakh"/);
  assert.match(claiming('The grant is ₹18 lakh crore.'), /"18 lakh crore"/);
  assert.match(claiming('Seed is due in 9 years.'), /"9 years"/);
  assert.equal(claiming('Claims close in 45 days.', 'Claims close in forty-five (45) days.'), '');
});

Deno.test('LMT is lakh tonnes', () => {
  assert.deepEqual(figuresMissingFrom('Output was 90 LMT.')('Output was 90 lakh tonnes.'), []);
});

Deno.test('a date must be in a source as a whole, in any spelling', () => {
  for (const spelling of ['02.06.2026', 'June 02, 2026', '2nd June, 2026', '2026-06-02', '2 Jun']) {
    assert.equal(claiming('It opens on 2 June 2026.', `Opening: ${spelling}`), '', spelling);
  }
  assert.match(claiming('It opens on 9 March 2026.'), /"9 March 2026"/);
  assert.match(problems({ eventDate: '2026-03-12' }), /The event date/);
});

Deno.test('press-office language is named wherever it is', () => {
  assert.match(claiming('Shri Rao opened it.'), /Remember holds an honorific/);
  assert.match(problems({ understandText: 'It opened today.' }), /a relative date/);
  assert.match(problems({ title: 'See RBI/2026-27/11' }), /a circular number/);
});

Deno.test('a question needs four different options and an answer from the sources', () => {
  assert.match(problems({ questions: sound.questions.slice(0, 1) }), /two or more questions/);
  assert.match(asking({ options: ['a', 'b', 'c', ' A'] }), /four different options/);
  assert.match(asking({ correctIndex: 4 }), /no right option/);
  assert.match(asking({ explanation: '' }), /no explanation/);
  const options = ['310', '320', '330', '340'];
  assert.equal(asking({ options, correctIndex: 0 }), '');
  assert.match(asking({ options, correctIndex: 1 }), /An answer gives "320"/);
});
