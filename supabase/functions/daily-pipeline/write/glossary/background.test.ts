import assert from 'node:assert/strict';
import { releaseWith } from '../test-releases.ts';
import { backgroundFor } from './background.ts';

// Every release here is made up.
function explained(title: string, sentences: string[], fields = {}): (string | undefined)[] {
  const told = sentences.join(' ');
  const release = releaseWith({ title, text: told, ...fields });
  const texts = { title, opening: sentences[0] ?? '', told };
  return backgroundFor(texts, release).map(({ names }) => names[0]);
}

Deno.test('the name in the title is explained, however often another is met', () => {
  const roads = 'Roads follow PMGSY norms.';
  assert.deepEqual(explained('Progress under PM-JANMAN', [roads, roads, roads]), [
    'Particularly Vulnerable Tribal Group',
  ]);
});

Deno.test("a roundup gets its sector's background, not that of a scheme in it", () => {
  const sentences = ['Permits now take a week.', 'CGTMSE grew.', 'So did ECLGS.'];
  assert.deepEqual(explained('Ease of doing business', sentences), ['doing business']);
});

Deno.test('a release on one scheme of the sector in its title is about that scheme', () => {
  const sentences = ['PMMSY paid for boats.', 'PMMSY also paid for nets.', 'PMMSY ends soon.'];
  assert.deepEqual(explained('Help for fishermen', sentences), ['Matsya Sampada Yojana']);
});

Deno.test('the issuing ministry is the last clue', () => {
  const sentences = ['A review was held.'];
  assert.deepEqual(explained('Yearly review', sentences), []);
  assert.deepEqual(explained('Yearly review', sentences, { issuer: 'Ministry of Textiles' }), [
    'textile',
  ]);
});

Deno.test('the Budget or a court is explained only when its subject is not', () => {
  const sentences = ['The Union Budget was presented.'];
  assert.deepEqual(explained('Union Budget funds railways', sentences), ['railway']);
  assert.deepEqual(explained('Highlights of the Union Budget', sentences), ['Union Budget']);
  assert.deepEqual(explained('Supreme Court on prisons', ['The Supreme Court ruled.']), ['prison']);
});

Deno.test("a subject that was cut from the source's headline still counts", () => {
  const title = 'Museum notified as a repository under the Biological Diversity Act';
  assert.deepEqual(explained('Museum notified', ['The museum keeps specimens.'], { title }), [
    'Biological Diversity Act',
  ]);
});

Deno.test('a title with two subjects gets both, but never a scheme and its own sector', () => {
  const pact = 'India and Japan reviewed the trade agreement.';
  assert.deepEqual(explained('India-Japan trade agreement', [pact, pact]), [
    'Free Trade Agreement',
    'Japan',
  ]);
  const boats = 'PMMSY helps fisheries.';
  assert.deepEqual(explained('Fisheries under PMMSY', [boats, boats]), ['Matsya Sampada Yojana']);
});

Deno.test('a short form or a plural is not taken for the everyday word', () => {
  assert.deepEqual(explained('Coaching under SEED', []), ['Denotified']);
  assert.deepEqual(explained('Security at the fair', []), []);
});
