import type { FileContent, FileSource } from '../interfaces/fileSource';
import { type BodyPiece, hasSourceChanged, type Upload } from './upload';

function createWholePiece(upload: Upload, content: FileContent | null | undefined): BodyPiece {
  const { item, offset } = upload;
  if (!content) return { upload, errorCode: 'source_unreadable' };
  if (content.bytes.length !== item.size || hasSourceChanged(item, content.metadata)) {
    return { upload, errorCode: 'source_changed' };
  }
  return { upload, position: offset, bytes: content.bytes.subarray(offset) };
}

/** Reads whole files in one native call. Never rejects: a failure is a piece with its code. */
export async function readSmallFiles(
  fileSource: FileSource,
  uploads: Upload[],
): Promise<BodyPiece[]> {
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
