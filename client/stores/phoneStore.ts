import { createStore } from "zustand/vanilla";
import type { Device } from "@/types/device";
import { watch, type Store } from "./store";

interface PhoneState {
  isInFront: boolean;
  isConnected: boolean;
  timeZone: string;
}

export interface PhoneStore extends Store<PhoneState> {
  /** Calls the listener each time the app returns to the front. */
  onForeground(listener: () => void): () => void;
}

export function createPhoneStore({ clock, lifecycle, network }: Device): PhoneStore {
  const store = createStore<PhoneState>(() => ({
    isInFront: lifecycle.isInFront(),
    isConnected: true,
    timeZone: clock.timeZone(),
  }));

  // Nothing announces a change of zone, so it is read again on every return.
  lifecycle.onChange((isInFront) => store.setState({ isInFront, timeZone: clock.timeZone() }));
  network.onChange((isConnected) => store.setState({ isConnected }));

  return {
    ...store,
    onForeground: (listener) =>
      watch(
        store,
        (state) => state.isInFront,
        (isInFront) => isInFront && listener(),
      ),
  };
}
