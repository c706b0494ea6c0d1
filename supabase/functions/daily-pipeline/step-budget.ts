/** A step starts no further piece of work after this much, which keeps it under a second of CPU. */
const BUSY_MS = 200;
/** Nor after this long in all, so that it has usually ended by the next minute's tick. */
const ELAPSED_MS = 25_000;

/** A hosted function can't read its CPU time, so all time not marked as waiting counts as work. */
export function stepBudget() {
  const startedAt = performance.now();
  let waitedMs = 0;
  return {
    isSpent(): boolean {
      const elapsedMs = performance.now() - startedAt;
      return elapsedMs - waitedMs > BUSY_MS || elapsedMs > ELAPSED_MS;
    },
    async waitFor<T>(reply: PromiseLike<T>): Promise<T> {
      const askedAt = performance.now();
      try {
        return await reply;
      } finally {
        waitedMs += performance.now() - askedAt;
      }
    },
  };
}

export type StepBudget = ReturnType<typeof stepBudget>;
