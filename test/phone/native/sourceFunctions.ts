import fs from 'node:fs';
import { join } from 'node:path';

import { phoneDisk } from './phoneDisk';
import { createEntry, platformFiles } from './platformFiles';

const positionByHandle = new Map<number, number>();

function resolveReadablePath(uri: string) {
  const path = platformFiles.resolvePath(uri);
  if (phoneDisk.unreadablePaths.has(path)) throw new Error(`Cannot read ${path}`);
  return path;
}

function ignoreFailure(operation) {
  try {
    return operation();
  } catch {
    return null;
  }
}

function readEntry(uri: string) {
  const path = platformFiles.resolvePath(uri);
  return createEntry(uri, path, fs.statSync(path));
}

function openSource(uri: string, offset: number) {
  const handle = fs.openSync(resolveReadablePath(uri), 'r');
  positionByHandle.set(handle, offset);
  return handle;
}

function readSource(handle: number, maxBytes: number) {
  const bytes = new Uint8Array(maxBytes);
  const position = positionByHandle.get(handle);
  const byteCount = fs.readSync(handle, bytes, 0, maxBytes, position);
  positionByHandle.set(handle, position + byteCount);
  return bytes.slice(0, byteCount);
}

function closeSource(handle: number) {
  if (positionByHandle.delete(handle)) fs.closeSync(handle);
}

function readFile(uri: string, maxBytes: number) {
  const handle = openSource(uri, 0);
  try {
    return { bytes: readSource(handle, maxBytes), entry: readEntry(uri) };
  } finally {
    closeSource(handle);
  }
}

export const measureFile = (uri: string) => fs.statSync(resolveReadablePath(uri)).size;

export const sourceFunctions = {
  getEntry: (uri) => ignoreFailure(() => readEntry(uri)),
  listDirectory(uri) {
    const directoryPath = resolveReadablePath(uri);
    return fs.readdirSync(directoryPath).map((name) => {
      const path = join(directoryPath, name);
      return createEntry(platformFiles.getChildUri(uri, path), path, fs.lstatSync(path));
    });
  },
  openSource,
  readSource,
  closeSource,
  readFiles: (uris, maxByteCounts) =>
    uris.map((uri, index) => ignoreFailure(() => readFile(uri, maxByteCounts[index]))),
};
