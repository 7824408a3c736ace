import { createHash } from 'node:crypto';

/** A prime, so that bytes that are misplaced by whole chunks differ from the pattern. */
const PATTERN_BYTES = 1_000_003;
const PATTERN = createHash('shake128', { outputLength: PATTERN_BYTES }).digest();

function* iteratePattern(start: number, end: number): Generator<Uint8Array> {
  for (let offset = start; offset < end;) {
    const index = offset % PATTERN_BYTES;
    const chunk = PATTERN.subarray(index, index + Math.min(end - offset, PATTERN_BYTES));
    yield chunk;
    offset += chunk.length;
  }
}

function matchesPattern(bytes: Uint8Array, offset: number): boolean {
  let index = 0;
  for (const chunk of iteratePattern(offset, offset + bytes.length)) {
    if (Buffer.compare(chunk, bytes.subarray(index, index + chunk.length)) !== 0) return false;
    index += chunk.length;
  }
  return true;
}

/**
 * A file's bytes: a prefix of a fixed pseudorandom pattern, then literal chunks. The prefix is
 * stored as its length, so a synthetic file and each intact copy of it take no memory.
 */
export class FileData {
  private patternByteCount = 0;
  private readonly literalChunks: Uint8Array[] = [];
  size = 0;

  static createSynthetic(size: number): FileData {
    const data = new FileData();
    data.patternByteCount = data.size = size;
    return data;
  }

  static createFrom(content: string | Uint8Array): FileData {
    const data = new FileData();
    data.append(typeof content === 'string' ? Buffer.from(content) : content);
    return data;
  }

  append(bytes: Uint8Array): void {
    if (this.literalChunks.length === 0 && matchesPattern(bytes, this.size)) {
      this.patternByteCount += bytes.length;
    } else {
      this.literalChunks.push(new Uint8Array(bytes));
    }
    this.size += bytes.length;
  }

  /** Fills `buffer` from `offset`, and returns the filled part. */
  read(offset: number, buffer: Uint8Array): Uint8Array {
    let byteCount = 0;
    for (const chunk of this.iterateChunks(offset)) {
      const part = chunk.subarray(0, buffer.length - byteCount);
      buffer.set(part, byteCount);
      byteCount += part.length;
      if (byteCount === buffer.length) break;
    }
    return buffer.subarray(0, byteCount);
  }

  readPrefix(maxBytes: number): Uint8Array {
    return this.read(0, new Uint8Array(Math.min(maxBytes, this.size)));
  }

  computeSha256(): string {
    const hash = createHash('sha256');
    for (const chunk of this.iterateChunks(0)) hash.update(chunk);
    return hash.digest('hex');
  }

  private *iterateChunks(offset: number): Generator<Uint8Array> {
    yield* iteratePattern(offset, this.patternByteCount);
    let chunkOffset = this.patternByteCount;
    for (const chunk of this.literalChunks) {
      yield chunk.subarray(Math.max(offset - chunkOffset, 0));
      chunkOffset += chunk.length;
    }
  }
}
