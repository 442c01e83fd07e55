import { spawn } from "node:child_process";
import { setTimeout } from "node:timers/promises";

/** Not the usual port, so that the tests can run beside `npm run dev`. */
const PORT = "18081";
export const PREVIEW_URL = `http://localhost:${PORT}`;

/** Starts the app with the README's own command, and waits for its first bundle. */
export default async function serve() {
  const server = spawn("npm", ["run", "dev"], {
    detached: true,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      NODE_ENV: "development",
      PORT,
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  });

  let page: Response | undefined;
  while (!page?.ok) {
    if (server.exitCode !== null) throw new Error("`npm run dev` stopped");
    await setTimeout(500);
    page = await fetch(PREVIEW_URL).catch(() => undefined);
  }
  const [, bundle] = /<script src="([^"]+)"/.exec(await page.text())!;
  await (await fetch(PREVIEW_URL + bundle.replaceAll("&amp;", "&"))).arrayBuffer();

  // As Ctrl-C does.
  return () => void process.kill(-server.pid!, "SIGINT");
}
