import { MAX_ENTRY_COUNT, systemClock } from '@sidehop/core';
import { completeTransfer, requestTransfer } from '@sidehop/dev/device/driver';
import { MemoryNetwork } from '@sidehop/dev/memory/network';
import { createNodeFileSource } from '@sidehop/sidecar/adapters';
import { describe, expect, it } from 'vitest';

import { createWrongPin } from '../support/transferSteps';
import { startDevice, startReceiver } from './inProcessDevice';

async function startPair(senderAdapters) {
  const [sender, receiver] = await Promise.all([startDevice(senderAdapters), startReceiver()]);
  const sourcePath = sender.files.writeFile('notes.txt', 'abc');
  const { address, fingerprint } = receiver;
  return {
    sender,
    receiver,
    sourcePath,
    sendFiles: (overrides = {}) =>
      sender.sendCommand({
        command: 'sendFiles',
        ...address,
        fingerprint,
        sourcePaths: [sourcePath],
        ...overrides,
      }),
    requestPin: (sourcePaths = [sourcePath]) =>
      requestTransfer(sender, receiver, address, sourcePaths),
  };
}

/** Adapters whose listings have the fields that `getOverrides` resolves with. */
function overrideListings(getOverrides) {
  const fileSource = createNodeFileSource();
  async function listSource(uri) {
    const listing = await fileSource.listSource(uri);
    return { ...listing, ...(await getOverrides(listing)) };
  }
  return { fileSource: { ...fileSource, listSource } };
}

it.each([
  ['{', null, 'invalid_argument'],
  ['null', null, 'invalid_argument'],
  ['{"command":"reboot"}', 'reboot', 'invalid_argument'],
  ['{"command":"submitPin","pin":123456}', 'submitPin', 'invalid_argument'],
  ['{"command":"submitPin","pin":"123456"}', 'submitPin', 'invalid_state'],
  ['{"command":"acceptRequest"}', 'acceptRequest', 'invalid_state'],
  ['{"command":"cancelTransfer"}', 'cancelTransfer', 'invalid_state'],
])('answers the line %s with commandFailed', async (line, command, errorCode) => {
  const device = await startDevice();

  device.sendLine(line);

  expect(await device.waitForEvent('commandFailed')).toMatchObject({ command, errorCode });
});

it('reports that receive mode has stopped', async () => {
  const receiver = await startReceiver();

  receiver.sendCommand({ command: 'stopReceiving' });

  expect(await receiver.waitForEvent('receivingStopped')).toMatchObject({ stopReason: 'user' });
});

it('reports a device again when a second method finds it', async () => {
  const network = new MemoryNetwork(systemClock);
  const [scanner, receiver] = await Promise.all([
    startDevice({ ...network.addHost('192.168.1.10') }),
    startReceiver({ ...network.addHost('192.168.1.11') }),
  ]);
  await scanner.engine.setPort(receiver.address.port);
  network.isMulticastBlocked = true;

  scanner.sendCommand({ command: 'startScan' });
  const firstEvent = await scanner.waitForEvent('deviceFound');
  network.isMulticastBlocked = false;

  expect(firstEvent).toMatchObject({ fingerprint: receiver.fingerprint, source: 'http' });
  expect(await scanner.waitForEvent('deviceFound')).toMatchObject({ source: 'both' });
});

it('describes an incoming request', async () => {
  const { sender, receiver, sendFiles } = await startPair();

  sendFiles();

  expect(await receiver.waitForEvent('requestReceived')).toEqual({
    event: 'requestReceived',
    senderName: 'Laptop',
    senderFingerprint: sender.fingerprint,
    isSenderVerified: true,
    fileCount: 1,
    totalBytes: 3,
  });
});

it('keeps the session open after a refused PIN', async () => {
  const { sender, receiver, requestPin } = await startPair();
  const pin = await requestPin();

  sender.sendCommand({ command: 'submitPin', pin: createWrongPin(pin) });
  const { outgoing } = await completeTransfer(sender, receiver, pin);

  expect(outgoing.status).toBe('completed');
  expect(sender.unreadEvents).toEqual([
    { event: 'commandFailed', command: 'submitPin', errorCode: 'wrong_pin' },
  ]);
});

it('runs one transfer after another', async () => {
  const { sender, receiver, requestPin } = await startPair();

  await completeTransfer(sender, receiver, await requestPin());
  await completeTransfer(sender, receiver, await requestPin());

  expect(receiver.files.listFiles('downloads')).toEqual(['notes (1).txt', 'notes.txt']);
});

it('refuses a second sendFiles while the first is unfinished', async () => {
  const { sender, sendFiles } = await startPair();

  sendFiles();
  sendFiles();

  expect(await sender.waitForEvent('commandFailed')).toMatchObject({ errorCode: 'busy' });
});

describe('transferEnded', () => {
  it.each([
    ['declineRequest', 'receiver', 'declined'],
    ['cancelTransfer', 'receiver', 'cancelled'],
    ['cancelTransfer', 'sender', 'cancelled'],
  ])('reaches both sides after %s on the %s', async (command, side, status) => {
    const pair = await startPair();
    pair.sendFiles();
    await pair.receiver.waitForEvent('requestReceived');

    pair[side].sendCommand({ command });

    expect(await pair.sender.waitForEvent('transferEnded')).toMatchObject({ status });
    expect(await pair.receiver.waitForEvent('transferEnded')).toMatchObject({ status });
  });

  it.each([
    ['source_unreadable', { sourcePaths: ['/missing/notes.txt'] }],
    ['identity_mismatch', { fingerprint: '0'.repeat(64) }],
    ['invalid_argument', { ip: 'laptop' }],
    ['invalid_state', { sourcePaths: [] }],
  ])('reports %s for sendFiles with %j', async (errorCode, overrides) => {
    const { sender, sendFiles } = await startPair();

    sendFiles(overrides);

    expect(await sender.waitForEvent('transferEnded')).toMatchObject({
      status: 'failed',
      errorCode,
    });
  });

  it('reports a selection that is over the limit', async () => {
    const { sender, sendFiles } = await startPair(
      overrideListings(({ files }) => ({ files: Array(MAX_ENTRY_COUNT + 1).fill(files[0]) })),
    );

    sendFiles();

    expect(await sender.waitForEvent('transferEnded')).toMatchObject({
      status: 'failed',
      errorCode: 'request_too_large',
    });
  });

  it.each([
    ['picked source', {}, ['/missing/notes.txt']],
    ['entry of a directory', overrideListings(() => ({ unreadableCount: 1 })), []],
  ])('counts an unreadable %s as failed', async (_description, adapters, otherPaths) => {
    const { sender, receiver, sourcePath, requestPin } = await startPair(adapters);
    const pin = await requestPin([sourcePath, ...otherPaths]);

    const { outgoing } = await completeTransfer(sender, receiver, pin);

    expect(outgoing).toMatchObject({
      status: 'partial',
      doneCount: 1,
      failedCount: 1,
      errorCode: 'source_unreadable',
    });
  });

  it('follows a cancel while the sources are being measured', async () => {
    const { sender, sendFiles } = await startPair(overrideListings(() => new Promise(() => {})));

    sendFiles();
    sender.sendCommand({ command: 'cancelTransfer' });

    expect(await sender.waitForEvent('transferEnded')).toMatchObject({ status: 'cancelled' });
  });
});
