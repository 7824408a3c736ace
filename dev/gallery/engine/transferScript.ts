import {
  PIN_LIFETIME_MS,
  slicePage,
  type IncomingTransferState,
  type TransferRow,
  type TransferView,
} from '@sidehop/core';

import { PIXEL_9 } from '../samples/devices';
import { SAMPLE_PIN } from '../samples/transfers';
import type { StateAccess } from '../types';
import type { CommandScript } from './types';

export function createTransferScript(
  { getState, setState }: StateAccess,
  rowsByView: Partial<Record<TransferView, TransferRow[]>>,
): CommandScript {
  function getStateKey(transferId: string) {
    return getState().incomingTransfer?.id === transferId ? 'incomingTransfer' : 'outgoingTransfer';
  }

  function updateTransfer(transferId: string, changes: Partial<IncomingTransferState>): void {
    const stateKey = getStateKey(transferId);
    setState({ [stateKey]: { ...getState()[stateKey], ...changes } });
  }

  return {
    startReceiving: () =>
      setState({ receiver: { status: 'on', ip: PIXEL_9.ip, port: PIXEL_9.port } }),
    stopReceiving: () => setState({ receiver: { status: 'off', stopReason: 'user' } }),
    getTransferRows: (_transferId, view, range) =>
      slicePage(rowsByView[view] ?? [], range, (row) => row),
    trustSender: (transferId) => updateTransfer(transferId, { trust: { level: 'trusted' } }),
    acceptRequest(transferId) {
      const pinExpiresAt = Date.now() + PIN_LIFETIME_MS;
      updateTransfer(transferId, { status: 'awaitingPin', pinExpiresAt });
      return SAMPLE_PIN;
    },
    declineRequest: (transferId) =>
      updateTransfer(transferId, { status: 'declined', endedAt: Date.now() }),
    cancelTransfer: (transferId) =>
      updateTransfer(transferId, {
        status: 'cancelled',
        cancelledBy: 'local',
        endedAt: Date.now(),
      }),
    dismissTransfer: (transferId) => setState({ [getStateKey(transferId)]: null }),
  };
}
