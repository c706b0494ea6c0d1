import type { Day } from '../../_shared/study/days.ts';
import type { ExamId } from '../../_shared/study/exams.ts';
import type { Grouped } from '../group/stories.ts';
import type { Relevance } from '../rank/ranker.ts';
import type { JudgedRelease, Shortlist } from '../rank/shortlist.ts';
import type { ExamAngle, Placement, Release, TopicDraft, WritingBrief } from '../types.ts';

export interface Edition {
  day: Day;
  /** The morning whose news the edition carries. Earlier than `day` only in a replay. */
  newsDay: Day;
  isSample: boolean;
}

/** Releases published from one IST stamp up to, but not at, another. */
export interface Span {
  from: string;
  before: string;
  isSample: boolean;
}

export interface Attempt {
  story: string;
  attempt: WritingBrief['attempt'];
  writer: string;
  /** Null when the writer gave nothing. */
  draft: TopicDraft | null;
  problems: string[];
}

export interface FinishedTopic extends Omit<TopicDraft, 'angles'> {
  story: string;
  sourceUrls: string[];
  exams: (Placement & ExamAngle)[];
}

export interface RunReport {
  saw: Shortlist['saw'];
  published: { title: string; url: string; writer: string; exams: ExamId[] }[];
  dropped: { title: string; url: string; problems: string[] }[];
  topicsPerExam: Record<ExamId, number>;
  /** Why an exam has fewer topics than the minimum. */
  shortfalls: string[];
}

export interface Run {
  id: string;
  shortlist: Shortlist | null;
  isPublished: boolean;
}

/**
 * Where an edition's progress is kept. Every write keeps the first value it is given, which is what
 * makes a step safe to repeat, to race and to kill. Lists of releases come oldest first.
 */
export interface EditionStore {
  addReleases(releases: Release[], isSample: boolean): Promise<void>;
  releasesAt(urls: string[]): Promise<Release[]>;
  ungrouped(span: Span, limit: number): Promise<Release[]>;
  grouped(span: Span): Promise<Grouped[]>;
  saveGrouping(releases: (Grouped & { relevance: Relevance })[]): Promise<void>;
  judged(span: Span): Promise<JudgedRelease[]>;
  openRun(edition: Edition): Promise<Run>;
  saveShortlist(runId: string, shortlist: Shortlist): Promise<void>;
  attempts(runId: string): Promise<Attempt[]>;
  saveAttempt(runId: string, attempt: Attempt): Promise<void>;
  /** All or nothing. False if the run was already published. */
  publish(runId: string, topics: FinishedTopic[], report: RunReport): Promise<boolean>;
}
