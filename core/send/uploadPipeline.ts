import type { HttpClient } from '../http/httpClient';
import type { EngineAdapters } from '../interfaces/engineAdapters';
import { MAX_JSON_BODY_BYTES, STALL_TIMEOUT_MS } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { parseRefusal } from '../protocol/refusal';
import type { SourceErrorCode } from '../protocol/schemas';
import { Condition } from '../support/async';
import { IdleTimer } from '../support/idleTimer';
import type { ItemList, TransferItem } from '../transfer/itemList';
import { readBodyPieces } from './bodyPieces';
import type { RemoteSession } from './remoteSession';
import type { BodyPiece, Upload } from './upload';

export interface PipelineOptions {
  adapters: Pick<EngineAdapters, 'clock' | 'fileSource'>;
  remoteSession: RemoteSession;
  connection: HttpClient;
  itemList: ItemList;
  /** An earlier connection carried uploads of this session. */
  isContinuation: boolean;
  onProgress: () => void;
}

/** A source failed in the middle of its body, which only closing the connection can end. */
export class TruncatedBodyError extends Error {
  constructor(
    readonly item: TransferItem,
    readonly errorCode: SourceErrorCode,
  ) {
    super(`The body of item ${item.id} failed with ${errorCode}`);
  }
}

/** Writes uploads back to back on one connection, while it reads their responses. */
export class UploadPipeline {
  private readonly unansweredItems: TransferItem[] = [];
  private readonly responseCondition = new Condition();
  private readonly stallTimer: IdleTimer;
  private lastStartedItem: TransferItem | null = null;
  private isWaitingForSource = false;

  constructor(private readonly options: PipelineOptions) {
    this.stallTimer = new IdleTimer(options.adapters.clock, STALL_TIMEOUT_MS, () =>
      this.handleStall(),
    );
    options.connection.onProgress = () => this.recordProgress();
  }

  /** Resolves when every upload is answered. The caller must `close` the pipeline in any case. */
  uploadFiles(uploads: Upload[]): Promise<void> {
    const allAnswered = this.writeRequests(uploads).then(() =>
      this.responseCondition.waitUntil(() => this.unansweredItems.length === 0),
    );
    return Promise.race([allAnswered, this.readResponses()]);
  }

  close(): void {
    this.stallTimer.stop();
    this.options.connection.close();
  }

  private async writeRequests(uploads: Upload[]): Promise<void> {
    const source = readBodyPieces(this.options.adapters.fileSource, uploads);
    try {
      let nextRead = source.next();
      while (true) {
        this.isWaitingForSource = true;
        const { done, value: pieces } = await nextRead;
        this.isWaitingForSource = false;
        if (done) return;
        nextRead = source.next();
        await this.writePieces(pieces);
      }
    } finally {
      void source.return();
    }
  }

  private async writePieces(pieces: BodyPiece[]): Promise<void> {
    const dataPieces = pieces.filter((piece) => 'bytes' in piece);
    const chunks: Uint8Array[] = [];
    for (const { upload, position, bytes } of dataPieces) {
      if (position === upload.offset) chunks.push(this.startRequest(upload));
      if (bytes.length > 0) chunks.push(bytes);
    }
    await this.options.connection.writeChunks(chunks);
    for (const { upload, position, bytes } of dataPieces) {
      this.options.itemList.setProgress(upload.item, position + bytes.length);
    }
    for (const piece of pieces) {
      if ('errorCode' in piece) await this.giveUpItem(piece.upload.item, piece.errorCode);
    }
  }

  private startRequest({ item, offset }: Upload): Uint8Array {
    const { connection, remoteSession, isContinuation } = this.options;
    this.lastStartedItem = item;
    this.unansweredItems.push(item);
    const target = remoteSession.getUploadTarget(item.id, isContinuation ? offset : null);
    return connection.encodeHead('PUT', target, item.size - offset);
  }

  private async giveUpItem(item: TransferItem, errorCode: SourceErrorCode): Promise<void> {
    if (item === this.lastStartedItem) throw new TruncatedBodyError(item, errorCode);
    await this.options.remoteSession.sendCancel({ fileId: item.id, error: errorCode });
    this.recordProgress();
    // An earlier connection may have delivered the whole file; then only `/status` can tell.
    if (!this.options.isContinuation) this.options.itemList.abortItem(item, errorCode);
  }

  private async readResponses(): Promise<never> {
    const { connection, itemList } = this.options;
    while (true) {
      const statusCode = await connection.readStatusCode();
      const [item] = this.unansweredItems;
      if (!item) throw new SidehopError('invalid_response', 'A response arrived without a request');
      if (statusCode === 200) {
        await connection.discardBody();
        itemList.completeItem(item);
      } else {
        const refusal = parseRefusal(await connection.readBodyText(MAX_JSON_BODY_BYTES));
        if (refusal.code !== 'write_failed') throw refusal;
        itemList.abortItem(item, refusal.code);
      }
      this.unansweredItems.shift();
      this.responseCondition.notifyAll();
    }
  }

  private recordProgress(): void {
    this.stallTimer.restart();
    this.options.onProgress();
  }

  /** A slow source, such as a file that is still in the cloud, is no reason to reconnect. */
  private handleStall(): void {
    if (!this.isWaitingForSource) return this.close();
    this.options.remoteSession.fetchStatus().then(
      ({ status }) => (status === 'transferring' ? this.recordProgress() : this.close()),
      () => this.close(),
    );
  }
}
