import { DEFAULT_SCAN_SECONDS } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { createTestNetwork, startDevicePair } from '../support/testNetwork';
import { transferFiles } from '../support/transferSteps';

describe('settings', () => {
  it('keep every one of several concurrent changes', async () => {
    const { engine } = await createTestNetwork().startDevice();

    await Promise.all([engine.setScanSeconds(60), engine.setPort(5000), engine.completeWelcome()]);

    expect(engine.getState().settings).toMatchObject({
      scanSeconds: 60,
      port: 5000,
      hasCompletedWelcome: true,
    });
  });

  it('keep their value when the write fails', async () => {
    const device = await createTestNetwork().startDevice();
    device.keyValueStore.isReadOnly = true;

    await expect(device.engine.setScanSeconds(60)).rejects.toHaveProperty(
      'code',
      'persistence_failed',
    );

    expect(device.state.settings.scanSeconds).toBe(DEFAULT_SCAN_SECONDS);
  });

  it('set the port of receive mode', async () => {
    const device = await createTestNetwork().startDevice();

    await device.engine.setPort(5000);
    await device.engine.startReceiving();

    expect(device.state.receiver).toMatchObject({ status: 'on', port: 5000 });
  });
});

describe('the download directory', () => {
  it('receives the next transfer once it is chosen', async () => {
    const { sender, receiver } = await startDevicePair();

    await receiver.engine.setDownloadDir('/card');
    await transferFiles(sender, receiver, { 'a.txt': 'a' });

    expect(receiver.disk.listFiles('/card')).toEqual(['a.txt']);
  });

  it('stays when the chosen one cannot be opened', async () => {
    const device = await createTestNetwork().startDevice();
    const { settings, downloadDirectory } = device.state;
    device.disk.denyAccess('/card');

    await expect(device.engine.setDownloadDir('/card')).rejects.toHaveProperty(
      'code',
      'download_directory_unavailable',
    );

    expect(device.state).toMatchObject({ settings, downloadDirectory });
  });

  it('shows the current free space after a refresh', async () => {
    const device = await createTestNetwork().startDevice();
    device.disk.freeBytes = 1234;

    await device.engine.refreshDownloadDirectory();

    expect(device.state.downloadDirectory).toMatchObject({ status: 'available', freeBytes: 1234 });
  });

  it('shows as unavailable once its card is removed', async () => {
    const device = await createTestNetwork().startDevice();
    await device.engine.setDownloadDir('/card');
    device.disk.denyAccess('/card');

    await device.engine.refreshDownloadDirectory();

    expect(device.state.downloadDirectory).toEqual({ status: 'unavailable' });
  });
});
