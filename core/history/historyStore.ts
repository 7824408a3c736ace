import { z } from 'zod';

import type { Clock } from '../interfaces/clock';
import type { RecordStore } from '../persistence/recordStore';
import { Mutex } from '../support/async';
import { PageWriter } from './pageWriter';
import { createSearchKey, type SearchableFile, type SearchablePage } from './search';
import { FILE_CATEGORIES, type ReceivedFile } from './types';

const PAGE_KEY_PATTERN = /^history\.(\d{1,15})$/;
/** A page takes whole batches until it has this many records, so one batch is one write. */
const FULL_PAGE_RECORD_COUNT = 256;

const receivedFileSchema: z.ZodType<ReceivedFile> = z.object({
  id: z.string(),
  localUri: z.string(),
  name: z.string(),
  relativePath: z.string(),
  size: z.number().nonnegative(),
  category: z.enum(FILE_CATEGORIES),
  isText: z.boolean(),
  senderName: z.string(),
  senderFingerprint: z.string(),
  receivedAt: z.number(),
});
const pageSchema = z.array(receivedFileSchema);

interface HistoryPage {
  index: number;
  key: string;
  entries: HistoryEntry[];
}

interface HistoryEntry extends SearchableFile {
  page: HistoryPage;
}

function createPage(index: number): HistoryPage {
  return { index, key: `history.${index}`, entries: [] };
}

/** The received files in order of arrival, which a change of the system time cannot disturb. */
export class HistoryStore {
  private readonly entriesById = new Map<string, HistoryEntry>();
  private readonly entriesByUri = new Map<string, HistoryEntry>();
  private readonly loadMutex = new Mutex();
  private readonly pageWriter: PageWriter;
  private pages: HistoryPage[] = [];
  private unloadedPages = new Set<HistoryPage>();
  /** Each launch opens its own page, so recording never waits for stored pages to load. */
  private openPage: HistoryPage | null = null;

  constructor(
    private readonly recordStore: RecordStore,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {
    this.pageWriter = new PageWriter(recordStore);
  }

  /** Reads only the keys. Must finish before any other method is called. */
  async listPages(): Promise<void> {
    const keys = await this.recordStore.listKeys();
    const indexes = keys.flatMap((key) => PAGE_KEY_PATTERN.exec(key)?.[1] ?? []).map(Number);
    this.pages = indexes.sort((left, right) => left - right).map(createPage);
    this.unloadedPages = new Set(this.pages);
  }

  /**
   * Loads from the newest page back, and resolves with the pages oldest first. While some are
   * unloaded, it leaves out those older than the first one for which `isLastRequired` is true.
   * After a failed read, the next call continues.
   */
  async loadPages(
    isLastRequired?: (page: SearchablePage) => boolean,
  ): Promise<readonly SearchablePage[]> {
    for (const page of [...this.pages].reverse()) {
      if (this.unloadedPages.has(page)) await this.loadPage(page);
      if (this.unloadedPages.size === 0) break;
      if (isLastRequired?.(page)) return this.pages.slice(this.pages.indexOf(page));
    }
    return this.pages;
  }

  /** Leaves out unknown `fileIds`. */
  async getFiles(fileIds: string[]): Promise<ReceivedFile[]> {
    await this.loadPages(() => fileIds.every((fileId) => this.entriesById.has(fileId)));
    return this.findEntries(fileIds).map((entry) => entry.file);
  }

  appendFiles(files: ReceivedFile[]): Promise<void> {
    const page = this.getOpenPage();
    for (const file of files) this.addEntry(page, file);
    this.pageWriter.markDirty(page);
    this.onChange();
    return this.pageWriter.flush();
  }

  async removeFiles(fileIds: string[]): Promise<void> {
    // An unloaded page may hold an older record with the same URI, which must be dropped first.
    await this.loadPages();
    for (const entry of this.findEntries(fileIds)) this.removeEntry(entry);
    this.onChange();
    await this.pageWriter.flush();
  }

  /** Stops loading, and tries once more to store the pages whose write failed. */
  async close(): Promise<void> {
    this.unloadedPages.clear();
    await Promise.allSettled([this.loadMutex.runExclusive(() => this.pageWriter.flush())]);
  }

  private loadPage(page: HistoryPage): Promise<void> {
    return this.loadMutex.runExclusive(async () => {
      if (!this.unloadedPages.has(page)) return;
      const files = await this.recordStore.readRecord(page.key, pageSchema);
      for (const file of files ?? []) this.addEntry(page, file);
      this.unloadedPages.delete(page);
      if (this.unloadedPages.size === 0) this.onChange();
      await this.clock.yieldToEventLoop();
    });
  }

  private findEntries(fileIds: string[]): HistoryEntry[] {
    return fileIds.flatMap((fileId) => this.entriesById.get(fileId) ?? []);
  }

  private getOpenPage(): HistoryPage {
    if (!this.openPage || this.openPage.entries.length >= FULL_PAGE_RECORD_COUNT) {
      this.openPage = createPage((this.pages.at(-1)?.index ?? -1) + 1);
      this.pages.push(this.openPage);
    }
    return this.openPage;
  }

  /**
   * Two records share a URI when a file was deleted outside the app and a later one took its name.
   * The older record is dropped, because it would open and delete the later file.
   */
  private addEntry(page: HistoryPage, file: ReceivedFile): void {
    const otherEntry = this.entriesByUri.get(file.localUri);
    if (otherEntry && otherEntry.page.index > page.index) return this.pageWriter.markDirty(page);
    if (otherEntry) this.removeEntry(otherEntry);
    const entry = { file, searchKey: createSearchKey(file), page };
    page.entries.push(entry);
    this.entriesById.set(file.id, entry);
    this.entriesByUri.set(file.localUri, entry);
  }

  private removeEntry(entry: HistoryEntry): void {
    const { file, page } = entry;
    if (!this.entriesById.delete(file.id)) return;
    this.entriesByUri.delete(file.localUri);
    page.entries.splice(page.entries.indexOf(entry), 1);
    this.pageWriter.markDirty(page);
  }
}
