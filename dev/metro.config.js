/* global __dirname */
// Metro's dev server needs Promise.withResolvers, which Node 20 lacks.
require("core-js/actual/promise/with-resolvers");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const app = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// In a browser, SQLite is WebAssembly.
config.resolver.assetExts = [...app.resolver.assetExts, "wasm"];
config.transformer.getTransformOptions = app.transformer.getTransformOptions;

module.exports = config;
