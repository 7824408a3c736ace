import type { TlsCredentials } from '../interfaces/transport';

export const DEVICE_PLATFORMS = ['android', 'ios', 'windows', 'macos'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export interface DeviceProfile {
  deviceId: string;
  name: string;
  platform: DevicePlatform;
  /** SHA-256 of the certificate's DER, as 64 lower-case hex characters. */
  fingerprint: string;
}

export interface Identity extends DeviceProfile, TlsCredentials {
  createdAt: number;
}
