import { existsSync } from 'node:fs';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';
import { describe, expect, it } from 'vitest';

import {
  getPackageDirectory,
  listDependencies,
  listSourceFiles,
  readJson,
  readText,
} from './support/repository';

const APP_DIRECTORY = 'desktop/windows/Sidehop';
const PACKAGE_DIRECTORY = 'desktop/windows/Sidehop.Package';

/** Resolves with a function that lists an attribute, or the text, of the elements with a name. */
async function readXml(...segments) {
  const parser = new DOMParser({ errorHandler: (level, message) => expect.fail(message) });
  const document = parser.parseFromString(await readText(...segments));
  return (elementName, attributeName) =>
    Array.from(document.getElementsByTagName(elementName), (element) =>
      (attributeName ? element.getAttribute(attributeName) : element.textContent).replaceAll(
        '\\',
        '/',
      ),
    ).filter(Boolean);
}

async function listRelativePaths(directory, pattern) {
  const files = await listSourceFiles(`${directory}/${pattern}`);
  return files.map((file) => path.posix.relative(directory, file)).sort();
}

const queryApp = await readXml(APP_DIRECTORY, 'Sidehop.vcxproj');
const queryPackage = await readXml(PACKAGE_DIRECTORY, 'Sidehop.Package.wapproj');
const queryManifest = await readXml(PACKAGE_DIRECTORY, 'Package.appxmanifest');
const queryAutolinking = await readXml(APP_DIRECTORY, 'AutolinkedNativeModules.g.targets');
const libraryPaths = queryAutolinking('ProjectReference', 'Include').map((reference) =>
  path.posix.join(APP_DIRECTORY, reference.replace('$(ProjectDir)', '')),
);

describe('the Windows projects', () => {
  it.each([
    { elementName: 'ClCompile', pattern: '*.cpp' },
    { elementName: 'ClInclude', pattern: '*.h' },
  ])('list exactly the $pattern files on disk', async ({ elementName, pattern }) => {
    expect(queryApp(elementName, 'Include').sort()).toEqual(
      await listRelativePaths(APP_DIRECTORY, pattern),
    );
  });

  it('package exactly the images on disk', async () => {
    expect(queryPackage('Content', 'Include').sort()).toEqual(
      await listRelativePaths(PACKAGE_DIRECTORY, '*.png'),
    );
  });

  it('import only property sheets that the installed react-native-windows has', () => {
    const sheetPaths = [...queryApp('Import', 'Project'), ...queryPackage('Import', 'Project')]
      .filter((reference) => reference.startsWith('$(ReactNativeWindowsDir)'))
      .map((reference) =>
        reference.replace(/^\$\(\w+\)/, getPackageDirectory('react-native-windows')),
      );

    expect(sheetPaths).not.toEqual([]);
    expect(sheetPaths.filter((sheetPath) => !existsSync(sheetPath))).toEqual([]);
  });

  it('link every dependency that has Windows code', async () => {
    const nativePackages = (await listDependencies('desktop')).filter((name) =>
      existsSync(path.join(getPackageDirectory(name), 'windows')),
    );

    expect(libraryPaths.map((libraryPath) => libraryPath.split('/')[1])).toEqual(nativePackages);
  });

  it.each(libraryPaths)("build %s in the solution, with the app's toolset", async (libraryPath) => {
    const queryLibrary = await readXml(libraryPath);
    const solution = await readText('desktop/windows/Sidehop.sln');

    expect(solution).toContain(`"${path.win32.join('../..', libraryPath)}"`);
    expect(queryLibrary('PlatformToolset')).toEqual(queryApp('PlatformToolset'));
  });
});

describe('the package manifest', () => {
  it('has the version of the root package', async () => {
    const { version } = await readJson('package.json');

    expect(queryManifest('Identity', 'Version')).toEqual([`${version}.0`]);
  });

  it('declares only network access and full trust', () => {
    expect(queryManifest('Capability', 'Name')).toEqual([
      'internetClient',
      'privateNetworkClientServer',
    ]);
    expect(queryManifest('rescap:Capability', 'Name')).toEqual(['runFullTrust']);
  });

  it('opens the firewall on no public network', () => {
    expect(queryManifest('desktop2:Rule', 'Profile')).toEqual([
      'domainAndPrivate',
      'domainAndPrivate',
    ]);
  });
});
