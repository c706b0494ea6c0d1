import * as z from 'zod/mini';
import { RATINGS } from './schedule.ts';
import {
  daySchema,
  type Settings,
  settingsSchema,
  storableText,
  windowSchema,
} from './settings.ts';

export const SYNC_BATCH_LIMIT = 200;
export const FLAG_REASON_LIMIT = 300;
export const SKIPPED_ANSWER = -1;

/** Milliseconds since 1970, up to the year 9999. */
const instant = z.int().check(z.minimum(0), z.maximum(253_402_300_799_999));

// The database gives ids back in lower case, and they are compared as text.
const id = z.guid().check(z.toLowerCase());
const stamp = { id, at: instant };
const onTopic = { ...stamp, topicId: id, on: daySchema };

export const reviewEventSchema = z.discriminatedUnion('kind', [
  z.object({
    ...onTopic,
    kind: z.literal('rate'),
    rating: z.enum(RATINGS),
    importance: z.literal([1, 2, 3]),
  }),
  z.object({ ...onTopic, kind: z.literal('undo'), voids: id }),
  z.object({ ...onTopic, kind: z.literal(['read', 'rest']) }),
]);

const settingsEntrySchema = z.object({
  ...stamp,
  kind: z.literal('settings'),
  changes: z.partial(settingsSchema),
});

/** One window at a time, so that two devices can each change their own. Null removes it. */
const windowEntrySchema = z.object({
  ...stamp,
  kind: z.literal('window'),
  windowId: id,
  window: z.nullable(z.omit(windowSchema, { id: true })),
});

export const attemptSchema = z.object({
  testSetId: id,
  answers: z.array(z.int().check(z.minimum(SKIPPED_ANSWER), z.maximum(3))).check(z.maxLength(20)),
  startedAt: instant,
  isSubmitted: z.boolean(),
});

const attemptEntrySchema = z.extend(attemptSchema, { ...stamp, kind: z.literal('attempt') });

export const flagReasonSchema = storableText.check(
  z.trim(),
  z.minLength(1, 'Say what looks wrong.'),
  z.maxLength(FLAG_REASON_LIMIT, `Keep it to ${FLAG_REASON_LIMIT} characters.`),
);

export const flagSchema = z.object({ id, topicId: id, reason: flagReasonSchema });

/** What the `sync` function takes. */
export const syncEntrySchema = z.discriminatedUnion('kind', [
  reviewEventSchema,
  settingsEntrySchema,
  windowEntrySchema,
  attemptEntrySchema,
]);

/** What the outbox holds. */
export const entrySchema = z.union([
  syncEntrySchema,
  z.extend(flagSchema, { at: instant, kind: z.literal('flag') }),
]);

export type ReviewEvent = z.infer<typeof reviewEventSchema>;
export type Attempt = z.infer<typeof attemptSchema>;
export type SyncEntry = z.infer<typeof syncEntrySchema>;
export type Entry = z.infer<typeof entrySchema>;

type Unstamped<T> = T extends Entry ? Omit<T, 'id' | 'at'> : never;
export type NewEntry = Unstamped<Entry>;

export const isReviewEvent = (entry: Entry): entry is ReviewEvent => 'on' in entry;

/** The order that every device and the server agree on. */
export const oldestFirst = (a: Pick<Entry, 'id' | 'at'>, b: Pick<Entry, 'id' | 'at'>): number =>
  a.at - b.at || (a.id < b.id ? -1 : 1);

/** The later of two attempts at a test wins, but an unfinished one never undoes a submitted one. */
export const prevailingAttempt = <T extends { isSubmitted: boolean }>(
  earlier: T | undefined,
  later: T,
): T => (earlier?.isSubmitted && !later.isSubmitted ? earlier : later);

export function applyToSettings(settings: Settings, entry: NewEntry): Settings {
  if (entry.kind === 'settings') return { ...settings, ...entry.changes };
  if (entry.kind !== 'window') return settings;
  const windows = settings.windows.filter(({ id }) => id !== entry.windowId);
  if (entry.window) windows.push({ ...entry.window, id: entry.windowId });
  return { ...settings, windows: windows.sort((a, b) => a.startTime.localeCompare(b.startTime)) };
}
