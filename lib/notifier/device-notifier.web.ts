import { createLocalNotifier } from './local-notifier';

export const notifier = createLocalNotifier(
  async () => 'Notification' in window && (await Notification.requestPermission()) === 'granted',
);
