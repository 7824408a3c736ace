import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { SidehopError, type FileSource } from '@sidehop/core';
import { z } from 'zod';

function isPlainName(name: string): boolean {
  return !['', '.', '..'].includes(name) && path.basename(name) === name;
}

export const uploadSchema = z.object({
  /** Shared by the entries of one picked file or directory. */
  sourceId: z.uuid(),
  kind: z.enum(['file', 'directory']),
  relativePath: z.string().refine((text) => text.split('/').every(isPlainName)),
  modifiedAt: z.coerce.number(),
});

/** Temporary copies of what the user picked, because a browser reveals no paths. */
export class UploadStore {
  readonly directory: string;

  private constructor(directory: string) {
    this.directory = directory;
  }

  static async create(): Promise<UploadStore> {
    return new UploadStore(await mkdtemp(path.join(tmpdir(), 'sidehop-preview-')));
  }

  /** Resolves with the path of the source that the entry belongs to. */
  async saveEntry(upload: z.infer<typeof uploadSchema>, content: Readable): Promise<string> {
    const [sourceName = '', ...segments] = upload.relativePath.split('/');
    const sourcePath = path.join(this.directory, upload.sourceId, sourceName);
    const entryPath = path.join(sourcePath, ...segments);
    await mkdir(upload.kind === 'file' ? path.dirname(entryPath) : entryPath, { recursive: true });
    if (upload.kind === 'file') {
      await pipeline(content, createWriteStream(entryPath, { flags: 'wx' }));
      await utimes(entryPath, new Date(), new Date(upload.modifiedAt));
    }
    return sourcePath;
  }

  /** Returns a `FileSource` that lists only these copies, and deletes each one on release. */
  wrapFileSource(fileSource: FileSource): FileSource {
    return {
      ...fileSource,
      listSource: async (uri) => {
        if (this.hasSource(uri)) return fileSource.listSource(uri);
        throw new SidehopError('source_unreadable', `"${uri}" was not picked in the browser.`);
      },
      releaseSource: async (uri) => {
        if (this.hasSource(uri)) await rm(path.dirname(uri), { recursive: true, force: true });
      },
    };
  }

  async deleteAll(): Promise<void> {
    await rm(this.directory, { recursive: true, force: true });
  }

  private hasSource(uri: string): boolean {
    return uri === path.resolve(uri) && path.resolve(uri, '../..') === this.directory;
  }
}
