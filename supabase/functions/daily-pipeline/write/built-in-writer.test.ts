import assert from 'node:assert/strict';
import { countWords } from '../../_shared/study/layers.ts';
import { checkTopic } from '../check/check-topic.ts';
import { builtInWriter } from './built-in-writer.ts';
import { briefFor, releaseWith, sampleReleases } from './test-releases.ts';

const write = (fields, attempt) => builtInWriter.write(briefFor(releaseWith(fields), attempt));
const problemsOf = async (brief) => checkTopic(await builtInWriter.write(brief), brief.event);
const withParagraph = (paragraph) => ({
  text: releaseWith().text.replace('\n\nFarmers who', `\n\n${paragraph}\n\nFarmers who`),
});

Deno.test('a release becomes four layers that pass the checks', async () => {
  const topic = await write();
  assert.deepEqual(await problemsOf(briefFor(releaseWith())), []);
  assert.equal(topic.title, 'Cabinet approves Village Seed Bank Scheme');
  assert.match(topic.readText, /^The Union Cabinet on 11 March 2026 approved .* ₹4,280 crore\. /);
  assert.ok(countWords(topic.readText) >= 70);
  assert.match(topic.understandText, /survive drought/);
  assert.doesNotMatch(topic.readText, /survive drought/);
  assert.ok(
    topic.rememberFacts.includes(
      'The Village Seed Bank Scheme (VSBS) will open 12,000 seed banks in 310 districts by 2031.',
    ),
  );
  assert.ok(topic.rememberFacts.every((fact) => /\d/.test(fact) && !/the scheme/i.test(fact)));
});

Deno.test('each exam gets its own angle, and a question in its style', async () => {
  const [nabard, upsc] = (await write()).angles;
  assert.match(nabard.whyAngle, /^NABARD’s Phase II .* recognise VSBS /);
  assert.match(nabard.sampleQuestion.stem, /What is the outlay\?$/);
  assert.match(upsc.sampleQuestion.stem, /\n1\. .*\n2\. /);
});

Deno.test('a step that is run again writes the same topic', async () => {
  assert.deepEqual(await write(), await write());
});

Deno.test(
  'an undated release is dated by when it was said, not by when things happened',
  async () => {
    const { readText } = await write({ text: releaseWith().text.replace('today', 'has') });
    assert.match(readText, /^11 March 2026: The Union Cabinet has approved /);
  },
);

Deno.test('a thing that is said twice is told once', async () => {
  const topic = await write(
    withParagraph('The outlay approved for VSBS comes to Rs. 4,280.00 crore.'),
  );
  assert.equal(topic.readText.match(/4,280/g).length, 1);
  assert.equal(topic.rememberFacts.join(' ').match(/4,280/g).length, 1);
});

Deno.test('"these" is told only after all that it gathers up', async () => {
  const { readText } = await write(
    withParagraph(
      'We exempt millets too. Pulses get a waiver of Rs 60 crore under VSBS. These waivers cover 45% of VSBS seed.',
    ),
  );
  assert.doesNotMatch(readText, /These waivers/);
});

Deno.test('a release with nothing to learn fails its checks on both attempts', async () => {
  for (const text of [
    '',
    '(((',
    'The Minister thanked the staff. He said that we must all dream big.',
  ]) {
    for (const attempt of ['first', 'retry']) {
      assert.match(
        (await problemsOf(briefFor(releaseWith({ text }), attempt))).join(' '),
        /Read needs/,
      );
    }
  }
});

Deno.test('a retry turns to a fuller telling of the event, but not to another story', async () => {
  const thin = releaseWith({ text: releaseWith().text.split('\n')[0] });
  const beside = (other, attempt) =>
    problemsOf({ ...briefFor(thin, attempt), event: { releases: [thin, other] } });
  assert.notDeepEqual(await beside(releaseWith(), 'first'), []);
  assert.deepEqual(await beside(releaseWith(), 'retry'), []);
  assert.notDeepEqual(await beside(sampleReleases()[0], 'retry'), []);
});

Deno.test('every sample release makes a topic', async () => {
  for (const release of sampleReleases()) {
    assert.deepEqual(await problemsOf(briefFor(release, 'retry')), [], release.title);
  }
});

Deno.test("a retry never tells one kind of lender's rules under another's circular", async () => {
  const circular = (lenders, rules) =>
    releaseWith({
      source: 'rbi',
      title: `Reserve Bank of India (${lenders} – Lockers) Directions, 2026`,
      text: `RBI/2025-26/900\n1. A bank shall return locker keys within 30 days.\n${rules}`,
    });
  const thin = circular('Commercial Banks', '');
  const full = circular('Payments Banks', '2. A bank shall charge at most ₹100 for a lost key.');
  const topic = await builtInWriter.write({
    ...briefFor(thin, 'retry'),
    event: { releases: [thin, full] },
  });
  assert.doesNotMatch(topic.title + topic.readText, /payments banks|₹100/i);
});
