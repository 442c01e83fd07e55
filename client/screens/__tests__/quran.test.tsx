import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import {
  happen,
  killAndReopen,
  openApp,
  press,
  scrollToAyah,
  type,
  wait,
} from "../../../test/support/app";

async function openAt(reference: string) {
  const phone = await openApp();
  await press("Quran");
  await type("Search the Quran", reference);
  await press(new RegExp(` ${reference}$`));
  return phone;
}

const backToIndex = () => press("Back", "Clear the search");

test("a reference opens the reader at that ayah, with only nearby rows mounted", async () => {
  await openAt("2:255");
  expect(screen.getByLabelText("Ayah 255")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Ayah /).length).toBeLessThanOrEqual(18);
});

test("words of the translation find their verses", async () => {
  await openApp();
  await press("Quran");
  await type("Search the Quran", "MOSQUITO");
  expect(screen.getByLabelText("Al-Baqarah 2:26")).toBeOnTheScreen();
});

test("a search with no result says what to try", async () => {
  await openApp();
  await press("Quran");
  await type("Search the Quran", "2:999");
  expect(screen.getByText("No results")).toBeOnTheScreen();
});

test("changing the size and the translation keeps the place", async () => {
  const phone = await openAt("18:45");
  await press(
    "Quran settings",
    ...Array(6).fill("Increase: Text size"),
    "Translation",
    "No translation",
    "Back",
  );
  await wait(1000);
  expect(screen.getByLabelText("Ayah 45")).toBeOnTheScreen();

  await killAndReopen(phone);
  await press("Quran");
  expect(screen.getByLabelText("Continue reading: Al-Kahf 18:45")).toBeOnTheScreen();
});

test("going to the background saves the place at once", async () => {
  const phone = await openAt("18:1");
  await scrollToAyah(20);
  await happen(() => phone.world.setState({ isInFront: false }));
  await killAndReopen(phone);
  await press("Quran");
  expect(screen.getByLabelText("Continue reading: Al-Kahf 18:20")).toBeOnTheScreen();
});

test("reading al-Kahf keeps the place in another surah", async () => {
  await openAt("2:100");
  await press("Back");
  await type("Search the Quran", "18:3");
  await press("Al-Kahf 18:3");
  await backToIndex();
  expect(
    screen.getAllByLabelText(/^Continue reading: (Al-Kahf 18:3|Al-Baqarah 2:100)$/),
  ).toHaveLength(2);
});

test("a glance at a surah's opening keeps the place reached in it", async () => {
  await openAt("2:100");
  await backToIndex();
  await press("Al-Baqarah");
  await scrollToAyah(1);
  await press("Back");
  expect(screen.getByLabelText("Continue reading: Al-Baqarah 2:100")).toBeOnTheScreen();
});

test("a juz opens at its first ayah", async () => {
  await openApp();
  await press("Quran", "Juz", "Juz 2");
  expect(screen.getByLabelText("Ayah 142")).toBeOnTheScreen();
});

test("a bookmark survives a restart", async () => {
  const phone = await openAt("18:45");
  await press("Ayah 45", "Bookmark");
  await killAndReopen(phone);
  await press("Quran", "Bookmarks");
  expect(screen.getByLabelText("Al-Kahf 18:45")).toBeOnTheScreen();
});

test("deleting a bookmark can be undone", async () => {
  await openAt("18:45");
  await press("Ayah 45", "Bookmark");
  await backToIndex();
  await press("Bookmarks", /^Delete bookmark/);
  expect(screen.getByText("No bookmarks yet")).toBeOnTheScreen();
  await press("Undo");
  expect(screen.getByLabelText("Al-Kahf 18:45")).toBeOnTheScreen();
});

test("Copy gives the text, its translation and its reference", async () => {
  const phone = await openAt("112:2");
  await press("Ayah 2", "Copy");
  expect(phone.system.log.clipboard.split("\n\n")).toEqual([
    expect.stringMatching(/^\p{Script=Arabic}[^٠-٩]+$/u),
    expect.stringContaining("the Eternal Refuge"),
    "Al-Ikhlas 112:2 (Hafs)",
  ]);
});

test("the end of a surah leads to the next", async () => {
  await openAt("112:1");
  await press("Next surah: Al-Falaq");
  expect(screen.getByText("113:1")).toBeOnTheScreen();
});

test("the screen stays awake only while the reader is open", async () => {
  const { system } = await openAt("112:1");
  expect(system.log.wakeLocks).toBe(1);
  await press("Back");
  expect(system.log.wakeLocks).toBe(0);
});
