import type { CrashReporter } from '@sidehop/core';

export class FakeCrashReporter implements CrashReporter {
  private readonly errors: unknown[] = [];

  reportError(error: unknown): void {
    this.errors.push(error);
  }

  /** Returns the reported errors, and forgets them. */
  takeErrors(): unknown[] {
    return this.errors.splice(0);
  }
}
