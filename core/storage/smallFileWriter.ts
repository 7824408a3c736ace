import { SidehopError } from '../protocol/errors';
import { countBytes } from '../support/bytes';
import type { DiskBacklog } from './diskBacklog';
import type { FileTarget, FileWriter, SavedFile } from './fileWriter';
import type { SmallFileBatcher } from './smallFileBatcher';

/** Holds a small file in memory until it is whole, then saves it in a batch. */
export class SmallFileWriter implements FileWriter {
  private readonly chunks: Uint8Array[] = [];

  constructor(
    private readonly batcher: SmallFileBatcher,
    private readonly backlog: DiskBacklog,
    private readonly target: FileTarget,
  ) {}

  append(chunks: Uint8Array[]): void {
    for (const chunk of chunks) this.chunks.push(chunk);
  }

  commit(): Promise<SavedFile> {
    return this.backlog.trackTask(this.saveUnderFreeName(), countBytes(this.chunks));
  }

  /** Nothing is on disk before `commit`. */
  abort(): Promise<void> {
    return Promise.resolve();
  }

  private async saveUnderFreeName(): Promise<SavedFile> {
    const { segment, partName, modifiedAt } = this.target;
    const directory = await this.target.directory;
    const result = await this.batcher.saveFile({
      directoryUri: directory.uri,
      partName,
      name: directory.reserveFileName(segment),
      modifiedAt,
      chunks: this.chunks,
    });
    if (result.status === 'failed') {
      throw new SidehopError(result.errorCode, `saveFiles failed with ${result.errorCode}`);
    }
    if (result.status === 'nameTaken') return this.saveUnderFreeName();
    return { uri: result.uri, name: result.name, directoryPath: directory.savedPath };
  }
}
