import { createHash, X509Certificate } from 'node:crypto';

import {
  SidehopError,
  type Address,
  type ClientConnection,
  type Connection,
  type Listener,
  type ListenOptions,
  type Transport,
} from '@sidehop/core';

import type { MemoryHost } from './host';
import { Link } from './link';
import type { MemoryNetwork } from './network';
import { runAsync, runWithErrorCode } from './runAsync';

interface Server extends ListenOptions {
  fingerprint: string;
}

/** Carries plain bytes, and reports the fingerprint that a TLS handshake would. */
export class MemoryTransport implements Transport {
  private readonly network: MemoryNetwork;
  private readonly host: MemoryHost;
  private readonly serversByPort = new Map<number, Server>();

  constructor(network: MemoryNetwork, host: MemoryHost) {
    this.network = network;
    this.host = host;
  }

  listen(options: ListenOptions): Promise<Listener | null> {
    return runWithErrorCode('listen_failed', () => {
      const { port, credentials } = options;
      if (this.serversByPort.has(port)) return null;
      const { raw } = new X509Certificate(credentials.certPem);
      const server = { ...options, fingerprint: createHash('sha256').update(raw).digest('hex') };
      this.serversByPort.set(port, server);
      return { close: () => runAsync(() => this.removeServer(server)) };
    });
  }

  connect({ ip, port }: Address): ClientConnection {
    this.network.connectionLog.push({ ip, port });
    let connection: Connection | undefined;
    let isClosed = false;
    const handshake = this.network.routeCondition
      .waitUntil(() => isClosed || !this.isSilent(ip))
      .then(() => {
        if (isClosed)
          throw new SidehopError('unreachable', `Closed before ${ip}:${port} answered.`);
        const { link, server, clientIp } = this.createLink({ ip, port });
        connection = link.client;
        server.onConnection(link.server, clientIp);
        return server.fingerprint;
      });
    const settledHandshake = Promise.allSettled([handshake]);
    return {
      getPeerFingerprint: () => handshake,
      read: () => settledHandshake.then(() => connection?.read() ?? null),
      async write(chunks) {
        await settledHandshake;
        if (!connection) throw new SidehopError('connection_lost', `Cannot reach ${ip}:${port}.`);
        await connection.write(chunks);
      },
      close: () => {
        isClosed = true;
        if (connection) connection.close();
        else this.network.routeCondition.notifyAll();
      },
    };
  }

  private removeServer(server: Server): void {
    if (this.serversByPort.get(server.port) === server) this.serversByPort.delete(server.port);
  }

  /** Whether a connection attempt gets no answer at all, so that only a timeout ends it. */
  private isSilent(ip: string): boolean {
    if (this.host.interfaces.length === 0) return false;
    const serverHost = this.network.findHost(ip);
    return !serverHost || serverHost.isFirewalled || this.network.faults.isStalled;
  }

  private createLink(serverAddress: Address): { link: Link; server: Server; clientIp: string } {
    const { ip, port } = serverAddress;
    const clientIp = (this.host.findInterfaceTo(ip) ?? this.host.interfaces[0])?.ip;
    const serverHost = this.network.findHost(ip);
    const server = serverHost?.transport.serversByPort.get(port);
    if (!clientIp || !serverHost || !server) {
      throw new SidehopError('unreachable', `The connection to ${ip}:${port} was refused.`);
    }
    const link = new Link(this.network, {
      clientHost: this.host,
      clientIp,
      serverHost,
      serverAddress,
    });
    this.network.links.add(link);
    return { link, server, clientIp };
  }
}
