import { Condition, type Address, type Clock } from '@sidehop/core';

import { NetworkFaults } from './faults';
import { MemoryHost } from './host';
import type { Link } from './link';

export interface LoggedRequest {
  clientIp: string;
  serverIp: string;
  method: string;
  /** The last segment of the path, such as `prepare`. */
  endpoint: string;
  query: Record<string, string>;
  /** Empty for an upload. */
  bodyText: string;
  bodyByteCount: number;
}

/** A routed network in memory: TCP reaches every host, and multicast stays on its subnet. */
export class MemoryNetwork {
  readonly clock: Clock;
  readonly faults = new NetworkFaults(this);
  readonly hosts: MemoryHost[] = [];
  /** The connections that at least one end has not closed. */
  readonly links = new Set<Link>();
  /** The destination of every connection attempt, in order. */
  readonly connectionLog: Address[] = [];
  /** Every HTTP request that crossed the network, in order. */
  readonly requestLog: LoggedRequest[] = [];
  /** Connection attempts that have had no answer wait on this. */
  readonly routeCondition = new Condition();
  /** The bytes of upload bodies that have crossed the network. */
  uploadedByteCount = 0;
  isMulticastBlocked = false;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  addHost(ip: string): MemoryHost {
    const host = new MemoryHost(this, ip);
    this.hosts.push(host);
    host.joinNetwork();
    return host;
  }

  findHost(ip: string): MemoryHost | undefined {
    return this.hosts.find((host) => host.hasIp(ip));
  }

  /** Retries what a stall or a missing host held up. Deferred, so that a fault may call it. */
  resumeTraffic(): void {
    queueMicrotask(() => {
      for (const link of this.links) link.transmit();
      this.routeCondition.notifyAll();
    });
  }
}
