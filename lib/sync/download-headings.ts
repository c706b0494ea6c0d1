import type { ExamId } from '@study/exams';
import * as z from 'zod/mini';
import type { Workspace } from '@/lib/account/workspace';
import { chunksOf } from '@/lib/chunks';
import { changedGroups } from '@/lib/storage/groups';
import { type Download, RECORDS } from '@/lib/storage/records';
import { recentTopics } from '@/lib/topics/editions';
import { type Heading, headingSchema } from '@/lib/topics/topic';

const HEADINGS_A_CALL = 500;

const changesSchema = z.object({
  revision: z.number(),
  headings: z.array(headingSchema),
  removedIds: z.array(z.string()),
});

/** Null marks a topic as unpublished, and undefined forgets it. */
type HeadingChanges = Map<string, Heading | null | undefined>;

function withChanges(headings: ReadonlyMap<string, Heading | null>, changes: HeadingChanges) {
  const changed = new Map(headings);
  changes.forEach((heading, id) =>
    heading === undefined ? changed.delete(id) : changed.set(id, heading),
  );
  return changed;
}

export async function storeHeadings({ device, store }: Workspace, changes: HeadingChanges) {
  if (changes.size === 0) return;
  const headings = withChanges(store.getState().headings, changes);
  await device.write(
    changedGroups(headings, [...changes.keys()]).map(([digit, members]) =>
      RECORDS.headings.encode(
        members.map(([id, heading]) => heading ?? id),
        digit,
      ),
    ),
  );
  store.setState((state) => ({ headings: withChanges(state.headings, changes) }));
}

export async function storeDownload({ device, store }: Workspace, download: Download) {
  if (JSON.stringify(download) === JSON.stringify(store.getState().download)) return;
  await device.write([RECORDS.download.encode(download)]);
  store.setState({ download });
}

export const fetchHeadings = ({ server }: Workspace, ids: string[]) =>
  server.rpc('topic_headings', { ids }, z.array(headingSchema));

/** Brings the headings of the last 14 editions and of the user's own topics up to date. */
export async function downloadHeadings(workspace: Workspace, examId: ExamId): Promise<void> {
  const { server, store } = workspace;
  const { download } = store.getState();
  const { revision, headings, removedIds } = await server.rpc(
    'topic_changes',
    { exam: examId, needs_editions: download?.examId !== examId, since: download?.revision },
    changesSchema,
  );
  const changes: HeadingChanges = new Map(headings.map((heading) => [heading.id, heading]));
  removedIds.forEach((id) => changes.set(id, null));

  // With no revision to count from, nothing that the device holds is known to be current.
  const held = store.getState().headings;
  const lacking = [...store.getState().logs.keys()].filter(
    (id) => !changes.has(id) && !(download && held.has(id)),
  );
  for (const ids of chunksOf(lacking, HEADINGS_A_CALL)) {
    ids.forEach((id) => changes.set(id, null));
    for (const heading of await fetchHeadings(workspace, ids)) changes.set(heading.id, heading);
  }
  const hasAllTexts = changes.size === 0 && download?.examId === examId && download.hasAllTexts;

  const current = withChanges(download ? held : new Map(), changes);
  const recent = new Set(recentTopics(current, examId).map(({ heading }) => heading.id));
  for (const [id, heading] of held) {
    const isWanted = recent.has(id) || changes.has(id) || store.getState().logs.has(id);
    if (heading && !isWanted) changes.set(id, undefined);
  }

  await storeHeadings(workspace, changes);
  const headingCount = store.getState().headings.size;
  await storeDownload(workspace, { revision, examId, headingCount, hasAllTexts });
}
