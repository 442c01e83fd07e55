import { createStore, type StoreApi } from "zustand/vanilla";
import type { AlertScheduler, ScheduledAlert } from "@/types/alerts";
import type { World } from "./fakeWorld";

export interface FakeScheduler extends AlertScheduler {
  list: StoreApi<ScheduledAlert[]>;
  /** Removes and returns the alerts that are due. */
  fireUpTo(now: Date): ScheduledAlert[];
  tap(): void;
}

export function createFakeScheduler(world: World): FakeScheduler {
  const list = createStore<ScheduledAlert[]>(() => []);
  const tapListeners = new Set<() => void>();
  return {
    list,
    nameChannels: async () => {},
    async scheduleAll(alerts) {
      if (world.getState().notifications !== "granted") return "denied";
      list.setState(alerts, true);
      return "scheduled";
    },
    cancelAll: async () => list.setState([], true),
    pending: async () => [...list.getState()],
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    fireUpTo(now) {
      const due = list.getState().filter(({ fireAt }) => fireAt <= now);
      list.setState(list.getState().slice(due.length), true);
      return due;
    },
    tap: () => tapListeners.forEach((listener) => listener()),
  };
}
