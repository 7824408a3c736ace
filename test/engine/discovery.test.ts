import { convertToText, DEFAULT_PORT, MULTICAST_GROUP, MULTICAST_PORT } from '@sidehop/core';
import { describe, expect, it, vi } from 'vitest';

import { createTestNetwork, startDevicePair } from '../support/testNetwork';

async function scanForDevices(device, durationMs) {
  await device.engine.startScan();
  await device.clock.advance(durationMs);
  return device.state.discoveredDevices;
}

/** Returns a list that collects every announcement on the network. */
async function captureAnnouncements(network) {
  const announcements = [];
  const { ip, multicastSocket } = network.addHost('192.168.1.250');
  await multicastSocket.joinGroup({
    group: MULTICAST_GROUP,
    port: MULTICAST_PORT,
    interfaceIps: [ip],
    onMessage: (message) => announcements.push(JSON.parse(convertToText(message))),
  });
  return announcements;
}

describe('receive mode', () => {
  it('announces at once, then every 2 s', async () => {
    const { network, clock, startReceiver } = createTestNetwork();
    const announcements = await captureAnnouncements(network);
    const { deviceId, name, platform, port, fingerprint } = (await startReceiver()).peer;

    await clock.advance(5999);

    expect(announcements).toEqual(
      Array(3).fill({ v: 1, deviceId, name, platform, port, fp: fingerprint }),
    );
  });

  it('stops announcing and leaves the group when it is turned off', async () => {
    const { receiver, network, clock } = await startDevicePair();
    const announcements = await captureAnnouncements(network);

    await receiver.engine.stopReceiving();
    await clock.advance(10_000);

    expect(announcements).toEqual([]);
    expect(receiver.host.multicastSocket.memberships.size).toBe(0);
  });

  it('keeps announcing after a scan of its own has ended', async () => {
    const { receiver, network, clock } = await startDevicePair();
    await scanForDevices(receiver, 30_000);
    const announcements = await captureAnnouncements(network);

    await clock.advance(2000);

    expect(announcements).toHaveLength(1);
  });

  it('announces after a failed joinGroup succeeds on a retry', async () => {
    const { network, clock, startDevice } = createTestNetwork();
    const device = await startDevice();
    const announcements = await captureAnnouncements(network);
    const joinGroup = vi.spyOn(device.host.multicastSocket, 'joinGroup');
    joinGroup.mockRejectedValue(new Error('EADDRNOTAVAIL'));
    await clock.advanceUntilSettled(device.engine.startReceiving());

    joinGroup.mockRestore();
    await clock.advance(2000);

    expect(announcements).toHaveLength(1);
  });
});

describe('a scan', () => {
  it('merges the results of both methods', async () => {
    const { sender, receiver } = await startDevicePair();

    expect(await scanForDevices(sender, 2500)).toMatchObject([
      { ...receiver.peer, source: 'both' },
    ]);
  });

  it('finds a device within 2.5 s by multicast alone', async () => {
    const { sender, receiver } = await startDevicePair();
    receiver.host.isFirewalled = true;

    expect(await scanForDevices(sender, 2500)).toMatchObject([{ source: 'multicast' }]);
  });

  it('finds the farthest host within 7 s when the group cannot be joined', async () => {
    const { sender } = await startDevicePair({
      sender: { ip: '192.168.1.1' },
      receiver: { ip: '192.168.1.254' },
    });
    vi.spyOn(sender.host.multicastSocket, 'joinGroup').mockRejectedValue(new Error('EPERM'));

    expect(await scanForDevices(sender, 7000)).toMatchObject([{ source: 'http' }]);
  });

  it('probes again, and so finds a device that starts receiving late', async () => {
    const { startDevice, startReceiver, network, clock } = createTestNetwork();
    const sender = await startDevice();
    network.isMulticastBlocked = true;
    await scanForDevices(sender, 10_000);

    const receiver = await startReceiver();
    await clock.advance(15_000);

    expect(sender.state.discoveredDevices).toMatchObject([receiver.peer]);
  });

  it('probes 32 hosts at a time', async () => {
    const { startDevice, network } = createTestNetwork();

    await scanForDevices(await startDevice(), 799);

    expect(network.connectionLog).toHaveLength(32);
  });

  it('ends after scanSeconds, and probes no further', async () => {
    const { sender, network, clock } = await startDevicePair();
    await sender.engine.setScanSeconds(10);
    await scanForDevices(sender, 10_000);
    expect(sender.state.scan).toEqual({ status: 'finished' });
    const connectionCount = network.connectionLog.length;

    await clock.advance(10_000);

    expect(network.connectionLog).toHaveLength(connectionCount);
  });

  it('never lists the device itself', async () => {
    const device = await createTestNetwork().startReceiver();

    expect(await scanForDevices(device, 5000)).toEqual([]);
  });

  it('drops a device that has gone since the previous scan', async () => {
    const { sender, receiver } = await startDevicePair();
    await scanForDevices(sender, 2500);

    await receiver.engine.stopReceiving();

    expect(await scanForDevices(sender, 2500)).toEqual([]);
  });

  it('replaces the membership of receive mode with a new one', async () => {
    const device = await createTestNetwork().startReceiver();
    const { memberships } = device.host.multicastSocket;
    const [previousMembership] = memberships;

    await scanForDevices(device, 0);

    expect(memberships.size).toBe(1);
    expect(memberships.has(previousMembership)).toBe(false);
  });
});

describe('the network', () => {
  const cellularInterface = { name: 'rmnet0', ip: '10.64.3.7', prefixLength: 24, kind: 'cellular' };

  it('does not include mobile data', async () => {
    const device = await createTestNetwork().startDevice();
    device.host.setInterfaces([cellularInterface]);

    await expect(device.engine.startScan()).rejects.toHaveProperty('code', 'no_network');
  });

  it('is the hotspot on a phone that also has mobile data', async () => {
    const { sender, receiver, network } = await startDevicePair();
    const hotspot = { name: 'swlan0', ip: '192.168.1.1', prefixLength: 24, kind: 'unknown' };
    sender.host.setInterfaces([cellularInterface, hotspot]);

    expect(await scanForDevices(sender, 25_000)).toMatchObject([receiver.peer]);
    expect(sender.state.localIps).toEqual([hotspot.ip]);
    expect(network.connectionLog.filter(({ ip }) => ip.startsWith('10.'))).toEqual([]);
  });

  it('takes a running scan along when it changes', async () => {
    const { sender, startReceiver, clock } = await startDevicePair();
    const otherReceiver = await startReceiver({ ip: '10.0.0.9' });
    await scanForDevices(sender, 2500);

    sender.host.joinNetwork('10.0.0.8');
    await clock.advance(2500);

    expect(sender.state.discoveredDevices).toMatchObject([
      { ...otherReceiver.peer, source: 'both' },
    ]);
  });

  it('discards the scan when it is lost', async () => {
    const { sender } = await startDevicePair();
    await scanForDevices(sender, 2500);

    sender.host.leaveNetwork();
    await sender.waitForState(({ localIps }) => localIps.length === 0);

    expect(sender.state).toMatchObject({ scan: { status: 'idle' }, discoveredDevices: [] });
  });
});

describe('probeAddress', () => {
  it('finds a device outside the /24', async () => {
    const { sender, receiver } = await startDevicePair({
      sender: { ip: '10.20.0.5' },
      receiver: { ip: '10.20.3.9' },
    });

    expect(await sender.engine.probeAddress(' 10,20,3,9 ')).toMatchObject(receiver.peer);
  });

  it.each([
    ['a public address', '203.0.113.5', 'invalid_address'],
    ['a silent host', '192.168.1.200', 'unreachable'],
    ['a closed port', `192.168.1.10:${DEFAULT_PORT + 1}`, 'unreachable'],
    ['its own address', '192.168.1.10', 'unreachable'],
  ])('rejects %s within 5 s', async (_, addressText, expectedCode) => {
    const { engine, clock } = await createTestNetwork().startReceiver({ ip: '192.168.1.10' });

    const result = clock.advanceUntilSettled(engine.probeAddress(addressText), 5000);

    await expect(result).rejects.toHaveProperty('code', expectedCode);
  });
});
