// Metro's dev server needs Promise.withResolvers, which Node 20 lacks.
require("core-js/actual/promise/with-resolvers");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Tree shaking loses the worker that SQLite runs in on a browser.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH = "0";
process.env.EXPO_UNSTABLE_TREE_SHAKING = "0";
const app = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// In a browser, SQLite is WebAssembly.
config.resolver.assetExts = [...app.resolver.assetExts, "wasm"];
config.transformer.getTransformOptions = app.transformer.getTransformOptions;

module.exports = config;
