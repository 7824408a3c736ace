import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import {
  getTransferList,
  type TaskInput,
  type TaskName,
  type TaskOutput,
  type TaskRequest,
  type TaskResponse,
} from './messages';

const WORKER_COUNT = 2;
// V8 would otherwise grow each worker's young generation to 48 MiB during a transfer.
const MAX_YOUNG_GENERATION_MIB = 3;

interface PendingTask {
  resolve(output: unknown): void;
  reject(error: unknown): void;
}

/** A worker thread that keeps the process alive only while it has pending tasks. */
class FileWorker {
  readonly pendingTasks = new Map<number, PendingTask>();
  private nextTaskId = 0;
  private readonly thread = new Worker(join(import.meta.dirname, 'fileWorker.cjs'), {
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MIB },
  });

  constructor() {
    this.thread.on('message', (response: TaskResponse) => this.settleTask(response));
    this.thread.on('error', (error) => {
      workers.delete(this);
      for (const id of this.pendingTasks.keys()) this.settleTask({ id, error });
    });
    this.thread.unref();
  }

  runTask(name: TaskName, input: unknown): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const id = this.nextTaskId++;
      this.thread.postMessage({ id, name, input } satisfies TaskRequest, getTransferList(input));
      this.pendingTasks.set(id, { resolve, reject });
      this.thread.ref();
    });
  }

  private settleTask(response: TaskResponse): void {
    const task = this.pendingTasks.get(response.id);
    this.pendingTasks.delete(response.id);
    if (this.pendingTasks.size === 0) this.thread.unref();
    if ('error' in response) task?.reject(response.error);
    else task?.resolve(response.output);
  }
}

const workers = new Set<FileWorker>();

/** Runs a task on the least busy worker. All adapters of a process share the workers. */
export function runFileTask<Name extends TaskName>(
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskOutput<Name>> {
  while (workers.size < WORKER_COUNT) workers.add(new FileWorker());
  const worker = [...workers].reduce((left, right) =>
    right.pendingTasks.size < left.pendingTasks.size ? right : left,
  );
  return worker.runTask(name, input) as Promise<TaskOutput<Name>>;
}
