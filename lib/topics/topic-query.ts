import { keepPreviousData, queryOptions } from '@tanstack/react-query';
import * as z from 'zod/mini';
import type { Workspace } from '@/lib/account/workspace';
import { QUERY_KEYS } from '@/lib/queries';
import { textId } from '@/lib/storage/text-keys';
import { fetchHeadings } from '@/lib/sync/download-headings';
import { fetchTexts } from '@/lib/sync/download-texts';
import { type AccountState, selectExamId } from '@/store/account-state';
import { readTexts } from './stored-texts';
import type { Topic } from './topic';

/** From the device if it is there, and otherwise from the server. Null if there is no such topic. */
async function loadTopic(workspace: Workspace, topicId: string): Promise<Topic | null> {
  const state = workspace.store.getState();
  const held = state.headings.get(topicId);
  if (held === null || !z.guid().safeParse(topicId).success) return null;
  const stored = await readTexts(workspace, [topicId]);
  const [[heading], [text]] = await Promise.all([
    held ? [held] : fetchHeadings(workspace, [topicId]),
    stored.length > 0 ? stored : fetchTexts(workspace, [topicId], selectExamId(state)),
  ]);
  return heading && text ? { heading, text } : null;
}

/** Changes whenever loading the topic would give something else. */
export function selectTopicVersion(state: AccountState, topicId: string): string {
  if (state.headings.get(topicId) === null) return 'unpublished';
  const stored = state.texts.get(topicId);
  return stored ? textId(stored) : `${selectExamId(state)}/${state.profile?.entitlement.status}`;
}

export const topicQuery = (workspace: Workspace, topicId: string, version: string) =>
  queryOptions({
    queryKey: QUERY_KEYS.topic(topicId, version),
    queryFn: () => loadTopic(workspace, topicId),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 10_000,
  });
