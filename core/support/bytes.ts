import { Buffer } from 'buffer';

type Encoding = 'utf8' | 'hex' | 'base64' | 'latin1';

/** A `Buffer` over the same memory, without a copy. */
export function viewAsBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length);
}

export function convertToText(bytes: Uint8Array, encoding: Encoding = 'utf8'): string {
  return viewAsBuffer(bytes).toString(encoding);
}

/** Returns a plain `Uint8Array`, because Expo's native functions reject a `Buffer`. */
export function convertToBytes(text: string, encoding: Encoding = 'utf8'): Uint8Array {
  const buffer = Buffer.from(text, encoding);
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

export function countUtf8Bytes(text: string): number {
  return Buffer.byteLength(text);
}

export function countBytes(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}

/** Always copies, into a plain `Uint8Array` that owns its whole `ArrayBuffer`. */
export function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Splits `chunks` into the first `byteCount` bytes and the rest, without a copy. */
export function splitChunks(
  chunks: readonly Uint8Array[],
  byteCount: number,
): [head: Uint8Array[], tail: Uint8Array[]] {
  const head: Uint8Array[] = [];
  const tail: Uint8Array[] = [];
  let remainingBytes = byteCount;
  for (const chunk of chunks) {
    if (remainingBytes >= chunk.length) head.push(chunk);
    else if (remainingBytes <= 0) tail.push(chunk);
    else {
      head.push(chunk.subarray(0, remainingBytes));
      tail.push(chunk.subarray(remainingBytes));
    }
    remainingBytes -= chunk.length;
  }
  return [head, tail];
}
