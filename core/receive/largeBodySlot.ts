import type { RequestConnection } from '../http/request';
import type { Clock } from '../interfaces/clock';
import { Refusal } from '../protocol/refusal';

const MIN_BYTES_PER_MS = 500;
const GRACE_PERIOD_MS = 1000;

interface Holder {
  connection: RequestConnection;
  acquiredAt: number;
  initialByteCount: number;
  byteCount: number;
}

/** Lets one connection at a time read a large body. A slow holder loses the slot to the next. */
export class LargeBodySlot {
  private holder: Holder | null = null;

  constructor(private readonly clock: Pick<Clock, 'getMonotonicTime'>) {}

  /** Call with each new `byteCount`. Throws `busy` if another connection has the slot. */
  acquireSlot(connection: RequestConnection, byteCount: number): void {
    const time = this.clock.getMonotonicTime();
    if (this.holder && this.holder.connection !== connection) this.evictHolder(this.holder, time);
    this.holder ??= { connection, acquiredAt: time, initialByteCount: byteCount, byteCount };
    this.holder.byteCount = byteCount;
  }

  releaseSlot(connection: RequestConnection): void {
    if (this.holder?.connection === connection) this.holder = null;
  }

  private evictHolder(holder: Holder, time: number): void {
    const expectedBytes = (time - holder.acquiredAt - GRACE_PERIOD_MS) * MIN_BYTES_PER_MS;
    if (holder.byteCount - holder.initialByteCount >= expectedBytes) throw new Refusal('busy');
    holder.connection.close();
    this.holder = null;
  }
}
