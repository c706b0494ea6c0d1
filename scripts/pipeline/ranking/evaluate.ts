import { parseArgs } from 'node:util';
import { daysBetween, shiftDay } from '../../../supabase/functions/_shared/study/days.ts';
import { EXAM_IDS } from '../../../supabase/functions/_shared/study/exams.ts';
import { deskFromSettings } from '../../../supabase/functions/daily-pipeline/edition/desk.ts';
import { TOPICS_PER_EXAM } from '../../../supabase/functions/daily-pipeline/edition/lineup.ts';
import { spanOf } from '../../../supabase/functions/daily-pipeline/edition/timetable.ts';
import { perExam } from '../../../supabase/functions/daily-pipeline/rank/model.ts';
import { createRanker } from '../../../supabase/functions/daily-pipeline/rank/ranker.ts';
import type { JudgedRelease } from '../../../supabase/functions/daily-pipeline/rank/shortlist.ts';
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
const percent = (share: number) => `${(100 * share).toFixed(1)}%`;
const shareOf = (hits: boolean[]) => percent(hits.filter(Boolean).length / hits.length);

/** The whole weeks of graded releases, each with its first day. */
function weeksOf(oldestFirst: GradedRelease[]) {
  let start = '';
  const weeks = Map.groupBy(oldestFirst, (graded) => {
    if (!start || daysBetween(start, dayOf(graded)) >= WEEK_DAYS) start = dayOf(graded);
    return start;
  });
  return [...weeks].filter(([, week]) => new Set(week.map(dayOf)).size === WEEK_DAYS);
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

function figuresOf(
  entries: Entry[],
  week: GradedRelease[],
  releases: Release[],
  judged: JudgedRelease[],
) {
  const textAt = new Map(releases.map(({ url, text }) => [url, text]));
  const storyAt = new Map(judged.map(({ url, story }) => [url, story]));
  const topics = perExam((id) => entries.filter(({ examId }) => examId === id));
  const cases = week.flatMap(({ release: { url, text }, grades }) =>
    EXAM_IDS.map((examId) => {
      const topic = topics[examId].find(({ sourceUrls }) =>
        sourceUrls.some((source) => storyAt.get(source) === storyAt.get(url)),
      );
      const [main = ''] = topic?.sourceUrls ?? [];
      return {
        examId,
        grade: Math.round(grades[examId]),
        pickedAt: main === url ? (topic?.importance ?? 0) : 0,
        hasTopic: topic !== undefined,
        isCovered: Boolean(topic?.sourceUrls.includes(url)) && tellsTheSame(text, textAt.get(main)),
      };
    }),
  );
  const precision = (least: number, among = cases) =>
    shareOf(among.filter(({ pickedAt }) => pickedAt >= least).map(({ grade }) => grade >= least));
  const coverage = (least: number, by: 'isCovered' | 'hasTopic') =>
    shareOf(cases.filter(({ grade }) => grade >= least).map((each) => each[by]));
  const casesOf = perExam((id) => cases.filter(({ examId }) => examId === id));
  const filled = EXAM_IDS.map((id) => {
    const relevant = casesOf[id].filter(({ grade }) => grade >= 1).length;
    return topics[id].length / Math.min(TOPICS_PER_EXAM.min * WEEK_DAYS, relevant);
  });
  return {
    'Picks that are not noise': precision(1),
    'Picks of importance 2 or 3 that are worth a place': precision(2),
    'Worthwhile releases covered': coverage(2, 'isCovered'),
    'Must-not-miss releases covered': coverage(3, 'isCovered'),
    'Must-not-miss releases whose story has a topic': coverage(3, 'hasTopic'),
    'Thinnest exam filled': percent(Math.min(1, ...filled)),
    'Topics a day': perExam((id) => (topics[id].length / WEEK_DAYS).toFixed(1)),
    'Not noise, by exam': perExam((id) => precision(1, casesOf[id])),
  };
}

// Makes each graded week's editions with a ranker that has not seen that week's grades.
main(async () => {
  const { values, positionals } = parseArgs({
    args: Deno.args,
    allowPositionals: true,
    options: {
      'ranking-only': { type: 'boolean' },
      'weeks-only': { type: 'boolean' },
      'further-weeks': { type: 'boolean' },
    },
  });
  const { releases, graded, further } = readGradedData(positionals[0]);
  const desk = values['ranking-only'] ? DESK_THAT_DROPS_NOTHING : deskFromSettings({});
  await Deno.mkdir('.local', { recursive: true });
  const taught = values['weeks-only'] ? graded : [...graded, ...further];
  for (const [start, week] of weeksOf(values['further-weeks'] ? further : graded)) {
    const ranker = createRanker(
      fitModel(
        taught.filter((each) => !week.includes(each)),
        releases,
      ),
    );
    const newsroom = { store: memoryStore(), ranker: async () => ranker, desk: async () => desk };
    const end = shiftDay(start, WEEK_DAYS);
    const editions = editionsBetween(shiftDay(start, 1), end);
    const entries = await makeEditions(editions, releases, newsroom);
    const judged = await newsroom.store.judged(
      spanOf({ day: end, newsDay: end, isSample: false }, 2 * WEEK_DAYS),
    );

    const file = `.local/editions-${start}.json`;
    await Deno.writeTextFile(file, JSON.stringify(entries, null, 2));
    console.log(`The week from ${start} (${file})`, figuresOf(entries, week, releases, judged));
  }
});
