import { SidehopError } from '@sidehop/core';
import { expectErrorCode, registerCleanup, waitUntil } from '@sidehop/test/contracts/fixture';
import { createFakeEngine } from '@sidehop/test/sidecar/fakeEngine';
import { createRemoteClient } from '@sidehop/test/sidecar/remoteClient';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { CrashRelay } from './crashRelay';
import { startRpcServer } from './server';

const RUNNING_TRANSFER = {
  id: 'transfer-1',
  status: 'transferring',
  errorCode: null,
  fileCount: 5,
  doneCount: 2,
  failedCount: 0,
  cancelledCount: 0,
};

const closeAfterTest = registerCleanup();
afterEach(() => vi.useRealTimers());

async function startSidecar(state) {
  const engine = createFakeEngine(state);
  const crashRelay = new CrashRelay();
  const server = closeAfterTest(await startRpcServer({ engine, allowedOrigins: [], crashRelay }));
  return { engine, crashRelay, server };
}

async function connectToSidecar(state) {
  const sidecar = await startSidecar(state);
  const client = createRemoteClient(async () => sidecar.server);
  await waitUntil(() => client.state.startup.status === 'ready');
  return { ...sidecar, ...client };
}

async function restartSidecar(link, state) {
  const historyRevision = link.state.historyRevision + 1;
  const sidecar = await startSidecar({ historyRevision, ...state });
  link.getEndpoint.mockResolvedValue(sidecar.server);
  await link.server.close();
  await waitUntil(() => link.state.historyRevision === historyRevision);
  Object.assign(link, sidecar);
}

async function createUnavailableClient(
  getEndpoint = () => Promise.reject(new Error('No sidecar')),
) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const client = createRemoteClient(getEndpoint);
  await vi.runAllTimersAsync();
  vi.useRealTimers();
  return client;
}

it('receives the whole state on connecting', async () => {
  const { state, engine } = await connectToSidecar({ localIps: ['192.168.1.10'] });

  expect(state).toEqual(engine.getState());
});

it('runs a command that was called before the connection opened', async () => {
  const { engine, server } = await startSidecar();
  engine.acceptRequest.mockImplementation(async (transferId) => `PIN of ${transferId}`);

  const { remoteEngine } = createRemoteClient(async () => server);

  expect(await remoteEngine.acceptRequest('año')).toBe('PIN of año');
});

it("delivers a command's state changes before its result", async () => {
  const { engine, remoteEngine, state } = await connectToSidecar();
  engine.stopScan.mockImplementation(() => engine.updateState({ scan: { status: 'finished' } }));

  await remoteEngine.stopScan();

  expect(state.scan).toEqual({ status: 'finished' });
});

it('preserves the class and the code of a SidehopError', async () => {
  const { engine, remoteEngine } = await connectToSidecar();
  engine.submitPin.mockRejectedValue(new SidehopError('wrong_pin', 'The PIN is wrong'));

  const result = remoteEngine.submitPin('000000');

  await expect(result).rejects.toBeInstanceOf(SidehopError);
  await expectErrorCode(result, 'wrong_pin');
});

it('rejects a pending command when the connection closes', async () => {
  const { engine, remoteEngine, server } = await connectToSidecar();
  engine.startScan.mockImplementation(server.close);

  await expectErrorCode(remoteEngine.startScan(), 'engine_unavailable');
});

it('reports an error that the engine raised before the connection opened', async () => {
  const { crashRelay, server } = await startSidecar();
  const error = new TypeError('Unexpected value');
  crashRelay.reportError(error);

  const { remoteEngine, reportError } = createRemoteClient(async () => server);
  await remoteEngine.refreshNetwork();

  expect(reportError).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ name: 'TypeError', stack: error.stack }),
  );
});

describe.each(['outgoingTransfer', 'incomingTransfer'])('%s after a restart', (key) => {
  async function interruptTransfer(transfer = RUNNING_TRANSFER) {
    const link = await connectToSidecar({ [key]: transfer });
    await restartSidecar(link);
    return link;
  }

  it('is failed if it was unfinished', async () => {
    const { state } = await interruptTransfer();

    expect(state[key]).toMatchObject({
      status: 'failed',
      errorCode: 'engine_unavailable',
      doneCount: 2,
      failedCount: 3,
    });
  });

  it('is removed if it had ended', async () => {
    const { state } = await interruptTransfer({ ...RUNNING_TRANSFER, status: 'completed' });

    expect(state[key]).toBeNull();
  });

  it('stays failed through a second restart', async () => {
    const link = await interruptTransfer();

    await restartSidecar(link);

    expect(link.state[key].status).toBe('failed');
  });

  it('is removed by dismissTransfer', async () => {
    const { remoteEngine, state } = await interruptTransfer();

    await remoteEngine.dismissTransfer(RUNNING_TRANSFER.id);

    expect(state[key]).toBeNull();
  });

  it('continues if the engine still has it', async () => {
    const link = await connectToSidecar({ [key]: RUNNING_TRANSFER });

    await restartSidecar(link, { [key]: RUNNING_TRANSFER });

    expect(link.state[key]).toEqual(RUNNING_TRANSFER);
  });
});

describe('without a sidecar', () => {
  it.each([
    ['rejects', undefined],
    ['never settles', () => new Promise(() => {})],
  ])('reports a failed start-up if getEndpoint %s', async (_description, getEndpoint) => {
    const { state } = await createUnavailableClient(getEndpoint);

    expect(state.startup).toEqual({ status: 'failed', errorCode: 'engine_unavailable' });
  });

  it('rejects a command', async () => {
    const { remoteEngine } = await createUnavailableClient();

    await expectErrorCode(remoteEngine.startScan(), 'engine_unavailable');
  });

  it('connects again on retryStartup', async () => {
    const { remoteEngine, state, getEndpoint } = await createUnavailableClient();
    getEndpoint.mockResolvedValue((await startSidecar()).server);

    await remoteEngine.retryStartup();

    expect(state.startup.status).toBe('ready');
  });
});
