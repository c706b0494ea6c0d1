import { getCalendars } from 'expo-localization';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { openSession } from '@/lib/navigation';
import { QUERY_KEYS } from '@/lib/queries';
import { selectSettings } from '@/store/account-state';
import { selectResumePoint } from '@/store/study-session';
import { notifier } from './device-notifier';
import type { Target } from './notifier';
import { replaceReminders } from './replace-reminders';

/** Null until the device has answered. */
export const useReminderPermission = create<{ isGranted: boolean | null }>(() => ({
  isGranted: null,
}));

export async function askReminderPermission(): Promise<void> {
  useReminderPermission.setState({ isGranted: await notifier.requestPermission() });
}

/** Keeps the reminders in step with the windows and the time zone, and follows their taps. */
export function useReminders(): void {
  const account = useAccount();
  const windows = useAccountState((state) => selectSettings(state).windows);
  const firstSetOn = useAccountState(({ profile }) => profile?.firstWeeklySetOn ?? null);
  const { isGranted } = useReminderPermission();
  // The zone is read again each minute, since not every device announces a change.
  useAccountState(({ nowMs }) => Math.floor(nowMs / 60_000));
  const timezone = getCalendars()[0].timeZone;

  const hasReminders = firstSetOn !== null || windows.some(({ enabled }) => enabled);
  useEffect(() => {
    if (!hasReminders) return undefined;
    const ask = () => askReminderPermission().catch(account.report);
    if (isGranted === null) void ask();
    // The user may have been away in the system's settings.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && ask());
    return () => foreground.remove();
  }, [account, hasReminders, isGranted]);

  useEffect(() => {
    replaceReminders(notifier, windows, firstSetOn).catch(account.report);
  }, [account, windows, firstSetOn, timezone, isGranted]);

  useEffect(() => {
    if (timezone && timezone !== selectSettings(account.store.getState()).timezone) {
      account.save({ kind: 'settings', changes: { timezone } }).catch(account.report);
    }
  }, [account, timezone]);

  const isInSession = usePathname() === '/session';
  const follow = useEffectEvent((target: Target) => {
    if (target.screen === 'test') {
      void account.queries.invalidateQueries({ queryKey: QUERY_KEYS.lists });
      if (router.canDismiss()) router.dismissAll();
      router.navigate('/test');
    } else if (!(isInSession && selectResumePoint(account.store.getState()))) {
      openSession(account, target.minutes);
    }
  });
  useEffect(() => notifier.onOpen((target) => follow(target)), []);
}
