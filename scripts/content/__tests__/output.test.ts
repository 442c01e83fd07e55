import { existsSync, rmSync, statSync, utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { isUpToDate, writeOutput } from "../output";
import { tempFolder } from "./fixtures";

const FILES = { "quran/a.jsonl": "abc", "b.json": "{}" };

function build() {
  const folder = tempFolder();
  writeOutput(folder, FILES, "first");
  return { folder, file: join(folder, "quran/a.jsonl") };
}

describe("isUpToDate", () => {
  it("holds only for the inputs that were built", () => {
    const { folder } = build();
    expect([isUpToDate(folder, "first"), isUpToDate(folder, "second")]).toEqual([true, false]);
  });

  it("notices a deleted file", () => {
    const { folder, file } = build();
    rmSync(file);
    expect(isUpToDate(folder, "first")).toBe(false);
  });

  it("notices one changed letter", () => {
    const { folder, file } = build();
    writeFileSync(file, "abd");
    expect(isUpToDate(folder, "first")).toBe(false);
  });

  it("is false after a build that broke off", () => {
    const { folder } = build();
    expect(() => writeOutput(folder, { "b.json/under-a-file": "" }, "second")).toThrow();
    expect([isUpToDate(folder, "first"), isUpToDate(folder, "second")]).toEqual([false, false]);
  });
});

describe("writeOutput", () => {
  it("removes what is no longer built", () => {
    const { folder, file } = build();
    writeOutput(folder, { "b.json": "{}" }, "second");
    expect(existsSync(file)).toBe(false);
  });

  it("leaves an equal file untouched", () => {
    const { folder, file } = build();
    utimesSync(file, 0, 0);
    writeOutput(folder, FILES, "second");
    expect(statSync(file).mtimeMs).toBe(0);
  });
});
