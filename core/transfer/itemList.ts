import type { ErrorCode } from '../protocol/errors';
import type { OfferedFile } from '../protocol/schemas';
import type { ItemStatus, TransferTotals } from './types';

/** The files and empty directories of one request. */
export interface Offer {
  files: OfferedFile[];
  directories: string[];
}

/** Only `ItemList` changes the fields that count toward the totals. */
export interface TransferItem extends OfferedFile {
  readonly index: number;
  isSelected: boolean;
  status: ItemStatus;
  receivedBytes: number;
  errorCode: ErrorCode | null;
  /** On the receiver, the path on disk if it differs from `relativePath`. */
  savedPath: string | null;
  receivedFileId: string | null;
}

export interface EmptyDirectory {
  relativePath: string;
  isSelected: boolean;
}

export function hasItemEnded({ status }: Pick<TransferItem, 'status'>): boolean {
  return status !== 'queued' && status !== 'active';
}

function createItem(file: OfferedFile, index: number): TransferItem {
  return {
    id: file.id,
    relativePath: file.relativePath,
    size: file.size,
    mime: file.mime,
    modifiedAt: file.modifiedAt,
    isText: file.isText,
    index,
    isSelected: true,
    status: 'queued',
    receivedBytes: 0,
    errorCode: null,
    savedPath: null,
    receivedFileId: null,
  };
}

/** A session's items, with totals that cost the same to update for any number of them. */
export class ItemList {
  readonly items: readonly TransferItem[];
  readonly emptyDirectories: readonly EmptyDirectory[];
  readonly totals: TransferTotals;
  revision = 0;
  selectionRevision = 0;
  private readonly itemsById = new Map<string, TransferItem>();
  /** No item before this index has failed. */
  private firstFailedIndex = Infinity;
  /** The sizes of failed and cancelled items. */
  private abortedBytes = 0;

  constructor(
    offer: Offer,
    private readonly onChange: () => void,
  ) {
    this.items = offer.files.map(createItem);
    this.emptyDirectories = offer.directories.map((relativePath) => ({
      relativePath,
      isSelected: true,
    }));
    for (const item of this.items) this.itemsById.set(item.id, item);
    this.totals = {
      fileCount: this.items.length,
      emptyDirectoryCount: this.emptyDirectories.length,
      totalBytes: this.items.reduce((byteCount, item) => byteCount + item.size, 0),
      sentBytes: 0,
      doneCount: 0,
      failedCount: 0,
      cancelledCount: 0,
    };
  }

  /** Deselected items are not part of the session, and are not found. */
  findItem(id: string): TransferItem | null {
    const item = this.itemsById.get(id);
    return item?.isSelected ? item : null;
  }

  getSelectedItems(): TransferItem[] {
    return this.items.filter((item) => item.isSelected);
  }

  getUnfinishedItems(): TransferItem[] {
    return this.items.filter((item) => item.isSelected && !hasItemEnded(item));
  }

  hasUnfinishedItems(): boolean {
    const { fileCount, doneCount, failedCount, cancelledCount } = this.totals;
    return doneCount + failedCount + cancelledCount < fileCount;
  }

  getRemainingBytes(): number {
    return this.totals.totalBytes - this.totals.sentBytes - this.abortedBytes;
  }

  getFirstErrorCode(): ErrorCode | null {
    while (this.items[this.firstFailedIndex]?.errorCode === null) this.firstFailedIndex += 1;
    return this.items[this.firstFailedIndex]?.errorCode ?? null;
  }

  setItemSelected(item: TransferItem, isSelected: boolean): void {
    if (item.isSelected === isSelected) return;
    const sign = isSelected ? 1 : -1;
    item.isSelected = isSelected;
    this.totals.fileCount += sign;
    this.totals.totalBytes += sign * item.size;
    this.selectionRevision += 1;
    this.recordChange();
  }

  setDirectorySelected(directory: EmptyDirectory, isSelected: boolean): void {
    if (directory.isSelected === isSelected) return;
    directory.isSelected = isSelected;
    this.totals.emptyDirectoryCount += isSelected ? 1 : -1;
    this.selectionRevision += 1;
    this.recordChange();
  }

  /** Like `completeItem` and `abortItem`, ignores an item that has ended. */
  setProgress(
    item: TransferItem,
    receivedBytes: number,
    status: 'queued' | 'active' = 'active',
  ): void {
    if (!hasItemEnded(item)) this.updateItem(item, status, receivedBytes);
  }

  completeItem(item: TransferItem): void {
    if (hasItemEnded(item)) return;
    this.totals.doneCount += 1;
    this.updateItem(item, 'done', item.size);
  }

  /** The `errorCode` `cancelled` cancels the item, and any other fails it. */
  abortItem(item: TransferItem, errorCode: ErrorCode): void {
    if (hasItemEnded(item)) return;
    this.abortedBytes += item.size;
    if (errorCode === 'cancelled') {
      this.totals.cancelledCount += 1;
      return this.updateItem(item, 'cancelled', 0);
    }
    item.errorCode = errorCode;
    this.totals.failedCount += 1;
    this.firstFailedIndex = Math.min(this.firstFailedIndex, item.index);
    this.updateItem(item, 'failed', 0);
  }

  /** Queues a failed item again. Has no effect on any other. */
  clearFailure(item: TransferItem): void {
    if (item.status !== 'failed') return;
    this.abortedBytes -= item.size;
    this.totals.failedCount -= 1;
    item.errorCode = null;
    this.updateItem(item, 'queued', 0);
  }

  private updateItem(item: TransferItem, status: ItemStatus, receivedBytes: number): void {
    this.totals.sentBytes += receivedBytes - item.receivedBytes;
    item.receivedBytes = receivedBytes;
    item.status = status;
    this.recordChange();
  }

  private recordChange(): void {
    this.revision += 1;
    this.onChange();
  }
}
