import type { TransferContext } from '../engine/context';
import type { FileMetadata } from '../interfaces/fileSource';
import { SidehopError } from '../protocol/errors';
import { sanitizeName } from '../storage/fileName';
import type { TransferItem } from '../transfer/itemList';
import type { Transfer } from '../transfer/transfer';

const LOOKUP_BATCH_SIZE = 1000;
/** FAT volumes store modification times in steps of two seconds. */
const MODIFIED_AT_TOLERANCE_MS = 2000;

function isSameFile(item: TransferItem, storedFile: FileMetadata | null | undefined): boolean {
  if (!storedFile || storedFile.modifiedAt === null || item.modifiedAt === null) return false;
  const timeDifferenceMs = Math.abs(storedFile.modifiedAt - item.modifiedAt);
  return storedFile.size === item.size && timeDifferenceMs < MODIFIED_AT_TOLERANCE_MS;
}

/** The receiver's choice of which offered entries to accept. */
export class RequestSelection {
  private existingItems: TransferItem[] = [];
  private isSkippingExisting = false;

  constructor(private readonly transfer: Transfer) {}

  getState() {
    return {
      existingFileCount: this.existingItems.length,
      isSkippingExisting: this.isSkippingExisting,
    };
  }

  setRowSelected(rowKey: string, isSelected: boolean): void {
    const { itemList, rows } = this.transfer;
    const contents = rows.findContents(rowKey);
    if (!contents) throw new SidehopError('invalid_argument', 'rowKey names no row of the request');
    for (const item of contents.items) itemList.setItemSelected(item, isSelected);
    for (const directory of contents.emptyDirectories) {
      itemList.setDirectorySelected(directory, isSelected);
    }
    this.isSkippingExisting &&= this.existingItems.every((item) => !item.isSelected);
  }

  setSkipExisting(isSkipping: boolean): void {
    this.isSkippingExisting = isSkipping;
    for (const item of this.existingItems)
      this.transfer.itemList.setItemSelected(item, !isSkipping);
  }

  /** Looks for offered files that the download directory already holds, until the user decides. */
  async findExistingItems(context: TransferContext): Promise<void> {
    const { adapters } = context;
    const candidates = this.transfer.itemList.items.filter((item) => item.modifiedAt !== null);
    const root = await context.openDownloadRoot();
    const existingItems: TransferItem[] = [];
    for (let index = 0; index < candidates.length; index += LOOKUP_BATCH_SIZE) {
      if (!this.transfer.hasStatus('pending')) return;
      const items = candidates.slice(index, index + LOOKUP_BATCH_SIZE);
      const paths = items.map(({ relativePath }) =>
        relativePath.split('/').map((segment) => sanitizeName(segment, adapters.platform)),
      );
      const storedFiles = await adapters.downloadStorage.findFiles(root.uri, paths);
      existingItems.push(
        ...items.filter((item, itemIndex) => isSameFile(item, storedFiles[itemIndex])),
      );
    }
    this.existingItems = existingItems;
  }
}
