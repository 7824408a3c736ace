import { createHash } from 'node:crypto';
import { closeSync, openSync, readdirSync, readSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { MIB } from '@sidehop/core';

/** A modification time that no file gets by accident. */
export const MODIFIED_AT = Date.UTC(2019, 5, 1, 10);

const readBuffer = Buffer.alloc(MIB);

/** The sorted relative paths of the regular files at any depth, `.part` files included. */
export function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
    .sort();
}

function hashFile(path: string) {
  const hash = createHash('sha256');
  const descriptor = openSync(path, 'r');
  for (let byteCount; (byteCount = readSync(descriptor, readBuffer)) > 0;) {
    hash.update(readBuffer.subarray(0, byteCount));
  }
  closeSync(descriptor);
  return hash.digest('hex');
}

/** The SHA-256 of each file, by relative path. */
export function hashFiles(directory: string, paths = listFiles(directory)) {
  return Object.fromEntries(paths.map((path) => [path, hashFile(join(directory, path))]));
}
