import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { happen, newPhone, openApp, press } from "../../../test/support/app";

const needles = () => screen.queryAllByTestId("qibla-needle", { includeHiddenElements: true });

async function openQibla(phone = newPhone()) {
  await openApp(phone);
  await press("Qibla");
  return phone;
}

test.each([
  [{ heading: 60 }, "Turn right 38°"],
  [{ heading: 120 }, "Turn left 22°"],
  [{ heading: 98 }, "Facing the qibla"],
  [{ heading: 98, tilt: 70 }, "Hold the phone flat"],
  [{ heading: 98, interference: 90 }, "Calibrate: move phone in a figure 8"],
])("held at %j it says %s", async (pose, advice) => {
  const phone = await openQibla();
  await happen(() => phone.compass.hold(pose));
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test("a screen reader hears which way to turn", async () => {
  const phone = await openQibla();
  await happen(() => phone.compass.hold({ heading: 120 }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Turn left");
});

test("aligning gives a pulse", async () => {
  const phone = await openQibla();
  await happen(() => phone.compass.hold({ heading: 98 }));
  expect(phone.system.log.pulses).toEqual(["firm"]);
});

test("with no location or magnetometer, the mosque's bearing shows with no needle", async () => {
  const phone = newPhone({ location: "denied" });
  phone.compass.hasMagnetometer = false;
  await openQibla(phone);
  expect(screen.getByLabelText("98° Qibla, from true north")).toBeOnTheScreen();
  expect(screen.getByText("From the mosque, Lisbon")).toBeOnTheScreen();
  expect(needles()).toHaveLength(0);
});

test("a button moves it to the phone's location", async () => {
  await openQibla(
    newPhone({ location: "askable", coordinates: { latitude: 51.5074, longitude: -0.1278 } }),
  );
  await press("Use my location");
  expect(screen.getByLabelText("119° Qibla, from true north")).toBeOnTheScreen();
});

test("at the Kaaba a line takes the needle's place", async () => {
  await openQibla(newPhone({ coordinates: { latitude: 21.423, longitude: 39.826 } }));
  expect(screen.getByText(/You are at the Kaaba/)).toBeOnTheScreen();
  expect(needles()).toHaveLength(0);
});

test("each of three visits has one listener and leaves none", async () => {
  const { compass } = await openApp();
  const counts = [];
  for (const tab of Array(3).fill(["Qibla", "More"]).flat()) {
    await press(tab);
    counts.push(compass.listenerCount());
  }
  expect(counts).toEqual([1, 0, 1, 0, 1, 0]);
});

test("the sensors stop in the background", async () => {
  const phone = await openQibla();
  await happen(() => phone.world.setState({ isInFront: false }));
  expect(phone.compass.listenerCount()).toBe(0);
});
