import { BUILD_INPUTS, buildContent, describeMissing } from "./buildContent";
import { readManifest } from "./manifest";
import { runCommand } from "./runCommand";
import { SOURCE_FOLDERS } from "./sources";

runCommand(async () => {
  const { rebuilt, missing } = await buildContent({
    manifest: readManifest(),
    sourceFolders: SOURCE_FOLDERS,
    inputs: BUILD_INPUTS,
    outputFolder: "assets/generated",
  });
  if (missing.length > 0) console.log(describeMissing(missing));
  else if (rebuilt) console.log("Content built.");
});
