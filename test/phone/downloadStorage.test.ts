import './native/fileFakes';

import fs from 'node:fs';
import { join } from 'node:path';

import { convertToText } from '@sidehop/core';
import { Platform } from 'react-native';

import { createPhoneDownloadStorage } from '../../mobile/adapters/phoneDownloadStorage';
import { pickDownloadDirectory } from '../../mobile/services/pickers';
import { describeDownloadStorageContract } from '../contracts/downloadStorage';
import { expectErrorCode } from '../contracts/fixture';
import { listFiles } from '../support/diskFiles';
import {
  createSharedDirectory,
  getSharedPath,
  phoneDisk,
  resetPhoneDisk,
  updateApp,
  writeSharedFile,
} from './native/phoneDisk';
import { choosePaths } from './native/pickers';

const storage = createPhoneDownloadStorage();

const defaultRoot = {
  name: Platform.select({ android: 'MediaStore', ios: 'Documents' }),
  getDownloadDir: async () => '',
  getPath: Platform.select({
    android: () => getSharedPath('Download/Sidehop'),
    ios: () => join(phoneDisk.containerPath, 'Documents'),
  }),
};

const chosenRoot = {
  name: Platform.select({ android: 'a document tree', ios: 'a bookmarked directory' }),
  getDownloadDir() {
    choosePaths(createSharedDirectory('My files'));
    return pickDownloadDirectory();
  },
  getPath: () => getSharedPath('My files'),
};

async function saveText(directoryUri, name, text) {
  const file = { directoryUri, name, partName: 'a.part', modifiedAt: null };
  const [result] = await storage.saveFiles([{ ...file, chunks: [Buffer.from(text)] }]);
  return result;
}

beforeEach(resetPhoneDisk);

describe.each([defaultRoot, chosenRoot])('$name', ({ name, getDownloadDir, getPath }) => {
  let downloadDir;
  let rootUri;

  const createPart = () => storage.createPart({ directoryUri: rootUri, partName: 'a.part' });

  beforeEach(async () => {
    downloadDir = await getDownloadDir();
    rootUri = (await storage.openRoot(downloadDir)).uri;
  });

  describeDownloadStorageContract(name, () => ({
    downloadStorage: storage,
    downloadDir,
    listFiles: () => listFiles(getPath()),
  }));

  it('writes a Buffer, which the native module refuses', async () => {
    const part = await createPart();

    await part.write([Buffer.from('abc')]);

    expect(fs.readFileSync(join(getPath(), 'a.part'), 'utf8')).toBe('abc');
  });

  it('opens the same root after an app update', async () => {
    updateApp();

    expect((await storage.openRoot(downloadDir)).uri).toBe(rootUri);
  });

  it("keeps a saved file's URI valid after an app update", async () => {
    const { uri } = await saveText(rootUri, 'notes.txt', 'abc');

    updateApp();

    expect(convertToText(await storage.readFile(uri, 10))).toBe('abc');
  });

  it('rejects a write to a full volume', async () => {
    const part = await createPart();

    phoneDisk.freeBytes = 2;

    await expectErrorCode(part.write([new Uint8Array(3)]), 'insufficient_storage');
  });

  it('fails a batched file on a full volume', async () => {
    phoneDisk.freeBytes = 2;

    expect(await saveText(rootUri, 'notes.txt', 'abc')).toEqual({
      status: 'failed',
      errorCode: 'insufficient_storage',
    });
  });

  it('rejects a part in a directory that a file has replaced', async () => {
    fs.rmSync(getPath(), { recursive: true });
    fs.writeFileSync(getPath(), '');

    await expectErrorCode(createPart(), 'write_failed');
  });

  it("refuses to delete a directory that took a saved file's name", async () => {
    const { uri } = await saveText(rootUri, 'notes', 'abc');
    fs.rmSync(join(getPath(), 'notes'));
    fs.mkdirSync(join(getPath(), 'notes'));

    await expectErrorCode(storage.deleteFile(uri), 'delete_failed');
  });
});

it('labels a chosen directory with its name', async () => {
  const { label } = await storage.openRoot(await chosenRoot.getDownloadDir());

  expect(label).toBe('My files');
});

it('reports a chosen directory that was deleted as unavailable', async () => {
  const downloadDir = await chosenRoot.getDownloadDir();

  fs.rmSync(chosenRoot.getPath(), { recursive: true });

  await expectErrorCode(storage.openRoot(downloadDir), 'download_directory_unavailable');
});

if (Platform.OS === 'android') {
  it.each([
    { requestedName: 'photo.jpg', expectedName: 'photo (1).jpg' },
    { requestedName: '.env', expectedName: '_.env' },
  ])(
    'reports that MediaStore saved $requestedName as $expectedName',
    async ({ requestedName, expectedName }) => {
      writeSharedFile('Download/Sidehop/photo.jpg', "another app's photo");
      const root = await storage.openRoot('');

      expect((await saveText(root.uri, requestedName, 'abc')).name).toBe(expectedName);
    },
  );
}

if (Platform.OS === 'ios') {
  it("opens a chosen directory inside the app's own Documents directory", async () => {
    const path = join(defaultRoot.getPath(), 'Scans');
    fs.mkdirSync(path, { recursive: true });
    choosePaths(path);

    const { label } = await storage.openRoot(await pickDownloadDirectory());

    expect(label).toBe('Scans');
  });
}
