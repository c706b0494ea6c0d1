import { EXAM_IDS, EXAMS } from '../../_shared/study/exams.ts';
import { perExam } from '../rank/model.ts';
import type { Shortlist } from '../rank/shortlist.ts';
import { attemptsAt, droppedStories, passed, TOPICS_PER_EXAM } from './lineup.ts';
import type { Attempt, FinishedTopic } from './store.ts';

/** What a run saw, published and dropped, and why any exam has too few topics. */
export function reportOf(shortlist: Shortlist, attempts: Attempt[], topics: FinishedTopic[]) {
  const published = topics.map(({ title, story, sourceUrls: [url = story], exams }) => ({
    title,
    url,
    writer: passed(story, attempts)?.writer,
    exams: exams.map(({ examId }) => examId),
  }));
  const dropped = droppedStories(shortlist, attempts).map(
    ({ title, story, sourceUrls: [url = story] }) => ({
      title,
      url,
      // The retry's problems come first, since they are why it was dropped.
      problems: [
        ...new Set(
          attemptsAt(story, attempts)
            .toSorted((a, b) => b.attempt.localeCompare(a.attempt))
            .flatMap(({ problems }) => problems),
        ),
      ],
    }),
  );
  const topicsPerExam = perExam(
    (examId) => published.filter(({ exams }) => exams.includes(examId)).length,
  );
  const shortfalls = EXAM_IDS.filter((examId) => topicsPerExam[examId] < TOPICS_PER_EXAM.min).map(
    (examId) => {
      const relevant = shortlist.candidates[examId].length;
      const failed = relevant - topicsPerExam[examId];
      return `${EXAMS[examId].name} is short. Relevant unused events: ${relevant}. Failed their checks: ${failed}.`;
    },
  );
  return { saw: shortlist.saw, published, dropped, topicsPerExam, shortfalls };
}

export type RunReport = ReturnType<typeof reportOf>;
