import { reasonOf } from '../failure.ts';
import type { NewsEvent, Release, TopicDraft, TopicWriter } from '../types.ts';
import type { Assignment } from './lineup.ts';
import type { Attempt, WrittenAttempt } from './store.ts';

export interface Desk {
  writers: Record<Attempt['attempt'], TopicWriter>;
  /** A draft's problems. Empty when it may be published. */
  check(draft: TopicDraft, event: NewsEvent): string[];
}

const failed = ({ story, attempt }: Assignment, desk: Desk, problem: string): WrittenAttempt => ({
  story,
  attempt,
  writer: desk.writers[attempt].name,
  draft: null,
  problems: [problem],
});

export const abandoned = (assignment: Assignment, desk: Desk) =>
  failed(assignment, desk, 'Writing it was cut off again and again.');

/** Writes and checks one draft. A writer that throws has failed its attempt like any other. */
export async function attemptDraft(
  assignment: Assignment,
  [main, ...others]: Release[],
  desk: Desk,
): Promise<WrittenAttempt> {
  if (!main) return failed(assignment, desk, 'Its sources are no longer stored.');
  const { story, attempt, placements } = assignment;
  const writer = desk.writers[attempt];
  const event: NewsEvent = { releases: [main, ...others] };
  try {
    const written = await writer.write({ event, placements, attempt });
    // The database counts Read's words again, and sees no gap in a no-break space.
    const draft = { ...written, readText: written.readText.replace(/[^\S\n]/g, ' ') };
    const unanswered = placements
      .filter(({ examId }) => draft.angles.filter((angle) => angle.examId === examId).length !== 1)
      .map(({ examId }) => `It needs exactly one angle for ${examId}.`);
    const problems = [...desk.check(draft, event), ...unanswered];
    // Postgres refuses a null character or half a surrogate pair, and the step would never end.
    if (/\\u(?:0000|d[89a-f])/.test(JSON.stringify([draft, problems]))) {
      return failed(assignment, desk, "It holds a character that can't be stored.");
    }
    return { story, attempt, writer: writer.name, draft, problems };
  } catch (error) {
    return failed(assignment, desk, `The writer failed: ${reasonOf(error)}`);
  }
}
