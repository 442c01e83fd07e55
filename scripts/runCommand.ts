export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Ends a failed command with its message and exit code 1, not a stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
}
