import { readFileSync } from "node:fs";
import { join } from "node:path";
import { loadProjectEnv } from "@expo/env";
import type { Catalog } from "@/types/catalog";
import { buildContent, projectBuild } from "../content/buildContent";
import { runCommand } from "../runCommand";
import { parseJson } from "../content/sources";
import { findProblems } from "./findProblems";

runCommand(async () => {
  loadProjectEnv(process.cwd(), { mode: "production", silent: true });

  // Building first means that the catalog is what a release would bundle now.
  const build = projectBuild();
  await buildContent(build);
  const catalog = parseJson<Catalog>(readFileSync(join(build.outputFolder, "catalog.json")));

  const problems = findProblems(process.env, catalog, build.manifest);
  if (problems.length > 0) throw new Error(["Not ready for release:", ...problems].join("\n- "));
  console.log("Ready for release.");
});
