import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

const DATABASE = '<include domain="file" path="SQLite" />';

const RULES = {
  // Up to Android 11.
  backup_rules: `<full-backup-content>${DATABASE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${DATABASE}</cloud-backup>
  <device-transfer>${DATABASE}</device-transfer>
</data-extraction-rules>`,
};

/** Backs up the user's database and nothing else: past 25 MB, Android would back up nothing. */
export const withDatabaseBackup: ConfigPlugin = (config) => {
  const withRules = withDangerousMod(config, [
    "android",
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      mkdirSync(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) {
        writeFileSync(
          join(folder, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
        );
      }
      return mod;
    },
  ]);

  return withAndroidManifest(withRules, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return mod;
  });
};
