import type { HttpClient } from '../http/httpClient';
import type { EngineAdapters } from '../interfaces/engineAdapters';
import { RECONNECT_INTERVAL_MS } from '../protocol/constants';
import { type ErrorCode, SidehopError } from '../protocol/errors';
import { Refusal } from '../protocol/refusal';
import type { StatusResponse } from '../protocol/schemas';
import type { AbortScope } from '../support/abortScope';
import { hasItemEnded, type ItemList } from '../transfer/itemList';
import { applyItemReports } from '../transfer/itemReports';
import type { OutgoingFile } from './payload';
import type { RemoteSession } from './remoteSession';
import { isNetworkError, type StatusPoller } from './statusPoller';
import type { Upload } from './upload';
import { TruncatedBodyError, UploadPipeline } from './uploadPipeline';

export interface UploaderOptions {
  adapters: Pick<EngineAdapters, 'clock' | 'fileSource'>;
  remoteSession: RemoteSession;
  poller: StatusPoller;
  scope: AbortScope;
  itemList: ItemList;
  /** In the order of `itemList.items`. */
  files: OutgoingFile[];
  setReconnecting: (isReconnecting: boolean) => void;
}

/**
 * The sender from the correct PIN to the result. After any failure it adopts the receiver's record
 * from `/status`, and continues from there on a new connection.
 */
export class Uploader {
  private isCancelledByPeer = false;

  constructor(private readonly options: UploaderOptions) {}

  /** Resolves with the session's error as the receiver recorded it. */
  async uploadFiles(): Promise<ErrorCode | null> {
    const { itemList, poller } = this.options;
    for (let attemptIndex = 0; ; attemptIndex += 1) {
      const remainingBytesBefore = itemList.getRemainingBytes();
      if (itemList.hasUnfinishedItems()) await this.attemptUploads(attemptIndex > 0);
      const { doneCount, fileCount, emptyDirectoryCount } = itemList.totals;
      if (doneCount === fileCount && emptyDirectoryCount === 0) return null;

      const response = await this.fetchStatus();
      if (!response) return this.isCancelledByPeer ? 'cancelled' : null;
      if (!('items' in response)) {
        throw new SidehopError(
          'invalid_response',
          `The status is ${response.status} after the PIN`,
        );
      }
      applyItemReports(itemList, response.items);
      if (response.status !== 'transferring') return response.sessionError ?? null;
      const hasAdvanced = itemList.getRemainingBytes() < remainingBytesBefore;
      if (!hasAdvanced) await poller.waitForInterval(RECONNECT_INTERVAL_MS);
    }
  }

  /** Resolves with `null` if the receiver has left after its responses told the result. */
  private async fetchStatus(): Promise<StatusResponse | null> {
    const { itemList, poller, remoteSession, scope } = this.options;
    const isEveryUploadAnswered = itemList.totals.fileCount > 0 && !itemList.hasUnfinishedItems();
    if (!isEveryUploadAnswered && !this.isCancelledByPeer) return poller.fetchStatus();
    return scope.waitFor(remoteSession.fetchStatus()).catch((error: unknown) => {
      if (isNetworkError(error)) return null;
      throw error;
    });
  }

  /** Resolves after a failure that `/status` can settle, and rejects after any other. */
  private async attemptUploads(isContinuation: boolean): Promise<void> {
    const { remoteSession, scope, setReconnecting } = this.options;
    try {
      await this.runPipeline(isContinuation);
    } catch (error) {
      scope.throwIfAborted();
      if (isNetworkError(error)) setReconnecting(true);
      else if (error instanceof Refusal) this.isCancelledByPeer = error.code === 'cancelled';
      else throw error;
    }
    // Idle during the uploads, the other connection may have timed out or broken unnoticed.
    remoteSession.client.dropConnection();
  }

  private async runPipeline(isContinuation: boolean): Promise<void> {
    const { adapters, itemList, poller, remoteSession, scope, setReconnecting } = this.options;
    const connection = await this.takeConnection();
    setReconnecting(false);
    const onProgress = () => poller.recordProgress();
    const options = { adapters, remoteSession, connection, itemList, isContinuation, onProgress };
    const pipeline = new UploadPipeline(options);
    try {
      await scope.waitFor(pipeline.uploadFiles(this.listUploads())).finally(() => pipeline.close());
    } catch (error) {
      if (!(error instanceof TruncatedBodyError)) throw error;
      await scope.waitFor(
        remoteSession.sendCancel({ fileId: error.item.id, error: error.errorCode }),
      );
    }
  }

  /** A connection that opens only after the session was aborted is closed. */
  private async takeConnection(): Promise<HttpClient> {
    const { remoteSession, scope } = this.options;
    const connection = remoteSession.client.takeConnection();
    try {
      return await scope.waitFor(connection);
    } catch (error) {
      connection.then((lateConnection) => lateConnection.close()).catch(() => undefined);
      throw error;
    }
  }

  private listUploads(): Upload[] {
    const { files, itemList } = this.options;
    return files.flatMap(({ source }, index) => {
      const item = itemList.items[index];
      return item?.isSelected && !hasItemEnded(item)
        ? { item, source, offset: item.receivedBytes }
        : [];
    });
  }
}
