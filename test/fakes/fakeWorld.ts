import { createStore, type StoreApi } from "zustand/vanilla";
import { MOSQUE } from "@/constants/mosque";
import { watch } from "@/stores/store";
import type { Allowances } from "@/types/alerts";
import type { Device, Permission } from "@/types/device";
import type { Coordinates } from "@/types/place";

/** The circumstances of a pretend phone. */
export interface Circumstances extends Allowances {
  isInFront: boolean;
  isConnected: boolean;
  timeZone: string;
  /** Null is a phone with no fix. */
  coordinates: Coordinates | null;
  location: Permission;
  /** What the user answers to the next permission prompt. */
  answer: "granted" | "denied";
}

export type World = StoreApi<Circumstances>;

export const NOTHING_ASKED_YET = {
  location: "askable",
  notifications: "askable",
  exactAlarms: false,
  batteryExempt: false,
} as const;
export const ALL_GRANTED = {
  location: "granted",
  notifications: "granted",
  exactAlarms: true,
  batteryExempt: true,
} as const;

export function createWorld(circumstances: Partial<Circumstances> = {}): World {
  const { timeZone, coordinates } = MOSQUE;
  return createStore<Circumstances>(() => ({
    isInFront: true,
    isConnected: true,
    timeZone,
    coordinates,
    answer: "granted",
    ...ALL_GRANTED,
    ...circumstances,
  }));
}

/** The parts of a device that only report its circumstances. */
export function sense(
  world: World,
): Pick<Device, "lifecycle" | "network" | "locator" | "alertPermissions"> {
  function prompt(permission: "location" | "notifications"): Permission {
    const { answer, [permission]: current } = world.getState();
    if (current === "askable") world.setState({ [permission]: answer });
    return world.getState()[permission];
  }
  const isAgreeable = (): boolean => world.getState().answer === "granted";

  return {
    lifecycle: {
      isInFront: () => world.getState().isInFront,
      onChange: (listener) => watch(world, ({ isInFront }) => isInFront, listener),
    },
    network: {
      onChange(listener) {
        listener(world.getState().isConnected);
        return watch(world, ({ isConnected }) => isConnected, listener);
      },
    },
    locator: {
      permission: async () => world.getState().location,
      requestPermission: async () => prompt("location"),
      locate: async () => world.getState().coordinates,
    },
    alertPermissions: {
      read: async () => world.getState(),
      requestNotifications: async () => void prompt("notifications"),
      requestExactAlarms: async () => world.setState({ exactAlarms: isAgreeable() }),
      openBatterySettings: async () => world.setState({ batteryExempt: isAgreeable() }),
    },
  };
}
