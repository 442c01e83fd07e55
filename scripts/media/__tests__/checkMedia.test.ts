import { expect, test } from "vitest";
import { MOSQUE } from "@/constants/mosque";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import { MEDIA_URL } from "../../../test/fakes/fakeServer";
import { january } from "../../../test/support/calendars";
import { checkCalendar, checkReciter } from "../checkMedia";

const [RECITER] = MOSQUE.reciters;

test("a valid calendar is reported with the days it covers", async () => {
  const { server } = createFakePhone();
  server.calendar = january();
  expect(await checkCalendar(server.http, MEDIA_URL)).toEqual({
    isFine: true,
    text: "valid, 31 days from 2027-01-01 to 2027-01-31",
  });
});

test("a field that the app would drop fails the check", async () => {
  const { server } = createFakePhone();
  server.calendar = january({ iqama: { asr: "15:00" } });
  expect(await checkCalendar(server.http, MEDIA_URL)).toEqual({
    isFine: false,
    text: expect.stringContaining("days[0].iqama.asr"),
  });
});

test("missing recitation files are named", async () => {
  const { server } = createFakePhone();
  server.missingFiles = ["002255.mp3"];
  const { text } = await checkReciter(server.http, MEDIA_URL, RECITER, () => {});
  expect(text).toBe("1 of 6236 files missing\n  audio/alafasy/002255.mp3");
});

test("a silent server is not taken for missing files", async () => {
  const { server } = createFakePhone({ isConnected: false });
  const { text } = await checkReciter(server.http, MEDIA_URL, RECITER, () => {});
  expect(text).toMatch(/^no answer/);
});
