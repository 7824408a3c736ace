import { type Page, type PageRange, slicePage } from '../support/page';
import {
  collectSubtree,
  type DirectoryContents,
  type DirectoryGroup,
  groupByDirectory,
} from './directoryGroups';
import { listDoneEntries } from './doneEntries';
import type { ItemList, TransferItem } from './itemList';
import {
  createDirectoryRow,
  createFileRow,
  DIRECTORY_KEY_PREFIX,
  FILE_KEY_PREFIX,
} from './rowFactories';
import type { DirectoryRow, TransferRow, TransferView } from './types';

type ViewEntry = TransferItem | DirectoryGroup | DirectoryRow;

/** Answers pages of a session's lists. Each list is built when its membership has changed. */
export class TransferRows {
  private groups: DirectoryGroup[] | null = null;
  private readonly cachedViews = new Map<TransferView, { version: number; entries: ViewEntry[] }>();

  constructor(private readonly itemList: ItemList) {}

  getPage(view: TransferView, range: PageRange): Page<TransferRow> {
    const version = this.getMembershipVersion(view);
    let cachedView = this.cachedViews.get(view);
    if (cachedView?.version !== version) {
      cachedView = { version, entries: this.listEntries(view) };
      this.cachedViews.set(view, cachedView);
    }
    return slicePage(cachedView.entries, range, (entry) => this.createRow(entry));
  }

  /** Everything that the row with `rowKey` stands for, or `null` for an unknown key. */
  findContents(rowKey: string): DirectoryContents | null {
    if (rowKey.startsWith(FILE_KEY_PREFIX)) {
      const item = this.itemList.items[Number(rowKey.slice(FILE_KEY_PREFIX.length))];
      return item ? { items: [item], emptyDirectories: [] } : null;
    }
    const path = rowKey.slice(DIRECTORY_KEY_PREFIX.length);
    const group = this.getGroups().find((candidate) => candidate.path === path);
    return group && path !== '' ? collectSubtree(this.getGroups(), group) : null;
  }

  private getGroups(): DirectoryGroup[] {
    return (this.groups ??= groupByDirectory(this.itemList));
  }

  private getMembershipVersion(view: TransferView): number {
    const { totals, selectionRevision } = this.itemList;
    switch (view) {
      case 'request':
        return 0;
      case 'progress':
        return selectionRevision;
      case 'done':
        return selectionRevision + totals.doneCount;
      case 'unfinished':
        return totals.failedCount + totals.cancelledCount;
    }
  }

  private listEntries(view: TransferView): ViewEntry[] {
    switch (view) {
      case 'request':
        return this.getGroups().flatMap((group) =>
          group.path === '' ? group.items : [group, ...group.items],
        );
      case 'progress':
        return this.itemList.getSelectedItems();
      case 'done':
        return listDoneEntries(this.itemList);
      case 'unfinished':
        return this.itemList.items.filter(
          ({ status }) => status === 'failed' || status === 'cancelled',
        );
    }
  }

  private createRow(entry: ViewEntry): TransferRow {
    if ('kind' in entry) return entry;
    if ('index' in entry) return createFileRow(entry);
    return createDirectoryRow(entry.path, collectSubtree(this.getGroups(), entry));
  }
}
