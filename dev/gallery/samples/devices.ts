import {
  DEFAULT_PORT,
  type DevicePlatform,
  type DiscoveredDevice,
  type KnownDevice,
  type Peer,
} from '@sidehop/core';

import { getPastTime, SAMPLE_NOW } from './time';

function createPeer(name: string, platform: DevicePlatform, ip: string, fingerprint: string): Peer {
  const deviceId = `00000000-0000-4000-8000-${fingerprint.slice(0, 12)}`;
  return { deviceId, name, platform, fingerprint, ip, port: DEFAULT_PORT };
}

export const STUDIO_MACBOOK = createPeer(
  'Studio MacBook',
  'macos',
  '192.168.1.24',
  '9f3a61c20b7ed41855ace9027d31b86f2c40fa1983de6b07a1f53e9c70d248bb',
);
export const PIXEL_9 = createPeer(
  'Pixel 9',
  'android',
  '192.168.1.31',
  'c7d20e945b18a36ff0412dc98e57b3a0196c74ebd82f05a34be961d7f3082c5e',
);
export const OFFICE_PC = createPeer(
  'Office PC',
  'windows',
  '192.168.1.57',
  '74b8e1013fca92d6a80c5e73d149b62f0ea7c385916dfb2048c3a75e2b90d61f',
);
export const WORK_IPHONE = createPeer(
  'Work iPhone',
  'ios',
  '192.168.1.42',
  '2e6bd09971c4f8533ad7b16e940c25f8e37a8d41c05b69f2b7143ec8d5a0962f',
);
/** Its name has the greatest length that a device name may have. */
export const LONG_NAMED_DEVICE = createPeer(
  'Meeting room Wolfgang MacBook M4',
  'macos',
  '192.168.100.204',
  'e19c47a3b2580df6c63e91b47a0d82f5594bc7e01f36ad8280d5f3c96e2b7a14',
);
export const RIGHT_TO_LEFT_DEVICE: Peer = { ...WORK_IPHONE, name: 'هاتف المكتب' };

export function createKnownDevice(peer: Peer, overrides?: Partial<KnownDevice>): KnownDevice {
  const { ip, port, ...profile } = peer;
  return {
    ...profile,
    nickname: null,
    lastIp: ip,
    lastPort: port,
    trusted: true,
    firstSeenAt: getPastTime(6, 14, 5),
    lastConnectedAt: getPastTime(0, 9, 38),
    ...overrides,
  };
}

export function createDiscoveredDevice(
  peer: Peer,
  source: DiscoveredDevice['source'] = 'both',
): DiscoveredDevice {
  return { ...peer, source, seenAt: SAMPLE_NOW };
}
