export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A failure reaches its own caller and stops nothing else. */
export function createQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Callers that arrive while the task runs share that run. */
export function shareWhileRunning<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | undefined;
  return () => (running ??= task().finally(() => (running = undefined)));
}

/** Keeps the first success. After a failure, the next caller tries again. */
export function keepFirstSuccess<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let attempt: Promise<Result> | undefined;
  return () =>
    (attempt ??= task().catch((error: unknown) => {
      attempt = undefined;
      throw error;
    }));
}
