import { describe, expect, it } from 'vitest';

import { startDevicePair } from '../support/testNetwork';
import { transferFiles } from '../support/transferSteps';

async function connectDevices(sender, receiver) {
  const { outgoing, incoming } = await transferFiles(sender, receiver, { 'a.txt': 'a' });
  await sender.engine.dismissTransfer(outgoing.id);
  await receiver.engine.dismissTransfer(incoming.id);
}

/** The sender has saved the receiver. `stages` collects the stages of its reconnections. */
async function startConnectedPair() {
  const devices = await startDevicePair();
  const { sender, receiver, clock } = devices;
  await connectDevices(sender, receiver);
  const { fingerprint } = receiver.peer;
  const stages = [];
  sender.engine.subscribe(({ reconnection }) => reconnection && stages.push(reconnection.stage));
  const reconnectReceiver = () =>
    clock.advanceUntilSettled(sender.engine.reconnectDevice(fingerprint));
  return { ...devices, fingerprint, stages, reconnectReceiver };
}

describe('saved devices', () => {
  it('list the most recently connected first', async () => {
    const { sender, receiver, startReceiver } = await startConnectedPair();

    await connectDevices(sender, await startReceiver({ name: 'Second' }));
    await connectDevices(sender, await startReceiver({ name: 'Third' }));
    await connectDevices(sender, receiver);

    expect(sender.state.knownDevices.map(({ name }) => name)).toEqual([
      'Receiver',
      'Third',
      'Second',
    ]);
  });

  it('keep the nickname and the first date at a new address', async () => {
    const { sender, receiver, fingerprint, clock } = await startConnectedPair();
    const [{ firstSeenAt }] = sender.state.knownDevices;
    await sender.engine.renameDevice(fingerprint, ' Laptop ');
    receiver.host.joinNetwork('192.168.1.99');
    await clock.advance(1000);
    await receiver.engine.startReceiving();

    await connectDevices(sender, receiver);

    expect(sender.state.knownDevices).toMatchObject([
      { nickname: 'Laptop', firstSeenAt, lastIp: '192.168.1.99' },
    ]);
  });

  it('stay listed when trust is withdrawn', async () => {
    const { sender, fingerprint } = await startConnectedPair();

    await sender.engine.untrustDevice(fingerprint);

    expect(sender.state.knownDevices).toMatchObject([{ fingerprint, trusted: false }]);
  });

  it('stay forgotten after a restart', async () => {
    const { sender, fingerprint } = await startConnectedPair();

    await sender.engine.forgetDevice(fingerprint);
    await sender.restart();

    expect(sender.state.knownDevices).toEqual([]);
  });

  it('are not changed by a scan', async () => {
    const { sender, receiver } = await startConnectedPair();
    const { knownDevices } = sender.state;
    await receiver.engine.setDeviceName('Renamed');

    await sender.engine.startScan();
    await sender.waitForState(({ discoveredDevices }) => discoveredDevices[0]?.source === 'both');

    expect(sender.state.knownDevices).toEqual(knownDevices);
  });
});

describe('reconnectDevice', () => {
  it.each([
    ['its last address', '192.168.1.11', ['lastAddress']],
    ['a nearby address', '192.168.1.15', ['lastAddress', 'targetedProbe']],
    ['a distant address', '192.168.1.200', ['lastAddress', 'targetedProbe', 'fullScan']],
  ])('finds a device at %s', async (_, ip, expectedStages) => {
    const { sender, receiver, stages, reconnectReceiver } = await startConnectedPair();
    receiver.host.joinNetwork(ip);
    await receiver.engine.startReceiving();

    expect(await reconnectReceiver()).toMatchObject(receiver.peer);
    expect(stages).toEqual(expectedStages);
    expect(sender.state.reconnection).toBeNull();
  });

  it('rejects with unreachable when the device is not receiving', async () => {
    const { sender, receiver, reconnectReceiver } = await startConnectedPair();
    await receiver.engine.stopReceiving();

    await expect(reconnectReceiver()).rejects.toHaveProperty('code', 'unreachable');
    expect(sender.state.reconnection).toBeNull();
  });

  it('does not accept another identity at the last address', async () => {
    const { receiver, reconnectReceiver } = await startConnectedPair();
    await receiver.engine.regenerateIdentity();

    await expect(reconnectReceiver()).rejects.toHaveProperty('code', 'unreachable');
  });

  it('rejects with no_network when Wi-Fi is off', async () => {
    const { sender, reconnectReceiver } = await startConnectedPair();
    sender.host.leaveNetwork();

    await expect(reconnectReceiver()).rejects.toHaveProperty('code', 'no_network');
  });

  it("sends no probe into a hotspot's carrier network", async () => {
    const { sender, network, reconnectReceiver } = await startConnectedPair();
    sender.host.setInterfaces([
      { name: 'pdp_ip0', ip: '10.64.3.7', prefixLength: 32, kind: 'cellular' },
      { name: 'bridge100', ip: '172.20.10.1', prefixLength: 28, kind: 'hotspot' },
    ]);
    network.connectionLog.length = 0;

    await expect(reconnectReceiver()).rejects.toHaveProperty('code', 'unreachable');

    expect(network.connectionLog.filter(({ ip }) => !ip.startsWith('172.20.10.'))).toEqual([]);
  });

  it.each(['lastAddress', 'targetedProbe', 'fullScan'])('is cancelled in %s', async (stage) => {
    const { sender, receiver, fingerprint } = await startConnectedPair();
    receiver.host.leaveNetwork();
    const result = sender.engine.reconnectDevice(fingerprint).catch((error) => error.code);
    await sender.waitForState(({ reconnection }) => reconnection?.stage === stage);

    await sender.engine.cancelReconnection();

    expect(await result).toBe('cancelled');
    expect(sender.state.reconnection).toBeNull();
  });
});
