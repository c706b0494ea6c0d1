import { type Day, daysBetween, shiftDay } from '../../supabase/functions/_shared/study/days.ts';
import type { RunReport } from '../../supabase/functions/daily-pipeline/edition/report.ts';
import {
  completeEdition,
  type Newsroom,
} from '../../supabase/functions/daily-pipeline/edition/steps.ts';
import type {
  Edition,
  FinishedTopic,
} from '../../supabase/functions/daily-pipeline/edition/store.ts';
import {
  CANDIDATE_DAYS,
  spanOf,
} from '../../supabase/functions/daily-pipeline/edition/timetable.ts';
import type { Release } from '../../supabase/functions/daily-pipeline/types.ts';

const REPLAY_DAYS = 7;

export function editionsBetween(first: Day, last: Day): Edition[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) => {
    const day = shiftDay(first, offset);
    return { day, newsDay: day, isSample: false };
  });
}

/** The last recorded days as editions that end today. Each day's news makes the next morning's edition. */
export function replayEditions(releases: Release[], today: Day): Edition[] {
  const recorded = new Set(releases.map(({ publishedAt }) => publishedAt.slice(0, 10)));
  return [...recorded]
    .sort()
    .slice(-REPLAY_DAYS)
    .map((recordedDay, index, all) => ({
      day: shiftDay(today, index + 1 - all.length),
      newsDay: shiftDay(recordedDay, 1),
      isSample: false,
    }));
}

export function describeRun(
  day: Day,
  { saw, published, dropped, topicsPerExam, shortfalls }: RunReport,
): string {
  const counts = Object.entries(topicsPerExam).map((entry) => entry.join(' '));
  return [
    `${day}: ${saw.newReleases} new releases, ${published.length} topics (${counts.join(', ')})`,
    ...dropped.map(({ title, problems }) => `Dropped "${title.slice(0, 70)}": ${problems[0]}`),
    ...shortfalls,
  ].join('\n  ');
}

/** One entry of the `--json` output for each exam that a topic is placed in. */
const entriesOf = (date: Day, { exams, story, ...topic }: FinishedTopic) =>
  exams.map(({ sampleQuestion, ...exam }) => ({
    date,
    ...exam,
    ...topic,
    sampleQuestion: sampleQuestion.stem,
  }));

export type Entry = ReturnType<typeof entriesOf>[number];

/** Makes the editions in order, giving each only the releases that it could have known. */
export async function makeEditions(
  editions: Edition[],
  releases: Release[],
  newsroom: Newsroom,
  log: (line: string) => void = console.error,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  let addedUpTo = '';
  for (const edition of editions) {
    const { from, before } = spanOf(edition, CANDIDATE_DAYS);
    const due = releases.filter(
      ({ publishedAt: at }) => at >= from && at >= addedUpTo && at < before,
    );
    await newsroom.store.addReleases(due, edition.isSample);
    addedUpTo = before;

    const made = await completeEdition(edition, newsroom);
    if (made) log(describeRun(edition.day, made.report));
    else if (edition.isSample) log('There is already an edition, so no samples were published.');
    else log(`${edition.day}: already published`);
    entries.push(...(made?.topics ?? []).flatMap((topic) => entriesOf(edition.day, topic)));
  }
  return entries;
}
