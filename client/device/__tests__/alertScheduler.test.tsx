import { beforeEach, expect, jest, test } from "@jest/globals";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { ScheduledAlert } from "@/types/alerts";
import type { Sound } from "@/types/catalog";
import { createAlertScheduler } from "../alertScheduler";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual<object>("expo-notifications/build/Notifications.types"),
  ...jest.requireActual<object>("expo-notifications/build/NotificationChannelManager.types"),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
}));

const system = jest.mocked(Notifications);
const requests = new Map<string, any>();
const scheduler = createAlertScheduler({ now: () => new Date(), timeZone: () => "UTC" });
const soundNamed = (id: string) =>
  ({ id, file: `sounds/${id}_full.mp3`, clipFile: `sounds/${id}_clip.wav` }) as Sound;

function alert(id: string, changes: Partial<ScheduledAlert> = {}): ScheduledAlert {
  const fireAt = new Date("2027-01-16T06:19Z");
  return {
    id,
    kind: "adhan",
    prayer: "fajr",
    fireAt,
    prayerAt: fireAt,
    sound: soundNamed("a"),
    title: "Fajr",
    body: "06:19",
    ...changes,
  };
}

async function requestFor(changes: Partial<ScheduledAlert> = {}) {
  await scheduler.scheduleAll([alert("one", changes)]);
  return requests.get("one");
}

beforeEach(() => {
  jest.clearAllMocks();
  requests.clear();
  system.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
  system.scheduleNotificationAsync.mockImplementation(async (request) => {
    requests.set(request.identifier!, request);
    return request.identifier!;
  });
  system.cancelScheduledNotificationAsync.mockImplementation(
    async (id) => void requests.delete(id),
  );
  system.getAllScheduledNotificationsAsync.mockImplementation(async () => [...requests.values()]);
});

test("an adhan is a time-sensitive alarm clock", async () => {
  expect(await requestFor()).toMatchObject({
    content: { interruptionLevel: "timeSensitive" },
    trigger: { type: "date", date: new Date("2027-01-16T06:19Z"), delivery: "alarmClock" },
  });
});

test("iOS gets the short clip, and Android the whole adhan", async () => {
  expect((await requestFor()).content.sound).toBe(
    Platform.select({ ios: "a_clip.wav", android: "a_full.mp3" }),
  );
});

test("audio off is said outright, since no sound at all means the default tone", async () => {
  expect((await requestFor({ sound: "silent" })).content.sound).toBe(false);
});

test("a reminder is no alarm clock", async () => {
  expect((await requestFor({ kind: "reminder", sound: "plain" })).trigger).not.toHaveProperty(
    "delivery",
  );
});

test("sound A, sound B and muted are three channels", async () => {
  const channels = [];
  for (const sound of [soundNamed("a"), soundNamed("b"), "silent"] as const) {
    channels.push((await requestFor({ sound })).trigger.channelId);
  }
  expect(channels).toEqual(["adhan-a-v1", "adhan-b-v1", "silent-v1"]);
});

test("only Android has channels, of high importance and each with its sound", async () => {
  await scheduler.nameChannels([
    { sound: soundNamed("a"), name: "A" },
    { sound: "silent", name: "Silent" },
  ]);
  const importance = Notifications.AndroidImportance.HIGH;
  const android = [
    ["adhan-a-v1", { name: "A", importance, sound: "a_full.mp3" }],
    ["silent-v1", { importance, sound: null }],
  ];
  expect(system.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === "android" ? android : [],
  );
});

test("without permission nothing is scheduled", async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false } as never);
  expect(await scheduler.scheduleAll([alert("one")])).toBe("denied");
  expect(requests.size).toBe(0);
});

test("an alert that is already listed is armed again", async () => {
  await requestFor();
  await requestFor();
  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test("a new alert is in place before any stale one is cancelled", async () => {
  await scheduler.scheduleAll([alert("stale")]);
  system.cancelScheduledNotificationAsync.mockImplementation(async (id) => {
    requests.delete(id);
    throw new Error("Killed");
  });
  await expect(scheduler.scheduleAll([alert("one"), alert("two")])).rejects.toThrow("Killed");
  expect([...requests.keys()]).toEqual(["one"]);
});

test("one refused alert doesn't stop the rest", async () => {
  system.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Refused"));
  expect(await scheduler.scheduleAll([alert("one"), alert("two")])).toBe("incomplete");
  expect([...requests.keys()]).toEqual(["two"]);
});

test("an alert whose time passes during the run is dropped", async () => {
  expect(await requestFor({ fireAt: new Date() })).toBeUndefined();
});

test("an alert that is due but not yet delivered is left to sound", async () => {
  await requestFor();
  jest.setSystemTime(new Date("2027-01-16T06:24Z"));
  await scheduler.scheduleAll([]);
  expect(requests.has("one")).toBe(true);
});

test("pending alerts come back with their times", async () => {
  await requestFor();
  expect(await scheduler.pending()).toEqual([
    { id: "one", kind: "adhan", prayer: "fajr", fireAt: new Date("2027-01-16T06:19Z") },
  ]);
});

test("a muted prayer still vibrates", async () => {
  expect((await requestFor({ sound: "silent" })).content.vibrate).toEqual([0, 250, 250, 250]);
});
