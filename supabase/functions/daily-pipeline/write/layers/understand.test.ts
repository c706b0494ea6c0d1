import assert from 'node:assert/strict';
import { AREAS } from '../glossary/areas.ts';
import { storyOf } from '../story/story.ts';
import { releaseWith } from '../test-releases.ts';
import { writeUnderstand } from './understand.ts';

const NEWS = 'The Cabinet has approved the Pond Revival Mission with an outlay of Rs 900 crore.';
const WATER = AREAS.flat().filter(({ names }) => names[0] === 'water');

/** The paragraphs of Understand for a made-up release whose Read is its first sentence. */
function understandOf(sentences: string[], background = WATER): string[] {
  const text = [NEWS, ...sentences].join('\n\n');
  const story = storyOf(releaseWith({ title: 'Pond Revival Mission', text }));
  const read = { text: NEWS, used: story.sentences.slice(0, 1) };
  return writeUnderstand(story, read, [], background).split('\n\n');
}

const AIM =
  'The Pond Revival Mission aims to refill village wells by clearing silt from old tanks.';

Deno.test("the background is followed by the release's reason for its own subject", () => {
  const [background, reason] = understandOf([AIM]);
  assert.match(background ?? '', /^Water is a State subject/);
  assert.equal(reason, AIM);
});

Deno.test("a rule, a procedure or another scheme's aim is not added to the background", () => {
  for (const sentence of [
    'The Rural Lamp Scheme aims to light village streets by fitting lamps to old poles.',
    'Districts must send plans for the Pond Revival Mission so that work can begin on time.',
    'Proposals under the Pond Revival Mission are examined by a committee in each district.',
  ])
    assert.equal(understandOf([sentence]).length, 1, sentence);
});

Deno.test("with no background, the release's own sentences stand in", () => {
  assert.deepEqual(understandOf([AIM], []), [AIM]);
});
