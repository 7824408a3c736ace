import type { StateStore } from '../engine/stateStore';
import type { EngineState } from '../engine/types';

export interface StatePublisher {
  publishNow(): void;
  /** Coalesced with other changes. */
  publishSoon(): void;
}

/** Publishes one field of the engine's state. */
export function createStatePublisher<Key extends keyof EngineState>(
  store: StateStore,
  key: Key,
  computeValue: () => EngineState[Key],
): StatePublisher {
  const publishSoon = () => store.scheduleUpdate(key, computeValue);
  return {
    publishSoon,
    publishNow() {
      publishSoon();
      store.flush();
    },
  };
}
