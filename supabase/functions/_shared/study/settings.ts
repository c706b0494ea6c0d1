import * as z from 'zod/mini';
import type { Day } from './days.ts';
import { EXAM_IDS } from './exams.ts';

export const MAX_WINDOWS = 4;
export const WINDOW_LABEL_LIMIT = 20;
export const SESSION_MINUTES = { min: 5, max: 30, withoutWindow: 10 };

export const daySchema = z.iso
  .date()
  .check(z.refine((day) => day >= '1970' && day < '3000', 'The year is out of range.'));

/** Postgres can store neither a NUL nor half of an emoji, which a cut paste can leave. */
export const storableText = z
  .string()
  .check(z.overwrite((text) => text.replace(/[\0\uD800-\uDFFF]/gu, '')));

export const windowSchema = z.object({
  id: z.guid().check(z.toLowerCase()),
  label: storableText.check(
    z.trim(),
    z.minLength(1, 'Give this window a name.'),
    z.maxLength(WINDOW_LABEL_LIMIT, `Keep the name to ${WINDOW_LABEL_LIMIT} characters.`),
  ),
  startTime: z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a start time.')),
  /** Sunday is 0. */
  days: z
    .array(z.int().check(z.minimum(0), z.maximum(6)))
    .check(z.minLength(1, 'Choose at least one day.'), z.maxLength(7)),
  minutes: z.int().check(z.minimum(SESSION_MINUTES.min), z.maximum(SESSION_MINUTES.max)),
  enabled: z.boolean(),
});

export const settingsSchema = z.object({
  /** Null until onboarding is done. */
  examId: z.nullable(z.enum(EXAM_IDS)),
  examDate: z.nullable(daySchema),
  timezone: z.string().check(z.regex(/^[\w/+:-]{1,64}$/)),
  windows: z.array(windowSchema).check(
    z.maxLength(MAX_WINDOWS),
    z.refine(
      (windows) => new Set(windows.map(({ id }) => id)).size === windows.length,
      'Two windows share an id.',
    ),
  ),
});

export type StudyWindow = z.infer<typeof windowSchema>;
export type Settings = z.infer<typeof settingsSchema>;

/** Checked when a date is chosen and not when it syncs, which may be after the day has passed. */
export function examDateProblem(examDate: string | null, today: Day): string | null {
  if (examDate === null) return null;
  if (!daySchema.safeParse(examDate).success) return 'Enter the whole date, or leave it empty.';
  return examDate > today ? null : 'Choose a date in the future.';
}
