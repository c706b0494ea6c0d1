import { useReminders } from '@/lib/notifier/use-reminders';

/** On a phone, the system shows the reminders. */
export function Reminders() {
  useReminders();
  return null;
}
