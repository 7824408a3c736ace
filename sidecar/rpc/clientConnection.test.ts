import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { openRpcConnection } from './clientConnection';

let socket;
let eventLog;

async function emitEvent(type, call) {
  socket.dispatchEvent(
    new MessageEvent(type, { data: JSON.stringify({ t: 'q', a: [], m: call }) }),
  );
  await new Promise(setImmediate);
}

beforeEach(() => {
  socket = new EventTarget();
  eventLog = [];
  vi.stubGlobal('WebSocket', function WebSocket() {
    return socket;
  });
  const events = {
    applySnapshot: () => eventLog.push('snapshot'),
    applyChanges: () => eventLog.push('changes'),
  };
  openRpcConnection({ port: 1, token: 'token' }, events, vi.fn());
});

afterEach(() => vi.unstubAllGlobals());

it('delivers no message before the socket is open', async () => {
  await emitEvent('message', 'applySnapshot');

  expect(eventLog).toEqual([]);
});

it('delivers an early message before later ones', async () => {
  await emitEvent('message', 'applySnapshot');
  await emitEvent('open');
  await emitEvent('message', 'applyChanges');

  expect(eventLog).toEqual(['snapshot', 'changes']);
});
