import type { StoreApi } from "zustand/vanilla";

/** A store as its users see it: they read and subscribe, and change it through its actions. */
export type Store<State> = Omit<StoreApi<State>, "setState">;

/** Calls the listener whenever the selected part of a store changes. */
export function watch<State, Value>(
  store: Store<State>,
  select: (state: State) => Value,
  listener: (value: Value) => void,
): () => void {
  return store.subscribe((state, previous) => {
    if (select(state) !== select(previous)) listener(select(state));
  });
}
