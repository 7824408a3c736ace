// The entry point of `npm run dev`.

import { waitForStartup } from '../device/waitForStartup';
import { getDevicePagePath } from './api';
import type { PreviewDevice } from './server/device';
import { createComputerConfig, createPhoneConfigs } from './server/deviceConfigs';
import { parseOptions, USAGE } from './server/options';
import { startPreview, type Preview } from './server/preview';

/** On the real network, listening stays the user's decision. */
async function setUpDevice({ engine, loopbackHost }: PreviewDevice): Promise<void> {
  await engine.completeWelcome();
  if (loopbackHost) await engine.startReceiving();
}

function formatStartupMessage({ origin, devices }: Preview): string {
  const deviceLines = devices.flatMap(({ id, label, engine, defaultDownloadDirectory }) => [
    `  ${label} alone: ${origin}${getDevicePagePath(id)}`,
    `    Received files land in ${engine.getState().settings.downloadDir || defaultDownloadDirectory}`,
  ]);
  return [`Sidehop is running at ${origin}`, '', ...deviceLines, '', 'Press Ctrl+C to stop.'].join(
    '\n',
  );
}

function closeOnSignal(preview: Preview): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      closing ??= preview.close().then(() => process.exit(0));
    });
  }
}

async function runPreview(): Promise<void> {
  const { isHelp, isLan, shouldSetUp, ...options } = parseOptions(process.argv.slice(2));
  if (isHelp) return console.log(USAGE);

  const deviceConfigs = isLan ? [createComputerConfig()] : createPhoneConfigs();
  const preview = await startPreview({ ...options, deviceConfigs });
  closeOnSignal(preview);
  // A device that cannot start or listen says why on its own screen.
  await Promise.allSettled(preview.devices.map(({ engine }) => waitForStartup(engine)));
  if (shouldSetUp) await Promise.allSettled(preview.devices.map(setUpDevice));
  console.log(formatStartupMessage(preview));
}

runPreview().catch((error: unknown) => {
  console.error(`${error instanceof Error ? error.message : String(error)}\n\n${USAGE}`);
  process.exit(1);
});
