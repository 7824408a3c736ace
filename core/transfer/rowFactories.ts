import { getFileCategory } from '../history/category';
import { splitPath } from '../protocol/relativePath';
import type { DirectoryContents } from './directoryGroups';
import type { TransferItem } from './itemList';
import type { DirectoryRow, FileRow, SelectionStatus } from './types';

export const FILE_KEY_PREFIX = 'file:';
export const DIRECTORY_KEY_PREFIX = 'directory:';

function getSelectionStatus(entries: { isSelected: boolean }[]): SelectionStatus {
  if (entries.every((entry) => entry.isSelected)) return 'selected';
  return entries.some((entry) => entry.isSelected) ? 'mixed' : 'unselected';
}

export function createFileRow(item: TransferItem): FileRow {
  const { directoryPath, name } = splitPath(item.relativePath);
  return {
    kind: 'file',
    key: FILE_KEY_PREFIX + item.index,
    name,
    directoryPath,
    size: item.size,
    selectionStatus: getSelectionStatus([item]),
    savedPath: item.savedPath,
    category: getFileCategory(name, item.mime),
    isText: item.isText,
    status: item.status,
    receivedBytes: item.receivedBytes,
    errorCode: item.errorCode,
    receivedFileId: item.receivedFileId,
  };
}

export function createDirectoryRow(
  path: string,
  { items, emptyDirectories }: DirectoryContents,
  savedPath: string | null = null,
): DirectoryRow {
  return {
    kind: 'directory',
    key: DIRECTORY_KEY_PREFIX + path,
    ...splitPath(path),
    size: items.reduce((byteCount, item) => byteCount + item.size, 0),
    fileCount: items.length,
    selectionStatus: getSelectionStatus([...items, ...emptyDirectories]),
    savedPath,
  };
}
