import { createLocalNotifier } from './local-notifier';

let prompt: Promise<unknown> | undefined;
const isAllowed = () => 'Notification' in window && Notification.permission === 'granted';

export const notifier = createLocalNotifier(async () => {
  if (!('Notification' in window)) return false;
  return (await (prompt ??= Notification.requestPermission())) === 'granted' || isAllowed();
});

// The page shows a reminder itself. The browser shows it too if the page is out of sight.
notifier.fired.subscribe((reminder) => {
  if (!reminder || !document.hidden || !isAllowed()) return;
  try {
    new Notification(reminder.title, { body: reminder.body, tag: reminder.key }).onclick = () => {
      window.focus();
      notifier.tap();
    };
  } catch (error) {
    console.warn('This browser shows no notification from a page.', error);
  }
});
