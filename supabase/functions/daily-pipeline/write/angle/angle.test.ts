import assert from 'node:assert/strict';
import { EXAM_IDS } from '../../../_shared/study/exams.ts';
import { topicWith } from '../questions/test-topics.ts';
import { writeAngle } from './angle.ts';

const NO_SAMPLE = { gaps: [] };
const angleOf = (facts, setting, examId = 'NABARD_AB') =>
  writeAngle(examId, topicWith(facts, setting), NO_SAMPLE);

const OUTLAY = 'The Pond Mission has an outlay of ₹4,280 crore.';
const CORPUS = 'The Pond Mission has a corpus of ₹900 crore.';

Deno.test('each exam has its own angle, which names the subject', () => {
  const angles = EXAM_IDS.map((examId) => angleOf([OUTLAY], {}, examId));
  assert.equal(new Set(angles).size, EXAM_IDS.length);
  for (const angle of angles) assert.match(angle, / the Pond Mission\b/);
});

Deno.test('a heading is not taken for the name of an Act', () => {
  const angleUnder = (title) => angleOf([`${title}: Tanks get a yearly survey.`], { title });
  assert.match(angleUnder('Village Ponds Act'), /a law .* the Village Ponds Act/);
  assert.doesNotMatch(angleUnder('Strengthening of Ponds Act'), /a law|Strengthening/);
});

Deno.test('two figures are called a trap only if they are of like size, and both are named', () => {
  assert.match(angleOf([OUTLAY, CORPUS]), /₹4,280 crore and ₹900 crore are easily swapped/);
  assert.doesNotMatch(angleOf([OUTLAY, 'The Pond Mission pays a grant of ₹18 lakh.']), /swap/);
});

Deno.test('a figure that the news replaces is named as a trap, with what it measures', () => {
  assert.match(
    angleOf(['The loan limit under the Pond Mission was raised from ₹2 lakh to ₹3 lakh.']),
    /For the loan limit under the Pond Mission, the earlier figure \(₹2 lakh\)/,
  );
});

Deno.test('the angle never answers the sample question', () => {
  const topic = topicWith([OUTLAY, CORPUS]);
  assert.doesNotMatch(writeAngle('NABARD_AB', topic, topic.sampleFor('NABARD_AB')), /4,280/);
});

Deno.test('a topic with no trap points to a law that it names, or to nothing', () => {
  assert.match(
    angleOf([OUTLAY, 'Tanks are listed under the Village Ponds Act, 1998.']),
    /\. Revise it beside the Village Ponds Act, 1998\.$/,
  );
  assert.doesNotMatch(angleOf([OUTLAY]), /\. /);
});

Deno.test('a pointer is given only when it is about what the topic says', () => {
  const isGiven = (entry, facts = [OUTLAY]) =>
    angleOf(facts, { background: [{ what: '', why: '', ...entry }] }).includes(entry.pointer);
  const own = { names: ['Pond Mission'], pointer: 'The Pond Mission digs no wells.' };
  assert.ok(isGiven(own));
  assert.ok(!isGiven(own, [OUTLAY, own.pointer]));
  assert.ok(
    !isGiven({ names: ['Pond Mission', 'Well Drive'], pointer: 'The Well Drive pays no cash.' }),
  );
  assert.ok(
    !isGiven({ names: ['pond'], sector: true, pointer: 'Canals lose more water than pipes.' }),
  );
});
