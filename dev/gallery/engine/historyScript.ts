import { slicePage, type HistoryQuery, type ReceivedFile } from '@sidehop/core';

import { SAMPLE_LINK } from '../samples/receivedFiles';
import type { StateAccess } from '../types';
import type { CommandScript } from './types';

function matchesQuery(file: ReceivedFile, { category, searchText }: HistoryQuery): boolean {
  const searchableText = `${file.relativePath} ${file.senderName}`.toLowerCase();
  return (
    (category === null || category === file.category) &&
    searchableText.includes(searchText.toLowerCase())
  );
}

export function createHistoryScript(
  { getState, setState }: StateAccess,
  initialFiles: ReceivedFile[],
): CommandScript {
  let files = initialFiles;

  function removeFiles(fileIds: string[]): void {
    files = files.filter((file) => !fileIds.includes(file.id));
    setState({ historyRevision: getState().historyRevision + 1 });
  }

  return {
    queryReceivedFiles(query, range) {
      const matchingFiles = files.filter((file) => matchesQuery(file, query));
      return slicePage(matchingFiles, range, (file) => file);
    },
    findMissingFiles: () => [],
    readReceivedText: () => SAMPLE_LINK,
    deleteReceivedFiles: removeFiles,
    removeReceivedFiles: removeFiles,
  };
}
