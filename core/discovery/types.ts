import type { DeviceProfile } from '../identity/types';
import type { Address } from '../interfaces/transport';

/** Another device, and the address at which it listens. */
export interface Peer extends DeviceProfile, Address {}

export interface DiscoveredDevice extends Peer {
  source: 'multicast' | 'http' | 'both';
  seenAt: number;
}

export type ScanState =
  | { status: 'idle' }
  | { status: 'scanning'; startedAt: number; endsAt: number }
  | { status: 'finished' };

export interface ReconnectionState {
  fingerprint: string;
  stage: 'lastAddress' | 'targetedProbe' | 'fullScan';
}
