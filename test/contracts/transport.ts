import { createHash, randomFillSync } from 'node:crypto';

import {
  concatenateChunks,
  type Connection,
  convertToBytes,
  convertToText,
  countBytes,
  MIB,
  type Transport,
} from '@sidehop/core';

import { createCredentials } from './credentials';
import {
  type CreateFixture,
  expectErrorCode,
  registerCleanup,
  registerFixture,
  waitUntil,
} from './fixture';

interface TransportFixture {
  serverTransport: Transport;
  serverIp: string;
  /** A port on which nothing listens. */
  port: number;
  clientTransport: Transport;
  clientIp: string;
}

async function readBytes(connection: Connection, byteCount = Infinity) {
  const receivedChunks = [];
  while (countBytes(receivedChunks) < byteCount) {
    const chunks = await connection.read();
    if (chunks === null) break;
    receivedChunks.push(...chunks);
  }
  return concatenateChunks(receivedChunks);
}

export function describeTransportContract(
  name: string,
  createFixture: CreateFixture<TransportFixture>,
) {
  describe(`Transport contract: ${name}`, () => {
    const closeAfterTest = registerCleanup();
    const fixture = registerFixture(createFixture);
    const { fingerprint, ...credentials } = createCredentials();

    async function startListener() {
      const accepted = [];
      const listener = await fixture.serverTransport.listen({
        port: fixture.port,
        credentials,
        onConnection: (connection, remoteIp) =>
          accepted.push({ server: closeAfterTest(connection), remoteIp }),
      });
      return { listener: closeAfterTest(listener), accepted };
    }

    function connectClient() {
      return closeAfterTest(
        fixture.clientTransport.connect({ ip: fixture.serverIp, port: fixture.port }),
      );
    }

    async function connectPair() {
      const { listener, accepted } = await startListener();
      const client = connectClient();
      await client.getPeerFingerprint();
      await waitUntil(() => accepted.length > 0);
      return { listener, client, ...accepted[0] };
    }

    it("reports the SHA-256 of the server's certificate", async () => {
      const { client } = await connectPair();

      expect(await client.getPeerFingerprint()).toBe(fingerprint);
    });

    it("reports the client's address in dotted decimal", async () => {
      expect((await connectPair()).remoteIp).toBe(fixture.clientIp);
    });

    it.each([
      ['client', 'server'],
      ['server', 'client'],
    ])('delivers chunks in order from the %s to the %s', async (writer, reader) => {
      const pair = await connectPair();

      await pair[writer].write(['ab', '', 'c'].map((text) => convertToBytes(text)));
      await pair[writer].write([convertToBytes('-de-').subarray(1, 3)]);

      expect(convertToText(await readBytes(pair[reader], 5))).toBe('abcde');
    });

    it('lets the writer reuse its buffer once a write has resolved', async () => {
      const { client, server } = await connectPair();
      const chunkCount = 12;
      const buffer = new Uint8Array(MIB);
      const sentHash = createHash('sha256');

      const receivedBytes = readBytes(server, chunkCount * MIB);
      for (let index = 0; index < chunkCount; index++) {
        sentHash.update(randomFillSync(buffer));
        await client.write([buffer]);
      }

      const receivedHash = createHash('sha256').update(await receivedBytes);
      expect(receivedHash.digest('hex')).toBe(sentHash.digest('hex'));
    });

    it('delivers a resolved write although the writer closes at once', async () => {
      const { client, server } = await connectPair();

      await server.write([convertToBytes('refusal')]);
      server.close();

      expect(convertToText(await readBytes(client))).toBe('refusal');
    });

    it.each(['client', 'server'])(
      "ends the server's pending read when the %s closes",
      async (side) => {
        const pair = await connectPair();
        const pendingRead = pair.server.read();

        pair[side].close();

        expect(await pendingRead).toBeNull();
      },
    );

    it('discards unread chunks on close', async () => {
      const { client, server } = await connectPair();
      await client.write([convertToBytes('unread')]);
      await server.write([convertToBytes('!')]);
      await readBytes(client, 1);

      server.close();

      expect(await server.read()).toBeNull();
    });

    it('rejects a write after close', async () => {
      const { client } = await connectPair();

      client.close();

      await expectErrorCode(client.write([convertToBytes('late')]), 'connection_lost');
    });

    it.each(['client', 'server'])(
      'rejects a write that waits for the reader when the %s closes',
      async (side) => {
        const pair = await connectPair();
        const pendingWrite = pair.client.write([new Uint8Array(64 * MIB)]);
        await pair.server.read();

        pair[side].close();

        await expectErrorCode(pendingWrite, 'connection_lost');
      },
    );

    it('reports a port without a listener as unreachable', async () => {
      await expectErrorCode(connectClient().getPeerFingerprint(), 'unreachable');
    });

    it('abandons a connection attempt on close', async () => {
      await startListener();
      const client = connectClient();
      const handshake = client.getPeerFingerprint();

      client.close();

      await expectErrorCode(handshake, 'unreachable');
    });

    it('returns null for a port that is taken', async () => {
      await startListener();

      expect((await startListener()).listener).toBeNull();
    });

    it('frees the port when the listener closes', async () => {
      const { listener } = await connectPair();

      await listener.close();

      expect((await startListener()).listener).not.toBeNull();
    });

    it('keeps accepted connections open when the listener closes', async () => {
      const { listener, client, server } = await connectPair();

      await listener.close();
      await client.write([convertToBytes('open')]);

      expect(convertToText(await readBytes(server, 4))).toBe('open');
    });
  });
}
