import { EXAM_IDS } from '../../_shared/study/exams.ts';
import type { Candidate, Shortlist } from '../rank/shortlist.ts';
import type { TopicDraft } from '../types.ts';
import type { Attempt, FinishedTopic } from './store.ts';

export const TOPICS_PER_EXAM = { min: 8, max: 12 };

export const attemptsAt = (story: string, attempts: Attempt[]) =>
  attempts.filter((attempt) => attempt.story === story);

export const passed = (story: string, attempts: Attempt[]) =>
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

export function finishedTopics(
  shortlist: Shortlist,
  attempts: Attempt[],
  drafts: Map<string, TopicDraft>,
): FinishedTopic[] {
  const lineup = lineupOf(shortlist, attempts);
  return onePerStory(lineup).flatMap(({ story, sourceUrls }) => {
    const draft = drafts.get(story);
    if (!draft) return [];
    const { angles, ...layers } = draft;
    const exams = angles.flatMap((angle) => {
      const place = lineup.find((each) => each.story === story && each.examId === angle.examId);
      return place ? [{ ...angle, subject: place.subject, importance: place.importance }] : [];
    });
    return [{ ...layers, story, sourceUrls, exams }];
  });
}

export const droppedStories = (shortlist: Shortlist, attempts: Attempt[]) =>
  onePerStory(everyCandidate(shortlist)).filter(({ story }) => isDropped(story, attempts));
