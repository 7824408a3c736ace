import { waitForDuration } from '@sidehop/core';
import { createEngine } from '@sidehop/core/engine';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTestNetwork, startDevicePair } from '../support/testNetwork';
import { transferFiles } from '../support/transferSteps';

function createLoadingEngine(adapters = {}) {
  const engine = createEngine(createTestNetwork().createDevice({ adapters }).adapters);
  onTestFinished(() => engine.shutDown());
  return engine;
}

function createFailingReporter() {
  const reportError = vi.fn(() => {
    throw new Error('reporter defect');
  });
  return { reportError };
}

describe('start-up', () => {
  it('reports each stage of a first launch', async () => {
    const engine = createLoadingEngine();
    const statuses = [];
    engine.subscribe(({ startup }) => startup && statuses.push(startup.status));

    await engine.refreshNetwork();

    expect(statuses).toEqual(['loading', 'creatingIdentity', 'ready']);
  });

  it('holds a command back until it is ready', async () => {
    const engine = createLoadingEngine();

    await engine.setDeviceName('Kitchen');

    expect(engine.getState().profile.name).toBe('Kitchen');
  });

  it('refuses commands after it failed', async () => {
    const device = createTestNetwork().createDevice();
    device.secretStore.isLocked = true;
    await device.launch();

    await expect(device.engine.startScan()).rejects.toHaveProperty('code', 'engine_unavailable');
  });

  it('succeeds without a network and without a download directory', async () => {
    const device = createTestNetwork().createDevice();
    device.host.leaveNetwork();
    device.disk.denyAccess('/downloads');

    await device.launch();

    expect(device.state).toMatchObject({
      startup: { status: 'ready' },
      localIps: [],
      downloadDirectory: { status: 'unavailable' },
    });
  });

  it('needs no write after the first launch', async () => {
    const device = await createTestNetwork().startDevice();
    device.keyValueStore.isReadOnly = true;

    await device.restart();

    expect(device.state.startup.status).toBe('ready');
  });
});

describe('a command', () => {
  it.each([
    ['setDeviceName', ['   ']],
    ['setDeviceName', ['x'.repeat(33)]],
    ['setDeviceName', []],
    ['setScanSeconds', [9]],
    ['setScanSeconds', [61]],
    ['setScanSeconds', ['25']],
    ['setPort', [65_536]],
    ['forgetDevice', ['not a fingerprint']],
    ['addSources', [[{ uri: 1 }]]],
    ['sendFiles', [{ ip: 'example.com' }, true]],
    ['getSelectionEntries', [{ offset: -1, limit: 10 }]],
    ['deleteReceivedFiles', [null]],
  ])('%s refuses the arguments %j', async (name, args) => {
    const engine = createLoadingEngine();

    await expect(engine[name](...args)).rejects.toHaveProperty('code', 'invalid_argument');
  });

  it('reports an unexpected exception, and rejects with internal_error', async () => {
    const device = await createTestNetwork().startDevice();
    const error = new TypeError('adapter defect');
    vi.spyOn(device.adapters.downloadStorage, 'openRoot').mockRejectedValue(error);

    await expect(device.engine.setDownloadDir('/card')).rejects.toHaveProperty(
      'code',
      'internal_error',
    );

    expect(device.crashReporter.takeErrors()).toEqual([error]);
  });

  it('rejects in the same way when the crash reporter throws', async () => {
    const crashReporter = createFailingReporter();
    const device = await createTestNetwork().startDevice({ adapters: { crashReporter } });
    vi.spyOn(device.adapters.downloadStorage, 'openRoot').mockRejectedValue(new TypeError());

    await expect(device.engine.setDownloadDir('/card')).rejects.toHaveProperty(
      'code',
      'internal_error',
    );
  });

  it('that only reads does not publish coalesced changes early', async () => {
    const { sender, clock } = await startDevicePair();
    await sender.engine.startScan();
    await clock.advance(50);

    await sender.listReceivedFiles();

    expect(sender.state.discoveredDevices).toHaveLength(0);
    await clock.advance(50);
    expect(sender.state.discoveredDevices).toHaveLength(1);
  });

  it('takes effect in call order', async () => {
    const engine = createLoadingEngine();

    await Promise.all([
      engine.startReceiving(),
      engine.startScan(),
      engine.stopReceiving(),
      engine.stopScan(),
    ]);

    expect(engine.getState()).toMatchObject({
      receiver: { status: 'off' },
      scan: { status: 'finished' },
    });
  });
});

describe('a transfer', () => {
  it('completes when the crash reporter throws', async () => {
    const crashReporter = createFailingReporter();
    const { sender, receiver } = await startDevicePair({ sender: { adapters: { crashReporter } } });
    sender.keyValueStore.isReadOnly = true;

    const { outgoing } = await transferFiles(sender, receiver, { 'a.txt': 'a' });

    expect(crashReporter.reportError).toHaveBeenCalled();
    expect(outgoing.status).toBe('completed');
  });
});

describe('shutDown', () => {
  it('leaves no timer, connection or multicast membership', async () => {
    const { startReceiver, clock, network } = createTestNetwork();
    const device = await startReceiver();
    await device.engine.startScan();

    await device.shutDown();

    expect(clock.pendingTimerCount).toBe(0);
    expect(network.links.size).toBe(0);
    expect(device.host.multicastSocket.memberships.size).toBe(0);
  });

  it('waits for pending writes', async () => {
    const { startDevice, clock } = createTestNetwork();
    const device = await startDevice();
    vi.spyOn(device.keyValueStore, 'setItem').mockImplementation(async (key, value) => {
      await waitForDuration(clock, 500);
      device.keyValueStore.items.set(key, value);
    });
    void device.engine.setScanSeconds(30);
    void device.engine.setScanSeconds(40);
    await clock.advance(0);

    await device.restart();

    expect(device.state.settings.scanSeconds).toBe(40);
  });

  it('does not wait for a secret store that never answers', async () => {
    const secretStore = { getPrivateKey: vi.fn(() => new Promise(() => {})) };
    const engine = createLoadingEngine({ secretStore });
    await vi.waitFor(() => expect(secretStore.getPrivateKey).toHaveBeenCalled());

    await expect(engine.shutDown()).resolves.toBeUndefined();
  });

  it('refuses later commands', async () => {
    const device = await createTestNetwork().startDevice();

    await device.shutDown();

    await expect(device.engine.startScan()).rejects.toHaveProperty('code', 'engine_unavailable');
  });
});
