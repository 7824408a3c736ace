import './native/fileFakes';

import fs from 'node:fs';

import { Platform } from 'react-native';

import { createPhoneFileSource } from '../../mobile/adapters/phoneFileSource';
import { describeFileSourceContract } from '../contracts/fileSource';
import { expectErrorCode } from '../contracts/fixture';
import {
  createSharedDirectory,
  getSharedPath,
  phoneDisk,
  resetPhoneDisk,
  writeSharedFile,
} from './native/phoneDisk';
import { grantAccess } from './native/platformFiles';

const GIB = 2 ** 30;

const pickPath = (path) => grantAccess(getSharedPath(path));
const listPath = (path) => createPhoneFileSource().listSource(pickPath(path));

beforeEach(resetPhoneDisk);

describeFileSourceContract(Platform.OS, () => ({
  fileSource: createPhoneFileSource(),
  writeFile: writeSharedFile,
  createDirectory: createSharedDirectory,
  deleteFile: (path) => fs.rmSync(getSharedPath(path)),
  getUri: pickPath,
}));

it('reads the last byte of a file of 4 GiB + 1 byte', async () => {
  const path = writeSharedFile('video.mp4', '');
  fs.truncateSync(path, 4 * GIB);
  fs.appendFileSync(path, Uint8Array.of(7));
  const [{ uri, size }] = (await listPath('video.mp4')).files;

  const reader = await createPhoneFileSource().openFile(uri, size - 1);

  expect([...(await reader.read(new Uint8Array(16)))]).toEqual([7]);
  await reader.close();
});

it('counts an unreadable directory and lists the rest', async () => {
  writeSharedFile('site/index.html', 'abc');
  phoneDisk.unreadablePaths.add(createSharedDirectory('site/private'));

  expect(await listPath('site')).toMatchObject({
    files: [{ segments: ['site', 'index.html'] }],
    emptyDirectories: [],
    unreadableCount: 1,
  });
});

it('rejects a picked directory that is unreadable', async () => {
  phoneDisk.unreadablePaths.add(createSharedDirectory('private'));

  await expectErrorCode(listPath('private'), 'source_unreadable');
});

if (Platform.OS === 'android') {
  describe('a file whose provider reports no size', () => {
    beforeEach(() => {
      phoneDisk.unsizedPaths.add(writeSharedFile('cloud.bin', 'abcde'));
    });

    it('is listed with its measured size', async () => {
      expect((await listPath('cloud.bin')).files).toMatchObject([{ size: 5 }]);
    });

    it('has the same size after a batch read', async () => {
      const { files } = await listPath('cloud.bin');

      const [content] = await createPhoneFileSource().readFiles(files);

      expect(content.metadata.size).toBe(5);
    });
  });

  describe('a file that is longer than its provider reports', () => {
    let file;

    beforeEach(async () => {
      phoneDisk.outdatedSizeByPath.set(writeSharedFile('edited.jpg', 'abcde'), 3);
      [file] = (await listPath('edited.jpg')).files;
    });

    it('has a changed size after a batch read', async () => {
      const [content] = await createPhoneFileSource().readFiles([file]);

      expect(content.metadata.size).toBeGreaterThan(file.size);
    });

    it('has a changed size once the reported bytes are read', async () => {
      const reader = await createPhoneFileSource().openFile(file.uri, 0);

      await reader.read(new Uint8Array(file.size));

      expect((await reader.getMetadata()).size).toBeGreaterThan(file.size);
      await reader.close();
    });
  });
} else {
  it('counts links to a file, to the parent and to nothing, and follows none', async () => {
    writeSharedFile('site/index.html', 'abc');
    fs.symlinkSync('index.html', getSharedPath('site/file-link'));
    fs.symlinkSync('..', getSharedPath('site/parent-link'));
    fs.symlinkSync('missing', getSharedPath('site/broken-link'));

    expect(await listPath('site')).toMatchObject({
      files: [{ segments: ['site', 'index.html'] }],
      linkCount: 3,
    });
  });

  it.each(['site', 'site/index.html'])('ends the scoped access to %s on release', async (path) => {
    writeSharedFile('site/index.html', 'abc');

    await createPhoneFileSource().releaseSource(pickPath(path));

    expect([...phoneDisk.grantedPaths]).toEqual([]);
  });
}
