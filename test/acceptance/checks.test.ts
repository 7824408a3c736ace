// The product's acceptance tests, on the engine. test/browser/ checks their screens.

import { assessTrust, MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { createTestNetwork, startDevicePair } from '../support/testNetwork';
import {
  acceptRequest,
  createWrongPin,
  enterPin,
  selectFiles,
  sendRequest,
  SOURCE_PATH,
  startTransfer,
  transferFiles,
} from '../support/transferSteps';

const THREE_FILES_AND_A_DIRECTORY = {
  'Itinerary.pdf': 842_000,
  'Harbour.mov': 5 * MIB,
  'notes.txt': 'Pack light.',
  'Lisbon/tram.jpg': 300_000,
  'Lisbon/Day 2/castle.jpg': 400_000,
};

async function showPin() {
  const pair = await startDevicePair();
  await sendRequest(pair.sender, pair.receiver, { 'notes.txt': 'Pack light.' });
  return { ...pair, pin: await acceptRequest(pair.receiver) };
}

describe('1. Fresh install', () => {
  it('has received nothing', async () => {
    const device = await createTestNetwork().startDevice();

    expect(await device.listReceivedFiles()).toEqual([]);
  });

  it('has a fingerprint of 64 hex characters', async () => {
    const device = await createTestNetwork().startDevice();

    expect(device.state.profile.fingerprint).toMatch(/^[0-9a-f]{64}$/);
  });
});

describe('2. Discovery', () => {
  it('finds a receiver within 5 s, while the scan runs', async () => {
    const { sender, receiver, clock } = await startDevicePair();

    await sender.engine.startScan();
    await clock.advance(5000);

    expect(sender.state.scan.status).toBe('scanning');
    expect(sender.state.discoveredDevices).toMatchObject([receiver.peer]);
  });
});

describe('3. Multicast blocked', () => {
  it('finds a receiver at the far end of the subnet, with the http source', async () => {
    const { sender, receiver, network } = await startDevicePair({
      receiver: { ip: '192.168.1.254' },
    });
    network.isMulticastBlocked = true;

    await sender.engine.startScan();
    await sender.waitForState(({ scan }) => scan.status === 'finished');

    expect(sender.state.discoveredDevices).toMatchObject([{ ...receiver.peer, source: 'http' }]);
  });
});

describe('4. First contact', () => {
  it("asks for trust in the receiver's fingerprint", async () => {
    const { sender, receiver } = await startDevicePair();

    await sender.engine.startScan();
    const device = await sender.waitForState(({ discoveredDevices }) => discoveredDevices[0]);

    expect(device.fingerprint).toBe(receiver.state.profile.fingerprint);
    expect(assessTrust(sender.state.knownDevices, device)).toEqual({ level: 'new' });
  });

  it('does not contact the receiver unless the user chooses Trust', async () => {
    const { sender, receiver, network, clock } = await startDevicePair();
    await selectFiles(sender, { 'notes.txt': 'Pack light.' });

    await expect(sender.engine.sendFiles(receiver.peer, false)).rejects.toMatchObject({
      code: 'not_trusted',
    });
    await clock.advance(5000);

    expect(network.connectionLog).toEqual([]);
    expect(receiver.state.incomingTransfer).toBeNull();
  });
});

describe('5. Request and PIN', () => {
  it('lists every path and the total size', async () => {
    const { sender, receiver } = await startDevicePair();

    const request = await sendRequest(sender, receiver, THREE_FILES_AND_A_DIRECTORY);

    const rows = await receiver.listTransferRows(request.id, 'request');
    const paths = rows
      .filter(({ kind }) => kind === 'file')
      .map(({ directoryPath, name }) => (directoryPath ? `${directoryPath}/${name}` : name));
    expect(paths.sort()).toEqual(Object.keys(THREE_FILES_AND_A_DIRECTORY).sort());
    expect(request).toMatchObject({ fileCount: 5, totalBytes: 6_784_891 });
  });

  it('issues a 6-digit PIN for 5 minutes on Accept', async () => {
    const { receiver, clock, pin } = await showPin();

    expect(pin).toMatch(/^\d{6}$/);
    expect(receiver.state.incomingTransfer.pinExpiresAt - clock.getTime()).toBe(300_000);
  });
});

describe('6. Successful transfer', () => {
  it('delivers every file with the SHA-256 of its source', async () => {
    const { sender, receiver } = await startDevicePair();

    const { outgoing, incoming } = await transferFiles(
      sender,
      receiver,
      THREE_FILES_AND_A_DIRECTORY,
    );

    expect(outgoing).toMatchObject({ status: 'completed', doneCount: 5 });
    expect(incoming).toMatchObject({ status: 'completed', doneCount: 5 });
    expect(receiver.hashFiles()).toEqual(sender.hashFiles(SOURCE_PATH));
  });

  it('lists the received files newest first', async () => {
    const { sender, receiver } = await startDevicePair();

    await transferFiles(sender, receiver, {
      'first.txt': '1',
      'second.txt': '2',
      'third.txt': '3',
    });

    const names = (await receiver.listReceivedFiles()).map(({ name }) => name);
    expect(names).toEqual(['third.txt', 'second.txt', 'first.txt']);
  });
});

describe('7. Lockout', () => {
  /** Resolves with the length of the lockout that follows. */
  async function enterFiveWrongPins({ sender, clock, pin }) {
    for (const code of ['wrong_pin', 'wrong_pin', 'wrong_pin', 'wrong_pin', 'locked']) {
      await expect(enterPin(sender, createWrongPin(pin))).rejects.toMatchObject({ code });
    }
    return sender.state.outgoingTransfer.lockoutUntil - clock.getTime();
  }

  it('locks for 30 s after five wrong PINs, and for 60 s after five more', async () => {
    const session = await showPin();

    expect(await enterFiveWrongPins(session)).toBe(30_000);
    expect(await enterFiveWrongPins(session)).toBe(60_000);
  });

  it('refuses even the correct PIN until the lockout ends', async () => {
    const { sender, clock, pin } = await showPin();
    await enterFiveWrongPins({ sender, clock, pin });

    await clock.advance(29_999);
    await expect(sender.engine.submitPin(pin)).rejects.toMatchObject({ code: 'locked' });
    await enterPin(sender, pin);

    expect((await sender.waitForOutgoing('ended')).status).toBe('completed');
  });
});

describe('8. PIN expiry', () => {
  it('refuses the correct PIN after 5 minutes', async () => {
    const { sender, receiver, clock, pin } = await showPin();

    await clock.advance(300_000);

    await expect(sender.engine.submitPin(pin)).rejects.toMatchObject({ code: 'expired' });
    expect(sender.state.outgoingTransfer.status).toBe('expired');
    expect(receiver.state.incomingTransfer.status).toBe('expired');
    expect(receiver.listDownloads()).toEqual([]);
  });
});

describe('9. Network drop', () => {
  it('fails a running 2 GB file within 15 s, and leaves no .part file', async () => {
    const { sender, receiver, clock, faults } = await startDevicePair();
    faults.scheduleFault({ afterBytes: 100 * MIB }, () => sender.host.leaveNetwork());
    await startTransfer(sender, receiver, { 'film.mkv': 2e9 });
    await sender.waitForState(({ localIps }) => localIps.length === 0);
    expect(receiver.listDownloads()).toEqual([expect.stringMatching(/\.part$/)]);

    await clock.advance(15_000);

    const rows = await receiver.listTransferRows(receiver.state.incomingTransfer.id, 'progress');
    expect(rows).toMatchObject([{ name: 'film.mkv', status: 'failed' }]);
    expect(receiver.listDownloads()).toEqual([]);
  });
});

describe('10. Path attack', () => {
  it('answers ../x with 400, and writes nothing', async () => {
    const { receiver, createClient } = await startDevicePair();

    const response = await createClient(receiver.peer).prepareFiles([
      { relativePath: '../x', size: 1 },
    ]);

    expect(response).toEqual({ statusCode: 400, body: { error: 'invalid_path' } });
    expect(receiver.state.incomingTransfer).toBeNull();
    expect(receiver.disk.listFiles('/')).toEqual([]);
  });
});

describe('11. Filter', () => {
  it('lists only the zip under archives', async () => {
    const { sender, receiver } = await startDevicePair();
    await transferFiles(sender, receiver, { 'tram.jpg': 1000, 'backup.zip': 2000 });

    expect(await receiver.listReceivedFiles({ category: 'archive' })).toMatchObject([
      { name: 'backup.zip' },
    ]);
  });
});

describe('12. Offline', () => {
  it('sends a file on a network with no other host, contacting only the receiver', async () => {
    const { sender, receiver, network } = await startDevicePair();

    const { outgoing } = await transferFiles(sender, receiver, { 'notes.txt': 'Pack light.' });

    expect(outgoing.status).toBe('completed');
    expect(new Set(network.connectionLog.map(({ ip }) => ip))).toEqual(new Set([receiver.host.ip]));
  });
});
