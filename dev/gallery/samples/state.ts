import { INITIAL_ENGINE_STATE, type EngineState } from '@sidehop/core';

import { PIXEL_9 } from './devices';

/** A phone on Wi-Fi that has finished Welcome and has met no other device. */
export const SAMPLE_STATE: EngineState = {
  ...INITIAL_ENGINE_STATE,
  startup: { status: 'ready' },
  profile: PIXEL_9,
  settings: { ...INITIAL_ENGINE_STATE.settings, hasCompletedWelcome: true },
  downloadDirectory: { status: 'available', label: 'Download/Sidehop', freeBytes: 84.2e9 },
  localIps: [PIXEL_9.ip],
};

/** What differs from `SAMPLE_STATE` on a computer. */
export const COMPUTER_STATE: Partial<EngineState> = {
  profile: { ...PIXEL_9, name: 'Home MacBook', platform: 'macos' },
  downloadDirectory: { status: 'available', label: '~/Downloads/Sidehop', freeBytes: 412e9 },
};
