import type { NetworkInterface } from '../interfaces/network';
import type { Address } from '../interfaces/transport';
import { DEFAULT_PORT, PROBE_CONCURRENCY } from '../protocol/constants';
import { getIpDistance, listHostIps } from './ipv4';
import { findLanInterface } from './lanInterfaces';

const PROBED_PREFIX_LENGTH = 24;
/** The default port, and the ones that a receiver tries first when that one is taken. */
const FALLBACK_PORTS = [DEFAULT_PORT, DEFAULT_PORT + 1, DEFAULT_PORT + 2];

function getAddressKey({ ip, port }: Address): string {
  return `${ip}:${port}`;
}

/**
 * The hosts of each origin's /24, nearest first. A smaller subnet, such as an iPhone hotspot's /28,
 * is not exceeded, because the addresses outside it are routed to the carrier.
 */
function listNeighborIps(origins: Pick<NetworkInterface, 'ip' | 'prefixLength'>[]): string[] {
  const neighbors = origins.flatMap((origin) => {
    const hostIps = listHostIps(origin.ip, Math.max(origin.prefixLength, PROBED_PREFIX_LENGTH));
    return hostIps.map((ip) => ({ ip, distance: getIpDistance(ip, origin.ip) }));
  });
  return neighbors
    .filter(({ distance }) => distance > 0)
    .sort((left, right) => left.distance - right.distance)
    .map(({ ip }) => ip);
}

function selectLanAddresses(lanInterfaces: NetworkInterface[], addresses: Address[]): Address[] {
  const uniqueAddresses = new Map(addresses.map((address) => [getAddressKey(address), address]));
  return [...uniqueAddresses.values()].filter(({ ip }) => findLanInterface(lanInterfaces, ip));
}

/** One pass of a scan: `savedAddresses`, then each subnet outward from this device's address. */
export function listScanAddresses(
  lanInterfaces: NetworkInterface[],
  savedAddresses: Address[],
  configuredPort: number,
): Address[] {
  const neighborIps = listNeighborIps(lanInterfaces);
  const subnetAddresses = [configuredPort, DEFAULT_PORT].flatMap((port) =>
    neighborIps.map((ip) => ({ ip, port })),
  );
  return selectLanAddresses(lanInterfaces, [...savedAddresses, ...subnetAddresses]);
}

/** One round of probes for a device that left `lastAddress`: other ports, then nearby leases. */
export function listTargetedAddresses(
  lanInterfaces: NetworkInterface[],
  lastAddress: Address,
): Address[] {
  const lanInterface = findLanInterface(lanInterfaces, lastAddress.ip);
  const origins = lanInterface ? [{ ...lanInterface, ip: lastAddress.ip }] : lanInterfaces;
  const otherPorts = FALLBACK_PORTS.filter((port) => port !== lastAddress.port);
  return selectLanAddresses(lanInterfaces, [
    ...otherPorts.map((port) => ({ ip: lastAddress.ip, port })),
    ...listNeighborIps(origins).map((ip) => ({ ip, port: lastAddress.port })),
  ]).slice(0, PROBE_CONCURRENCY);
}
