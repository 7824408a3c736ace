import type { DevicePlatform } from '@sidehop/core';

import { formatPlural } from './plural';

export const common = {
  appName: 'Sidehop',
  cancel: 'Cancel',
  close: 'Close',
  copy: 'Copy',
  done: 'Done',
  retry: 'Retry',
  openSettings: 'Open Settings',
  trusted: 'Trusted',
  fileCount: (count: number) => formatPlural(count, { one: '# file', other: '# files' }),
  directoryCount: (count: number) => formatPlural(count, { one: '# folder', other: '# folders' }),
  emptyDirectory: 'Empty folder',
  partOfTotal: (part: string, total: string) => `${part} of ${total}`,
  expiresIn: (time: string) => `Expires in ${time}`,
  fingerprintLabel: (groups: string) => `Fingerprint ${groups}`,
  menuLabel: (name: string) => `Actions for ${name}`,
  platforms: {
    android: 'Android',
    ios: 'iOS',
    windows: 'Windows',
    macos: 'macOS',
  } satisfies Record<DevicePlatform, string>,
  tabs: { Send: 'Send', Receive: 'Receive', ReceivedFiles: 'Received Files', Settings: 'Settings' },
  localNetworkDenied: {
    title: 'Allow local network access',
    message: 'Sidehop uses it only to find your devices and move files between them.',
  },
  discardChanges: {
    title: 'Discard what you typed?',
    message: 'It won’t be kept if you close this now.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  units: {
    bytes: ['B', 'KB', 'MB', 'GB', 'TB', 'PB'],
    megabytesPerSecond: 'MB/s',
    seconds: 's',
    minutes: 'min',
    hours: 'h',
  },
};
