import { setImmediate } from 'node:timers/promises';

import type { Clock, Timer } from '@sidehop/core';

const START_TIME = Date.UTC(2026, 0, 15, 9, 41);
const DEFAULT_TIMEOUT_MS = 60_000;

interface PendingTimer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only when it is told to. */
export class ManualClock implements Clock {
  private elapsedMs = 0;
  private systemTimeOffsetMs = 0;
  private pendingYieldCount = 0;
  private readonly timers = new Set<PendingTimer>();

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getTime(): number {
    return START_TIME + this.systemTimeOffsetMs + this.elapsedMs;
  }

  getMonotonicTime(): number {
    return this.elapsedMs;
  }

  startTimer(delayMs: number, callback: () => void): Timer {
    const timer = { dueAt: this.elapsedMs + Math.max(delayMs, 0), callback };
    this.timers.add(timer);
    return { cancel: () => this.timers.delete(timer) };
  }

  async yieldToEventLoop(): Promise<void> {
    this.pendingYieldCount += 1;
    await setImmediate();
    this.pendingYieldCount -= 1;
  }

  /** Changes the date, as a user can in the system's settings. Timers are not affected. */
  shiftSystemTime(offsetMs: number): void {
    this.systemTimeOffsetMs += offsetMs;
  }

  /** Fires the timers that become due, in order, and lets promises settle around each. */
  async advance(durationMs: number): Promise<void> {
    await this.runTimers(durationMs, () => false);
  }

  /** Advances no further than needed. Rejects after `timeoutMs` on this clock. */
  async advanceUntil(isSatisfied: () => boolean, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<void> {
    await this.runTimers(timeoutMs, isSatisfied);
    if (!isSatisfied()) throw new Error(`The condition is still false after ${timeoutMs} ms.`);
  }

  /** Awaits a promise that may depend on this clock's timers. */
  async advanceUntilSettled<Result>(promise: Promise<Result>, timeoutMs?: number): Promise<Result> {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await this.advanceUntil(() => isSettled, timeoutMs);
    return promise;
  }

  private async runTimers(durationMs: number, shouldStop: () => boolean): Promise<void> {
    const endsAt = this.elapsedMs + durationMs;
    await this.settlePromises();
    while (!shouldStop()) {
      const timer = this.findNextTimer(endsAt);
      this.elapsedMs = Math.max(this.elapsedMs, timer?.dueAt ?? endsAt);
      if (!timer) return;
      this.timers.delete(timer);
      timer.callback();
      await this.settlePromises();
    }
  }

  private findNextTimer(endsAt: number): PendingTimer | undefined {
    const dueTimers = [...this.timers].filter((timer) => timer.dueAt <= endsAt);
    return dueTimers.sort((left, right) => left.dueAt - right.dueAt)[0];
  }

  /** The other stand-ins use only microtasks, which all run within one turn of the event loop. */
  private async settlePromises(): Promise<void> {
    do await setImmediate();
    while (this.pendingYieldCount > 0);
  }
}
