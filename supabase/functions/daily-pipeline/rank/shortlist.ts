import { type Day, daysBetween, istDay } from '../../_shared/study/days.ts';
import { EXAM_IDS, type ExamId, type Importance } from '../../_shared/study/exams.ts';
import type { Placement, Release } from '../types.ts';
import { tally } from '../words.ts';
import { CUES, isReaction } from './cues.ts';
import { perExam } from './model.ts';
import type { Merit, Relevance } from './ranker.ts';

export interface JudgedRelease extends Pick<Release, 'url' | 'title'> {
  /** When it was published, or listed by its feed if that was later. */
  newsAt: string;
  story: string;
  relevance: Relevance;
  /** The exams that have had this story. All, if it was dropped or put in doubt since. */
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

// Scores are expected grades, which doubt pulls down, so each bar is below the grade it stands for.
export const BAR = {
  filler: 0.3,
  place: 0.6,
  importance2: 1.45,
  importance3: 2.1,
  lossPerDay: 0.2,
};
const CANDIDATES_PER_EXAM = 40;
const SOURCES_PER_TOPIC = 6;
const WORDS_FOR_A_FULL_TOPIC = 250;

type Telling = JudgedRelease & { relevance: Merit };

/** The best main source reports the event itself, at length, and matters to most exams. */
function fitnessAsMain({ title, relevance: { scores, words } }: Telling): number {
  const total = EXAM_IDS.reduce((sum, examId) => sum + Math.max(0, scores[examId]), 0);
  const isWidestReissue = /\(commercial banks/i.test(title);
  const isSecondHand = CUES.courtesy.test(title) || CUES.preview.test(title) || isReaction(title);
  return (
    total * Math.min(1, words / WORDS_FOR_A_FULL_TOPIC) * (isSecondHand ? 0.3 : 1) +
    Number(isWidestReissue)
  );
}

function candidateFor(examId: ExamId, tellings: Telling[], daysLate: number): Candidate[] {
  const [main] = tellings;
  // A dropped story gets another chance when a further release tells it.
  if (!main || tellings.every(({ closedTo }) => closedTo.includes(examId))) return [];
  const merit = Math.max(...tellings.map(({ relevance }) => relevance.scores[examId]));
  if (merit < BAR.filler) return [];
  const isFresh = daysLate === 0;
  // An earlier day's story never displaces a fresh one of importance.
  const score = isFresh
    ? merit
    : Math.min(merit, BAR.importance2) * (1 - BAR.lossPerDay) ** daysLate;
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
      score,
      isFiller: score < BAR.place,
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
        .sort((a, b) => b.score - a.score)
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
