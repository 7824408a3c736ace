import type { RequestConnection } from '../http/request';
import type { Clock } from '../interfaces/clock';
import { Refusal } from '../protocol/refusal';

const MIN_BYTES_PER_MS = 500;
const GRACE_PERIOD_MS = 1000;

interface Holder {
  connection: RequestConnection;
  byteCount: number;
  /** Each byte extends this deadline, to at most `GRACE_PERIOD_MS` from now. */
  evictableAt: number;
}

/** Lets one connection at a time read a large body. A slow holder loses the slot to the next. */
export class LargeBodySlot {
  private holder: Holder | null = null;

  constructor(private readonly clock: Pick<Clock, 'getMonotonicTime'>) {}

  /** Call with each new `byteCount`. Throws `busy` if another connection has the slot. */
  acquireSlot(connection: RequestConnection, byteCount: number): void {
    const time = this.clock.getMonotonicTime();
    if (this.holder && this.holder.connection !== connection) this.evictHolder(this.holder, time);
    const graceEndsAt = time + GRACE_PERIOD_MS;
    const holder = this.holder ?? { byteCount, evictableAt: graceEndsAt };
    const extensionMs = (byteCount - holder.byteCount) / MIN_BYTES_PER_MS;
    const evictableAt = Math.min(holder.evictableAt + extensionMs, graceEndsAt);
    this.holder = { connection, byteCount, evictableAt };
  }

  /** The body is complete, so its connection cannot be evicted during validation. */
  preventEviction(connection: RequestConnection): void {
    if (this.holder?.connection === connection) this.holder.evictableAt = Infinity;
  }

  releaseSlot(connection: RequestConnection): void {
    if (this.holder?.connection === connection) this.holder = null;
  }

  private evictHolder(holder: Holder, time: number): void {
    if (time <= holder.evictableAt) throw new Refusal('busy');
    holder.connection.close();
    this.holder = null;
  }
}
