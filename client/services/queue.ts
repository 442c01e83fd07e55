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

/** Runs never overlap, and callers that arrive during one share a single run after it. */
export function rerunWhenFree(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createQueue();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = undefined;
      return task();
    }));
}

/** Works through the items a few at a time. */
export async function forEachAtOnce<Item>(
  items: readonly Item[],
  atOnce: number,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  // The workers share one iterator, so each item goes to whichever is free.
  const remaining = items.values();
  async function worker(): Promise<void> {
    for (const item of remaining) await work(item);
  }
  await Promise.all(Array.from({ length: atOnce }, worker));
}
