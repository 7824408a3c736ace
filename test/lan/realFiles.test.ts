import {
  appendFileSync,
  readdirSync,
  rmSync,
  statSync,
  symlinkSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';

import { MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { writeTree } from './support/files';
import { startDevicePair } from './support/testLan';
import {
  expectDownloads,
  expectOnBothSides,
  startSlowTransfer,
  transferFiles,
  waitForTransferEnd,
} from './support/transferSteps';

describe('names', () => {
  const SAVED_PATH_ON_WINDOWS = {
    'take2..mp4': 'take2..mp4',
    'And then... (draft).zip': 'And then... (draft).zip',
    'v1..v2/diff.txt': 'v1..v2/diff.txt',
    'Track #3.mp3': 'Track #3.mp3',
    '100%.txt': '100%.txt',
    'x%2Fy.txt': 'x%2Fy.txt',
    'año 🙂.png': 'año 🙂.png',
    'Cafe\u0301.txt': 'Caf\u00e9.txt',
    'Caf\u00e9.txt': 'Caf\u00e9 (1).txt',
    'PIC_01.JPG': 'PIC_01.JPG',
    'PIC_01.jpg': 'PIC_01 (1).jpg',
    'Lesson 1: <intro>?.txt': 'Lesson 1_ _intro__.txt',
    'a:b.txt': 'a_b.txt',
    'a?b.txt': 'a_b (1).txt',
    'Con.Notes.2024/aux.c': '_Con.Notes.2024/_aux.c',
    'console.txt': 'console.txt',
    'Acme Inc./a.pdf': 'Acme Inc_/a.pdf',
    'Icon\r': 'Icon_',
  };

  it('are legal and distinct on Windows, and each has its own content', async () => {
    const { sender, receiver } = await startDevicePair({ receiver: { platform: 'windows' } });
    const files = Object.keys(SAVED_PATH_ON_WINDOWS).map((path) => [path, 100]);
    await transferFiles(sender, receiver, Object.fromEntries(files));
    const expectedHashes = Object.entries(sender.hashSources()).map(([path, hash]) => [
      SAVED_PATH_ON_WINDOWS[path],
      hash,
    ]);
    expect(receiver.hashDownloads()).toEqual(Object.fromEntries(expectedHashes));
  });

  it('of 255 bytes keep their extension when they are sent twice', async () => {
    const { sender, receiver } = await startDevicePair();
    const name = `${'n'.repeat(251)}.txt`;
    await transferFiles(sender, receiver, { [name]: MIB });
    const firstHash = sender.hashSources()[name];
    await transferFiles(sender, receiver, { [name]: MIB });
    expect(receiver.hashDownloads()).toEqual({
      [name]: firstHash,
      [`${'n'.repeat(247)} (1).txt`]: sender.hashSources()[name],
    });
  });
});

describe('a directory', () => {
  const listEntries = (path) => readdirSync(path, { recursive: true }).sort();

  it('keeps its empty files and empty directories', async () => {
    const { sender, receiver } = await startDevicePair();
    await transferFiles(sender, receiver, {
      'site/logs': null,
      'site/tmp/a': null,
      'site/index.html': 0,
    });
    expect(listEntries(receiver.downloadDirectory)).toEqual(listEntries(sender.sourceDirectory));
  });

  it('leaves out links to a file, to its parent, to nothing and to outside', async () => {
    const { sender, receiver } = await startDevicePair();
    writeTree(sender.sourceDirectory, { 'project/a.txt': 'a' });
    for (const [index, target] of ['a.txt', '..', 'missing', sender.dataDirectory].entries()) {
      symlinkSync(target, sender.getSourcePath(`project/link${index}`));
    }
    expectOnBothSides(await transferFiles(sender, receiver), { status: 'completed' });
    expect(listEntries(receiver.downloadDirectory)).toEqual(['project', 'project/a.txt']);
  });
});

describe('a photo', () => {
  it('keeps its modification time across time zones', async () => {
    const { sender, receiver } = await startDevicePair({
      sender: { commandPrefix: ['env', 'TZ=Asia/Tokyo'] },
      receiver: { commandPrefix: ['env', 'TZ=America/Los_Angeles'] },
    });
    const modifiedAt = new Date('2019-06-01T10:00:00Z');
    writeTree(sender.sourceDirectory, { 'photo.jpg': MIB });
    utimesSync(sender.getSourcePath('photo.jpg'), modifiedAt, modifiedAt);
    await transferFiles(sender, receiver);
    expect(statSync(receiver.getDownloadPath('photo.jpg')).mtime).toEqual(modifiedAt);
  });
});

describe('a source that changes during the transfer', () => {
  it.each([
    ['grows', 'source_changed', (path) => appendFileSync(path, 'x')],
    ['shrinks', 'source_changed', (path) => truncateSync(path, MIB)],
    [
      'is rewritten at equal size',
      'source_changed',
      (path) => writeFileSync(path, 'x', { flag: 'r+' }),
    ],
    ['is deleted', 'source_unreadable', (path) => rmSync(path)],
  ])('and %s fails alone with %s', async (_title, errorCode, changeSource) => {
    const { sender, receiver } = await startSlowTransfer();
    changeSource(sender.getSourcePath('2-large.bin'));
    await sender.host.limitRate(2000);
    expectOnBothSides(await waitForTransferEnd(sender, receiver), { status: 'partial', errorCode });
    expectDownloads(sender, receiver, ['1-first.txt', '3-last.txt']);
  });
});
