import type { EngineContext } from '../engine/context';
import type { NetworkInterface } from '../interfaces/network';
import { SidehopError } from '../protocol/errors';
import { Mutex } from '../support/async';
import { selectLanInterfaces } from './lanInterfaces';

/** The LAN interfaces in use. Publishes their addresses as `localIps`. */
export class NetworkState {
  private readonly mutex = new Mutex();
  private lanInterfaces: NetworkInterface[] = [];
  private isStopped = false;

  constructor(
    private readonly context: EngineContext,
    private readonly onChange: () => void,
  ) {}

  getLanInterfaces(): NetworkInterface[] {
    return this.lanInterfaces;
  }

  assertConnected(): void {
    if (this.lanInterfaces.length > 0) return;
    throw new SidehopError('no_network', 'No LAN interface has a private IPv4 address');
  }

  /** Never rejects: a failed listing keeps the previous interfaces, and so ends no transfer. */
  refreshInterfaces(): Promise<void> {
    return this.mutex.runExclusive(() => this.readInterfaces()).catch(this.context.reportError);
  }

  /** Discards the result of a pending refresh, and of every later one. */
  stopRefreshing(): void {
    this.isStopped = true;
  }

  private async readInterfaces(): Promise<void> {
    const { adapters, store } = this.context;
    const lanInterfaces = selectLanInterfaces(await adapters.networkMonitor.listInterfaces());
    const hasChanged = JSON.stringify(lanInterfaces) !== JSON.stringify(this.lanInterfaces);
    if (!hasChanged || this.isStopped) return;
    this.lanInterfaces = lanInterfaces;
    store.update({ localIps: lanInterfaces.map(({ ip }) => ip) });
    this.onChange();
  }
}
