import { attemptSchema, entrySchema, type ReviewEvent } from '@study/entries';
import { EXAM_IDS } from '@study/exams';
import { RATINGS } from '@study/schedule';
import { profileSchema } from '@study/sync-messages';
import * as z from 'zod/mini';
import { headingSchema, importanceSchema, topicTextSchema } from '@/lib/topics/topic';
import type { StoredRecord } from './device-store';

/** A kind of record: JSON under `name`, or under `name/id` where there are many. */
export function recordKind<T>(name: string, schema: z.ZodMiniType<T>) {
  const keyOf = (id?: string) => (id ? `${name}/${id}` : name);
  return {
    name,
    keyOf,
    owns: (key: string) => key === name || key.startsWith(`${name}/`),
    encode: (value: T, id?: string): StoredRecord => [keyOf(id), JSON.stringify(value)],
    /** Undefined when the record is damaged. */
    decode(stored: string): T | undefined {
      try {
        return schema.parse(JSON.parse(stored));
      } catch (error) {
        console.warn(`A stored ${name} record is damaged.`, error);
        return undefined;
      }
    },
  };
}

// Events are the bulk of a year's records, so they are stored as rows without field names.
const eventRowSchema = z.union([
  z.tuple([z.string(), z.number(), z.string(), z.enum(RATINGS), importanceSchema]),
  z.tuple([z.string(), z.number(), z.string(), z.literal(['read', 'rest'])]),
  z.tuple([z.string(), z.number(), z.string(), z.literal('undo'), z.string()]),
]);
type EventRow = z.infer<typeof eventRowSchema>;

export function toEventRow(event: ReviewEvent): EventRow {
  const { id, at, on } = event;
  if (event.kind === 'rate') return [id, at, on, event.rating, event.importance];
  return event.kind === 'undo' ? [id, at, on, 'undo', event.voids] : [id, at, on, event.kind];
}

export function fromEventRow(topicId: string, row: EventRow): ReviewEvent {
  const [id, at, on] = row;
  if (row.length === 4) return { id, at, on, topicId, kind: row[3] };
  if (row[3] === 'undo') return { id, at, on, topicId, kind: 'undo', voids: row[4] };
  return { id, at, on, topicId, kind: 'rate', rating: row[3], importance: row[4] };
}

const unsentSchema = z.object({ entry: entrySchema, refusal: z.optional(z.string()) });

const downloadSchema = z.object({
  revision: z.number(),
  examId: z.enum(EXAM_IDS),
  headingCount: z.number(),
  hasAllTexts: z.boolean(),
});

const cardViewSchema = z.object({
  stage: z.enum(['recall', 'answer', 'layers']),
  layer: z.literal([0, 1, 2, 3]),
});

const sessionSchema = z.object({
  /** Null for a revision, which is as long as today's portion. */
  minutes: z.nullable(z.number()),
  startedAt: z.number(),
  cards: z.array(
    z.object({
      topicId: z.string(),
      kind: z.enum(['new', 'review', 'repeat']),
      /** The topic's last rating when the session began. */
      startEventId: z.nullable(z.string()),
    }),
  ),
  place: z.nullable(z.object({ cardKey: z.string(), view: cardViewSchema })),
});

export type Unsent = z.infer<typeof unsentSchema>;
export type Download = z.infer<typeof downloadSchema>;
export type CardView = z.infer<typeof cardViewSchema>;
export type StudySession = z.infer<typeof sessionSchema>;

export const RECORDS = {
  outbox: recordKind('outbox', unsentSchema),
  sync: recordKind(
    'sync',
    z.object({ cursor: z.number(), profile: profileSchema, topicCount: z.number() }),
  ),
  events: recordKind('events', z.array(eventRowSchema)),
  attempt: recordKind('attempt', attemptSchema),
  download: recordKind('download', downloadSchema),
  /** A bare id marks an unpublished topic. */
  headings: recordKind('headings', z.array(z.union([headingSchema, z.string()]))),
  text: recordKind('text', topicTextSchema),
  session: recordKind('session', sessionSchema),
};
