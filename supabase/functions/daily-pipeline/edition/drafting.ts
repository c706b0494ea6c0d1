import { reasonOf } from '../failure.ts';
import type { NewsEvent, TopicDraft, TopicWriter } from '../types.ts';
import type { Assignment } from './lineup.ts';
import type { Attempt, EditionStore } from './store.ts';

export interface Desk {
  writers: Record<Attempt['attempt'], TopicWriter>;
  /** A draft's problems. Empty when it may be published. */
  check(draft: TopicDraft, event: NewsEvent): string[];
}

/** Writes and checks one draft. A writer that throws has failed its attempt like any other. */
export async function attemptDraft(
  { story, sourceUrls, attempt, placements }: Assignment,
  desk: Desk,
  store: EditionStore,
): Promise<Attempt> {
  const writer = desk.writers[attempt];
  const record = { story, attempt, writer: writer.name };
  const [main, ...others] = (await store.releasesAt(sourceUrls)).sort(
    (a, b) => sourceUrls.indexOf(a.url) - sourceUrls.indexOf(b.url),
  );
  if (!main) return { ...record, draft: null, problems: ['Its sources are no longer stored.'] };

  const event: NewsEvent = { releases: [main, ...others] };
  try {
    const draft = await writer.write({ event, placements, attempt });
    const unanswered = placements
      .filter(({ examId }) => draft.angles.filter((angle) => angle.examId === examId).length !== 1)
      .map(({ examId }) => `It needs exactly one angle for ${examId}.`);
    return { ...record, draft, problems: [...desk.check(draft, event), ...unanswered] };
  } catch (error) {
    return { ...record, draft: null, problems: [`The writer failed: ${reasonOf(error)}`] };
  }
}
