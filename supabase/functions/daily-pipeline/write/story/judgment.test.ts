import assert from 'node:assert/strict';
import { releaseWith } from '../test-releases.ts';
import { storyOf } from './story.ts';

// Made up for the tests. No such cases exist.
const judgment = (reasons, decision = 'The Supreme Court held that a hearing is needed.') =>
  storyOf(
    releaseWith({
      text: `Right to a hearing.
STATE OF GOA V. RIVER FERRIES2026 INSC 900Question(s):Whether the Ferry Licensing Board (“FLB”) must hear a boatman.Factual Background:He relied onHill Buses v. State of Goa(1990 INSC 9)(“Hill Buses”) and the Inland Ferries Act, 1988 (“1988 Act”).Decision of the Supreme Court:${decision}Reasons for the Decision:${reasons}`,
    }),
  );
const textOf = ({ sentences }) => sentences.map(({ text }) => text).join(' ');

Deno.test('after a dissent, only what is put down to the majority is kept', () => {
  const text = textOf(
    judgment(
      'Justice Rao dissented on the first point. The Court has no power to order a hearing. The majority held that reasons must be given in writing.',
    ),
  );
  assert.match(text, /reasons must be given/);
  assert.doesNotMatch(text, /no power/);
});

Deno.test('the ruling on the law is the key sentence, and not the fate of the appeal', () => {
  const { sentences } = judgment(
    '',
    'The Supreme Court allowed the appeal with costs. It held that a hearing is needed.',
  );
  assert.deepEqual(
    sentences.filter(({ isKey }) => isKey).map(({ text }) => text),
    ['The Court held that a hearing is needed.'],
  );
});

Deno.test('an Act is named, and not left as its year', () => {
  assert.match(
    textOf(judgment('The Court held that Section 4 of the 1988 Act is valid.')),
    /Section 4 of the Inland Ferries Act is/,
  );
});

Deno.test('names of cases and codes survive, and the question explains the case', () => {
  const story = judgment(
    'The Court held that theHill Busesruling does not govern Section 482 Cr.P.C. at all.',
  );
  assert.match(textOf(story), /the Hill Buses ruling does not govern Section 482 CrPC at all/);
  assert.equal(story.abbreviations.get('FLB'), 'Ferry Licensing Board');
  assert.match(story.sentences.at(-1).text, /it raised the question whether/);
  assert.ok(story.sentences.at(-1).isBackground);
});
