import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname } from "node:path";

/** A run that is cut short leaves the old file whole. */
export async function writeAtomically(path: string, contents: string | Buffer): Promise<void> {
  const draft = `${path}.part`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, contents, { flush: true });
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}
