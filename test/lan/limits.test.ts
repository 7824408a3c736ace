import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { MIB, MULTICAST_GROUP, MULTICAST_PORT } from '@sidehop/core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { CLIENT_SENDER, formatRequestHead } from '../support/testClient';
import { createPrepareBody } from './support/lanClient';
import { startReceiverWithClient } from './support/testLan';
import {
  expectOnBothSides,
  measureDuration,
  transferFiles,
  waitUntil,
} from './support/transferSteps';

/** An allocation that takes the process past this fails. An idle device uses about a quarter. */
const MEMORY_CAP_BYTES = 1024 * MIB;
const FILE = { relativePath: 'a.txt', size: 5 };

function startCappedReceiver() {
  return startReceiverWithClient({ commandPrefix: ['prlimit', `--data=${MEMORY_CAP_BYTES}`] });
}

async function expectStillServing(client) {
  expect((await client.sendRequest('GET', 'info')).statusCode).toBe(200);
}

async function sendHead(client, byteCount) {
  const formatHead = (padding) =>
    formatRequestHead('GET', 'info', { Connection: 'close', padding });
  const socket = await client.openTlsSocket();
  socket.write(formatHead('x'.repeat(byteCount - formatHead('').length)));
  return { statusCode: Number((await text(socket)).split(' ')[1]) };
}

function sendPadded(client, endpoint, body, byteCount) {
  return client.sendRequest('POST', endpoint, JSON.stringify(body).padEnd(byteCount));
}

/** 200,000 of these come to just under 64 MiB. */
function createLongFiles(fileCount) {
  return Array.from({ length: fileCount }, (_, index) => ({
    id: String(index).padStart(64, '0'),
    relativePath: String(index).padStart(210, 'x'),
    size: 1,
  }));
}

/** Opens `countPerAddress` connections from each of `addressCount` new addresses. */
async function openSockets({ host }, addressCount, countPerAddress, openSocket) {
  const sockets = [];
  for (let addressIndex = 0; addressIndex < addressCount; addressIndex += 1) {
    const localAddress = `192.168.77.${100 + addressIndex}`;
    await host.addIp(localAddress);
    for (let index = 0; index < countPerAddress; index += 1)
      sockets.push(await openSocket(localAddress));
  }
  return sockets;
}

function openSilentSockets(client, addressCount, countPerAddress) {
  const openSocket = async (localAddress) => (await client.openTcpSocket(localAddress)).resume();
  return openSockets(client, addressCount, countPerAddress, openSocket);
}

describe('a receiver under a memory cap', () => {
  it.each([
    { unit: 'bytes of head', limit: 16_384, statusCodes: [431, 200], sendRequest: sendHead },
    {
      unit: 'bytes of /prepare body',
      limit: 64 * MIB,
      statusCodes: [413, 202],
      sendRequest: (client, count) =>
        sendPadded(client, 'prepare', createPrepareBody(createLongFiles(200_000)), count),
    },
    {
      unit: 'entries',
      limit: 200_000,
      statusCodes: [413, 202],
      sendRequest: (client, count) => client.prepareFiles(Array(count).fill(FILE)),
    },
    {
      unit: 'bytes of other JSON',
      limit: 4096,
      statusCodes: [413, 404],
      sendRequest: (client, count) => sendPadded(client, 'cancel', { sessionId: 'unknown' }, count),
    },
    {
      unit: 'bytes of path',
      limit: 4096,
      statusCodes: [400, 202],
      sendRequest: (client, count) =>
        client.prepareFiles([{ ...FILE, relativePath: 'a/'.repeat(2040).padEnd(count, 'b') }]),
    },
  ])(
    'refuses one more than $limit $unit, and then takes $limit',
    async ({ limit, statusCodes, sendRequest }) => {
      const { client } = await startCappedReceiver();
      const responses = [await sendRequest(client, limit + 1), await sendRequest(client, limit)];
      expect(responses.map(({ statusCode }) => statusCode)).toEqual(statusCodes);
    },
  );

  it.each([
    ['22 million objects', 413, () => `[${'{},'.repeat(22_000_000)}0]`],
    ['64 MiB of nested arrays', 413, () => '['.repeat(64 * MIB)],
    [
      '1.8 million keys',
      400,
      () => `{${Array.from({ length: 1_800_000 }, (_, index) => `"key${index}":0`)}}`,
    ],
  ])('refuses a /prepare body of %s with %i', async (_title, expectedStatusCode, createBody) => {
    const { client } = await startCappedReceiver();
    const { statusCode } = await client.sendRequest('POST', 'prepare', createBody());
    expect(statusCode).toBe(expectedStatusCode);
    await expectStillServing(client);
  });

  it('takes the largest request again and again', async () => {
    const { client } = await startCappedReceiver();
    const body = Buffer.from(JSON.stringify(createPrepareBody(createLongFiles(200_000))));
    for (let index = 0; index < 6; index += 1) {
      const response = await client.sendRequest('POST', 'prepare', body);
      expect(response.statusCode).toBe(202);
      await client.sendRequest('POST', 'cancel', response.body);
    }
  });

  it('outlives 56 clients that ask for the longest status and do not read it', async () => {
    const { client } = await startCappedReceiver();
    const { sessionId } = (await client.prepareFiles(createLongFiles(200_000))).body;
    await client.sendRequest('POST', 'cancel', { sessionId });
    await openSockets(client, 7, 8, async (localAddress) => {
      const socket = await client.openTlsSocket({ localAddress });
      socket.write(formatRequestHead('GET', `status?sessionId=${sessionId}`));
      await once(socket, 'readable');
    });
    await expectStillServing(client);
  });

  it.each([
    { addressCount: 1, countPerAddress: 20, expectedCount: 8 },
    { addressCount: 12, countPerAddress: 8, expectedCount: 64 },
  ])(
    'keeps $expectedCount connections from $addressCount addresses',
    async ({ addressCount, countPerAddress, expectedCount }) => {
      const { client } = await startCappedReceiver();
      const sockets = await openSilentSockets(client, addressCount, countPerAddress);
      const countOpenSockets = () => sockets.filter((socket) => !socket.destroyed).length;
      await waitUntil(() => countOpenSockets() <= expectedCount);
      expect(countOpenSockets()).toBe(expectedCount);
    },
  );

  it('serves a real sender while silent clients hold every connection', async () => {
    const { client, receiver, startDevice } = await startCappedReceiver();
    const sender = await startDevice();
    await openSilentSockets(client, 8, 8);
    expectOnBothSides(await transferFiles(sender, receiver, { a: MIB }), { status: 'completed' });
  });

  it('closes a missing handshake and a very slow head after 15 s', async () => {
    const { client } = await startCappedReceiver();
    const measureLifetime = (socket) =>
      measureDuration(new Promise((resolve) => socket.resume().on('close', resolve)));
    const silentLifetime = measureLifetime(await client.openTcpSocket());
    const slowSocket = await client.openTlsSocket();
    const interval = setInterval(() => slowSocket.write('G'), 1000);
    onTestFinished(() => clearInterval(interval));
    for (const { durationMs } of await Promise.all([silentLifetime, measureLifetime(slowSocket)])) {
      expect(Math.abs(durationMs - 15_000)).toBeLessThanOrEqual(1000);
    }
  });

  it('limits an address after its third declined request', async () => {
    const { client, receiver } = await startCappedReceiver();
    for (let index = 0; index < 3; index += 1) {
      expect((await client.prepareFiles([FILE])).statusCode).toBe(202);
      receiver.sendCommand('declineRequest');
      await receiver.waitForEvent('transferEnded');
    }
    expect((await client.prepareFiles([FILE])).body).toEqual({ error: 'rate_limited' });
  });

  it('lists 256 of 300 announced devices, and still finds a real one', async () => {
    const { client, receiver, startReceiver } = await startCappedReceiver();
    receiver.sendCommand('startScan');
    const script = `
      const socket = dgram.createSocket('udp4').bind(0, '${client.host.ip}');
      for (let index = 0; index < 3000; index += 1) {
        const fp = String(index % 300).padStart(64, '0');
        const message = JSON.stringify({ ...${JSON.stringify(CLIENT_SENDER)}, v: 1, port: 1, fp });
        setTimeout(() => socket.send(message, ${MULTICAST_PORT}, '${MULTICAST_GROUP}'), index);
      }
      socket.unref();`;
    await client.host.runCommand(process.execPath, '-e', script);
    const { address } = await startReceiver();
    await receiver.waitForEvent('deviceFound', { isMatch: ({ ip }) => ip === address.ip });
    expect(receiver.driver.unreadEvents.filter(({ ip }) => ip === client.host.ip)).toHaveLength(
      256,
    );
  });
});
