import * as z from 'zod/mini';
import { entitlementSchema } from './entitlement.ts';
import { attemptSchema, reviewEventSchema, SYNC_BATCH_LIMIT } from './entries.ts';
import { settingsSchema } from './settings.ts';

export const syncRequestSchema = z.object({
  /** Each is validated by itself, so that a bad one blocks no other. */
  entries: z
    .array(z.unknown())
    .check(z.maxLength(SYNC_BATCH_LIMIT, `Send at most ${SYNC_BATCH_LIMIT} entries at a time.`)),
  /** From the last reply that the device has stored. */
  cursor: z._default(z.int().check(z.minimum(0)), 0),
  profileTag: z.optional(z.string()),
});

/** The account as the server holds it. */
export const profileSchema = z.object({
  /** Changes whenever anything else here does. */
  tag: z.string(),
  role: z.enum(['aspirant', 'editor']),
  settings: settingsSchema,
  entitlement: entitlementSchema,
  firstWeeklySetOn: z.nullable(z.string()),
  erasesAt: z.nullable(z.number()),
});

export const syncReplySchema = z.object({
  /** A result with no refusal means that the entry is stored, now or by an earlier request. */
  results: z.array(z.object({ id: z.nullable(z.string()), refusal: z.optional(z.string()) })),
  /** What the device lacks, or holds in another form. */
  events: z.array(reviewEventSchema),
  attempts: z.array(attemptSchema),
  cursor: z.number(),
  hasMore: z.boolean(),
  /** Absent when the device's tag is current. */
  profile: z.optional(profileSchema),
});

export type SyncRequest = z.infer<typeof syncRequestSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type SyncReply = z.infer<typeof syncReplySchema>;
export type EntryResult = SyncReply['results'][number];
