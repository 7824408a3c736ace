import type { Clock } from '../interfaces/clock';
import type { Address } from '../interfaces/transport';
import { MAX_DISCOVERED_DEVICE_COUNT } from '../protocol/constants';
import type { DiscoveredDevice, Peer } from './types';

function isSameAddress(left: Address, right: Address): boolean {
  return left.ip === right.ip && left.port === right.port;
}

/** Merges announcements, which anyone can forge, with probes, which TLS confirms. */
export class DeviceList {
  /** By fingerprint, in order of discovery. */
  private readonly devices = new Map<string, DiscoveredDevice>();
  /** The devices that answered the latest probe of their listed address. */
  private readonly reachableFingerprints = new Set<string>();

  constructor(
    private readonly clock: Pick<Clock, 'getTime'>,
    private readonly onChange: () => void,
  ) {}

  listDevices(): DiscoveredDevice[] {
    return [...this.devices.values()];
  }

  findDevice(fingerprint: string): DiscoveredDevice | null {
    return this.devices.get(fingerprint) ?? null;
  }

  /** Changes nothing that TLS has confirmed, and evicts no device. */
  recordAnnouncement(peer: Peer): void {
    const listedDevice = this.findDevice(peer.fingerprint);
    if (listedDevice && listedDevice.source !== 'multicast') this.setDevice(listedDevice, 'both');
    else if (listedDevice || !this.isFull()) this.setDevice(peer, 'multicast');
  }

  recordProbeReply(peer: Peer): DiscoveredDevice {
    const { fingerprint } = peer;
    this.removeDevices(
      (device) => device.fingerprint !== fingerprint && isSameAddress(device, peer),
    );
    const listedDevice = this.findDevice(fingerprint);
    if (!listedDevice && this.isFull()) this.evictDevice();
    // A device on two interfaces answers at both addresses, and keeps the first while it works.
    const { ip, port } =
      listedDevice && this.reachableFingerprints.has(fingerprint) ? listedDevice : peer;
    this.reachableFingerprints.add(fingerprint);
    const isAnnounced = listedDevice !== null && listedDevice.source !== 'http';
    return this.setDevice({ ...peer, ip, port }, isAnnounced ? 'both' : 'http');
  }

  /** The device stays listed, because one lost probe is common on Wi-Fi. */
  recordProbeFailure(address: Address): void {
    for (const device of this.devices.values()) {
      if (isSameAddress(device, address)) this.reachableFingerprints.delete(device.fingerprint);
    }
  }

  removeDevices(shouldRemove: (device: DiscoveredDevice) => boolean): void {
    for (const { fingerprint } of this.listDevices().filter(shouldRemove)) {
      this.devices.delete(fingerprint);
      this.reachableFingerprints.delete(fingerprint);
      this.onChange();
    }
  }

  private isFull(): boolean {
    return this.devices.size >= MAX_DISCOVERED_DEVICE_COUNT;
  }

  private evictDevice(): void {
    const devices = this.listDevices().reverse();
    const evictedDevice = devices.find(({ source }) => source === 'multicast') ?? devices[0];
    this.removeDevices((device) => device === evictedDevice);
  }

  private setDevice(peer: Peer, source: DiscoveredDevice['source']): DiscoveredDevice {
    const device = { ...peer, source, seenAt: this.clock.getTime() };
    this.devices.set(device.fingerprint, device);
    this.onChange();
    return device;
  }
}
