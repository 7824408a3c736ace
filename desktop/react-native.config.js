// On macOS, CocoaPods autolinking reads the `ios` sections.
module.exports = {
  project: { ios: { sourceDir: 'macos' } },
  // Only Sentry's JavaScript is used, because native crash reports cannot be scrubbed.
  dependencies: { '@sentry/react-native': { platforms: { ios: null } } },
};
