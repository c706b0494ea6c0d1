import type { Day } from '@study/days';
import { type StudyWindow, windowSchema } from '@study/settings';
import * as z from 'zod/mini';

/** Where a tapped reminder leads. */
export const targetSchema = z.union([
  z.object({ screen: z.literal('session'), minutes: windowSchema.shape.minutes }),
  z.object({ screen: z.literal('test') }),
]);

export type Target = z.infer<typeof targetSchema>;

/** Reminders that are scheduled on the device. No push service is involved. */
export interface Notifier {
  /** Prompts at most once while the app runs. Later calls give the present answer. */
  requestPermission(): Promise<boolean>;
  scheduleWindow(window: StudyWindow): Promise<void>;
  /** Sundays at 08:00 IST, from the user's first weekly set on. */
  scheduleWeeklyNotice(firstSetOn: Day): Promise<void>;
  cancelAll(): Promise<void>;
  /** Each tap reaches one handler once, even if it started the app. Returns the way to stop. */
  onOpen(handler: (target: Target) => void): () => void;
}
