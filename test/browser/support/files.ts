import { randomBytes } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { createTemporaryDirectory } from '../../contracts/nodeResources';
import { hashFiles, MODIFIED_AT } from '../../support/diskFiles';

/** A PNG of one pixel. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** Content by relative path. A number is a count of random bytes. */
export type FileContents = Record<string, string | Uint8Array | number>;

/** Writes `contents` to a directory that lasts until the test finishes. */
export function createFiles(contents: FileContents) {
  const { directory, getPath, writeFile, dispose } = createTemporaryDirectory();
  onTestFinished(dispose);
  const paths = Object.entries(contents).map(([relativePath, content]) =>
    writeFile(
      relativePath,
      typeof content === 'number' ? randomBytes(content) : content,
      MODIFIED_AT,
    ),
  );
  return { directory, getPath, paths, hashes: hashFiles(directory) };
}
