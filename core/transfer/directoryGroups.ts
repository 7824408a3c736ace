import { splitPath } from '../protocol/relativePath';
import type { EmptyDirectory, ItemList, TransferItem } from './itemList';

/**
 * Deeper directories get a group only if they hold a file or nothing. One request can name
 * millions of directories that hold only other directories.
 */
const MAX_ANCESTOR_DEPTH = 3;

export interface DirectoryContents {
  items: TransferItem[];
  emptyDirectories: EmptyDirectory[];
}

/** A directory with the entries directly in it. The top level has the empty `path`. */
export interface DirectoryGroup extends DirectoryContents {
  path: string;
}

/** No valid path holds NUL, and it sorts first, so a directory's descendants directly follow it. */
function getSortKey(path: string): string {
  return path.replace(/\//g, '\0');
}

/** Returns the groups in depth-first order. */
export function groupByDirectory({ items, emptyDirectories }: ItemList): DirectoryGroup[] {
  const groups = new Map<string, DirectoryGroup & { sortKey: string }>();

  function ensureGroup(path: string): DirectoryGroup {
    const existingGroup = groups.get(path);
    if (existingGroup) return existingGroup;
    const group = { path, sortKey: getSortKey(path), items: [], emptyDirectories: [] };
    groups.set(path, group);
    ensureGroup(splitPath(path).directoryPath.split('/', MAX_ANCESTOR_DEPTH).join('/'));
    return group;
  }

  for (const item of items)
    ensureGroup(splitPath(item.relativePath).directoryPath).items.push(item);
  for (const directory of emptyDirectories) {
    ensureGroup(directory.relativePath).emptyDirectories.push(directory);
  }
  return [...groups.values()].sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

/** The entries of `group` at any depth. `groups` is the result of `groupByDirectory`. */
export function collectSubtree(groups: DirectoryGroup[], group: DirectoryGroup): DirectoryContents {
  const startIndex = groups.indexOf(group);
  const pathPrefix = `${group.path}/`;
  let endIndex = startIndex + 1;
  while (groups[endIndex]?.path.startsWith(pathPrefix)) endIndex += 1;
  const subtree = groups.slice(startIndex, endIndex);
  return {
    items: subtree.flatMap(({ items }) => items),
    emptyDirectories: subtree.flatMap(({ emptyDirectories }) => emptyDirectories),
  };
}
