import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { createTemporaryDirectory } from '../../contracts/nodeResources';

export const SOURCE_MODIFIED_AT = Date.UTC(2019, 5, 1, 10);

/** A PNG of one pixel. */
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

/** Content by relative path. A number is a count of random bytes. */
export type FileContents = Record<string, string | Uint8Array | number>;

/** The SHA-256 of every file below `directory`, by relative path. */
export function hashFiles(directory: string): Record<string, string> {
  const entries = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => statSync(path.join(directory, relativePath)).isFile())
    .map((relativePath) => [
      relativePath.replaceAll(path.sep, '/'),
      createHash('sha256')
        .update(readFileSync(path.join(directory, relativePath)))
        .digest('hex'),
    ]);
  return Object.fromEntries(entries);
}

/** Writes `contents` to a directory that lasts until the test finishes. */
export function createFiles(contents: FileContents) {
  const { directory, getPath, writeFile, dispose } = createTemporaryDirectory();
  onTestFinished(dispose);
  const paths = Object.entries(contents).map(([relativePath, content]) =>
    writeFile(
      relativePath,
      typeof content === 'number' ? randomBytes(content) : content,
      SOURCE_MODIFIED_AT,
    ),
  );
  return { directory, getPath, paths, hashes: hashFiles(directory) };
}
