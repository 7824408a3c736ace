import type { Address, DevicePlatform, EngineAdapters } from '@sidehop/core';
import { ManualClock } from '@sidehop/dev/memory/manualClock';
import { MemoryNetwork } from '@sidehop/dev/memory/network';
import { expect, onTestFinished } from 'vitest';

import { createTestCryptoProvider } from './cryptoProvider';
import { TestClient } from './testClient';
import { TestDevice } from './testDevice';

interface DeviceOptions {
  name?: string;
  platform?: DevicePlatform;
  ip?: string;
  adapters?: Partial<EngineAdapters>;
}

/**
 * An in-memory network on a manual clock. When the test finishes, its devices shut down, and any
 * crash report that the test did not take fails it.
 */
export function createTestNetwork() {
  const clock = new ManualClock();
  const network = new MemoryNetwork(clock);
  const cryptoProvider = createTestCryptoProvider();
  const addHost = (ip = `192.168.1.${10 + network.hosts.length}`) => network.addHost(ip);

  /** The device has no engine until `launch`. */
  function createDevice({ name, platform = 'macos', ip, adapters }: DeviceOptions = {}) {
    const host = addHost(ip);
    const defaultDeviceName = name ?? `Device ${network.hosts.length}`;
    const device = new TestDevice(host, clock, {
      platform,
      defaultDeviceName,
      cryptoProvider,
      ...adapters,
    });
    onTestFinished(async () => {
      device.disk.resumeWrites();
      await device.shutDown();
      expect(device.crashReporter.takeErrors()).toEqual([]);
    });
    return device;
  }

  async function startDevice(options?: DeviceOptions) {
    const device = createDevice(options);
    await device.launch();
    return device;
  }

  async function startReceiver(options?: DeviceOptions) {
    const device = await startDevice(options);
    await clock.advanceUntilSettled(device.engine.startReceiving());
    return device;
  }

  function createClient(serverAddress: Address, clientIp?: string) {
    return new TestClient(addHost(clientIp).transport, clock, serverAddress);
  }

  return {
    clock,
    network,
    faults: network.faults,
    createDevice,
    startDevice,
    startReceiver,
    createClient,
  };
}

/** A network with a sender, and a receiver that is in receive mode. */
export async function startDevicePair(
  options: { sender?: DeviceOptions; receiver?: DeviceOptions } = {},
) {
  const testNetwork = createTestNetwork();
  const sender = await testNetwork.startDevice({ name: 'Sender', ...options.sender });
  const receiver = await testNetwork.startReceiver({ name: 'Receiver', ...options.receiver });
  return { ...testNetwork, sender, receiver };
}
