import {
  accessSync,
  constants,
  type Dirent,
  lstatSync,
  mkdirSync,
  readdirSync,
  type Stats,
} from 'node:fs';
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

/** Rejects if `directory` itself cannot be listed. */
export function deleteParts(input: { directory: string; partPrefix: string }): Promise<void> {
  return deletePartsBelow(listEntries(input.directory), input.partPrefix);
}

async function deletePartsBelow(entries: Dirent[], partPrefix: string): Promise<void> {
  // Lets this worker run other tasks during a long walk.
  await setImmediate();
  for (const entry of entries) {
    const { parentPath, name } = entry;
    const hasPartName = name.startsWith(partPrefix) && name.endsWith('.part');
    if (entry.isFile() && !hasPartName) continue;
    // On Windows, `entry` describes everything that OneDrive manages as a link.
    const path = join(parentPath, name);
    const stats = getLinkStats(path);
    if (stats?.isDirectory()) {
      await deletePartsBelow(tryOperation(() => listEntries(path)) ?? [], partPrefix);
    } else if (stats?.isFile() && hasPartName) {
      deletePart({ directoryUri: parentPath, partName: name });
    }
  }
}

function listEntries(directory: string): Dirent[] {
  return readdirSync(directory, { withFileTypes: true });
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
