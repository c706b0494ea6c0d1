export const NO_ANSWER = 408;

/** A failed call, with a message that can be shown as it is. */
export class ServerError extends Error {
  constructor(
    readonly status: number,
    message: string,
    cause?: unknown,
  ) {
    super(status === NO_ANSWER ? 'No connection. Try again when you have signal.' : message, {
      cause,
    });
  }
}

/** The server has said for certain that this sign-in is over. */
export class SignedOutError extends Error {}

export const isOffline = (error: unknown): boolean =>
  error instanceof ServerError && error.status === NO_ANSWER;

export const toError = (thrown: unknown): Error =>
  thrown instanceof Error ? thrown : new Error(String(thrown));
