import type { EngineState, IncomingTransferState, OutgoingTransferState } from '@sidehop/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isolateName } from '../format';
import { useDisplayName, useEngineState } from './engine';
import { useStores } from './stores';

export type Transfer = OutgoingTransferState | IncomingTransferState;

/** The transfers that have a screen. An incoming request is a sheet until its PIN is verified. */
export function selectTransfers({ outgoingTransfer, incomingTransfer }: EngineState): Transfer[] {
  const startedTransfer = incomingTransfer?.startedAt === null ? null : incomingTransfer;
  return [outgoingTransfer, startedTransfer].filter((transfer) => transfer !== null);
}

export function useTransfers(): Transfer[] {
  return useEngineState(useShallow(selectTransfers));
}

/** `null` also when the engine no longer has the transfer that was visible. */
export function useVisibleTransferId(): string | null {
  const transferId = useStore(useStores().viewStore, (state) => state.visibleTransferId);
  const exists = useEngineState((state) =>
    selectTransfers(state).some(({ id }) => id === transferId),
  );
  return exists ? transferId : null;
}

export function useSetVisibleTransferId() {
  const { viewStore } = useStores();
  return useCallback(
    (visibleTransferId: string | null) => viewStore.setState({ visibleTransferId }),
    [viewStore],
  );
}

/** An unverified sender only claims its fingerprint, so it never gets a saved device's nickname. */
export function usePeerName(transfer: Transfer): string {
  const displayName = useDisplayName(transfer.peer);
  const isUnverified = transfer.direction === 'receive' && transfer.trust.level === 'unverified';
  return isUnverified ? isolateName(transfer.peer.name) : displayName;
}
