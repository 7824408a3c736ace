import type { StateStore } from '../engine/stateStore';
import type { EngineState } from '../engine/types';

export interface StatePublisher {
  publishState(): void;
  /** Coalesced with other changes. */
  schedulePublish(): void;
}

/** Publishes one field of the engine's state. */
export function createStatePublisher<Key extends keyof EngineState>(
  store: StateStore,
  key: Key,
  computeValue: () => EngineState[Key],
): StatePublisher {
  const schedulePublish = () => store.scheduleUpdate(key, computeValue);
  return {
    schedulePublish,
    publishState() {
      schedulePublish();
      store.flush();
    },
  };
}
