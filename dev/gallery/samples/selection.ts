import {
  getFileCategory,
  MAX_ENTRY_COUNT,
  type SelectionEntry,
  type SelectionState,
} from '@sidehop/core';

export function createSelectionEntry(
  name: string,
  totalBytes: number,
  overrides?: Partial<SelectionEntry>,
): SelectionEntry {
  return {
    id: name,
    kind: 'file',
    name,
    category: getFileCategory(name),
    status: 'ready',
    errorCode: null,
    fileCount: 1,
    totalBytes,
    linkCount: 0,
    unreadableCount: 0,
    ...overrides,
  };
}

export const SELECTION_ENTRIES = [
  createSelectionEntry('Lisbon trip', 1.1e9, { kind: 'directory', fileCount: 214 }),
  createSelectionEntry('Harbour timelapse.mov', 1.2e9),
  createSelectionEntry('Itinerary.pdf', 842e3),
];

export function sumSelection(entries: SelectionEntry[]): SelectionState {
  const sumField = (field: 'fileCount' | 'totalBytes' | 'linkCount' | 'unreadableCount') =>
    entries.reduce((sum, entry) => sum + entry[field], 0);
  return {
    entryCount: entries.length,
    measuringCount: entries.filter(({ status }) => status === 'measuring').length,
    fileCount: sumField('fileCount'),
    emptyDirectoryCount: entries.filter(
      ({ status, fileCount }) => status === 'ready' && fileCount === 0,
    ).length,
    totalBytes: sumField('totalBytes'),
    linkCount: sumField('linkCount'),
    unreadableCount: sumField('unreadableCount'),
    isOverLimit: sumField('fileCount') > MAX_ENTRY_COUNT,
    revision: 0,
  };
}
