import type { KnownDevice, Settings } from '@sidehop/core';

import { PIXEL_9 } from '../samples/devices';
import type { StateAccess } from '../types';
import type { CommandScript } from './types';

export function createSettingsScript({ getState, setState }: StateAccess): CommandScript {
  function updateSettings(changes: Partial<Settings>): void {
    setState({ settings: { ...getState().settings, ...changes } });
  }

  function updateDevice(fingerprint: string, changes: Partial<KnownDevice>): void {
    const knownDevices = getState().knownDevices.map((device) =>
      device.fingerprint === fingerprint ? { ...device, ...changes } : device,
    );
    setState({ knownDevices });
  }

  return {
    completeWelcome: () => updateSettings({ hasCompletedWelcome: true }),
    setScanSeconds: (scanSeconds) => updateSettings({ scanSeconds }),
    setDownloadDir: (downloadDir) => updateSettings({ downloadDir }),
    setDeviceName: (name) => setState({ profile: { ...PIXEL_9, ...getState().profile, name } }),
    renameDevice: (fingerprint, nickname) => updateDevice(fingerprint, { nickname }),
    untrustDevice: (fingerprint) => updateDevice(fingerprint, { trusted: false }),
    forgetDevice(fingerprint) {
      const { knownDevices } = getState();
      setState({
        knownDevices: knownDevices.filter((device) => device.fingerprint !== fingerprint),
      });
    },
  };
}
