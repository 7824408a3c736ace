import './native/fileFakes';
import './native/networkFakes';

import { once } from 'node:events';
import { connect } from 'node:net';
import { setImmediate } from 'node:timers/promises';

import { convertToBytes, MIB } from '@sidehop/core';
import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createPhoneTransport } from '../../mobile/adapters/phoneTransport';
import { createCredentials } from '../contracts/credentials';
import { expectErrorCode, registerCleanup, waitUntil } from '../contracts/fixture';
import { findFreePort, LOOPBACK_IP } from '../contracts/nodeResources';
import { listFiles } from '../support/diskFiles';
import { phoneDisk } from './native/phoneDisk';
import { FakeTcpSocketClient, READ_WINDOW_BYTES } from './native/tcpSocketClient';
import { fakeTcpSockets, tcpClients } from './native/tcpSockets';

const SOCKET_EVENTS = ['close', 'connect', 'data', 'error', 'listening', 'secureConnection'];

const { fingerprint, ...credentials } = createCredentials();
const closeAfterTest = registerCleanup();
let port;

beforeEach(async () => {
  jest.useRealTimers().restoreAllMocks();
  await waitUntil(() => tcpClients.size === 0);
  port = await findFreePort();
});

async function startListener(options = {}) {
  const servers = [];
  const onConnection = (connection) => servers.push(closeAfterTest(connection));
  const transport = createPhoneTransport();
  const listener = await transport.listen({ port, credentials, onConnection, ...options });
  return { listener: closeAfterTest(listener), servers };
}

function connectClient() {
  return closeAfterTest(createPhoneTransport().connect({ ip: LOOPBACK_IP, port }));
}

async function connectPair() {
  const { listener, servers } = await startListener();
  const client = connectClient();
  await client.getPeerFingerprint();
  return { listener, client, server: servers[0] };
}

async function connectWithoutTls() {
  const { servers } = await startListener();
  const tcpSocket = connect(port, LOOPBACK_IP).resume();
  await waitUntil(() => servers.length > 0);
  return { tcpSocket, server: servers[0] };
}

async function listEventsWithListeners() {
  await waitUntil(() => tcpClients.size === 0);
  await setImmediate();
  return SOCKET_EVENTS.filter((name) => DeviceEventEmitter.listenerCount(name) > 0);
}

describe('the keystore', () => {
  it('is deleted once the server listens', async () => {
    await startListener();

    expect(listFiles(phoneDisk.containerPath)).toEqual([]);
  });

  it('is deleted when listening fails', async () => {
    await expectErrorCode(startListener({ port: -1 }), 'listen_failed');

    expect(listFiles(phoneDisk.containerPath)).toEqual([]);
  });

  it('is deleted at launch if a crash left it', () => {
    new File(Paths.cache, 'keystore.p12').create();

    createPhoneTransport();

    expect(listFiles(phoneDisk.containerPath)).toEqual([]);
  });
});

describe('a client', () => {
  it.each([[null], [{}]])('is unreachable when the native certificate is %j', async (value) => {
    jest.spyOn(fakeTcpSockets, 'getPeerCertificate').mockResolvedValue(value);
    await startListener();

    await expectErrorCode(connectClient().getPeerFingerprint(), 'unreachable');
  });

  it('completes an empty write', async () => {
    const { client } = await connectPair();

    await expect(client.write([new Uint8Array()])).resolves.toBeUndefined();
  });

  it('leaves no event listener after a failed connect', async () => {
    await expectErrorCode(connectClient().getPeerFingerprint(), 'unreachable');

    expect(await listEventsWithListeners()).toEqual([]);
  });
});

describe('a server', () => {
  it('accepts a client while another stays silent', async () => {
    await connectWithoutTls();

    expect(await connectClient().getPeerFingerprint()).toBe(fingerprint);
  });

  it('can close a client that never starts its handshake', async () => {
    const { tcpSocket, server } = await connectWithoutTls();

    server.close();

    await expect(once(tcpSocket, 'close')).resolves.toEqual([false]);
  });

  it('ends the connection of a client whose handshake fails', async () => {
    const { tcpSocket, server } = await connectWithoutTls();

    tcpSocket.write('GET /api/v1/info HTTP/1.1\r\n\r\n');

    expect(await server.read()).toBeNull();
  });

  it('refuses a client that connects over IPv6', async () => {
    jest
      .spyOn(FakeTcpSocketClient.prototype, 'describeConnection')
      .mockReturnValue({ remoteAddress: '2001:db8::1', remoteFamily: 'IPv6' });
    const { servers } = await startListener();

    await expectErrorCode(connectClient().getPeerFingerprint(), 'unreachable');

    expect(servers).toEqual([]);
  });

  it('drains an upload after a refusal, so that no reset overtakes the response', async () => {
    const { client, server } = await connectPair();
    await server.write([convertToBytes('refusal')]);
    jest.useFakeTimers();

    server.close();

    await expect(client.write([new Uint8Array(32 * MIB)])).resolves.toBeUndefined();
    jest.runOnlyPendingTimers();
  });

  it('leaves no event listener after it and its connections close', async () => {
    const { listener, client } = await connectPair();

    client.close();
    await listener.close();

    expect(await listEventsWithListeners()).toEqual([]);
  });
});

describe('the byte path', () => {
  it('reopens the native read window only when the engine reads', async () => {
    const acknowledgeRead = jest.spyOn(fakeTcpSockets, 'acknowledgeRead');
    const { client, server } = await connectPair();
    await client.write([new Uint8Array(READ_WINDOW_BYTES)]);
    await waitUntil(() => [...tcpClients.values()].some(({ socket }) => socket.isPaused()));
    await setImmediate();
    expect(acknowledgeRead).not.toHaveBeenCalled();

    await server.read();

    expect(acknowledgeRead).toHaveBeenCalledTimes(1);
  });

  it.each(['base64FromArrayBuffer', 'base64ToArrayBuffer'])(
    'calls the native %s once for a write of several chunks',
    async (functionName) => {
      const { client, server } = await connectPair();
      const nativeFunction = jest.spyOn(NativeModules.QuickBase64, functionName);

      await server.write([convertToBytes('head'), convertToBytes('body')]);
      await client.read();

      expect(nativeFunction).toHaveBeenCalledTimes(1);
    },
  );
});
