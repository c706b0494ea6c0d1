import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useAccount, useAccountState } from '@/lib/account/use-account';
import { openSession } from '@/lib/navigation';
import { QUERY_KEYS } from '@/lib/queries';
import { selectSettings } from '@/store/account-state';
import { notifier } from './device-notifier';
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
    if (hasReminders && isGranted === null) askReminderPermission().catch(account.report);
  }, [account, hasReminders, isGranted]);

  useEffect(() => {
    replaceReminders(notifier, windows, firstSetOn).catch(account.report);
  }, [account, windows, firstSetOn, timezone, isGranted]);

  useEffect(() => {
    if (timezone && timezone !== selectSettings(account.store.getState()).timezone) {
      account.save({ kind: 'settings', changes: { timezone } }).catch(account.report);
    }
  }, [account, timezone]);

  useEffect(
    () =>
      notifier.onOpen((target) => {
        if (target.screen === 'session') {
          openSession(account, target.minutes);
        } else {
          void account.queries.invalidateQueries({ queryKey: QUERY_KEYS.lists });
          if (router.canDismiss()) router.dismissAll();
          router.navigate('/test');
        }
      }),
    [account],
  );
}
