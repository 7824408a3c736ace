import { accessSync, constants, lstatSync, mkdirSync, readdirSync, type Stats } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import type { FileMetadata } from '@sidehop/core';

import { getFileMetadata } from '../fileAccess';
import { tryOperation } from '../systemErrors';
import { deletePart } from './commitParts';

export function ensureWritableDirectory({ path }: { path: string }): void {
  // On Windows, a recursive `mkdir` of a drive's root fails although the directory exists.
  if (!getLinkStats(path)?.isDirectory()) mkdirSync(path, { recursive: true });
  accessSync(path, constants.W_OK);
}

export async function deleteParts(input: { directory: string; partPrefix: string }): Promise<void> {
  const { directory, partPrefix } = input;
  // Lets this worker run other tasks during a long walk.
  await setImmediate();
  for (const entry of tryOperation(() => readdirSync(directory, { withFileTypes: true })) ?? []) {
    const path = join(directory, entry.name);
    const hasPartName = entry.name.startsWith(partPrefix) && entry.name.endsWith('.part');
    if (entry.isFile() && !hasPartName) continue;
    // On Windows, `entry` describes everything that OneDrive manages as a link.
    const stats = getLinkStats(path);
    if (stats?.isDirectory()) await deleteParts({ directory: path, partPrefix });
    if (stats?.isFile() && hasPartName)
      deletePart({ directoryUri: directory, partName: entry.name });
  }
}

export function findFiles(input: {
  rootDirectory: string;
  paths: string[][];
}): (FileMetadata | null)[] {
  const isDirectoryByPath = new Map<string, boolean>();

  /** Checks every parent, because `lstat` follows a link in any but the last segment. */
  function findFile(segments: string[]): FileMetadata | null {
    let directory = input.rootDirectory;
    for (const segment of segments.slice(0, -1)) {
      directory = join(directory, segment);
      if (!isDirectoryByPath.has(directory)) {
        isDirectoryByPath.set(directory, getLinkStats(directory)?.isDirectory() ?? false);
      }
      if (!isDirectoryByPath.get(directory)) return null;
    }
    const stats = getLinkStats(join(input.rootDirectory, ...segments));
    return stats?.isFile() ? getFileMetadata(stats) : null;
  }

  return input.paths.map(findFile);
}

function getLinkStats(path: string): Stats | null {
  return tryOperation(() => lstatSync(path, { throwIfNoEntry: false })) ?? null;
}
