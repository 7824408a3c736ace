import { mkdir, readdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import semver from 'semver';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createOutputDirectory,
  getPackageDirectory,
  listDependencies,
  readJson,
  readText,
  runCommand,
} from './support/repository';

const NITRO_LIBRARIES = ['react-native-mmkv', 'react-native-quick-crypto'];

const { packages } = await readJson('package-lock.json');
const dependencies = [...(await listDependencies('mobile')), ...(await listDependencies('ui'))];
const libraryNames = [...new Set(dependencies)].filter((name) => !name.startsWith('@sidehop/'));

/** Lists the entries of `rangeByName` that an installed package does not satisfy. */
function findVersionConflicts(rangeByName) {
  return Object.entries(rangeByName).filter(([name, range]) => {
    const version = packages[`node_modules/${name}`]?.version;
    return version !== undefined && !semver.satisfies(version, range);
  });
}

async function listPackageFiles(packageName, subdirectory, pattern) {
  const directory = path.join(getPackageDirectory(packageName), subdirectory);
  const files = await readdir(directory, { recursive: true });
  return files.filter((file) => pattern.test(file)).map((file) => path.join(directory, file));
}

/** Lists the first capture group of every match of `pattern` in `files`. */
async function findInFiles(files, pattern) {
  const texts = await Promise.all(files.map((file) => readText(file)));
  return [...texts.join('\n').matchAll(pattern)].map((match) => match[1]);
}

describe('the installed versions', () => {
  it.each(libraryNames)('satisfy the peer dependencies of %s', (name) => {
    const { peerDependencies = {} } = packages[`node_modules/${name}`];

    expect(findVersionConflicts(peerDependencies)).toEqual([]);
  });

  it('are those that the Expo SDK is tested with', async () => {
    const sdkRanges = await readJson(getPackageDirectory('expo'), 'bundledNativeModules.json');
    // The desktop hosts need later patch releases of these two.
    for (const name of ['react', 'react-native']) sdkRanges[name] = `~${sdkRanges[name]}`;

    const conflicts = findVersionConflicts(sdkRanges);

    expect(conflicts.filter(([name]) => libraryNames.includes(name))).toEqual([]);
  });

  it('give native-stack every value that it imports from react-native-screens', async () => {
    const files = await listPackageFiles('@react-navigation/native-stack', 'lib/module', /\.js$/);
    const importLists = await findInFiles(files, /import \{ (.+) \} from 'react-native-screens'/g);
    const importedNames = importLists.flatMap((list) => list.split(', '));
    const index = await readText(getPackageDirectory('react-native-screens'), 'src/index.tsx');

    expect(importedNames).toContain('ScreenStack');
    expect(index.split(/\W+/)).toEqual(expect.arrayContaining(importedNames));
  });
});

describe('the pinned react-native-nitro-modules', () => {
  let includeDirectory;

  /** Type-checks `sourceFiles` as one translation unit, against Nitro and React Native's JSI. */
  async function compileSources(sourceFiles) {
    const unitPath = path.join(includeDirectory, 'unit.cpp');
    await writeFile(unitPath, sourceFiles.map((file) => `#include "${file}"\n`).join(''));
    const reactCommon = path.join(getPackageDirectory('react-native'), 'ReactCommon');
    const includeFlags = [
      includeDirectory,
      path.join(includeDirectory, 'NitroModules'),
      path.join(reactCommon, 'jsi'),
      path.join(reactCommon, 'callinvoker'),
    ].map((directory) => `-I${directory}`);
    return runCommand('c++', ['-std=c++20', '-fsyntax-only', '-w', ...includeFlags, unitPath]);
  }

  beforeAll(async () => {
    // Gradle and CocoaPods publish Nitro's headers in one flat directory.
    includeDirectory = await createOutputDirectory();
    await mkdir(path.join(includeDirectory, 'NitroModules'));
    for (const header of await listPackageFiles('react-native-nitro-modules', 'cpp', /\.hpp$/)) {
      await symlink(header, path.join(includeDirectory, 'NitroModules', path.basename(header)));
    }
  });

  it("compiles against React Native's JSI", async () => {
    const sources = await listPackageFiles('react-native-nitro-modules', 'cpp/core', /\.cpp$/);

    await expect(compileSources(sources)).resolves.toBe('');
  });

  it.each(NITRO_LIBRARIES)('compiles the C++ that %s generated', async (name) => {
    const sources = await listPackageFiles(name, 'nitrogen/generated/shared', /\.cpp$/);

    await expect(compileSources(sources)).resolves.toBe('');
  });

  it('rejects C++ that calls a member that Nitro lacks', async () => {
    const sourcePath = path.join(includeDirectory, 'broken.cpp');
    await writeFile(
      sourcePath,
      `#include <NitroModules/HybridObject.hpp>
      void callMember(margelo::nitro::HybridObject& object) { object.missingMember(); }`,
    );

    await expect(compileSources([sourcePath])).rejects.toThrow('missingMember');
  });

  it.each(NITRO_LIBRARIES)(
    'has every header that the platform code of %s includes',
    async (name) => {
      const files = await listPackageFiles(name, 'nitrogen/generated', /\.(hpp|cpp|mm)$/);
      const includedNames = await findInFiles(files, /<NitroModules\/(.+?)>/g);
      const headers = await listPackageFiles('react-native-nitro-modules', '.', /\.hpp$/);

      expect(includedNames).toContain('HybridObjectRegistry.hpp');
      expect(headers.map((file) => path.basename(file))).toEqual(
        expect.arrayContaining(includedNames),
      );
    },
  );
});
