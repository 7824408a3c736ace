import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { systemClock } from '@sidehop/core';
import { createEngine } from '@sidehop/core/engine';
import { consoleCrashReporter } from '@sidehop/dev/device/consoleCrashReporter';
import { MemoryNetwork } from '@sidehop/dev/memory/network';
import { MemorySecretStore } from '@sidehop/dev/memory/stores';
import { createNodeAdapters, createNodeTransport } from '@sidehop/sidecar/adapters';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDirectory, findFreePort, LOOPBACK_IP } from '../contracts/nodeResources';

const PROTOCOL_PAGE_PATH = path.join(import.meta.dirname, '../../docs/development/protocol.md');

function readCurlScript() {
  const [, section] = readFileSync(PROTOCOL_PAGE_PATH, 'utf8').split(/^#+ .*curl.*$/m);
  return /```sh\n(.*?)```/s.exec(section)[1];
}

/** Real TLS and real files. It listens on loopback only, and its announcements stay in memory. */
async function startReceiver(getPath) {
  const { multicastSocket, networkMonitor } = new MemoryNetwork(systemClock).addHost(
    '192.168.1.10',
  );
  const nodeAdapters = createNodeAdapters({
    platform: 'macos',
    defaultDeviceName: 'Receiver',
    dataDirectory: getPath('data'),
    defaultDownloadDirectory: getPath('downloads'),
    secretStore: new MemorySecretStore(),
    crashReporter: consoleCrashReporter,
  });
  const transport = createNodeTransport({ host: LOOPBACK_IP });
  const engine = createEngine({ ...nodeAdapters, transport, multicastSocket, networkMonitor });
  onTestFinished(() => engine.shutDown());
  await engine.setPort(await findFreePort());
  await engine.startReceiving();
  return engine;
}

it('receives a file from the curl commands of the protocol page', async () => {
  const { directory, getPath, listFiles, dispose } = createTemporaryDirectory();
  onTestFinished(dispose);
  const engine = await startReceiver(getPath);
  const env = { ...process.env, RECEIVER: `${LOOPBACK_IP}:${engine.getState().receiver.port}` };

  const script = promisify(execFile)('sh', ['-ec', readCurlScript()], { cwd: directory, env });
  onTestFinished(() => script.child.kill());
  const request = await vi.waitUntil(() => engine.getState().incomingTransfer, { timeout: 30_000 });
  script.child.stdin.end(`${await engine.acceptRequest(request.id)}\n`);
  await script;

  expect(listFiles('downloads')).toEqual(['hello.txt']);
  expect(readFileSync(getPath('downloads/hello.txt'))).toEqual(readFileSync(getPath('hello.txt')));
});
