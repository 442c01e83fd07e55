import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { PALETTES } from "@/constants/theme";
import { MEDIA_URL } from "./fakes/fakeServer";
import { NOTHING_ASKED_YET } from "./fakes/fakeWorld";
import {
  killAndReopen,
  leaveAndReturn,
  newPhone,
  openApp,
  pendingAlert,
  press,
  scrollToAyah,
  show,
  shownTime,
  type,
  wait,
} from "./support/app";
import { calendarDay, calendarOf, january } from "./support/calendars";
import { startOn } from "./support/startOn";

const PUBLISHED = ["06:19", "07:52", "12:51", "15:21", "17:42", "19:00"];
const shownTimes = () => ["Fajr", "Sunrise", "Dhuhr", "Asr", "Maghrib", "Isha"].map(shownTime);

async function installAndDecline() {
  const phone = newPhone(NOTHING_ASKED_YET);
  await show(() => startOn(phone));
  await press("Continuar", "Não", "Agora não", "Agora não");
  return phone;
}

test("1. fresh install, language left unchanged", async () => {
  await installAndDecline();
  expect(["Fajr", "Nascer do sol", "Dhuhr", "Asr", "Maghrib", "Isha"].map(shownTime)).toEqual(
    PUBLISHED,
  );

  await press("Alcorão", "Marcadores");
  expect(screen.getByText("Ainda não tem marcadores")).toBeOnTheScreen();
});

test("2. switch source on a published date", async () => {
  await openApp();
  expect(shownTimes()).toEqual(PUBLISHED);
  expect(screen.getByText("Official calendar")).toBeOnTheScreen();

  await press(/^Asr, /, "Calculated", "Calculation method", /MWL/, "Back");
  expect(shownTimes()).toEqual(["06:20", "07:53", "12:47", "15:20", "17:39", "19:07"]);
  expect(screen.getByText("Calculated")).toBeOnTheScreen();
});

test("3. Asr follows the madhab", async () => {
  await openApp();
  await press(/^Asr, /, "Calculated", "Back");
  expect(shownTime("Asr")).toBe("15:20");

  await press(/^Asr, /, "Hanafi", "Back");
  expect(shownTime("Asr")).toBe("15:59");
});

test("4. an offset moves the time and its alert", async () => {
  const phone = await openApp();
  await press(/^Isha, /, ...Array(10).fill("Increase: Isha"), "Back");

  expect(shownTime("Isha")).toBe("19:10");
  expect(pendingAlert(phone, "2027-01-15-isha-adhan")?.fireAt).toEqual(
    new Date("2027-01-15T19:10Z"),
  );
});

test("5. audio off for one prayer", async () => {
  jest.setSystemTime(new Date("2027-01-15T12:50Z"));
  const phone = await openApp();
  await press("Adhan sound: Dhuhr");

  expect(phone.alertScheduler.fireUpTo(new Date("2027-01-15T12:51Z"))).toMatchObject([
    { prayer: "dhuhr", sound: "silent" },
  ]);
  expect(phone.alertScheduler.fireUpTo(new Date("2027-01-16T12:00Z"))).toMatchObject(
    ["asr", "maghrib", "isha", "fajr"].map((prayer) => ({
      prayer,
      sound: { file: expect.stringMatching(/^sounds/) },
    })),
  );
});

test("6. official date missing", async () => {
  const phone = newPhone();
  phone.server.calendar = calendarOf([calendarDay("2027-01-14")]);
  await openApp(phone);

  expect(shownTimes()).toEqual(["06:20", "07:53", "12:52", "15:20", "17:43", "19:00"]);
  expect(screen.getByText("Calculated (calendar unavailable)")).toBeOnTheScreen();
});

test("7. invalid calendar file", async () => {
  const phone = await openApp();
  await leaveAndReturn(
    phone,
    () => (phone.server.calendar = january({ fajr: "05:00", maghrib: "15:00" })),
  );
  expect(shownTimes()).toEqual(PUBLISHED);

  await killAndReopen(phone);
  expect(shownTimes()).toEqual(PUBLISHED);
});

test("8. reading progress resumes", async () => {
  const phone = await openApp();
  await press("Quran");
  await type("Search the Quran", "18");
  await press("Al-Kahf");
  await scrollToAyah(45);
  await wait(1000);

  await killAndReopen(phone);
  await press("Quran");
  expect(screen.getByLabelText("Continue reading: Al-Kahf 18:45")).toBeOnTheScreen();
});

test("9. audio offline", async () => {
  await openApp(newPhone({ isConnected: false }));
  await press("Quran", "Al-Fatiha", "Ayah 2", "Play from here");
  expect(screen.getByText("Audio needs connection.")).toBeOnTheScreen();
});

test("10. qibla in Mecca", async () => {
  await openApp(newPhone({ coordinates: { latitude: 21.4325, longitude: 39.8162 } }));
  await press("Qibla");
  expect(screen.getByLabelText("1.5 km to the Kaaba")).toBeOnTheScreen();
});

test("11. Arabic layout and Ramadan theme", async () => {
  const phone = await openApp();
  await press("More", "Language", "العربية", "الصلاة");
  expect(screen.getByTestId("app")).toHaveStyle({ direction: "rtl" });

  await leaveAndReturn(phone, () => jest.setSystemTime(new Date("2027-02-12T10:00Z")));
  expect(screen.getByTestId("app")).toHaveStyle({ backgroundColor: PALETTES.ramadanLight.screen });
  expect(screen.getByText("اليوم 5 من 29")).toBeOnTheScreen();
});

test("12. consent declined", async () => {
  const phone = await installAndDecline();
  await press("Alcorão", "Qibla", "Adhkar", "Mais");
  await leaveAndReturn(phone);

  const contacted = new Set(phone.server.requests.map(({ url }) => url));
  expect([...contacted]).toEqual([`${MEDIA_URL}/calendar.json`]);
});
