import { rejectWith } from '../engine/scriptedEngine';
import {
  createKnownDevice,
  LONG_NAMED_DEVICE,
  OFFICE_PC,
  STUDIO_MACBOOK,
} from '../samples/devices';
import { SAMPLE_STATE } from '../samples/state';
import { getPastTime } from '../samples/time';
import { openTab, press, typeText, type Step } from '../steps';
import type { GalleryState, GalleryStates } from '../types';

const KNOWN_DEVICES = [
  createKnownDevice(STUDIO_MACBOOK),
  createKnownDevice(OFFICE_PC, { trusted: false, lastConnectedAt: getPastTime(1, 17, 2) }),
];

function createSettingsState(...steps: Step[]): GalleryState {
  return { state: { knownDevices: KNOWN_DEVICES }, steps: [openTab('Settings'), ...steps] };
}

function createNameState(name: string, ...steps: Step[]): GalleryState {
  return createSettingsState(press('button', /Device name$/), typeText('Name', name), ...steps);
}

function createSavedDeviceState(...steps: Step[]): GalleryState {
  return createSettingsState(press('button', /^Studio MacBook/), ...steps);
}

export const SETTINGS_STATES = {
  settings: { ...createSettingsState(), isMain: true },
  'settings-no-saved-devices': { steps: [openTab('Settings')] },
  'settings-long-names': {
    state: { profile: LONG_NAMED_DEVICE, knownDevices: [createKnownDevice(LONG_NAMED_DEVICE)] },
    steps: [openTab('Settings')],
  },
  'settings-name': createNameState('Kitchen Pixel'),
  'settings-name-invalid': createNameState('The Pixel that lives in the kitchen drawer'),
  'settings-name-save-failed': {
    ...createNameState('Kitchen Pixel', press('button', 'Save')),
    commands: () => ({ setDeviceName: rejectWith('persistence_failed') }),
  },
  'settings-name-discard': createNameState('Kitchen Pixel', press('button', 'Close')),
  'settings-download-directory': {
    state: {
      settings: { ...SAMPLE_STATE.settings, downloadDir: 'content://sample/tree/Transfers' },
      downloadDirectory: { status: 'available', label: 'SD card/Transfers', freeBytes: 212e9 },
    },
    steps: [openTab('Settings'), press('button', /^Download folder/)],
  },
  'settings-scan-duration': createSettingsState(press('button', /^Scan duration/)),
  'settings-regenerate': createSettingsState(press('button', 'Regenerate identity')),
  'saved-device': { ...createSavedDeviceState(), isMain: true },
  'saved-device-untrusted': createSettingsState(press('button', /^Office PC/)),
  'saved-device-rename': createSavedDeviceState(press('button', 'Rename')),
  'saved-device-forget': createSavedDeviceState(press('button', 'Forget this device')),
} satisfies GalleryStates;
