import type { Clock } from '../interfaces/clock';

// Node and Hermes both provide these globals; `core` compiles without the typings of either.
declare const performance: { now(): number };
declare function setTimeout(callback: () => void, delayMs: number): unknown;
declare function clearTimeout(timeout: unknown): void;

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  startTimer(delayMs, callback) {
    const timeout = setTimeout(callback, delayMs);
    return { cancel: () => clearTimeout(timeout) };
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
