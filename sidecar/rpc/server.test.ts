import { once } from 'node:events';

import { createFakeEngine } from '@sidehop/test/sidecar/fakeEngine';
import { requestUpgrade } from '@sidehop/test/sidecar/requestUpgrade';
import { createBirpc } from 'birpc';
import { beforeEach, expect, it } from 'vitest';
import { WebSocket } from 'ws';

import { BIRPC_OPTIONS } from './protocol';
import { startRpcServer } from './server';

const PAGE_ORIGIN = 'http://localhost:5173';
let engine;
let server;

beforeEach(async () => {
  engine = createFakeEngine();
  server = await startRpcServer({ engine, allowedOrigins: [PAGE_ORIGIN] });
  return server.close;
});

async function openSocket() {
  const socket = new WebSocket(`ws://127.0.0.1:${server.port}`, [
    'sidehop-rpc',
    `token.${server.token}`,
  ]);
  await once(socket, 'open');
  return socket;
}

it.each([
  ['missing', undefined],
  ['empty', ''],
  ['wrong', '0'.repeat(64)],
  ['not ASCII', 'é'.repeat(64)],
])('refuses a token that is %s', async (_description, token) => {
  expect(await requestUpgrade(server.port, { token })).toBe(401);
});

it.each([
  [101, PAGE_ORIGIN],
  [403, 'https://example.com'],
  [403, 'http://127.0.0.1:1'],
  [403, `${PAGE_ORIGIN}.example.com`],
  [403, 'null'],
])('answers %d to the origin %s', async (expectedStatus, origin) => {
  expect(await requestUpgrade(server.port, { token: server.token, origin })).toBe(expectedStatus);
});

it('accepts the origin that React Native derives from the URL', async () => {
  const origin = `http://127.0.0.1:${server.port}`;

  expect(await requestUpgrade(server.port, { token: server.token, origin })).toBe(101);
});

it('creates a new token for each server', async () => {
  const otherServer = await startRpcServer({ engine, allowedOrigins: [] });
  await otherServer.close();

  expect(otherServer.token).not.toBe(server.token);
});

it.each(['shutDown', 'getState', 'constructor', 'toString'])('refuses to call %s', async (name) => {
  const socket = await openSocket();
  const client = createBirpc(
    {},
    {
      ...BIRPC_OPTIONS,
      post: (text) => socket.send(text),
      on: (onMessage) => socket.on('message', onMessage),
    },
  );

  await expect(client.$call(name)).rejects.toBeInstanceOf(Error);
});

it.each(['{', 'null'])('disconnects a client that sends %s, and keeps serving', async (text) => {
  const socket = await openSocket();

  socket.send(text);
  await once(socket, 'close');

  expect(await requestUpgrade(server.port, { token: server.token })).toBe(101);
});
