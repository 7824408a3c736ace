import { DEFAULT_PORT, type ReceiverState } from '@sidehop/core';

import { rejectWith } from '../engine/scriptedEngine';
import { createPermissions } from '../platformServices';
import { LONG_NAMED_DEVICE, PIXEL_9 } from '../samples/devices';
import { getRelativeTime } from '../samples/time';
import { createIncomingTransfer } from '../samples/transfers';
import { openTab, press } from '../steps';
import type { GalleryStates } from '../types';

export const RECEIVER_ON: ReceiverState = { status: 'on', ip: PIXEL_9.ip, port: DEFAULT_PORT };

const steps = [openTab('Receive')];

export const RECEIVE_STATES = {
  'receive-off': { steps },
  'receive-on': { state: { receiver: RECEIVER_ON }, steps, isMain: true },
  'receive-other-port': {
    state: {
      profile: LONG_NAMED_DEVICE,
      receiver: { status: 'on', ip: LONG_NAMED_DEVICE.ip, port: DEFAULT_PORT + 1 },
    },
    steps,
  },
  'receive-network-lost': {
    state: { localIps: [], receiver: { status: 'off', stopReason: 'networkLost' } },
    steps,
  },
  'receive-no-network': { state: { localIps: [] }, steps },
  'receive-listen-failed': {
    commands: () => ({ startReceiving: rejectWith('listen_failed') }),
    steps: [...steps, press('switch', 'Ready to receive')],
  },
  'receive-directory-unavailable': {
    state: { downloadDirectory: { status: 'unavailable' } },
    steps,
  },
  'receive-stop-confirmation': {
    state: {
      receiver: RECEIVER_ON,
      incomingTransfer: createIncomingTransfer({
        status: 'transferring',
        startedAt: getRelativeTime(-17),
        sentBytes: 1.5e9,
      }),
    },
    steps: [press('button', 'Hide transfer'), ...steps, press('switch', 'Ready to receive')],
  },
  'receive-permission-denied': { services: { permissions: createPermissions('denied') }, steps },
} satisfies GalleryStates;
