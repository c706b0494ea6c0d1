const MAX_REASON_CHARACTERS = 400;

/** What went wrong, in words that a run record can hold whatever a feed or a model sent. */
export function reasonOf(error: unknown): string {
  const reason = error instanceof Error ? error.message : String(error);
  return reason.replaceAll('\0', '').slice(0, MAX_REASON_CHARACTERS).toWellFormed();
}
