import { Asset } from "expo-asset";
import { loadAsync } from "expo-font";
import type { BundledAssets } from "@/types/assets";
import { ASSET_MODULES } from "../../assets/generated/modules";

function assetModule(path: string): number {
  const module = ASSET_MODULES[path];
  if (module === undefined) throw new Error(`${path} is not in this build`);
  return module;
}

export function createAssets(readUri: (uri: string) => Promise<string>): BundledAssets {
  return {
    async readText(path) {
      // In a release this copies from the app's own package. Nothing is fetched.
      const asset = await Asset.fromModule(assetModule(path)).downloadAsync();
      return readUri(asset.localUri ?? asset.uri);
    },
    loadFont: async (family, path) => loadAsync(family, assetModule(path)),
  };
}
