import { posix } from 'node:path';

import type {
  FileContent,
  FileMetadata,
  FileSource,
  SourceListing,
  SourceReader,
} from '@sidehop/core';

import type { DiskEntry, FileEntry, MemoryDisk } from './disk';
import { runAsync, runWithErrorCode } from './runAsync';

export function getFileMetadata({ data, modifiedAt }: FileEntry): FileMetadata {
  return { size: data.size, modifiedAt };
}

function runRead<Result>(operation: () => Result): Promise<Result> {
  return runWithErrorCode('source_unreadable', operation);
}

function isEmptyDirectory(entry: DiskEntry): boolean {
  return (
    entry.kind === 'directory' && [...entry.children.values()].every(({ kind }) => kind === 'link')
  );
}

export class MemoryFileSource implements FileSource {
  private readonly disk: MemoryDisk;
  readonly releasedUris: string[] = [];
  openReaderCount = 0;

  constructor(disk: MemoryDisk) {
    this.disk = disk;
  }

  listSource(uri: string): Promise<SourceListing> {
    return runRead(() => {
      const entry = this.disk.findEntry(uri);
      return this.listTree(entry?.kind === 'link' ? entry.target : uri, posix.basename(uri));
    });
  }

  async openFile(uri: string, offset: number): Promise<SourceReader> {
    const { data } = await runRead(() => this.disk.getFile(uri));
    let position = offset;
    this.openReaderCount += 1;
    return {
      read: (buffer) =>
        runRead(() => {
          this.disk.assertAccess(uri);
          const bytes = data.read(position, buffer);
          position += bytes.length;
          return bytes;
        }),
      getMetadata: () => runRead(() => getFileMetadata(this.disk.getFile(uri))),
      close: () => runAsync(() => void (this.openReaderCount -= 1)),
    };
  }

  readFiles(files: { uri: string; size: number }[]): Promise<(FileContent | null)[]> {
    return runAsync(() =>
      files.map(({ uri, size }) => {
        const file = this.disk.isAccessible(uri) && this.disk.findFile(uri);
        return file ? { bytes: file.data.readPrefix(size), metadata: getFileMetadata(file) } : null;
      }),
    );
  }

  async releaseSource(uri: string): Promise<void> {
    await runAsync(() => this.releasedUris.push(uri));
  }

  private listTree(rootPath: string, name: string): SourceListing {
    this.disk.assertAccess(rootPath);
    const root = this.disk.findEntry(rootPath);
    if (!root || root.kind === 'link') throw new Error(`"${rootPath}" does not exist.`);
    const nodes = [{ segments: [], entry: root }, ...this.disk.walkTree(rootPath)]
      .map(({ segments, entry }) => ({
        entry,
        uri: [rootPath, ...segments].join('/'),
        segments: [name, ...segments],
      }))
      .filter(({ uri }) => this.disk.isAccessible(posix.dirname(uri)));
    const readableNodes = nodes.filter(({ uri }) => this.disk.isAccessible(uri));
    return {
      kind: root.kind,
      name,
      files: readableNodes.flatMap(({ entry, uri, segments }) =>
        entry.kind === 'file' ? [{ uri, segments, ...getFileMetadata(entry) }] : [],
      ),
      emptyDirectories: readableNodes
        .filter(({ entry }) => isEmptyDirectory(entry))
        .map(({ segments }) => segments),
      linkCount: readableNodes.filter(({ entry }) => entry.kind === 'link').length,
      unreadableCount: nodes.length - readableNodes.length,
    };
  }
}
