/** Interrupts the waits of a task that has many steps. */
export class AbortScope {
  private error: Error | null = null;
  private readonly rejecters = new Set<(error: Error) => void>();

  /** The first error wins. */
  abort(error: Error): void {
    this.error ??= error;
    for (const reject of this.rejecters) reject(this.error);
  }

  throwIfAborted(): void {
    if (this.error) throw this.error;
  }

  /** Settles like `task`, or rejects as soon as the scope is aborted. */
  waitFor<Result>(task: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.error) reject(this.error);
      this.rejecters.add(reject);
      void task.then(resolve, reject).then(() => this.rejecters.delete(reject));
    });
  }
}
