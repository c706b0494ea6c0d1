import { type Day, shiftDay } from '@study/days';
import { EXAMS, type ExamId } from '@study/exams';
import { queryOptions } from '@tanstack/react-query';
import * as z from 'zod/mini';
import type { Workspace } from '@/lib/account/workspace';
import { KEPT_ON_DEVICE, QUERY_KEYS } from '@/lib/queries';
import { questionSchema } from '@/lib/topics/topic';
import { formatDay } from '@/lib/wording';

const OVERVIEW_FRESH_MS = 3_600_000;

const testSetSchema = z.object({
  id: z.string(),
  section: z.nullable(z.string()),
  weekStart: z.nullable(z.string()),
  answerKey: z.array(z.nullable(z.number())),
});

const overviewSchema = z.object({
  /** Newest first within each kind. */
  sets: z.array(z.extend(testSetSchema, { createdOn: z.string() })),
  sections: z.array(z.object({ name: z.string(), questionCount: z.number() })),
});

const paperSchema = z.extend(testSetSchema, {
  questions: z.array(
    z.extend(questionSchema, { place: z.number(), topicId: z.string(), topicTitle: z.string() }),
  ),
});

export type TestOverview = z.infer<typeof overviewSchema>;
export type Paper = z.infer<typeof paperSchema>;

export const nameTestSet = ({
  section,
  weekStart,
}: {
  section: string | null;
  weekStart: Day | null;
}) =>
  weekStart
    ? `Week of ${formatDay(weekStart, 'd MMM')} to ${formatDay(shiftDay(weekStart, 6))}`
    : (section ?? '');

export const overviewQuery = ({ server }: Workspace, examId: ExamId) =>
  queryOptions({
    ...KEPT_ON_DEVICE,
    queryKey: QUERY_KEYS.testOverview(examId),
    queryFn: () =>
      server.rpc(
        'test_overview',
        { exam: examId, sections: [...EXAMS[examId].subjects] },
        overviewSchema,
      ),
    staleTime: OVERVIEW_FRESH_MS,
  });

export const paperQuery = ({ server }: Workspace, testSetId: string) =>
  queryOptions({
    ...KEPT_ON_DEVICE,
    queryKey: QUERY_KEYS.paper(testSetId),
    queryFn: () => server.rpc('test_paper', { set_id: testSetId }, paperSchema),
  });

/** Fetches the current weekly set ahead, and again any held paper that has lost a question. */
export async function downloadTests(workspace: Workspace, examId: ExamId): Promise<void> {
  const { queries } = workspace;
  const { sets } = await queries.fetchQuery(overviewQuery(workspace, examId));
  const current = sets.find(({ weekStart }) => weekStart);
  for (const set of sets) {
    const query = paperQuery(workspace, set.id);
    const held = queries.getQueryData(query.queryKey);
    if (held ? held.answerKey.join() !== set.answerKey.join() : set === current) {
      await queries.fetchQuery(query);
    }
  }
}

export async function createSectionalTest(
  workspace: Workspace,
  examId: ExamId,
  section: string,
  questionCount: number,
) {
  const { server, queries } = workspace;
  const request = { exam: examId, section, question_count: questionCount };
  const testSetId = await server.rpc('create_sectional_test', request, z.string());
  await Promise.all([
    queries.prefetchQuery(paperQuery(workspace, testSetId)),
    queries.invalidateQueries({ queryKey: QUERY_KEYS.testOverview(examId) }),
  ]);
  return testSetId;
}
