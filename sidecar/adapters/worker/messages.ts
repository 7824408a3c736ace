import type { FILE_TASKS } from './tasks';

type FileTasks = typeof FILE_TASKS;
export type TaskName = keyof FileTasks;
export type TaskInput<Name extends TaskName> = Parameters<FileTasks[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<FileTasks[Name]>>;

export interface TaskRequest {
  id: number;
  name: TaskName;
  input: unknown;
}

export type TaskResponse = { id: number; output: unknown } | { id: number; error: unknown };

/** The `buffer` field of a task's input or output moves between threads without a copy. */
export function getTransferList(value: unknown): ArrayBuffer[] {
  const buffer = (value as { buffer?: ArrayBuffer } | undefined)?.buffer;
  return buffer ? [buffer] : [];
}
