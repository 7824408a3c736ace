import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createRemoteClient } from '../sidecar/remoteClient';
import { spawnStandInSidecar } from '../sidecar/spawnSidecar';
import { readBundleContents } from './support/bundleContents';
import { buildDesktopBundle } from './support/desktopCli';
import { createOutputDirectory, listDependencies, readText } from './support/repository';
import { runWindowsBundle } from './support/simulatedWindowsHost';

/** Packages for the engine, Node, the browser preview and the tests. */
const FORBIDDEN_PACKAGE_PATTERN =
  /^(node-forge|http-parser-js|ws|@napi-rs\/.+|react-dom|react-native-web|react-test-renderer|@testing-library\/.+|jest.*|vitest|fast-check)$/;
const POLL_OPTIONS = { timeout: 60_000 };

const bundlePaths = {};

async function listPhoneOnlyPackages() {
  const portablePackages = await Promise.all(['core', 'ui', 'desktop'].map(listDependencies));
  const phonePackages = await listDependencies('mobile');
  return phonePackages.filter((name) => !portablePackages.flat().includes(name));
}

beforeAll(async () => {
  bundlePaths.windows = await buildDesktopBundle('windows');
  bundlePaths.macos = await buildDesktopBundle('macos');
});

describe.each(['windows', 'macos'])('the %s release bundle', (platform) => {
  let contents;

  beforeAll(async () => {
    contents = await readBundleContents(`${bundlePaths[platform]}.map`);
  });

  it("holds only its own host's React Native", () => {
    const pattern = /^react-native(-windows|-macos)?$/;

    expect(contents.packageNames.filter((name) => pattern.test(name))).toEqual([
      `react-native-${platform}`,
    ]);
  });

  it('holds no phone-only library', async () => {
    const phoneOnlyPackages = await listPhoneOnlyPackages();

    expect(phoneOnlyPackages).toContain('react-native-screens');
    expect(contents.packageNames.filter((name) => phoneOnlyPackages.includes(name))).toEqual([]);
  });

  it('holds no engine, Node, browser or test package', () => {
    expect(contents.packageNames.filter((name) => FORBIDDEN_PACKAGE_PATTERN.test(name))).toEqual(
      [],
    );
  });

  it('holds only the workspaces that ship on a computer', () => {
    expect(contents.workspaces).toEqual(['core', 'desktop', 'sidecar', 'ui']);
  });

  it('holds no test file', () => {
    expect(contents.workspaceFiles.filter((file) => file.includes('.test.'))).toEqual([]);
  });
});

it('starts the Windows bundle, and animates the radar without an error', async () => {
  const sidecar = await spawnStandInSidecar(await createOutputDirectory(), 'windows');
  onTestFinished(sidecar.close);
  await createRemoteClient(async () => sidecar.endpoint).remoteEngine.completeWelcome();

  const host = runWindowsBundle(await readText(bundlePaths.windows), sidecar.endpoint);

  await expect
    .poll(() => host.errors[0] ?? host.getText(), POLL_OPTIONS)
    .toContain('Looking for devices');
  await expect.poll(() => host.directUpdateCount, POLL_OPTIONS).toBeGreaterThan(30);
  expect(host.errors).toEqual([]);
  expect([...host.viewNames].filter((name) => !/^(RCT|RNSVG)/.test(name))).toEqual([]);
});
