// Writes `Sidecar/`, which holds Node and `sidecar/dist/`, into the directory that is its argument.
// MSBuild and Xcode run it through `npm run pack:sidecar`.

import { copyFile, cp, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { getNodeRuntime } from './nodeRuntime';

const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');
const CACHE_DIRECTORY =
  process.env.SIDEHOP_NODE_CACHE ?? join(REPOSITORY_DIRECTORY, 'node_modules/.cache/sidehop');
const MIRROR_URL = process.env.NODEJS_ORG_MIRROR ?? 'https://nodejs.org/dist';
// The system shows this name in its process list, and in keychain and firewall prompts.
const EXECUTABLE_NAME = process.platform === 'win32' ? 'sidehop-engine.exe' : 'sidehop-engine';

async function packSidecar(outputDirectory: string): Promise<void> {
  const { executablePath, licensePath } = await getNodeRuntime(MIRROR_URL, CACHE_DIRECTORY);
  await rm(outputDirectory, { recursive: true, force: true });
  await cp(join(REPOSITORY_DIRECTORY, 'sidecar/dist'), outputDirectory, { recursive: true });
  await copyFile(executablePath, join(outputDirectory, EXECUTABLE_NAME));
  await copyFile(licensePath, join(outputDirectory, 'NodeLicense.txt'));
}

const [parentDirectory] = process.argv.slice(2);
if (!parentDirectory) throw new Error('Usage: npm run pack:sidecar -- PARENT_DIRECTORY');
void packSidecar(resolve(parentDirectory, 'Sidecar'));
