import { constants, createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { connect, createSecureContext, type SecureContextOptions, TLSSocket } from 'node:tls';

import {
  type Address,
  type ClientConnection,
  type Listener,
  type ListenOptions,
  SidehopError,
  type Transport,
} from '@sidehop/core';

import { createConnection } from './connection';
import { hasSystemCode } from './systemErrors';

const TLS_OPTIONS: SecureContextOptions = {
  minVersion: 'TLSv1.2',
  // AES-128-GCM comes first: it is the fastest suite on processors with AES instructions.
  ciphers: [
    'TLS_AES_128_GCM_SHA256',
    'TLS_AES_256_GCM_SHA384',
    'TLS_CHACHA20_POLY1305_SHA256',
    'ECDHE-RSA-AES128-GCM-SHA256',
    'ECDHE-RSA-AES256-GCM-SHA384',
    'ECDHE-RSA-CHACHA20-POLY1305',
  ].join(':'),
  honorCipherOrder: true,
  secureOptions: constants.SSL_OP_NO_RENEGOTIATION,
};

interface TransportOptions {
  /** The local address to listen on. The default is every IPv4 interface. */
  host?: string;
}

export function createNodeTransport({ host = '0.0.0.0' }: TransportOptions = {}): Transport {
  // The engine pins the fingerprint, so no certificate authority is loaded or consulted.
  const secureContext = createSecureContext({ ...TLS_OPTIONS, ca: [] });
  return {
    listen: (options) => startListener(host, options),
    connect({ ip, port }: Address): ClientConnection {
      const socket = connect({ host: ip, port, secureContext, rejectUnauthorized: false });
      const handshake = waitForFingerprint(socket);
      return {
        ...createConnection(socket),
        async getPeerFingerprint() {
          const fingerprint = await handshake;
          if (fingerprint === null) throw new SidehopError('unreachable', 'TLS handshake failed');
          return fingerprint;
        },
      };
    },
  };
}

function waitForFingerprint(socket: TLSSocket): Promise<string | null> {
  return new Promise((resolve) => {
    socket.once('close', () => resolve(null));
    socket.once('secureConnect', () => {
      const certificate = socket.getPeerX509Certificate();
      resolve(certificate ? createHash('sha256').update(certificate.raw).digest('hex') : null);
    });
  });
}

async function startListener(host: string, options: ListenOptions): Promise<Listener | null> {
  try {
    const server = createTlsServer(options).listen({ host, port: options.port });
    await once(server, 'listening');
    return {
      close() {
        // This frees the port at once. Its callback would wait for every accepted connection.
        server.close();
        return Promise.resolve();
      },
    };
  } catch (cause) {
    // Windows reports EACCES for a port that is bound exclusively or reserved by Hyper-V.
    if (hasSystemCode(cause, 'EADDRINUSE', 'EACCES')) return null;
    throw new SidehopError('listen_failed', `Cannot listen on port ${options.port}`, { cause });
  }
}

/** Unlike `tls.createServer`, provides each `TLSSocket` before its handshake. */
function createTlsServer({ credentials, onConnection }: ListenOptions): Server {
  const secureContext = createSecureContext({
    ...TLS_OPTIONS,
    cert: credentials.certPem,
    key: credentials.privateKeyPem,
  });
  // A client may close its sending side after a request, and still expects the response.
  const server = createServer({ allowHalfOpen: true }, (tcpSocket) => {
    // The address is missing if the peer has already reset the connection.
    const remoteIp = tcpSocket.remoteAddress;
    const socket = new TLSSocket(tcpSocket, { isServer: true, secureContext });
    const connection = createConnection(socket);
    if (remoteIp === undefined) connection.close();
    else onConnection(connection, remoteIp);
  });
  // A failed `accept`, such as EMFILE, loses one connection and leaves the server listening.
  return server.on('error', () => undefined);
}
