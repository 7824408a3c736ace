import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { createOutputDirectory, readText, runCommand } from './support/repository';

const RELEASE_NAME = `node-${process.version}-${process.platform}-${process.arch}`;

/** An archive with the layout of an official release, whose `node` starts the running one. */
async function createReleaseArchive() {
  const cwd = await createOutputDirectory();
  const launcher = `#!/bin/sh\nexec '${process.execPath}' "$@"\n`;
  await mkdir(path.join(cwd, RELEASE_NAME, 'bin'), { recursive: true });
  await writeFile(path.join(cwd, RELEASE_NAME, 'bin/node'), launcher, { mode: 0o755 });
  await writeFile(path.join(cwd, RELEASE_NAME, 'LICENSE'), 'MIT');
  await runCommand('tar', ['-czf', 'release.tar.gz', RELEASE_NAME], { cwd });
  return readFile(path.join(cwd, 'release.tar.gz'));
}

/** A stand-in for nodejs.org/dist, and a function that runs the build step against it. */
async function startMirror({ isCorrupt = false } = {}) {
  const archive = await createReleaseArchive();
  const checksum = createHash('sha256').update(archive).digest('hex');
  const bodyByUrl = {
    [`/${process.version}/SHASUMS256.txt`]: `${checksum}  ${RELEASE_NAME}.tar.gz\n`,
    [`/${process.version}/${RELEASE_NAME}.tar.gz`]: isCorrupt ? archive.subarray(1) : archive,
  };
  const server = createServer((request, response) => response.end(bodyByUrl[request.url]));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  const env = {
    NODEJS_ORG_MIRROR: `http://127.0.0.1:${server.address().port}`,
    SIDEHOP_NODE_CACHE: await createOutputDirectory(),
  };
  async function packSidecar() {
    const parentDirectory = path.join(await createOutputDirectory(), 'Build Products');
    await runCommand('npm', ['run', 'pack:sidecar', '-w', 'desktop', '--', parentDirectory], {
      env,
    });
    return path.join(parentDirectory, 'Sidecar');
  }
  return { server, packSidecar };
}

it('packs the sidecar with a Node that can load it', async () => {
  const { packSidecar } = await startMirror();

  const cwd = await packSidecar();

  expect((await readdir(cwd)).sort()).toEqual([
    'NodeLicense.txt',
    'fileWorker.cjs',
    'main.cjs',
    'node_modules',
    'sidehop-engine',
  ]);
  await expect(runCommand('./sidehop-engine', ['--check', 'main.cjs'], { cwd })).resolves.toBe('');
});

it('needs no network after the first build', async () => {
  const { server, packSidecar } = await startMirror();
  await packSidecar();
  server.close();

  expect(await readdir(await packSidecar())).toContain('sidehop-engine');
});

it('refuses a Node archive with a wrong checksum', async () => {
  const { packSidecar } = await startMirror({ isCorrupt: true });

  await expect(packSidecar()).rejects.toThrow('is not in SHASUMS256.txt');
});

it.each([
  'desktop/macos/Sidehop/SidecarProcess.m',
  'desktop/macos/scripts/pack-sidecar.sh',
  'desktop/windows/Sidehop/System/SidecarProcess.cpp',
  'desktop/windows/Sidehop.Package/Package.appxmanifest',
])('names the packed executable in %s', async (file) => {
  expect(await readText(file)).toContain('sidehop-engine');
});
