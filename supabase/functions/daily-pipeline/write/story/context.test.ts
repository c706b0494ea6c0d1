import assert from 'node:assert/strict';
import { releaseWith } from '../test-releases.ts';
import { storyOf } from './story.ts';

// Every release here is made up.
const lastOf = (text, title = 'Pond Revival Mission') =>
  storyOf(releaseWith({ title, text })).sentences.at(-1).text;

Deno.test('a name is never put in where some other thing may be meant', () => {
  for (const [before, sentence] of [
    [
      'The Centre has launched ‘Wells for All’ as a sub-scheme under the Pond Revival Mission.',
      'The scheme pays ₹90 a day.',
    ],
    [
      'The Pond Revival Mission began in 2020. WELLS (Water for Every Little Locality) began in 2021.',
      'The scheme pays ₹90 a day.',
    ],
    [
      'The Pond Revival Mission began in 2020.',
      'The Centre launched the scheme titled “Wells for All” in 2021.',
    ],
    [
      'The Water Board has prepared the Master Plan for Ponds.',
      'It is a guide to 90 dry districts.',
    ],
  ])
    assert.equal(lastOf(`${before} ${sentence}`), sentence);
});

Deno.test("a passing mention of another scheme does not hide the title's", () => {
  const text =
    'The Pond Revival Mission shares its staff with the Hill Roads Scheme. The scheme pays ₹90 a day.';
  assert.equal(lastOf(text), 'The Pond Revival Mission pays ₹90 a day.');
});

Deno.test('a scheme is known by its short form, also beside a law', () => {
  const pays = 'The scheme pays ₹90 a day.';
  assert.equal(
    lastOf(
      `The Cabinet approved the Ponds, Wells and Tanks (PWT) Scheme in 2020.\n\n${pays}`,
      'Water',
    ),
    'The PWT Scheme pays ₹90 a day.',
  );
  assert.equal(
    lastOf(
      `Under the Ponds Act, 1990, the PM-TALAB (Water for All) scheme began in 2020.\n\n${pays}`,
      'PM TALAB',
    ),
    'PM-TALAB pays ₹90 a day.',
  );
});

Deno.test('a name is put in whole', () => {
  for (const name of ['PLI Scheme for High-Speed Ferries', 'All India Network Programme'])
    assert.equal(
      lastOf(`The ${name} began in 2020. The scheme pays ₹90 a day.`, 'News'),
      `The ${name} pays ₹90 a day.`,
    );
});

Deno.test('a scheme that is named later never stands in for an earlier one', () => {
  const text = (first) =>
    `The Centre launched ${first} in 2020. For poor homes, the scheme pays ₹90 a day.\n\nThe Centre also runs the Hill Roads Scheme.`;
  const secondOf = (first) =>
    storyOf(releaseWith({ title: 'Help for villages', text: text(first) })).sentences[1].text;
  assert.equal(secondOf('Jaldhara'), 'For poor homes, the scheme pays ₹90 a day.');
  assert.equal(secondOf('PM-Jaldhara'), 'For poor homes, PM-Jaldhara pays ₹90 a day.');
});

Deno.test("a State's figure needs its State in later paragraphs too", () => {
  const text =
    'Ponds are being mapped across the country.\n\nIn Odisha, the work began in 2020.\n\nAll 30 district maps have been put online.';
  const leans = (title) => storyOf(releaseWith({ title, text })).sentences.at(-1).leansOnPrevious;
  assert.equal(leans('Pond maps in Odisha'), true);
  assert.equal(leans('Pond maps'), false);
});

Deno.test("a deputy's duty is not told as the chief's", () => {
  const text = 'The Dy. Warden of a pond shall not hold office for more than 5 years.';
  assert.match(lastOf(`The Pond Revival Mission began in 2020. ${text}`), /Dy\. Warden/);
});
