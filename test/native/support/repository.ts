import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY } from '@sidehop/dev/repositoryDirectory';
import { afterAll } from 'vitest';

const temporaryDirectories: string[] = [];

afterAll(async () => {
  for (const directory of temporaryDirectories) await rm(directory, { recursive: true });
});

/** The directory is deleted after the last test of the importing file. */
export async function createOutputDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'sidehop-native-'));
  temporaryDirectories.push(directory);
  return directory;
}

/** Resolves with the standard output. Rejects, with the standard error, on a non-zero exit code. */
export async function runCommand(command, args, { cwd = REPOSITORY_DIRECTORY, env = {} } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(command, args, options)).stdout;
}

/** Lists the files that Git does not ignore, relative to the repository root. */
export async function listSourceFiles(...pathspecs) {
  const args = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', '--', ...pathspecs];
  return (await runCommand('git', args)).split('\0').filter(Boolean);
}

/** A relative path starts at the repository root. */
export function readText(...segments) {
  return readFile(path.resolve(REPOSITORY_DIRECTORY, ...segments), 'utf8');
}

export async function readJson(...segments) {
  return JSON.parse(await readText(...segments));
}

export function getPackageDirectory(packageName) {
  return path.join(REPOSITORY_DIRECTORY, 'node_modules', packageName);
}

export async function listDependencies(workspace) {
  return Object.keys((await readJson(workspace, 'package.json')).dependencies);
}
