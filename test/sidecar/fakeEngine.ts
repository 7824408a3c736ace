import { ENGINE_COMMAND_NAMES, INITIAL_ENGINE_STATE, systemClock } from '@sidehop/core';
import { vi } from 'vitest';

import { StateStore } from '../../core/engine/stateStore';

/** An engine whose commands are spies, and whose state the test sets. */
export function createFakeEngine(state = {}) {
  const store = new StateStore(
    { ...INITIAL_ENGINE_STATE, startup: { status: 'ready' }, ...state },
    systemClock,
    (error) => {
      throw error;
    },
  );
  return {
    ...Object.fromEntries(ENGINE_COMMAND_NAMES.map((name) => [name, vi.fn(async () => {})])),
    shutDown: vi.fn(),
    subscribe: (listener) => store.subscribe(listener),
    getState: () => store.getState(),
    updateState: (changes) => store.update(changes),
  };
}
