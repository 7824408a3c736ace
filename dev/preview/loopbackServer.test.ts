import { once } from 'node:events';
import { get } from 'node:http';

import { expect, it, onTestFinished } from 'vitest';

import { LOOPBACK_IP, startLoopbackServer } from './loopbackServer';

async function startServer(preferredPort) {
  const server = await startLoopbackServer(({ response }) => void response.end(), preferredPort);
  onTestFinished(server.close);
  return Number(new URL(server.origin).port);
}

it.each([
  [
    'its own page',
    (port) => ({ host: `localhost:${port}`, origin: `http://localhost:${port}` }),
    200,
  ],
  ['its IP address', (port) => ({ host: `${LOOPBACK_IP}:${port}` }), 200],
  ['another host name', (port) => ({ host: `rebound.example:${port}` }), 403],
  ["another site's page", () => ({ origin: 'https://site.example' }), 403],
  ["another local port's page", () => ({ origin: 'http://localhost:1' }), 403],
  ['a sandboxed page', () => ({ origin: 'null' }), 403],
])('checks the headers of a request that names %s', async (_name, createHeaders, statusCode) => {
  const port = await startServer();

  const [response] = await once(
    get({ host: LOOPBACK_IP, port, headers: createHeaders(port) }),
    'response',
  );

  expect(response.statusCode).toBe(statusCode);
});

it('listens on another port if the preferred one is taken', async () => {
  const takenPort = await startServer();

  expect(await startServer(takenPort)).not.toBe(takenPort);
});
