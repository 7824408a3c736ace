import { MIB } from '@sidehop/core';
import { FileData } from '@sidehop/dev/memory/fileData';
import { describe, expect, it } from 'vitest';

import { startDevicePair } from '../../support/testNetwork';
import {
  acceptRequest,
  enterPin,
  sendRequest,
  SOURCE_PATH,
  startTransfer,
  transferFiles,
  waitForTransferEnd,
} from '../../support/transferSteps';

const FILES = { 'first.txt': 'first', 'large.bin': 40 * MIB, 'last.txt': 'last' };
const MID_FILE = { afterBytes: 10 * MIB };
const LARGE_PATH = `${SOURCE_PATH}/large.bin`;

function expectOnBothSides(result, expected) {
  expect(result).toMatchObject({ outgoing: expected, incoming: expected });
}

describe('a network fault in the middle of a file', () => {
  it.each([
    { title: 'a reset', applyFault: ({ faults }) => faults.dropConnection(MID_FILE) },
    { title: 'a silent connection', applyFault: ({ faults }) => faults.stallConnection(MID_FILE) },
    {
      title: '10 s without packets',
      applyFault: ({ faults }) => faults.stallNetwork({ ...MID_FILE, durationMs: 10_000 }),
    },
    {
      title: 'a new sender address',
      applyFault: ({ faults, sender }) =>
        faults.scheduleFault(MID_FILE, () => sender.host.joinNetwork('192.168.1.99')),
    },
  ])('continues from the offset after $title', async ({ applyFault }) => {
    const setup = await startDevicePair();
    const { sender, receiver, network } = setup;
    applyFault(setup);
    expectOnBothSides(await transferFiles(sender, receiver, FILES), { status: 'completed' });
    expect(receiver.hashFiles()).toEqual(sender.hashFiles(SOURCE_PATH));
    expect(network.uploadedByteCount).toBeLessThan(48 * MIB);
  });

  it('ends both sides as partial after 15 s without packets', async () => {
    const { sender, receiver, faults } = await startDevicePair();
    faults.stallNetwork(MID_FILE);
    const result = await transferFiles(sender, receiver, FILES);
    expectOnBothSides(result, {
      status: 'partial',
      errorCode: 'connection_lost',
      doneCount: 1,
      failedCount: 2,
      endedAt: result.outgoing.startedAt + 15_000,
    });
    expect(receiver.listDownloads()).toEqual(['first.txt']);
  });

  it('checks the certificate again when it reconnects', async () => {
    const { sender, receiver, faults, startReceiver } = await startDevicePair();
    const { ip } = receiver.peer;
    faults.scheduleFault(MID_FILE, () => receiver.host.joinNetwork('192.168.1.99'));
    await startTransfer(sender, receiver, FILES);
    await receiver.waitForIncoming('ended');
    await startReceiver({ ip });
    expect((await sender.waitForOutgoing('ended')).errorCode).toBe('identity_mismatch');
  });

  it('stops receive mode and deletes the .part file when the receiver leaves the network', async () => {
    const { sender, receiver, faults } = await startDevicePair();
    faults.scheduleFault(MID_FILE, () => receiver.host.leaveNetwork());
    await transferFiles(sender, receiver, FILES);
    expect(receiver.state.receiver).toEqual({ status: 'off', stopReason: 'networkLost' });
    expect(receiver.listDownloads()).toEqual(['first.txt']);
  });
});

describe('the disk of the receiver', () => {
  it('stops a transfer that does not fit before it writes anything', async () => {
    const { sender, receiver } = await startDevicePair();
    receiver.disk.freeBytes = 30 * MIB;
    expectOnBothSides(await transferFiles(sender, receiver, FILES), {
      status: 'failed',
      errorCode: 'insufficient_storage',
      failedCount: 3,
    });
    expect(receiver.listDownloads()).toEqual([]);
  });

  it('fails every unfinished file when it fills', async () => {
    const { sender, receiver, faults } = await startDevicePair();
    faults.fillDisk(receiver.disk, MID_FILE);
    expectOnBothSides(await transferFiles(sender, receiver, FILES), {
      status: 'partial',
      errorCode: 'insufficient_storage',
      failedCount: 2,
    });
    expect(receiver.listDownloads()).toEqual(['first.txt']);
  });

  it('fails only the files of a directory that refuses writes', async () => {
    const { sender, receiver } = await startDevicePair();
    receiver.disk.createDirectory('/downloads/locked');
    receiver.disk.denyAccess('/downloads/locked');
    const result = await transferFiles(sender, receiver, {
      'locked/a': 'a',
      'locked/b': 20 * MIB,
      c: 'c',
    });
    expectOnBothSides(result, {
      status: 'partial',
      errorCode: 'write_failed',
      doneCount: 1,
      failedCount: 2,
    });
  });

  it('can pause for a minute without a timeout', async () => {
    const { sender, receiver, faults, clock } = await startDevicePair();
    faults.scheduleFault(MID_FILE, () => receiver.disk.pauseWrites());
    await startTransfer(sender, receiver, FILES);
    await clock.advance(60_000);
    receiver.disk.resumeWrites();
    expectOnBothSides(await waitForTransferEnd(sender, receiver), { status: 'completed' });
    expect(receiver.hashFiles()).toEqual(sender.hashFiles(SOURCE_PATH));
  });

  it('holds the sender back while it pauses, through every reconnection', async () => {
    const { sender, receiver, clock } = await startDevicePair();
    receiver.disk.pauseWrites();
    await startTransfer(sender, receiver, { 'large.bin': 500 * MIB });
    await clock.advance(60_000);
    expect(receiver.state.incomingTransfer.sentBytes).toBeLessThanOrEqual(16 * MIB);
  });
});

describe('a source that changes during the transfer', () => {
  it.each([
    {
      title: 'grows',
      errorCode: 'source_changed',
      changeSource: (disk) => disk.getFile(LARGE_PATH).data.append(new Uint8Array(1)),
    },
    {
      title: 'shrinks',
      errorCode: 'source_changed',
      changeSource: (disk) => disk.writeFile(LARGE_PATH, 'short'),
    },
    {
      title: 'is rewritten at equal size',
      errorCode: 'source_changed',
      changeSource: (disk) => disk.writeFile(LARGE_PATH, FileData.createSynthetic(40 * MIB), 1),
    },
    {
      title: 'is deleted',
      errorCode: 'source_unreadable',
      changeSource: (disk) => disk.deleteEntry(LARGE_PATH),
    },
  ])('fails alone with $errorCode when it $title', async ({ errorCode, changeSource }) => {
    const { sender, receiver, faults } = await startDevicePair();
    faults.scheduleFault(MID_FILE, () => changeSource(sender.disk));
    expectOnBothSides(await transferFiles(sender, receiver, FILES), {
      status: 'partial',
      errorCode,
      failedCount: 1,
    });
    expect(receiver.listDownloads()).toEqual(['first.txt', 'last.txt']);
  });

  it('fails alone when it is a small file in a batch', async () => {
    const { sender, receiver } = await startDevicePair();
    await sendRequest(sender, receiver, { a: 'a', b: 'b', c: 'c' });
    sender.disk.writeFile(`${SOURCE_PATH}/b`, 'longer');
    await enterPin(sender, await acceptRequest(receiver));
    expectOnBothSides(await waitForTransferEnd(sender, receiver), {
      status: 'partial',
      errorCode: 'source_changed',
    });
    expect(receiver.listDownloads()).toEqual(['a', 'c']);
  });
});

describe('a cancel in the middle of a file', () => {
  it.each([
    {
      title: 'the sender',
      cancelTransfer: ({ sender }) =>
        sender.engine.cancelTransfer(sender.state.outgoingTransfer.id),
    },
    {
      title: 'the receiver',
      cancelTransfer: ({ receiver }) =>
        receiver.engine.cancelTransfer(receiver.state.incomingTransfer.id),
    },
    {
      title: 'turning receive mode off',
      cancelTransfer: ({ receiver }) => receiver.engine.stopReceiving(),
    },
    {
      title: 'quitting the receiver',
      cancelTransfer: ({ receiver }) => receiver.engine.shutDown(),
    },
  ])('by $title keeps the finished file and deletes the .part file', async ({ cancelTransfer }) => {
    const setup = await startDevicePair();
    const { sender, receiver, faults } = setup;
    faults.scheduleFault(MID_FILE, () => cancelTransfer(setup));
    expectOnBothSides(await transferFiles(sender, receiver, FILES), {
      status: 'cancelled',
      doneCount: 1,
      cancelledCount: 2,
    });
    expect(receiver.listDownloads()).toEqual(['first.txt']);
    expect(sender.fileSource.openReaderCount).toBe(0);
  });
});

describe('sendRemaining', () => {
  async function sendRemaining(sender, receiver) {
    await sender.clock.advanceUntilSettled(sender.engine.sendRemaining());
    await enterPin(sender, await acceptRequest(receiver));
    return waitForTransferEnd(sender, receiver);
  }

  it('offers only the files that did not arrive', async () => {
    const { sender, receiver, faults } = await startDevicePair();
    faults.stallNetwork(MID_FILE);
    await transferFiles(sender, receiver, FILES);
    expectOnBothSides(await sendRemaining(sender, receiver), { status: 'completed', fileCount: 2 });
    expect(receiver.hashFiles()).toEqual(sender.hashFiles(SOURCE_PATH));
  });

  it('sends the new content of a file that changed', async () => {
    const { sender, receiver, faults } = await startDevicePair();
    faults.scheduleFault(MID_FILE, () => sender.disk.writeFile(LARGE_PATH, 'edited'));
    await transferFiles(sender, receiver, FILES);
    await sendRemaining(sender, receiver);
    expect(receiver.disk.readText('/downloads/large.bin')).toBe('edited');
  });
});
