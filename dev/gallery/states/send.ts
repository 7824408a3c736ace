import type { EngineState } from '@sidehop/core';

import { createPendingPromise, rejectWith } from '../engine/scriptedEngine';
import { createPermissions } from '../platformServices';
import {
  createDiscoveredDevice,
  createKnownDevice,
  LONG_NAMED_DEVICE,
  OFFICE_PC,
  STUDIO_MACBOOK,
  WORK_IPHONE,
} from '../samples/devices';
import { getRelativeTime } from '../samples/time';
import { press, typeText } from '../steps';
import type { GalleryStates } from '../types';

/** Studio MacBook and Work iPhone are trusted, and Office PC is new. */
export const SCANNING_STATE: Partial<EngineState> = {
  scan: { status: 'scanning', startedAt: getRelativeTime(-8), endsAt: getRelativeTime(17) },
  knownDevices: [STUDIO_MACBOOK, WORK_IPHONE].map((peer) => createKnownDevice(peer)),
  discoveredDevices: [STUDIO_MACBOOK, WORK_IPHONE, OFFICE_PC].map((peer) =>
    createDiscoveredDevice(peer),
  ),
};

const RECONNECT_STEPS = [press('button', 'Reconnect to Studio MacBook')];
const ADDRESS_STEPS = [press('button', 'Enter an address'), typeText('IP address', '10.20.3.9')];

export const SEND_STATES = {
  'send-scanning': { state: SCANNING_STATE, isMain: true },
  'send-first-scan': { state: { scan: SCANNING_STATE.scan } },
  'send-finished': { state: { ...SCANNING_STATE, scan: { status: 'finished' } } },
  'send-http-tag': {
    state: {
      ...SCANNING_STATE,
      knownDevices: [LONG_NAMED_DEVICE, STUDIO_MACBOOK].map((peer) => createKnownDevice(peer)),
      discoveredDevices: [
        createDiscoveredDevice(OFFICE_PC, 'http'),
        createDiscoveredDevice({ ...LONG_NAMED_DEVICE, port: 48621 }, 'http'),
      ],
    },
  },
  'send-nothing-found': { state: { scan: { status: 'finished' } }, isMain: true },
  'send-nothing-found-recent': {
    state: { scan: { status: 'finished' }, knownDevices: SCANNING_STATE.knownDevices },
  },
  'send-no-network': { state: { localIps: [] } },
  'send-permission-denied': { services: { permissions: createPermissions('denied') } },
  'send-reconnecting': {
    state: {
      ...SCANNING_STATE,
      reconnection: { fingerprint: STUDIO_MACBOOK.fingerprint, stage: 'targetedProbe' },
    },
    commands: () => ({ reconnectDevice: createPendingPromise }),
    steps: RECONNECT_STEPS,
  },
  'send-unreachable': {
    state: SCANNING_STATE,
    commands: () => ({ reconnectDevice: rejectWith('unreachable') }),
    steps: RECONNECT_STEPS,
  },
  'send-error-toast': {
    state: SCANNING_STATE,
    commands: () => ({ reconnectDevice: rejectWith('internal_error') }),
    steps: RECONNECT_STEPS,
  },
  'enter-address': { state: SCANNING_STATE, steps: ADDRESS_STEPS, isMain: true },
  'enter-address-unreachable': {
    state: SCANNING_STATE,
    commands: () => ({ probeAddress: rejectWith('unreachable') }),
    steps: [...ADDRESS_STEPS, press('button', 'Connect')],
  },
} satisfies GalleryStates;
