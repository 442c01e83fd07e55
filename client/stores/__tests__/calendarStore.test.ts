import type { RequestListener } from "node:http";
import { expect, onTestFinished, test, vi } from "vitest";
import { http } from "@/device/http";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import { january } from "../../../test/support/calendars";
import { serveOnLoopback } from "../../../test/support/loopback";
import { startOn } from "../../../test/support/startOn";

const publish =
  (calendar: object, etag: string): RequestListener =>
  (request, response) =>
    request.headers["if-none-match"] === etag
      ? response.writeHead(304).end()
      : response.writeHead(200, { etag }).end(JSON.stringify(calendar));

/** A phone that has cached January from a real server, whose next answer is the test's. */
async function withCachedCalendar() {
  const answer = vi.fn(publish(january(), '"one"'));
  const server = await serveOnLoopback(answer);
  onTestFinished(server.close);
  const phone = { ...createFakePhone(), http };
  const { calendar } = await startOn(phone, server.url);
  await calendar.refresh();
  const afterRestart = async () => (await startOn(phone, server.url)).calendar.getState().cached;
  return { phone, calendar, answer, afterRestart };
}

const OLD = { etag: '"one"', calendar: january() };
const NEW = { etag: '"two"', calendar: january({ fajr: "06:00" }) };

test("a new file replaces the cache, ETag and all", async () => {
  const { calendar, answer, afterRestart } = await withCachedCalendar();
  answer.mockImplementation(publish(NEW.calendar, NEW.etag));
  await calendar.refresh();
  expect(await afterRestart()).toMatchObject(NEW);
});

test("an unchanged file is confirmed by a 304", async () => {
  const { calendar, answer } = await withCachedCalendar();
  await calendar.refresh();
  expect(answer.mock.lastCall?.[1].statusCode).toBe(304);
  expect(calendar.getState()).toMatchObject({ cached: OLD, refreshFailed: false });
});

test.each<[string, RequestListener]>([
  ["times out of order", publish(january({ maghrib: "15:00" }), '"bad"')],
  ["HTML with a 200", (_request, response) => response.end("<html></html>")],
  ["a server error", (_request, response) => response.writeHead(500).end()],
  ["a file over 2 MB", publish({ ...january(), padding: "x".repeat(3e6) }, '"big"')],
  ["a dropped connection", (request) => request.destroy()],
])("%s leaves the old cache and its ETag", async (_name, fault) => {
  const { calendar, answer, afterRestart } = await withCachedCalendar();
  answer.mockImplementation(fault);
  await calendar.refresh();
  expect(calendar.getState().refreshFailed).toBe(true);
  expect(await afterRestart()).toMatchObject(OLD);
});

test("an answer that never ends is given up after ten seconds", async () => {
  const { calendar, answer } = await withCachedCalendar();
  answer.mockImplementation((_request, response) => void response.write("{"));
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const refreshing = calendar.refresh();
  vi.advanceTimersByTime(10_000);
  await refreshing;
  expect(calendar.getState().refreshFailed).toBe(true);
});

test("a kill in the middle of writing leaves the old cache whole", async () => {
  const { phone, calendar, answer, afterRestart } = await withCachedCalendar();
  const { write } = phone.documents;
  phone.documents.write = async (path, text) => {
    await write(path, text.slice(0, 500));
    throw new Error("Killed");
  };
  answer.mockImplementation(publish(NEW.calendar, NEW.etag));
  await calendar.refresh();
  expect(await afterRestart()).toMatchObject(OLD);
});

test.each([
  ["list", OLD],
  ["write", OLD],
  ["remove", NEW],
] as const)(
  "after a failure to %s, the next start has a whole calendar",
  async (step, expected) => {
    const { phone, calendar, answer, afterRestart } = await withCachedCalendar();
    vi.spyOn(phone.documents, step).mockRejectedValueOnce(new Error("No space"));
    answer.mockImplementation(publish(NEW.calendar, NEW.etag));
    await calendar.refresh();
    expect(await afterRestart()).toMatchObject(expected);
  },
);

test("with no media address nothing is asked for, and times fall back", async () => {
  const phone = createFakePhone();
  const runtime = await startOn(phone, "");
  await runtime.refreshOnOpen();
  expect(phone.server.requests).toEqual([]);
  expect(runtime.timetable.getState().day("2027-01-15").source).toBe("fallback");
});
