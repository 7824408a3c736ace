import type { TransferContext } from '../engine/context';
import { getFileCategory } from '../history/category';
import { MAX_SMALL_FILE_BYTES } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { joinPath } from '../protocol/relativePath';
import { DiskBacklog } from '../storage/diskBacklog';
import type { FileWriter, SavedFile } from '../storage/fileWriter';
import type { OutputDirectory } from '../storage/outputDirectory';
import { SessionStorage } from '../storage/sessionStorage';
import { createUuidFactory } from '../support/uuid';
import type { TransferItem } from '../transfer/itemList';
import type { Transfer } from '../transfer/transfer';

const FREE_SPACE_INTERVAL_MS = 1000;

/** An item whose upload has started. It outlives a broken connection, so the upload can continue. */
export interface OpenFile {
  item: TransferItem;
  writer: FileWriter;
  commit: Promise<void> | null;
}

/** The disk side of one incoming transfer: from an item to a saved and recorded file. */
export class IncomingFiles {
  readonly backlog = new DiskBacklog();
  private readonly storage: SessionStorage;
  private readonly openFiles = new Map<TransferItem, OpenFile>();
  private readonly createRecordId: () => string;
  private freeSpaceCheckedAt = -Infinity;
  private mayHaveLeftPart = false;

  constructor(
    private readonly context: TransferContext,
    private readonly transfer: Transfer,
    private readonly senderName: string,
  ) {
    this.storage = new SessionStorage(context, this.backlog);
    this.createRecordId = createUuidFactory(context.adapters.cryptoProvider);
  }

  createDirectory(directoryPath: string): Promise<OutputDirectory> {
    return this.storage.openDirectory(directoryPath);
  }

  /** Asks the volume before the first file, and then at most once per interval. */
  async assertFreeSpace(): Promise<void> {
    const time = this.context.adapters.clock.getMonotonicTime();
    if (time - this.freeSpaceCheckedAt < FREE_SPACE_INTERVAL_MS) return;
    const freeBytes = await this.storage.getFreeBytes();
    const remainingBytes = this.transfer.itemList.getRemainingBytes();
    if (freeBytes !== null && freeBytes < remainingBytes) {
      const message = `remainingBytes (${remainingBytes}) exceeds freeBytes (${freeBytes})`;
      throw new SidehopError('insufficient_storage', message);
    }
    this.freeSpaceCheckedAt = time;
  }

  openFile(item: TransferItem): OpenFile {
    let file = this.openFiles.get(item);
    if (!file) {
      file = { item, writer: this.storage.createWriter(item), commit: null };
      this.openFiles.set(item, file);
    }
    return file;
  }

  /** Saves the file, records it in the history and marks its item done. */
  async saveFile({ item, writer }: OpenFile): Promise<void> {
    try {
      await this.recordFile(item, await writer.commit());
      this.transfer.itemList.completeItem(item);
    } catch (error) {
      this.mayHaveLeftPart ||= item.size > MAX_SMALL_FILE_BYTES;
      throw error;
    } finally {
      this.openFiles.delete(item);
    }
  }

  isCommitting(item: TransferItem): boolean {
    return Boolean(this.openFiles.get(item)?.commit);
  }

  async discardFile(item: TransferItem): Promise<void> {
    const file = this.openFiles.get(item);
    if (!file || file.commit) return;
    this.openFiles.delete(item);
    await this.backlog.trackTask(file.writer.abort().catch(() => (this.mayHaveLeftPart = true)));
  }

  cancelQueuedFiles(): void {
    this.storage.cancelQueuedFiles();
  }

  /** Lets running commits finish, and deletes every other `.part` file. */
  async close(): Promise<void> {
    const files = [...this.openFiles.values()];
    await Promise.allSettled(files.map((file) => file.commit ?? this.discardFile(file.item)));
    await this.backlog.waitUntilEmpty();
    if (!this.mayHaveLeftPart)
      await this.storage.forgetPartPrefix().catch(this.context.reportError);
    // Refreshes the free space on the screen; an unavailable directory shows there too.
    await this.context.openDownloadRoot().catch(() => undefined);
  }

  private async recordFile(item: TransferItem, savedFile: SavedFile): Promise<void> {
    const relativePath = joinPath(savedFile.directoryPath, savedFile.name);
    const isRenamed =
      relativePath !== item.relativePath && relativePath !== item.relativePath.normalize('NFC');
    item.savedPath = isRenamed ? relativePath : null;
    item.receivedFileId = this.createRecordId();
    const record = {
      id: item.receivedFileId,
      localUri: savedFile.uri,
      name: savedFile.name,
      relativePath,
      size: item.size,
      category: getFileCategory(savedFile.name, item.mime),
      isText: item.isText,
      senderName: this.senderName,
      senderFingerprint: this.transfer.fields.peer.fingerprint,
      receivedAt: this.context.adapters.clock.getTime(),
    };
    // The file is whole on disk, so it is done even if the history cannot be stored.
    await this.context.recordReceivedFiles([record]).catch(this.context.reportError);
  }
}
