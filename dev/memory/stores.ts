import type { KeyValueStore, SecretStore } from '@sidehop/core';

import { runAsync } from './runAsync';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  /** Makes `setItem` and `deleteItem` reject. */
  isReadOnly = false;

  getItem(key: string): Promise<string | null> {
    return runAsync(() => this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.applyChange(() => this.items.set(key, value));
  }

  deleteItem(key: string): Promise<void> {
    return this.applyChange(() => this.items.delete(key));
  }

  listKeys(): Promise<string[]> {
    return runAsync(() => [...this.items.keys()]);
  }

  private async applyChange(change: () => void): Promise<void> {
    if (this.isReadOnly) throw new Error('The key-value store is read-only.');
    await runAsync(change);
  }
}

export class MemorySecretStore implements SecretStore {
  privateKeyPem: string | null = null;
  /** Makes both methods reject. */
  isLocked = false;

  getPrivateKey(): Promise<string | null> {
    return this.runUnlocked(() => this.privateKeyPem);
  }

  async setPrivateKey(privateKeyPem: string): Promise<void> {
    await this.runUnlocked(() => (this.privateKeyPem = privateKeyPem));
  }

  private async runUnlocked<Result>(operation: () => Result): Promise<Result> {
    if (this.isLocked) throw new Error('The secret store is locked.');
    return runAsync(operation);
  }
}
