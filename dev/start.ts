import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { runCommand } from "../scripts/runCommand";
import { EXPO_CLI, EXPO_OFFLINE } from "../scripts/expo";
import { createMediaHandler } from "./media/mediaHandler";

runCommand(async () => {
  const port = process.env.PORT ?? "8081";
  // On every interface, like Metro, so that a phone on the same network reaches it.
  const media = createServer(createMediaHandler()).listen(Number(port) + 1);
  await once(media, "listening");
  const mediaPort = String((media.address() as AddressInfo).port);

  console.log(`Browser preview: http://localhost:${port} (F2 opens the dev panel)`);
  console.log(`Sample media:    http://localhost:${mediaPort}/calendar.json`);
  const metro = spawn(
    process.execPath,
    [EXPO_CLI, "start", "dev", "--port", port, ...process.argv.slice(2)],
    {
      stdio: "inherit",
      env: {
        ...EXPO_OFFLINE,
        ...process.env,
        EXPO_PUBLIC_MEDIA_PORT: mediaPort,
      },
    },
  );

  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => metro.kill());
  metro.on("exit", (code) => process.exit(code ?? 0));
});
