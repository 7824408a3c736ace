import type { EngineContext } from '../engine/context';
import type { DiscoveryCommands, EngineState } from '../engine/types';
import { CONNECT_TIMEOUT_MS } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { Mutex } from '../support/async';
import { findKnownDevice } from '../trust/assessTrust';
import { Announcer, parseAnnouncement } from './announcer';
import { DeviceList } from './deviceList';
import { findLanInterface } from './lanInterfaces';
import { MulticastChannel } from './multicastChannel';
import { NetworkState } from './networkState';
import { parseAddress } from './parseAddress';
import { Prober } from './prober';
import { Reconnection } from './reconnection';
import { Scanner } from './scanner';
import type { DiscoveredDevice } from './types';

/** Connects the network state, announcements, scans and reconnections. */
export class Discovery {
  /** Keeps `stopScan` from overtaking a `startScan` that still reads the interfaces. */
  private readonly scanMutex = new Mutex();
  private readonly network: NetworkState;
  private readonly deviceList: DeviceList;
  private readonly channel: MulticastChannel;
  private readonly announcer: Announcer;
  private readonly scanner: Scanner;
  private readonly typedAddressProber: Prober;
  private reconnection: Reconnection | null = null;
  private readonly unsubscribeFunctions: (() => void)[];

  readonly commands: DiscoveryCommands = {
    refreshNetwork: () => this.network.refreshInterfaces(),
    startScan: () => this.startScan(),
    stopScan: () => this.scanMutex.runExclusive(() => Promise.resolve(this.scanner.stopScan())),
    reconnectDevice: (fingerprint) => this.reconnectDevice(fingerprint),
    cancelReconnection: () => Promise.resolve(this.reconnection?.endAttempt()),
    probeAddress: (addressText) => this.probeAddress(addressText),
  };

  constructor(private readonly context: EngineContext) {
    this.network = new NetworkState(context, () => this.handleNetworkChange());
    this.deviceList = new DeviceList(context.adapters.clock, () =>
      context.store.scheduleUpdate('discoveredDevices', () => this.deviceList.listDevices()),
    );
    this.channel = new MulticastChannel(context, (message, remoteIp) =>
      this.handleMessage(message, remoteIp),
    );
    this.announcer = new Announcer(context, this.channel);
    this.scanner = new Scanner(context, this.deviceList);
    this.typedAddressProber = new Prober(context, this.deviceList);
    this.unsubscribeFunctions = [
      context.adapters.networkMonitor.subscribe(() => void this.network.refreshInterfaces()),
      context.store.subscribe((changes) => this.handleStateChange(changes)),
    ];
  }

  reopenMembership(): Promise<void> {
    return this.channel.reopenMembership();
  }

  async shutDown(): Promise<void> {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    this.network.stopRefreshing();
    this.reconnection?.endAttempt();
    this.typedAddressProber.cancelProbes();
    this.announcer.stopAnnouncing();
    await this.commands.stopScan();
    await this.channel.close();
  }

  private startScan(): Promise<void> {
    return this.scanMutex.runExclusive(async () => {
      await this.network.refreshInterfaces();
      this.network.assertConnected();
      void this.channel.reopenMembership();
      this.scanner.startScan(this.network.getLanInterfaces());
    });
  }

  private reconnectDevice(fingerprint: string): Promise<DiscoveredDevice> {
    const { context, deviceList, network } = this;
    const knownDevice = findKnownDevice(context.store.getState().knownDevices, fingerprint);
    if (!knownDevice) throw new SidehopError('invalid_argument', 'fingerprint is not saved');
    const startScan = () => this.startScan();
    this.reconnection?.endAttempt();
    this.reconnection = new Reconnection(
      { ...context, deviceList, network, startScan },
      knownDevice,
    );
    return this.reconnection.findDevice();
  }

  private async probeAddress(addressText: string): Promise<DiscoveredDevice> {
    const address = parseAddress(addressText);
    if (!address) {
      throw new SidehopError('invalid_address', 'addressText is not a private IPv4 address');
    }
    await this.network.refreshInterfaces();
    this.network.assertConnected();
    const device = await this.typedAddressProber.probeAddress(address, CONNECT_TIMEOUT_MS);
    if (!device) throw new SidehopError('unreachable', 'No other device answered at addressText');
    return { ...device, ...address };
  }

  private handleMessage(message: Uint8Array, remoteIp: string): void {
    // The UDP port also receives unicast packets, from any interface.
    const isFromLan = findLanInterface(this.network.getLanInterfaces(), remoteIp) !== undefined;
    if (!isFromLan || !this.scanner.isScanning()) return;
    const peer = parseAnnouncement(message, remoteIp);
    const ownFingerprint = this.context.store.getState().profile?.fingerprint;
    if (peer && peer.fingerprint !== ownFingerprint) this.deviceList.recordAnnouncement(peer);
  }

  private handleStateChange({ profile, receiver, scan }: Partial<EngineState>): void {
    if (receiver || scan) void this.channel.updateMembership();
    if (receiver || profile) this.announcer.restartAnnouncing();
  }

  private handleNetworkChange(): void {
    const lanInterfaces = this.network.getLanInterfaces();
    void this.channel.reopenMembership();
    this.announcer.restartAnnouncing();
    if (this.scanner.isScanning() && lanInterfaces.length > 0)
      this.scanner.startScan(lanInterfaces);
    else this.scanner.resetScan();
  }
}
