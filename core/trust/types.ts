import type { DeviceProfile } from '../identity/types';

export interface KnownDevice extends DeviceProfile {
  /** Set by Rename, and shown in place of `name`. */
  nickname: string | null;
  lastIp: string;
  lastPort: number;
  trusted: boolean;
  firstSeenAt: number;
  lastConnectedAt: number;
}

export type TrustAssessment =
  | { level: 'trusted' }
  /** The fingerprint is not saved. */
  | { level: 'new' }
  /** The fingerprint is saved, and the user withdrew trust. */
  | { level: 'untrusted' }
  /** The fingerprint is not saved, and the name belongs to a saved device. */
  | { level: 'changed'; previousDevice: KnownDevice }
  /** An unsigned request. It conflicts if it claims a saved device's name or fingerprint. */
  | { level: 'unverified'; hasConflict: boolean };
