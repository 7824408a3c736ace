import { closeSync, fsync, openSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

import type { SaveResult } from '@sidehop/core';

import { markAsDownloaded } from '../downloadMark';
import { tryOperation } from '../systemErrors';
import {
  type CompletePart,
  createFailure,
  deletePart,
  getPartPath,
  renamePart,
} from './commitParts';
import { flushDirectory } from './flushDirectory';

/** A file whose content is a range of the batch's buffer. */
export interface BatchFile extends CompletePart {
  offset: number;
  size: number;
}

// Asynchronous, unlike the other calls: overlapping flushes share the file system's journal commits.
const flushFile = promisify(fsync);

export async function saveFiles({ files, buffer }: { files: BatchFile[]; buffer: ArrayBuffer }) {
  const failures = await Promise.all(
    files.map((file) => writePart(file, buffer).then(() => null, createFailure)),
  );
  const writtenFiles = files.filter((_, index) => failures[index] === null);
  await markAsDownloaded(writtenFiles.map(getPartPath));
  const results = files.map((file, index) => failures[index] ?? renameOrDeletePart(file));
  new Set(writtenFiles.map(({ directoryUri }) => directoryUri)).forEach(flushDirectory);
  return { results, buffer };
}

async function writePart(file: BatchFile, buffer: ArrayBuffer): Promise<void> {
  const descriptor = openSync(getPartPath(file), 'wx');
  try {
    writeFileSync(descriptor, new Uint8Array(buffer, file.offset, file.size));
    await flushFile(descriptor);
  } catch (error) {
    tryOperation(() => deletePart(file));
    throw error;
  } finally {
    // After a successful flush, a failure to close loses no data.
    tryOperation(() => closeSync(descriptor));
  }
}

function renameOrDeletePart(file: BatchFile): SaveResult {
  const result = renamePart(file);
  if (result.status !== 'saved') tryOperation(() => deletePart(file));
  return result;
}
