import { constants } from 'node:fs';
import { access } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { REPOSITORY_DIRECTORY } from '@sidehop/dev/repositoryDirectory';
import { describe, expect, it } from 'vitest';
import xcode from 'xcode';

import { readDesktopConfig } from './support/desktopCli';
import { listSourceFiles, readJson, readText, runCommand } from './support/repository';

const PROJECT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'desktop/macos');

const projectPath = path.join(PROJECT_DIRECTORY, 'Sidehop.xcodeproj/project.pbxproj');
const { objects } = xcode.project(projectPath).parseSync().hash.project;

/** The parser also lists each object's comment, as a string. */
function listObjects(type) {
  return Object.values(objects[type]).filter((object) => typeof object === 'object');
}

async function listFileNames(...patterns) {
  const files = await listSourceFiles(...patterns.map((pattern) => `desktop/macos/${pattern}`));
  return files.map((file) => path.basename(file)).sort();
}

describe('the Xcode project', () => {
  // The phases that CocoaPods adds refer to scripts in Pods/, which exists only on a Mac.
  const scriptPaths = listObjects('PBXShellScriptBuildPhase')
    .filter(({ name }) => !name.includes('[CP]'))
    .flatMap(({ shellScript }) => shellScript.match(/[\w./-]+\.sh\b/g));

  it('compiles exactly the source files on disk', async () => {
    const [{ files }] = listObjects('PBXSourcesBuildPhase');
    const fileNames = files.map(
      ({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
    );

    expect(fileNames.sort()).toEqual(await listFileNames('*.m', '*.mm'));
  });

  it.each([...new Set(scriptPaths)])('runs %s, a valid executable script', async (scriptPath) => {
    const absolutePath = path.join(PROJECT_DIRECTORY, scriptPath);

    await expect(access(absolutePath, constants.X_OK)).resolves.toBeUndefined();
    await expect(runCommand('bash', ['-n', absolutePath])).resolves.toBe('');
  });

  it('has an image for every size of the app icon', async () => {
    const { images } = await readJson(
      PROJECT_DIRECTORY,
      'Sidehop/Assets.xcassets/AppIcon.appiconset/Contents.json',
    );
    const fileNames = new Set(images.map(({ filename }) => filename));

    expect([...fileNames].sort()).toEqual(await listFileNames('*.png'));
  });
});

describe('Info.plist', async () => {
  const info = plist.parse(await readText(PROJECT_DIRECTORY, 'Sidehop/Info.plist'));

  it('explains local network access in the words of the iOS app', async () => {
    const { infoPlist } = (await readJson('mobile/app.json')).expo.ios;

    expect(info.NSLocalNetworkUsageDescription).toBe(infoPlist.NSLocalNetworkUsageDescription);
  });

  it('allows unencrypted connections only to local addresses', () => {
    expect(info.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });
});

describe('CocoaPods autolinking', async () => {
  const { project, dependencies } = await readDesktopConfig();

  it('finds the macOS project', () => {
    expect(project.ios.sourceDir).toBe(PROJECT_DIRECTORY);
    expect(project.macos.sourceDir).toBe(PROJECT_DIRECTORY);
  });

  it('links only the libraries of the shared interface', () => {
    const linkedPackages = Object.values(dependencies).filter(({ platforms }) => platforms.ios);

    expect(linkedPackages.map(({ name }) => name)).toEqual([
      'react-native-reanimated',
      'react-native-safe-area-context',
      'react-native-svg',
      'react-native-worklets',
    ]);
  });
});
