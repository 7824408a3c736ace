import { parentPort } from 'node:worker_threads';

import { getTransferList, type TaskRequest, type TaskResponse } from './messages';
import { FILE_TASKS } from './tasks';

async function handleRequest({ id, name, input }: TaskRequest): Promise<void> {
  try {
    // `runFileTask` has checked the type of `input` against `name`.
    const output = await FILE_TASKS[name](input as never);
    parentPort?.postMessage({ id, output } satisfies TaskResponse, getTransferList(output));
  } catch (error) {
    parentPort?.postMessage({ id, error } satisfies TaskResponse);
  }
}

parentPort?.on('message', (request: TaskRequest) => void handleRequest(request));
