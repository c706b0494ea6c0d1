import assert from 'node:assert/strict';
import { EXAM_IDS, EXAMS } from '../../../_shared/study/exams.ts';
import { drawsOf, topicWith } from '../questions/test-topics.ts';
import { writeAngle } from './angle.ts';
import { placeOf } from './syllabus.ts';

const NO_SAMPLE = { gaps: [] };
const angleOn = (topic, { examId = 'NABARD_AB', background = [], sample = NO_SAMPLE } = {}) =>
  writeAngle({ examId, subject: EXAMS[examId].subjects[0] }, { ...topic, background }, sample);
const angleOf = (facts, options) => angleOn(topicWith(facts), options);

const MONEY = [
  'The Pond Mission has an outlay of ₹4,280 crore.',
  'The Pond Mission pays a grant of ₹18 lakh per village.',
];

Deno.test('the angle places the topic, names what to learn and warns of a mix-up', () => {
  const angle = angleOf(MONEY);
  assert.match(angle, /^\w+ the Pond Mission under .* in the ARD paper\. /);
  assert.match(
    angle,
    / the outlay of the Pond Mission \(₹4,280 crore\) and the grant \(₹18 lakh per village\)\.$/,
  );
  assert.match(
    angleOf([MONEY[0], 'The Pond Mission has a corpus of ₹900 crore.']),
    /swap these sums\.$/,
  );
});

Deno.test('every subject has a place in its syllabus, and a theme gives a finer one', () => {
  for (const examId of EXAM_IDS)
    for (const subject of EXAMS[examId].subjects)
      assert.notEqual(placeOf(examId, [], subject), subject);
  assert.match(
    angleOn(topicWith(['Fishers gain.'], { title: 'Fish farms' })),
    /under fisheries in the ARD paper\..* go over .*marine fish\.$/,
  );
});

Deno.test('angles differ between exams, and between the topics of a day', () => {
  assert.equal(new Set(EXAM_IDS.map((examId) => angleOf(MONEY, { examId }))).size, EXAM_IDS.length);
  assert.ok(new Set(drawsOf(MONEY).map((topic) => angleOn(topic))).size >= 10);
});

Deno.test('the angle never answers the sample question', () => {
  const topic = topicWith(MONEY);
  const angle = angleOn(topic, { sample: topic.sampleFor('NABARD_AB') });
  assert.match(angle, /the outlay of the Pond Mission and/);
  assert.doesNotMatch(angle, /4,280/);
});

Deno.test('a law exam is not told to learn sums and totals', () => {
  assert.doesNotMatch(angleOf([MONEY[0]], { examId: 'CLAT_PG' }), /outlay/);
});

Deno.test("another scheme's figure says whose it is", () => {
  assert.match(
    angleOf([MONEY[0], 'The Hill Roads Scheme has a corpus of ₹90 crore.']),
    /corpus of the Hill Roads Scheme \(₹90 crore\)/,
  );
});

Deno.test('a figure that cannot be named exactly is left out', () => {
  const isNamed = (fact) =>
    angleOf(['The Pond Mission revives old ponds in dry districts.', fact]).includes('(₹90');
  assert.ok(isNamed('The Pond Mission has an allocation of ₹90 crore.'));
  assert.ok(!isNamed('Under the Pond Mission, Bihar has an allocation of ₹90 crore.'));
  assert.ok(!isNamed('The Pond Mission has an allocation of ₹90 crore for pumps.'));
  assert.ok(!isNamed('The Pond Mission has a grant of ₹90 crore and ₹2 crore respectively.'));
  assert.ok(!isNamed('Work began with a total cost of ₹90 crore.'));
});

Deno.test('a figure that the news replaces is named as a trap', () => {
  assert.match(
    angleOf(['The loan limit under the Pond Mission was raised from ₹2 lakh to ₹3 lakh.']),
    /earlier figure, ₹2 lakh,/,
  );
});

Deno.test('a pointer is given only when it is about what the topic says', () => {
  const isGiven = (entry) => angleOf([MONEY[0]], { background: [entry] }).includes(entry.pointer);
  assert.ok(isGiven({ names: ['Pond Mission'], pointer: 'The Pond Mission digs no wells.' }));
  assert.ok(
    !isGiven({ names: ['Pond Mission', 'Well Drive'], pointer: 'The Well Drive pays no cash.' }),
  );
  assert.ok(
    !isGiven({ names: ['pond'], sector: true, pointer: 'Canals lose more water than pipes.' }),
  );
});

Deno.test('a main fact that has no name is quoted, and two of one name get no figure', () => {
  const share = 'India held 12% of the world’s ponds in 2025.';
  assert.ok(angleOf([share]).endsWith(`: ${share}`));
  const limits = ['Wages must be paid within 7 days.', 'Claims must be heard within 30 days.'];
  assert.match(angleOn(topicWith(limits, { citation: 'the pond rules' })), / each time limit\./);
});
