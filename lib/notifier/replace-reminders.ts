import type { Day } from '@study/days';
import type { StudyWindow } from '@study/settings';
import type { Notifier } from './notifier';

let lastChange: Promise<void> = Promise.resolve();

/** Cancels everything and schedules it again. Calls take turns, so the last one decides. */
export function replaceReminders(
  notifier: Notifier,
  windows: StudyWindow[],
  firstSetOn: Day | null,
) {
  async function replace() {
    await notifier.cancelAll();
    for (const window of windows) if (window.enabled) await notifier.scheduleWindow(window);
    if (firstSetOn) await notifier.scheduleWeeklyNotice(firstSetOn);
  }
  // An earlier call's failure has gone to its own caller.
  return (lastChange = lastChange.then(replace, replace));
}
