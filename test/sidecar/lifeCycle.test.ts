import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { registerCleanup, registerFixture, waitUntil } from '../contracts/fixture';
import { createTemporaryDirectory } from '../contracts/nodeResources';
import { startReceiver } from '../device/inProcessDevice';
import { createRemoteClient } from './remoteClient';
import { spawnStandInSidecar } from './spawnSidecar';

const files = registerFixture(createTemporaryDirectory);
const closeAfterTest = registerCleanup();

/** Like a desktop host, starts a new sidecar whenever the client asks for an endpoint. */
async function startHost() {
  const sidecars = [];
  const client = createRemoteClient(async () => {
    await sidecars.at(-1)?.exitCode;
    sidecars.push(closeAfterTest(await spawnStandInSidecar(files.directory)));
    return sidecars.at(-1).endpoint;
  });
  await closeAfterTest(client.remoteEngine).completeWelcome();
  return { ...client, sidecars };
}

async function sendRequest({ remoteEngine, state }) {
  const receiver = await startReceiver();
  const uri = files.writeFile('notes.txt', 'abc');
  await remoteEngine.addSources([{ uri, kind: 'file', name: 'notes.txt' }]);
  await remoteEngine.sendFiles(
    { ...receiver.engine.getState().profile, ...receiver.address },
    true,
  );
  await receiver.waitForEvent('requestReceived');
  receiver.sendCommand({ command: 'acceptRequest' });
  await waitUntil(() => state.outgoingTransfer.status === 'awaitingPin');
  return receiver;
}

it('sends a file on commands that arrive over RPC', async () => {
  const host = await startHost();
  const receiver = await sendRequest(host);

  await host.remoteEngine.submitPin((await receiver.waitForEvent('pinIssued')).pin);
  await waitUntil(() => host.state.outgoingTransfer.status === 'completed');

  expect(readFileSync(receiver.files.getPath('downloads/notes.txt'), 'utf8')).toBe('abc');
});

it('reloads the state and shows the transfer as failed after the sidecar is killed', async () => {
  const host = await startHost();
  const { profile } = host.state;
  await sendRequest(host);

  host.sidecars[0].child.kill('SIGKILL');
  await waitUntil(() => host.state.outgoingTransfer.status === 'failed');
  await waitUntil(() => host.state.startup.status === 'ready');

  expect(host.state).toMatchObject({
    profile,
    outgoingTransfer: { errorCode: 'engine_unavailable' },
  });
});

it("forwards an uncaught exception to the host's crash reporter, then exits", async () => {
  const { sidecars, reportError } = await startHost();

  sidecars[0].child.stdin.write('crash');
  await waitUntil(() => sidecars.length === 2);

  expect(reportError).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ name: 'RangeError' }),
  );
  expect(await sidecars[0].exitCode).toBe(1);
});
