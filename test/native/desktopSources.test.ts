import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import {
  createOutputDirectory,
  getPackageDirectory,
  listSourceFiles,
  readText,
  runCommand,
} from './support/repository';
import { createSyntaxChecker } from './support/syntaxChecker';

const MINGW_PREFIX = 'x86_64-w64-mingw32';
const WARNING_FLAGS = ['-Wall', '-Wextra', '-Wconversion', '-Wshadow', '-Werror'];

async function listMatches(file, pattern) {
  return [...(await readText(file)).matchAll(pattern)].map((match) => match.slice(1));
}

/** The grammar has no preprocessor. */
function removeWindowsMacros(source) {
  return source.replaceAll(
    /REACT_(MODULE|INIT|METHOD)\(.*\)|\b(CALLBACK|STDMETHODCALLTYPE)\b/g,
    '',
  );
}

describe.each([
  { grammarName: 'cpp', pathspec: 'desktop/windows', brokenSource: 'int Get() { return (1 + }' },
  { grammarName: 'objc', pathspec: 'desktop/macos', brokenSource: 'void Stop() { [task wait; }' },
])('$grammarName', async ({ grammarName, pathspec, brokenSource }) => {
  const findSyntaxErrors = await createSyntaxChecker(grammarName);
  const files = (await listSourceFiles(pathspec)).filter((file) => /\.(h|cpp|mm?)$/.test(file));

  it('rejects a broken file', () => {
    expect(findSyntaxErrors(brokenSource)).not.toEqual([]);
  });

  it.each(files)('parses %s', async (file) => {
    expect(findSyntaxErrors(removeWindowsMacros(await readText(file)))).toEqual([]);
  });
});

it("compiles the Win32 sources and the icon, and links them with the project's libraries", async () => {
  const outputDirectory = await createOutputDirectory();
  const resourcePath = path.join(outputDirectory, 'resources.o');
  const libraryFlags = (
    await listMatches('desktop/windows/Sidehop/Sidehop.vcxproj', /(\w+)\.lib;/g)
  )
    .filter(([name]) => name !== 'windowsapp')
    .map(([name]) => `-l${name}`);
  await runCommand(`${MINGW_PREFIX}-windres`, ['desktop/windows/Sidehop/Sidehop.rc', resourcePath]);

  const build = runCommand(`${MINGW_PREFIX}-g++-posix`, [
    ...['-std=c++20', '-DUNICODE', ...WARNING_FLAGS],
    ...['-shared', '-o', path.join(outputDirectory, 'System.dll')],
    ...(await listSourceFiles('desktop/windows/Sidehop/System/*.cpp')),
    ...[resourcePath, ...libraryFlags],
  ]);

  await expect(build).resolves.toBe('');
});

/** Evaluates the conditionals of a library's Objective-C as a macOS build does, without its imports. */
async function preprocessForMacos(directory) {
  const files = (await readdir(directory, { recursive: true })).filter((file) =>
    /\.(h|mm?)$/.test(file),
  );
  const sources = await Promise.all(files.map((file) => readText(directory, file)));
  const inputPath = path.join(await createOutputDirectory(), 'library.cpp');
  await writeFile(inputPath, sources.join('\n').replaceAll(/^\s*#\s*(import|include)\b.*/gm, ''));
  const flags = ['-E', '-P', '-DTARGET_OS_OSX', '-DRCT_NEW_ARCH_ENABLED'];
  return runCommand(`${MINGW_PREFIX}-g++-posix`, [...flags, inputPath]);
}

it.each([
  'react-native-reanimated/apple',
  'react-native-safe-area-context/ios',
  'react-native-svg/apple',
  'react-native-worklets/apple',
])('%s uses no UIKit class on macOS that has no alias', async (directory) => {
  const source = await preprocessForMacos(getPackageDirectory(directory));
  const hostHeader = await readText('node_modules/react-native-macos/React/Base/RCTUIKit.h');
  const aliases = (hostHeader + source).match(
    /(?<=@compatibility_alias |#define |typedef NS\w+ )UI\w+/g,
  );
  const classNames = source.match(/\bUI[A-Z]\w+(?= \*)/g) ?? [];

  expect(classNames.filter((name) => !aliases.includes(name))).toEqual([]);
});

describe('the native module', async () => {
  const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;
  const interfaceMethods = (
    await listMatches('desktop/host/nativeHost.ts', /^ {2}(\w+)\((.*)\): (\w+)/gm)
  ).map(([name, parameters, result]) => ({
    name,
    parameterCount: countMatches(parameters, /:/g),
    isAsync: result === 'Promise',
  }));

  it('has every method of the TypeScript interface on macOS', async () => {
    const signatures = await listMatches(
      'desktop/macos/Sidehop/HostModule.m',
      /RCT_EXPORT_METHOD\((\w+)([^{]*)/g,
    );
    const methods = signatures.map(([name, parameters]) => ({
      name,
      parameterCount: countMatches(parameters, /:\((?!RCTPromise)/g),
      isAsync: parameters.includes('RCTPromise'),
    }));

    expect(methods).toEqual(interfaceMethods);
  });

  it('has every method of the TypeScript interface on Windows', async () => {
    const signatures = await listMatches(
      'desktop/windows/Sidehop/HostModule.cpp',
      /REACT_METHOD\((\w+)\)\s+void \1\(([^)]*)/g,
    );
    const methods = signatures
      .filter(([name]) => !name.includes('Listener'))
      .map(([name, parameters]) => ({
        name,
        parameterCount:
          countMatches(parameters, /[^,]+/g) - countMatches(parameters, /ReactPromise/g),
        isAsync: parameters.includes('ReactPromise'),
      }));

    expect(methods).toEqual(interfaceMethods);
  });
});
