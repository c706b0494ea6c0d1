/** Runs a command's body, and ends a failure with its message instead of a stack trace. */
export function main(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    for (let cause = error; cause; cause = cause instanceof Error ? cause.cause : undefined) {
      console.error(cause instanceof Error ? cause.message : cause);
    }
    process.exit(1);
  });
}
