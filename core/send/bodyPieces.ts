import type { FileSource } from '../interfaces/fileSource';
import { CHUNK_BYTES, MAX_BATCH_FILE_COUNT, MAX_SMALL_FILE_BYTES } from '../protocol/constants';
import { readLargeFile } from './readLargeFile';
import { readSmallFiles } from './readSmallFiles';
import type { BodyPiece, Upload } from './upload';

const READ_AHEAD_GROUP_COUNT = 4;

/** Groups consecutive small files into batches of about one chunk. A large file is a group of one. */
function groupUploads(uploads: Upload[]): Upload[][] {
  const groups: Upload[][] = [];
  let batch: Upload[] | null = null;
  let batchBytes = 0;
  for (const upload of uploads) {
    const isSmall = upload.item.size <= MAX_SMALL_FILE_BYTES;
    if (!isSmall || !batch || batch.length === MAX_BATCH_FILE_COUNT || batchBytes >= CHUNK_BYTES) {
      batch = [];
      batchBytes = 0;
      groups.push(batch);
    }
    batch.push(upload);
    batchBytes += isSmall ? upload.item.size : CHUNK_BYTES;
  }
  return groups;
}

interface StartedGroup {
  readPieces(getBuffer: () => Uint8Array): AsyncIterable<BodyPiece[]> | Promise<BodyPiece[]>[];
  close?: () => void;
}

/** Opens a large file, or reads a batch of small ones, without waiting for the result. */
function startGroup(fileSource: FileSource, group: Upload[]): StartedGroup {
  const [upload] = group;
  if (!upload || typeof upload.source !== 'string' || upload.item.size <= MAX_SMALL_FILE_BYTES) {
    const pieces = readSmallFiles(fileSource, group);
    return { readPieces: () => [pieces] };
  }
  const openedReader = fileSource.openFile(upload.source, upload.offset).catch(() => null);
  return {
    readPieces: (getBuffer) => readLargeFile(openedReader, upload, getBuffer),
    // A failure to close a file that was only read changes no result.
    close: () => void openedReader.then((reader) => reader?.close()).catch(() => undefined),
  };
}

/**
 * Reads the bodies of `uploads` in order, about one chunk at a time. Two buffers alternate: the
 * caller may read one result ahead, and must have written a result before it asks for the second
 * after it.
 */
export async function* readBodyPieces(
  fileSource: FileSource,
  uploads: Upload[],
): AsyncGenerator<BodyPiece[], void> {
  const buffers: Uint8Array[] = [];
  let bufferIndex = 0;
  const getBuffer = () => {
    bufferIndex = 1 - bufferIndex;
    return (buffers[bufferIndex] ??= new Uint8Array(CHUNK_BYTES));
  };
  const remainingGroups = groupUploads(uploads).values();
  const startedGroups: StartedGroup[] = [];
  const startNextGroup = () => {
    const group = remainingGroups.next().value;
    if (group) startedGroups.push(startGroup(fileSource, group));
  };
  try {
    for (let index = 0; index < READ_AHEAD_GROUP_COUNT; index += 1) startNextGroup();
    while (startedGroups[0]) {
      yield* startedGroups[0].readPieces(getBuffer);
      startedGroups.shift()?.close?.();
      startNextGroup();
    }
  } finally {
    for (const group of startedGroups) group.close?.();
  }
}
