import type { EngineContext } from '../engine/context';
import { getFileCategory } from '../history/category';
import { MAX_ENTRY_COUNT, MAX_TEXT_BYTES } from '../protocol/constants';
import { getErrorCode, SidehopError } from '../protocol/errors';
import { convertToBytes } from '../support/bytes';
import { type Page, type PageRange, slicePage } from '../support/page';
import { createUuid } from '../support/uuid';
import { createStatePublisher, type StatePublisher } from '../transfer/statePublisher';
import { convertListing, createRelativePath, type Payload } from './payload';
import type { SourceLeases } from './sourceLeases';
import type { PickedSource, SelectionEntry, SelectionState } from './types';

interface Entry extends Payload {
  row: SelectionEntry;
}

/** What the user has picked in File Select. */
export class Selection {
  private readonly entries = new Map<string, Entry>();
  private readonly publisher: StatePublisher;
  private revision = 0;

  constructor(
    private readonly context: EngineContext,
    private readonly leases: SourceLeases,
  ) {
    this.publisher = createStatePublisher(context.store, 'selection', () => this.getState());
  }

  async addSources(sources: PickedSource[]): Promise<void> {
    const knownUris = new Set([...this.entries.values()].flatMap((entry) => entry.pickedUris));
    const newEntries: [PickedSource, Entry][] = [];
    for (const source of sources) {
      if (knownUris.has(source.uri)) continue;
      knownUris.add(source.uri);
      newEntries.push([source, this.addEntry(source.kind, source.name, [source.uri])]);
    }
    this.publisher.publishState();
    for (const [source, entry] of newEntries) {
      if (this.entries.has(entry.row.id)) await this.measureEntry(entry, source);
    }
  }

  addText(name: string, text: string): void {
    const bytes = convertToBytes(text);
    if (bytes.length > MAX_TEXT_BYTES) {
      throw new SidehopError('request_too_large', `text exceeds ${MAX_TEXT_BYTES} bytes`);
    }
    const relativePath = createRelativePath([name]);
    const files = [{ relativePath, source: bytes, size: bytes.length, modifiedAt: null }];
    this.completeEntry(this.addEntry('text', name, []), { files, directories: [] });
  }

  getEntries(range: PageRange): Page<SelectionEntry> {
    return slicePage([...this.entries.values()], range, (entry) => entry.row);
  }

  removeEntries(entryIds = [...this.entries.keys()]): Promise<void> {
    const pickedUris = entryIds.flatMap((id) => this.entries.get(id)?.pickedUris ?? []);
    for (const id of entryIds) this.entries.delete(id);
    this.recordChange();
    return this.leases.releaseSources(pickedUris);
  }

  /** Throws unless the selection can be sent. */
  getPayload(): Payload {
    const { measuringCount, fileCount, emptyDirectoryCount, isOverLimit } = this.getState();
    if (measuringCount > 0 || fileCount + emptyDirectoryCount === 0) {
      throw new SidehopError('invalid_state', 'The selection is empty or still being measured');
    }
    if (isOverLimit) {
      throw new SidehopError(
        'request_too_large',
        `The selection exceeds ${MAX_ENTRY_COUNT} entries`,
      );
    }
    const entries = [...this.entries.values()];
    return {
      files: entries.flatMap((entry) => entry.files),
      directories: entries.flatMap((entry) => entry.directories),
      pickedUris: entries.flatMap((entry) => entry.pickedUris),
    };
  }

  private getState(): SelectionState {
    const entries = [...this.entries.values()];
    const sumValues = (getValue: (entry: Entry) => number) =>
      entries.reduce((sum, entry) => sum + getValue(entry), 0);
    const fileCount = sumValues(({ files }) => files.length);
    const emptyDirectoryCount = sumValues(({ directories }) => directories.length);
    return {
      entryCount: entries.length,
      measuringCount: entries.filter(({ row }) => row.status === 'measuring').length,
      fileCount,
      emptyDirectoryCount,
      totalBytes: sumValues(({ row }) => row.totalBytes),
      linkCount: sumValues(({ row }) => row.linkCount),
      unreadableCount: sumValues(({ row }) => row.unreadableCount),
      isOverLimit: fileCount + emptyDirectoryCount > MAX_ENTRY_COUNT,
      revision: this.revision,
    };
  }

  private addEntry(kind: SelectionEntry['kind'], name: string, pickedUris: string[]): Entry {
    const row: SelectionEntry = {
      id: createUuid(this.context.adapters.cryptoProvider),
      kind,
      name,
      category: kind === 'directory' ? 'other' : getFileCategory(name),
      status: 'measuring',
      errorCode: null,
      fileCount: 0,
      totalBytes: 0,
      linkCount: 0,
      unreadableCount: 0,
    };
    const entry = { row, files: [], directories: [], pickedUris };
    this.leases.acquireSources(pickedUris);
    this.entries.set(row.id, entry);
    this.recordChange();
    return entry;
  }

  private async measureEntry(entry: Entry, { uri, name }: PickedSource): Promise<void> {
    try {
      const listing = await this.context.adapters.fileSource.listSource(uri);
      const { files, directories } = convertListing(listing, name);
      const listedCount = listing.files.length + listing.emptyDirectories.length;
      this.updateRow(entry, {
        kind: listing.kind,
        linkCount: listing.linkCount,
        unreadableCount: listing.unreadableCount + listedCount - files.length - directories.length,
      });
      this.completeEntry(entry, { files, directories });
    } catch (error) {
      if (!(error instanceof SidehopError)) this.context.reportError(error);
      this.updateRow(entry, {
        status: 'failed',
        errorCode: getErrorCode(error, 'source_unreadable'),
      });
    }
  }

  private completeEntry(entry: Entry, { files, directories }: Omit<Payload, 'pickedUris'>): void {
    entry.files = files;
    entry.directories = directories;
    const totalBytes = files.reduce((byteCount, file) => byteCount + file.size, 0);
    this.updateRow(entry, { status: 'ready', fileCount: files.length, totalBytes });
  }

  private updateRow(entry: Entry, changes: Partial<SelectionEntry>): void {
    entry.row = { ...entry.row, ...changes };
    this.recordChange();
  }

  private recordChange(): void {
    this.revision += 1;
    this.publisher.schedulePublish();
  }
}
