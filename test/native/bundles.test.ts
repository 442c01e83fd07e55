import { readFileSync } from "node:fs";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { CATALOG } from "@/data/catalog";
import { listFiles } from "../../scripts/content/output";
import { createScratchFolder, runExpo } from "../../scripts/expo";

const output = createScratchFolder();

function readJson(pattern: RegExp) {
  return JSON.parse(
    readFileSync(
      listFiles(output.path).find((path) => pattern.test(path))!,
      "utf8",
    ),
  );
}

beforeAll(() =>
  runExpo([
    "export",
    "-p",
    "android",
    "-p",
    "ios",
    "--source-maps",
    "--no-bytecode",
    "--output-dir",
    output.path,
  ]),
);
afterAll(output.remove);

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  test("holds nothing of the project but client/ and assets/", () => {
    const { sections } = readJson(new RegExp(`${platform}.*\\.map$`));
    const sources: string[] = sections.flatMap(({ map }: any) => map.sources);
    const own = sources.filter((path) => path.startsWith("/") && !path.includes("node_modules"));
    expect(new Set(own.map((path) => path.split("/")[1]))).toEqual(new Set(["client", "assets"]));
  });

  test("has no font but the riwayat's, Amiri and Feather", () => {
    const assets: { ext: string }[] = readJson(/metadata\.json$/).fileMetadata[platform].assets;
    expect(assets.filter(({ ext }) => ext === "ttf")).toHaveLength(CATALOG.riwayat.length + 2);
  });
});
