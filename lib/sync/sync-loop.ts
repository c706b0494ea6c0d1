import type { Workspace } from '@/lib/account/workspace';
import { SignedOutError, toError } from '@/lib/errors';
import { syncOnce } from './sync-once';

const GATHER_MS = 800;
const RETRY_MS = { first: 2_000, longest: 30_000 };

/** Runs one sync at a time, and tries again after a failure with ever longer pauses. */
export function createSyncLoop(workspace: Workspace, onSignedOut: () => void) {
  const { store } = workspace;
  let running: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wanted: 'send' | 'refresh' | undefined;
  let failures = 0;
  let isStopped = false;

  function cancelTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  async function drain() {
    while (wanted && !isStopped) {
      const wantsRefresh = wanted === 'refresh' || failures > 0;
      wanted = undefined;
      cancelTimer();
      store.setState({ isSyncing: true });
      const problem = await syncOnce(workspace, wantsRefresh).then(() => null, toError);
      if (isStopped) break;
      store.setState({ isSyncing: false, problem });
      failures = problem ? failures + 1 : 0;
      if (problem instanceof SignedOutError) onSignedOut();
      else if (problem) sendAfter(Math.min(RETRY_MS.longest, RETRY_MS.first * 2 ** (failures - 1)));
    }
    running = undefined;
  }

  /** Never rejects: a failure becomes the state's `problem`. */
  function run(kind: 'send' | 'refresh'): Promise<void> {
    if (wanted !== 'refresh') wanted = kind;
    return (running ??= drain());
  }

  function sendAfter(delayMs: number) {
    if (!isStopped) timer ??= setTimeout(() => void run('send'), delayMs);
  }

  return {
    refresh: () => run('refresh'),
    sendSoon: () => sendAfter(GATHER_MS),
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
