import { rating } from './topics';
import { stamped } from './users';

/** Gives the user a row in every table that can hold one. Returns their sectional test's id. */
export async function fillAccount(user, topicId) {
  const { body: testSetId } = await user.rpc('create_sectional_test', {
    exam: 'UPSC_CSE',
    section: 'Economy',
    question_count: 10,
  });
  const windows = [
    { id: topicId, label: 'Metro', startTime: '08:30', days: [1], minutes: 15, enabled: true },
  ];
  await user.sync([
    rating(topicId),
    stamped({ kind: 'settings', changes: { windows } }),
    stamped({
      kind: 'attempt',
      testSetId,
      answers: Array(10).fill(0),
      startedAt: 1,
      isSubmitted: true,
    }),
  ]);
  await user.invoke('flag-topic', stamped({ topicId, reason: 'The date looks wrong.' }));
  return testSetId;
}
