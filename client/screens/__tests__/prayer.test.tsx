import { describe, expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import {
  happen,
  killAndReopen,
  leaveAndReturn,
  newPhone,
  openApp,
  press,
  shownTime,
  wait,
} from "../../../test/support/app";
import { calendarDay, calendarOf, january } from "../../../test/support/calendars";
import { FUNCHAL } from "../../../test/support/timetables";

const NOTICE = { id: "eid", from: "2027-01-15", until: "2027-01-16", text: { pt: "<b>Olá</b>" } };

test("at 23:59 the next prayer is tomorrow's Fajr", async () => {
  jest.setSystemTime(new Date("2027-01-15T23:59Z"));
  await openApp();
  expect(screen.getByLabelText("Fajr in 6 h 20 min")).toBeOnTheScreen();
  expect(screen.getByText("tomorrow at 06:19")).toBeOnTheScreen();
});

test("resumed the next day, it shows that day", async () => {
  const phone = await openApp();
  await leaveAndReturn(phone, () => jest.setSystemTime(new Date("2027-01-16T13:00Z")));
  expect(screen.getByText("Sat, 16 Jan")).toBeOnTheScreen();
  expect(screen.getByLabelText("Next prayer: Asr")).toBeOnTheScreen();
});

test("the next prayer moves on as its time comes", async () => {
  jest.setSystemTime(new Date("2027-01-15T12:50:58Z"));
  await openApp();
  await wait(2000);
  expect(screen.getByLabelText("Next prayer: Asr")).toBeOnTheScreen();
});

test("the first frame waits for neither the network nor a fix", async () => {
  const phone = newPhone();
  const never = () => new Promise<never>(() => {});
  await openApp({ ...phone, http: never, locator: { ...phone.locator, locate: never } });
  expect(shownTime("Maghrib")).toBe("17:43");
});

test("start-up reads no Quran or adhkar file", async () => {
  expect((await openApp()).assets.readPaths).toEqual([]);
});

test("offline, the cached calendar shows with the day of its last update", async () => {
  const phone = await openApp();
  await happen(() => phone.world.setState({ isConnected: false }));
  jest.setSystemTime(new Date("2027-01-20T10:00Z"));
  await killAndReopen(phone);
  expect(screen.getByText("Official calendar")).toBeOnTheScreen();
  expect(screen.getByText("Last updated 15 January 2027")).toBeOnTheScreen();
});

test("pulling down fetches a new calendar", async () => {
  const phone = await openApp();
  phone.server.calendar = january({ fajr: "06:10" });
  await happen(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(shownTime("Fajr")).toBe("06:10");
});

test("in Funchal the times are local until the user keeps the mosque's", async () => {
  await openApp(newPhone({ coordinates: FUNCHAL }));
  expect(screen.getByText("Your location")).toBeOnTheScreen();
  expect(shownTime("Maghrib")).toBe("18:28");

  await press("Keep the mosque’s times");
  expect(shownTime("Maghrib")).toBe("17:42");
});

test("choosing Official in settings while away keeps the mosque's times", async () => {
  await openApp(newPhone({ coordinates: FUNCHAL }));
  await press(/^Asr, /, "Official", "Back");
  expect(shownTime("Maghrib")).toBe("17:42");
});

test("keeping the mosque's times on a journey leaves the source at home alone", async () => {
  const phone = await openApp();
  const home = phone.world.getState().coordinates;
  await press(/^Asr, /, "Calculated", "Back");
  await leaveAndReturn(phone, () => phone.world.setState({ coordinates: FUNCHAL }));
  await press("Keep the mosque’s times");
  await leaveAndReturn(phone, () => phone.world.setState({ coordinates: home }));
  expect(screen.getByText("Calculated")).toBeOnTheScreen();
});

test("between adhan and iqama the hero says how long is left", async () => {
  jest.setSystemTime(new Date("2027-01-15T19:05Z"));
  const phone = newPhone();
  phone.server.calendar = january({ iqama: { isha: "19:15" } });
  await openApp(phone);
  expect(screen.getByText("Isha · Iqama in 10 min")).toBeOnTheScreen();
});

test("Friday's Dhuhr row gives Jumu'ah", async () => {
  const phone = newPhone();
  phone.server.calendar = calendarOf([calendarDay("2027-01-15", { jumuah: ["13:50"] })]);
  await openApp(phone);
  expect(screen.getByLabelText("Dhuhr, 12:51, Jumu’ah 13:50")).toBeOnTheScreen();
});

describe("a notice", () => {
  function openWithNotice() {
    const phone = newPhone();
    phone.server.calendar = { ...january(), notices: [NOTICE] };
    return openApp(phone);
  }

  test("shows as plain text, in Portuguese where it has no translation", async () => {
    await openWithNotice();
    expect(screen.getByText("<b>Olá</b>")).toBeOnTheScreen();
  });

  test("stays dismissed", async () => {
    const phone = await openWithNotice();
    await press("Dismiss notice");
    await killAndReopen(phone);
    expect(screen.queryByText("From the mosque")).toBeNull();
  });

  test("is gone after its last day", async () => {
    jest.setSystemTime(new Date("2027-01-17T00:00Z"));
    await openWithNotice();
    expect(screen.queryByText("From the mosque")).toBeNull();
  });
});

test("the month timetable tells calculated days from official ones", async () => {
  await openApp();
  await press("Month timetable");
  expect(screen.getByLabelText(/^Today, Friday, 15 January.*Official calendar$/)).toBeOnTheScreen();

  await press("Next month");
  expect(screen.getAllByLabelText(/February 2027.*calendar unavailable/)).toHaveLength(28);
});
