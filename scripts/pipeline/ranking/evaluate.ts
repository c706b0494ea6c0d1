import { parseArgs } from 'node:util';
import { daysBetween, shiftDay } from '../../../supabase/functions/_shared/study/days.ts';
import { EXAM_IDS } from '../../../supabase/functions/_shared/study/exams.ts';
import { deskFromSettings } from '../../../supabase/functions/daily-pipeline/edition/desk.ts';
import { perExam } from '../../../supabase/functions/daily-pipeline/rank/model.ts';
import { createRanker } from '../../../supabase/functions/daily-pipeline/rank/ranker.ts';
import type { Release, TopicWriter } from '../../../supabase/functions/daily-pipeline/types.ts';
import { main } from '../../lib/main.ts';
import { editionsBetween, type Entry, makeEditions } from '../editions.ts';
import { memoryStore } from '../memory-store.ts';
import { fitModel } from './fit.ts';
import { type GradedRelease, readGradedData } from './graded.ts';

const WEEK_DAYS = 7;

const BLANK = {
  title: '',
  eventDate: '',
  readText: '',
  understandText: '',
  rememberFacts: [],
  questions: [],
};
const sampleQuestion = { stem: '', options: [], correctIndex: 0, explanation: '' };
const blankWriter: TopicWriter = {
  name: 'blank',
  write: async ({ placements }) => ({
    ...BLANK,
    angles: placements.map(({ examId }) => ({ examId, whyAngle: '', sampleQuestion })),
  }),
};
const DESK_THAT_DROPS_NOTHING = {
  writers: { first: blankWriter, retry: blankWriter },
  check: () => [],
};

const dayOf = ({ release }: GradedRelease) => release.publishedAt.slice(0, 10);
const percent = (hits: boolean[]) =>
  `${((100 * hits.filter(Boolean).length) / hits.length).toFixed(1)}%`;

/** The graded releases by the first day of their week. */
function weeksOf(oldestFirst: GradedRelease[]) {
  let start = '';
  return Map.groupBy(oldestFirst, (graded) => {
    if (!start || daysBetween(start, dayOf(graded)) >= WEEK_DAYS) start = dayOf(graded);
    return start;
  });
}

/** Loose grouping must not pass for coverage, so a source counts only if it shares half its words. */
function tellsTheSame(one = '', other = ''): boolean {
  const wordsIn = (text: string) =>
    new Set(
      text
        .toLowerCase()
        .split(/[^a-z]+/)
        .filter((word) => word.length > 3),
    );
  const [a, b] = [wordsIn(one), wordsIn(other)];
  return a.intersection(b).size >= Math.min(a.size, b.size) / 2;
}

function figuresOf(entries: Entry[], week: GradedRelease[], releases: Release[]) {
  const textAt = new Map(releases.map(({ url, text }) => [url, text]));
  const cases = week.flatMap(({ release: { url, text }, grades }) =>
    EXAM_IDS.map((examId) => {
      const topic = entries.find(
        (entry) => entry.examId === examId && entry.sourceUrls.includes(url),
      );
      const main = topic?.sourceUrls[0];
      return {
        grade: grades[examId],
        pickedAt: main === url ? (topic?.importance ?? 0) : 0,
        isCovered: main !== undefined && tellsTheSame(text, textAt.get(main)),
      };
    }),
  );
  const precision = (least: number) =>
    percent(cases.filter(({ pickedAt }) => pickedAt >= least).map(({ grade }) => grade >= least));
  const coverage = (least: number) =>
    percent(cases.filter(({ grade }) => grade >= least).map(({ isCovered }) => isCovered));
  return {
    'Picks that are not noise': precision(1),
    'Picks of importance 2 or 3 that are worth a place': precision(2),
    'Worthwhile releases covered': coverage(2),
    'Must-not-miss releases covered': coverage(3),
    'Topics a day': perExam((id) =>
      (entries.filter(({ examId }) => examId === id).length / WEEK_DAYS).toFixed(1),
    ),
  };
}

// Makes each graded week's editions with a ranker that has not seen that week's grades.
main(async () => {
  const { values, positionals } = parseArgs({
    args: Deno.args,
    allowPositionals: true,
    options: { 'ranking-only': { type: 'boolean' }, 'weeks-only': { type: 'boolean' } },
  });
  const { releases, graded, further } = readGradedData(positionals[0]);
  const desk = values['ranking-only'] ? DESK_THAT_DROPS_NOTHING : deskFromSettings({});
  await Deno.mkdir('.local', { recursive: true });
  for (const [start, week] of weeksOf(graded)) {
    const others = graded.filter((each) => !week.includes(each));
    const ranker = createRanker(
      fitModel(values['weeks-only'] ? others : [...others, ...further], releases),
    );
    const newsroom = { store: memoryStore(), ranker: async () => ranker, desk: async () => desk };
    const editions = editionsBetween(shiftDay(start, 1), shiftDay(start, WEEK_DAYS));
    const entries = await makeEditions(editions, releases, newsroom);

    const file = `.local/editions-${start}.json`;
    await Deno.writeTextFile(file, JSON.stringify(entries, null, 2));
    console.log(`The week from ${start} (${file})`, figuresOf(entries, week, releases));
  }
});
