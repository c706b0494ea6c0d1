import * as Notifications from 'expo-notifications';
import { type Notifier, targetSchema } from './notifier';
import { type Reminder, weeklyNotices, windowReminders } from './reminders';

const channelId = 'study';

function triggerOf({ when }: Reminder): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if ('atMs' in when) return { type: DATE, channelId, date: when.atMs };
  // The library counts weekdays from Sunday = 1.
  return { type: WEEKLY, channelId, ...when, weekday: when.weekday + 1 };
}

async function schedule(reminders: Reminder[]): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  for (const reminder of reminders) {
    const { key: identifier, title, body, target: data } = reminder;
    const trigger = triggerOf(reminder);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data },
      trigger,
    });
  }
}

export function createPhoneNotifier(): Notifier {
  let lastTap = '';
  let hasPrompted = false;
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      if (hasPrompted) return (await Notifications.getPermissionsAsync()).granted;
      hasPrompted = true;
      // Android asks the user only once a channel exists. On iOS this does nothing.
      await Notifications.setNotificationChannelAsync(channelId, {
        name: 'Study reminders',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    scheduleWindow: (window) => schedule(windowReminders(window)),
    scheduleWeeklyNotice: (firstSetOn) => schedule(weeklyNotices(firstSetOn, Date.now())),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    onOpen(handler) {
      // The tap that started the app can arrive both as the last response and by the listener.
      function open(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        const { request, date } = response.notification;
        const tap = `${request.identifier}@${date}`;
        const { data: target } = targetSchema.safeParse(request.content.data);
        Notifications.clearLastNotificationResponse();
        if (target && tap !== lastTap) handler(target);
        lastTap = tap;
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      open(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
