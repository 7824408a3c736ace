import { BlockList } from 'node:net';

import type { NetworkInterface, NetworkMonitor } from '@sidehop/core';

import { MemoryMulticastSocket } from './multicastSocket';
import type { MemoryNetwork } from './network';
import { runAsync } from './runAsync';
import { MemoryTransport } from './transport';

function isOnSubnet(ip: string, networkInterface: NetworkInterface): boolean {
  const subnet = new BlockList();
  subnet.addSubnet(networkInterface.ip, networkInterface.prefixLength);
  return subnet.check(ip);
}

/** One computer or phone on a `MemoryNetwork`, with its three network adapters. */
export class MemoryHost {
  private readonly network: MemoryNetwork;
  private readonly changeListeners = new Set<() => void>();
  readonly transport: MemoryTransport;
  readonly multicastSocket: MemoryMulticastSocket;
  readonly networkMonitor: NetworkMonitor = {
    listInterfaces: () => runAsync(() => [...this.interfaces]),
    subscribe: (onChange) => {
      this.changeListeners.add(onChange);
      return () => this.changeListeners.delete(onChange);
    },
  };
  /** The address from the latest `joinNetwork`. */
  ip: string;
  interfaces: readonly NetworkInterface[] = [];
  /** Drops inbound connection attempts without an answer. Multicast still passes. */
  isFirewalled = false;

  constructor(network: MemoryNetwork, ip: string) {
    this.network = network;
    this.ip = ip;
    this.transport = new MemoryTransport(network, this);
    this.multicastSocket = new MemoryMulticastSocket(network, this);
  }

  /** Joins a /24 Wi-Fi network. Another `ip` silences the connections of the previous one. */
  joinNetwork(ip = this.ip): void {
    this.ip = ip;
    this.setInterfaces([{ name: 'wlan0', ip, prefixLength: 24, kind: 'wifi' }]);
  }

  /** Turns Wi-Fi off: open connections go silent, and no peer is told. */
  leaveNetwork(): void {
    this.setInterfaces([]);
  }

  setInterfaces(interfaces: NetworkInterface[]): void {
    this.interfaces = interfaces;
    this.network.resumeTraffic();
    for (const onChange of this.changeListeners) queueMicrotask(onChange);
  }

  hasIp(ip: string): boolean {
    return this.interfaces.some((networkInterface) => networkInterface.ip === ip);
  }

  /** The interface whose subnet holds `ip`. */
  findInterfaceTo(ip: string): NetworkInterface | undefined {
    return this.interfaces.find((networkInterface) => isOnSubnet(ip, networkInterface));
  }
}
