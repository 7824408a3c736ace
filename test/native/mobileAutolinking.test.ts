import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { listLinkedModules, runAutolinking } from './support/expo';
import { getPackageDirectory, listDependencies } from './support/repository';

/** The local module, and the modules that Expo's own packages depend on. */
const UNDECLARED_MODULES = [
  'sidehop-native',
  'expo-font',
  'expo-image-loader',
  'expo-modules-core',
];

function hasNativeCode(packageName, platform) {
  const directory = getPackageDirectory(packageName);
  const hasPodspec = readdirSync(directory).some((name) => name.endsWith('.podspec'));
  return existsSync(path.join(directory, platform)) || (platform === 'ios' && hasPodspec);
}

describe.each(['android', 'ios'])('autolinking on %s', (platform) => {
  let linkedNames;

  beforeAll(async () => {
    linkedNames = (await listLinkedModules(platform)).map(({ name }) => name).sort();
  });

  it("links each of the app's native modules once, and none of another workspace", async () => {
    const libraries = (await listDependencies('mobile')).filter((name) => name !== 'react-native');
    const nativeLibraries = libraries.filter((name) => hasNativeCode(name, platform));

    expect(linkedNames).toEqual([...nativeLibraries, ...UNDECLARED_MODULES].sort());
  });

  it('finds no native module installed in two versions', async () => {
    const { duplicates } = await runAutolinking('verify', platform);

    expect(duplicates).toEqual([]);
  });
});
