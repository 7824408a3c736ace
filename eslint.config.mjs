import { builtinModules } from 'node:module';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const WORKSPACES = ['core', 'ui', 'mobile', 'desktop', 'sidecar', 'dev', 'test', 'bench'];

/** The libraries that work on Android, iOS, Windows and macOS. */
const PORTABLE_UI_LIBRARIES = [
  '@react-navigation/(native|bottom-tabs|stack)',
  '@shopify/flash-list',
  '@sidehop/core',
  'dayjs(/.+)?',
  'lucide-react-native(/.+)?',
  'react',
  'react-native(-reanimated|-worklets|-safe-area-context|-svg)?',
  'zustand(/.+)?',
];
const CORE_LIBRARIES = ['buffer', 'http-parser-js', 'mime(/.+)?', 'node-forge', 'uuid', 'zod'];

const nodeModulePattern = {
  regex: `^(node:.+|${builtinModules.filter((name) => name !== 'buffer').join('|')})$`,
  message: 'This code runs on Hermes, which has no Node modules.',
};

function allowOnlyLibraries(libraries) {
  return {
    regex: `^(?!\\.|(${libraries.join('|')})$)`,
    message: 'This library is not known to work on every platform that runs this workspace.',
  };
}

function restrictImports({ workspace, dependencies, ignores = [], patterns = [], paths = [] }) {
  const otherWorkspaces = WORKSPACES.filter((name) => name !== workspace);
  const forbiddenWorkspaces = otherWorkspaces.filter((name) => !dependencies.includes(name));
  const directionPattern = {
    regex: `^(@sidehop/(${forbiddenWorkspaces.join('|')})|(\\.\\./)+(${otherWorkspaces.join('|')}))(/|$)`,
    message: `${workspace} may import only these workspaces, by package name: [${dependencies}].`,
  };
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: [...TEST_FILES, ...ignores],
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [directionPattern, ...patterns] }],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.preview/', 'mobile/android/', 'mobile/ios/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    // `tsc` checks imports, and these rules parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.ts'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports({
    workspace: 'core',
    dependencies: [],
    patterns: [allowOnlyLibraries(CORE_LIBRARIES)],
  }),
  restrictImports({
    workspace: 'ui',
    dependencies: ['core'],
    patterns: [allowOnlyLibraries(PORTABLE_UI_LIBRARIES)],
    paths: [{ name: 'react-native', importNames: ['Modal'], message: 'macOS has no Modal.' }],
  }),
  restrictImports({
    workspace: 'mobile',
    dependencies: ['core', 'ui'],
    ignores: ['mobile/{plugins,scripts}/**', 'mobile/*.config.ts'],
    patterns: [nodeModulePattern],
  }),
  restrictImports({
    workspace: 'desktop',
    dependencies: ['core', 'ui', 'sidecar'],
    ignores: ['desktop/scripts/**'],
    patterns: [nodeModulePattern],
  }),
  restrictImports({ workspace: 'sidecar', dependencies: ['core'] }),
  restrictImports({ workspace: 'dev', dependencies: ['core', 'ui', 'sidecar'] }),
  {
    files: ['core/**/*.ts'],
    ignores: [...TEST_FILES, 'core/support/systemClock.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'process', 'crypto', 'fetch', 'URL', 'URLSearchParams', 'TextDecoder'].map(
          (name) => ({ name, message: 'Hermes lacks this global, or implements it differently.' }),
        ),
        ...['setTimeout', 'setInterval', 'setImmediate', 'performance'].map((name) => ({
          name,
          message: 'Use the injected Clock.',
        })),
      ],
    },
  },
);
