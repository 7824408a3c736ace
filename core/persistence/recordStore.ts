import { z } from 'zod';

import type { EngineAdapters } from '../interfaces/engineAdapters';
import type { KeyValueStore } from '../interfaces/stores';
import { SidehopError } from '../protocol/errors';
import { convertToBytes, convertToText } from '../support/bytes';
import { tryParseJson } from '../support/tryParseJson';

const SCHEMA_VERSION = 1;
const QUARANTINE_HASH_LENGTH = 16;

const envelopeSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), data: z.unknown() });

/** Versioned, validated JSON records. Every failure rejects with `persistence_failed`. */
export class RecordStore {
  private readonly pendingWrites = new Set<Promise<void>>();
  private isClosed = false;

  constructor(
    private readonly adapters: Pick<EngineAdapters, 'keyValueStore' | 'cryptoProvider'>,
  ) {}

  listKeys(): Promise<string[]> {
    return this.callStore('listKeys', (store) => store.listKeys());
  }

  /** Resolves with `null` if the record is absent, or was unreadable and is now quarantined. */
  async readRecord<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    const text = await this.callStore(`getItem(${key})`, (store) => store.getItem(key));
    if (text === null) return null;
    const result = schema.safeParse(tryParseJson(envelopeSchema, text)?.data);
    if (result.success) return result.data;
    await this.quarantineRecord(key, text);
    return null;
  }

  writeRecord(key: string, data: unknown): Promise<void> {
    return this.writeText(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, data }));
  }

  deleteRecord(key: string): Promise<void> {
    return this.runWrite(() =>
      this.callStore(`deleteItem(${key})`, (store) => store.deleteItem(key)),
    );
  }

  /** Runs `write` unless the store is closed, and makes `close` wait for it. */
  async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new SidehopError('persistence_failed', 'RecordStore is closed');
    const pendingWrite = write();
    this.pendingWrites.add(pendingWrite);
    await pendingWrite.finally(() => this.pendingWrites.delete(pendingWrite));
  }

  async close(): Promise<void> {
    while (this.pendingWrites.size > 0) await Promise.allSettled([...this.pendingWrites]);
    this.isClosed = true;
  }

  /** The key holds a hash of `text`, so it can replace only an identical quarantined record. */
  private async quarantineRecord(key: string, text: string): Promise<void> {
    const digest = this.adapters.cryptoProvider.computeSha256(convertToBytes(text));
    const hash = convertToText(digest, 'hex').slice(0, QUARANTINE_HASH_LENGTH);
    await this.writeText(`quarantine.${key}.${hash}`, text);
    await this.deleteRecord(key);
  }

  private writeText(key: string, text: string): Promise<void> {
    return this.runWrite(() =>
      this.callStore(`setItem(${key})`, (store) => store.setItem(key, text)),
    );
  }

  private async callStore<Result>(
    description: string,
    call: (store: KeyValueStore) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await call(this.adapters.keyValueStore);
    } catch (cause) {
      throw new SidehopError('persistence_failed', `KeyValueStore.${description} failed`, {
        cause,
      });
    }
  }
}
