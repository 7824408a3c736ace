import { INITIAL_ENGINE_STATE, type Engine, type EngineState } from '@sidehop/core';
import { createContext, useContext } from 'react';
import { createStore } from 'zustand';

import { createOverlayStore } from './overlayStore';

export interface ToastMessage {
  title: string;
  message?: string;
  isError: boolean;
}

interface ViewState {
  toast: ToastMessage | null;
  /** The transfer that the Transfer screen shows. Any other continues behind its pill. */
  visibleTransferId: string | null;
}

export function createStores(engine: Engine) {
  return {
    engine,
    engineStore: createStore<EngineState>(() => INITIAL_ENGINE_STATE),
    viewStore: createStore<ViewState>(() => ({ toast: null, visibleTransferId: null })),
    overlayStore: createOverlayStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('StoresContext has no provider.');
  return stores;
}
