export interface Timer {
  cancel(): void;
}

export interface Clock {
  /** Epoch milliseconds, for dates that are stored or shown. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin, for durations. Changing the system time has no effect. */
  getMonotonicTime(): number;
  /** Calls `callback` once, after `delayMs`. */
  startTimer(delayMs: number, callback: () => void): Timer;
  /** Resolves after pending input and rendering have had a turn. Injected clocks do not delay it. */
  yieldToEventLoop(): Promise<void>;
}
