import type { Rating } from '@study/schedule';
import type { Account } from '@/lib/account/account';
import { storeHeadings } from '@/lib/sync/download-headings';
import { storeTexts } from '@/lib/topics/stored-texts';
import { type Heading, shownPlacement, type Topic } from '@/lib/topics/topic';
import { localDay } from '@/lib/wording';
import { selectSettings } from '@/store/account-state';
import { selectHistory } from './study-day';

const onTopicToday = ({ host }: Account, topicId: string) => ({
  topicId,
  on: localDay(host.now()),
});

export function rateTopic(account: Account, heading: Heading, rating: Rating): Promise<void> {
  const { importance } = shownPlacement(heading, selectSettings(account.store.getState()).examId);
  return account.save({ ...onTopicToday(account, heading.id), kind: 'rate', rating, importance });
}

export const restTopic = (account: Account, topicId: string) =>
  account.save({ ...onTopicToday(account, topicId), kind: 'rest' });

/** Voids the topic's last rating or rest, whether or not it has synced. */
export async function undoLast(account: Account, topicId: string): Promise<void> {
  const voids = selectHistory(account.store.getState(), topicId)?.lastEventId;
  if (voids) await account.save({ ...onTopicToday(account, topicId), kind: 'undo', voids });
}

/** Records the first reading. A topic found by search stays on the device from then on. */
export async function markRead(account: Account, { heading, text }: Topic): Promise<void> {
  const { logs, headings, texts } = account.store.getState();
  if (logs.has(heading.id)) return;
  await account.save({ ...onTopicToday(account, heading.id), kind: 'read' });
  if (!headings.has(heading.id)) await storeHeadings(account, new Map([[heading.id, heading]]));
  if (!texts.has(heading.id)) await storeTexts(account, [text]);
}
