import type { Engine, EngineState } from '@sidehop/core';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';

import { createStores, StoresContext, type Stores } from './stores';
import { selectTransfers } from './transfers';

function applyEngineChanges({ engineStore, viewStore }: Stores, changes: Partial<EngineState>) {
  const previousIds = selectTransfers(engineStore.getState()).map(({ id }) => id);
  engineStore.setState(changes);
  const transfers = selectTransfers(engineStore.getState());
  const newTransfer = transfers.find(({ id }) => !previousIds.includes(id));
  if (newTransfer) viewStore.setState({ visibleTransferId: newTransfer.id });
}

export function StoresProvider({ engine, children }: { engine: Engine; children: ReactNode }) {
  const stores = useMemo(() => createStores(engine), [engine]);
  useLayoutEffect(
    () => stores.engine.subscribe((changes) => applyEngineChanges(stores, changes)),
    [stores],
  );
  return <StoresContext value={stores}>{children}</StoresContext>;
}
