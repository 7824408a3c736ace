import type { FileContent, FileMetadata, FileSource, SourceReader } from '../interfaces/fileSource';
import { CHUNK_BYTES, MAX_BATCH_FILE_COUNT, MAX_SMALL_FILE_BYTES } from '../protocol/constants';
import { getErrorCode, SidehopError } from '../protocol/errors';
import type { SourceErrorCode } from '../protocol/schemas';
import type { TransferItem } from '../transfer/itemList';
import type { OutgoingFile } from './payload';

export interface Upload {
  item: TransferItem;
  source: OutgoingFile['source'];
  /** The bytes that the receiver already has. */
  offset: number;
}

/** The bytes of an upload's file from `position`, or the reason why the file cannot be sent. */
export type BodyPiece =
  | { upload: Upload; position: number; bytes: Uint8Array }
  | { upload: Upload; errorCode: SourceErrorCode };

function hasChanged(item: TransferItem, { size, modifiedAt }: FileMetadata): boolean {
  return size !== item.size || modifiedAt !== item.modifiedAt;
}

async function assertUnchanged(item: TransferItem, reader: SourceReader): Promise<void> {
  if (hasChanged(item, await reader.getMetadata())) {
    throw new SidehopError('source_changed', `The size or modifiedAt of item ${item.id} changed`);
  }
}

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

function createWholePiece(upload: Upload, content: FileContent | null | undefined): BodyPiece {
  const { item, offset } = upload;
  if (!content) return { upload, errorCode: 'source_unreadable' };
  if (content.bytes.length !== item.size || hasChanged(item, content.metadata)) {
    return { upload, errorCode: 'source_changed' };
  }
  return { upload, position: offset, bytes: content.bytes.subarray(offset) };
}

async function readSmallFiles(fileSource: FileSource, uploads: Upload[]): Promise<BodyPiece[]> {
  const files = uploads.flatMap(({ source, item }) =>
    typeof source === 'string' ? { uri: source, size: item.size } : [],
  );
  const contents = files.length > 0 ? await fileSource.readFiles(files).catch(() => []) : [];
  const remainingContents = contents.values();
  return uploads.map((upload) => {
    const { source, item } = upload;
    const content =
      typeof source === 'string'
        ? remainingContents.next().value
        : { bytes: source, metadata: item };
    return createWholePiece(upload, content);
  });
}

/** The file is checked again before its last piece, so a changed file never arrives whole. */
async function* readOpenFile(reader: SourceReader, upload: Upload, getBuffer: () => Uint8Array) {
  const { item } = upload;
  let position = upload.offset;
  if (position === item.size) yield [{ upload, position, bytes: new Uint8Array() }];
  else await assertUnchanged(item, reader);
  while (position < item.size) {
    const bytes = await reader.read(
      getBuffer().subarray(0, Math.min(CHUNK_BYTES, item.size - position)),
    );
    if (bytes.length === 0) {
      throw new SidehopError('source_changed', `Item ${item.id} ends at position ${position}`);
    }
    if (position + bytes.length === item.size) await assertUnchanged(item, reader);
    yield [{ upload, position, bytes }];
    position += bytes.length;
  }
}

async function* readLargeFile(
  openFile: () => Promise<SourceReader>,
  upload: Upload,
  getBuffer: () => Uint8Array,
): AsyncGenerator<BodyPiece[], void> {
  let reader: SourceReader | null = null;
  try {
    reader = await openFile();
    yield* readOpenFile(reader, upload, getBuffer);
  } catch (error) {
    const isChanged = getErrorCode(error) === 'source_changed';
    yield [{ upload, errorCode: isChanged ? 'source_changed' : 'source_unreadable' }];
  } finally {
    // The bytes are already read, so a failure to close changes no result.
    reader?.close().catch(() => undefined);
  }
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
  for (const group of groupUploads(uploads)) {
    const [upload] = group;
    if (upload && typeof upload.source === 'string' && upload.item.size > MAX_SMALL_FILE_BYTES) {
      const { source, offset } = upload;
      yield* readLargeFile(() => fileSource.openFile(source, offset), upload, getBuffer);
    } else {
      yield await readSmallFiles(fileSource, group);
    }
  }
}
