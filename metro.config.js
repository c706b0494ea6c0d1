const { getDefaultConfig } = require('expo/metro-config');

// Settings are compiled into the bundle, and Metro's cache would otherwise keep the old ones.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

module.exports = { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(settings.sort()) };
