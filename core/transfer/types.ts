import type { Peer } from '../discovery/types';
import type { FileCategory } from '../history/types';
import type { ErrorCode } from '../protocol/errors';

export type TransferDirection = 'send' | 'receive';

const ENDED_STATUSES = [
  'completed',
  'partial',
  'declined',
  'cancelled',
  'failed',
  'expired',
] as const;
export type EndedStatus = (typeof ENDED_STATUSES)[number];
export type SessionStatus = 'pending' | 'awaitingPin' | 'locked' | 'transferring' | EndedStatus;

export function isEndedStatus(status: SessionStatus): status is EndedStatus {
  return (ENDED_STATUSES as readonly string[]).includes(status);
}

export const ITEM_STATUSES = ['queued', 'active', 'done', 'failed', 'cancelled'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

/** Deselected files are in none of these. */
export interface TransferTotals {
  fileCount: number;
  emptyDirectoryCount: number;
  totalBytes: number;
  /** The bytes of done files, and those transferred so far of active files. */
  sentBytes: number;
  doneCount: number;
  failedCount: number;
  cancelledCount: number;
}

/** A session as both sides show it. Times are epoch milliseconds on this device's clock. */
export interface TransferState extends TransferTotals {
  /** Identifies the transfer in commands. It is not the protocol's secret `sessionId`. */
  id: string;
  direction: TransferDirection;
  peer: Peer;
  status: SessionStatus;
  createdAt: number;
  /** When a `pending` request is declined automatically; `null` until the receiver has it. */
  decisionExpiresAt: number | null;
  /** True if `declined` was the automatic decision. */
  isDecisionTimeout: boolean;
  pinExpiresAt: number | null;
  remainingAttemptCount: number;
  lockoutUntil: number | null;
  /** When the correct PIN was verified. */
  startedAt: number | null;
  endedAt: number | null;
  /** Averaged over the last few seconds. */
  bytesPerSecond: number;
  /** Which side cancelled. Set from the moment of the cancel, while clean-up still runs. */
  cancelledBy: 'local' | 'peer' | null;
  /** The session's error, or else the first failed item's. */
  errorCode: ErrorCode | null;
  /** Increases whenever `getTransferRows` may answer differently. */
  rowRevision: number;
}

export type SelectionStatus = 'selected' | 'unselected' | 'mixed';

interface RowBase {
  /** Stable, and unique within the transfer. */
  key: string;
  name: string;
  /** The path of the parent directory; the empty string at the top level. */
  directoryPath: string;
  size: number;
  selectionStatus: SelectionStatus;
  /** On the receiver, the path on disk if it differs from the one that was sent. */
  savedPath: string | null;
}

export interface FileRow extends RowBase {
  kind: 'file';
  category: FileCategory;
  isText: boolean;
  status: ItemStatus;
  receivedBytes: number;
  errorCode: ErrorCode | null;
  /** On the receiver, the history record of a done file. */
  receivedFileId: string | null;
}

export interface DirectoryRow extends RowBase {
  kind: 'directory';
  /** At any depth, like `size`. */
  fileCount: number;
}

export type TransferRow = FileRow | DirectoryRow;

export type TransferView =
  /** Every offered entry, selected or not: top-level files, then each directory and its files. */
  | 'request'
  /** The session's files, in upload order. */
  | 'progress'
  /** What arrived: top-level files and directories, then nested files that were renamed. */
  | 'done'
  /** Failed and cancelled files. */
  | 'unfinished';
