import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:net';
import { connect, createSecureContext, TLSSocket } from 'node:tls';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';

import { LOOPBACK_IP } from '../../contracts/nodeResources';
import { emitDeviceEvent, stopDeviceEvents } from './deviceEvents';
import { FakeTcpSocketClient } from './tcpSocketClient';

// Secure Transport, which the library uses on iOS, has no TLS 1.3.
const maxVersion = Platform.OS === 'ios' ? 'TLSv1.2' : 'TLSv1.3';

export const tcpClients = new Map<number, FakeTcpSocketClient>();
const servers = new Map<number, Server>();
const pendingTlsOptions = new Map<number, object>();
let acceptedCount = 0;

// As the native module does when JavaScript exits.
afterAll(async () => {
  for (const client of tcpClients.values()) client.destroy();
  for (const server of servers.values()) server.close();
  await stopDeviceEvents();
});

function addClient(id: number, socket: TLSSocket) {
  const client = new FakeTcpSocketClient(id, socket, () => tcpClients.delete(id));
  tcpClients.set(id, client);
  return client;
}

/** For a closed socket Android does nothing, and iOS emits an error. */
function findClient(id: number) {
  const client = tcpClients.get(id);
  if (!client && Platform.OS === 'ios') emitDeviceEvent('error', { id, error: 'no client found' });
  return client;
}

function reportListenError(id: number, error) {
  const code = error.code === 'EADDRINUSE' ? error.code : undefined;
  emitDeviceEvent('error', { id, error: error.message, code });
  emitDeviceEvent('close', { id });
}

function createTlsServer(id: number, { keystore, passphrase }) {
  const pfx = readFileSync(fileURLToPath(keystore));
  const secureContext = createSecureContext({ pfx, passphrase, maxVersion });
  return createServer((tcpSocket) => {
    const socket = new TLSSocket(tcpSocket, { isServer: true, secureContext });
    const client = addClient(-++acceptedCount, socket);
    const info = { id: client.id, connection: client.describeConnection() };
    emitDeviceEvent('secureConnection', { id, info });
  });
}

/** `NativeModules.TcpSockets` over real TLS. It listens on and connects to loopback only. */
export const fakeTcpSockets = {
  listen(id: number, { port, tls }) {
    try {
      const server = createTlsServer(id, tls).on('error', (error) => reportListenError(id, error));
      server.listen(port, LOOPBACK_IP, () => {
        servers.set(id, server);
        const connection = { localAddress: '0.0.0.0', localPort: port, localFamily: 'IPv4' };
        emitDeviceEvent('listening', { id, connection });
      });
    } catch (error) {
      reportListenError(id, error);
    }
  },
  close(id: number) {
    servers.get(id)?.close();
    if (servers.delete(id)) emitDeviceEvent('close', { id });
  },
  startTLS: (id: number, options: object) => pendingTlsOptions.set(id, options),
  connect(id: number, host: string, port: number) {
    if (host !== LOOPBACK_IP) {
      emitDeviceEvent('error', { id, error: 'No route to host' });
      emitDeviceEvent('close', { id });
      return;
    }
    const client = addClient(id, connect({ ...pendingTlsOptions.get(id), host, port, maxVersion }));
    client.socket.once('secureConnect', () =>
      emitDeviceEvent('connect', { id, connection: client.describeConnection() }),
    );
  },
  async getPeerCertificate(id: number) {
    const client = findClient(id);
    if (!client) throw new Error(`No socket with id ${id}`);
    return { raw: client.socket.getPeerCertificate().raw.toString('base64') };
  },
  write: (id: number, data: string, msgId: number) =>
    findClient(id)?.write(Buffer.from(data, 'base64'), msgId),
  acknowledgeRead: (id: number, byteCount: number) =>
    tcpClients.get(id)?.acknowledgeRead(byteCount),
  setNoDelay: (id: number, noDelay: boolean) => findClient(id)?.socket.setNoDelay(noDelay),
  end: (id: number) => findClient(id)?.destroy(),
  destroy: (id: number) => findClient(id)?.destroy(),
};
