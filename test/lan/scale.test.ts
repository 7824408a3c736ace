import { MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { writeSparseFile } from './support/files';
import { countCpuTicks, trackMemoryGrowth } from './support/processUsage';
import { startDevicePair } from './support/testLan';
import {
  expectDownloads,
  expectOnBothSides,
  measureDuration,
  obtainPin,
  transferFiles,
  waitForDownload,
  waitForTransferEnd,
} from './support/transferSteps';

const GIB = 1024 * MIB;

describe('one large file', () => {
  it.each([
    ['2 GiB', 2 * GIB],
    ['4 GiB + 1 byte', 4 * GIB + 1],
  ])('of %s arrives intact with at most 64 MiB of memory growth on each side', async (_, size) => {
    const { sender, receiver } = await startDevicePair();
    writeSparseFile(sender.getSourcePath('video.mp4'), size);
    const growthGetters = [sender, receiver].map(trackMemoryGrowth);
    expectOnBothSides(await transferFiles(sender, receiver), { status: 'completed' });
    for (const getGrowth of growthGetters) expect(getGrowth() / MIB).toBeLessThanOrEqual(64);
    expectDownloads(sender, receiver);
  });
});

describe('15,000 files of 100 KB', () => {
  const getPath = (index) => `Camera/${String(index).padStart(5, '0')}.jpg`;

  /** Resolves as the PIN is submitted. The files are sent in the order of their indexes. */
  async function startManyFiles() {
    const setup = await startDevicePair({ receiver: { volumeBytes: 2 * GIB } });
    const { sender, receiver } = setup;
    for (let index = 0; index < 15_000; index += 1) {
      writeSparseFile(sender.getSourcePath(getPath(index)), 100_000);
    }
    sender.sendCommand('submitPin', { pin: await obtainPin(sender, receiver) });
    return setup;
  }

  it('arrive intact, the last thousand in at most 1.5 times the CPU time of the first', async () => {
    const { sender, receiver } = await startManyFiles();
    async function countTicksUntil(index) {
      const ticksBefore = countCpuTicks(sender) + countCpuTicks(receiver);
      await waitForDownload(receiver, getPath(index));
      return countCpuTicks(sender) + countCpuTicks(receiver) - ticksBefore;
    }
    const firstThousandTicks = await countTicksUntil(999);
    await waitForDownload(receiver, getPath(13_999));
    const lastThousandTicks = await countTicksUntil(14_999);

    expect(lastThousandTicks).toBeLessThanOrEqual(1.5 * firstThousandTicks);
    expectOnBothSides(await waitForTransferEnd(sender, receiver), { doneCount: 15_000 });
    expectDownloads(sender, receiver);
  });

  it.each(['sender', 'receiver'])('stop within 1 s of a cancel by the %s', async (side) => {
    const setup = await startManyFiles();
    const { sender, receiver } = setup;
    await waitForDownload(receiver, getPath(2000));
    setup[side].sendCommand('cancelTransfer');
    const { result, durationMs } = await measureDuration(waitForTransferEnd(sender, receiver));

    expect(durationMs).toBeLessThanOrEqual(1000);
    const paths = receiver.listDownloads();
    expectOnBothSides(result, { status: 'cancelled', doneCount: paths.length });
    expectDownloads(sender, receiver, paths);
  });
});
