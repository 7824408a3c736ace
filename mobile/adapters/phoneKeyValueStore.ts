import type { KeyValueStore } from '@sidehop/core';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { sidehopNative } from '../modules/sidehop-native';

export function createPhoneKeyValueStore(): KeyValueStore {
  const storage = createMMKV({
    id: 'sidehop',
    // iOS excludes this directory from backups. Android excludes the whole app.
    path: Platform.OS === 'ios' ? sidehopNative.ensurePrivateDirectory('Records') : undefined,
    // By default one checksum error discards every record.
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getItem: (key) => runAsPromise(() => storage.getString(key) ?? null),
    setItem: (key, value) => runAsPromise(() => storage.set(key, value)),
    deleteItem: (key) => runAsPromise(() => void storage.remove(key)),
    listKeys: () => runAsPromise(() => storage.getAllKeys()),
  };
}

/** Turns an exception of the synchronous `operation` into a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
