/** What went wrong, in words fit for a run record. */
export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
