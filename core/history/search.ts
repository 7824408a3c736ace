import { foldText } from '../support/foldText';
import type { HistoryQuery, ReceivedFile } from './types';

export interface SearchableFile {
  file: ReceivedFile;
  searchKey: string;
}

export interface SearchablePage {
  entries: readonly SearchableFile[];
}

/** Computed once per record, so that a query only compares strings. */
export function createSearchKey({ relativePath, senderName }: ReceivedFile): string {
  return foldText(`${relativePath} ${senderName}`);
}

/** Returns the matching files, newest first. `pages` and their entries are oldest first. */
export function searchFiles(
  pages: readonly SearchablePage[],
  { category, searchText }: HistoryQuery,
): ReceivedFile[] {
  const words = foldText(searchText).match(/\S+/g) ?? [];
  const matches: ReceivedFile[] = [];
  for (const { entries } of pages) {
    for (const { file, searchKey } of entries) {
      if (category !== null && file.category !== category) continue;
      if (words.every((word) => searchKey.includes(word))) matches.push(file);
    }
  }
  return matches.reverse();
}
