import {
  ENGINE_COMMAND_NAMES,
  SidehopError,
  slicePage,
  type EngineCommands,
  type EngineState,
  type ErrorCode,
  type StateListener,
} from '@sidehop/core';

import { SAMPLE_STATE } from '../samples/state';
import type { GalleryState, ScriptedEngine, StateAccess } from '../types';
import { createHistoryScript } from './historyScript';
import { createSettingsScript } from './settingsScript';
import { createTransferScript } from './transferScript';
import type { CommandScript } from './types';

/** Returns a command that rejects with `code`. */
export function rejectWith(code: ErrorCode): () => Promise<never> {
  return () => Promise.reject(new SidehopError(code, 'The gallery state scripts this failure.'));
}

/** A command or a service that is still in progress. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

function createCommands(script: CommandScript): EngineCommands {
  const entries = ENGINE_COMMAND_NAMES.map((name) => {
    const runScript = script[name] as ((...args: unknown[]) => unknown) | undefined;
    return [name, (...args: unknown[]) => Promise.resolve().then(() => runScript?.(...args))];
  });
  return Object.fromEntries(entries) as EngineCommands;
}

/** A stand-in with no network, disk or timers. A command without a script does nothing. */
export function createScriptedEngine(galleryState: GalleryState): ScriptedEngine {
  const { transferRows = {}, selectionEntries = [], receivedFiles = [] } = galleryState;
  const listeners = new Set<StateListener>();
  let state: EngineState = { ...SAMPLE_STATE, ...galleryState.state };

  const stateAccess: StateAccess = {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      for (const listener of listeners) listener(changes);
    },
  };

  return {
    ...stateAccess,
    ...createCommands({
      ...createSettingsScript(stateAccess),
      ...createTransferScript(stateAccess, transferRows),
      ...createHistoryScript(stateAccess, receivedFiles),
      getSelectionEntries: (range) => slicePage(selectionEntries, range, (entry) => entry),
      ...galleryState.commands?.(stateAccess),
    }),
    subscribe(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
  };
}
