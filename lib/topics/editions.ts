import { type Day, shiftDay } from '@study/days';
import type { ExamId, Importance } from '@study/exams';
import { type Heading, placementIn } from './topic';

const EDITION_DAYS = 14;

export interface EditionTopic {
  heading: Heading;
  publishedOn: Day;
  importance: Importance;
}

/** An exam's newest edition and the 13 days before it: newest first, then by importance. */
export function recentTopics(
  headings: ReadonlyMap<string, Heading | null>,
  examId: ExamId | null,
): EditionTopic[] {
  const placed: EditionTopic[] = [];
  let newest = '';
  for (const heading of headings.values()) {
    const placement = placementIn(heading, examId);
    if (!heading || !placement) continue;
    const { publishedOn, importance } = placement;
    placed.push({ heading, publishedOn, importance });
    if (publishedOn > newest) newest = publishedOn;
  }
  const tooOld = newest && shiftDay(newest, -EDITION_DAYS);
  return placed
    .filter(({ publishedOn }) => publishedOn > tooOld)
    .sort(
      (a, b) =>
        Date.parse(b.publishedOn) - Date.parse(a.publishedOn) ||
        b.importance - a.importance ||
        (a.heading.id < b.heading.id ? -1 : 1),
    );
}
