import { attemptSchema, entrySchema } from '@study/entries';
import { EXAM_IDS } from '@study/exams';
import { RATINGS } from '@study/schedule';
import { profileSchema } from '@study/sync-messages';
import * as z from 'zod/mini';
import type { TopicLog } from '@/lib/reviews/topic-log';
import { type Heading, topicTextSchema } from '@/lib/topics/topic';
import type { StoredRecord } from './device-store';
import type { EventRow } from './event-rows';

/** A kind of record: JSON under `name`, or under `name/id` where there are many. */
export function recordKind<T>(name: string, schema: z.ZodMiniType<T>) {
  const prefix = `${name}/`;
  const keyOf = (id?: string) => (id ? prefix + id : name);
  return {
    name,
    keyOf,
    owns: (key: string) => key === name || key.startsWith(prefix),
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

const ROW_KINDS = new Set<unknown>([...RATINGS, 'read', 'rest', 'undo']);

// A start reads thousands of logs and headings. Each was fully checked when it arrived, and
// doing so again would take longer than all the rest of loading.
const listOf = <T>(looksRight: (item: Partial<T> | null) => boolean) =>
  z.custom<T[]>((list) => Array.isArray(list) && list.every(looksRight));

const unsentSchema = z.object({ entry: entrySchema, refusal: z.optional(z.string()) });

/** By group of logs. */
const eventCountsSchema = z.record(z.string(), z.number());

/** Its counts show whether any event up to the cursor has been lost. Format 1 counted topics. */
const syncSchema = z.object({
  cursor: z.number(),
  profile: profileSchema,
  eventCounts: z.optional(eventCountsSchema),
  topicCount: z.optional(z.number()),
});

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
export type EventCounts = z.infer<typeof eventCountsSchema>;
export type Download = z.infer<typeof downloadSchema>;
export type CardView = z.infer<typeof cardViewSchema>;
export type StudySession = z.infer<typeof sessionSchema>;

export const RECORDS = {
  outbox: recordKind('outbox', unsentSchema),
  sync: recordKind('sync', syncSchema),
  logs: recordKind(
    'logs',
    listOf<TopicLog>((log) => !!log?.topicId && !!log.rows),
  ),
  /** One topic's events. Each is read until its group of logs is next stored. */
  formatOneEvents: recordKind(
    'events',
    listOf<EventRow>((row) => ROW_KINDS.has(row?.[3])),
  ),
  attempt: recordKind('attempt', attemptSchema),
  download: recordKind('download', downloadSchema),
  /** A bare id marks an unpublished topic. */
  headings: recordKind(
    'headings',
    listOf<Heading | string>(
      (heading) => typeof heading === 'string' || !!heading?.placements?.[0]?.publishedOn,
    ),
  ),
  text: recordKind('text', topicTextSchema),
  session: recordKind('session', sessionSchema),
};
