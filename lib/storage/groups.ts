/**
 * Logs and headings are stored in 16 groups, by the first digit of their topics' ids: few enough to
 * read quickly at a start, and each small enough to write for one change.
 */
export const groupOf = (topicId: string) => topicId.charAt(0);

/** Each group that holds one of `changedIds`, with all its members. */
export function changedGroups<T>(byTopic: ReadonlyMap<string, T>, changedIds: readonly string[]) {
  const groups = new Map<string, [string, T][]>(changedIds.map((id) => [groupOf(id), []]));
  if (groups.size > 0) byTopic.forEach((value, id) => groups.get(groupOf(id))?.push([id, value]));
  return [...groups];
}
