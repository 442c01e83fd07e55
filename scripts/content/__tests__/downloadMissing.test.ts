import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { relative } from "node:path";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { downloadMissing, type DownloadOptions } from "../downloadMissing";
import type { Source } from "../manifest";
import { listFiles } from "../output";
import { sourceOf, tempFolder } from "./fixtures";

type Reply = (response: ServerResponse) => unknown;

const PATIENCE_MS = 30_000;
const BODY = "the whole of the recording";
const whole: Reply = (response) => response.end(BODY);
const notFound: Reply = (response) => response.writeHead(404).end();
const silence: Reply = () => {};
const firstBytes = (response: ServerResponse, then?: () => void) =>
  response.writeHead(200, { "Content-Length": BODY.length }).write(BODY.slice(0, 5), then);

vi.stubEnv("no_proxy", "127.0.0.1");

/** A loopback server with a reply for each file, and those files as sources. */
async function serve(replies: Record<string, Reply>, replyToHead = whole) {
  const methods: (string | undefined)[] = [];
  const server = createServer(({ method, url = "" }, response) => {
    methods.push(method);
    (method === "HEAD" ? replyToHead : replies[url.slice(1)])(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const sources = Object.keys(replies).map((file) => sourceOf(file, BODY, `${address}/${file}`));
  return { sources, methods };
}

async function download(sources: Source[], changes: Partial<DownloadOptions> = {}) {
  const lines: string[] = [];
  const options: DownloadOptions = {
    folders: [tempFolder()],
    patienceMs: PATIENCE_MS,
    report: (line) => lines.push(line),
    ...changes,
  };
  const failures = await downloadMissing(sources, options);
  const [folder] = options.folders;
  const files = listFiles(folder).map((path) => [
    relative(folder, path),
    readFileSync(path, "utf8"),
  ]);
  return { failures, lines, saved: Object.fromEntries(files) };
}

describe("a server that works", () => {
  it("fills the first folder", async () => {
    const { sources } = await serve({ "adhan/a.mp3": whole, "fonts/b.ttf": whole });
    const { failures, saved } = await download(sources);
    expect(failures).toEqual([]);
    expect(saved).toEqual({ "adhan/a.mp3": BODY, "fonts/b.ttf": BODY });
  });

  it("has its progress reported", async () => {
    const { sources } = await serve({ "a.mp3": whole, "b.mp3": whole });
    const { lines } = await download(sources, { folders: [tempFolder({ "a.mp3": BODY })] });
    expect(lines).toEqual(["Downloading 1 of 2 content files…", "[1/1] b.mp3 (0.0 MB)"]);
  });

  it("is asked for nothing that one of the folders has", async () => {
    const { sources, methods } = await serve({ "a.mp3": whole });
    await download(sources, { folders: [tempFolder(), tempFolder({ "a.mp3": BODY })] });
    expect(methods).toEqual([]);
  });

  it("may refuse HEAD requests", async () => {
    const { sources } = await serve({ "a.mp3": whole }, notFound);
    expect((await download(sources)).saved).toEqual({ "a.mp3": BODY });
  });

  it("replaces what a killed download left", async () => {
    const { sources } = await serve({ "a.mp3": whole });
    const { saved } = await download(sources, { folders: [tempFolder({ "a.mp3.part": "the" })] });
    expect(saved).toEqual({ "a.mp3": BODY });
  });

  it("may, once it has answered, pause for longer than the wait for that answer", async () => {
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    onTestFinished(() => void vi.useRealTimers());
    const slowly: Reply = (response) => {
      vi.advanceTimersByTime(2 * PATIENCE_MS);
      whole(response);
    };
    const { sources } = await serve({ "a.mp3": slowly });
    expect((await download(sources, { stallMs: 3 * PATIENCE_MS })).saved).toEqual({
      "a.mp3": BODY,
    });
  });
});

describe("a file that fails", () => {
  it.each<[string, Reply, RegExp]>([
    ["has another checksum", (response) => response.end("a login page"), /^a\.mp3: its checksum/],
    ["is not found", notFound, /^a\.mp3: .*404/],
    ["is cut off", (response) => firstBytes(response, () => response.destroy()), /^a\.mp3: \w/],
  ])("is named and not saved when it %s, while the others are", async (_fault, reply, reason) => {
    const { sources } = await serve({ "a.mp3": reply, "b.mp3": whole });
    const { failures, saved } = await download(sources);
    expect(failures).toEqual([expect.stringMatching(reason)]);
    expect(saved).toEqual({ "b.mp3": BODY });
  });

  it("is given up when it falls silent midway", async () => {
    const { sources } = await serve({ "a.mp3": firstBytes });
    const { failures, saved } = await download(sources, { stallMs: 50 });
    expect(failures).toEqual([expect.stringMatching(/^a\.mp3: timeout/)]);
    expect(saved).toEqual({});
  });

  it("is left to be copied by hand when it has no address", async () => {
    const { failures } = await download([sourceOf("a.mp3", BODY)]);
    expect(failures).toEqual([expect.stringContaining("a.mp3: it has no address, so copy it")]);
  });
});

describe("a server that can't be reached", () => {
  it("is given up when it stays silent", async () => {
    const { sources } = await serve({ "a.mp3": silence }, silence);
    const { failures } = await download(sources, { patienceMs: 50 });
    expect(failures).toEqual([expect.stringMatching(/^a\.mp3: 127\.0\.0\.1:\d+ does not answer$/)]);
  });

  it("is tried once for all its files", async () => {
    const hangUp: Reply = (response) => response.destroy();
    const { sources, methods } = await serve({ "a.mp3": hangUp, "b.mp3": hangUp }, hangUp);
    expect((await download(sources)).failures).toHaveLength(2);
    expect(methods).toEqual(["HEAD"]);
  });
});
