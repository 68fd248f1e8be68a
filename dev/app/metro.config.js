const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

// Lazy chunks outside the project root are answered with 404.
process.env.EXPO_NO_METRO_LAZY = "1";

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "../..")];

module.exports = config;
