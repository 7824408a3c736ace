import type { Clock, Timer } from '../interfaces/clock';

/**
 * Calls `onTimeout` when `timeoutMs` pass without a `restart`. A restart only moves the deadline,
 * because each real timer costs a native call on a phone.
 */
export class IdleTimer {
  private deadline = 0;
  private timer: Timer | null = null;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly timeoutMs: number,
    private readonly onTimeout: () => void,
  ) {
    this.restart();
  }

  restart(): void {
    if (this.isStopped) return;
    this.deadline = this.clock.getMonotonicTime() + this.timeoutMs;
    this.timer ??= this.scheduleCheck(this.timeoutMs);
  }

  /** Final: a later `restart` has no effect. */
  stop(): void {
    this.isStopped = true;
    this.timer?.cancel();
  }

  private scheduleCheck(delayMs: number): Timer {
    return this.clock.startTimer(delayMs, () => {
      const remainingMs = this.deadline - this.clock.getMonotonicTime();
      this.timer = remainingMs > 0 ? this.scheduleCheck(remainingMs) : null;
      if (remainingMs <= 0) this.onTimeout();
    });
  }
}
