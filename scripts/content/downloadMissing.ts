import { mkdir, rename, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import axios from "axios";
import type { Source } from "./manifest";
import { messageOf } from "./runCommand";
import { locate, sha256 } from "./sources";

const MEGABYTE = 1_000_000;
const MAX_FILE_BYTES = 50 * MEGABYTE;

export interface DownloadOptions {
  /** Where to look for each file. Missing ones are saved in the first. */
  folders: readonly [string, ...string[]];
  /** How long a server may stay silent. */
  patienceMs: number;
  report(line: string): void;
}

/** Fetches the missing files side by side, and returns a line for each that failed. */
export async function downloadMissing(
  sources: readonly Source[],
  { folders, patienceMs, report }: DownloadOptions,
): Promise<string[]> {
  const [folder] = folders;
  const missing = sources.filter((source) => !locate(source, folders));
  if (missing.length > 0)
    report(`Downloading ${missing.length} of ${sources.length} content files…`);
  let done = 0;

  async function download({ file, url, sha256: checksum }: Source): Promise<void> {
    if (!url) throw new Error(`it has no address, so copy it into ${folder}/`);
    const bytes = await fetchBytes(url, patienceMs);
    if (sha256(bytes) !== checksum) throw new Error("its checksum is not the manifest's");
    await save(join(folder, file), bytes);
    done += 1;
    report(`[${done}/${missing.length}] ${file} (${(bytes.length / MEGABYTE).toFixed(1)} MB)`);
  }

  const failures = await Promise.all(
    missing.map((source) =>
      download(source).then(
        () => [],
        (error: unknown) => [`${source.file}: ${messageOf(error)}`],
      ),
    ),
  );
  return failures.flat();
}

async function fetchBytes(url: string, patienceMs: number): Promise<Buffer> {
  const response = await axios.get<Buffer>(url, {
    responseType: "arraybuffer",
    timeout: patienceMs,
    maxContentLength: MAX_FILE_BYTES,
  });
  return response.data;
}

/** Under another name first, so that a killed download leaves no half file for the build. */
async function save(path: string, bytes: Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.part`, bytes);
  await rename(`${path}.part`, path);
}
