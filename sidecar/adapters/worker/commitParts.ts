import { lutimesSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

import type { CommitOptions, PartLocation, SaveResult } from '@sidehop/core';

import { getWriteErrorCode, hasSystemCode, tryOperation } from '../systemErrors';
import { flushDirectory } from './flushDirectory';
import { renameWithoutReplacing, retryWhileLocked } from './rename';

export type CompletePart = PartLocation & CommitOptions;

export function getPartPath({ directoryUri, partName }: PartLocation): string {
  return join(directoryUri, partName);
}

export function createFailure(error: unknown): SaveResult {
  return { status: 'failed', errorCode: getWriteErrorCode(error) };
}

/** Gives a flushed and closed `.part` file its modification time and its final name. */
export function renamePart(part: CompletePart): SaveResult {
  const { directoryUri, name, modifiedAt } = part;
  const partPath = getPartPath(part);
  const path = join(directoryUri, name);
  if (modifiedAt !== null) {
    tryOperation(() => lutimesSync(partPath, new Date(), new Date(modifiedAt)));
  }
  try {
    const isRenamed = renameWithoutReplacing(partPath, path);
    return isRenamed ? { status: 'saved', uri: path, name } : { status: 'nameTaken' };
  } catch (error) {
    return createFailure(error);
  }
}

/** Like `renamePart`, and makes the rename durable. */
export function commitPart(part: CompletePart): SaveResult {
  const result = renamePart(part);
  if (result.status === 'saved') flushDirectory(part.directoryUri);
  return result;
}

export function deletePart(location: PartLocation): void {
  try {
    retryWhileLocked(() => unlinkSync(getPartPath(location)));
  } catch (error) {
    if (!hasSystemCode(error, 'ENOENT', 'ENOTDIR')) throw error;
  }
}
