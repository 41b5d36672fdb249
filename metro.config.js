const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release bundle inlines these values, but Metro's cache key does not cover them.
config.cacheVersion = JSON.stringify([
  config.cacheVersion,
  process.env.EXPO_PUBLIC_BACKEND_URL,
  process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME,
]);

module.exports = config;
