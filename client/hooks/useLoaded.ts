import { useEffect, useState } from "react";

export type Loaded<Value> =
  { status: "loading" } | { status: "ready"; value: Value } | { status: "failed"; retry(): void };

/** The outcome of a memoised loader. A new loader starts again from "loading". */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [outcome, setOutcome] = useState<{ of: typeof load; loaded: Loaded<Value> }>();
  const isSettled = outcome?.of === load;

  useEffect(() => {
    if (isSettled) return;
    let isCurrent = true;
    const settle = (loaded: Loaded<Value>): void => {
      if (isCurrent) setOutcome({ of: load, loaded });
    };
    load().then(
      (value) => settle({ status: "ready", value }),
      () => settle({ status: "failed", retry: () => setOutcome(undefined) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isSettled]);

  return isSettled ? outcome.loaded : { status: "loading" };
}
