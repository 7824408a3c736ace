import type { FileCategory } from '../history/types';
import type { ErrorCode } from '../protocol/errors';
import type { TransferState } from '../transfer/types';

/** A picker's result. */
export interface PickedSource {
  uri: string;
  kind: 'file' | 'directory';
  /** The name to send under, which for a photo differs from its temporary copy's. */
  name: string;
}

/** One row of File Select. */
export interface SelectionEntry {
  id: string;
  kind: 'file' | 'directory' | 'text';
  name: string;
  category: FileCategory;
  /** A `failed` entry is shown with its `errorCode`, and is not sent. */
  status: 'measuring' | 'ready' | 'failed';
  errorCode: ErrorCode | null;
  fileCount: number;
  totalBytes: number;
  linkCount: number;
  unreadableCount: number;
}

/** The sums over all entries. */
export interface SelectionState {
  entryCount: number;
  measuringCount: number;
  fileCount: number;
  emptyDirectoryCount: number;
  totalBytes: number;
  linkCount: number;
  unreadableCount: number;
  /** More files and empty directories than one request may list. */
  isOverLimit: boolean;
  /** Increases whenever `getSelectionEntries` may answer differently. */
  revision: number;
}

export interface OutgoingTransferState extends TransferState {
  direction: 'send';
  /** The upload connection broke, and the sender is connecting again. */
  isReconnecting: boolean;
}
