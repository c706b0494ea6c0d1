import { useRef, useState } from 'react';
import { toError } from './errors';

/** Runs what a tap starts: one at a time, with its failure as a message to show. */
export function useTask() {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      setFailure(toError(error).message);
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { run, isBusy, failure };
}
