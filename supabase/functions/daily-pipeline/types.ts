import type { Day } from '../_shared/study/days.ts';
import type { ExamId, Importance } from '../_shared/study/exams.ts';
import type { Question, SharedLayers } from '../_shared/study/layers.ts';

/** The operator's settings, as the environment gives them. */
export type Settings = Record<string, string | undefined>;

/** One official text, from a feed or from a line of a releases file. */
export interface Release {
  url: string;
  title: string;
  /** ISO 8601 in IST, so that its first ten characters are the Indian calendar day. */
  publishedAt: string;
  source: string;
  issuer: string;
  text: string;
}

/** The releases that tell one story, the main one first. */
export interface NewsEvent {
  releases: [Release, ...Release[]];
}

/** Where an event stands in one exam's edition. */
export interface Placement {
  examId: ExamId;
  subject: string;
  importance: Importance;
}

export interface ExamAngle {
  examId: ExamId;
  whyAngle: string;
  sampleQuestion: Question;
}

export interface TopicDraft extends SharedLayers {
  title: string;
  eventDate: Day;
  /** One for each placement that was asked for. */
  angles: ExamAngle[];
  questions: Question[];
}

export interface WritingBrief {
  event: NewsEvent;
  placements: Placement[];
  /** A retry must be written in a different way from the first attempt. */
  attempt: 'first' | 'retry';
}

export interface TopicWriter {
  name: string;
  write(brief: WritingBrief): Promise<TopicDraft>;
}
