import {
  getFileCategory,
  MAX_PIN_ATTEMPT_COUNT,
  type DirectoryRow,
  type FileRow,
  type IncomingTransferState,
  type OutgoingTransferState,
  type TransferRow,
  type TransferState,
} from '@sidehop/core';

import { STUDIO_MACBOOK } from './devices';
import { getRelativeTime } from './time';

export const SAMPLE_PIN = '482907';

/** 200 characters. */
export const LONG_FILE_NAME = `${'Minutes of the harbour redevelopment committee '.repeat(5).slice(0, 187)} final v2.pdf`;

function createRowBase(relativePath: string, size: number) {
  const separatorIndex = relativePath.lastIndexOf('/');
  return {
    key: relativePath,
    name: relativePath.slice(separatorIndex + 1),
    directoryPath: relativePath.slice(0, Math.max(separatorIndex, 0)),
    size,
    selectionStatus: 'selected',
    savedPath: null,
  } as const;
}

export function createFileRow(
  relativePath: string,
  size: number,
  overrides?: Partial<FileRow>,
): FileRow {
  return {
    ...createRowBase(relativePath, size),
    kind: 'file',
    category: getFileCategory(relativePath),
    isText: false,
    status: 'queued',
    receivedBytes: 0,
    errorCode: null,
    receivedFileId: null,
    ...overrides,
  };
}

export function createDirectoryRow(
  relativePath: string,
  size: number,
  fileCount: number,
): DirectoryRow {
  return { ...createRowBase(relativePath, size), kind: 'directory', fileCount };
}

/** Returns a directory's row, followed by the rows of the `photoCount` photos in it. */
export function createPhotoRows(directoryPath: string, photoCount: number): TransferRow[] {
  const photoRows = Array.from({ length: photoCount }, (_, index) =>
    createFileRow(`${directoryPath}/IMG_${2041 + index}.heic`, 4.4e6 + (index % 16) * 1e5),
  );
  const size = photoRows.reduce((sum, row) => sum + row.size, 0);
  return [createDirectoryRow(directoryPath, size, photoCount), ...photoRows];
}

/** The `request` view of the sample transfer. */
export const REQUEST_ROWS: TransferRow[] = [
  createFileRow('Harbour timelapse.mov', 1.2e9),
  createFileRow('Itinerary.pdf', 842e3),
  ...createPhotoRows('Lisbon trip', 214),
];

const PENDING_TRANSFER: Omit<TransferState, 'id' | 'direction'> = {
  peer: STUDIO_MACBOOK,
  status: 'pending',
  fileCount: 216,
  emptyDirectoryCount: 0,
  totalBytes: 2.3e9,
  sentBytes: 0,
  doneCount: 0,
  failedCount: 0,
  cancelledCount: 0,
  createdAt: getRelativeTime(-8),
  decisionExpiresAt: getRelativeTime(112),
  isDecisionTimeout: false,
  pinExpiresAt: null,
  remainingAttemptCount: MAX_PIN_ATTEMPT_COUNT,
  lockoutUntil: null,
  startedAt: null,
  endedAt: null,
  bytesPerSecond: 0,
  cancelledBy: null,
  errorCode: null,
  rowRevision: 0,
};

/** Without `overrides`, a `pending` transfer of 216 files to Studio MacBook. */
export function createOutgoingTransfer(
  overrides?: Partial<OutgoingTransferState>,
): OutgoingTransferState {
  return {
    ...PENDING_TRANSFER,
    id: 'outgoing-transfer',
    direction: 'send',
    isReconnecting: false,
    ...overrides,
  };
}

/** Without `overrides`, a `pending` request of 216 files from the trusted Studio MacBook. */
export function createIncomingTransfer(
  overrides?: Partial<IncomingTransferState>,
): IncomingTransferState {
  return {
    ...PENDING_TRANSFER,
    id: 'incoming-transfer',
    direction: 'receive',
    trust: { level: 'trusted' },
    offeredFileCount: overrides?.fileCount ?? PENDING_TRANSFER.fileCount,
    existingFileCount: 0,
    isSkippingExisting: false,
    ...overrides,
  };
}
