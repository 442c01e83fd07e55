import { createStore } from "zustand/vanilla";
import { writeLastLocation } from "@/services/lastLocation";
import { shareWhileRunning } from "@/services/queue";
import type { Device, Permission } from "@/types/device";
import type { Coordinates } from "@/types/place";
import type { MessageStore } from "./messageStore";
import type { Store } from "./store";

interface PlaceState {
  permission: Permission;
  /** The last fix. It never leaves the phone. */
  location: Coordinates | null;
  isLocating: boolean;
}

export interface PlaceStore extends Store<PlaceState> {
  /** Takes a new fix if permitted. Never prompts. */
  refresh(): Promise<void>;
  /** Resolves when the prompt is answered; the fix follows. Once denied, opens system settings. */
  requestPermission(): Promise<void>;
}

export function createPlaceStore(
  lastLocation: Coordinates | null,
  { device, messages }: { device: Device; messages: MessageStore },
): PlaceStore {
  const { locator } = device;
  const store = createStore<PlaceState>(() => ({
    permission: lastLocation ? "granted" : "askable",
    location: lastLocation,
    isLocating: false,
  }));

  async function moveTo(location: Coordinates | null): Promise<void> {
    store.setState({ location });
    await messages.reportSave(writeLastLocation(device.cache, location));
  }

  const locate = shareWhileRunning(async () => {
    store.setState({ isLocating: true });
    const location = await locator.locate();
    if (location && store.getState().permission === "granted") await moveTo(location);
    store.setState({ isLocating: false });
  });

  async function follow(permission: Permission): Promise<void> {
    store.setState({ permission });
    if (permission === "granted") await locate();
    else if (store.getState().location) await moveTo(null);
  }

  return {
    ...store,
    refresh: async () => follow(await locator.permission()),
    async requestPermission() {
      if (store.getState().permission === "denied") await device.system.openSettings();
      else void follow(await locator.requestPermission());
    },
  };
}
