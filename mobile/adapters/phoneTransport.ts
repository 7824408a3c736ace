import { type Listener, type ListenOptions, SidehopError, type Transport } from '@sidehop/core';
import TcpSocket from 'react-native-tcp-socket';

import { ClientSocketConnection } from './clientSocketConnection';
import { SocketConnection } from './socketConnection';
import { deleteKeystore, type Keystore, runWithKeystore } from './tlsKeystore';

export function createPhoneTransport(): Transport {
  // A crash during `listen` leaves the file behind.
  deleteKeystore();
  return {
    listen: startListener,
    connect: (address) => new ClientSocketConnection(address),
  };
}

async function startListener(options: ListenOptions): Promise<Listener | null> {
  try {
    return await runWithKeystore(options.credentials, (keystore) => bindServer(keystore, options));
  } catch (cause) {
    throw new SidehopError('listen_failed', `Cannot listen on port ${options.port}`, { cause });
  }
}

function bindServer(
  { uri, passphrase }: Keystore,
  { port, onConnection }: ListenOptions,
): Promise<Listener | null> {
  const server = TcpSocket.createTLSServer({ keystore: { uri }, passphrase }, (socket) => {
    // For `0.0.0.0` both systems listen on IPv6 too, where a phone can have a public address.
    if (socket.remoteFamily !== 'IPv4' || socket.remoteAddress === undefined) socket.destroy();
    else onConnection(new SocketConnection(socket), socket.remoteAddress);
  });
  const unbinding = new Promise<void>((resolve) => server.once('unbound', resolve));
  const listener: Listener = {
    close() {
      server.close();
      return unbinding;
    },
  };
  return new Promise((resolve, reject) => {
    server.once('error', (error) => (error.code === 'EADDRINUSE' ? resolve(null) : reject(error)));
    server.listen({ port, host: '0.0.0.0' }, () => resolve(listener));
  });
}
