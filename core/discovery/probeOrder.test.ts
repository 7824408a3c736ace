import { describe, expect, it } from 'vitest';

import { DEFAULT_PORT } from '../protocol/constants';
import { listScanAddresses, listTargetedAddresses } from './probeOrder';

const createLan = (ip, prefixLength = 24) => ({ name: 'wlan0', kind: 'wifi', ip, prefixLength });

function listScanIps(lanInterfaces, savedIps = []) {
  const savedAddresses = savedIps.map((ip) => ({ ip, port: DEFAULT_PORT }));
  return listScanAddresses(lanInterfaces, savedAddresses, DEFAULT_PORT).map(({ ip }) => ip);
}

describe('listScanAddresses', () => {
  it('lists the other 253 hosts outward from the own address', () => {
    const ips = listScanIps([createLan('10.0.0.2')]);

    expect(ips.slice(0, 3)).toEqual(['10.0.0.1', '10.0.0.3', '10.0.0.4']);
    expect(ips.slice(252)).toEqual(['10.0.0.254']);
  });

  it('lists a saved address first, and once', () => {
    const ips = listScanIps([createLan('10.0.0.2')], ['10.0.0.200']);

    expect(ips.lastIndexOf('10.0.0.200')).toBe(0);
  });

  it('adds only the saved addresses of a larger subnet to its /24', () => {
    const ips = listScanIps([createLan('10.20.0.5', 22)], ['10.20.3.9', '10.20.4.9']);

    expect(ips.filter((ip) => !ip.startsWith('10.20.0.'))).toEqual(['10.20.3.9']);
  });

  it('stays inside a subnet that is smaller than a /24', () => {
    expect(listScanIps([createLan('172.20.10.1', 28)]).at(-1)).toBe('172.20.10.14');
  });

  it('alternates between interfaces', () => {
    const ips = listScanIps([createLan('10.0.0.1'), createLan('192.168.0.1')]);

    expect(ips.slice(0, 3)).toEqual(['10.0.0.2', '192.168.0.2', '10.0.0.3']);
  });

  it('lists the default port after a configured one', () => {
    expect(listScanAddresses([createLan('10.0.0.1', 30)], [], 5000)).toEqual([
      { ip: '10.0.0.2', port: 5000 },
      { ip: '10.0.0.2', port: DEFAULT_PORT },
    ]);
  });
});

describe('listTargetedAddresses', () => {
  const lastAddress = { ip: '10.0.0.100', port: DEFAULT_PORT };

  it('fills one round with other ports, then the neighbors of the last address', () => {
    const addresses = listTargetedAddresses([createLan('10.0.0.2')], lastAddress);

    expect(addresses).toHaveLength(32);
    expect(addresses.slice(1, 4)).toEqual([
      { ip: '10.0.0.100', port: DEFAULT_PORT + 2 },
      { ip: '10.0.0.99', port: DEFAULT_PORT },
      { ip: '10.0.0.101', port: DEFAULT_PORT },
    ]);
  });

  it('lists the own neighbors when the last address is on another network', () => {
    expect(listTargetedAddresses([createLan('192.168.0.1', 30)], lastAddress)).toEqual([
      { ip: '192.168.0.2', port: DEFAULT_PORT },
    ]);
  });
});
