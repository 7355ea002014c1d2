const { getDefaultConfig } = require("expo/metro-config");

const { version } = require("./package.json");

// The web build inlines the app's version into expo-constants, whose transform Metro caches.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: version };
