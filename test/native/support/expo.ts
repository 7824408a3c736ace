import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@sidehop/dev/repositoryDirectory';

import {
  createOutputDirectory,
  getPackageDirectory,
  listSourceFiles,
  runCommand,
} from './repository';

const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');

/** No setting of the developer's shell or .env files reaches a check. */
const EXPO_ENVIRONMENT = {
  CI: '1',
  NODE_ENV: 'production',
  EXPO_OFFLINE: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_SENTRY_DSN: '',
  SIDEHOP_IOS_BUNDLE_ID: '',
  SIDEHOP_IOS_MULTICAST: '',
};

function runExpoProgram(programName, args, { cwd = MOBILE_DIRECTORY, env = {} } = {}) {
  const programPath = path.join(getPackageDirectory('expo'), 'bin', programName);
  const options = { cwd, env: { ...EXPO_ENVIRONMENT, ...env } };
  return runCommand(process.execPath, [programPath, ...args], options);
}

/** Resolves with the directory that holds the release bundles and their source maps. */
export async function exportBundles(extraArgs) {
  const outputDirectory = await createOutputDirectory();
  const args = ['export', '--source-maps', '--output-dir', outputDirectory, ...extraArgs];
  await runExpoProgram('cli', args);
  return outputDirectory;
}

/** Bundles as Gradle does for a release on Windows, where `--entry-file` is relative to mobile/. */
export async function embedAndroidBundle() {
  const bundlePath = path.join(await createOutputDirectory(), 'index.android.bundle');
  const options = '--platform android --dev false --minify false --entry-file index.ts'.split(' ');
  await runExpoProgram('cli', ['export:embed', ...options, '--bundle-output', bundlePath]);
  return bundlePath;
}

/**
 * Runs `expo prebuild` in a copy of the app, so that a developer's own android/ and ios/ stay as
 * they are. The copy is a Git repository with the original files in its index. Resolves with
 * the copy's mobile/ directory.
 */
export async function prebuildApp(platform, env = {}) {
  const copyDirectory = await createOutputDirectory();
  for (const file of await listSourceFiles('.gitignore', 'package.json', 'mobile')) {
    await cp(path.join(REPOSITORY_DIRECTORY, file), path.join(copyDirectory, file));
  }
  await runCommand('git', ['init'], { cwd: copyDirectory });
  await runCommand('git', ['add', '.'], { cwd: copyDirectory });
  await symlink(getPackageDirectory(''), path.join(copyDirectory, 'node_modules'), 'junction');
  const cwd = path.join(copyDirectory, 'mobile');
  await runExpoProgram('cli', ['prebuild', '--no-install', '--platform', platform], { cwd, env });
  return cwd;
}

export async function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(await runExpoProgram('autolinking', args));
}

/** Lists the native modules that Gradle or CocoaPods would build, as `{ name, sourceDirectory }`. */
export async function listLinkedModules(platform) {
  const [{ dependencies }, { modules }] = await Promise.all([
    runAutolinking('react-native-config', platform),
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  const reactNativeModules = Object.values(dependencies).map(({ name, root, platforms }) => ({
    name,
    sourceDirectory: platforms[platform].sourceDir ?? root,
  }));
  const expoModules = modules.map(({ packageName, projects, pods }) => ({
    name: packageName,
    sourceDirectory: projects?.[0].sourceDir ?? pods[0].podspecDir,
  }));
  // `expo` is in both lists: it is the React Native module that hosts the Expo modules.
  return [...reactNativeModules.filter(({ name }) => name !== 'expo'), ...expoModules];
}
