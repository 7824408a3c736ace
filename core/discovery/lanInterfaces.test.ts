import { describe, expect, it } from 'vitest';

import { selectLanInterfaces } from './lanInterfaces';

function createInterface(name, changes = {}) {
  return { name, ip: '10.0.0.5', prefixLength: 24, kind: 'unknown', ...changes };
}

const selectNames = (interfaces) => selectLanInterfaces(interfaces).map(({ name }) => name);

describe('selectLanInterfaces', () => {
  it.each([
    ['macOS', ['utun4', 'bridge100', 'vmnet8', 'awdl0', 'en0', 'en7'], ['en0', 'en7']],
    [
      'Windows',
      ['vEthernet (WSL)', 'VMware Network Adapter VMnet1', 'NordLynx', 'Ethernet', 'Wi-Fi'],
      ['Wi-Fi', 'Ethernet'],
    ],
    ['Windows with a hotspot', ['LAN-Verbindung* 10', 'WLAN'], ['WLAN', 'LAN-Verbindung* 10']],
    ['Windows with a tunnel that the user named', ['Work', '以太网'], ['以太网']],
    ['Windows with a renamed adapter', ['vEthernet (WSL)', 'Dock'], ['Dock']],
    ['Linux', ['docker0', 'br-1a2b', 'virbr0', 'tun0', 'enp3s0', 'wlp2s0'], ['wlp2s0', 'enp3s0']],
    ['an Android hotspot', ['rmnet_data0', 'swlan0'], ['swlan0']],
  ])('picks the LAN by name on %s', (_, names, expectedNames) => {
    expect(selectNames(names.map((name) => createInterface(name)))).toEqual(expectedNames);
  });

  it.each(['veth0', 'br0', 'vEthernet (External)', 'lan-a'])('uses %s when it is alone', (name) => {
    expect(selectNames([createInterface(name)])).toEqual([name]);
  });

  it.each([
    ...['utun0', 'tun0', 'tap0', 'ppp0', 'ipsec1', 'wg0', 'tailscale0', 'OpenVPN Wintun'],
    ...['rmnet0', 'v4-rmnet_data1', 'ccmni0', 'pdp_ip0', 'wwan0', 'Cellular 2'],
  ])('never uses %s', (name) => {
    expect(selectNames([createInterface(name)])).toEqual([]);
  });

  it.each([
    ['the kind cellular', { kind: 'cellular' }],
    ['the kind vpn', { kind: 'vpn' }],
    ['a public address', { ip: '203.0.113.5' }],
    ['a point-to-point prefix', { prefixLength: 32 }],
  ])('never uses an interface with %s', (_, changes) => {
    expect(selectNames([createInterface('en0', changes)])).toEqual([]);
  });

  it("uses an iPhone's hotspot bridge beside another LAN", () => {
    const hotspot = createInterface('bridge100', { ip: '172.20.10.1', prefixLength: 28 });

    expect(selectNames([hotspot, createInterface('en2')])).toEqual(['en2', 'bridge100']);
  });

  it("recognizes VirtualBox's adapter by its address", () => {
    const hostOnlyAdapter = createInterface('Ethernet 2', { ip: '192.168.56.1' });

    expect(selectNames([hostOnlyAdapter, createInterface('Ethernet')])).toEqual(['Ethernet']);
  });
});
