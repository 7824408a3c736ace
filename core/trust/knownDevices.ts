import { z } from 'zod';

import { portSchema } from '../discovery/ipv4';
import type { EngineContext, TransferContext } from '../engine/context';
import type { SettingsCommands } from '../engine/types';
import { fingerprintSchema } from '../identity/fingerprint';
import { DEVICE_PLATFORMS } from '../identity/types';
import type { RecordStore } from '../persistence/recordStore';
import { StoredValue } from '../persistence/storedValue';
import { DEFAULT_PORT } from '../protocol/constants';
import { findKnownDevice } from './assessTrust';
import type { KnownDevice } from './types';

const knownDeviceSchema: z.ZodType<KnownDevice> = z.object({
  fingerprint: fingerprintSchema,
  deviceId: z.string(),
  name: z.string(),
  platform: z.enum(DEVICE_PLATFORMS),
  nickname: z.string().nullable(),
  lastIp: z.ipv4(),
  lastPort: portSchema,
  trusted: z.boolean(),
  firstSeenAt: z.number(),
  lastConnectedAt: z.number(),
});

type ConnectedDevice = Parameters<TransferContext['saveTrustedDevice']>[0];

function omitDevice(devices: KnownDevice[], fingerprint: string): KnownDevice[] {
  return devices.filter((device) => device.fingerprint !== fingerprint);
}

function addTrustedDevice(
  devices: KnownDevice[],
  { fingerprint, deviceId, name, platform, ip, port }: ConnectedDevice,
  connectedAt: number,
): KnownDevice[] {
  const savedDevice = findKnownDevice(devices, fingerprint);
  const device: KnownDevice = {
    fingerprint,
    deviceId,
    name,
    platform,
    nickname: savedDevice?.nickname ?? null,
    lastIp: ip,
    lastPort: port ?? savedDevice?.lastPort ?? DEFAULT_PORT,
    trusted: true,
    firstSeenAt: savedDevice?.firstSeenAt ?? connectedAt,
    lastConnectedAt: connectedAt,
  };
  return [device, ...omitDevice(devices, fingerprint)];
}

export function createKnownDevices({ adapters, store }: EngineContext, recordStore: RecordStore) {
  const { clock } = adapters;
  const knownDevices = new StoredValue(recordStore, {
    key: 'known-devices',
    schema: z.array(knownDeviceSchema),
    defaultValue: [],
    onChange: (devices) => store.update({ knownDevices: devices }),
  });

  function updateDevice(fingerprint: string, changes: Partial<KnownDevice>): Promise<void> {
    return knownDevices.updateValue((devices) =>
      devices.map((device) =>
        device.fingerprint === fingerprint ? { ...device, ...changes } : device,
      ),
    );
  }

  const commands: Pick<SettingsCommands, 'renameDevice' | 'untrustDevice' | 'forgetDevice'> = {
    renameDevice: (fingerprint, nickname) => updateDevice(fingerprint, { nickname }),
    untrustDevice: (fingerprint) => updateDevice(fingerprint, { trusted: false }),
    forgetDevice: (fingerprint) =>
      knownDevices.updateValue((devices) => omitDevice(devices, fingerprint)),
  };

  return {
    commands,
    loadKnownDevices: () => knownDevices.loadValue(),
    saveTrustedDevice: (device: ConnectedDevice) =>
      knownDevices.updateValue((devices) => addTrustedDevice(devices, device, clock.getTime())),
  };
}
