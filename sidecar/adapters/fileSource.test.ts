import { execFileSync } from 'node:child_process';
import { renameSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';

import { convertToText } from '@sidehop/core';
import { expectErrorCode, registerFixture } from '@sidehop/test/contracts/fixture';
import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createNodeFileSource } from './fileSource';

const fileSource = createNodeFileSource();
const files = registerFixture(createTemporaryDirectory);

function createFifo(path) {
  execFileSync('mkfifo', [files.getPath(path)]);
  return files.getPath(path);
}

it('rejects a relative path', async () => {
  await expectErrorCode(fileSource.listSource('package.json'), 'source_unreadable');
});

it('names a directory whose path ends with a separator', async () => {
  files.writeFile('Camera/a.jpg', 'a');

  const listing = await fileSource.listSource(files.getPath('Camera/'));

  expect(listing.files).toMatchObject([{ segments: ['Camera', 'a.jpg'] }]);
});

describe.runIf(process.platform !== 'win32')('on POSIX', () => {
  it('reads past 4 GiB of a sparse file', async () => {
    const path = files.writeFile('large.bin', '');
    truncateSync(path, 2 ** 32 + 1);
    const reader = await fileSource.openFile(path, 2 ** 32);
    onTestFinished(() => reader.close());

    expect(await reader.read(new Uint8Array(8))).toHaveLength(1);
  });

  it('counts the links and special files of a directory, and follows none', async () => {
    files.writeFile('tree/file.txt', 'a');
    files.writeFile('outside/secret.txt', 'b');
    ['file.txt', '..', 'missing', '../outside'].forEach((target, index) =>
      symlinkSync(target, files.getPath(`tree/link${index}`)),
    );
    createFifo('tree/fifo');

    expect(await fileSource.listSource(files.getPath('tree'))).toMatchObject({
      files: [{ segments: ['tree', 'file.txt'] }],
      linkCount: 5,
    });
  });

  it.each([
    { target: 'tree/file.txt', segments: ['link'] },
    { target: 'tree', segments: ['link', 'file.txt'] },
  ])("sends a picked link to $target under the link's name", async ({ target, segments }) => {
    files.writeFile('tree/file.txt', 'abc');
    symlinkSync(target, files.getPath('link'));

    const listing = await fileSource.listSource(files.getPath('link'));
    const [content] = await fileSource.readFiles(listing.files);

    expect(listing.files).toMatchObject([{ segments }]);
    expect(convertToText(content.bytes)).toBe('abc');
  });

  it.each(['listSource', 'openFile'])('rejects %s of a FIFO', async (methodName) => {
    await expectErrorCode(fileSource[methodName](createFifo('fifo'), 0), 'source_unreadable');
  });

  it.each([
    ['FIFO', () => createFifo('file.txt')],
    ['link', () => symlinkSync(files.writeFile('secret.txt', 'xyz'), files.getPath('file.txt'))],
  ])('does not read a listed file that a %s has replaced', async (_kind, createReplacement) => {
    const listing = await fileSource.listSource(files.writeFile('file.txt', 'abc'));
    files.deleteFile('file.txt');

    createReplacement();

    expect(await fileSource.readFiles(listing.files)).toEqual([null]);
  });
});

describe.runIf(process.platform === 'linux')('on Linux', () => {
  it('sends a file whose name is not valid UTF-8', async () => {
    files.createDirectory('tree');
    writeFileSync(Buffer.from(files.getPath('tree/café.txt'), 'latin1'), 'abc');

    const listing = await fileSource.listSource(files.getPath('tree'));
    const [content] = await fileSource.readFiles(listing.files);

    expect(listing.files).toMatchObject([{ segments: ['tree', 'caf\uFFFD.txt'] }]);
    expect(convertToText(content.bytes)).toBe('abc');
  });

  it('counts an entry beyond PATH_MAX as unreadable, and lists the rest', async () => {
    const longPath = `${'d'.repeat(250)}/`.repeat(10);
    files.writeFile('tree/file.txt', 'a');
    files.createDirectory(`tree/${longPath}`);
    files.writeFile(`branch/${longPath}deep.txt`, 'b');
    renameSync(files.getPath('branch'), files.getPath(`tree/${longPath}branch`));

    const listing = await fileSource.listSource(files.getPath('tree'));
    renameSync(files.getPath(`tree/${longPath}branch`), files.getPath('branch'));

    expect(listing).toMatchObject({
      files: [{ segments: ['tree', 'file.txt'] }],
      unreadableCount: 1,
    });
  });
});
