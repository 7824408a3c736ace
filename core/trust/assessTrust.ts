import { getComparableName } from '../identity/deviceName';
import type { DeviceProfile } from '../identity/types';
import type { KnownDevice, TrustAssessment } from './types';

type NamedDevice = Pick<DeviceProfile, 'name' | 'fingerprint'>;

export function findKnownDevice(
  knownDevices: readonly KnownDevice[],
  fingerprint: string,
): KnownDevice | undefined {
  return knownDevices.find((device) => device.fingerprint === fingerprint);
}

function findDeviceByName(
  knownDevices: readonly KnownDevice[],
  name: string,
): KnownDevice | undefined {
  const comparableName = getComparableName(name);
  const isSameName = (savedName: string | null) =>
    savedName !== null && getComparableName(savedName) === comparableName;
  return knownDevices.find((device) => isSameName(device.name) || isSameName(device.nickname));
}

/** Assesses a device whose `fingerprint` is proved by a signature, or will be pinned in TLS. */
export function assessTrust(
  knownDevices: readonly KnownDevice[],
  { name, fingerprint }: NamedDevice,
): TrustAssessment {
  const knownDevice = findKnownDevice(knownDevices, fingerprint);
  if (knownDevice) return { level: knownDevice.trusted ? 'trusted' : 'untrusted' };
  const previousDevice = findDeviceByName(knownDevices, name);
  return previousDevice ? { level: 'changed', previousDevice } : { level: 'new' };
}

/** Assesses the sender of an unsigned request, whose `name` and `fingerprint` are only claims. */
export function assessUnverifiedSender(
  knownDevices: readonly KnownDevice[],
  sender: NamedDevice,
): TrustAssessment {
  return { level: 'unverified', hasConflict: assessTrust(knownDevices, sender).level !== 'new' };
}

/** Not for an unverified sender, which would get the nickname of any fingerprint that it claims. */
export function getDisplayName(
  knownDevices: readonly KnownDevice[],
  { name, fingerprint }: NamedDevice,
): string {
  return findKnownDevice(knownDevices, fingerprint)?.nickname ?? name;
}
