import {
  countBytes,
  getErrorCode,
  type CommitOptions,
  type CommitResult,
  type DownloadRoot,
  type DownloadStorage,
  type FileMetadata,
  type PartFile,
  type PartLocation,
  type SaveResult,
  type SmallFile,
} from '@sidehop/core';

import type { MemoryDisk } from './disk';
import { getFileMetadata } from './fileSource';
import { runAsync, runWithErrorCode } from './runAsync';

export const DEFAULT_DOWNLOAD_PATH = '/downloads';

export class MemoryDownloadStorage implements DownloadStorage {
  private readonly disk: MemoryDisk;

  constructor(disk: MemoryDisk) {
    this.disk = disk;
  }

  openRoot(downloadDir: string): Promise<DownloadRoot> {
    return runWithErrorCode('download_directory_unavailable', () => {
      const uri = downloadDir || DEFAULT_DOWNLOAD_PATH;
      this.disk.assertAccess(uri);
      this.disk.createDirectory(uri);
      return { uri, label: uri };
    });
  }

  getFreeBytes(): Promise<number | null> {
    return runAsync(() => this.disk.freeBytes);
  }

  ensureDirectory(parentUri: string, name: string): Promise<string | null> {
    return runWithErrorCode('write_failed', () => {
      const uri = this.getChildPath(parentUri, name);
      const entry = this.disk.findEntry(uri) ?? this.disk.createDirectory(uri);
      return entry.kind === 'directory' ? uri : null;
    });
  }

  createPart(location: PartLocation): Promise<PartFile> {
    return runWithErrorCode('write_failed', () => {
      const partPath = this.getChildPath(location.directoryUri, location.partName);
      if (this.disk.findEntry(partPath)) throw new Error(`"${partPath}" already exists.`);
      this.disk.writeFile(partPath, '');
      return {
        write: (chunks) => this.runWrite(() => this.appendChunks(partPath, chunks)),
        commit: (options) => this.runWrite(() => this.renamePart(location, options)),
        abort: () => runAsync(() => this.removeFile(partPath)),
      };
    });
  }

  saveFiles(files: SmallFile[]): Promise<SaveResult[]> {
    return Promise.all(files.map((file) => this.saveFile(file)));
  }

  deleteParts(rootUri: string, partPrefix: string): Promise<void> {
    return runWithErrorCode('write_failed', () => {
      this.assertDirectory(rootUri);
      for (const { segments, entry } of this.disk.walkTree(rootUri)) {
        const isPart = entry.name.startsWith(partPrefix) && entry.name.endsWith('.part');
        if (isPart) this.removeFile([rootUri, ...segments].join('/'));
      }
    });
  }

  findFiles(rootUri: string, paths: string[][]): Promise<(FileMetadata | null)[]> {
    return runAsync(() =>
      paths.map((segments) => {
        const file = this.disk.findFile([rootUri, ...segments].join('/'));
        return file ? getFileMetadata(file) : null;
      }),
    );
  }

  hasFile(uri: string): Promise<boolean> {
    return runAsync(() => this.disk.findFile(uri) !== undefined);
  }

  readFile(uri: string, maxBytes: number): Promise<Uint8Array> {
    return runWithErrorCode('file_missing', () => this.disk.getFile(uri).data.readPrefix(maxBytes));
  }

  deleteFile(uri: string): Promise<void> {
    return runWithErrorCode('delete_failed', () => {
      this.disk.assertAccess(uri);
      if (this.disk.findEntry(uri)?.kind === 'directory')
        throw new Error(`"${uri}" is a directory.`);
      this.removeFile(uri);
    });
  }

  private async saveFile(file: SmallFile): Promise<SaveResult> {
    let part: PartFile | undefined;
    try {
      part = await this.createPart(file);
      await part.write(file.chunks);
      return await part.commit(file);
    } catch (error) {
      const isFull = getErrorCode(error) === 'insufficient_storage';
      return { status: 'failed', errorCode: isFull ? 'insufficient_storage' : 'write_failed' };
    } finally {
      await part?.abort();
    }
  }

  private async runWrite<Result>(operation: () => Result): Promise<Result> {
    await this.disk.waitUntilWritable();
    return runWithErrorCode('write_failed', operation);
  }

  private appendChunks(partPath: string, chunks: Uint8Array[]): void {
    const { data } = this.disk.getFile(partPath);
    this.disk.allocateBytes(countBytes(chunks));
    for (const chunk of chunks) data.append(chunk);
  }

  private renamePart(location: PartLocation, { name, modifiedAt }: CommitOptions): CommitResult {
    const partPath = this.getChildPath(location.directoryUri, location.partName);
    const uri = this.getChildPath(location.directoryUri, name);
    const { data } = this.disk.getFile(partPath);
    if (this.disk.findEntry(uri)) return { status: 'nameTaken' };
    this.disk.writeFile(uri, data, modifiedAt ?? undefined);
    this.disk.deleteEntry(partPath);
    return { status: 'saved', uri, name };
  }

  private removeFile(path: string): void {
    const file = this.disk.findFile(path);
    if (!file) return;
    this.disk.deleteEntry(path);
    this.disk.freeBytes += file.data.size;
  }

  private getChildPath(directoryPath: string, name: string): string {
    const childPath = `${directoryPath}/${name}`;
    this.assertDirectory(directoryPath);
    this.disk.assertAccess(childPath);
    return childPath;
  }

  private assertDirectory(path: string): void {
    this.disk.assertAccess(path);
    if (this.disk.findEntry(path)?.kind !== 'directory') {
      throw new Error(`"${path}" is not a directory.`);
    }
  }
}
