const { getDefaultConfig } = require('expo/metro-config');

// Expo's defaults watch the npm workspaces and resolve the hoisted node_modules.
module.exports = getDefaultConfig(__dirname);
