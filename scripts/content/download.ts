import { parseArgs } from "node:util";
import { downloadMissing } from "./downloadMissing";
import { listSources, readManifest } from "./manifest";
import { runCommand } from "../runCommand";
import { SOURCE_FOLDERS } from "./sources";

runCommand(async () => {
  // `npm run dev` passes --optional: the app runs without these files, so it hardly waits for them.
  const { optional } = parseArgs({ options: { optional: { type: "boolean" } } }).values;
  if (optional && process.env.EXPO_OFFLINE) return;

  const failures = await downloadMissing(listSources(readManifest()), {
    folders: SOURCE_FOLDERS,
    patienceMs: optional ? 3_000 : 30_000,
    report: console.log,
  });

  if (failures.length === 0) console.log("Every content file is here.");
  else if (optional)
    console.log(`Carrying on without ${failures.length} of them (${failures[0]}).`);
  else throw new Error(["Could not download:", ...failures].join("\n  "));
});
