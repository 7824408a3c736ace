import { rmSync, writeFileSync } from 'node:fs';

import { MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { writeSparseFile, writeTree } from './support/files';
import { startDevicePair } from './support/testLan';
import {
  expectDownloads,
  expectOnBothSides,
  LARGE_FILE_BYTES,
  obtainPin,
  sendRequest,
  startSlowTransfer,
  transferFiles,
  waitForTransferEnd,
} from './support/transferSteps';

const SMALL_VOLUME = { receiver: { volumeBytes: 16 * MIB } };

describe('a full disk', () => {
  it('stops 3 GB before writing to 2 GB of free space', async () => {
    const { sender, receiver } = await startDevicePair({ receiver: { volumeBytes: 2e9 } });
    writeSparseFile(sender.getSourcePath('video.mp4'), 3e9);
    expectOnBothSides(await transferFiles(sender, receiver, { 'a.txt': 'a' }), {
      status: 'failed',
      errorCode: 'insufficient_storage',
    });
    expect(receiver.listDownloads()).toEqual([]);
  });

  it('fails the unfinished files when another program fills it', async () => {
    const { sender, receiver } = await startSlowTransfer();
    const fillerPath = receiver.getDownloadPath('filler');
    expect(() => writeFileSync(fillerPath, Buffer.alloc(2 * LARGE_FILE_BYTES))).toThrow('ENOSPC');
    expectOnBothSides(await waitForTransferEnd(sender, receiver), {
      status: 'partial',
      errorCode: 'insufficient_storage',
      failedCount: 2,
    });
    expect(receiver.listDownloads()).toEqual(['1-first.txt', 'filler']);
  });

  it('keeps only whole files when the blocks of small files fill it', async () => {
    const { sender, receiver } = await startDevicePair({ receiver: { volumeBytes: 2 * MIB } });
    const files = Array.from({ length: 1000 }, (_, index) => [`small/${index}`, 100]);
    const result = await transferFiles(sender, receiver, Object.fromEntries(files));
    const paths = receiver.listDownloads();
    expectOnBothSides(result, { errorCode: 'insufficient_storage', doneCount: paths.length });
    expectDownloads(sender, receiver, paths);
  });
});

describe('a read-only download directory', () => {
  it('refuses Accept, and keeps the request until it is writable', async () => {
    const { sender, receiver } = await startDevicePair(SMALL_VOLUME);
    writeTree(sender.sourceDirectory, { 'a.txt': 'a' });
    await receiver.host.setVolumeMode(receiver.downloadDirectory, 'ro');
    sendRequest(sender, receiver);
    await receiver.waitForEvent('requestReceived');
    receiver.sendCommand('acceptRequest');
    expect((await receiver.waitForEvent('commandFailed')).errorCode).toBe(
      'download_directory_unavailable',
    );

    await receiver.host.setVolumeMode(receiver.downloadDirectory, 'rw');
    receiver.sendCommand('acceptRequest');
    expect((await receiver.waitForEvent('pinIssued')).pin).toHaveLength(6);
  });

  it('fails every file when it became read-only after Accept', async () => {
    const { sender, receiver } = await startDevicePair(SMALL_VOLUME);
    writeTree(sender.sourceDirectory, { a: 'a', b: 8 * MIB, 'directory/c': 'c' });
    const pin = await obtainPin(sender, receiver);
    await receiver.host.setVolumeMode(receiver.downloadDirectory, 'ro');
    sender.sendCommand('submitPin', { pin });
    expectOnBothSides(await waitForTransferEnd(sender, receiver), {
      status: 'failed',
      errorCode: 'write_failed',
      failedCount: 3,
    });
  });
});

describe('a download directory that was deleted', () => {
  it('is created again', async () => {
    const { sender, receiver } = await startDevicePair();
    rmSync(receiver.downloadDirectory, { recursive: true });
    await transferFiles(sender, receiver, { 'a.txt': 'a' });
    expectDownloads(sender, receiver);
  });
});
