import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { readBundleContents } from './support/bundleContents';
import { embedAndroidBundle, exportBundles } from './support/expo';
import { readJson, readText } from './support/repository';

/** Packages for Node, the browser preview, the desktop hosts and the tests. */
const FORBIDDEN_PACKAGE_PATTERN =
  /^(ws|birpc|@napi-rs\/.+|react-dom|react-native-(web|windows|macos)|react-test-renderer|@testing-library\/.+|jest.*|vitest|fast-check)$/;

// React Native ships the Hermes compiler for Linux only as an x86-64 program.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await exportBundles(hasHermesCompiler ? [] : ['--no-bytecode']);
});

describe.each(['android', 'ios'])('the %s release bundle', (platform) => {
  let bundlePath;
  let contents;

  beforeAll(async () => {
    const { fileMetadata } = await readJson(outputDirectory, 'metadata.json');
    bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    contents = await readBundleContents(`${bundlePath}.map`);
  });

  it('is compiled to Hermes bytecode where the compiler runs', () => {
    expect(path.extname(bundlePath)).toBe(hasHermesCompiler ? '.hbc' : '.js');
  });

  it('holds only the workspaces that ship on a phone', () => {
    expect(contents.workspaces).toEqual(['core', 'mobile', 'ui']);
  });

  it('holds no test file', () => {
    expect(contents.workspaceFiles.filter((file) => file.includes('.test.'))).toEqual([]);
  });

  it('holds no Node, browser, desktop or test package', () => {
    expect(contents.packageNames.filter((name) => FORBIDDEN_PACKAGE_PATTERN.test(name))).toEqual(
      [],
    );
  });

  it.each(['react-native-tcp-socket', 'react-native-udp', 'react-native-quick-crypto'])(
    'holds the real %s',
    (packageName) => {
      expect(contents.packageNames).toContain(packageName);
    },
  );
});

it('bundles the Android release from a relative entry file', async () => {
  const bundle = await readText(await embedAndroidBundle());

  expect(bundle.includes('SidehopNative')).toBe(true);
});
