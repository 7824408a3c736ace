import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createOutputDirectory, listSourceFiles, readText, runCommand } from './support/repository';
import { createSyntaxChecker } from './support/syntaxChecker';

const MINGW_PREFIX = 'x86_64-w64-mingw32';
const WARNING_FLAGS = ['-Wall', '-Wextra', '-Wconversion', '-Wshadow', '-Werror'];

async function listMatches(file, pattern) {
  return [...(await readText(file)).matchAll(pattern)].map((match) => match.slice(1));
}

/** The grammar has no preprocessor. */
function removeWindowsMacros(source) {
  return source.replaceAll(/REACT_(MODULE|INIT|METHOD)\(.*\)|\bCALLBACK\b/g, '');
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

  it('has every method but the one for drops on Windows', async () => {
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

    expect(methods).toEqual(interfaceMethods.filter(({ name }) => name !== 'readDraggedItems'));
  });
});
