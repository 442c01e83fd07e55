import { writeFileSync } from "node:fs";
import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { Modal } from "react-native";
import { PALETTES } from "@/constants/theme";
import { ANALYTICS_URL } from "../../../test/fakes/fakeServer";
import { happen, killAndReopen, newPhone, openApp, press } from "../../../test/support/app";

test("the theme survives a restart", async () => {
  const phone = await openApp();
  await press("More", "Dark");
  await killAndReopen(phone);
  expect(screen.getByTestId("app")).toHaveStyle({ backgroundColor: PALETTES.dark.screen });
});

test("the Hijri adjustment stops at two days", async () => {
  await openApp();
  await press("More", ...Array(3).fill("Decrease: Hijri adjustment"));
  expect(screen.getByText("5 Sha’ban 1448")).toBeOnTheScreen();
});

test("with consent, an event names the screen and not what is read", async () => {
  const phone = await openApp();
  await press("More", "Usage statistics", "Quran", "Al-Fatiha");
  expect(
    phone.server.requests.filter(({ url }) => url === ANALYTICS_URL).map(({ json }) => json),
  ).toEqual([
    { name: "screen_view", screen: "Quran" },
    { name: "screen_view", screen: "Reader" },
  ]);
});

test("a failed save is shown", async () => {
  const phone = await openApp();
  phone.databaseFile.beforeStatement = () => {
    throw new Error("database or disk is full");
  };
  await press("More", "Dark");
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

test("the user is told of a damaged database", async () => {
  const phone = newPhone();
  writeFileSync(phone.databaseFile.path, "damaged ".repeat(200));
  await openApp(phone);
  expect(screen.getByText("Your saved data was damaged")).toBeOnTheScreen();
});

test("Android's back button closes a sheet", async () => {
  await openApp();
  await press("More", "Language");
  await happen(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(screen.queryByLabelText("Français")).toBeNull();
});

test("About links to Tanzil, as its terms ask", async () => {
  const phone = await openApp();
  await press("More", "About", /tanzil\.net\/trans/);
  expect(phone.system.log.urls).toEqual([expect.stringContaining("https://tanzil.net/trans")]);
});
