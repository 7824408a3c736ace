import { once } from 'node:events';
import { connect as connectTcp } from 'node:net';
import { text } from 'node:stream/consumers';
import { connect as connectTls } from 'node:tls';

import { MIB } from '@sidehop/core';
import { createCredentials } from '@sidehop/test/contracts/credentials';
import { waitUntil } from '@sidehop/test/contracts/fixture';
import { findFreePort, LOOPBACK_IP } from '@sidehop/test/contracts/nodeResources';
import { expect, it, onTestFinished } from 'vitest';

import { createNodeTransport } from './transport';

const credentials = createCredentials();

async function connectToListener(connect, options = {}) {
  const port = await findFreePort();
  let connection;
  const listener = await createNodeTransport({ host: LOOPBACK_IP }).listen({
    port,
    credentials,
    onConnection: (acceptedConnection) => (connection = acceptedConnection),
  });
  const socket = connect({ host: LOOPBACK_IP, port, rejectUnauthorized: false, ...options });
  onTestFinished(() => {
    socket.destroy();
    return listener.close();
  });
  await once(socket, connect === connectTls ? 'secureConnect' : 'connect');
  await waitUntil(() => connection !== undefined);
  return { socket, connection };
}

it('lets the engine close a connection that never starts its handshake', async () => {
  const { socket, connection } = await connectToListener(connectTcp);

  connection.close();

  expect(await text(socket)).toBe('');
});

it.each([
  ['speaks plain HTTP', (socket) => socket.write('GET / HTTP/1.1\r\n\r\n')],
  ['disconnects before the handshake', (socket) => socket.end()],
  ['resets the connection', (socket) => socket.resetAndDestroy()],
])('ends the stream of a client that %s', async (_description, act) => {
  const { socket, connection } = await connectToListener(connectTcp);

  act(socket);

  expect(await connection.read()).toBeNull();
});

it.each([
  ['TLSv1.3', 'TLS_AES_128_GCM_SHA256'],
  ['TLSv1.2', 'ECDHE-RSA-AES128-GCM-SHA256'],
])('selects AES-128-GCM on %s', async (maxVersion, expectedCipher) => {
  const { socket } = await connectToListener(connectTls, { maxVersion });

  expect(socket.getCipher().name).toBe(expectedCipher);
});

it('delivers a refusal to a client that reads only after its upload', async () => {
  const { socket, connection } = await connectToListener(connectTls);
  const upload = new Promise((resolve) => socket.write(Buffer.alloc(16 * MIB), resolve));
  await connection.read();

  await connection.write([Buffer.from('refusal')]);
  connection.close();
  await upload;

  expect(await text(socket)).toBe('refusal');
});
