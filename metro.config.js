const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The Quran and the adhkar are assets read on demand, never part of the bundle.
config.resolver.assetExts.push("jsonl");

// A module runs when it is first used, so start-up skips the other tabs' code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
