import { MIB } from '../protocol/constants';
import { Condition } from '../support/async';

const MAX_BACKLOG_BYTES = 8 * MIB;

/** Counts the work that waits for the disk, so that the network cannot outrun it. */
export class DiskBacklog {
  private byteCount = 0;
  private taskCount = 0;
  private readonly condition = new Condition();

  /** Counts `byteCount` bytes against the limit until `task` settles, and returns `task`. */
  trackTask<Result>(task: Promise<Result>, byteCount = 0): Promise<Result> {
    this.byteCount += byteCount;
    this.taskCount += 1;
    const releaseTask = () => {
      this.byteCount -= byteCount;
      this.taskCount -= 1;
      this.condition.notifyAll();
    };
    task.then(releaseTask, releaseTask);
    return task;
  }

  isFull(): boolean {
    return this.byteCount >= MAX_BACKLOG_BYTES;
  }

  isEmpty(): boolean {
    return this.taskCount === 0;
  }

  waitForCapacity(): Promise<void> {
    return this.condition.waitUntil(() => !this.isFull());
  }

  waitUntilEmpty(): Promise<void> {
    return this.condition.waitUntil(() => this.isEmpty());
  }
}
