// Stands in for expo-notifications and the system behind it, after the library's types and docs.
const requests = new Map();
const listeners = new Set();
let lastResponse = null;

export const SchedulableTriggerInputTypes = { DATE: 'date', WEEKLY: 'weekly' };
export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({ granted: system.allows });
export const requestPermissionsAsync = getPermissionsAsync;
export const cancelAllScheduledNotificationsAsync = async () => requests.clear();
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);

export async function scheduleNotificationAsync(request) {
  if (request.trigger.weekday < 1 || request.trigger.weekday > 7) throw new RangeError('weekday');
  requests.set(request.identifier, request);
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const system = {
  allows: true,
  requests,
  dueNow() {
    const now = new Date();
    return [...requests.values()].find(({ trigger: { type, date, weekday, hour, minute } }) =>
      type === 'date'
        ? Math.floor(date / 60_000) === Math.floor(now / 60_000)
        : weekday === now.getDay() + 1 && hour === now.getHours() && minute === now.getMinutes(),
    );
  },
  tap(request) {
    const response = (lastResponse = { notification: { request, date: Date.now() } });
    listeners.forEach((listener) => listener(response));
  },
};
