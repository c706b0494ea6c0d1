export const WEEKLY_QUESTIONS = 20;

export interface Candidate {
  id: string;
  topic_id: string;
  subject: string;
  importance: number;
  is_from_week: boolean;
}

/**
 * Takes the week's questions before any other, and one from each topic before a second from any.
 * Within that it evens out the subjects, and leans to importance 3, 2 and 1 in that proportion.
 */
export function pickQuestions(candidates: readonly Candidate[]): Candidate[] {
  const picked: Candidate[] = [];
  const countLike = (candidate: Candidate, field: keyof Candidate) =>
    picked.filter((other) => other[field] === candidate[field]).length;
  const cost = (candidate: Candidate) =>
    (candidate.is_from_week ? 0 : 10_000) +
    countLike(candidate, 'topic_id') * 100 +
    countLike(candidate, 'subject') +
    (countLike(candidate, 'importance') + 1) / candidate.importance;

  const left = [...candidates];
  while (picked.length < WEEKLY_QUESTIONS && left.length > 0) {
    const costs = left.map(cost);
    picked.push(...left.splice(costs.indexOf(Math.min(...costs)), 1));
  }
  return picked;
}
