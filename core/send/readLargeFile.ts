import type { SourceReader } from '../interfaces/fileSource';
import { CHUNK_BYTES } from '../protocol/constants';
import { getErrorCode, SidehopError } from '../protocol/errors';
import type { TransferItem } from '../transfer/itemList';
import { type BodyPiece, hasSourceChanged, type Upload } from './upload';

/** A file of this size is also checked before its first piece, so that it is not sent in vain. */
const EARLY_CHECK_BYTES = 16 * CHUNK_BYTES;

async function assertUnchanged(item: TransferItem, reader: SourceReader): Promise<void> {
  if (hasSourceChanged(item, await reader.getMetadata())) {
    throw new SidehopError('source_changed', `The size or modifiedAt of item ${item.id} changed`);
  }
}

/** The file is checked again before its last piece, so a changed file never arrives whole. */
async function* readOpenFile(reader: SourceReader, upload: Upload, getBuffer: () => Uint8Array) {
  const { item } = upload;
  let position = upload.offset;
  if (position === item.size) {
    yield [{ upload, position, bytes: new Uint8Array() }];
    return;
  }
  if (item.size >= EARLY_CHECK_BYTES) await assertUnchanged(item, reader);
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

/** Never throws: a failure is a last piece with its code. The caller closes the reader. */
export async function* readLargeFile(
  openedReader: Promise<SourceReader | null>,
  upload: Upload,
  getBuffer: () => Uint8Array,
): AsyncGenerator<BodyPiece[], void> {
  try {
    const reader = await openedReader;
    if (!reader)
      throw new SidehopError('source_unreadable', `Item ${upload.item.id} cannot be opened`);
    yield* readOpenFile(reader, upload, getBuffer);
  } catch (error) {
    const isChanged = getErrorCode(error) === 'source_changed';
    yield [{ upload, errorCode: isChanged ? 'source_changed' : 'source_unreadable' }];
  }
}
