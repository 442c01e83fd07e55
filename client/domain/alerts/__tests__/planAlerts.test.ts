import fc from "fast-check";
import { expect, test } from "vitest";
import type { Sound } from "@/types/catalog";
import { january } from "../../../../test/support/calendars";
import { NOW } from "../../../../test/support/startOn";
import { timetableWith } from "../../../../test/support/timetables";
import { clockTimeIn } from "../../zonedTime";
import { planAlerts } from "../planAlerts";
import { alertPreferencesSchema } from "../preferences";

const DAY_MS = 86_400_000;
const sounds = [
  { id: "madinah", fajrOnly: false },
  { id: "dawn", fajrOnly: true },
] as Sound[];

function plan(preferences: object = {}, now = NOW) {
  const timetable = timetableWith({ calendar: january() });
  return planAlerts({
    timetable,
    preferences: alertPreferencesSchema.parse(preferences),
    sounds,
    now,
    phoneTimeZone: "Europe/Lisbon",
  });
}

const alertIn = (alerts: ReturnType<typeof plan>, name: string) =>
  alerts.find(({ id }) => id === `2027-01-16-${name}`);

test("by default 62 adhans cover more than 12 days", () => {
  const adhans = plan().filter(({ kind }) => kind === "adhan");
  expect(adhans).toHaveLength(62);
  expect(adhans.at(-1)?.id).toBe("2027-01-27-asr-adhan");
});

test("with reminders on, 63 are pending, among them the week's 35 adhans", () => {
  const alerts = plan({ reminderMinutes: 10 });
  expect(alerts).toHaveLength(63);
  expect(alerts.filter(({ kind }) => kind === "adhan")).toHaveLength(35);
});

test("20 seconds after Dhuhr, Asr is the first to sound", () => {
  expect(plan({}, new Date("2027-01-15T12:51:20Z"))[0].id).toBe("2027-01-15-asr-adhan");
});

test("a reminder whose time has passed is left out", () => {
  expect(plan({ reminderMinutes: 15 }, new Date("2027-01-15T12:45Z"))[0].id).toBe(
    "2027-01-15-dhuhr-adhan",
  );
});

test("a reminder has a plain tone, so many minutes early", () => {
  expect(alertIn(plan({ reminderMinutes: 5 }), "maghrib-reminder")).toMatchObject({
    sound: "plain",
    fireAt: new Date("2027-01-16T17:37Z"),
  });
});

test("a muted prayer's reminder is silent", () => {
  expect(alertIn(plan({ reminderMinutes: 5, asr: { audio: false } }), "asr-reminder")?.sound).toBe(
    "silent",
  );
});

test.each([
  ["Fajr defaults to the Fajr adhan", {}, "fajr", "dawn"],
  [
    "a sound that is gone falls back to the default",
    { asr: { soundId: "gone" } },
    "asr",
    "madinah",
  ],
  ["no other prayer gets the Fajr adhan", { isha: { soundId: "dawn" } }, "isha", "madinah"],
])("%s", (_name, preferences, prayer, id) => {
  expect(alertIn(plan(preferences), `${prayer}-adhan`)?.sound).toMatchObject({ id });
});

test("the closing notice comes in daytime, within a day before the last adhan", () => {
  fc.assert(
    fc.property(fc.nat(365 * 24), fc.constantFrom(0, 15), (hours, reminderMinutes) => {
      const alerts = plan({ reminderMinutes }, new Date(+NOW + hours * 3_600_000));
      const { fireAt } = alerts.find(({ kind }) => kind === "closing")!;
      const lead = +alerts.at(-1)!.fireAt - +fireAt;
      expect(clockTimeIn(fireAt, "Europe/Lisbon")).toMatch(/^(09|1[0-8])/);
      expect(lead > 0 && lead < DAY_MS).toBe(true);
    }),
  );
});
