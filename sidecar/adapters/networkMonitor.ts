import { type NetworkInterfaceInfo, networkInterfaces } from 'node:os';
import { isDeepStrictEqual } from 'node:util';

import type { NetworkInterface, NetworkMonitor } from '@sidehop/core';

import { tryOperation } from './systemErrors';

// Node has no event for a network change.
const POLL_INTERVAL_MS = 1000;
// An IP tunnel has no hardware address, whatever name its VPN client gave it.
const TUNNEL_MAC_ADDRESS = '00:00:00:00:00:00';

export function createNodeNetworkMonitor(getAddressesByName = networkInterfaces): NetworkMonitor {
  function readInterfaces(): NetworkInterface[] {
    return Object.entries(tryOperation(getAddressesByName) ?? {}).flatMap(
      ([name, addresses = []]) =>
        addresses
          .filter(({ family, internal }) => family === 'IPv4' && !internal)
          .map((address) => convertAddress(name, address)),
    );
  }

  return {
    listInterfaces: () => Promise.resolve(readInterfaces()),
    subscribe(onChange) {
      let previousInterfaces = readInterfaces();
      const interval = setInterval(() => {
        const interfaces = readInterfaces();
        if (isDeepStrictEqual(interfaces, previousInterfaces)) return;
        previousInterfaces = interfaces;
        onChange();
      }, POLL_INTERVAL_MS).unref();
      return () => clearInterval(interval);
    },
  };
}

function convertAddress(
  name: string,
  { address, cidr, mac }: NetworkInterfaceInfo,
): NetworkInterface {
  return {
    name,
    ip: address,
    prefixLength: Number(cidr?.split('/')[1] ?? 32),
    kind: mac === TUNNEL_MAC_ADDRESS ? 'vpn' : 'unknown',
  };
}
