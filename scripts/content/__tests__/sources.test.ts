import { describe, expect, it } from "vitest";
import { projectBuild } from "../buildContent";
import { readSources } from "../sources";
import { sourceOf, tempFolder } from "./fixtures";

const FILE = "fonts/a.ttf";
const holding = (contents: string) => tempFolder({ [FILE]: contents });
const readFrom = (...folders: string[]) =>
  readSources([sourceOf(FILE, "right")], folders)
    .get(FILE)
    ?.toString();

describe("readSources", () => {
  it("is given the project's content folder first", () => {
    expect(projectBuild().sourceFolders).toEqual(["content", "../shared/content"]);
  });

  it("takes a file from the first folder that has it", () => {
    expect(readFrom(holding("right"), holding("wrong"))).toBe("right");
  });

  it("looks in the next folder for a file that the first lacks", () => {
    expect(readFrom(tempFolder(), holding("right"))).toBe("right");
  });

  it("leaves out a file that no folder has", () => {
    expect(readFrom(tempFolder(), "no/such/folder")).toBeUndefined();
  });

  it("refuses a wrong file, even with the right one in the next folder", () => {
    expect(() => readFrom(holding("wrong"), holding("right"))).toThrow("wrong checksum");
  });
});
