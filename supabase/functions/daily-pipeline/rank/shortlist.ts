import { type Day, daysBetween, istDay } from '../../_shared/study/days.ts';
import { EXAM_IDS, type ExamId, type Importance } from '../../_shared/study/exams.ts';
import type { Placement, Release } from '../types.ts';
import { tally } from '../words.ts';
import { perExam } from './model.ts';
import type { Merit, Relevance } from './ranker.ts';

export interface JudgedRelease extends Pick<Release, 'url' | 'title'> {
  /** When it was published, or listed by its feed if that was later. */
  newsAt: string;
  story: string;
  relevance: Relevance;
  /** The exams that have had this story. All of them, if it was dropped or put in doubt. */
  closedTo: ExamId[];
  /** The sources of the story's topic. Empty until it has one. */
  citedUrls: string[];
}

export interface Candidate extends Placement {
  story: string;
  title: string;
  /** The main source first. */
  sourceUrls: string[];
  score: number;
  /** Only taken to bring a thin day up to its minimum. */
  isFiller: boolean;
}

export interface Shortlist {
  /** Best first, with reserves for the topics that fail their checks. */
  candidates: Record<ExamId, Candidate[]>;
  saw: { releases: number; newReleases: number; stories: number; noise: Record<string, number> };
}

// A regression pulls its estimates towards the mean, so the bars sit below the grades they stand for.
export const BAR = {
  filler: 0.55,
  place: 0.85,
  importance2: 1.45,
  importance3: 2.1,
  carried: 1.2,
  lossPerDay: 0.05,
};
const CANDIDATES_PER_EXAM = 40;
const SOURCES_PER_TOPIC = 6;
const WORDS_FOR_A_FULL_TOPIC = 250;

type Telling = JudgedRelease & { relevance: Merit };

/** The best main source matters most across the exams and has enough text to write from. */
function fitnessAsMain({ title, relevance: { scores, words } }: Telling): number {
  const total = EXAM_IDS.reduce((sum, examId) => sum + Math.max(0, scores[examId]), 0);
  const isWidestReissue = /\(commercial banks/i.test(title);
  return total * Math.min(1, words / WORDS_FOR_A_FULL_TOPIC) + Number(isWidestReissue);
}

function candidateFor(examId: ExamId, tellings: Telling[], daysLate: number): Candidate[] {
  const [main] = tellings;
  if (!main || main.closedTo.includes(examId)) return [];
  const merit = Math.max(...tellings.map(({ relevance }) => relevance.scores[examId]));
  if (merit < BAR.filler) return [];
  const isFresh = daysLate === 0;
  const importance: Importance =
    !isFresh || merit < BAR.importance2 ? 1 : merit < BAR.importance3 ? 2 : 3;
  return [
    {
      examId,
      story: main.story,
      title: main.title,
      sourceUrls:
        main.citedUrls.length > 0
          ? main.citedUrls
          : tellings.slice(0, SOURCES_PER_TOPIC).map(({ url }) => url),
      subject: main.relevance.subjects[examId],
      importance,
      score: Number(
        (isFresh ? merit : Math.min(merit, BAR.importance2) - daysLate * BAR.lossPerDay).toFixed(2),
      ),
      isFiller: merit < (isFresh ? BAR.place : BAR.carried),
    },
  ];
}

/** Ranks the unused stories for each exam. With no `newsDay`, as for samples, age plays no part. */
export function shortlistOf(releases: JudgedRelease[], newsDay?: Day): Shortlist {
  const daysLate = ({ newsAt }: JudgedRelease) =>
    newsDay ? Math.max(0, daysBetween(istDay(Date.parse(newsAt)), newsDay) - 1) : 0;
  const tellings = releases.filter((release): release is Telling => 'scores' in release.relevance);
  const stories = [...Map.groupBy(tellings, ({ story }) => story).values()].map((story) => ({
    tellings: story.sort((a, b) => fitnessAsMain(b) - fitnessAsMain(a)),
    daysLate: Math.min(...story.map(daysLate)),
  }));
  const fresh = releases.filter((release) => daysLate(release) === 0);

  return {
    candidates: perExam((examId) =>
      stories
        .flatMap((story) => candidateFor(examId, story.tellings, story.daysLate))
        .sort((a, b) => Number(a.isFiller) - Number(b.isFiller) || b.score - a.score)
        .slice(0, CANDIDATES_PER_EXAM),
    ),
    saw: {
      releases: releases.length,
      newReleases: fresh.length,
      stories: stories.length,
      noise: Object.fromEntries(
        tally(fresh.flatMap(({ relevance }) => ('noise' in relevance ? [relevance.noise] : []))),
      ),
    },
  };
}
