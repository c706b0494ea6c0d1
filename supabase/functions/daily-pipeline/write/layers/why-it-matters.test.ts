import assert from 'node:assert/strict';
import { findGlossaryEntries } from '../glossary/glossary.ts';
import { storyOf } from '../story/story.ts';
import { releaseWith } from '../test-releases.ts';
import { writeAngle } from './why-it-matters.ts';

function angleOf(facts, { examId = 'NABARD_AB', answer, kind = 'amount' } = {}) {
  const story = storyOf(releaseWith());
  const terms = findGlossaryEntries(story.title, facts.join(' '));
  const blanks = answer ? [{ fact: facts[0], index: facts[0].indexOf(answer), answer, kind }] : [];
  return writeAngle({ examId, subject: 'Agriculture' }, { story, facts, terms }, { blanks });
}

const MONEY = [
  'VSBS has an outlay of ₹4,280 crore.',
  'Each seed bank under VSBS gets a grant of ₹18 lakh.',
];

Deno.test('the angle names the subject, what can be asked and what is confused', () => {
  assert.equal(
    angleOf(MONEY),
    'Under Agriculture, a NABARD question on VSBS is likeliest to turn on the outlay and the grant. Do not confuse the outlay (₹4,280 crore) with the grant (₹18 lakh).',
  );
});

Deno.test('each exam leads with its own sort of detail', () => {
  const facts = [...MONEY, 'VSBS is a Central Sector Scheme.'];
  assert.match(angleOf(facts), /turn on the outlay/);
  assert.match(angleOf(facts, { examId: 'UPSC_CSE' }), /turn on whether the Centre alone pays/);
});

Deno.test('the angle never answers the sample question', () => {
  assert.match(angleOf(MONEY, { answer: '₹4,280 crore' }), /confuse the outlay with the grant/);
  const facts = ['The Ministry of Panchayati Raj runs SVAMITVA.', 'SVAMITVA uses drones.'];
  assert.match(angleOf(facts), /Panchayati/);
  assert.doesNotMatch(
    angleOf(facts, { answer: 'Ministry of Panchayati Raj', kind: 'ministry' }),
    /Panchayati/,
  );
});

Deno.test("another scheme's figure says whose it is, and one State's is left out", () => {
  assert.match(
    angleOf([MONEY[0], 'The Hill Roads Mission has a corpus of ₹90 crore.']),
    /corpus under the Hill Roads Mission \(₹90 crore\)/,
  );
  assert.doesNotMatch(
    angleOf([MONEY[0], 'Under VSBS, Bihar has an allocation of ₹90 crore.']),
    /allocation/,
  );
});

Deno.test('figures that are given "respectively" are never tied to a name', () => {
  assert.doesNotMatch(
    angleOf([MONEY[0], 'VSBS gives a loan and a grant of ₹5 lakh and ₹2 lakh respectively.']),
    /₹5 lakh/,
  );
});

Deno.test('a figure that the news replaces is named as a trap', () => {
  assert.match(
    angleOf(['The loan limit under VSBS was raised from ₹2 lakh to ₹3 lakh.']),
    /earlier loan limit \(₹2 lakh\)/,
  );
});

Deno.test('the standing concept is one that the topic dwells on', () => {
  const passing = [...MONEY, 'A Soil Health Card is needed to join.'];
  assert.doesNotMatch(angleOf(passing), /static/);
  assert.match(
    angleOf([...passing, 'Soil Health Cards are free.']),
    /static syllabus: A Soil Health Card/,
  );
});
