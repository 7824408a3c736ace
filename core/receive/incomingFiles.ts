import type { TransferContext } from '../engine/context';
import { getFileCategory } from '../history/category';
import { MAX_SMALL_FILE_BYTES } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { joinPath, splitPath } from '../protocol/relativePath';
import { DiskBacklog } from '../storage/diskBacklog';
import type { FileWriter, SavedFile } from '../storage/fileWriter';
import type { OutputDirectory } from '../storage/outputDirectory';
import { SessionStorage } from '../storage/sessionStorage';
import { createUuid } from '../support/uuid';
import type { TransferItem } from '../transfer/itemList';
import type { Transfer } from '../transfer/transfer';

/** An item whose upload has started. It outlives a broken connection, so the upload can continue. */
export interface OpenFile {
  item: TransferItem;
  directory: OutputDirectory;
  writer: FileWriter;
  commit: Promise<void> | null;
}

/** The disk side of one incoming transfer: from an item to a saved and recorded file. */
export class IncomingFiles {
  readonly backlog = new DiskBacklog();
  private readonly storage: SessionStorage;
  private readonly openFiles = new Map<TransferItem, OpenFile>();
  private hasCheckedFreeSpace = false;
  private mayHaveLeftPart = false;

  constructor(
    private readonly context: TransferContext,
    private readonly transfer: Transfer,
    private readonly senderName: string,
  ) {
    this.storage = new SessionStorage(context, this.backlog);
  }

  createDirectory(directoryPath: string): Promise<OutputDirectory> {
    return this.storage.openDirectory(directoryPath);
  }

  /** Checks the free space, before the first file and before each large one, and opens the directory. */
  async prepareDirectory(item: TransferItem): Promise<OutputDirectory> {
    if (!this.hasCheckedFreeSpace || item.size > MAX_SMALL_FILE_BYTES) await this.assertFreeSpace();
    return this.storage.openDirectory(splitPath(item.relativePath).directoryPath);
  }

  openFile(item: TransferItem, directory: OutputDirectory): OpenFile {
    let file = this.openFiles.get(item);
    if (!file) {
      file = { item, directory, writer: this.storage.createWriter(directory, item), commit: null };
      this.openFiles.set(item, file);
    }
    return file;
  }

  /** Saves the file, records it in the history and marks its item done. */
  async saveFile({ item, directory, writer }: OpenFile): Promise<void> {
    try {
      await this.recordFile(item, directory, await writer.commit());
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

  private async assertFreeSpace(): Promise<void> {
    const freeBytes = await this.storage.getFreeBytes();
    const remainingBytes = this.transfer.itemList.getRemainingBytes();
    if (freeBytes !== null && freeBytes < remainingBytes) {
      const message = `remainingBytes (${remainingBytes}) exceeds freeBytes (${freeBytes})`;
      throw new SidehopError('insufficient_storage', message);
    }
    this.hasCheckedFreeSpace = true;
  }

  private async recordFile(item: TransferItem, directory: OutputDirectory, savedFile: SavedFile) {
    const { clock, cryptoProvider } = this.context.adapters;
    const relativePath = joinPath(directory.savedPath, savedFile.name);
    const isRenamed =
      relativePath !== item.relativePath && relativePath !== item.relativePath.normalize('NFC');
    item.savedPath = isRenamed ? relativePath : null;
    item.receivedFileId = createUuid(cryptoProvider);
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
      receivedAt: clock.getTime(),
    };
    // The file is whole on disk, so it is done even if the history cannot be stored.
    await this.context.recordReceivedFiles([record]).catch(this.context.reportError);
  }
}
