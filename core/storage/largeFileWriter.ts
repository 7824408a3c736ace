import type { DownloadStorage, PartFile } from '../interfaces/downloadStorage';
import { CHUNK_BYTES } from '../protocol/constants';
import { countBytes } from '../support/bytes';
import type { DiskBacklog } from './diskBacklog';
import type { FileTarget, FileWriter, SavedFile } from './fileWriter';

/** Counted against the backlog for each unfinished commit, which limits the open files to 16. */
const COMMIT_WEIGHT_BYTES = CHUNK_BYTES / 2;

/** Streams a file into its `.part` file, and joins socket reads into writes of about one chunk. */
export class LargeFileWriter implements FileWriter {
  private readonly part: Promise<PartFile>;
  private lastWrite: Promise<unknown>;
  private failure: { error: unknown } | null = null;
  private bufferedChunks: Uint8Array[] = [];
  private bufferedBytes = 0;

  constructor(
    storage: DownloadStorage,
    private readonly backlog: DiskBacklog,
    private readonly target: FileTarget,
  ) {
    this.part = target.directory.then(({ uri }) =>
      storage.createPart({ directoryUri: uri, partName: target.partName }),
    );
    this.lastWrite = this.trackWrite(this.part, 0);
  }

  append(chunks: Uint8Array[]): void {
    if (this.failure) throw this.failure.error;
    for (const chunk of chunks) this.bufferedChunks.push(chunk);
    this.bufferedBytes += countBytes(chunks);
    if (this.bufferedBytes >= CHUNK_BYTES) this.writeBufferedChunks();
  }

  commit(): Promise<SavedFile> {
    if (this.bufferedBytes > 0) this.writeBufferedChunks();
    const savedFile = this.renamePart().catch(async (error: unknown) => {
      await this.abort();
      throw error;
    });
    return this.backlog.trackTask(savedFile, COMMIT_WEIGHT_BYTES);
  }

  async abort(): Promise<void> {
    this.bufferedChunks = [];
    const [part] = await Promise.allSettled([this.part, this.lastWrite]);
    if (part.status === 'fulfilled') await part.value.abort();
  }

  private async renamePart(): Promise<SavedFile> {
    const { segment, modifiedAt } = this.target;
    const directory = await this.target.directory;
    const name = directory.reserveFileName(segment);
    await this.lastWrite;
    const result = await (await this.part).commit({ name, modifiedAt });
    if (result.status === 'nameTaken') return this.renamePart();
    return { uri: result.uri, name: result.name, directoryPath: directory.savedPath };
  }

  private writeBufferedChunks(): void {
    const chunks = this.bufferedChunks;
    const write = this.lastWrite.then(async () => (await this.part).write(chunks));
    this.lastWrite = this.trackWrite(write, this.bufferedBytes);
    this.bufferedChunks = [];
    this.bufferedBytes = 0;
  }

  private trackWrite(write: Promise<unknown>, byteCount: number): Promise<unknown> {
    write.catch((error: unknown) => (this.failure ??= { error }));
    return this.backlog.trackTask(write, byteCount);
  }
}
