import { EXAM_IDS, EXAMS } from '../../_shared/study/exams.ts';
import { perExam } from '../rank/model.ts';
import type { Candidate, Shortlist } from '../rank/shortlist.ts';
import type { Attempt, FinishedTopic, RunReport } from './store.ts';

export const TOPICS_PER_EXAM = { min: 8, max: 12 };

const attemptsAt = (story: string, attempts: Attempt[]) =>
  attempts.filter((attempt) => attempt.story === story);

const passed = (story: string, attempts: Attempt[]) =>
  attemptsAt(story, attempts).find(({ problems }) => problems.length === 0);

const isDropped = (story: string, attempts: Attempt[]) =>
  attemptsAt(story, attempts).length === 2 && !passed(story, attempts);

const everyCandidate = ({ candidates }: Shortlist) =>
  EXAM_IDS.flatMap((examId) => candidates[examId]);

const onePerStory = (candidates: Candidate[]) => [
  ...new Map(candidates.map((candidate) => [candidate.story, candidate])).values(),
];

/** The places of the edition as things stand: a dropped story's place goes to the next in line. */
function lineupOf({ candidates }: Shortlist, attempts: Attempt[]): Candidate[] {
  return EXAM_IDS.flatMap((examId) =>
    candidates[examId]
      .filter(({ story }) => !isDropped(story, attempts))
      .filter(({ isFiller }, place) => place < TOPICS_PER_EXAM[isFiller ? 'min' : 'max']),
  );
}

/** What to write next. Undefined once every place has a draft that passed. */
export function nextAssignment(shortlist: Shortlist, attempts: Attempt[]) {
  const next = lineupOf(shortlist, attempts).find(({ story }) => !passed(story, attempts));
  if (!next) return undefined;
  const attempt: Attempt['attempt'] = attemptsAt(next.story, attempts).length ? 'retry' : 'first';
  // Exams that hold the story in reserve get an angle too, in case a place falls free.
  const placements = everyCandidate(shortlist)
    .filter(({ story }) => story === next.story)
    .map(({ examId, subject, importance }) => ({ examId, subject, importance }));
  return { story: next.story, sourceUrls: next.sourceUrls, attempt, placements };
}

export type Assignment = NonNullable<ReturnType<typeof nextAssignment>>;

export function finishedTopics(shortlist: Shortlist, attempts: Attempt[]): FinishedTopic[] {
  const lineup = lineupOf(shortlist, attempts);
  return onePerStory(lineup).flatMap(({ story, sourceUrls }) => {
    const draft = passed(story, attempts)?.draft;
    if (!draft) return [];
    const { angles, ...layers } = draft;
    const exams = angles.flatMap((angle) => {
      const place = lineup.find((each) => each.story === story && each.examId === angle.examId);
      return place ? [{ ...angle, subject: place.subject, importance: place.importance }] : [];
    });
    return [{ ...layers, story, sourceUrls, exams }];
  });
}

export function reportOf(
  shortlist: Shortlist,
  attempts: Attempt[],
  topics: FinishedTopic[],
): RunReport {
  const published = topics.map(({ title, story, sourceUrls: [url = story], exams }) => ({
    title,
    url,
    writer: passed(story, attempts)?.writer ?? '',
    exams: exams.map(({ examId }) => examId),
  }));
  const dropped = onePerStory(everyCandidate(shortlist))
    .filter(({ story }) => isDropped(story, attempts))
    .map(({ title, story, sourceUrls: [url = story] }) => ({
      title,
      url,
      problems: [...new Set(attemptsAt(story, attempts).flatMap(({ problems }) => problems))],
    }));
  const topicsPerExam = perExam(
    (examId) => published.filter(({ exams }) => exams.includes(examId)).length,
  );
  const shortfalls = EXAM_IDS.filter((examId) => topicsPerExam[examId] < TOPICS_PER_EXAM.min).map(
    (examId) => {
      const relevant = shortlist.candidates[examId].length;
      return `${EXAMS[examId].name} is short. Relevant unused events: ${relevant}. Failed their checks: ${relevant - topicsPerExam[examId]}.`;
    },
  );
  return { saw: shortlist.saw, published, dropped, topicsPerExam, shortfalls };
}
