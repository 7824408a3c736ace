import type { ReconnectionState } from '@sidehop/core';

import { formatPlural } from './plural';

export const send = {
  scanning: 'Looking for devices',
  timeLeft: (time: string) => `${time} left`,
  foundCount: (count: number) =>
    formatPlural(count, { one: '# device found', other: '# devices found' }),
  rescan: 'Rescan',
  recent: 'Recent',
  nearby: 'Nearby',
  nearbyHint: 'Devices show up here once they turn on Ready to receive.',
  httpTag: 'HTTP',
  dropHint: 'Drop files on a device to send them.',
  alreadySending: 'Finish this transfer before you start another',
  nothingFound: {
    title: 'No devices found',
    message:
      'On the other device, open Sidehop and turn on Ready to receive. Both must be on the same network.',
  },
  reconnectLabel: (name: string) => `Reconnect to ${name}`,
  connectingTitle: (name: string) => `Connecting to ${name}`,
  reconnectionStages: {
    lastAddress: 'Trying its last address…',
    targetedProbe: 'Looking near its last address…',
    fullScan: 'Searching the whole network…',
  } satisfies Record<ReconnectionState['stage'], string>,
  unreachableTitle: (name: string) => `Can’t reach ${name}`,
  checklist: {
    title: 'What to check',
    receiving: 'Sidehop is open there, with Ready to receive turned on',
    network: 'Both devices are on the same network, and it isn’t a guest Wi-Fi',
    firewall: 'No firewall or VPN is blocking Sidehop',
  },
  enterAddress: 'Enter an address',
  addressLabel: 'IP address',
  addressPlaceholder: '192.168.1.24',
  addressHint: 'It’s shown on the other device’s Receive screen. Include the port if there is one.',
  connect: 'Connect',
};
