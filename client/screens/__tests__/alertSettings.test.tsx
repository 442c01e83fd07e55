import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import {
  happen,
  leaveAndReturn,
  newPhone,
  openApp,
  pendingAlert,
  press,
} from "../../../test/support/app";

const BANNER = /Notifications are off/;

test("a denied permission shows a banner that opens the system's settings", async () => {
  const phone = await openApp(newPhone({ notifications: "denied" }));
  await press("Open settings");
  expect(phone.system.log.settingsOpened).toBe(1);
});

test("the banner clears on return from the system's settings", async () => {
  const phone = await openApp(newPhone({ notifications: "denied" }));
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  await leaveAndReturn(phone, () => phone.world.setState({ notifications: "granted" }));
  expect(screen.queryByText(BANNER)).toBeNull();
});

test("where the system can still ask, the banner asks", async () => {
  const phone = await openApp(newPhone({ notifications: "askable" }));
  await press("Allow notifications");
  expect(phone.alertScheduler.list.getState()).toHaveLength(63);
});

test("only Android warns of missing exact alarms", async () => {
  await openApp(newPhone({ exactAlarms: false }));
  expect(screen.queryAllByLabelText("Allow exact alarms")).toHaveLength(
    Platform.OS === "android" ? 1 : 0,
  );
});

test("only Android has the battery row", async () => {
  await openApp(newPhone({ batteryExempt: false }));
  await press("Notifications");
  expect(screen.queryAllByText("Battery optimisation")).toHaveLength(
    Platform.OS === "android" ? 1 : 0,
  );
});

test("the battery row reads the status again after the system's screen", async () => {
  await openApp(createFakePhone({ batteryExempt: false }, "android"));
  await press("Notifications", /not exempt/);
  expect(screen.getByText("The app is exempt")).toBeOnTheScreen();
});

test("a prayer that is switched off has no alert", async () => {
  const phone = await openApp();
  await press("Notifications", "Asr");
  expect(phone.alertScheduler.list.getState().filter(({ prayer }) => prayer === "asr")).toEqual([]);
});

test("a chosen sound goes to that prayer's alerts", async () => {
  const phone = await openApp();
  await press("Notifications", "Sound for Asr", "Short chime");
  expect(pendingAlert(phone, "2027-01-15-asr-adhan")?.sound).toMatchObject({ id: "chime" });
});

test("a preview stops when its sheet closes", async () => {
  const phone = await openApp();
  await press("Notifications", "Sound for Asr", "Listen: Short chime");
  expect(phone.audio.sounding()).toEqual(["file:///sounds/chime.wav"]);
  await press("Close");
  expect(phone.audio.sounding()).toEqual([]);
});

test("the alert check says until when alerts are scheduled", async () => {
  await openApp();
  await press("Notifications");
  expect(screen.getByText("Asr · Wed, 27 Jan · 15:21")).toBeOnTheScreen();
});

test("the alert check's button turns alerts back on", async () => {
  const phone = await openApp();
  await press("Notifications", "Prayer alerts", "Next alert, None scheduled, Fix");
  expect(phone.alertScheduler.list.getState()).toHaveLength(63);
});

test("a test alert is scheduled among the real ones", async () => {
  const phone = await openApp();
  await press("Notifications", "Send a test alert");
  expect(phone.alertScheduler.list.getState().slice(0, 2)).toMatchObject([
    { kind: "test" },
    { kind: "adhan" },
  ]);
});

test("tapping an alert opens Prayer", async () => {
  const phone = await openApp();
  await press("More", "Privacy");
  await happen(phone.alertScheduler.tap);
  expect(screen.getByRole("tab", { name: "Prayer" })).toBeSelected();
});
