import { shiftDay, weekdayOf } from '@study/days';
import { paperQuery } from '@/lib/tests/test-queries';
import { buildWeeklySets } from '@/scripts/lib/jobs';
import { selectAttempt } from '@/store/account-state';
import { newDevice } from '../support/device';
import { sql, stack } from '../support/stack';
import { addDueTopics, addTopics, daysFromToday, rating } from '../support/topics';
import { newUser, stamped } from '../support/users';

const daysSinceSunday = weekdayOf(daysFromToday(0));

async function sectionalTest(user, subject) {
  await addTopics(6, { subject });
  const { body: id } = await user.rpc('create_sectional_test', {
    exam: 'UPSC_CSE',
    section: subject,
    question_count: 10,
  });
  return (await user.rpc('test_paper', { set_id: id })).body;
}

test('the weekly set is built once, and opens to those who began reading a week before it', async () => {
  await sql("delete from test_sets where kind = 'weekly'");
  const sunday = daysFromToday(-daysSinceSunday);
  const week = await addTopics(28, { examIds: ['RBI_B'], publishedOn: sunday, perDay: 4 });
  const runs = await Promise.all([buildWeeklySets(stack), buildWeeklySets(stack)]);
  expect(runs.map(({ sets }) => sets.RBI_B).sort()).toEqual(['already built', 'built']);

  const [early, recent] = [await newUser(), await newUser()];
  await early.sync([rating(week[0], 'good', daysSinceSunday + 7)]);
  await recent.sync([rating(week[0], 'good', daysSinceSunday + 6)]);
  const setsOf = async (user) =>
    (await user.rpc('test_overview', { exam: 'RBI_B', sections: [] })).body.sets;
  const [set, ...others] = await setsOf(early);
  expect([set.weekStart, others, await setsOf(recent)]).toEqual([shiftDay(sunday, -6), [], []]);
  expect((await recent.sync()).profile.firstWeeklySetOn).toBe(shiftDay(sunday, 7));
  expect((await recent.rpc('test_paper', { set_id: set.id })).status).toBe(404);

  const topics = (await early.rpc('test_paper', { set_id: set.id })).body.questions.map(
    ({ topicId }) => topicId,
  );
  expect(new Set(topics).size).toBe(20);
  expect(week).toEqual(expect.arrayContaining(topics));
});

test('a section with too few questions says so, before and when asked', async () => {
  const user = await newUser();
  await addTopics(3, { subject: 'Thin section' });
  const { body } = await user.rpc('test_overview', {
    exam: 'UPSC_CSE',
    sections: ['Thin section', 'History, Culture and Geography'],
  });
  expect(body.sections[0]).toEqual({ name: 'Thin section', questionCount: 6 });
  expect(body.sections).toHaveLength(2);
  expect(
    await user.rpc('create_sectional_test', {
      exam: 'UPSC_CSE',
      section: 'Thin section',
      question_count: 10,
    }),
  ).toMatchObject({
    status: 409,
    body: { message: 'This section has only 6 questions so far.' },
  });
});

test('the server works out the score, and keeps the latest submitted answers', async () => {
  const user = await newUser();
  const { id: testSetId } = await sectionalTest(user, 'Scored section');
  const attempt = stamped({
    kind: 'attempt',
    testSetId,
    startedAt: 1,
    isSubmitted: true,
    answers: [0, 0, 0, 1, 2, 3, -1, -1, 0, 0],
    score: 10,
  });
  await user.sync([attempt]);
  const { results } = await user.sync([
    { ...attempt, ...stamped({ at: attempt.at - 1 }), answers: Array(10).fill(0) },
    { ...attempt, ...stamped({}), answers: [0] },
    { ...attempt, ...stamped({}), answers: Array(10).fill(-1), isSubmitted: false },
  ]);
  expect(results[1].refusal).toBe('This test takes 10 answers.');
  expect(await sql('select score, answers from test_attempts where user_id = $1', user.id)).toEqual(
    [{ score: 5, answers: attempt.answers }],
  );
  expect((await (await newUser()).sync([attempt])).results[0].refusal).toBe(
    'This test is not available.',
  );
});

test('answers survive a restart offline, reach a second device, and a withdrawn topic leaves the held paper', async () => {
  const user = await newUser();
  await addDueTopics(user, 1);
  const { id: testSetId, questions } = await sectionalTest(user, 'Held section');
  const phone = await newDevice().signIn(user);
  const paper = () => paperQuery(phone.account, testSetId);
  await phone.account.queries.fetchQuery(paper());
  phone.goOffline();
  const answers = Array(10).fill(-1);
  for (const place of [0, 1]) {
    answers[place] = 2;
    await phone.account.save({
      kind: 'attempt',
      testSetId,
      startedAt: 1,
      isSubmitted: false,
      answers,
    });
  }
  await phone.account.refresh();
  await phone.restart();
  expect(phone.state().outbox).toHaveLength(1);
  expect(selectAttempt(phone.state(), testSetId).answers).toEqual(answers);

  const { topicId } = questions[0];
  await sql("update topics set status = 'unpublished' where id = $1", topicId);
  phone.goOnline();
  await phone.sync();
  expect(phone.account.queries.getQueryData(paper().queryKey).questions).toEqual(
    questions.filter((question) => question.topicId !== topicId),
  );
  expect(selectAttempt((await newDevice().signIn(user)).state(), testSetId).answers).toEqual(
    answers,
  );
});
