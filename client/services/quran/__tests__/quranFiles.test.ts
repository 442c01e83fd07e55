import { describe, expect, it, vi } from "vitest";
import { createQuranFiles } from "../quranFiles";

function setUp() {
  const readText = vi.fn(async (_path: string) => '{"texts":["a"]}\n{"texts":["b"]}\n');
  const files = createQuranFiles({ readText, loadFont: async () => {} });
  const timesRead = (path: string) => readText.mock.calls.filter(([read]) => read === path).length;
  return { files, readText, timesRead };
}

describe("createQuranFiles", () => {
  it("reads a file once for callers that ask at the same time", async () => {
    const { files, timesRead } = setUp();
    await Promise.all([files.read("a"), files.read("a")]);
    expect(timesRead("a")).toBe(1);
  });

  it("tries again after a failed read", async () => {
    const { files, readText } = setUp();
    readText.mockRejectedValueOnce(new Error("disk full")).mockResolvedValueOnce("text");
    await expect(files.read("a")).rejects.toThrow("disk full");
    expect(await files.read("a")).toBe("text");
  });

  it("lets go of the file unused for longest, and keeps the one in use", async () => {
    const { files, timesRead } = setUp();
    for (const path of ["old", ..."abcdefghij", "old"]) {
      await files.read("in use");
      await files.read(path);
    }
    expect([timesRead("old"), timesRead("in use")]).toEqual([2, 1]);
  });

  it("parses a surah once, however often its edition is opened", async () => {
    const { files } = setUp();
    const first = (await files.open("hafs", null)).surahLine(2);
    expect(first.texts).toEqual(["b"]);
    expect((await files.open("hafs", null)).surahLine(2)).toBe(first);
  });
});
