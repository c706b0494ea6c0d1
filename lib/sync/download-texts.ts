import { hasFullAccess } from '@study/entitlement';
import type { ExamId } from '@study/exams';
import * as z from 'zod/mini';
import type { Workspace } from '@/lib/account/workspace';
import { chunksOf } from '@/lib/chunks';
import { RECORDS } from '@/lib/storage/records';
import { describeText, removeTexts, storeTexts, textsByNeed } from '@/lib/topics/stored-texts';
import { shownPlacement, topicTextSchema } from '@/lib/topics/topic';
import type { AccountState } from '@/store/account-state';
import { storeDownload } from './download-headings';

/** Android allows 6 MB in all. The margin is for the outbox and the database's own pages. */
const CAPACITY_BYTES = 5_400_000;
const TEXT_BUDGET_BYTES = 4_000_000;
const TEXTS_A_CALL = 40;
/** Room for one more call's texts, however long they are. */
const CALL_BYTES = TEXTS_A_CALL * 5_000;
/**
 * With the budget spent, only the texts needed soonest displace others. If all did, each day's
 * ratings would shuffle the far end of the queue and have it downloaded again.
 */
const ALWAYS_HELD = 500;

export const fetchTexts = ({ server }: Workspace, ids: string[], examId: ExamId) =>
  server.rpc('topic_texts', { ids, exam: examId }, z.array(topicTextSchema));

function isCurrent({ texts, headings, profile }: AccountState, topicId: string, examId: ExamId) {
  const stored = texts.get(topicId);
  const heading = headings.get(topicId);
  if (!stored || !heading || stored.revision < heading.revision) return false;
  const getsProLayers = profile && hasFullAccess(profile.entitlement.status);
  return !getsProLayers || stored.variant === shownPlacement(heading, examId).examId;
}

function roomLeft({ device, store }: Workspace): number {
  let otherBytes = 0;
  let textBytes = 0;
  device.sizes.forEach((bytes, key) => (otherBytes += RECORDS.text.owns(key) ? 0 : bytes));
  store.getState().texts.forEach(({ bytes }) => (textBytes += bytes));
  return Math.min(TEXT_BUDGET_BYTES, CAPACITY_BYTES - otherBytes) - textBytes;
}

/** Gives up texts from the end of `candidates` until `bytes` more fit. False if they never do. */
async function clearRoom(workspace: Workspace, bytes: number, candidates: string[]) {
  const { texts } = workspace.store.getState();
  let lacking = bytes - roomLeft(workspace);
  let kept = candidates.length;
  while (lacking > 0 && kept > 0) lacking -= texts.get(candidates[--kept] ?? '')?.bytes ?? 0;
  if (lacking <= 0) await removeTexts(workspace, candidates.slice(kept));
  return lacking <= 0;
}

/** Fetches the texts that are new or changed, as far as the budget goes. */
export async function downloadTexts(workspace: Workspace, examId: ExamId): Promise<void> {
  const state = workspace.store.getState();
  const byNeed = textsByNeed(state);
  const ranks = new Map(byNeed.map((id, rank) => [id, rank]));
  const rankOf = (id = '') => ranks.get(id) ?? Infinity;
  await removeTexts(
    workspace,
    [...state.texts.keys()].filter((id) => !ranks.has(id)),
  );
  await clearRoom(workspace, 0, byNeed);

  const lacking = byNeed.filter((id) => !isCurrent(workspace.store.getState(), id, examId));
  for (const chunk of chunksOf(lacking, TEXTS_A_CALL)) {
    const { texts: held } = workspace.store.getState();
    const hasRoom = roomLeft(workspace) > CALL_BYTES;
    const ids = chunk.filter((id) => hasRoom || held.has(id) || rankOf(id) < ALWAYS_HELD);
    if (ids.length === 0) continue;

    const texts = await fetchTexts(workspace, ids, examId);
    const growth = texts.reduce(
      (sum, text) => sum + describeText(text).bytes - (held.get(text.id)?.bytes ?? 0),
      0,
    );
    if (await clearRoom(workspace, growth, byNeed.slice(rankOf(ids.at(-1)) + 1))) {
      await storeTexts(workspace, texts);
    } else {
      await removeTexts(workspace, ids);
    }
  }
  if (state.download) await storeDownload(workspace, { ...state.download, hasAllTexts: true });
}
