import { createStore } from "zustand/vanilla";
import { writeCachedCalendar, type CachedCalendar } from "@/services/calendar/calendarCache";
import { fetchCalendar } from "@/services/calendar/fetchCalendar";
import { shareWhileRunning } from "@/services/queue";
import type { Device } from "@/types/device";
import type { MessageStore } from "./messageStore";
import type { Store } from "./store";

interface CalendarState {
  cached: CachedCalendar | null;
  /** The last refresh was unanswered, or brought a file that was rejected. */
  refreshFailed: boolean;
}

export interface CalendarStore extends Store<CalendarState> {
  refresh(): Promise<void>;
}

interface Dependencies {
  device: Device;
  mediaUrl: string | undefined;
  messages: MessageStore;
}

export function createCalendarStore(
  initial: CachedCalendar | null,
  { device, mediaUrl, messages }: Dependencies,
): CalendarStore {
  const store = createStore<CalendarState>(() => ({ cached: initial, refreshFailed: false }));

  async function keep({ calendar, etag }: Omit<CachedCalendar, "checkedAt">): Promise<void> {
    const cached = { calendar, etag, checkedAt: device.clock.now() };
    store.setState({ cached, refreshFailed: false });
    await messages.reportSave(writeCachedCalendar(device.documents, cached));
  }

  async function refresh(): Promise<void> {
    if (!mediaUrl) return;
    const { cached } = store.getState();
    const result = await fetchCalendar(device.http, mediaUrl, cached?.etag);
    if (result.outcome === "fetched") await keep(result);
    else if (result.outcome === "unchanged" && cached) await keep(cached);
    else store.setState({ refreshFailed: true });
  }

  return { ...store, refresh: shareWhileRunning(refresh) };
}
