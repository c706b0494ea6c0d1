import * as z from 'zod/mini';
import { requireScheduler } from '../_shared/server/callers.ts';
import { createServiceClient, unwrap } from '../_shared/server/database.ts';
import { readBody, serveJson } from '../_shared/server/http.ts';
import { type Day, istDay, shiftDay, weekdayOf } from '../_shared/study/days.ts';
import { EXAM_IDS, type ExamId } from '../_shared/study/exams.ts';
import { pickQuestions, WEEKLY_QUESTIONS } from './pick-questions.ts';

const MAX_BYTES = 1024;
const database = createServiceClient();

async function buildSet(exam: ExamId, weekStart: Day): Promise<string> {
  const questions = pickQuestions(
    unwrap(await database.rpc('weekly_candidates', { exam, week_start: weekStart })),
  );
  if (questions.length < WEEKLY_QUESTIONS) return `only ${questions.length} questions`;
  const set = { exam_id: exam, week_start: weekStart, question_ids: questions.map(({ id }) => id) };
  const added = await database
    .from('test_sets')
    .upsert(
      { ...set, kind: 'weekly' },
      { onConflict: 'exam_id,week_start', ignoreDuplicates: true },
    )
    .select('id');
  return unwrap(added).length > 0 ? 'built' : 'already built';
}

// The week runs from Monday to the latest Sunday.
serveJson(async (request) => {
  requireScheduler(request);
  await readBody(request, z.strictObject({}), MAX_BYTES);
  const today = istDay(Date.now());
  const weekStart = shiftDay(today, -weekdayOf(today) - 6);
  const outcomes = EXAM_IDS.map(async (exam) => [exam, await buildSet(exam, weekStart)] as const);
  return { weekStart, sets: Object.fromEntries(await Promise.all(outcomes)) };
});
