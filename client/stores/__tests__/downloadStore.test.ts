import type { RequestListener } from "node:http";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createFakePhone } from "../../../test/fakes/fakePhone";
import { serveOnLoopback } from "../../../test/support/loopback";
import { lastMessage, startInEnglish } from "../../../test/support/startOn";
import { createMemoryFolder, fetchOverHttp } from "../../../test/fakes/memoryFolder";

const MP3 = Buffer.alloc(4000, 0xff);
const stall: RequestListener = (_request, response) => void response.write(MP3.subarray(2000));

/** A real server that answers 112:3 with the fault until it is mended. */
async function start(fault?: RequestListener) {
  const requested: string[] = [];
  const server = await serveOnLoopback((request, response) => {
    requested.push(request.url!.slice(-10, -4));
    if (fault && request.url!.endsWith("112003.mp3")) fault(request, response);
    else response.end(MP3);
  });
  onTestFinished(server.close);
  const phone = { ...createFakePhone(), cache: createMemoryFolder(fetchOverHttp) };

  async function open() {
    const runtime = await startInEnglish(phone, server.url);
    const downloads = runtime.quran.downloadsOf(runtime.mosque.reciters[0]);
    await downloads.scan([112, 113]);
    return { runtime, downloads, stateOf: (surah: number) => downloads.getState()[surah].state };
  }
  const app = await open();
  const allButOneSaved = () =>
    vi.waitUntil(() => app.downloads.getState()[112].fraction === 0.8, 10_000);
  return {
    ...app,
    phone,
    requested,
    restart: open,
    allButOneSaved,
    mend: () => (fault = undefined),
  };
}

test("a whole surah is done, with its size", async () => {
  const { downloads } = await start();
  await downloads.download([112]);
  expect(downloads.getState()[112]).toEqual({ state: "done", bytes: 20_000, fraction: 1 });
});

describe.each<[string, RequestListener]>([
  ["a 404", (_request, response) => response.writeHead(404).end()],
  ["an HTML page with a 200", (_request, response) => response.end("<html>Sign in</html>")],
  ["empty", (_request, response) => response.end()],
  [
    "half the bytes",
    (request, response) =>
      response
        .writeHead(200, { "content-length": MP3.length })
        .write(MP3.subarray(2000), () => request.destroy()),
  ],
])("where ayah 3 is %s", (_name, fault) => {
  test("the surah fails", async () => {
    const { downloads, stateOf } = await start(fault);
    await downloads.download([112]);
    expect(stateOf(112)).toBe("failed");
  });

  test("the retry asks only for it", async () => {
    const { downloads, requested, stateOf, mend } = await start(fault);
    await downloads.download([112]);
    mend();
    await downloads.download([112]);
    expect(requested.slice(5)).toEqual(["112003"]);
    expect(stateOf(112)).toBe("done");
  });
});

test("a stalled file fails its surah", async () => {
  const { downloads, stateOf, allButOneSaved } = await start(stall);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const downloading = downloads.download([112]);
  await allButOneSaved();
  vi.advanceTimersByTime(20_000);
  await downloading;
  expect(stateOf(112)).toBe("failed");
});

test("cancelling asks for nothing more and leaves no file", async () => {
  const { phone, downloads, requested, allButOneSaved } = await start(stall);
  const downloading = downloads.download([112, 113]);
  await allButOneSaved();
  await downloads.remove([112, 113]);
  await downloading;
  expect(requested).toHaveLength(5);
  expect([...phone.cache.files.keys()]).toEqual([]);
});

test("after a kill, the surah is failed and not stuck", async () => {
  const { downloads, restart, allButOneSaved } = await start(stall);
  void downloads.download([112]);
  await allButOneSaved();
  expect((await restart()).stateOf(112)).toBe("failed");
});

test("a file that the system removed is noticed", async () => {
  const { phone, downloads, stateOf } = await start();
  await downloads.download([112]);
  await phone.cache.remove("audio/alafasy/112/112002.mp3");
  await downloads.scan([112]);
  expect(stateOf(112)).toBe("failed");
});

test("deleting one surah leaves another whole", async () => {
  const { downloads, restart } = await start();
  await downloads.download([112, 113]);
  await downloads.remove([112]);
  expect([112, 113].map((await restart()).stateOf)).toEqual(["none", "done"]);
});

test("one surah's missing file doesn't stop the next", async () => {
  const { downloads, stateOf } = await start((_request, response) => response.writeHead(404).end());
  await downloads.download([112, 113]);
  expect(stateOf(113)).toBe("done");
});

test("low storage has its own message", async () => {
  const { phone, runtime, downloads } = await start();
  phone.cache.freeBytes = () => 1_000_000;
  await downloads.download([112, 113]);
  expect(lastMessage(runtime)).toMatch(/isn’t enough space/);
});

test.each(["list", "download", "readStart", "move", "remove", "sizeOf"] as const)(
  "a retry recovers from a failure in %s",
  async (step) => {
    const { phone, downloads, stateOf } = await start();
    vi.spyOn(phone.cache, step).mockRejectedValueOnce(new Error("I/O error"));
    await downloads.download([112]);
    await downloads.download([112]);
    expect(stateOf(112)).toBe("done");
  },
);

test("the screen stays awake until the download ends", async () => {
  const { phone, downloads } = await start();
  const downloading = downloads.download([112]);
  expect(phone.system.log.wakeLocks).toBe(1);
  await downloading;
  expect(phone.system.log.wakeLocks).toBe(0);
});

test("the space used grows with each file", async () => {
  const { downloads, allButOneSaved } = await start(stall);
  void downloads.download([112]);
  await allButOneSaved();
  expect(downloads.getState()[112].bytes).toBe(16_000);
});
