import type { DownloadStorage, SaveResult, SmallFile } from '../interfaces/downloadStorage';
import { MAX_BATCH_FILE_COUNT } from '../protocol/constants';

const MAX_RUNNING_BATCH_COUNT = 4;

interface QueuedFile {
  file: SmallFile;
  resolve: (result: SaveResult) => void;
  reject: (error: unknown) => void;
}

/** Saves small files in batches, because their cost is in the number of native calls. */
export class SmallFileBatcher {
  private readonly queuedFiles: QueuedFile[] = [];
  private runningBatchCount = 0;
  private closeError: Error | null = null;

  constructor(private readonly storage: DownloadStorage) {}

  saveFile(file: SmallFile): Promise<SaveResult> {
    if (this.closeError) return Promise.reject(this.closeError);
    return new Promise((resolve, reject) => {
      this.queuedFiles.push({ file, resolve, reject });
      this.startBatches();
    });
  }

  /** Rejects the files whose batch has not started, and every later one. */
  close(error: Error): void {
    this.closeError = error;
    for (const { reject } of this.queuedFiles.splice(0)) reject(error);
  }

  /** An idle disk takes whatever is queued, and a busy one only full batches. */
  private startBatches(): void {
    while (this.runningBatchCount < MAX_RUNNING_BATCH_COUNT) {
      const minFileCount = this.runningBatchCount === 0 ? 1 : MAX_BATCH_FILE_COUNT;
      if (this.queuedFiles.length < minFileCount) return;
      void this.saveBatch(this.queuedFiles.splice(0, MAX_BATCH_FILE_COUNT));
    }
  }

  private async saveBatch(batch: QueuedFile[]): Promise<void> {
    this.runningBatchCount += 1;
    try {
      const results = await this.storage.saveFiles(batch.map(({ file }) => file));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    this.runningBatchCount -= 1;
    this.startBatches();
  }
}
