import type { NewEntry } from '@study/entries';
import { createStore } from 'zustand/vanilla';
import { createQueryClient, keepQueries } from '@/lib/queries';
import { openConnection } from '@/lib/server/connection';
import { openDeviceStore } from '@/lib/storage/device-store';
import { loadState } from '@/lib/storage/load-state';
import { RECORDS } from '@/lib/storage/records';
import { createSyncLoop } from '@/lib/sync/sync-loop';
import { giveUpTexts } from '@/lib/topics/stored-texts';
import { EMPTY_STATE } from '@/store/account-state';
import { addUnsent } from '@/store/outbox';
import type { User } from './sign-in';
import type { Host, Workspace } from './workspace';

export interface Account extends Workspace {
  user: User;
  /** Resolves once the entry is safe on the device. It is sent afterwards. */
  save(entry: NewEntry): Promise<void>;
  /** Sends the outbox and fetches what changed. A failure becomes the state's `problem`. */
  refresh(): Promise<void>;
  /** Shows a failure that no screen is waiting on. */
  report(problem: Error): void;
  stopSyncing(): void;
  /** Erases the account from the device, but for its unsent work if that is to be kept. */
  close(options: { keepUnsent: boolean }): Promise<void>;
}

/** Opens an account from the device alone: nothing here waits for the network. */
export async function openAccount(
  host: Host,
  user: User,
  onSignedOut: () => void,
): Promise<Account> {
  const device = openDeviceStore(host.disk, user.id, () => giveUpTexts(workspace));
  // A store holds its first state for good, so that must not be the one with the whole queue.
  const store = createStore(() => EMPTY_STATE);
  const workspace: Workspace = {
    host,
    device,
    store,
    server: openConnection(host, device),
    queries: createQueryClient(),
    billing: host.openBilling(device),
  };
  const report = (problem: Error) => store.setState({ problem });
  const [stored] = await Promise.all([
    loadState(device),
    keepQueries(workspace.queries, device, report),
  ]);
  store.setState({ ...stored, nowMs: host.now() });
  const loop = createSyncLoop(workspace, onSignedOut);

  return {
    ...workspace,
    user,
    report,
    refresh: loop.refresh,
    stopSyncing: loop.stop,
    async save(entry) {
      await addUnsent(workspace, entry);
      if (entry.kind === 'settings') void loop.refresh();
      else loop.sendSoon();
    },
    async close({ keepUnsent }) {
      loop.stop();
      await device.close((key) => keepUnsent && RECORDS.outbox.owns(key));
      workspace.server.revoke().catch((error: unknown) => {
        console.warn('The server was not told of the sign-out.', error);
      });
    },
  };
}
