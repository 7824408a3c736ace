import { Condition } from './async';

/** Turns a socket's `data` and `close` events into `Connection.read`. */
export class ReadQueue {
  private chunks: Uint8Array[] = [];
  private hasEnded = false;
  private readonly condition = new Condition();
  /** The bytes that `read` has not returned yet. */
  byteCount = 0;

  push(chunk: Uint8Array): void {
    if (this.hasEnded) return;
    this.chunks.push(chunk);
    this.byteCount += chunk.length;
    this.condition.notifyAll();
  }

  /** `read` returns the queued chunks, then `null`. */
  end(): void {
    this.hasEnded = true;
    this.condition.notifyAll();
  }

  /** Like `end`, and drops the queued chunks. */
  discard(): void {
    this.takeChunks();
    this.end();
  }

  async read(): Promise<Uint8Array[] | null> {
    await this.condition.waitUntil(() => this.chunks.length > 0 || this.hasEnded);
    return this.chunks.length > 0 ? this.takeChunks() : null;
  }

  private takeChunks(): Uint8Array[] {
    const { chunks } = this;
    this.chunks = [];
    this.byteCount = 0;
    return chunks;
  }
}
