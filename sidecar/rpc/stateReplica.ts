import {
  type EngineState,
  INITIAL_ENGINE_STATE,
  isEndedStatus,
  type StateListener,
  type TransferState,
} from '@sidehop/core';

const TRANSFER_KEYS = ['outgoingTransfer', 'incomingTransfer'] as const;

/**
 * The client's copy of the engine's state. A restarted engine knows nothing of the transfer that
 * its predecessor ran, so the replica shows that transfer as failed until it is dismissed.
 */
export class StateReplica {
  private state = INITIAL_ENGINE_STATE;
  private readonly listeners = new Set<StateListener>();

  subscribe(listener: StateListener): () => void {
    this.listeners.add(listener);
    listener(this.state);
    return () => this.listeners.delete(listener);
  }

  applyChanges(changes: Partial<EngineState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener(changes);
  }

  applySnapshot(snapshot: EngineState): void {
    const lostOutgoing = markAsLost(this.state.outgoingTransfer);
    this.applyChanges({
      ...snapshot,
      outgoingTransfer:
        snapshot.outgoingTransfer ?? (lostOutgoing && { ...lostOutgoing, isReconnecting: false }),
      incomingTransfer: snapshot.incomingTransfer ?? markAsLost(this.state.incomingTransfer),
    });
  }

  /** Returns `false` if the engine, and not only this replica, holds `transferId`. */
  dismissLostTransfer(transferId: string): boolean {
    const key = TRANSFER_KEYS.find((candidate) => this.state[candidate]?.id === transferId);
    if (!key || !isLost(this.state[key])) return false;
    this.applyChanges({ [key]: null });
    return true;
  }
}

function isLost(transfer: TransferState | null): boolean {
  return transfer?.errorCode === 'engine_unavailable';
}

function markAsLost<Transfer extends TransferState>(transfer: Transfer | null): Transfer | null {
  if (isLost(transfer)) return transfer;
  if (!transfer || isEndedStatus(transfer.status)) return null;
  return {
    ...transfer,
    status: 'failed',
    errorCode: 'engine_unavailable',
    failedCount: transfer.fileCount - transfer.doneCount - transfer.cancelledCount,
    endedAt: Date.now(),
    bytesPerSecond: 0,
    rowRevision: transfer.rowRevision + 1,
  };
}
