import { join } from "node:path";
import axios from "axios";
import { writeAtomically } from "../writeAtomically";
import type { Source } from "./manifest";
import { messageOf } from "../runCommand";
import { locate, sha256 } from "./sources";

const MEGABYTE = 1_000_000;
const MAX_FILE_BYTES = 50 * MEGABYTE;

export interface DownloadOptions {
  /** Where to look for each file. Missing ones are saved in the first. */
  folders: readonly [string, ...string[]];
  /** How long to wait for a server's first sign of life. */
  patienceMs: number;
  /** How long a server that has answered may then stay silent. */
  stallMs?: number;
  report(line: string): void;
}

/** Fetches the missing files side by side, and returns a line for each that failed. */
export async function downloadMissing(
  sources: readonly Source[],
  { folders, patienceMs, stallMs = 30_000, report }: DownloadOptions,
): Promise<string[]> {
  const [folder] = folders;
  const missing = sources.filter((source) => !locate(source, folders));
  if (missing.length > 0)
    report(`Downloading ${missing.length} of ${sources.length} content files…`);
  let done = 0;
  // Each server is tried once, since name look-ups that hang queue up and can't be cancelled.
  const servers = new Map<string, Promise<boolean>>();

  async function download({ file, url, sha256: checksum }: Source): Promise<void> {
    if (!url) throw new Error(`it has no address, so copy it into ${folder}/`);
    const { host } = new URL(url);
    if (!servers.has(host)) servers.set(host, answers(url, patienceMs));
    if (!(await servers.get(host))) throw new Error(`${host} does not answer`);
    const bytes = await fetchBytes(url, stallMs);
    if (sha256(bytes) !== checksum) throw new Error("its checksum is not the manifest's");
    await writeAtomically(join(folder, file), bytes);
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

async function answers(url: string, patienceMs: number): Promise<boolean> {
  try {
    await axios.head(url, { timeout: patienceMs, validateStatus: () => true });
    return true;
  } catch {
    return false;
  }
}

/** On Node, axios's timeout counts only silence, so a slow download may take as long as it needs. */
async function fetchBytes(url: string, stallMs: number): Promise<Buffer> {
  const response = await axios.get<Buffer>(url, {
    responseType: "arraybuffer",
    timeout: stallMs,
    maxContentLength: MAX_FILE_BYTES,
  });
  return response.data;
}
