import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import type { FileContent } from '@sidehop/core';

import { convertUriToPath, getFileMetadata, READ_FLAGS } from '../fileAccess';
import { tryOperation } from '../systemErrors';

interface ReadRequest {
  uri: string;
  size: number;
}

/** The `bytes` of every element of `contents` are a view of `buffer`. */
export function readFiles({ requests }: { requests: ReadRequest[] }) {
  const { buffer } = Buffer.allocUnsafeSlow(requests.reduce((sum, { size }) => sum + size, 0));
  let offset = 0;
  const contents = requests.map(({ uri, size }) => {
    const destination = new Uint8Array(buffer, offset, size);
    offset += size;
    return tryOperation(() => readFile(uri, destination));
  });
  return { contents, buffer };
}

function readFile(uri: string, destination: Uint8Array): FileContent {
  const descriptor = openSync(convertUriToPath(uri), READ_FLAGS);
  try {
    const bytes = fillBuffer(descriptor, destination);
    return { bytes, metadata: getFileMetadata(fstatSync(descriptor)) };
  } finally {
    closeSync(descriptor);
  }
}

function fillBuffer(descriptor: number, destination: Uint8Array): Uint8Array {
  let offset = 0;
  while (offset < destination.length) {
    const byteCount = readSync(descriptor, destination, offset, destination.length - offset, null);
    if (byteCount === 0) return destination.subarray(0, offset);
    offset += byteCount;
  }
  return destination;
}
