import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '@sidehop/test/contracts/nodeResources';
import { expect, it, onTestFinished } from 'vitest';

function spawnPreview(port) {
  const { directory, getPath, dispose } = createTemporaryDirectory();
  const args = [path.join(import.meta.dirname, 'main.ts'), '--port', port, '--data-dir', directory];
  const env = { ...process.env, TMPDIR: directory, NODE_NO_WARNINGS: '1' };
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], { env });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
    dispose();
  });
  return { child, exitCode, directory, getPath };
}

async function readFirstOutput(stream) {
  return String(await once(stream, 'data'));
}

it('prints its address and where received files land', async () => {
  const { child, getPath } = spawnPreview('0');

  const message = await readFirstOutput(child.stdout);

  const [origin] = /http:\/\/localhost:\d+/.exec(message);
  expect(await (await fetch(origin)).text()).toContain('<title>Sidehop</title>');
  expect(message).toContain(getPath('ios/Downloads'));
  expect(message).toContain(getPath('android/Downloads'));
});

it('removes its temporary directories on Ctrl+C', async () => {
  const { child, exitCode, directory } = spawnPreview('0');
  const listUploadDirectories = () =>
    readdirSync(directory).filter((name) => name.startsWith('sidehop-preview-'));
  await readFirstOutput(child.stdout);
  expect(listUploadDirectories()).toHaveLength(2);

  child.kill('SIGINT');

  expect(await exitCode).toBe(0);
  expect(listUploadDirectories()).toEqual([]);
});

it('names an invalid option and exits', async () => {
  const { child, exitCode } = spawnPreview('70000');

  expect(await readFirstOutput(child.stderr)).toContain('--port must be from 0 to 65535');
  expect(await exitCode).toBe(1);
});
