import type { Day } from '../../_shared/study/days.ts';
import type { Grouped } from '../group/stories.ts';
import type { Relevance } from '../rank/ranker.ts';
import type { JudgedRelease, Shortlist } from '../rank/shortlist.ts';
import type { ExamAngle, Placement, Release, TopicDraft, WritingBrief } from '../types.ts';
import type { RunReport } from './report.ts';

export interface Edition {
  day: Day;
  /** The morning whose news the edition carries. Earlier than `day` only in a replay. */
  newsDay: Day;
  isSample: boolean;
  /** The instant from which news waits for the next edition. By default, 04:00 IST on `newsDay`. */
  closesAt?: number;
}

/** Releases that became news from one IST stamp up to, but not at, another. */
export interface Span {
  from: string;
  before: string;
  isSample: boolean;
}

export interface Attempt {
  story: string;
  attempt: WritingBrief['attempt'];
  writer: string;
  problems: string[];
}

export interface WrittenAttempt extends Attempt {
  /** Null when the writer gave nothing. */
  draft: TopicDraft | null;
}

export interface FinishedTopic extends Omit<TopicDraft, 'angles'> {
  story: string;
  sourceUrls: string[];
  exams: (Placement & ExamAngle)[];
}

export interface Run {
  id: string;
  startedAt: string;
  shortlist: Shortlist | null;
  isPublished: boolean;
}

/**
 * Where an edition's progress is kept. Every write keeps the first value it is given, which is what
 * makes a step safe to repeat, to race and to kill. Lists of releases come oldest first.
 */
export interface EditionStore {
  /** A release is news from when it was published, or from when its feed listed it, if later. */
  addReleases(releases: (Release & { listedAt?: string })[], isSample: boolean): Promise<void>;
  /** In the order given. */
  releasesAt(urls: string[]): Promise<Release[]>;
  ungrouped(span: Span, limit: number): Promise<Release[]>;
  grouped(span: Span, only?: { withTopic: true }): Promise<Grouped[]>;
  saveGrouping(releases: (Grouped & { relevance: Relevance })[]): Promise<void>;
  judged(span: Span): Promise<JudgedRelease[]>;
  openRun(edition: Edition): Promise<Run>;
  saveShortlist(runId: string, shortlist: Shortlist): Promise<void>;
  attempts(runId: string): Promise<Attempt[]>;
  saveAttempt(runId: string, attempt: WrittenAttempt): Promise<void>;
  /** By story. */
  passedDrafts(runId: string): Promise<Map<string, TopicDraft>>;
  /** All or nothing. False if the run was already published. */
  publish(runId: string, topics: FinishedTopic[], report: RunReport): Promise<boolean>;
}
