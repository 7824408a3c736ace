import { getDisplayName, isEndedStatus, type EngineState } from '@sidehop/core';
import { notificationText } from '@sidehop/ui';

import { getActiveTransfers, getTransfers, type Transfer } from './activeWork';
import type { Alert, NotificationContent, OngoingContent } from './types';

/** Android drops the updates of an app that posts more than five a second. */
const PROGRESS_INTERVAL_MS = 1000;

function getPeerName(state: EngineState, transfer: Transfer): string {
  const isUnverified = transfer.direction === 'receive' && transfer.trust.level === 'unverified';
  return isUnverified
    ? notificationText.unverifiedName(transfer.peer.name)
    : getDisplayName(state.knownDevices, transfer.peer);
}

function describeTransfer(state: EngineState, transfer: Transfer): NotificationContent {
  const describe = notificationText[transfer.direction][transfer.status];
  return describe(getPeerName(state, transfer), transfer);
}

function getPercent({ status, sentBytes, totalBytes }: Transfer): number | null {
  if (status !== 'transferring') return null;
  return totalBytes === 0 ? 0 : Math.floor((sentBytes / totalBytes) * 100);
}

/** Returns `null` when nothing needs the foreground service. */
export function getOngoingContent(state: EngineState): OngoingContent | null {
  const transfers = getActiveTransfers(state);
  const transfer = transfers.find(({ status }) => status === 'transferring') ?? transfers[0];
  if (transfer) {
    const content = describeTransfer(state, transfer);
    return { ...content, percent: getPercent(transfer), transferId: transfer.id };
  }
  if (state.receiver.status === 'off' || !state.profile) return null;
  return { ...notificationText.ready(state.profile.name), percent: null, transferId: null };
}

/** Throttles the progress of one transfer, and lets every other change through at once. */
export function shouldReplaceContent(
  postedContent: OngoingContent,
  content: OngoingContent,
  elapsedMs: number,
): boolean {
  if (JSON.stringify(content) === JSON.stringify(postedContent)) return false;
  const isProgressUpdate =
    content.transferId === postedContent.transferId && postedContent.percent !== null;
  return !isProgressUpdate || elapsedMs >= PROGRESS_INTERVAL_MS;
}

function needsAttention({ direction, status }: Transfer): boolean {
  return isEndedStatus(status) || status === (direction === 'send' ? 'awaitingPin' : 'pending');
}

function getTransferAlerts(previousState: EngineState, state: EngineState): Alert[] {
  const hasNewStatus = ({ id, status }: Transfer) =>
    getTransfers(previousState).find((transfer) => transfer.id === id)?.status !== status;
  return getTransfers(state)
    .filter((transfer) => needsAttention(transfer) && hasNewStatus(transfer))
    .map((transfer) => ({ ...describeTransfer(state, transfer), topic: transfer.direction }));
}

function getReceiverAlerts(previousState: EngineState, { receiver }: EngineState): Alert[] {
  const hasStopped = previousState.receiver.status === 'on' && receiver.status === 'off';
  if (!hasStopped || receiver.stopReason === null || receiver.stopReason === 'user') return [];
  return [{ ...notificationText.receivingStopped[receiver.stopReason], topic: 'receiver' }];
}

/** Lists the requests and results that are in `state` and were not in `previousState`. */
export function getNewAlerts(previousState: EngineState, state: EngineState): Alert[] {
  return [...getTransferAlerts(previousState, state), ...getReceiverAlerts(previousState, state)];
}
