import { homedir, hostname } from 'node:os';
import { join } from 'node:path';

import type { DevicePlatform } from '@sidehop/core';
import getAppPaths from 'env-paths';

import { readCommandOutput } from './commands';

export function getSystemDefaults() {
  const platform: DevicePlatform = process.platform === 'win32' ? 'windows' : 'macos';
  // Windows lets the user move Downloads, and only the host can ask the shell for its path.
  const downloadsPath = process.env.SIDEHOP_DOWNLOADS_PATH || join(homedir(), 'Downloads');
  return {
    platform,
    defaultDeviceName: readComputerName() ?? hostname(),
    dataDirectory: getAppPaths('Sidehop', { suffix: '' }).data,
    defaultDownloadDirectory: join(downloadsPath, 'Sidehop'),
  };
}

/** The host name of a Mac is an ASCII form of its name, and a DHCP server can replace it. */
function readComputerName(): string | null {
  if (process.platform !== 'darwin') return null;
  return readCommandOutput(['/usr/sbin/scutil', '--get', 'ComputerName']);
}
