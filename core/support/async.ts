import type { Clock } from '../interfaces/clock';

export function waitForDuration(clock: Clock, durationMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(durationMs, resolve));
}

/** A condition variable: lets tasks wait until another task has changed shared state. */
export class Condition {
  private waiters: (() => void)[] = [];

  async waitUntil(isSatisfied: () => boolean): Promise<void> {
    while (!isSatisfied()) await new Promise<void>((resolve) => this.waiters.push(resolve));
  }

  notifyAll(): void {
    if (this.waiters.length === 0) return;
    for (const resolve of this.waiters.splice(0)) resolve();
  }
}

/** Runs tasks one at a time, in the order of the calls. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
