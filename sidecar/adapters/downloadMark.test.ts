import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { registerFixture } from '@sidehop/test/contracts/fixture';
import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { expect, it, vi } from 'vitest';

import { markAsDownloaded } from './downloadMark';

vi.mock('node:child_process', () => ({
  execFile: vi.fn((_path, _args, callback) => callback(new Error('Not supported'))),
}));

const files = registerFixture(createTemporaryDirectory);

it('assigns each file to the Internet zone on Windows', async () => {
  const path = files.writeFile('setup.exe', 'a');

  await markAsDownloaded([path], 'win32');

  expect(readFileSync(`${path}:Zone.Identifier`, 'utf8')).toBe('[ZoneTransfer]\r\nZoneId=3\r\n');
});

it('quarantines a batch on macOS with one command and no shell', async () => {
  const paths = ['/Downloads/$(a) b/1.part', '/Downloads/2.part'];

  await markAsDownloaded(paths, 'darwin');

  const value = expect.stringMatching(/^0081;[0-9a-f]{8};Sidehop;$/);
  expect(execFile).toHaveBeenLastCalledWith(
    '/usr/bin/xattr',
    ['-w', '-s', 'com.apple.quarantine', value, ...paths],
    expect.any(Function),
  );
});

it.each(['win32', 'darwin'])('ignores a volume that refuses the mark on %s', async (platform) => {
  await expect(markAsDownloaded([files.getPath('missing/a')], platform)).resolves.toBeUndefined();
});
