import { homedir, hostname } from 'node:os';
import { join } from 'node:path';

import type { DevicePlatform } from '@sidehop/core';
import getAppPaths from 'env-paths';

import { createPowerShellCommand, readCommandOutput } from './commands';

// Windows lets the user move Downloads. The GUID is FOLDERID_Downloads.
const WINDOWS_DOWNLOADS_SCRIPT = [
  '[Console]::OutputEncoding = [Text.Encoding]::UTF8;',
  String.raw`Get-ItemPropertyValue 'HKCU:\Software\Microsoft\Windows\CurrentVersion\Explorer\User Shell Folders'`,
  "'{374DE290-123F-4565-9164-39C4925E467B}'",
].join(' ');

export function getSystemDefaults() {
  const platform: DevicePlatform = process.platform === 'win32' ? 'windows' : 'macos';
  return {
    platform,
    defaultDeviceName: readComputerName() ?? hostname(),
    dataDirectory: getAppPaths('Sidehop', { suffix: '' }).data,
    defaultDownloadDirectory: join(readDownloadsPath() ?? join(homedir(), 'Downloads'), 'Sidehop'),
  };
}

/** The host name of a Mac is an ASCII form of its name, and a DHCP server can replace it. */
function readComputerName(): string | null {
  if (process.platform !== 'darwin') return null;
  return readCommandOutput(['/usr/sbin/scutil', '--get', 'ComputerName']);
}

function readDownloadsPath(): string | null {
  if (process.platform !== 'win32') return null;
  return readCommandOutput(createPowerShellCommand(WINDOWS_DOWNLOADS_SCRIPT));
}
