import { hostname } from 'node:os';

import type { DeviceConfig } from './device';
import { LoopbackNetwork } from './loopbackNetwork';

/** Two phones on a network of their own. */
export function createPhoneConfigs(): DeviceConfig[] {
  const network = new LoopbackNetwork();
  return [
    {
      id: 'ios',
      label: 'iOS',
      platform: 'ios',
      defaultDeviceName: 'Travel iPhone',
      loopbackHost: network.addHost('192.168.1.24'),
    },
    {
      id: 'android',
      label: 'Android',
      platform: 'android',
      defaultDeviceName: 'Pixel 9',
      loopbackHost: network.addHost('192.168.1.31'),
    },
  ];
}

/** This computer, on its real network. */
export function createComputerConfig(): DeviceConfig {
  return {
    id: 'computer',
    label: 'This computer',
    platform: process.platform === 'win32' ? 'windows' : 'macos',
    defaultDeviceName: hostname(),
    loopbackHost: null,
  };
}
