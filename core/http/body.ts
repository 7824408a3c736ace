import { SidehopError } from '../protocol/errors';
import { concatenateChunks, convertToText, countBytes } from '../support/bytes';

export interface BodyReader {
  hasUnreadBody(): boolean;
  readBodyChunks(): Promise<Uint8Array[]>;
}

export function assertBodySize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new SidehopError('request_too_large', `The body exceeds maxBytes (${maxBytes})`);
  }
}

/** `onProgress` receives the byte count so far, and may throw to refuse the rest. */
export async function readBodyText(
  reader: BodyReader,
  maxBytes: number,
  onProgress?: (byteCount: number) => void,
): Promise<string> {
  const pieces: Uint8Array[] = [];
  let byteCount = 0;
  while (reader.hasUnreadBody()) {
    const chunks = await reader.readBodyChunks();
    byteCount += countBytes(chunks);
    assertBodySize(byteCount, maxBytes);
    onProgress?.(byteCount);
    // The copy keeps a body of one-byte HTTP chunks from costing one object per byte.
    pieces.push(concatenateChunks(chunks));
  }
  return convertToText(concatenateChunks(pieces));
}

export async function discardBody(reader: BodyReader): Promise<void> {
  while (reader.hasUnreadBody()) await reader.readBodyChunks();
}
