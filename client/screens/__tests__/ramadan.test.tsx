import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { PALETTES } from "@/constants/theme";
import type { OfficialCalendar } from "@/types/calendar";
import { newPhone, openApp, press, wait } from "../../../test/support/app";
import { calendarDay, calendarOf } from "../../../test/support/calendars";

async function openAt(time: string, extras: Partial<OfficialCalendar> = {}) {
  jest.setSystemTime(new Date(time));
  const phone = newPhone();
  phone.server.calendar = calendarOf(
    [
      calendarDay("2027-02-07", { maghrib: "18:08" }),
      calendarDay("2027-02-08", { fajr: "06:05", maghrib: "18:09" }),
      calendarDay("2027-02-09", { fajr: "06:04" }),
    ],
    extras,
  );
  await openApp(phone);
}

test("a minute before Maghrib on the eve, Ramadan is one minute away", async () => {
  await openAt("2027-02-07T18:07Z");
  expect(screen.getAllByLabelText(/^(0 days|0 hours|1 minute)$/)).toHaveLength(3);
});

test("from that Maghrib it has begun, and tomorrow's suhoor is given", async () => {
  await openAt("2027-02-07T18:08Z");
  expect(screen.getByText("Tomorrow’s suhoor ends at 06:05.")).toBeOnTheScreen();
});

test("the theme changes at midnight while the app stays open", async () => {
  await openAt("2027-02-07T23:59:58Z");
  await wait(2000);
  expect(screen.getByTestId("app")).toHaveStyle({ backgroundColor: PALETTES.ramadanLight.screen });
});

test("during the fast it counts down to iftar", async () => {
  await openAt("2027-02-08T18:00Z");
  expect(screen.getByLabelText("Iftar in 9 min")).toBeOnTheScreen();
});

test("after iftar, suhoor is tomorrow's", async () => {
  await openAt("2027-02-08T18:09Z");
  expect(screen.getByLabelText("06:04 Tomorrow’s suhoor")).toBeOnTheScreen();
});

test("the last iftar brings the Eid greeting", async () => {
  await openAt("2027-03-08T19:00Z");
  expect(screen.getByText("Eid Mubarak")).toBeOnTheScreen();
});

test("with Eid announced for 10 March, the 9th is a themed thirtieth fast", async () => {
  await openAt("2027-03-09T10:00Z", {
    hijriMonths: [{ year: 1448, month: 10, start: "2027-03-10" }],
  });
  expect(screen.getByText("Day 30 of 30")).toBeOnTheScreen();
  expect(screen.getByTestId("app")).toHaveStyle({ backgroundColor: PALETTES.ramadanLight.screen });
});

test("the Hijri calendar gives both dates and the day's event", async () => {
  await openApp();
  await press(/^Hijri calendar/, "Next month");
  expect(
    screen.getByLabelText("1 Ramadan 1448, Monday, 8 February 2027, Start of Ramadan"),
  ).toBeOnTheScreen();
});
