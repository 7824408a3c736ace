import type {
  Engine,
  EngineState,
  ReceivedFile,
  SelectionEntry,
  TransferRow,
  TransferView,
} from '@sidehop/core';
import type { PlatformServices } from '@sidehop/ui';

import type { CommandScript } from './engine/types';
import type { Step } from './steps';

export interface StateAccess {
  getState: () => EngineState;
  setState: (changes: Partial<EngineState>) => void;
}

export type ScriptedEngine = Engine & StateAccess;

/** What the app is given, and what a user then does, to arrive at one state of the interface. */
export interface GalleryState {
  /** Replaces fields of `SAMPLE_STATE`. */
  state?: Partial<EngineState>;
  commands?: (engine: StateAccess) => CommandScript;
  transferRows?: Partial<Record<TransferView, TransferRow[]>>;
  selectionEntries?: SelectionEntry[];
  /** Newest first. */
  receivedFiles?: ReceivedFile[];
  services?: Partial<PlatformServices>;
  steps?: Step[];
  /** A main state gets screenshots at desktop width too. */
  isMain?: boolean;
  isCrashExpected?: boolean;
}

/** Keyed by the name that the screenshots get. */
export type GalleryStates = Record<string, GalleryState>;
