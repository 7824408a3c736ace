import type { z } from 'zod';

import { Mutex } from '../support/async';
import type { RecordStore } from './recordStore';

interface StoredValueOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  onChange?: (value: Value) => void;
}

/** One small record, cached in memory. */
export class StoredValue<Value> {
  private readonly mutex = new Mutex();
  private value: Value;

  constructor(
    private readonly recordStore: RecordStore,
    private readonly options: StoredValueOptions<Value>,
  ) {
    this.value = options.defaultValue;
  }

  async loadValue(): Promise<Value> {
    const { key, schema, defaultValue } = this.options;
    this.publishValue((await this.recordStore.readRecord(key, schema)) ?? defaultValue);
    return this.value;
  }

  /** Updates apply in order. The value changes only after the write has succeeded. */
  updateValue(computeValue: (currentValue: Value) => Value): Promise<void> {
    return this.recordStore.runWrite(() =>
      this.mutex.runExclusive(async () => {
        // Validation here keeps one bad field from quarantining the whole record at the next launch.
        const value = this.options.schema.parse(computeValue(this.value));
        await this.recordStore.writeRecord(this.options.key, value);
        this.publishValue(value);
      }),
    );
  }

  private publishValue(value: Value): void {
    this.value = value;
    this.options.onChange?.(value);
  }
}
