import {
  isEndedStatus,
  type EngineState,
  type LocalEngine,
  type SessionStatus,
  type TransferState,
} from '@sidehop/core';

import { waitForState } from './waitForState';

function getTransfer({ outgoingTransfer, incomingTransfer }: EngineState): TransferState | null {
  return outgoingTransfer ?? incomingTransfer;
}

/** For an engine with one transfer. Rejects if that ends with a status other than `status`. */
export async function waitForTransfer(engine: LocalEngine, status: SessionStatus) {
  const isSettled = (transfer: TransferState | null) =>
    transfer !== null && (transfer.status === status || isEndedStatus(transfer.status));
  const transfer = getTransfer(
    await waitForState(engine, (state) => isSettled(getTransfer(state))),
  );
  if (transfer?.status === status) return transfer;
  throw new Error(`Expected status ${status}, got ${transfer?.status} (${transfer?.errorCode})`);
}

/** Sends the selection of `sender`, choosing Trust on both sides, and dismisses both summaries. */
export async function transferSelection(sender: LocalEngine, receiver: LocalEngine): Promise<void> {
  const [receiverIp = ''] = receiver.getState().localIps;
  await sender.sendFiles(await sender.probeAddress(receiverIp), true);
  const request = await waitForTransfer(receiver, 'pending');
  await receiver.trustSender(request.id);
  const pin = await receiver.acceptRequest(request.id);
  await waitForTransfer(sender, 'awaitingPin');
  await sender.submitPin(pin);
  for (const engine of [sender, receiver]) {
    await engine.dismissTransfer((await waitForTransfer(engine, 'completed')).id);
  }
}
