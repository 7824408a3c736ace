const path = require('node:path');
const { pathToFileURL } = require('node:url');

const { version } = require('../package.json');

const CRASH_DATA_DECLARATION = {
  NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
};

/** The stores need an integer that increases with every release: 1.2.3 gives 1002003. */
function getBuildNumber() {
  const [major, minor, patch] = version.split('.').map((part) => Number.parseInt(part, 10));
  return major * 1_000_000 + minor * 1_000 + patch;
}

/**
 * Notifee ships its Android core as a Maven repository inside its npm package. It registers that
 * repository too late for `expo run:android`, which configures Gradle projects on demand.
 */
function getNotifeeRepositoryUrl() {
  const packageDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));
  return pathToFileURL(path.join(packageDirectory, 'android', 'libs')).href;
}

/** Adds to app.json what depends on the version, the build flags or the install location. */
module.exports = ({ config }) => ({
  ...config,
  version,
  android: { ...config.android, versionCode: getBuildNumber() },
  ios: {
    ...config.ios,
    buildNumber: String(getBuildNumber()),
    bundleIdentifier: process.env.SIDEHOP_IOS_BUNDLE_ID || config.ios.bundleIdentifier,
    // Apple grants this entitlement on request, and signing fails for a team that lacks it.
    entitlements:
      process.env.SIDEHOP_IOS_MULTICAST === '0'
        ? {}
        : { 'com.apple.developer.networking.multicast': true },
    privacyManifests: {
      ...config.ios.privacyManifests,
      NSPrivacyCollectedDataTypes: process.env.EXPO_PUBLIC_SENTRY_DSN
        ? [CRASH_DATA_DECLARATION]
        : [],
    },
  },
  plugins: [
    ...config.plugins,
    [
      'expo-build-properties',
      {
        // From API 29, MediaStore writes to Download without a storage permission.
        android: { minSdkVersion: 29, extraMavenRepos: [getNotifeeRepositoryUrl()] },
        ios: { deploymentTarget: '16.4' },
      },
    ],
  ],
});
