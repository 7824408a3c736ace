import { isDeepStrictEqual } from 'node:util';

import {
  type DiscoveredDevice,
  type EngineState,
  type IncomingTransferState,
  isEndedStatus,
  type ReceiverState,
  type TransferState,
} from '@sidehop/core';

import type { DeviceEvent, TransferResult } from './messages';

/** `unreadableCount` is the number of sources that the outgoing transfer had to leave out. */
export function* deriveEvents(
  previous: EngineState,
  current: EngineState,
  unreadableCount: number,
): Generator<DeviceEvent> {
  yield* deriveDiscoveryEvents(previous.discoveredDevices, current.discoveredDevices);
  yield* deriveIncomingEvents(previous.incomingTransfer, current.incomingTransfer);
  yield* deriveOutgoingEvents(previous.outgoingTransfer, current.outgoingTransfer, unreadableCount);
  if (!isDeepStrictEqual(previous.receiver, current.receiver))
    yield createReceiverEvent(current.receiver);
}

function createReceiverEvent(receiver: ReceiverState): DeviceEvent {
  return receiver.status === 'on'
    ? { event: 'receivingStarted', ip: receiver.ip, port: receiver.port }
    : { event: 'receivingStopped', stopReason: receiver.stopReason };
}

function deriveDiscoveryEvents(
  previous: DiscoveredDevice[],
  current: DiscoveredDevice[],
): DeviceEvent[] {
  const getKey = ({ fingerprint, source, ip, port }: DiscoveredDevice) =>
    [fingerprint, source, ip, port].join();
  const previousKeys = new Set(previous.map(getKey));
  return current
    .filter((device) => !previousKeys.has(getKey(device)))
    .map((device) => ({ event: 'deviceFound', ...device }));
}

function* deriveIncomingEvents(
  previous: IncomingTransferState | null,
  current: IncomingTransferState | null,
): Generator<DeviceEvent> {
  if (current && current.id !== previous?.id) {
    yield {
      event: 'requestReceived',
      senderName: current.peer.name,
      senderFingerprint: current.peer.fingerprint,
      isSenderVerified: current.trust.level !== 'unverified',
      fileCount: current.offeredFileCount,
      totalBytes: current.totalBytes,
    };
  }
  const result = findNewResult(previous, current);
  if (result) yield { event: 'transferEnded', ...result };
}

function* deriveOutgoingEvents(
  previous: TransferState | null,
  current: TransferState | null,
  unreadableCount: number,
): Generator<DeviceEvent> {
  if (needsPin(current) && !needsPin(previous)) yield { event: 'pinRequired' };
  const result = findNewResult(previous, current);
  if (result) yield { event: 'transferEnded', ...addUnreadableSources(result, unreadableCount) };
}

function needsPin(transfer: TransferState | null): boolean {
  return transfer?.status === 'awaitingPin' || transfer?.status === 'locked';
}

function findNewResult(
  previous: TransferState | null,
  current: TransferState | null,
): TransferResult | null {
  if (!current || (previous?.id === current.id && isEndedStatus(previous.status))) return null;
  const { status, doneCount, failedCount, cancelledCount, errorCode } = current;
  return isEndedStatus(status)
    ? { status, doneCount, failedCount, cancelledCount, errorCode }
    : null;
}

/** File Select shows these sources before the user sends. Without a screen, they count as failed. */
function addUnreadableSources(result: TransferResult, unreadableCount: number): TransferResult {
  if (unreadableCount === 0) return result;
  const failedCount = result.failedCount + unreadableCount;
  if (result.status !== 'completed') return { ...result, failedCount };
  const status = result.doneCount > 0 ? 'partial' : 'failed';
  return { ...result, status, failedCount, errorCode: 'source_unreadable' };
}
