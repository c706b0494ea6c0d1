import { DAY_MS } from '@study/days';
import { createStore } from 'zustand/vanilla';
import type { Notifier, Target } from './notifier';
import { type Reminder, weeklyNotices, windowReminders } from './reminders';

// One long timer would drift while the device sleeps or changes time zone.
const CHECK_MS = 1_000;

/** The reminder's latest time up to now; for one that has not come yet, its only time. */
function latestTime({ when }: Reminder, nowMs: number): number {
  if ('atMs' in when) return when.atMs;
  const now = new Date(nowMs);
  const onDate = (date: number) =>
    new Date(now.getFullYear(), now.getMonth(), date, when.hour, when.minute).getTime();
  const date = now.getDate() - now.getDay() + when.weekday;
  return onDate(date) <= nowMs ? onDate(date) : onDate(date - 7);
}

/** A window's reminder ends with the window, so nothing follows one that went unused. */
function isLive(reminder: Reminder, nowMs: number): boolean {
  const { target } = reminder;
  const ageMs = nowMs - latestTime(reminder, nowMs);
  return ageMs >= 0 && ageMs < (target.screen === 'session' ? target.minutes * 60_000 : DAY_MS);
}

/** Records reminders and fires them while the app runs. `fired` holds the one to show. */
export function createLocalNotifier(requestPermission: Notifier['requestPermission']) {
  const scheduled = new Map<string, Reminder>();
  const fired = createStore<Reminder | null>(() => null);
  let handler: ((target: Target) => void) | undefined;
  let unhandledTap: Target | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  let checkedAt = 0;

  function check() {
    const nowMs = Date.now();
    const showing = fired.getState();
    if (showing && !isLive(showing, nowMs)) fired.setState(null, true);
    for (const reminder of scheduled.values()) {
      if (isLive(reminder, nowMs) && latestTime(reminder, nowMs) > checkedAt)
        fired.setState(reminder, true);
    }
    checkedAt = nowMs;
  }

  async function schedule(reminders: Reminder[]) {
    reminders.forEach((reminder) => scheduled.set(reminder.key, reminder));
    if (timer) return;
    checkedAt = Date.now();
    timer = setInterval(check, CHECK_MS);
  }

  const notifier: Notifier = {
    requestPermission,
    scheduleWindow: (window) => schedule(windowReminders(window)),
    scheduleWeeklyNotice: (firstSetOn) => schedule(weeklyNotices(firstSetOn, Date.now())),
    async cancelAll() {
      scheduled.clear();
      clearInterval(timer);
      timer = undefined;
    },
    onOpen(given) {
      handler = given;
      if (unhandledTap) given(unhandledTap);
      unhandledTap = undefined;
      return () => (handler = undefined);
    },
  };

  const dismiss = () => fired.setState(null, true);
  return {
    ...notifier,
    scheduled: scheduled as ReadonlyMap<string, Reminder>,
    fired,
    dismiss,
    tap() {
      const target = fired.getState()?.target;
      dismiss();
      if (target && handler) handler(target);
      else unhandledTap ??= target;
    },
  };
}
