import type { EngineContext } from '../engine/context';
import type { Address, ClientConnection } from '../interfaces/transport';
import { PROBE_CONCURRENCY, PROBE_TIMEOUT_MS } from '../protocol/constants';
import { fetchDeviceInfo } from '../protocol/fetchDeviceInfo';
import { runConcurrently } from '../support/runConcurrently';
import type { DeviceList } from './deviceList';
import type { DiscoveredDevice, Peer } from './types';

/** The probes of one scan or reconnection. Records their results, and cancels them together. */
export class Prober {
  private readonly connections = new Set<ClientConnection>();
  isCancelled = false;

  constructor(
    private readonly context: EngineContext,
    private readonly deviceList: DeviceList,
  ) {}

  /** Resolves with `null` unless another device answers at `address`. */
  async probeAddress(
    address: Address,
    timeoutMs = PROBE_TIMEOUT_MS,
  ): Promise<DiscoveredDevice | null> {
    const peer = this.isCancelled ? null : await this.fetchPeer(address, timeoutMs);
    if (this.isCancelled) return null;
    const ownFingerprint = this.context.store.getState().profile?.fingerprint;
    if (peer && peer.fingerprint !== ownFingerprint) return this.deviceList.recordProbeReply(peer);
    this.deviceList.recordProbeFailure(address);
    return null;
  }

  probeAddresses(addresses: Address[]): Promise<void> {
    return runConcurrently(addresses, PROBE_CONCURRENCY, (address) => this.probeAddress(address));
  }

  /** Probes all `addresses` at once, and resolves as soon as `fingerprint` answers at one. */
  findDevice(fingerprint: string, addresses: Address[]): Promise<DiscoveredDevice | null> {
    return new Promise((resolve, reject) => {
      const probes = addresses.map(async (address) => {
        const device = await this.probeAddress(address);
        if (device?.fingerprint === fingerprint) resolve({ ...device, ...address });
      });
      Promise.all(probes).then(() => resolve(null), reject);
    });
  }

  cancelProbes(): void {
    this.isCancelled = true;
    for (const connection of this.connections) connection.close();
  }

  private async fetchPeer(address: Address, timeoutMs: number): Promise<Peer | null> {
    const { clock, transport } = this.context.adapters;
    const connection = transport.connect(address);
    this.connections.add(connection);
    const adapters = { clock, transport: { ...transport, connect: () => connection } };
    const peer = await fetchDeviceInfo(adapters, address, timeoutMs);
    this.connections.delete(connection);
    return peer;
  }
}
