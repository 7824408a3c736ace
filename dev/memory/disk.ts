import { posix } from 'node:path';

import { Condition, convertToText, SidehopError, type Clock } from '@sidehop/core';

import { FileData } from './fileData';

const DEFAULT_FREE_BYTES = 64e9;

export interface FileEntry {
  kind: 'file';
  name: string;
  data: FileData;
  modifiedAt: number;
}

interface DirectoryEntry {
  kind: 'directory';
  name: string;
  children: Map<string, DiskEntry>;
}

export type DiskEntry = FileEntry | DirectoryEntry | { kind: 'link'; name: string; target: string };

/** One host's file system. Paths are absolute and POSIX, and serve as the adapters' URIs. */
export class MemoryDisk {
  private readonly root: DirectoryEntry = { kind: 'directory', name: '', children: new Map() };
  private readonly deniedPaths = new Set<string>();
  private readonly writeCondition = new Condition();
  private readonly clock: Clock;
  private isPaused = false;
  /** Only received bytes count against it. */
  freeBytes = DEFAULT_FREE_BYTES;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Creates or replaces a file, with any missing parent directory. */
  writeFile(path: string, content: string | Uint8Array | FileData, modifiedAt?: number): FileEntry {
    return this.setEntry(path, {
      kind: 'file',
      name: posix.basename(path),
      data: content instanceof FileData ? content : FileData.createFrom(content),
      modifiedAt: modifiedAt ?? this.clock.getTime(),
    });
  }

  createDirectory(path: string): DirectoryEntry {
    const entry = this.findEntry(path);
    if (entry?.kind === 'directory') return entry;
    if (entry) throw new Error(`"${path}" is not a directory.`);
    const children = new Map<string, DiskEntry>();
    return this.setEntry(path, { kind: 'directory', name: posix.basename(path), children });
  }

  createLink(path: string, target: string): void {
    this.setEntry(path, { kind: 'link', name: posix.basename(path), target });
  }

  /** Deletes a file, a link or a whole directory, if it exists. */
  deleteEntry(path: string): void {
    const parent = this.findEntry(posix.dirname(path));
    if (parent?.kind === 'directory') parent.children.delete(posix.basename(path));
  }

  /** Follows no link. */
  findEntry(path: string): DiskEntry | undefined {
    let entry: DiskEntry | undefined = this.root;
    for (const name of path.split('/').filter(Boolean)) {
      entry = entry?.kind === 'directory' ? entry.children.get(name) : undefined;
    }
    return entry;
  }

  findFile(path: string): FileEntry | undefined {
    const entry = this.findEntry(path);
    return entry?.kind === 'file' ? entry : undefined;
  }

  getFile(path: string): FileEntry {
    this.assertAccess(path);
    const file = this.findFile(path);
    if (!file) throw new Error(`"${path}" is not a file.`);
    return file;
  }

  readText(path: string): string {
    return convertToText(this.getFile(path).data.readPrefix(Infinity));
  }

  /** Every entry at any depth below `path`, parents first, with its segments from there. */
  *walkTree(path: string): Generator<{ segments: string[]; entry: DiskEntry }> {
    const directory = this.findEntry(path);
    if (directory?.kind !== 'directory') return;
    for (const child of directory.children.values()) {
      yield { segments: [child.name], entry: child };
      if (child.kind !== 'directory') continue;
      for (const { segments, entry } of this.walkTree(`${path}/${child.name}`)) {
        yield { segments: [child.name, ...segments], entry };
      }
    }
  }

  /** The sorted relative paths of the files below `path`. */
  listFiles(path: string): string[] {
    return this.listEntries(path, 'file');
  }

  /** The sorted relative paths of the directories below `path`. */
  listDirectories(path: string): string[] {
    return this.listEntries(path, 'directory');
  }

  /** Makes the adapters fail on `path` and on everything below it. */
  denyAccess(path: string): void {
    this.deniedPaths.add(path);
  }

  isAccessible(path: string): boolean {
    return ![...this.deniedPaths].some((deniedPath) => `${path}/`.startsWith(`${deniedPath}/`));
  }

  assertAccess(path: string): void {
    if (!this.isAccessible(path)) throw new Error(`Access to "${path}" is denied.`);
  }

  allocateBytes(byteCount: number): void {
    if (byteCount > this.freeBytes) {
      const message = `Cannot write ${byteCount} bytes: freeBytes is ${this.freeBytes}.`;
      throw new SidehopError('insufficient_storage', message);
    }
    this.freeBytes -= byteCount;
  }

  /** Simulates a slow disk: the adapter's writes and commits wait for `resumeWrites`. */
  pauseWrites(): void {
    this.isPaused = true;
  }

  resumeWrites(): void {
    this.isPaused = false;
    this.writeCondition.notifyAll();
  }

  waitUntilWritable(): Promise<void> {
    return this.writeCondition.waitUntil(() => !this.isPaused);
  }

  private listEntries(path: string, kind: DiskEntry['kind']): string[] {
    const nodes = [...this.walkTree(path)].filter(({ entry }) => entry.kind === kind);
    return nodes.map(({ segments }) => segments.join('/')).sort();
  }

  private setEntry<Entry extends DiskEntry>(path: string, entry: Entry): Entry {
    this.createDirectory(posix.dirname(path)).children.set(entry.name, entry);
    return entry;
  }
}
