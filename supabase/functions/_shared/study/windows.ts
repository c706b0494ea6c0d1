import type { StudyWindow } from './settings.ts';

const DAY_MINUTES = 24 * 60;

export interface WindowOpening {
  window: StudyWindow;
  /** 0 is today; -1 is a window that opened before midnight and is still open. */
  inDays: number;
  isOpen: boolean;
}

export function parseTime(startTime: string): { hour: number; minute: number } {
  return { hour: Number(startTime.slice(0, 2)), minute: Number(startTime.slice(3)) };
}

/** The windows that are open at this local time, then those of the week ahead, in order. */
export function openingsFrom(
  windows: readonly StudyWindow[],
  now: { weekday: number; minuteOfDay: number },
): WindowOpening[] {
  const openings: WindowOpening[] = [];
  const enabled = windows.filter((window) => window.enabled);
  enabled.sort((a, b) => (a.startTime < b.startTime ? -1 : 1));
  for (let inDays = -1; inDays <= 7; inDays++) {
    for (const window of enabled) {
      const { hour, minute } = parseTime(window.startTime);
      const opensIn = inDays * DAY_MINUTES + hour * 60 + minute - now.minuteOfDay;
      if (window.days.includes((now.weekday + inDays + 7) % 7) && opensIn + window.minutes > 0) {
        openings.push({ window, inDays, isOpen: opensIn <= 0 });
      }
    }
  }
  return openings;
}
