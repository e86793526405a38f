const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The app's source is outside this Expo root; Metro detects edits only in watched directories.
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
