import './native/fileFakes';

import fs from 'node:fs';

import { Platform } from 'react-native';

import { createPhoneFileSource } from '../../mobile/adapters/phoneFileSource';
import { pickDirectories, pickDownloadDirectory, pickFiles } from '../../mobile/services/pickers';
import { listFiles } from '../support/diskFiles';
import {
  createSharedDirectory,
  phoneDisk,
  resetPhoneDisk,
  writeSharedFile,
} from './native/phoneDisk';
import { choosePaths } from './native/pickers';

beforeEach(resetPhoneDisk);

it('returns each picked file under its name', async () => {
  choosePaths(writeSharedFile('Track #3.mp3', 'a'), writeSharedFile('100%.txt', 'b'));

  expect(await pickFiles()).toMatchObject([
    { kind: 'file', name: 'Track #3.mp3' },
    { kind: 'file', name: '100%.txt' },
  ]);
});

it('lists a picked 6 GB video without copying it', async () => {
  const path = writeSharedFile('video.mp4', '');
  fs.truncateSync(path, 6e9);
  choosePaths(path);

  const [source] = await pickFiles();
  const { files } = await createPhoneFileSource().listSource(source.uri);

  expect(files).toMatchObject([{ size: 6e9 }]);
  expect(listFiles(phoneDisk.containerPath)).toEqual([]);
});

it('returns a picked directory under its name', async () => {
  choosePaths(createSharedDirectory('Trips/Año #1'));

  expect(await pickDirectories()).toMatchObject([{ kind: 'directory', name: 'Año #1' }]);
});

it.each([
  { pick: pickFiles, expected: [] },
  { pick: pickDirectories, expected: [] },
  { pick: pickDownloadDirectory, expected: null },
])('resolves a cancelled $pick.name with $expected', async ({ pick, expected }) => {
  expect(await pick()).toEqual(expected);
});

it('resolves a second tap, while the picker opens, with nothing', async () => {
  choosePaths(writeSharedFile('notes.txt', 'abc'));

  expect(await Promise.all([pickFiles(), pickFiles()])).toMatchObject([
    [{ name: 'notes.txt' }],
    [],
  ]);
});

if (Platform.OS === 'ios') {
  it("ends the picker's scoped access to a download directory", async () => {
    choosePaths(createSharedDirectory('My files'));

    await pickDownloadDirectory();

    expect([...phoneDisk.grantedPaths]).toEqual([]);
  });
}
