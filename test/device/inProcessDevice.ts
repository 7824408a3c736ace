import { createEngine } from '@sidehop/core/engine';
import { DeviceController } from '@sidehop/dev/device/controller';
import { EventQueue } from '@sidehop/dev/device/eventQueue';
import { MemorySecretStore } from '@sidehop/dev/memory/stores';
import { createNodeAdapters } from '@sidehop/sidecar/adapters';
import { expect, onTestFinished } from 'vitest';

import { createTemporaryDirectory, findFreePort, LOOPBACK_IP } from '../contracts/nodeResources';
import { FakeCrashReporter } from '../support/fakeCrashReporter';
import { createLoopbackAdapters } from './loopbackAdapters';

/** The headless device's controller on real files. Unlike the process, it stays off the network. */
export async function startDevice(adapterOverrides = {}) {
  const files = createTemporaryDirectory();
  const crashReporter = new FakeCrashReporter();
  const adapters = createNodeAdapters({
    platform: 'macos',
    defaultDeviceName: 'Laptop',
    dataDirectory: files.getPath('data'),
    defaultDownloadDirectory: files.getPath('downloads'),
    secretStore: new MemorySecretStore(),
    crashReporter,
  });
  const engine = createEngine({ ...adapters, ...createLoopbackAdapters(), ...adapterOverrides });
  await engine.setPort(await findFreePort());
  const events = new EventQueue();
  const controller = new DeviceController(engine, (event) => events.pushEvent(event));
  let lastCommand = Promise.resolve();
  const sendLine = (line) => (lastCommand = lastCommand.then(() => controller.handleLine(line)));
  onTestFinished(async () => {
    await controller.shutDown();
    files.dispose();
    expect(crashReporter.takeErrors()).toEqual([]);
  });

  return Object.assign(events, {
    engine,
    files,
    fingerprint: engine.getState().profile.fingerprint,
    sendLine,
    sendCommand: (command) => sendLine(JSON.stringify(command)),
  });
}

export async function startReceiver(adapterOverrides = {}) {
  const device = await startDevice(adapterOverrides);
  device.sendCommand({ command: 'startReceiving' });
  const { port } = await device.waitForEvent('receivingStarted');
  return Object.assign(device, { address: { ip: LOOPBACK_IP, port } });
}
