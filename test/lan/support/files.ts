import { randomBytes } from 'node:crypto';
import { closeSync, ftruncateSync, mkdirSync, openSync, writeFileSync, writeSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { MIB } from '@sidehop/core';

const MARKER_BYTES = 16;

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
