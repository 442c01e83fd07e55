import { beforeEach, expect, test } from "vitest";
import { http } from "@/device/http";
import { looksLikeMp3 } from "@/domain/recitation/mp3";
import { fetchCalendar } from "@/services/calendar/fetchCalendar";
import { serveOnLoopback } from "../../../test/support/loopback";
import { createMediaHandler } from "../mediaHandler";

let url: string;

beforeEach(async () => {
  const server = await serveOnLoopback(createMediaHandler(2027));
  url = server.url;
  return server.close;
});

test("the sample calendar is wholly valid, for two years", async () => {
  expect(await fetchCalendar(http, url)).toMatchObject({
    dropped: [],
    calendar: { days: { length: 731 } },
  });
});

test("a bad calendar is served on request", async () => {
  await fetch(`${url}/publish/bad`, { method: "POST" });
  expect(await fetchCalendar(http, url)).toMatchObject({ outcome: "rejected" });
});

test("an ayah is an MP3 that can be asked for by range", async () => {
  const response = await fetch(`${url}/audio/husary/002255.mp3`, {
    headers: { range: "bytes=0-99" },
  });
  expect(response.headers.get("content-range")).toMatch(/^bytes 0-99\/\d+$/);
  expect(looksLikeMp3(new Uint8Array(await response.arrayBuffer()))).toBe(true);
});
