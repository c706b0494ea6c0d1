import type { TopicLog, TopicLogs } from '@/lib/reviews/topic-log';
import type { DeviceStore } from './device-store';
import { changedGroups, groupOf } from './groups';
import { type EventCounts, RECORDS } from './records';

export function countEvents(logs: Iterable<TopicLog>): EventCounts {
  const counts: EventCounts = {};
  for (const { topicId, count } of logs) {
    const group = groupOf(topicId);
    counts[group] = (counts[group] ?? 0) + count;
  }
  return counts;
}

/** Stores the groups that hold the changed topics, and gives those groups' counts. */
export async function storeLogs(device: DeviceStore, logs: TopicLogs, changedIds: string[]) {
  const groups = changedGroups(logs, changedIds).map(([digit, members]) => ({
    digit,
    logs: members.map(([, log]) => log),
  }));
  await device.write(groups.map((group) => RECORDS.logs.encode(group.logs, group.digit)));

  const stored = groups.flatMap((group) => group.logs);
  const formatOneKeys = stored.map(({ topicId }) => RECORDS.formatOneEvents.keyOf(topicId));
  await device.remove(formatOneKeys.filter((key) => device.sizes.has(key)));
  return countEvents(stored);
}
