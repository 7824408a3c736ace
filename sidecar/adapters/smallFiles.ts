import { countBytes, MIB, type SaveResult, type SmallFile } from '@sidehop/core';

import { throwWriteError } from './errorConversion';
import { runFileTask } from './worker/pool';
import type { BatchFile } from './worker/saveFiles';

// A worker allocates too little to collect garbage often, so it returns each buffer for reuse.
// Weak references release the memory after a transfer.
const bufferPool: WeakRef<ArrayBuffer>[] = [];

export async function saveSmallFiles(smallFiles: SmallFile[]): Promise<SaveResult[]> {
  const buffer = acquireBuffer(countBytes(smallFiles.flatMap(({ chunks }) => chunks)));
  const files = copyIntoBuffer(smallFiles, new Uint8Array(buffer));
  const response = await runFileTask('saveFiles', { files, buffer }).catch(throwWriteError);
  bufferPool.push(new WeakRef(response.buffer));
  return response.results;
}

function acquireBuffer(byteCount: number): ArrayBuffer {
  const buffer = bufferPool.pop()?.deref();
  if (buffer && buffer.byteLength >= byteCount) return buffer;
  return new ArrayBuffer(Math.ceil(byteCount / MIB) * MIB);
}

function copyIntoBuffer(files: SmallFile[], bytes: Uint8Array): BatchFile[] {
  let endOffset = 0;
  return files.map(({ directoryUri, partName, name, modifiedAt, chunks }) => {
    const offset = endOffset;
    for (const chunk of chunks) {
      bytes.set(chunk, endOffset);
      endOffset += chunk.length;
    }
    return { directoryUri, partName, name, modifiedAt, offset, size: endOffset - offset };
  });
}
