import { MAX_ENTRY_COUNT, MIB } from '@sidehop/core';
import { describe, expect, it } from 'vitest';

import { formatRequestHead } from '../../support/testClient';
import { startDevicePair } from '../../support/testNetwork';
import { selectFiles, transferFiles } from '../../support/transferSteps';
import {
  createRefusal,
  openPendingSession,
  openVerifiedSession,
  startReceiverWithClient,
} from './rawSession';

const FILE = { relativePath: 'a.txt', size: 5 };

async function startRequest(client, endpoint, contentLength) {
  const connection = client.openConnection();
  await connection.write(formatRequestHead('POST', endpoint, { 'Content-Length': contentLength }));
  return connection;
}

/** Closes its own end when the server does, so that `network.links` holds only open connections. */
function openSilentConnection({ network, receiver }, host = network.hosts.at(-1)) {
  const connection = host.transport.connect(receiver.peer);
  connection.read().then(() => connection.close());
  return connection;
}

async function declineRequests({ client, receiver }, requestCount) {
  for (let index = 0; index < requestCount; index += 1) {
    await client.prepareFiles([FILE]);
    await receiver.engine.declineRequest(receiver.state.incomingTransfer.id);
  }
}

describe('size limits', () => {
  it('refuses a head over 16 KiB with 431', async () => {
    const { client } = await startReceiverWithClient();
    expect(await client.sendRequest('GET', `info?${'a'.repeat(16_384)}`)).toEqual(
      createRefusal(431, 'request_too_large'),
    );
  });

  it.each([
    ['prepare', 64 * MIB + 1],
    ['verify', 4097],
    ['cancel', 4097],
  ])('refuses a %s body of %i bytes before it arrives', async (endpoint, contentLength) => {
    const { client } = await startReceiverWithClient();
    const connection = await startRequest(client, endpoint, contentLength);
    expect(await connection.readResponse()).toEqual(createRefusal(413, 'request_too_large'));
  });

  it.each([
    [MAX_ENTRY_COUNT, 202],
    [MAX_ENTRY_COUNT + 1, 413],
  ])('answers %i entries with %i', async (entryCount, expectedStatusCode) => {
    const { client } = await startReceiverWithClient();
    const response = await client.prepareFiles([FILE], {
      directories: Array(entryCount - 1).fill('d'),
    });
    expect(response.statusCode).toBe(expectedStatusCode);
  });

  it('does not send a request of over 64 MiB', async () => {
    const { sender, receiver, network } = await startDevicePair();
    const directoryPath = Array(16).fill('d'.repeat(250)).join('/');
    const paths = Array.from({ length: 17_000 }, (_, index) => `${directoryPath}/${index}`);
    await selectFiles(sender, Object.fromEntries(paths.map((path) => [path, ''])));
    await sender.engine.sendFiles(receiver.peer, true);
    expect((await sender.waitForOutgoing('failed')).errorCode).toBe('request_too_large');
    expect(network.requestLog.map(({ endpoint }) => endpoint)).not.toContain('prepare');
  });

  it.each(['[', '{', '0,0,', '"a":'])(
    'refuses two million of %s without parsing them',
    async (text) => {
      const { client } = await startReceiverWithClient();
      expect(await client.sendRequest('POST', 'prepare', text.repeat(2_000_000))).toEqual(
        createRefusal(413, 'request_too_large'),
      );
    },
  );
});

describe('a /prepare body over 1 MiB', () => {
  it('is refused while a session is open', async () => {
    const { client } = await openPendingSession();
    const connection = await startRequest(client, 'prepare', MIB + 1);
    expect(await connection.readResponse()).toEqual(createRefusal(409, 'busy'));
  });

  it('is refused while another is being read', async () => {
    const { client } = await startReceiverWithClient();
    await startRequest(client, 'prepare', 2 * MIB);
    const connection = await startRequest(client, 'prepare', 2 * MIB);
    expect(await connection.readResponse()).toEqual(createRefusal(409, 'busy'));
  });

  it('is read in place of one that arrives very slowly', async () => {
    const { client, clock } = await startReceiverWithClient();
    await startRequest(client, 'prepare', 2 * MIB);
    await clock.advance(2000);
    expect((await client.prepareFiles([FILE], { padding: 'x'.repeat(MIB) })).statusCode).toBe(202);
  });

  it('is read in place of one that stopped after a fast start', async () => {
    const { client, clock } = await startReceiverWithClient();
    const connection = await startRequest(client, 'prepare', 9 * MIB);
    await connection.write(new Uint8Array(8 * MIB));
    await clock.advance(2000);
    expect((await client.prepareFiles([FILE], { padding: 'x'.repeat(MIB) })).statusCode).toBe(202);
  });
});

describe('connection limits', () => {
  it.each([
    { addressCount: 1, expectedCount: 8 },
    { addressCount: 10, expectedCount: 64 },
  ])(
    'keeps $expectedCount silent connections from $addressCount addresses',
    async ({ addressCount, expectedCount }) => {
      const setup = await startReceiverWithClient();
      const { network, clock } = setup;
      for (let index = 0; index < addressCount; index += 1) {
        const host = network.addHost(`192.168.1.${100 + index}`);
        Array.from({ length: 9 }, () => openSilentConnection(setup, host));
      }
      await clock.advance(100);
      expect(network.links.size).toBe(expectedCount);
    },
  );

  it('serves a real sender at once while silent clients hold every connection', async () => {
    const { sender, receiver, createClient } = await startDevicePair();
    Array.from({ length: 64 }, () => createClient(receiver.peer).openConnection());
    expect((await transferFiles(sender, receiver, { 'a.txt': 'a' })).outgoing.status).toBe(
      'completed',
    );
  });

  it('serves an address whose 8 idle connections belong to an ended session', async () => {
    const { client, sessionId, receiver } = await openPendingSession();
    for (let index = 0; index < 8; index += 1) {
      await client
        .openConnection()
        .write(formatRequestHead('GET', `status?sessionId=${sessionId}`));
    }
    await receiver.engine.declineRequest(receiver.state.incomingTransfer.id);
    expect((await client.prepareFiles([FILE])).statusCode).toBe(202);
  });

  it('closes a connection whose head takes 15 s, although bytes keep arriving', async () => {
    const setup = await startReceiverWithClient();
    const { network, clock } = setup;
    const connection = openSilentConnection(setup);
    for (const text of ['GET ', '/api', '/v1']) {
      await connection.write([Buffer.from(text)]);
      await clock.advance(5000);
    }
    expect(network.links.size).toBe(0);
  });
});

describe('the limit on incomplete uploads', () => {
  it('starts 16, and leaves the next one queued', async () => {
    const { client, sessionId, formatUploadHead } = await openVerifiedSession(Array(17).fill(FILE));
    for (let index = 0; index < 17; index += 1) {
      const connection = client.openConnection();
      await connection.write(formatUploadHead(index, { 'Content-Length': 5 }), 'he');
      connection.close();
    }
    const { items } = (await client.getStatus(sessionId)).body;
    expect(items.map(({ status }) => status)).toEqual([...Array(16).fill('active'), 'queued']);
  });
});

describe('the decline rate limit', () => {
  it.each([
    { declineCount: 2, elapsedMs: 0, expectedStatusCode: 202 },
    { declineCount: 3, elapsedMs: 59_000, expectedStatusCode: 429 },
    { declineCount: 3, elapsedMs: 60_000, expectedStatusCode: 202 },
  ])(
    'answers $expectedStatusCode $elapsedMs ms after $declineCount declines',
    async ({ declineCount, elapsedMs, expectedStatusCode }) => {
      const setup = await startReceiverWithClient();
      await declineRequests(setup, declineCount);
      await setup.clock.advance(elapsedMs);
      expect((await setup.client.prepareFiles([FILE])).statusCode).toBe(expectedStatusCode);
    },
  );

  it('does not apply to another address', async () => {
    const setup = await startReceiverWithClient();
    await declineRequests(setup, 3);
    expect((await setup.createClient(setup.receiver.peer).prepareFiles([FILE])).statusCode).toBe(
      202,
    );
  });
});
