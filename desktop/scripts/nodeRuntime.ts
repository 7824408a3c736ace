import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const isWindows = process.platform === 'win32';
const RELEASE_NAME = `node-${process.version}-${isWindows ? 'win' : process.platform}-${process.arch}`;
const ARCHIVE_NAME = RELEASE_NAME + (isWindows ? '.zip' : '.tar.gz');
// The GNU tar that Git for Windows can put on PATH reads no zip archive.
const TAR_PATH = isWindows ? `${process.env.SystemRoot}\\System32\\tar.exe` : 'tar';

/**
 * Provides the official build of the running Node version, which it downloads once. The running
 * executable may not be relocatable: Homebrew's links to libraries outside the app.
 */
export async function getNodeRuntime(mirrorUrl: string, cacheDirectory: string) {
  const releaseDirectory = join(cacheDirectory, RELEASE_NAME);
  if (!existsSync(releaseDirectory)) {
    await extractArchive(await downloadArchive(`${mirrorUrl}/${process.version}`), cacheDirectory);
  }
  return {
    executablePath: join(releaseDirectory, isWindows ? 'node.exe' : 'bin/node'),
    licensePath: join(releaseDirectory, 'LICENSE'),
  };
}

async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

async function downloadArchive(releaseUrl: string): Promise<Buffer> {
  const checksums = await downloadFile(`${releaseUrl}/SHASUMS256.txt`);
  const archive = await downloadFile(`${releaseUrl}/${ARCHIVE_NAME}`);
  const checksum = createHash('sha256').update(archive).digest('hex');
  if (!checksums.includes(`${checksum}  ${ARCHIVE_NAME}`)) {
    throw new Error(`The SHA-256 of ${ARCHIVE_NAME}, ${checksum}, is not in SHASUMS256.txt`);
  }
  return archive;
}

/** The release directory appears atomically, so an interrupted build leaves no partial cache. */
async function extractArchive(archive: Buffer, cacheDirectory: string): Promise<void> {
  await mkdir(cacheDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(join(cacheDirectory, 'staging-'));
  await writeFile(join(stagingDirectory, ARCHIVE_NAME), archive);
  execFileSync(TAR_PATH, ['-xf', ARCHIVE_NAME], { cwd: stagingDirectory });
  await rename(join(stagingDirectory, RELEASE_NAME), join(cacheDirectory, RELEASE_NAME));
  await rm(stagingDirectory, { recursive: true });
}
