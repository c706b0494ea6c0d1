import { sql } from '../support/stack';
import { addTopics, daysFromToday } from '../support/topics';
import { newUser, stamped } from '../support/users';

let reader, editor, topic, flagged, seen;
beforeEach(async () => {
  [reader, editor, [topic]] = await Promise.all([newUser(), newUser(), addTopics(1)]);
  await editor.makeEditor();
  await reader.invoke('flag-topic', stamped({ topicId: topic, reason: ' <b>Wrong</b> rate ' }));
  flagged = await findFlagged();
  seen = { topic, seen_revision: flagged.revision, seen_flags: flagged.flagCount };
});

const findFlagged = async () =>
  (await editor.rpc('flagged_topics')).body.find(({ id }) => id === topic);
const asRead = async () =>
  (await reader.rpc('topic_texts', { ids: [topic], exam: 'UPSC_CSE' })).body[0];
const liveQuestions = () => sql('select from private.live_questions where topic_id = $1', topic);

test('a flagged topic stays readable, and dismissing its flags changes nothing else', async () => {
  expect(flagged).toMatchObject({
    reasons: ['<b>Wrong</b> rate'],
    sources: [{ name: 'Drill notice' }],
  });
  expect(await asRead()).toBeDefined();
  await editor.rpc('dismiss_flags', seen);
  expect(await findFlagged()).toBeUndefined();
  expect((await asRead()).correctedOn).toBeUndefined();
  expect(await liveQuestions()).toHaveLength(2);
});

test('a correction is dated and withdraws the questions made from the old text', async () => {
  const angles = [{ ...flagged.angles[0], whyAngle: 'A mended angle.' }];
  await editor.rpc('correct_topic', {
    ...seen,
    correction: { ...flagged, understandText: 'Mended.', angles },
  });
  expect(await asRead()).toMatchObject({
    understandText: 'Mended.',
    correctedOn: daysFromToday(0),
    pro: angles[0],
  });
  expect(await liveQuestions()).toEqual([]);
  expect((await editor.rpc('unpublish_topic', seen)).status).toBe(409);
});

test.each([
  { readText: 'Too short.' },
  { readText: 'word '.repeat(91) },
  { rememberFacts: ['One.'] },
  { title: ' ' },
])('a correction outside the length checks is refused whole: %j', async (changes) => {
  expect(
    (await editor.rpc('correct_topic', { ...seen, correction: { ...flagged, ...changes } })).status,
  ).toBe(400);
  expect(await findFlagged()).toEqual(flagged);
});

test('an unpublished topic is gone for readers, and a later flag does not bring it back', async () => {
  await editor.rpc('unpublish_topic', seen);
  expect(
    (await reader.invoke('flag-topic', stamped({ topicId: topic, reason: 'Still wrong.' }))).status,
  ).toBe(200);
  expect([await asRead(), await findFlagged(), await liveQuestions()]).toEqual([
    undefined,
    undefined,
    [],
  ]);
});

test('a report that came after the editor looked stays open', async () => {
  await reader.invoke('flag-topic', stamped({ topicId: topic, reason: 'And the date.' }));
  await editor.rpc('dismiss_flags', seen);
  expect(await findFlagged()).toMatchObject({ reasons: ['And the date.'] });
});
