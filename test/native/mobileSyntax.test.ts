import { describe, expect, it } from 'vitest';

import { listSourceFiles, readText } from './support/repository';
import { createSyntaxChecker } from './support/syntaxChecker';

async function listPatchedFiles() {
  const patches = await Promise.all(
    (await listSourceFiles('patches')).map((file) => readText(file)),
  );
  return [...patches.join('\n').matchAll(/^\+\+\+ b\/(.+)$/gm)].map((match) => match[1]);
}

const files = [...(await listSourceFiles('mobile')), ...(await listPatchedFiles())];

describe.each([
  { grammarName: 'kotlin', pattern: /\.kt$/, brokenSource: 'fun getSize(): Int { return (1 + }' },
  {
    grammarName: 'swift',
    pattern: /\.swift$/,
    brokenSource: 'func getSize() -> Int { return (1 }',
  },
  { grammarName: 'java', pattern: /\.java$/, brokenSource: 'class Socket { int port = 1 }' },
  { grammarName: 'objc', pattern: /\.[hm]$/, brokenSource: 'void stop() { [socket close; }' },
])('$grammarName', async ({ grammarName, pattern, brokenSource }) => {
  const findSyntaxErrors = await createSyntaxChecker(grammarName);
  const sourceFiles = files.filter((file) => pattern.test(file));

  it('has source files to check', () => {
    expect(sourceFiles).not.toEqual([]);
  });

  it('rejects a broken file', () => {
    expect(findSyntaxErrors(brokenSource)).toContain(`line 1: ${brokenSource}`);
  });

  it.each(sourceFiles)('parses %s', async (file) => {
    expect(findSyntaxErrors(await readText(file))).toEqual([]);
  });
});
