import { createHash, randomBytes } from 'node:crypto';
import { readFileSync, symlinkSync } from 'node:fs';

import { MIB } from '@sidehop/core';
import { expectErrorCode, registerFixture } from '@sidehop/test/contracts/fixture';
import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createNodeDownloadStorage } from './downloadStorage';

const files = registerFixture(createTemporaryDirectory);
let storage;
let rootUri;

beforeEach(async () => {
  storage = createNodeDownloadStorage({ defaultDirectory: files.getPath('Downloads/Sidehop') });
  rootUri = (await storage.openRoot('')).uri;
});
afterEach(() => vi.unstubAllEnvs());

function createFile(name, overrides = {}) {
  const chunks = [Buffer.from('new')];
  return {
    directoryUri: rootUri,
    partName: `x-${name}.part`,
    name,
    modifiedAt: null,
    chunks,
    ...overrides,
  };
}

it('labels a directory by its path below the home directory', async () => {
  vi.stubEnv('HOME', files.directory).stubEnv('USERPROFILE', files.directory);

  expect((await storage.openRoot('')).label).toBe('Downloads/Sidehop');
});

it.each([
  ['relative', () => 'Downloads'],
  ['a file', () => files.writeFile('file.txt', 'a')],
])('rejects a download directory that is %s', async (_description, getPath) => {
  await expectErrorCode(storage.openRoot(getPath()), 'download_directory_unavailable');
});

it("reports the volume's free bytes", async () => {
  expect(await storage.getFreeBytes(rootUri)).toBeGreaterThan(MIB);
});

it('keeps a file intact across background flushes', async () => {
  const chunk = randomBytes(MIB);
  const expectedHash = createHash('sha256');
  const part = await storage.createPart(createFile('large.bin'));

  for (let index = 0; index < 70; index++) {
    expectedHash.update(chunk.subarray(index));
    await part.write([chunk.subarray(index)]);
  }
  const { uri } = await part.commit({ name: 'large.bin', modifiedAt: null });

  expect(createHash('sha256').update(readFileSync(uri)).digest()).toEqual(expectedHash.digest());
});

it.each([Date.UTC(1960, 0, 1), 0, Date.UTC(2019, 5, 1, 10, 0, 0, 123)])(
  'keeps the modification time %d',
  async (modifiedAt) => {
    await storage.saveFiles([createFile('a.txt', { modifiedAt })]);

    expect(await storage.findFiles(rootUri, [['a.txt']])).toMatchObject([{ modifiedAt }]);
  },
);

it('saves the rest of a batch in which one file fails', async () => {
  const results = await storage.saveFiles([
    createFile('a.txt', { directoryUri: files.getPath('missing') }),
    createFile('b.txt', { name: 'n'.repeat(300) }),
    createFile('c.txt'),
  ]);

  expect(results.map(({ errorCode }) => errorCode)).toEqual([
    'write_failed',
    'write_failed',
    undefined,
  ]);
  expect(files.listFiles()).toEqual(['Downloads/Sidehop/c.txt']);
});

it('keeps a file that has the name of a .part file', async () => {
  const path = files.writeFile('Downloads/Sidehop/x-a.part', 'old');

  await storage.saveFiles([createFile('a')]);
  await expectErrorCode(storage.createPart(createFile('a')), 'write_failed');

  expect(readFileSync(path, 'utf8')).toBe('old');
});

it('rejects the deletion of .part files below a missing root', async () => {
  await expectErrorCode(storage.deleteParts(files.getPath('missing'), 'x-'), 'write_failed');
});

it('refuses to delete a directory', async () => {
  await expectErrorCode(storage.deleteFile(rootUri), 'delete_failed');
});

describe('with a link out of the download directory', () => {
  beforeEach(() => {
    files.writeFile('outside/x-a.part', 'old');
    symlinkSync(files.getPath('outside'), files.getPath('Downloads/Sidehop/link'), 'junction');
    symlinkSync(files.getPath('missing'), files.getPath('Downloads/Sidehop/dangling'), 'junction');
  });

  it.each(['link', 'dangling'])('does not use %s as a directory', async (name) => {
    expect(await storage.ensureDirectory(rootUri, name)).toBeNull();
  });

  it.each(['link', 'dangling'])('does not save a file through %s', async (name) => {
    expect(await storage.saveFiles([createFile(name)])).toEqual([{ status: 'nameTaken' }]);
  });

  it('finds no file through the link', async () => {
    expect(await storage.findFiles(rootUri, [['link', 'x-a.part']])).toEqual([null]);
  });

  it('deletes no .part file through the link', async () => {
    await storage.deleteParts(rootUri, 'x-');

    expect(files.listFiles('outside')).toEqual(['x-a.part']);
  });
});
