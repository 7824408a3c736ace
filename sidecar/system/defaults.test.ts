import { homedir } from 'node:os';
import { join } from 'node:path';

import { afterEach, expect, it, vi } from 'vitest';

import { getSystemDefaults } from './defaults';

afterEach(() => vi.unstubAllEnvs());

it.each([
  { hostPath: '/Jörg/下载', expected: join('/Jörg/下载', 'Sidehop') },
  { hostPath: undefined, expected: join(homedir(), 'Downloads', 'Sidehop') },
])('chooses the download directory when the host passes $hostPath', ({ hostPath, expected }) => {
  vi.stubEnv('SIDEHOP_DOWNLOADS_PATH', hostPath);

  expect(getSystemDefaults().defaultDownloadDirectory).toBe(expected);
});
