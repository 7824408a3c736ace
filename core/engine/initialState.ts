import { DEFAULT_PORT, DEFAULT_SCAN_SECONDS } from '../protocol/constants';
import type { EngineState } from './types';

export const INITIAL_ENGINE_STATE: EngineState = {
  startup: { status: 'loading' },
  profile: null,
  settings: {
    downloadDir: '',
    scanSeconds: DEFAULT_SCAN_SECONDS,
    port: DEFAULT_PORT,
    hasCompletedWelcome: false,
  },
  downloadDirectory: { status: 'unavailable' },
  localIps: [],
  knownDevices: [],
  scan: { status: 'idle' },
  discoveredDevices: [],
  reconnection: null,
  selection: {
    entryCount: 0,
    measuringCount: 0,
    fileCount: 0,
    emptyDirectoryCount: 0,
    totalBytes: 0,
    linkCount: 0,
    unreadableCount: 0,
    isOverLimit: false,
    revision: 0,
  },
  outgoingTransfer: null,
  receiver: { status: 'off', stopReason: null },
  incomingTransfer: null,
  historyRevision: 0,
};
