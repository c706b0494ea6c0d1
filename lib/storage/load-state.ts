import { inIdOrder, packLog, type TopicLog } from '@/lib/reviews/topic-log';
import type { AccountState } from '@/store/account-state';
import { withUnsent } from '@/store/outbox';
import type { DeviceStore } from './device-store';
import { fromEventRow } from './event-rows';
import { type recordKind, RECORDS } from './records';
import { countEvents } from './stored-logs';
import { parseTextKey, textKey } from './text-keys';

type StoredState = Omit<AccountState, 'nowMs' | 'isSyncing' | 'problem'>;

/** Reads all but the texts. Whatever is damaged or gone is fetched again by the next sync. */
export async function loadState(device: DeviceStore): Promise<StoredState> {
  const keys = await device.keys();
  const records = await device.read(keys.filter((key) => !RECORDS.text.owns(key)));
  let hasDamage = false;

  function all<T>(kind: ReturnType<typeof recordKind<T>>): Map<string, T> {
    const values = new Map<string, T>();
    for (const [key, stored] of records) {
      if (!kind.owns(key)) continue;
      const value = kind.decode(stored);
      if (value === undefined) hasDamage = true;
      else values.set(key.slice(kind.name.length + 1), value);
    }
    return values;
  }

  const logs = new Map<string, TopicLog>();
  for (const [topicId, rows] of all(RECORDS.formatOneEvents)) {
    const events = rows.map((row) => fromEventRow(topicId, row));
    if (events.length > 0) logs.set(topicId, packLog(topicId, events));
  }
  for (const group of all(RECORDS.logs).values())
    group.forEach((log) => logs.set(log.topicId, log));
  const eventCounts = countEvents(logs.values());
  const headings = new Map(
    [...all(RECORDS.headings).values()]
      .flat()
      .map((heading) => (typeof heading === 'string' ? [heading, null] : [heading.id, heading])),
  );
  const attempts = all(RECORDS.attempt);
  const session = all(RECORDS.session).get('') ?? null;
  const sync = all(RECORDS.sync).get('');
  const download = all(RECORDS.download).get('');

  const textKeys = keys.filter(RECORDS.text.owns);
  const texts = new Map(textKeys.map(parseTextKey).map((text) => [text.topicId, text]));
  if (texts.size < textKeys.length) {
    // The app was stopped between storing a new version of a text and removing the old one.
    const current = new Set([...texts.values()].map(textKey));
    await device.remove(textKeys.filter((key) => !current.has(key)));
  }

  const isWhole =
    !hasDamage &&
    Object.entries(sync?.eventCounts ?? {}).every(
      ([group, count]) => (eventCounts[group] ?? 0) >= count,
    ) &&
    logs.size >= (sync?.topicCount ?? 0) &&
    headings.size >= (download?.headingCount ?? 0);

  return {
    profile: sync?.profile ?? null,
    cursor: (isWhole && sync?.cursor) || 0,
    eventCounts,
    download: (isWhole && download) || null,
    ...withUnsent({ outbox: [], logs: inIdOrder(logs) }, [...all(RECORDS.outbox).values()]),
    attempts,
    headings,
    texts,
    session,
  };
}
