import type { Connection } from '../interfaces/transport';
import { Condition } from '../support/async';
import { splitChunks } from '../support/bytes';

const MAX_WRITE_BYTES = 256 * 1024;

/** Writes responses in the order of their requests, whatever order they become ready in. */
export class ResponseQueue {
  private readonly slots: { chunks: Uint8Array[] | null }[] = [];
  private readonly condition = new Condition();
  private isWriting = false;

  constructor(
    private readonly connection: Connection,
    private readonly onWrite: () => void,
  ) {}

  /** Reserves the next position, and returns the function that fills it. */
  reserveSlot(): (chunks: Uint8Array[]) => void {
    const slot: { chunks: Uint8Array[] | null } = { chunks: null };
    this.slots.push(slot);
    return (chunks) => {
      slot.chunks = chunks;
      if (!this.isWriting) void this.writeReadySlots();
    };
  }

  /** Resolves once `chunks` and every earlier response are written. */
  writeResponse(chunks: Uint8Array[]): Promise<void> {
    this.reserveSlot()(chunks);
    return this.waitForPendingCount(0);
  }

  waitForPendingCount(maxCount: number): Promise<void> {
    return this.condition.waitUntil(() => this.slots.length <= maxCount);
  }

  /** True if the next response waits for this device, and not for the client to read. */
  isWaitingForHandler(): boolean {
    return this.slots[0]?.chunks === null;
  }

  private async writeReadySlots(): Promise<void> {
    this.isWriting = true;
    while (this.slots[0]?.chunks) {
      const firstEmptyIndex = this.slots.findIndex((slot) => slot.chunks === null);
      const readyCount = firstEmptyIndex === -1 ? this.slots.length : firstEmptyIndex;
      const chunks = this.slots.slice(0, readyCount).flatMap((slot) => slot.chunks ?? []);
      await this.writeChunks(chunks).catch(() => this.connection.close());
      this.slots.splice(0, readyCount);
      this.condition.notifyAll();
    }
    this.isWriting = false;
  }

  /** TLS copies each write, so a long response to a client that does not read goes in pieces. */
  private async writeChunks(chunks: Uint8Array[]): Promise<void> {
    const [head, tail] = splitChunks(chunks, MAX_WRITE_BYTES);
    await this.connection.write(head);
    this.onWrite();
    if (tail.length > 0) await this.writeChunks(tail);
  }
}
