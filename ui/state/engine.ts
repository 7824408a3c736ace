import { getDisplayName, type DeviceProfile, type Engine, type EngineState } from '@sidehop/core';
import { useStore } from 'zustand';

import { isolateName } from '../format';
import { useStores } from './stores';

export function useEngine(): Engine {
  return useStores().engine;
}

/** `selector` must return a primitive or an object of the state, never a new object. */
export function useEngineState<Value>(selector: (state: EngineState) => Value): Value {
  return useStore(useStores().engineStore, selector);
}

export function useDisplayName(device: Pick<DeviceProfile, 'name' | 'fingerprint'>): string {
  return isolateName(useEngineState((state) => getDisplayName(state.knownDevices, device)));
}
