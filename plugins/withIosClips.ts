import { copyFileSync } from "node:fs";
import { basename, join } from "node:path";
import { IOSConfig, withXcodeProject, type ConfigPlugin } from "expo/config-plugins";

/** Adds sounds to the iOS app alone. expo-notifications' own option would ship them on Android too. */
export const withIosClips: ConfigPlugin<string[]> = (config, clips) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot } = mod.modRequest;
    const sourceRoot = IOSConfig.Paths.getSourceRoot(projectRoot);
    const groupName = basename(sourceRoot);
    for (const clip of clips) {
      copyFileSync(join(projectRoot, clip), join(sourceRoot, basename(clip)));
      const filepath = `${groupName}/${basename(clip)}`;
      if (mod.modResults.hasFile(filepath)) continue;
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName,
        isBuildFile: true,
        project: mod.modResults,
      });
    }
    return mod;
  });
