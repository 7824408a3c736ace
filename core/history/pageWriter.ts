import type { RecordStore } from '../persistence/recordStore';
import { Mutex } from '../support/async';
import { runConcurrently } from '../support/runConcurrently';
import type { ReceivedFile } from './types';

const WRITE_CONCURRENCY = 4;

interface WritablePage {
  key: string;
  entries: { file: ReceivedFile }[];
}

/** A group commit: the `flush` calls that arrive during one write share the next. */
export class PageWriter {
  private readonly dirtyPages = new Set<WritablePage>();
  private readonly mutex = new Mutex();
  private queuedFlush: Promise<void> | null = null;

  constructor(private readonly recordStore: RecordStore) {}

  markDirty(page: WritablePage): void {
    this.dirtyPages.add(page);
  }

  /** A page whose write fails stays dirty, so the next call writes it again. */
  flush(): Promise<void> {
    this.queuedFlush ??= this.mutex.runExclusive(async () => {
      this.queuedFlush = null;
      const pages = [...this.dirtyPages];
      await runConcurrently(pages, WRITE_CONCURRENCY, (page) => this.writePage(page));
    });
    return this.queuedFlush;
  }

  private async writePage(page: WritablePage): Promise<void> {
    const files = page.entries.map((entry) => entry.file);
    this.dirtyPages.delete(page);
    try {
      if (files.length === 0) await this.recordStore.deleteRecord(page.key);
      else await this.recordStore.writeRecord(page.key, files);
    } catch (error) {
      this.markDirty(page);
      throw error;
    }
  }
}
