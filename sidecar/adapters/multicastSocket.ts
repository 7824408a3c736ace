import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

import {
  type MulticastMembership,
  type MulticastOptions,
  type MulticastSocket,
  Mutex,
  SidehopError,
} from '@sidehop/core';

import { tryOperation } from './systemErrors';

export function createNodeMulticastSocket(): MulticastSocket {
  return { joinGroup };
}

async function joinGroup(options: MulticastOptions): Promise<MulticastMembership> {
  const socket = await openSocket(options);
  // The outgoing interface is a socket option, so sends must not overlap.
  const mutex = new Mutex();
  return {
    send: (message) =>
      mutex.runExclusive(async () => {
        for (const interfaceIp of options.interfaceIps) {
          await sendOnInterface(socket, interfaceIp, message, options).catch(() => undefined);
        }
      }),
    close: () => mutex.runExclusive(() => socket[Symbol.asyncDispose]()),
  };
}

async function openSocket({ group, port, interfaceIps, onMessage }: MulticastOptions) {
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  socket.on('message', (message, remote) => onMessage(message, remote.address));
  // A receive error loses one datagram and leaves the socket usable.
  socket.on('error', () => undefined);
  try {
    await once(socket.bind(port), 'listening');
  } catch (cause) {
    socket.close();
    throw new SidehopError('listen_failed', `Cannot bind UDP port ${port}`, { cause });
  }
  // An interface that cannot join the group may still send to it, and affects no other.
  for (const ip of interfaceIps) tryOperation(() => socket.addMembership(group, ip));
  return socket;
}

function sendOnInterface(
  socket: Socket,
  interfaceIp: string,
  message: Uint8Array,
  { group, port }: MulticastOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.setMulticastInterface(interfaceIp);
    socket.send(message, port, group, (error) => (error ? reject(error) : resolve()));
  });
}
