import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { newPhone, openApp, press, wait } from "../../../test/support/app";

const WAYS_IN: Record<string, (string | RegExp)[]> = {
  Prayer: [],
  "Prayer settings": [/^Asr, /, "Calculation method"],
  "Month timetable": ["Month timetable"],
  "Hijri calendar": [/^Hijri calendar/],
  Notifications: ["Notifications", "Sound for Fajr"],
  "Quran index": ["Quran", "Al-Fatiha", "Listen to the recitation", "Back"],
  Reader: ["Quran", "Al-Fatiha", "Listen to the recitation", "Ayah 2"],
  Repeat: ["Quran", "Al-Fatiha", "Listen to the recitation", "Repeat: Off", "A range"],
  "Quran settings": ["Quran", "Quran settings"],
  Downloads: ["Quran", "Downloads"],
  Qibla: ["Qibla"],
  Adhkar: ["Adhkar"],
  "Dhikr list": ["Adhkar", /^Travel/],
  More: ["More"],
  About: ["More", "About"],
};

/** A card that merely widens a control's target opts out, and holds a real control. */
function controls() {
  return screen.root.findAll(
    ({ type: kind, props }) =>
      String(kind) === "View" && props.onClick && props.accessible !== false,
  );
}

test.each(Object.entries(WAYS_IN))(
  "every control on %s has a role, a name and a 44-point target",
  async (_name, taps) => {
    await openApp(newPhone({ location: "askable" }));
    await press(...taps);

    expect(controls()).not.toHaveLength(0);
    for (const { props } of controls()) {
      const { minWidth, minHeight } = StyleSheet.flatten(props.style);
      expect(props.role).toBeDefined();
      expect(props.accessibilityLabel).toMatch(/\S/);
      expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(44);
    }
  },
);

test("the countdown's spoken text holds still between minutes", async () => {
  await openApp();
  await wait(30_000);
  expect(screen.getByRole("timer")).toHaveAccessibleName("Dhuhr in 2 h 51 min");
});
