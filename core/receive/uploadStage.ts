import type { TransferContext } from '../engine/context';
import type { HttpRequest, RequestConnection } from '../http/request';
import { IDLE_TIMEOUT_MS } from '../protocol/constants';
import { type ErrorCode, getErrorCode, type RefusalCode, SidehopError } from '../protocol/errors';
import { Refusal } from '../protocol/refusal';
import { countBytes, splitChunks } from '../support/bytes';
import { IdleTimer } from '../support/idleTimer';
import { hasItemEnded, type TransferItem } from '../transfer/itemList';
import type { Transfer } from '../transfer/transfer';
import { IncomingFiles, type OpenFile } from './incomingFiles';

/** Each incomplete upload holds an open file and a buffer. The app itself has only one. */
const MAX_INCOMPLETE_UPLOAD_COUNT = 16;

/** These end one request and leave its item as it is. */
const REQUEST_ERROR_CODES: ErrorCode[] = [
  'connection_lost',
  'invalid_request',
  'request_too_large',
  'invalid_state',
];
const ITEM_ERROR_CODES: RefusalCode[] = ['size_mismatch', 'insufficient_storage', 'cancelled'];

/** A session from its correct PIN to its end: takes the uploads and decides the result. */
export class UploadStage {
  /** Settles when the session has ended; `null` until it starts to end. */
  cleanUp: Promise<void> | null = null;
  private endErrorCode: ErrorCode | null = null;
  private directoryErrorCode: ErrorCode | null = null;
  private readonly files: IncomingFiles;
  private readonly directoriesCreated: Promise<void>;
  private readonly idleTimer: IdleTimer;
  private readonly incompleteItems = new Set<TransferItem>();
  /** The connection of the latest request for each unfinished item. */
  private readonly connections = new Map<TransferItem, RequestConnection>();

  constructor(
    private readonly context: TransferContext,
    private readonly transfer: Transfer,
    senderName: string,
  ) {
    this.files = new IncomingFiles(context, transfer, senderName);
    this.idleTimer = new IdleTimer(context.adapters.clock, IDLE_TIMEOUT_MS, () => {
      if (this.files.backlog.isEmpty()) void this.endSession('connection_lost');
      else this.idleTimer.restart();
    });
    transfer.startTransferring();
    this.directoriesCreated = this.createEmptyDirectories();
    this.endSessionIfFinished();
  }

  /** Between files any request keeps the session alive. Within a file only its bytes do. */
  recordRequest(): void {
    if (this.incompleteItems.size === 0) this.idleTimer.restart();
  }

  /** Resolves when the body has been read. `commit` settles when the file is saved. */
  async receiveUpload(request: HttpRequest, item: TransferItem, offset: number | undefined) {
    this.assertItemOpen(item);
    if ((offset ?? 0) > item.receivedBytes) throw new Refusal('offset_mismatch');
    this.adoptConnection(item, request.connection);
    try {
      const file = await this.readBody(request, item, offset ?? 0);
      this.assertItemOpen(item);
      this.incompleteItems.delete(item);
      return { commit: (file.commit ??= this.commitFile(file)) };
    } catch (error) {
      if (REQUEST_ERROR_CODES.includes(getErrorCode(error))) throw error;
      const errorCode = this.classifyError(error);
      await this.failItem(item, errorCode);
      throw new Refusal(errorCode);
    }
  }

  /** Has no effect on an item that is whole, whose commit decides. */
  async failItem(item: TransferItem, errorCode: ErrorCode): Promise<void> {
    if (this.cleanUp || this.files.isCommitting(item)) return;
    const partDeleted = this.files.discardFile(item);
    this.recordFailure(item, errorCode);
    await partDeleted;
  }

  endSession(errorCode: ErrorCode | null): Promise<void> {
    if (this.cleanUp) return this.cleanUp;
    this.endErrorCode = errorCode;
    this.idleTimer.stop();
    this.connections.clear();
    if (errorCode === 'cancelled') this.files.cancelQueuedFiles();
    this.cleanUp = this.directoriesCreated
      .then(() => this.files.close())
      .then(() => this.transfer.endSession(errorCode ?? this.directoryErrorCode));
    return this.cleanUp;
  }

  private async readBody(request: HttpRequest, item: TransferItem, offset: number) {
    const { contentLength } = request;
    if (contentLength !== null && offset + contentLength !== item.size) {
      throw new Refusal('size_mismatch');
    }
    const file = await this.openFile(item);
    let position = offset;
    while (request.hasUnreadBody()) {
      if (this.files.backlog.isFull()) await this.waitForDisk();
      const chunks = await request.readBodyChunks();
      this.assertItemOpen(item);
      position = this.appendChunks(file, chunks, position);
    }
    if (position !== item.size) throw new Refusal('size_mismatch');
    return file;
  }

  /** Skips the bytes that an earlier request delivered. Returns the position after `chunks`. */
  private appendChunks({ item, writer }: OpenFile, chunks: Uint8Array[], position: number): number {
    const endPosition = position + countBytes(chunks);
    if (endPosition > item.size) throw new Refusal('size_mismatch');
    this.idleTimer.restart();
    if (endPosition > item.receivedBytes) {
      const [, newChunks] = splitChunks(chunks, item.receivedBytes - position);
      writer.append(newChunks);
      this.transfer.itemList.setProgress(item, endPosition);
    }
    return endPosition;
  }

  private async waitForDisk(): Promise<void> {
    await this.files.backlog.waitForCapacity();
    this.idleTimer.restart();
  }

  private async openFile(item: TransferItem): Promise<OpenFile> {
    await this.directoriesCreated;
    this.assertItemOpen(item);
    await this.files.assertFreeSpace();
    this.assertItemOpen(item);
    if (item.status === 'queued') {
      if (this.incompleteItems.size >= MAX_INCOMPLETE_UPLOAD_COUNT)
        throw new Refusal('invalid_state');
      this.incompleteItems.add(item);
      // The time that the disk took to answer does not count against the sender.
      this.idleTimer.restart();
      this.transfer.itemList.setProgress(item, 0);
    }
    return this.files.openFile(item);
  }

  private async commitFile(file: OpenFile): Promise<void> {
    try {
      await this.files.saveFile(file);
    } catch (error) {
      const errorCode = this.classifyError(error);
      this.recordFailure(file.item, errorCode);
      throw new Refusal(errorCode);
    }
    this.releaseItem(file.item);
  }

  private async createEmptyDirectories(): Promise<void> {
    for (const { relativePath, isSelected } of this.transfer.itemList.emptyDirectories) {
      if (!isSelected || this.endErrorCode) continue;
      await this.files.createDirectory(relativePath).catch((error: unknown) => {
        this.directoryErrorCode ??= this.classifyError(error);
      });
    }
  }

  /** A request that continues an upload closes the connection that the sender has given up. */
  private adoptConnection(item: TransferItem, connection: RequestConnection): void {
    const previousConnection = this.connections.get(item);
    if (previousConnection !== connection) previousConnection?.close();
    this.connections.set(item, connection);
  }

  private assertItemOpen(item: TransferItem): void {
    if (this.endErrorCode === 'cancelled') throw new Refusal('cancelled');
    if (this.cleanUp || hasItemEnded(item)) throw new Refusal('invalid_state');
  }

  private classifyError(error: unknown): RefusalCode {
    if (!(error instanceof SidehopError)) this.context.reportError(error);
    return ITEM_ERROR_CODES.find((code) => code === getErrorCode(error)) ?? 'write_failed';
  }

  private recordFailure(item: TransferItem, errorCode: ErrorCode): void {
    this.transfer.itemList.abortItem(item, errorCode);
    if (errorCode === 'insufficient_storage') void this.endSession(errorCode);
    this.releaseItem(item);
  }

  private releaseItem(item: TransferItem): void {
    this.incompleteItems.delete(item);
    this.connections.delete(item);
    this.recordRequest();
    this.endSessionIfFinished();
  }

  private endSessionIfFinished(): void {
    if (!this.transfer.itemList.hasUnfinishedItems()) void this.endSession(null);
  }
}
