import { type Day, daysBetween, istDay } from '../../_shared/study/days.ts';
import { EXAM_IDS, type ExamId, type Importance } from '../../_shared/study/exams.ts';
import type { Placement, Release } from '../types.ts';
import { tally } from '../words.ts';
import { CUES, isReaction } from './cues.ts';
import { FLAGSHIPS } from './flagships.ts';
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
  // The less that general news holds for an exam, the more doubtful a topic it accepts.
  filler: { RBI_B: 0.55, SEBI_A: 0.35, NABARD_AB: 0.55, UPSC_CSE: 0.7, CLAT_PG: 0.35 },
  place: 0.85,
  importance2: 1.4,
  importance3: 2.1,
};
/** A preview waits, so that the topic is written from the report of the event if one comes. */
export const PREVIEW_WAIT_DAYS = 1;
const KEPT_PER_DAY = 0.92;
const KEPT_PER_REPEAT = 0.8;
const CANDIDATES_PER_EXAM = 40;
const SOURCES_PER_TOPIC = 6;
const WORDS_FOR_A_FULL_TOPIC = 250;

type Telling = JudgedRelease & { relevance: Merit };

/** The best main source reports the event itself, at length, and matters to most exams. */
function fitnessAsMain({ title, relevance: { scores, words, isPreview } }: Telling): number {
  const total = EXAM_IDS.reduce((sum, examId) => sum + Math.max(0, scores[examId]), 0);
  const isWidestReissue = /\(commercial banks/i.test(title);
  const isSecondHand = CUES.courtesy.test(title) || isPreview || isReaction(title);
  return (
    total * Math.min(1, words / WORDS_FOR_A_FULL_TOPIC) * (isSecondHand ? 0.3 : 1) +
    Number(isWidestReissue)
  );
}

/** A story that was crowded out beats the next days' marginal ones, but never an important one. */
function carriedOver(merit: number, daysLate: number): number {
  const faded = Math.min(merit, Math.sqrt(merit)) * KEPT_PER_DAY ** daysLate;
  return Math.min(faded, BAR.importance2 - 0.01);
}

function candidateFor(examId: ExamId, tellings: Telling[], daysLate: number): Candidate[] {
  const [main] = tellings;
  // A dropped story gets another chance when a further release tells it.
  if (!main || tellings.every(({ closedTo }) => closedTo.includes(examId))) return [];
  const merit = Math.max(...tellings.map(({ relevance }) => relevance.scores[examId]));
  if (merit < BAR.filler[examId]) return [];
  const isFresh = daysLate === 0;
  const score = isFresh ? merit : carriedOver(merit, daysLate);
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
      isFiller: merit < BAR.place,
    },
  ];
}

const bestFirst = (candidates: Candidate[]) => candidates.toSorted((a, b) => b.score - a.score);

/** Best first, but a scheme's second and third story of the day give way to other subjects. */
function varied(candidates: Candidate[]): Candidate[] {
  const seen = new Map<string, number>();
  return bestFirst(
    bestFirst(candidates).map((candidate) => {
      const scheme = FLAGSHIPS.exec(candidate.title)?.[0].toLowerCase();
      if (!scheme) return candidate;
      const before = seen.get(scheme) ?? 0;
      seen.set(scheme, before + 1);
      return { ...candidate, score: candidate.score * KEPT_PER_REPEAT ** before };
    }),
  );
}

/** Ranks the unused stories for each exam. With no `newsDay`, as for samples, age plays no part. */
export function shortlistOf(releases: JudgedRelease[], newsDay?: Day): Shortlist {
  const daysLate = ({ newsAt }: JudgedRelease) =>
    newsDay ? Math.max(0, daysBetween(istDay(Date.parse(newsAt)), newsDay) - 1) : 0;
  const tellings = releases.filter((release): release is Telling => 'scores' in release.relevance);
  const daysWaited = (telling: Telling) =>
    daysLate(telling) - (newsDay && telling.relevance.isPreview ? PREVIEW_WAIT_DAYS : 0);
  const stories = [...Map.groupBy(tellings, ({ story }) => story).values()].map((story) => ({
    tellings: story.sort((a, b) => fitnessAsMain(b) - fitnessAsMain(a)),
    daysLate: Math.min(...story.map(daysWaited).filter((days) => days >= 0)),
  }));
  const due = stories.filter((story) => Number.isFinite(story.daysLate));
  const fresh = releases.filter((release) => daysLate(release) === 0);

  return {
    candidates: perExam((examId) =>
      varied(due.flatMap((story) => candidateFor(examId, story.tellings, story.daysLate))).slice(
        0,
        CANDIDATES_PER_EXAM,
      ),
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
