import { createInterface } from 'node:readline';

import type { LocalEngine } from '@sidehop/core';
import { createEngine } from '@sidehop/core/engine';
import { createNodeAdapters } from '@sidehop/sidecar/adapters';

import { consoleCrashReporter } from './consoleCrashReporter';
import { DeviceController } from './controller';
import { createFileSecretStore } from './fileSecretStore';
import type { DeviceEvent } from './messages';
import { type DeviceOptions, parseOptions, USAGE } from './options';
import { waitForStartup } from './waitForStartup';

function emitEvent(event: DeviceEvent): void {
  console.log(JSON.stringify(event));
}

async function startEngine(options: DeviceOptions): Promise<LocalEngine> {
  const engine = createEngine(
    createNodeAdapters({
      platform: options.platform,
      defaultDeviceName: 'Headless device',
      dataDirectory: options.dataDirectory,
      defaultDownloadDirectory: options.downloadDirectory,
      secretStore: createFileSecretStore(options.dataDirectory),
      crashReporter: consoleCrashReporter,
    }),
  );
  await waitForStartup(engine);
  await engine.setPort(options.port);
  await engine.setDownloadDir(options.downloadDirectory);
  if (options.name !== undefined) await engine.setDeviceName(options.name);
  return engine;
}

async function runDevice(options: DeviceOptions): Promise<void> {
  const engine = await startEngine(options);
  const controller = new DeviceController(engine, emitEvent);
  const lines = createInterface({ input: process.stdin });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => lines.close());
  const { profile } = engine.getState();
  if (profile)
    emitEvent({ event: 'engineReady', fingerprint: profile.fingerprint, pid: process.pid });

  for await (const line of lines) {
    if (line.trim() !== '') await controller.handleLine(line);
  }
  await controller.shutDown();
}

try {
  await runDevice(parseOptions(process.argv.slice(2), process.env));
} catch (error) {
  console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
  process.exitCode = 1;
}
// A cancelled directory walk may still be running.
process.stdout.write('', () => process.exit());
