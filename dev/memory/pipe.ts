import { Condition, concatenateChunks, MIB, ReadQueue, SidehopError } from '@sidehop/core';

const SEND_BUFFER_BYTES = MIB / 4;
const RECEIVE_WINDOW_BYTES = 2 * MIB;
const MAX_SEGMENT_BYTES = MIB / 16;

/** The network between the two ends of a pipe. */
export interface Route {
  isOpen(): boolean;
  /** Carries a non-empty prefix of `bytes`, usually by calling `deliver`, and returns its length. */
  forwardBytes(bytes: Uint8Array, deliver: (segment: Uint8Array) => void): number;
}

/** One direction of a connection, with TCP's send buffer and receive window. */
export class Pipe {
  private readonly route: Route;
  private readonly readQueue = new ReadQueue();
  private readonly writeCondition = new Condition();
  private readonly unsentChunks: Uint8Array[] = [];
  private unsentByteCount = 0;
  private isWriterClosed = false;
  private isReaderClosed = false;
  private isReset = false;

  constructor(route: Route) {
    this.route = route;
  }

  async read(): Promise<Uint8Array[] | null> {
    const chunks = await this.readQueue.read();
    this.transmit();
    return chunks;
  }

  async write(chunks: Uint8Array[]): Promise<void> {
    const isAccepted = () => this.unsentByteCount <= SEND_BUFFER_BYTES;
    if (!this.isWriterClosed) {
      this.enqueue(concatenateChunks(chunks));
      await this.writeCondition.waitUntil(() => isAccepted() || this.isWriterClosed);
      if (isAccepted()) return;
    }
    throw new SidehopError('connection_lost', 'The connection closed before the write finished.');
  }

  enqueue(bytes: Uint8Array): void {
    if (bytes.length > 0) this.unsentChunks.push(bytes);
    this.unsentByteCount += bytes.length;
    this.transmit();
  }

  closeWriter(): void {
    this.isWriterClosed = true;
    this.transmit();
  }

  closeReader(): void {
    this.isReaderClosed = true;
    this.readQueue.discard();
    this.transmit();
  }

  /** Both ends learn of the failure at once, and unsent bytes are lost. */
  reset(): void {
    this.isReset = this.isWriterClosed = true;
    this.readQueue.end();
    this.writeCondition.notifyAll();
  }

  /** Moves whatever the route and the window allow: bytes, and news of a closed end. */
  transmit(): void {
    if (this.route.isOpen() && this.isReaderClosed) this.reset();
    while (this.canSendSegment()) this.sendSegment();
    const hasEnded = this.isWriterClosed && this.unsentByteCount === 0;
    if (this.route.isOpen() && hasEnded) this.readQueue.end();
    this.writeCondition.notifyAll();
  }

  private canSendSegment(): boolean {
    const hasWindow = this.readQueue.byteCount < RECEIVE_WINDOW_BYTES;
    return this.unsentChunks.length > 0 && hasWindow && !this.isReset && this.route.isOpen();
  }

  private sendSegment(): void {
    const chunk = this.unsentChunks.shift();
    if (!chunk) return;
    const byteCount = this.route.forwardBytes(chunk.subarray(0, MAX_SEGMENT_BYTES), (segment) =>
      this.readQueue.push(segment),
    );
    this.unsentByteCount -= byteCount;
    if (byteCount < chunk.length) this.unsentChunks.unshift(chunk.subarray(byteCount));
  }
}
