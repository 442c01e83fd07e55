import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { happen, openApp, press, scrollToAyah, type } from "../../../test/support/app";

async function listenToAlBaqara() {
  const phone = await openApp();
  await press("Quran", "Al-Baqarah", "Ayah 2", "Play from here");
  return phone;
}

test("the highlight follows the recitation", async () => {
  const phone = await listenToAlBaqara();
  await happen(phone.audio.finishTrack);
  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("Ayah 3");
});

test("scrolling away offers a way back to the recitation", async () => {
  await listenToAlBaqara();
  await scrollToAyah(40);
  await press("Back to the recitation", "Back");
  expect(screen.getByLabelText("Continue reading: Al-Baqarah 2:2")).toBeOnTheScreen();
});

test("it plays on in other tabs, under a small bar", async () => {
  const phone = await listenToAlBaqara();
  await press("Back", "Prayer");
  expect(phone.audio.sounding()).toHaveLength(1);
  await press("Pause");
  expect(phone.audio.sounding()).toHaveLength(0);
});

test("a range that ends before it begins is refused beside its field", async () => {
  await listenToAlBaqara();
  await press("Repeat: Off", "A range");
  await type("To ayah", "1");
  expect(screen.getByText("Type a number from 2 to 286.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Repeat this range")).toBeDisabled();
});

test("a range can be typed in Arabic-Indic digits", async () => {
  await listenToAlBaqara();
  await press("Repeat: Off", "A range");
  await type("To ayah", "١٢");
  await press("Repeat this range");
  expect(screen.getByLabelText("Repeat: 2–12")).toBeOnTheScreen();
});

test("a failed download offers a retry that completes it", async () => {
  const phone = await openApp();
  phone.server.missingFiles = ["001003.mp3"];
  await press("Quran", "Downloads", "Download Al-Fatiha");
  phone.server.missingFiles = [];
  await press("Retry Al-Fatiha");
  expect(screen.getByText("1 of 114 surahs")).toBeOnTheScreen();
});

test.each(["Delete all", "Delete Al-Fatiha"])("%s asks first", async (button) => {
  const phone = await openApp();
  await press("Quran", "Downloads", "Download Al-Fatiha", button);
  expect(await phone.cache.sizeOf("audio")).toBe(7000);
  await press("Delete 0.1 MB");
  expect(await phone.cache.sizeOf("audio")).toBe(0);
});

test("opening another ayah of the recited surah stays there", async () => {
  await listenToAlBaqara();
  await press("Back", "Juz", "Juz 2", "Back");
  expect(screen.getByLabelText("Continue reading: Al-Baqarah 2:142")).toBeOnTheScreen();
});
