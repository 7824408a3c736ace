import type { EngineContext } from '../engine/context';
import type { Address } from '../interfaces/transport';
import { SidehopError } from '../protocol/errors';
import { Condition } from '../support/async';
import type { KnownDevice } from '../trust/types';
import type { DeviceList } from './deviceList';
import { isRoutedByLan } from './lanInterfaces';
import type { NetworkState } from './networkState';
import { listTargetedAddresses } from './probeOrder';
import { Prober } from './prober';
import type { DiscoveredDevice, ReconnectionState } from './types';

interface ReconnectionContext extends EngineContext {
  deviceList: DeviceList;
  network: NetworkState;
  startScan: () => Promise<void>;
}

/** One attempt to find a saved device. Publishes its stage as `reconnection`. */
export class Reconnection {
  private readonly prober: Prober;
  private readonly condition = new Condition();

  constructor(
    private readonly context: ReconnectionContext,
    private readonly knownDevice: KnownDevice,
  ) {
    this.prober = new Prober(context, context.deviceList);
  }

  async findDevice(): Promise<DiscoveredDevice> {
    try {
      const device =
        (await this.runStage('lastAddress', () => this.probeLastAddress())) ??
        (await this.runStage('targetedProbe', () => this.probeNearbyAddresses())) ??
        (await this.runStage('fullScan', () => this.runFullScan()));
      if (device) return device;
      throw new SidehopError('unreachable', 'The scan ended without the saved fingerprint');
    } finally {
      this.endAttempt();
    }
  }

  /** Makes a pending `findDevice` reject with `cancelled`. */
  endAttempt(): void {
    if (this.prober.isCancelled) return;
    this.prober.cancelProbes();
    this.context.store.update({ reconnection: null });
  }

  private async runStage(
    stage: ReconnectionState['stage'],
    findDevice: () => Promise<DiscoveredDevice | null>,
  ): Promise<DiscoveredDevice | null> {
    const { fingerprint } = this.knownDevice;
    this.assertNotCancelled();
    this.context.store.update({ reconnection: { fingerprint, stage } });
    const device = await findDevice();
    this.assertNotCancelled();
    return device;
  }

  private assertNotCancelled(): void {
    if (this.prober.isCancelled) throw new SidehopError('cancelled', 'endAttempt was called');
  }

  /** Also probes the address at which a scan has seen the device since. */
  private async probeLastAddress(): Promise<DiscoveredDevice | null> {
    const { deviceList, network } = this.context;
    const { fingerprint, lastIp, lastPort } = this.knownDevice;
    await network.refreshInterfaces();
    network.assertConnected();
    const addresses = [{ ip: lastIp, port: lastPort }];
    const { ip = lastIp, port = lastPort } = deviceList.findDevice(fingerprint) ?? {};
    if (ip !== lastIp || port !== lastPort) addresses.push({ ip, port });
    const isRouted = (address: Address) => isRoutedByLan(network.getLanInterfaces(), address.ip);
    return this.prober.findDevice(fingerprint, addresses.filter(isRouted));
  }

  private probeNearbyAddresses(): Promise<DiscoveredDevice | null> {
    const { fingerprint, lastIp, lastPort } = this.knownDevice;
    const lanInterfaces = this.context.network.getLanInterfaces();
    const addresses = listTargetedAddresses(lanInterfaces, { ip: lastIp, port: lastPort });
    return this.prober.findDevice(fingerprint, addresses);
  }

  private async runFullScan(): Promise<DiscoveredDevice | null> {
    const { deviceList, startScan, store } = this.context;
    const findDevice = () => deviceList.findDevice(this.knownDevice.fingerprint);
    const isScanning = () => store.getState().scan.status === 'scanning';
    await startScan();
    const unsubscribe = store.subscribe(() => this.condition.notifyAll());
    await this.condition.waitUntil(
      () => findDevice() !== null || !isScanning() || this.prober.isCancelled,
    );
    unsubscribe();
    return findDevice();
  }
}
