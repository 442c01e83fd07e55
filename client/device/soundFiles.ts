import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { Sound } from "@/types/catalog";

// Sounds are native resources (see app.config.ts), so alerts and previews share one copy of each.

function fileName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** iOS plays its default tone in place of anything over 30 seconds. */
export function alertSoundName({ file, clipFile }: Sound): string {
  return fileName(Platform.OS === "ios" ? clipFile : file);
}

export function soundUri({ file }: Sound): string {
  const name = fileName(file);
  // On Android, expo-audio takes an address with no scheme as the name of a raw resource.
  return Platform.OS === "ios" ? new File(Paths.bundle, name).uri : name.replace(/\.\w+$/, "");
}
