import { open, stat } from 'node:fs/promises';

import type { FileSource, SourceReader } from '@sidehop/core';

import { rethrowAs } from './errorConversion';
import { convertUriToPath, getFileMetadata, READ_FLAGS } from './fileAccess';
import { runFileTask } from './worker/pool';

const throwUnreadable = rethrowAs('source_unreadable', 'Cannot read the source');

/** A picked URI is an absolute path. */
export function createNodeFileSource(): FileSource {
  return {
    listSource: (path) => runFileTask('listSource', { path }).catch(throwUnreadable),
    openFile: (uri, offset) => openReader(convertUriToPath(uri), offset),
    async readFiles(files) {
      const requests = files.map(({ uri, size }) => ({ uri, size }));
      const { contents } = await runFileTask('readFiles', { requests }).catch(throwUnreadable);
      return contents;
    },
    // Desktop pickers neither copy a file nor scope access to it.
    releaseSource: () => Promise.resolve(),
  };
}

async function openReader(path: string | Buffer, offset: number): Promise<SourceReader> {
  const getMetadata = () => stat(path).then(getFileMetadata).catch(throwUnreadable);
  // Opening succeeds for a directory or a device too.
  await getMetadata();
  const file = await open(path, READ_FLAGS).catch(throwUnreadable);
  let position = offset;
  return {
    async read(buffer) {
      const { bytesRead } = await file
        .read(buffer, 0, buffer.length, position)
        .catch(throwUnreadable);
      position += bytesRead;
      return buffer.subarray(0, bytesRead);
    },
    getMetadata,
    close: () => file.close().catch(throwUnreadable),
  };
}
