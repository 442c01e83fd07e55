import fc from "fast-check";
import { beforeEach, expect, test, vi } from "vitest";
import { datesFrom } from "@/domain/civilDate";
import { PRAYERS } from "@/types/prayer";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import { january } from "../../../test/support/calendars";
import { NOW, startInEnglish, startOn } from "../../../test/support/startOn";
import { FUNCHAL, timetableWith } from "../../../test/support/timetables";

beforeEach(() => void vi.useFakeTimers({ now: NOW }));

async function start() {
  const phone = createFakePhone();
  phone.server.calendar = january();
  const runtime = await startInEnglish(phone);
  await runtime.refreshOnOpen();
  const settled = async () => {
    await vi.advanceTimersByTimeAsync(5000);
    return phone.alertScheduler.list.getState();
  };
  await settled();
  return { phone, runtime, settled };
}

test("an alert names its prayer, time and place", async () => {
  const { settled } = await start();
  expect((await settled())[0]).toMatchObject({
    title: "Dhuhr · 12:51",
    body: "It is time to pray · Lisbon",
  });
});

test("a change of language rewrites the alerts", async () => {
  const { runtime, settled } = await start();
  await runtime.settings.update({ language: "fr" });
  expect((await settled())[0].body).toBe("C’est l’heure de la prière · Lisbonne");
});

test("a journey moves the alerts to the new place", async () => {
  const { phone, runtime, settled } = await start();
  phone.world.setState({ coordinates: FUNCHAL });
  await runtime.place.refresh();
  expect((await settled())[0]).toMatchObject({
    title: "Dhuhr · 13:23",
    body: "It is time to pray · Your location",
  });
});

test.each([
  ["two minutes later does not sound again", "12:53", "asr"],
  ["an hour later sounds again", "13:51", "dhuhr"],
])("an adhan that has sounded and then moves %s", async (_name, dhuhr, next) => {
  const { phone, settled } = await start();
  vi.setSystemTime("2027-01-15T12:51:20Z");
  phone.server.calendar = january({ dhuhr });
  await (await startOn(phone)).refreshOnOpen();
  expect((await settled())[0].prayer).toBe(next);
});

test("a withdrawn permission leaves nothing scheduled", async () => {
  const { phone, runtime, settled } = await start();
  phone.world.setState({ notifications: "denied" });
  await runtime.refreshOnOpen();
  expect(await settled()).toEqual([]);
});

test("the background task ends with alerts from a fresh calendar", async () => {
  const phone = createFakePhone({ isInFront: false });
  phone.server.calendar = january({ dhuhr: "13:00" });
  await (await startOn(phone)).refreshInBackground();
  expect(phone.alertScheduler.list.getState()[0].title).toBe("Dhuhr · 13:00");
});

test("an open, a calendar update and a save at once end with the newest of each", async () => {
  const { phone, runtime, settled } = await start();
  const { scheduleAll } = phone.alertScheduler;
  // The first run is the slowest, so if runs overlapped it would finish last.
  const delays = [900, 100, 100];
  phone.alertScheduler.scheduleAll = async (alerts) => {
    await new Promise((resolve) => setTimeout(resolve, delays.shift()));
    return scheduleAll(alerts);
  };

  void runtime.alerts.reschedule();
  await vi.advanceTimersByTimeAsync(1);
  phone.server.calendar = january({ dhuhr: "13:00" });
  void runtime.calendar.refresh();
  runtime.alerts.updatePrayer("dhuhr", { audio: false });

  const dhuhr = (await settled()).filter(({ id }) => id === "2027-01-15-dhuhr-adhan");
  expect(dhuhr).toMatchObject([{ title: "Dhuhr · 13:00", sound: "silent" }]);
});

test.each(["nameChannels", "scheduleAll", "pending"] as const)(
  "a failure in %s shows until the next run succeeds",
  async (step) => {
    const { phone, runtime } = await start();
    vi.spyOn(phone.alertScheduler, step).mockRejectedValueOnce(new Error("Refused"));
    await runtime.alerts.reschedule();
    expect(runtime.alerts.getState().hasFailed).toBe(true);
    await runtime.alerts.reschedule();
    expect(runtime.alerts.getState().hasFailed).toBe(false);
  },
);

test("through a year of opening at gaps of up to 12 days, each adhan sounds once, on time", async () => {
  const phone = createFakePhone();
  const runtime = await startOn(phone);
  const gapsInSeconds = fc.sample(fc.noBias(fc.integer({ min: 1, max: 12 * 86_400 })), 80);
  const sounded = [];
  for (const gap of [...gapsInSeconds, 12 * 86_400]) {
    await runtime.refreshOnOpen();
    vi.setSystemTime(Date.now() + gap * 1000);
    sounded.push(
      ...phone.alertScheduler.fireUpTo(new Date()).filter(({ kind }) => kind === "adhan"),
    );
  }

  const due = datesFrom("2027-01-15", 1000)
    .map(timetableWith().day)
    .flatMap(({ times }) => PRAYERS.map((prayer) => times[prayer]))
    .filter((time) => time > NOW && time <= new Date());
  expect(due.length).toBeGreaterThan(365 * 5);
  expect(sounded.map(({ fireAt }) => fireAt)).toEqual(due);
});
