import { closeSync, linkSync, lstatSync, openSync, renameSync, unlinkSync } from 'node:fs';

import { hasSystemCode, tryOperation } from '../systemErrors';

const LOCK_RETRY_DELAYS_MS = process.platform === 'win32' ? [10, 20, 40, 80, 160, 320, 640] : [];

/**
 * Returns `false`, and changes nothing, if anything has the name of `targetPath`. The file system
 * decides that, so the result follows the volume's rules for case and Unicode normalization.
 */
export function renameWithoutReplacing(sourcePath: string, targetPath: string): boolean {
  try {
    linkSync(sourcePath, targetPath);
  } catch (error) {
    if (hasSystemCode(error, 'EEXIST')) return false;
    // FAT, exFAT and many network volumes have no hard links, and each reports another code.
    return renameOverPlaceholder(sourcePath, targetPath);
  }
  // The file is saved, even if its former name cannot be removed.
  tryOperation(() => retryWhileLocked(() => unlinkSync(sourcePath)));
  return true;
}

/** Reserves the name with an empty file, which is then the only file that a rename can replace. */
function renameOverPlaceholder(sourcePath: string, targetPath: string): boolean {
  if (!createPlaceholder(targetPath)) return false;
  try {
    retryWhileLocked(() => renameSync(sourcePath, targetPath));
    return true;
  } catch (error) {
    tryOperation(() => unlinkSync(targetPath));
    throw error;
  }
}

function createPlaceholder(path: string): boolean {
  // On Windows, even an exclusive create follows a dangling link.
  if (lstatSync(path, { throwIfNoEntry: false })) return false;
  try {
    closeSync(openSync(path, 'wx'));
    return true;
  } catch (error) {
    if (hasSystemCode(error, 'EEXIST')) return false;
    throw error;
  }
}

/** On Windows, virus scanners and indexers briefly lock a new file against rename and delete. */
export function retryWhileLocked(operation: () => void, delaysMs = LOCK_RETRY_DELAYS_MS): void {
  for (const delayMs of delaysMs) {
    try {
      return operation();
    } catch (error) {
      if (!hasSystemCode(error, 'EPERM', 'EACCES', 'EBUSY')) throw error;
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, delayMs);
    }
  }
  operation();
}
