import './native/fileFakes';

import { PermissionsAndroid, Platform } from 'react-native';

import { needsPhotoPermission } from '../../mobile/services/mediaLocation';
import { pickDirectories, pickFiles } from '../../mobile/services/pickers';
import {
  createSharedDirectory,
  getSharedPath,
  phoneDisk,
  resetPhoneDisk,
  writeSharedFile,
} from './native/phoneDisk';
import { choosePaths } from './native/pickers';

const IS_REDACTING = Platform.OS === 'android';

const checkPermission = jest.spyOn(PermissionsAndroid, 'check');

function pickFile(name) {
  choosePaths(writeSharedFile(name, 'abc'));
  return pickFiles();
}

function pickDirectory(name) {
  choosePaths(getSharedPath(name));
  return pickDirectories();
}

beforeEach(() => {
  resetPhoneDisk();
  checkPermission.mockResolvedValue(false);
});

it.each(['a.jpg', 'a.HEIC', 'a.webp', 'a.dng', 'a.NEF', 'a.mp4', 'a.3gp', 'a.m4a'])(
  'needs the permission for %s on Android only',
  async (name) => {
    expect(await needsPhotoPermission(await pickFile(name))).toBe(IS_REDACTING);
  },
);

it.each(['notes.txt', 'song.mp3', 'photos.zip'])('needs no permission for %s', async (name) => {
  expect(await needsPhotoPermission(await pickFile(name))).toBe(false);
});

it('needs nothing more once the permission is granted', async () => {
  checkPermission.mockResolvedValue(true);

  expect(await needsPhotoPermission(await pickFile('a.jpg'))).toBe(false);
});

it('finds a photo in a subdirectory, past an unreadable one', async () => {
  phoneDisk.unreadablePaths.add(createSharedDirectory('Trip/Day 1'));
  writeSharedFile('Trip/Day 2/Camera/a.jpg', 'abc');

  expect(await needsPhotoPermission(await pickDirectory('Trip'))).toBe(IS_REDACTING);
});

it('needs no permission for a directory without media', async () => {
  writeSharedFile('Taxes/scans.jpg/return.pdf', 'abc');

  expect(await needsPhotoPermission(await pickDirectory('Taxes'))).toBe(false);
});
