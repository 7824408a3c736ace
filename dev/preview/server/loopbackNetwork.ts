import { randomInt } from 'node:crypto';

import {
  SidehopError,
  systemClock,
  type Address,
  type Connection,
  type EngineAdapters,
  type Listener,
  type ListenOptions,
  type Transport,
} from '@sidehop/core';
import { createNodeTransport } from '@sidehop/sidecar/adapters';

import type { MemoryHost } from '../../memory/host';
import { MemoryNetwork } from '../../memory/network';
import { LOOPBACK_IP } from '../loopbackServer';

const DYNAMIC_PORT_RANGE = [49152, 65536] as const;
const MAX_LISTEN_ATTEMPT_COUNT = 20;

export interface LoopbackHost {
  host: MemoryHost;
  adapters: Pick<EngineAdapters, 'transport' | 'multicastSocket' | 'networkMonitor'>;
}

function getRouteKey(clientIp: string, { ip, port }: Address): string {
  return `${clientIp} ${ip}:${port}`;
}

/**
 * Carries real TLS between private addresses through ports on 127.0.0.1. Multicast, and any
 * connection to an address with no listener, stay in memory, so no packet leaves the computer.
 */
export class LoopbackNetwork {
  private readonly memoryNetwork = new MemoryNetwork(systemClock);
  private readonly nodeTransport = createNodeTransport({ host: LOOPBACK_IP });
  private readonly loopbackPortsByRoute = new Map<string, number>();

  /** Add every host before the first one listens. */
  addHost(ip: string): LoopbackHost {
    const host = this.memoryNetwork.addHost(ip);
    const transport: Transport = {
      listen: (options) => this.listenForAllHosts(ip, options),
      connect: (address) => {
        const port = this.loopbackPortsByRoute.get(getRouteKey(ip, address));
        const ips = [ip, address.ip];
        if (!port || !this.areOnline(ips)) return host.transport.connect(address);
        return this.stallWhileOffline(this.nodeTransport.connect({ ip: LOOPBACK_IP, port }), ips);
      },
    };
    const { multicastSocket, networkMonitor } = host;
    return { host, adapters: { transport, multicastSocket, networkMonitor } };
  }

  private areOnline(ips: string[]): boolean {
    return ips.every((ip) => this.memoryNetwork.findHost(ip));
  }

  /** Holds each write back while the host of one of `ips` is off the network. */
  private stallWhileOffline<Stream extends Connection>(connection: Stream, ips: string[]): Stream {
    const { routeCondition } = this.memoryNetwork;
    let isClosed = false;
    return {
      ...connection,
      write: async (chunks) => {
        await routeCondition.waitUntil(() => isClosed || this.areOnline(ips));
        await connection.write(chunks);
      },
      close: () => {
        isClosed = true;
        connection.close();
        routeCondition.notifyAll();
      },
    };
  }

  /** Each client gets a port of its own, which tells the server that client's private address. */
  private async listenForAllHosts(
    serverIp: string,
    options: ListenOptions,
  ): Promise<Listener | null> {
    const serverAddress = { ip: serverIp, port: options.port };
    if (this.loopbackPortsByRoute.has(getRouteKey(serverIp, serverAddress))) return null;
    const listeners = await Promise.all(
      this.memoryNetwork.hosts.map(({ ip: clientIp }) =>
        this.listenOnRoute(getRouteKey(clientIp, serverAddress), {
          ...options,
          onConnection: (connection) =>
            options.onConnection(
              this.stallWhileOffline(connection, [clientIp, serverIp]),
              clientIp,
            ),
        }),
      ),
    );
    return {
      async close() {
        await Promise.all(listeners.map((listener) => listener.close()));
      },
    };
  }

  private async listenOnRoute(routeKey: string, options: ListenOptions): Promise<Listener> {
    for (let attemptIndex = 0; attemptIndex < MAX_LISTEN_ATTEMPT_COUNT; attemptIndex++) {
      const port = randomInt(...DYNAMIC_PORT_RANGE);
      const listener = await this.nodeTransport.listen({ ...options, port });
      if (!listener) continue;
      this.loopbackPortsByRoute.set(routeKey, port);
      return {
        close: () => {
          this.loopbackPortsByRoute.delete(routeKey);
          return listener.close();
        },
      };
    }
    throw new SidehopError('listen_failed', `Found no free port on ${LOOPBACK_IP}.`);
  }
}
