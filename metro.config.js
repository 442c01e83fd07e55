const { getDefaultConfig } = require("expo/metro-config");

// Tree shaking, which Expo switches on only through the environment. See docs/performance.md.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= "1";
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= "1";

const config = getDefaultConfig(__dirname);

// The Quran and the adhkar are assets read on demand, never part of the bundle.
config.resolver.assetExts.push("jsonl");

// A module runs when it is first used, so start-up skips the other tabs' code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
