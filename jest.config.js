const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** The name prefixes of packages that ship only ES modules, JSX or Flow, which Jest cannot load. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@notifee',
  '@sentry',
  '@shopify/flash-list',
  'birpc',
  'lucide-react-native',
  'mime',
  'nitro-core',
  'uuid',
];

const TRANSFORM_IGNORE_PATTERNS = [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`];

function createProject(platform, preset) {
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const babelTransform = [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/ui', '<rootDir>/mobile', '<rootDir>/test'],
    testMatch: [
      '<rootDir>/{ui,mobile}/**/*.test.{ts,tsx}',
      '<rootDir>/test/{ui,phone}/**/*.test.{ts,tsx}',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/ui/layoutMocks.ts'],
    transform: { [SCRIPT_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
  };
}

/** Resolves `react-native` to the host's own package, as the React Native CLI does for Metro. */
function createDesktopProject(platform) {
  const hostDirectory = `<rootDir>/node_modules/react-native-${platform}`;
  const babelTransform = ['babel-jest', { configFile: './desktop/babel.config.js' }];
  return {
    displayName: platform,
    roots: ['<rootDir>/test/desktop'],
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/test/desktop/resolver.cjs',
    moduleNameMapper: { '^react-native(|/.+)$': `${hostDirectory}$1` },
    testEnvironment: `${hostDirectory}/jest/react-native-env.js`,
    setupFiles: [
      `${hostDirectory}/jest/setup.js`,
      '<rootDir>/test/desktop/native/setup.ts',
      '<rootDir>/test/ui/layoutMocks.ts',
    ],
    transform: {
      [SCRIPT_PATTERN]: babelTransform,
      '\\.png$': `${hostDirectory}/jest/assetFileTransformer.js`,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
  };
}

module.exports = {
  projects: [
    createProject('ios', getIOSPreset()),
    createProject('android', getAndroidPreset()),
    createDesktopProject('windows'),
    createDesktopProject('macos'),
  ],
  // The first test of a file also pays for transforming the modules that React Native loads lazily.
  testTimeout: 120_000,
};
