import { isUtf8 } from 'node:buffer';
import { constants, type Stats } from 'node:fs';

import type { FileMetadata } from '@sidehop/core';

const HEX_URI_PREFIX = 'hex:';

/**
 * A listed file can be replaced before it is read: a link is not followed, and a FIFO does not
 * block. Windows defines neither flag, and `undefined` counts as 0.
 */
export const READ_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;

/** A string cannot hold a path that is not valid UTF-8, so such a path is encoded in hex. */
export function convertPathToUri(path: Buffer): string {
  return isUtf8(path) ? path.toString() : HEX_URI_PREFIX + path.toString('hex');
}

export function convertUriToPath(uri: string): string | Buffer {
  return uri.startsWith(HEX_URI_PREFIX)
    ? Buffer.from(uri.slice(HEX_URI_PREFIX.length), 'hex')
    : uri;
}

/** Throws unless `stats` describes a regular file. */
export function getFileMetadata(stats: Stats): FileMetadata {
  if (!stats.isFile()) throw new Error('The path is not a regular file');
  return { size: stats.size, modifiedAt: Math.round(stats.mtimeMs) };
}
