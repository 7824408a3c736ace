import {
  isEndedStatus,
  type EngineState,
  type IncomingTransferState,
  type OutgoingTransferState,
} from '@sidehop/core';

export type Transfer = IncomingTransferState | OutgoingTransferState;

export function getTransfers(state: EngineState): Transfer[] {
  return [state.outgoingTransfer, state.incomingTransfer].filter((transfer) => transfer !== null);
}

export function getActiveTransfers(state: EngineState): Transfer[] {
  return getTransfers(state).filter((transfer) => !isEndedStatus(transfer.status));
}

/** A request that the user has not accepted does not count: any device on the network can send one. */
export function shouldKeepScreenOn(state: EngineState): boolean {
  return getActiveTransfers(state).some(
    (transfer) => transfer.direction === 'send' || transfer.status !== 'pending',
  );
}

export function needsBackgroundExecution(state: EngineState): boolean {
  return state.receiver.status === 'on' || getActiveTransfers(state).length > 0;
}
