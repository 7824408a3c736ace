import type { TransferContext } from '../engine/context';
import { MAX_SMALL_FILE_BYTES } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { splitPath } from '../protocol/relativePath';
import type { OfferedFile } from '../protocol/schemas';
import { convertToText } from '../support/bytes';
import type { DiskBacklog } from './diskBacklog';
import type { FileWriter } from './fileWriter';
import { LargeFileWriter } from './largeFileWriter';
import { OutputDirectory } from './outputDirectory';
import { SmallFileBatcher } from './smallFileBatcher';
import { SmallFileWriter } from './smallFileWriter';

const PART_PREFIX_RANDOM_BYTES = 6;

/** One session's use of the download directory. */
export class SessionStorage {
  private readonly batcher: SmallFileBatcher;
  private readonly directories = new Map<string, Promise<OutputDirectory>>();
  private readonly partPrefix: string;
  private root: Promise<OutputDirectory> | null = null;
  private partCount = 0;

  constructor(
    private readonly context: TransferContext,
    private readonly backlog: DiskBacklog,
  ) {
    const { cryptoProvider, downloadStorage } = context.adapters;
    const randomBytes = cryptoProvider.getRandomBytes(PART_PREFIX_RANDOM_BYTES);
    this.partPrefix = `sidehop-${convertToText(randomBytes, 'hex')}-`;
    this.batcher = new SmallFileBatcher(downloadStorage);
  }

  async getFreeBytes(): Promise<number | null> {
    const root = await this.openDirectory('');
    return this.backlog.trackTask(this.context.adapters.downloadStorage.getFreeBytes(root.uri));
  }

  openDirectory(directoryPath: string): Promise<OutputDirectory> {
    let directory = this.directories.get(directoryPath);
    if (!directory) {
      this.root ??= this.openRoot();
      directory = this.backlog.trackTask(
        this.root.then((root) => root.openDescendant(directoryPath)),
      );
      this.directories.set(directoryPath, directory);
    }
    return directory;
  }

  createWriter(file: OfferedFile): FileWriter {
    const { directoryPath, name } = splitPath(file.relativePath);
    this.partCount += 1;
    const target = {
      directory: this.openDirectory(directoryPath),
      segment: name,
      partName: `${this.partPrefix}${this.partCount}.part`,
      modifiedAt: file.modifiedAt === null ? null : Math.round(file.modifiedAt),
    };
    return file.size <= MAX_SMALL_FILE_BYTES
      ? new SmallFileWriter(this.batcher, this.backlog, target)
      : new LargeFileWriter(this.context.adapters.downloadStorage, this.backlog, target);
  }

  /** Drops the small files that still wait for the disk, so that a cancel acts at once. */
  cancelQueuedFiles(): void {
    this.batcher.close(new SidehopError('cancelled', 'The session was cancelled'));
  }

  /** Call only when no `.part` file remains: otherwise the next launch must look for them. */
  forgetPartPrefix(): Promise<void> {
    return this.context.forgetPartPrefix(this.partPrefix);
  }

  private async openRoot(): Promise<OutputDirectory> {
    const { uri } = await this.context.openDownloadRoot();
    await this.context.recordPartPrefix(uri, this.partPrefix);
    return new OutputDirectory(this.context.adapters, uri, '');
  }
}
