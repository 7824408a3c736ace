import { createHash, randomBytes } from 'node:crypto';
import {
  closeSync,
  ftruncateSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  writeFileSync,
  writeSync,
} from 'node:fs';
import { dirname, join, relative } from 'node:path';

import { MIB } from '@sidehop/core';

const MARKER_BYTES = 16;
const readBuffer = Buffer.alloc(MIB);

/** Content by relative path. A number is a count of random bytes; `null` is an empty directory. */
export function writeTree(directory, files) {
  for (const [relativePath, content] of Object.entries(files)) {
    const path = join(directory, relativePath);
    mkdirSync(content === null ? path : dirname(path), { recursive: true });
    if (content === null) continue;
    writeFileSync(path, typeof content === 'number' ? randomBytes(content) : content);
  }
}

/** Each MiB starts with random bytes, so that a misplaced chunk changes the hash. */
export function writeSparseFile(path, size) {
  mkdirSync(dirname(path), { recursive: true });
  const descriptor = openSync(path, 'w');
  for (let position = 0; position < size; position += MIB) {
    writeSync(descriptor, randomBytes(MARKER_BYTES), { position });
  }
  ftruncateSync(descriptor, size);
  closeSync(descriptor);
}

/** The sorted relative paths of the regular files at any depth, `.part` files included. */
export function listFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

function hashFile(path) {
  const hash = createHash('sha256');
  const descriptor = openSync(path, 'r');
  for (let byteCount; (byteCount = readSync(descriptor, readBuffer)) > 0;) {
    hash.update(readBuffer.subarray(0, byteCount));
  }
  closeSync(descriptor);
  return hash.digest('hex');
}

/** The SHA-256 of each file, by relative path. */
export function hashFiles(directory, paths = listFiles(directory)) {
  return Object.fromEntries(paths.map((path) => [path, hashFile(join(directory, path))]));
}
