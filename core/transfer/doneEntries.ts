import type { ItemList, TransferItem } from './itemList';
import { createDirectoryRow } from './rowFactories';
import type { DirectoryRow } from './types';

function getFirstSegment(path: string): string {
  return path.split('/', 1).join();
}

function dropFirstSegment(path: string): string {
  return path.slice(path.indexOf('/'));
}

/** Compares one part of the path on disk with the same part of the path that was sent. */
function findRenamedPart(item: TransferItem, getPart: (path: string) => string): string | null {
  if (item.savedPath === null) return null;
  const savedPart = getPart(item.savedPath);
  return savedPart === getPart(item.relativePath).normalize('NFC') ? null : savedPart;
}

function createTopLevelRow(name: string, items: TransferItem[]): DirectoryRow {
  const savedName = items[0] ? findRenamedPart(items[0], getFirstSegment) : null;
  return createDirectoryRow(name, { items, emptyDirectories: [] }, savedName);
}

/** What arrived: top-level files and directories, then the nested files that were renamed. */
export function listDoneEntries(itemList: ItemList): (TransferItem | DirectoryRow)[] {
  const doneItems = itemList.items.filter((item) => item.status === 'done');
  const nestedItems = doneItems.filter((item) => item.relativePath.includes('/'));
  const itemsByDirectoryName = new Map<string, TransferItem[]>();

  // Empty directories are created before the first file.
  if (doneItems.length > 0 || itemList.totals.fileCount === 0) {
    for (const { relativePath, isSelected } of itemList.emptyDirectories) {
      if (isSelected) itemsByDirectoryName.set(getFirstSegment(relativePath), []);
    }
  }
  for (const item of nestedItems) {
    const name = getFirstSegment(item.relativePath);
    const items = itemsByDirectoryName.get(name) ?? [];
    items.push(item);
    itemsByDirectoryName.set(name, items);
  }
  return [
    ...doneItems.filter((item) => !item.relativePath.includes('/')),
    ...Array.from(itemsByDirectoryName, ([name, items]) => createTopLevelRow(name, items)),
    ...nestedItems.filter((item) => findRenamedPart(item, dropFirstSegment) !== null),
  ];
}
