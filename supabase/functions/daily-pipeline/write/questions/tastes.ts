import type { ExamId } from '../../../_shared/study/exams.ts';
import type { Aspect } from './aspects.ts';
import type { Point } from './points.ts';

const FAVOURITES: Record<ExamId, Aspect[]> = {
  RBI_B: ['level', 'limit', 'outlay'],
  SEBI_A: ['limit', 'deadline', 'body'],
  NABARD_AB: ['outlay', 'target', 'body', 'launch'],
  UPSC_CSE: ['body', 'provision', 'partner', 'place', 'rank', 'holding'],
  CLAT_PG: ['provision', 'holding', 'limit', 'body'],
};

/** Points in the order in which an exam is likely to ask them. */
export function askedBy(examId: ExamId, points: Point[]): Point[] {
  const appeal = ({ worth, aspect }: Point) =>
    worth + 2 * Number(FAVOURITES[examId].some((favourite) => favourite === aspect));
  return points.toSorted((a, b) => appeal(b) - appeal(a));
}
