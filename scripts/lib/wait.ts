import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `attempt` gives a value. On giving up, it reports the last failure. */
export async function waitFor<T>(
  what: string,
  attempt: () => Promise<T | false | undefined>,
  timeoutMs = 120_000,
): Promise<T> {
  let cause: unknown;
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(100)) {
    try {
      const value = await attempt();
      if (value) return value;
    } catch (error) {
      cause = error;
    }
  }
  throw new Error(`Gave up waiting for ${what}.`, { cause });
}
