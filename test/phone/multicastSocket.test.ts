import './native/networkFakes';

import { convertToBytes, convertToText, MULTICAST_GROUP, MULTICAST_PORT } from '@sidehop/core';

import { createPhoneMulticastSocket } from '../../mobile/adapters/phoneMulticastSocket';
import { udpClients, udpFaults } from './native/udpSockets';

const WIFI_IP = '192.168.1.10';
const HOTSPOT_IP = '172.20.10.1';

async function joinGroup(interfaceIps) {
  const messages = [];
  const membership = await createPhoneMulticastSocket().joinGroup({
    group: MULTICAST_GROUP,
    port: MULTICAST_PORT,
    interfaceIps,
    onMessage: (message, remoteIp) => messages.push({ text: convertToText(message), remoteIp }),
  });
  return { membership, messages };
}

afterEach(() => {
  udpClients.clear();
  udpFaults.unassignedIps.clear();
  udpFaults.unroutableIps.clear();
});

describe('phone multicast socket', () => {
  it('sends and receives on every interface', async () => {
    const { membership, messages } = await joinGroup([WIFI_IP, HOTSPOT_IP]);

    await membership.send(convertToBytes('hello'));

    expect(messages).toEqual([
      { text: 'hello', remoteIp: WIFI_IP },
      { text: 'hello', remoteIp: HOTSPOT_IP },
    ]);
  });

  it.each(['unassignedIps', 'unroutableIps'])(
    'sends on the other interface when one is in %s',
    async (fault) => {
      const { membership, messages } = await joinGroup([WIFI_IP, HOTSPOT_IP]);
      udpFaults[fault].add(WIFI_IP);

      await membership.send(convertToBytes('hello'));

      expect(messages).toEqual([{ text: 'hello', remoteIp: HOTSPOT_IP }]);
    },
  );

  it('sends and receives again after a failed send', async () => {
    const { membership, messages } = await joinGroup([WIFI_IP]);
    udpFaults.unroutableIps.add(WIFI_IP);
    await membership.send(convertToBytes('during the prompt'));
    udpFaults.unroutableIps.clear();

    await membership.send(convertToBytes('after the prompt'));

    expect(messages).toEqual([{ text: 'after the prompt', remoteIp: WIFI_IP }]);
  });

  it('leaves no native socket after close', async () => {
    const { membership } = await joinGroup([WIFI_IP, HOTSPOT_IP]);
    udpFaults.unassignedIps.add(WIFI_IP);
    await membership.send(convertToBytes('hello'));

    await membership.close();

    expect(udpClients.size).toBe(0);
  });

  it('rejects with listen_failed when the port cannot be bound', async () => {
    udpFaults.unassignedIps.add('0.0.0.0');

    await expect(joinGroup([WIFI_IP])).rejects.toMatchObject({ code: 'listen_failed' });
  });
});
