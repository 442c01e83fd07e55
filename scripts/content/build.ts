import { buildContent, describeMissing, projectBuild } from "./buildContent";
import { runCommand } from "../runCommand";

runCommand(async () => {
  const { rebuilt, missing } = await buildContent(projectBuild());
  if (missing.length > 0) console.log(describeMissing(missing));
  else if (rebuilt) console.log("Content built.");
});
