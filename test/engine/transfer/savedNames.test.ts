import { MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { startDevicePair } from '../../support/testNetwork';
import { SOURCE_PATH, transferFiles } from '../../support/transferSteps';
import { openVerifiedSession } from './rawSession';

const LONG_STEM = 'n'.repeat(251);

/** Uploads each path with its index as the content, and returns the saved path of each. */
async function savePaths(paths) {
  const { client, sessionId, receiver } = await openVerifiedSession(
    paths.map((relativePath) => ({ relativePath, size: 1 })),
  );
  for (const index of paths.keys())
    await client.uploadFile(sessionId, String(index), String(index));
  const readIndex = (path) => Number(receiver.disk.readText(`/downloads/${path}`));
  return receiver.listDownloads().sort((left, right) => readIndex(left) - readIndex(right));
}

describe('names within one request', () => {
  it.each([
    [['take2..mp4', 'And then... (draft).zip', 'v1..v2/diff.txt']],
    [['Track #3.mp3', '100%.txt', 'x%2Fy.txt']],
    [['__proto__', 'constructor/toString']],
  ])('keeps %j', async (paths) => {
    expect(await savePaths(paths)).toEqual(paths);
  });

  it.each([
    {
      title: 'equal paths',
      paths: ['a.txt', 'a.txt', 'a.txt'],
      expected: ['a.txt', 'a (1).txt', 'a (2).txt'],
    },
    {
      title: 'two Unicode forms',
      paths: ['Cafe\u0301.txt', 'Caf\u00e9.txt'],
      expected: ['Caf\u00e9.txt', 'Caf\u00e9 (1).txt'],
    },
    {
      title: 'two cases',
      paths: ['PIC_01.JPG', 'PIC_01.jpg'],
      expected: ['PIC_01.JPG', 'PIC_01 (1).jpg'],
    },
    {
      title: 'two cases of a directory',
      paths: ['Trip/a', 'trip/a'],
      expected: ['Trip/a', 'Trip/a (1)'],
    },
    { title: 'a file and then a directory', paths: ['a', 'a/b'], expected: ['a', 'a (1)/b'] },
    { title: 'a directory and then a file', paths: ['a/b', 'a'], expected: ['a/b', 'a (1)'] },
    {
      title: 'two names of 255 bytes',
      paths: [`${LONG_STEM}.txt`, `${LONG_STEM}.txt`],
      expected: [`${LONG_STEM}.txt`, `${LONG_STEM.slice(4)} (1).txt`],
    },
  ])('separates $title', async ({ paths, expected }) => {
    expect(await savePaths(paths)).toEqual(expected);
  });

  it.each(['windows', 'android'])(
    'gives illegal names distinct legal ones on %s, and reports them',
    async (platform) => {
      const { sender, receiver } = await startDevicePair({ receiver: { platform } });
      const { incoming } = await transferFiles(sender, receiver, {
        'año 🙂.png': '1',
        'a:b.txt': '2',
        'a?b.txt': '3',
      });
      const rows = await receiver.listTransferRows(incoming.id, 'done');
      expect(rows.map((row) => row.savedPath)).toEqual([null, 'a_b.txt', 'a_b (1).txt']);
    },
  );
});

describe('names that the download directory already has', () => {
  it.each([
    { title: 'a small file', content: 'new' },
    { title: 'a large file', content: 2 * MIB },
  ])('gives $title the first free suffix', async ({ content }) => {
    const { sender, receiver } = await startDevicePair();
    receiver.disk.writeFile('/downloads/photo.jpg', 'first');
    receiver.disk.writeFile('/downloads/photo (1).jpg', 'second');
    const existingHashes = receiver.hashFiles();
    await transferFiles(sender, receiver, { 'photo.jpg': content });
    expect(receiver.hashFiles()).toEqual({
      ...existingHashes,
      'photo (2).jpg': sender.hashFiles(SOURCE_PATH)['photo.jpg'],
    });
  });

  it('merges directories, and records the real path of each file', async () => {
    const { sender, receiver } = await startDevicePair();
    await transferFiles(sender, receiver, { 'Camera/a.jpg': 'a1', 'Camera/b.jpg': 'b' });
    sender.disk.deleteEntry(`${SOURCE_PATH}/Camera`);
    await transferFiles(sender, receiver, { 'Camera/a.jpg': 'a2', 'Camera/c.jpg': 'c' });
    const records = await receiver.listReceivedFiles();
    const contents = records.map((file) => [
      file.relativePath,
      receiver.disk.readText(file.localUri),
    ]);
    expect(Object.fromEntries(contents)).toEqual({
      'Camera/a.jpg': 'a1',
      'Camera/a (1).jpg': 'a2',
      'Camera/b.jpg': 'b',
      'Camera/c.jpg': 'c',
    });
  });

  it('does not write through a symbolic link', async () => {
    const { sender, receiver } = await startDevicePair();
    receiver.disk.createDirectory('/outside');
    receiver.disk.createLink('/downloads/Trip', '/outside');
    await transferFiles(sender, receiver, { 'Trip/a.txt': 'a' });
    expect(receiver.listDownloads()).toEqual(['Trip (1)/a.txt']);
  });
});
