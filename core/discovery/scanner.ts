import type { EngineContext } from '../engine/context';
import type { Timer } from '../interfaces/clock';
import type { NetworkInterface } from '../interfaces/network';
import type { Address } from '../interfaces/transport';
import type { DeviceList } from './deviceList';
import { listScanAddresses } from './probeOrder';
import { Prober } from './prober';

/** Without a pause, a subnet that refuses connections at once would be probed in a busy loop. */
const PASS_INTERVAL_MS = 2000;

/** Runs the timer and the subnet probe of a scan, and publishes `scan`. */
export class Scanner {
  private prober: Prober | null = null;
  private endTimer: Timer | null = null;
  private passTimer: Timer | null = null;

  constructor(
    private readonly context: EngineContext,
    private readonly deviceList: DeviceList,
  ) {}

  isScanning(): boolean {
    return this.prober !== null;
  }

  /** Starts from an empty list, so that the devices that have gone are dropped. */
  startScan(lanInterfaces: NetworkInterface[]): void {
    const { adapters, store } = this.context;
    const { port, scanSeconds } = store.getState().settings;
    const addresses = listScanAddresses(lanInterfaces, this.listPriorityAddresses(), port);
    const durationMs = scanSeconds * 1000;
    const startedAt = adapters.clock.getTime();
    this.cancelScan();
    this.deviceList.removeDevices(() => true);
    this.prober = new Prober(this.context, this.deviceList);
    this.endTimer = adapters.clock.startTimer(durationMs, () => this.stopScan());
    this.startPass(this.prober, addresses);
    store.update({ scan: { status: 'scanning', startedAt, endsAt: startedAt + durationMs } });
  }

  stopScan(): void {
    if (!this.isScanning()) return;
    this.cancelScan();
    this.context.store.update({ scan: { status: 'finished' } });
  }

  /** Discards the scan and its results, which describe a network that this device has left. */
  resetScan(): void {
    this.cancelScan();
    this.deviceList.removeDevices(() => true);
    this.context.store.update({ scan: { status: 'idle' } });
  }

  /** The saved devices, then the ones that the previous scan confirmed. */
  private listPriorityAddresses(): Address[] {
    const { knownDevices } = this.context.store.getState();
    const devices = this.deviceList.listDevices().filter(({ source }) => source !== 'multicast');
    return [
      ...knownDevices.map(({ lastIp, lastPort }) => ({ ip: lastIp, port: lastPort })),
      ...devices.map(({ ip, port }) => ({ ip, port })),
    ];
  }

  private startPass(prober: Prober, addresses: Address[]): void {
    const { adapters, reportError } = this.context;
    const scheduleNextPass = () => {
      if (prober.isCancelled) return;
      this.passTimer = adapters.clock.startTimer(PASS_INTERVAL_MS, () =>
        this.startPass(prober, addresses),
      );
    };
    prober.probeAddresses(addresses).then(scheduleNextPass, reportError);
  }

  private cancelScan(): void {
    this.prober?.cancelProbes();
    this.prober = null;
    this.endTimer?.cancel();
    this.passTimer?.cancel();
  }
}
