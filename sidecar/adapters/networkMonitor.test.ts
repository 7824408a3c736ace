import { expect, it } from 'vitest';

import { createNodeNetworkMonitor } from './networkMonitor';

const ADDRESS = {
  family: 'IPv4',
  address: '10.20.0.5',
  cidr: '10.20.0.5/22',
  mac: '02:00:00:00:00:01',
  internal: false,
};

const listInterfaces = (overrides) =>
  createNodeNetworkMonitor(() => ({ Office: [{ ...ADDRESS, ...overrides }] })).listInterfaces();

it('lists an IPv4 address with its prefix length', async () => {
  expect(await listInterfaces({})).toEqual([
    { name: 'Office', ip: '10.20.0.5', prefixLength: 22, kind: 'unknown' },
  ]);
});

it.each([{ internal: true }, { family: 'IPv6' }])('omits an address with %o', async (overrides) => {
  expect(await listInterfaces(overrides)).toEqual([]);
});

it('classifies an interface without a hardware address as a VPN', async () => {
  expect(await listInterfaces({ mac: '00:00:00:00:00:00' })).toMatchObject([{ kind: 'vpn' }]);
});
