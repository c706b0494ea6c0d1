import type { Workspace } from '@/lib/account/workspace';
import { selectStudyDay } from '@/lib/reviews/study-day';
import { RECORDS } from '@/lib/storage/records';
import { type StoredText, textId, textKey } from '@/lib/storage/text-keys';
import type { AccountState } from '@/store/account-state';
import type { TopicText } from './topic';

const KEY_BYTES = 110;
const GIVEN_UP_AT_A_TIME = 50;

/** Every topic whose text the device should hold, the one needed soonest first. */
export function textsByNeed(state: AccountState): string[] {
  const { plan, edition, recent } = selectStudyDay(state);
  const ids = new Set([
    ...edition.map(({ heading }) => heading.id),
    ...plan.portion,
    ...plan.repeats,
    ...recent,
    ...plan.upcoming.flatMap(({ topicIds }) => topicIds),
    ...plan.ifTimeAllows,
    ...state.logs.keys(),
  ]);
  return [...ids].filter((id) => state.headings.get(id));
}

export const describeText = (text: TopicText): StoredText => ({
  topicId: text.id,
  revision: text.revision,
  variant: text.pro?.examId ?? 'free',
  bytes: new TextEncoder().encode(JSON.stringify(text)).length + KEY_BYTES,
});

const storedTexts = ({ store }: Workspace, ids: readonly string[]) =>
  ids.flatMap((id) => store.getState().texts.get(id) ?? []);

export async function removeTexts(workspace: Workspace, ids: readonly string[]): Promise<void> {
  const leaving = storedTexts(workspace, ids);
  if (leaving.length === 0) return;
  await workspace.device.remove(leaving.map(textKey));
  const texts = new Map(workspace.store.getState().texts);
  leaving.forEach(({ topicId }) => texts.delete(topicId));
  workspace.store.setState({ texts });
}

export async function storeTexts(workspace: Workspace, texts: TopicText[]): Promise<void> {
  const { device, store } = workspace;
  const added = texts.map((text) => ({ text, stored: describeText(text) }));
  const newKeys = added.map(({ stored }) => textKey(stored));
  const oldKeys = storedTexts(
    workspace,
    texts.map(({ id }) => id),
  ).map(textKey);
  try {
    await device.writeIfRoom(
      added.map(({ text, stored }) => RECORDS.text.encode(text, textId(stored))),
    );
  } catch (error) {
    await device.remove(newKeys.filter((key) => !oldKeys.includes(key)));
    throw error;
  }
  store.setState((state) => ({
    texts: new Map([
      ...state.texts,
      ...added.map(({ text, stored }) => [text.id, stored] as const),
    ]),
  }));
  await device.remove(oldKeys.filter((key) => !newKeys.includes(key)));
}

/** A damaged text is dropped, so that it is fetched again. */
export async function readTexts(
  workspace: Workspace,
  ids: readonly string[],
): Promise<TopicText[]> {
  const wanted = storedTexts(workspace, ids);
  const records = await workspace.device.read(wanted.map(textKey));
  const texts = records.flatMap(([, value]) => RECORDS.text.decode(value) ?? []);
  const whole = new Set(texts.map(({ id }) => id));
  const current = workspace.store.getState().texts;
  const damaged = wanted.filter(
    (text) => !whole.has(text.topicId) && current.get(text.topicId) === text,
  );
  await removeTexts(
    workspace,
    damaged.map(({ topicId }) => topicId),
  );
  return texts;
}

/** For a full disk: drops the texts that are needed last. False when there are none. */
export async function giveUpTexts(workspace: Workspace): Promise<boolean> {
  const state = workspace.store.getState();
  const held = [...new Set([...textsByNeed(state), ...state.texts.keys()])].filter((id) =>
    state.texts.has(id),
  );
  await removeTexts(workspace, held.slice(-GIVEN_UP_AT_A_TIME));
  return held.length > 0;
}
