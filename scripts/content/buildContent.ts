import { readFileSync, statSync } from "node:fs";
import { listSources, readManifest, type Manifest, type Source } from "./manifest";
import { isUpToDate, listFiles, writeOutput } from "./output";
import { readSources, sha256, SOURCE_FOLDERS } from "./sources";

/** The project's files that shape the output. The lock file stands for the content packages. */
const BUILD_INPUTS = [
  "package-lock.json",
  "scripts/content",
  "client/data/adhkar",
  "client/data/quranPaths.ts",
  "client/domain/quran/fold.ts",
  "client/types/adhkar.ts",
  "client/types/language.ts",
];

export interface BuildOptions {
  manifest: Manifest;
  sourceFolders: readonly string[];
  inputs: readonly string[];
  outputFolder: string;
}

export interface BuildResult {
  rebuilt: boolean;
  missing: Source[];
}

export function projectBuild(): BuildOptions {
  return {
    manifest: readManifest(),
    sourceFolders: SOURCE_FOLDERS,
    inputs: BUILD_INPUTS,
    outputFolder: "assets/generated",
  };
}

export async function buildContent(options: BuildOptions): Promise<BuildResult> {
  const { manifest, sourceFolders, inputs, outputFolder } = options;
  const sources = listSources(manifest);
  const found = readSources(sources, sourceFolders);
  const missing = sources.filter(({ file }) => !found.has(file));

  const fingerprint = sha256(JSON.stringify([manifest, missing, checksumsOf(inputs)]));
  if (isUpToDate(outputFolder, fingerprint)) return { rebuilt: false, missing };

  // Loaded late, so that a build with nothing to do skips the decoder and the text libraries.
  const { generateFiles } = await import("./generateFiles");
  writeOutput(outputFolder, await generateFiles(manifest, found), fingerprint);
  return { rebuilt: true, missing };
}

export function describeMissing(missing: readonly Source[]): string {
  const files = missing.map(({ file }) => file).join(", ");
  const byHand = missing.filter(({ url }) => !url).map(({ file }) => file);
  const steps = [
    byHand.length < missing.length && "run `npm run content:download`",
    byHand.length > 0 && `copy ${byHand.join(", ")} into content/`,
  ];
  return `Content built without ${files}: ${steps.filter(Boolean).join(" and ")}.`;
}

function checksumsOf(inputs: readonly string[]): string[] {
  return inputs
    .flatMap((input) => (statSync(input).isDirectory() ? listFiles(input) : input))
    .filter((path) => !path.includes("__tests__"))
    .map((path) => sha256(readFileSync(path)));
}
