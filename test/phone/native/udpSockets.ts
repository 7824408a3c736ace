import { setImmediate } from 'node:timers';

import { Platform } from 'react-native';

import { emitDeviceEvent } from './deviceEvents';

interface UdpClient {
  address?: string;
  port?: number;
  isClosed: boolean;
  memberships: { group: string; interfaceIp: string }[];
}

export const udpClients = new Map<number, UdpClient>();

/** The interface addresses on which `bind` fails, and those on which `send` fails. */
export const udpFaults = { unassignedIps: new Set<string>(), unroutableIps: new Set<string>() };

function createError(message: string) {
  return Platform.OS === 'android' ? { key: 'error', message } : message;
}

function deliverDatagram(sender: UdpClient, data: string, port: number, group: string) {
  for (const [id, client] of udpClients) {
    const isMember = client.memberships.some(
      (membership) => membership.group === group && membership.interfaceIp === sender.address,
    );
    if (isMember && client.port === port && !client.isClosed) {
      emitDeviceEvent(`udp-${id}-data`, { data, address: sender.address, port: sender.port });
    }
  }
}

/** `NativeModules.UdpSockets` in memory. Each interface address is a network of its own. */
export const fakeUdpSockets = {
  createSocket: (id: number) => udpClients.set(id, { isClosed: false, memberships: [] }),
  bind(id: number, port: number, address: string, _options, callback) {
    if (udpFaults.unassignedIps.has(address)) {
      setImmediate(callback, createError('Cannot assign requested address'));
      return;
    }
    Object.assign(udpClients.get(id)!, { address, port });
    setImmediate(callback, null, { address, port });
  },
  addMembership: (id: number, group: string, interfaceIp: string) =>
    udpClients.get(id)?.memberships.push({ group, interfaceIp }),
  send(id: number, data: string, port: number, group: string, callback) {
    const client = udpClients.get(id)!;
    if (client.isClosed || udpFaults.unroutableIps.has(client.address!)) {
      // GCDAsyncUdpSocket closes itself when a send fails.
      client.isClosed = Platform.OS === 'ios';
      setImmediate(callback, createError('No route to host'));
      return;
    }
    deliverDatagram(client, data, port, group);
    setImmediate(callback);
  },
  close(id: number, callback) {
    setImmediate(callback, udpClients.delete(id) ? undefined : createError('no client found'));
  },
};
