import type { ExamId } from '../../../_shared/study/exams.ts';
import type { Aspect } from './aspects.ts';
import type { Point } from './points.ts';

const TASTES: Record<ExamId, { favours: Aspect[]; skips?: Aspect[] }> = {
  RBI_B: { favours: ['level', 'limit', 'outlay'] },
  SEBI_A: { favours: ['limit', 'deadline', 'body'] },
  NABARD_AB: { favours: ['outlay', 'target', 'body', 'launch'] },
  UPSC_CSE: { favours: ['body', 'provision', 'partner', 'place', 'rank'], skips: ['tally'] },
  CLAT_PG: {
    favours: ['provision', 'body'],
    skips: ['tally', 'level', 'outlay', 'target', 'rank', 'launch', 'place'],
  },
};

/** The points that an exam would ask, the likeliest first. */
export function askedBy(examId: ExamId, points: Point[]): Point[] {
  const { favours, skips = [] } = TASTES[examId];
  const isOf = (aspects: Aspect[], { aspect }: Point) => aspects.some((other) => other === aspect);
  const appeal = (point: Point) => point.worth + 1.5 * Number(isOf(favours, point));
  return points.filter((point) => !isOf(skips, point)).sort((a, b) => appeal(b) - appeal(a));
}
