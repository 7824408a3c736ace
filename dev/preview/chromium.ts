import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Without these, Chromium contacts Google's servers at every start. */
const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** Text is drawn as on a phone: unhinted, with grayscale antialiasing. */
const RENDERING_FLAGS = ['--disable-gpu', '--disable-lcd-text', '--font-render-hinting=none'];

function findExecutableOnPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((executablePath) => existsSync(executablePath));
}

/** Starts the headless browser at `CHROMIUM_PATH`, else on `PATH`, else the installed Chrome. */
export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || findExecutableOnPath();
  try {
    return await chromium.launch({
      ...(executablePath ? { executablePath } : { channel: 'chrome' }),
      args: [...OFFLINE_FLAGS, ...RENDERING_FLAGS],
    });
  } catch (cause) {
    throw new Error('Cannot start Chromium or Chrome. Install one, or set CHROMIUM_PATH.', {
      cause,
    });
  }
}
