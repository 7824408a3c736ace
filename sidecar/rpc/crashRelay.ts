import type { CrashReporter } from '@sidehop/core';

const MAX_QUEUED_ERROR_COUNT = 10;

type CrashListener = (error: unknown) => void;

/** Passes each error to the newest client, and queues errors while no client is connected. */
export class CrashRelay implements CrashReporter {
  private listeners: CrashListener[] = [];
  private readonly queuedErrors: unknown[] = [];

  reportError(error: unknown): void {
    const listener = this.listeners.at(-1);
    if (listener) listener(error);
    else if (this.queuedErrors.length < MAX_QUEUED_ERROR_COUNT) this.queuedErrors.push(error);
  }

  subscribe(listener: CrashListener): () => void {
    this.listeners.push(listener);
    for (const error of this.queuedErrors.splice(0)) listener(error);
    return () => {
      this.listeners = this.listeners.filter((other) => other !== listener);
    };
  }
}
