import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { openApp, press } from "../../../test/support/app";

test("the category that suits the hour is marked", async () => {
  await openApp();
  await press("Adhkar");
  expect(screen.getByLabelText(/, Now$/)).toHaveAccessibleName(/^Morning/);
});

test("a finished dhikr shows in its category's progress", async () => {
  await openApp();
  await press("Adhkar", /^Travel/, "Count, 0 of 1", "Back");
  expect(screen.getByLabelText("Travel, 1 of 14 today")).toBeOnTheScreen();
});

test("one tap resets a whole category", async () => {
  await openApp();
  await press("Adhkar", /^After prayer/, "Count, 0 of 1", "Count, 0 of 33", "Reset all counts");
  expect(screen.getAllByLabelText(/^Count, 0 of/)).toHaveLength(14);
});

test("a Quranic item is cited from the bundled text", async () => {
  await openApp();
  await press("Adhkar", /^After prayer/);
  expect(screen.getByText("Al-Baqarah 255")).toBeOnTheScreen();
});

test("the transliteration can be hidden", async () => {
  await openApp();
  await press("Adhkar", /^Travel/);
  expect(screen.queryAllByText(/Allāhu akbar/)).not.toHaveLength(0);
  await press("Transliteration");
  expect(screen.queryAllByText(/Allāhu akbar/)).toHaveLength(0);
});

test("in Arabic both reading aids start hidden", async () => {
  await openApp();
  await press("More", "Language", "العربية", "الأذكار", /السفر/);
  expect(screen.getAllByRole("switch", { checked: false })).toHaveLength(2);
});
