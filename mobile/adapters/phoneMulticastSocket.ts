import {
  type Address,
  type MulticastMembership,
  type MulticastOptions,
  type MulticastSocket,
  SidehopError,
} from '@sidehop/core';
import dgram from 'react-native-udp';

type UdpSocket = ReturnType<typeof dgram.createSocket>;

export function createPhoneMulticastSocket(): MulticastSocket {
  return { joinGroup };
}

async function joinGroup(options: MulticastOptions): Promise<MulticastMembership> {
  const { group, port, interfaceIps, onMessage } = options;
  const socket = await openSocket({ ip: '0.0.0.0', port });
  socket.on('message', (message: Uint8Array, remote: { address: string }) =>
    onMessage(message, remote.address),
  );
  for (const interfaceIp of interfaceIps) socket.addMembership(group, interfaceIp);
  return {
    async send(message) {
      const destination = { ip: group, port };
      await Promise.allSettled(interfaceIps.map((ip) => sendDatagram(message, ip, destination)));
    },
    close: () => closeSocket(socket),
  };
}

/**
 * Each datagram has its own socket, because iOS closes a socket whose send fails, and sends fail
 * for as long as the Local Network prompt is open. The bound address selects the interface.
 */
async function sendDatagram(message: Uint8Array, interfaceIp: string, { ip, port }: Address) {
  const socket = await openSocket({ ip: interfaceIp, port: 0 });
  await new Promise((resolve) => socket.send(message, 0, message.length, port, ip, resolve));
  await closeSocket(socket);
}

async function openSocket({ ip, port }: Address): Promise<UdpSocket> {
  const socket = dgram.createSocket({ type: 'udp4', reusePort: true });
  try {
    await new Promise((resolve, reject) => {
      socket.on('listening', resolve).on('error', reject).bind(port, ip);
    });
    return socket;
  } catch (cause) {
    await closeSocket(socket);
    throw new SidehopError('listen_failed', `Cannot bind UDP port ${port}`, { cause });
  }
}

function closeSocket(socket: UdpSocket): Promise<void> {
  return new Promise((resolve) => socket.close(resolve));
}
