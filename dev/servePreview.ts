import { readFileSync } from "node:fs";
import { extname, relative } from "node:path";
import { listFiles } from "../scripts/content/output";
import { createScratchFolder, runExpo } from "../scripts/expo";
import { serveOnLoopback, type Loopback } from "../test/support/loopback";
import { createMediaHandler, sendFile } from "./media/mediaHandler";

const TYPES: Record<string, string> = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
  ".wasm": "application/wasm",
};

/** The year that scripts and tests set the preview's clock to. */
const SAMPLE_YEAR = 2027;

/** Serves an optimised build of the browser preview, with the sample media beside it. */
export async function servePreview(): Promise<Loopback> {
  const folder = createScratchFolder();
  runExpo(["export", "--platform", "web", "--output-dir", folder.path], "dev");
  const files = new Map(
    listFiles(folder.path).map((path) => [
      `/${relative(folder.path, path).replaceAll("\\", "/")}`,
      readFileSync(path),
    ]),
  );
  folder.remove();

  const media = createMediaHandler(SAMPLE_YEAR);
  return serveOnLoopback((request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    const path = pathname === "/" ? "/index.html" : decodeURIComponent(pathname);
    const file = files.get(path);
    if (file) sendFile(request, response, TYPES[extname(path)] ?? "application/octet-stream", file);
    else media(request, response);
  });
}
