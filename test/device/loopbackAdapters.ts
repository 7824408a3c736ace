import { systemClock } from '@sidehop/core';
import { MemoryNetwork } from '@sidehop/dev/memory/network';
import { createNodeTransport } from '@sidehop/sidecar/adapters';

import { LOOPBACK_IP } from '../contracts/nodeResources';

/**
 * Network adapters that listen and connect with real TLS on 127.0.0.1, so that engines in
 * different processes can reach each other. Multicast and every other address stay in memory.
 */
export function createLoopbackAdapters() {
  const host = new MemoryNetwork(systemClock).addHost('192.168.1.10');
  const nodeTransport = createNodeTransport({ host: LOOPBACK_IP });
  return {
    transport: {
      listen: nodeTransport.listen,
      connect: (address) =>
        (address.ip === LOOPBACK_IP ? nodeTransport : host.transport).connect(address),
    },
    multicastSocket: host.multicastSocket,
    networkMonitor: host.networkMonitor,
  };
}
