import { EXAM_IDS, type ExamId } from '@study/exams';
import * as z from 'zod/mini';

export const LAYERS = ['Read', 'Understand', 'Remember', 'Why it matters'] as const;
export const EVERY_LAYER = [0, 1, 2, 3] as const;
export const LAST_LAYER = 3;
export const LAST_FREE_LAYER = 1;
export type Layer = (typeof EVERY_LAYER)[number];

const placementSchema = z.object({
  examId: z.enum(EXAM_IDS),
  publishedOn: z.string(),
  subject: z.string(),
  importance: z.literal([1, 2, 3]),
});

/** What lists and the plan need of a topic. */
export const headingSchema = z.object({
  id: z.string(),
  revision: z.number(),
  title: z.string(),
  eventDate: z.string(),
  isSample: z.boolean(),
  placements: z.tuple([placementSchema], placementSchema),
});

export const questionSchema = z.object({
  stem: z.string(),
  options: z.array(z.string()),
  correctIndex: z.number(),
  explanation: z.string(),
});

export const sourceSchema = z.object({ url: z.string(), name: z.string() });

export const angleSchema = z.object({
  examId: z.enum(EXAM_IDS),
  whyAngle: z.string(),
  sampleQuestion: questionSchema,
});

export const topicTextSchema = z.object({
  id: z.string(),
  revision: z.number(),
  readText: z.string(),
  understandText: z.string(),
  correctedOn: z.optional(z.string()),
  sources: z.array(sourceSchema),
  /** The server leaves this out for a free user. */
  pro: z.optional(z.extend(angleSchema, { rememberFacts: z.array(z.string()) })),
});

export type Heading = z.infer<typeof headingSchema>;
export type Source = z.infer<typeof sourceSchema>;
export type TopicText = z.infer<typeof topicTextSchema>;

export interface Topic {
  heading: Heading;
  text: TopicText;
}

export const placementIn = (heading: Heading | null | undefined, examId: ExamId | null) =>
  heading?.placements.find((placement) => placement.examId === examId);

/** A topic found by search may belong to other exams only. */
export const shownPlacement = (heading: Heading, examId: ExamId | null) =>
  placementIn(heading, examId) ?? heading.placements[0];
