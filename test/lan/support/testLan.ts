import { createLan } from '@sidehop/dev/lan/lan';
import { expect, onTestFinished } from 'vitest';

import { createTemporaryDirectory } from '../../contracts/nodeResources';
import { LanClient } from './lanClient';
import { LanDevice } from './lanDevice';

/** A LAN that is removed when the test finishes. Anything that a device logged fails the test. */
export async function createTestLan() {
  const lan = await createLan();
  const temporaryDirectory = createTemporaryDirectory();
  const devices = [];
  onTestFinished(async () => {
    await Promise.all(devices.map((device) => device.driver?.killProcess()));
    await lan.removeLan();
    const log = devices.map((device) => device.readLog()).join('');
    temporaryDirectory.dispose();
    expect(log).toBe('');
  });

  async function startDevice({ ip, prefixLength, volumeBytes, ...launchOptions } = {}) {
    const host = await lan.addHost(ip, prefixLength);
    const device = new LanDevice(host, temporaryDirectory.getPath(host.portName));
    if (volumeBytes) await device.mountVolumes(volumeBytes);
    devices.push(device);
    await device.launch(launchOptions);
    return device;
  }

  async function startReceiver(options) {
    const device = await startDevice(options);
    await device.startReceiving();
    return device;
  }

  return { lan, startDevice, startReceiver };
}

/** A LAN with a sender, and a receiver that is in receive mode. */
export async function startDevicePair(options = {}) {
  const testLan = await createTestLan();
  const [sender, receiver] = await Promise.all([
    testLan.startDevice(options.sender),
    testLan.startReceiver(options.receiver),
  ]);
  return { ...testLan, sender, receiver };
}

/** A LAN with a receiver, and a client that shares no code with the app's sender. */
export async function startReceiverWithClient(receiverOptions) {
  const testLan = await createTestLan();
  const receiver = await testLan.startReceiver(receiverOptions);
  return { ...testLan, receiver, client: new LanClient(await testLan.lan.addHost(), receiver) };
}
