import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { KeyValueStore } from '@sidehop/core';

import { hasSystemCode } from './systemErrors';
import { runFileTask } from './worker/pool';

// The prefix keeps keys such as `con` and `..` from being special names.
const FILE_NAME_PATTERN = /^record-(.+)\.json$/;

/** Stores each value in its own file, which only the current user can read. */
export function createFileKeyValueStore(directory: string): KeyValueStore {
  const lastOperationByKey = new Map<string, Promise<unknown>>();

  async function runInOrder<Result>(key: string, operation: (path: string) => Promise<Result>) {
    const startOperation = () => operation(join(directory, `record-${key}.json`));
    const result = Promise.resolve(lastOperationByKey.get(key)).then(
      startOperation,
      startOperation,
    );
    lastOperationByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (lastOperationByKey.get(key) === result) lastOperationByKey.delete(key);
    }
  }

  return {
    getItem: (key) => runInOrder(key, (path) => readFile(path, 'utf8').catch(ignoreMissingFile)),
    setItem: (key, text) => runInOrder(key, (path) => runFileTask('replaceFile', { path, text })),
    deleteItem: (key) => runInOrder(key, (path) => rm(path, { force: true })),
    async listKeys() {
      const fileNames = (await readdir(directory).catch(ignoreMissingFile)) ?? [];
      return fileNames.flatMap((fileName) => FILE_NAME_PATTERN.exec(fileName)?.[1] ?? []);
    },
  };
}

function ignoreMissingFile(error: unknown): null {
  if (hasSystemCode(error, 'ENOENT')) return null;
  throw error;
}
