import type { MulticastMembership, MulticastOptions, MulticastSocket } from '@sidehop/core';

import type { MemoryHost } from './host';
import type { MemoryNetwork } from './network';
import { runAsync } from './runAsync';

/** A message reaches every member on the sender's subnet, the sender included. */
export class MemoryMulticastSocket implements MulticastSocket {
  private readonly network: MemoryNetwork;
  private readonly host: MemoryHost;
  readonly memberships = new Set<MulticastOptions>();

  constructor(network: MemoryNetwork, host: MemoryHost) {
    this.network = network;
    this.host = host;
  }

  async joinGroup(options: MulticastOptions): Promise<MulticastMembership> {
    await runAsync(() => this.memberships.add(options));
    return {
      send: (message) => runAsync(() => this.sendMessage(options, message)),
      close: () => runAsync(() => void this.memberships.delete(options)),
    };
  }

  private sendMessage(sender: MulticastOptions, message: Uint8Array): void {
    if (this.network.isMulticastBlocked || this.network.faults.isStalled) return;
    for (const sourceIp of sender.interfaceIps.filter((ip) => this.host.hasIp(ip))) {
      for (const host of this.network.hosts) {
        host.multicastSocket.receiveMessage(sender, message, sourceIp);
      }
    }
  }

  private receiveMessage(sender: MulticastOptions, message: Uint8Array, sourceIp: string): void {
    const localInterface = this.host.findInterfaceTo(sourceIp);
    if (!localInterface) return;
    for (const { group, port, interfaceIps, onMessage } of this.memberships) {
      if (
        group === sender.group &&
        port === sender.port &&
        interfaceIps.includes(localInterface.ip)
      ) {
        onMessage(new Uint8Array(message), sourceIp);
      }
    }
  }
}
