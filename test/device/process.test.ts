import { exec } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { promisify } from 'node:util';

import { MIB } from '@sidehop/core';
import { completeTransfer, requestTransfer, spawnDevice } from '@sidehop/dev/device/driver';
import { createFileSecretStore } from '@sidehop/dev/device/fileSecretStore';
import { REPOSITORY_DIRECTORY } from '@sidehop/dev/repositoryDirectory';
import { expect, it } from 'vitest';

import { registerCleanup, registerFixture } from '../contracts/fixture';
import { createTemporaryDirectory } from '../contracts/nodeResources';
import { describeSecretStoreContract } from '../contracts/secretStore';
import { startReceiver } from './inProcessDevice';

// The process uses the computer's real interfaces, so no test here makes it receive or scan.

const files = registerFixture(createTemporaryDirectory);
const closeAfterTest = registerCleanup();

async function startProcess(options = {}) {
  const device = await spawnDevice({
    dataDirectory: files.getPath('data'),
    downloadDirectory: files.getPath('downloads'),
    ...options,
  });
  closeAfterTest({ close: () => device.stopProcess() });
  return device;
}

function runNpmScript(args, input = '') {
  const command = `npm --prefix "${REPOSITORY_DIRECTORY}" run -s device -- ${args}`;
  const execution = promisify(exec)(command, { cwd: files.directory });
  execution.child.stdin.end(input);
  return execution;
}

it('sends a file and a directory intact', async () => {
  const [sender, receiver] = await Promise.all([startProcess(), startReceiver()]);
  const video = randomBytes(3 * MIB);
  files.writeFile('Camera/2024/a.jpg', 'a');
  const sourcePaths = [files.writeFile('video.mp4', video), files.getPath('Camera')];

  const pin = await requestTransfer(sender, receiver, receiver.address, sourcePaths);
  const { outgoing } = await completeTransfer(sender, receiver, pin);

  expect(outgoing).toMatchObject({ status: 'completed', doneCount: 2, errorCode: null });
  expect(receiver.files.listFiles('downloads')).toEqual(['Camera/2024/a.jpg', 'video.mp4']);
  expect(video.equals(readFileSync(receiver.files.getPath('downloads/video.mp4')))).toBe(true);
});

it('presents itself with --name and --platform', async () => {
  const profile = { name: 'Büro PC', platform: 'windows' };
  const [sender, receiver] = await Promise.all([startProcess(profile), startReceiver()]);

  await requestTransfer(sender, receiver, receiver.address, [files.writeFile('a.txt', 'a')]);

  expect(receiver.engine.getState().incomingTransfer.peer).toMatchObject(profile);
});

it('keeps its fingerprint after a crash', async () => {
  const device = await startProcess();

  await device.killProcess();

  expect((await startProcess()).fingerprint).toBe(device.fingerprint);
});

it('handles every line before it exits at the end of stdin', async () => {
  const input = '{"command":"declineRequest"}\n\nnot JSON\n{"command":"acceptRequest"}';

  const { stdout } = await runNpmScript('--data-dir data --download-dir downloads', input);

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { event: 'engineReady' },
    { event: 'commandFailed', command: 'declineRequest' },
    { event: 'commandFailed', command: null },
    { event: 'commandFailed', command: 'acceptRequest' },
  ]);
});

it("creates relative directories in the caller's directory", async () => {
  await runNpmScript('--data-dir data --download-dir downloads');

  expect(readdirSync(files.directory)).toEqual(['data', 'downloads']);
});

it('names a missing option and exits with an error', async () => {
  await expect(runNpmScript('--data-dir data')).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('["download-dir"]'),
  });
});

it.runIf(process.platform !== 'win32')('lets only its owner read the key file', async () => {
  await createFileSecretStore(files.directory).setPrivateKey('key');

  const modes = files.listFiles().map((path) => statSync(files.getPath(path)).mode & 0o777);

  expect(modes).toEqual([0o600]);
});

describeSecretStoreContract('file stand-in', () => ({
  openStore: () => createFileSecretStore(files.getPath('data')),
  lockStore() {
    const [keyPath] = files.listFiles();
    files.deleteFile(keyPath);
    files.createDirectory(keyPath);
  },
}));
