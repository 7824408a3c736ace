import { type FileHandle, open } from 'node:fs/promises';
import { join } from 'node:path';

import {
  type CommitOptions,
  type CommitResult,
  concatenateChunks,
  countBytes,
  MIB,
  type PartFile,
  type PartLocation,
  SidehopError,
} from '@sidehop/core';

import { markAsDownloaded } from './downloadMark';
import { throwWriteError } from './errorConversion';
import { runFileTask } from './worker/pool';

/** At most twice this many bytes are unflushed, which bounds the duration of the last flush. */
const FLUSH_INTERVAL_BYTES = 32 * MIB;

export async function createPartFile(location: PartLocation): Promise<PartFile> {
  const path = join(location.directoryUri, location.partName);
  const file = await open(path, 'wx').catch(throwWriteError);
  return new NodePartFile(location, file, markAsDownloaded([path]));
}

class NodePartFile implements PartFile {
  private unflushedBytes = 0;
  private backgroundFlush = Promise.resolve();
  private finalFlush: Promise<void> | null = null;

  constructor(
    private readonly location: PartLocation,
    private readonly file: FileHandle,
    private readonly downloadMark: Promise<void>,
  ) {}

  write(chunks: Uint8Array[]): Promise<void> {
    return this.appendChunks(chunks).catch(throwWriteError);
  }

  async commit({ name, modifiedAt }: CommitOptions): Promise<CommitResult> {
    this.finalFlush ??= this.flushAndClose().catch(throwWriteError);
    await this.finalFlush;
    const part = { ...this.location, name, modifiedAt };
    const result = await runFileTask('commitPart', part).catch(throwWriteError);
    if (result.status === 'failed') {
      throw new SidehopError(result.errorCode, 'Cannot rename the .part file');
    }
    return result;
  }

  async abort(): Promise<void> {
    await Promise.allSettled([this.downloadMark, this.file.close()]);
    await runFileTask('deletePart', this.location).catch(throwWriteError);
  }

  private async appendChunks(chunks: Uint8Array[]): Promise<void> {
    const byteCount = countBytes(chunks);
    const { bytesWritten } = await this.file.writev(chunks);
    // A volume that fills up causes a short write. Writing the remainder raises the error.
    if (bytesWritten < byteCount) {
      await this.file.appendFile(concatenateChunks(chunks).subarray(bytesWritten));
    }
    this.unflushedBytes += byteCount;
    if (this.unflushedBytes >= FLUSH_INTERVAL_BYTES) await this.startBackgroundFlush();
  }

  private async startBackgroundFlush(): Promise<void> {
    await this.backgroundFlush;
    this.unflushedBytes = 0;
    this.backgroundFlush = this.file.datasync();
    // The next flush awaits this one and reports its failure.
    this.backgroundFlush.catch(() => undefined);
  }

  private async flushAndClose(): Promise<void> {
    await Promise.all([this.backgroundFlush, this.downloadMark]);
    await this.file.sync();
    await this.file.close();
  }
}
