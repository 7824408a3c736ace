import type { EngineContext } from '../engine/context';
import type { HistoryCommands } from '../engine/types';
import type { DownloadStorage } from '../interfaces/downloadStorage';
import type { RecordStore } from '../persistence/recordStore';
import { MAX_TEXT_BYTES } from '../protocol/constants';
import { SidehopError } from '../protocol/errors';
import { convertToText } from '../support/bytes';
import { slicePage } from '../support/page';
import { runConcurrently } from '../support/runConcurrently';
import { HistoryStore } from './historyStore';
import { searchFiles } from './search';
import type { ReceivedFile } from './types';

const FILE_CALL_CONCURRENCY = 8;

async function findMissingFiles(storage: DownloadStorage, files: ReceivedFile[]) {
  const missingFileIds = new Set(files.map((file) => file.id));
  await runConcurrently(files, FILE_CALL_CONCURRENCY, async ({ id, localUri }) => {
    if (await storage.hasFile(localUri)) missingFileIds.delete(id);
  });
  return [...missingFileIds];
}

async function deleteFiles(storage: DownloadStorage, files: ReceivedFile[]) {
  const deletedFileIds: string[] = [];
  const errors: unknown[] = [];
  await runConcurrently(files, FILE_CALL_CONCURRENCY, async ({ id, localUri }) => {
    try {
      await storage.deleteFile(localUri);
      deletedFileIds.push(id);
    } catch (error) {
      errors.push(error);
    }
  });
  return { deletedFileIds, errors };
}

export function createHistory({ adapters, store }: EngineContext, recordStore: RecordStore) {
  const { clock, downloadStorage } = adapters;
  // A scrolling list reads many ranges of one query.
  let cachedResult: { key: string; files: ReceivedFile[] } | null = null;
  const historyStore = new HistoryStore(recordStore, clock, () => {
    cachedResult = null;
    store.scheduleUpdate('historyRevision', () => store.getState().historyRevision + 1);
  });

  const commands: HistoryCommands = {
    async queryReceivedFiles(query, range) {
      let matchCount = 0;
      const pages = await historyStore.loadPages((page) => {
        matchCount += searchFiles([page], query).length;
        return matchCount > range.offset + range.limit;
      });
      const key = JSON.stringify([query.category, query.searchText, pages.length]);
      if (cachedResult?.key !== key) cachedResult = { key, files: searchFiles(pages, query) };
      return slicePage(cachedResult.files, range, (file) => file);
    },

    async findMissingFiles(fileIds) {
      return findMissingFiles(downloadStorage, await historyStore.getFiles(fileIds));
    },

    async readReceivedText(fileId) {
      const [file] = await historyStore.getFiles([fileId]);
      if (!file) throw new SidehopError('file_missing', `fileId ${fileId} is not in the history`);
      return convertToText(await downloadStorage.readFile(file.localUri, MAX_TEXT_BYTES));
    },

    async deleteReceivedFiles(fileIds) {
      const files = await historyStore.getFiles(fileIds);
      const { deletedFileIds, errors } = await deleteFiles(downloadStorage, files);
      await historyStore.removeFiles(deletedFileIds);
      if (errors.length === 0) return;
      const message = `deleteFile failed for ${errors.length} of ${files.length} files`;
      throw new SidehopError('delete_failed', message, { cause: errors[0] });
    },

    removeReceivedFiles: (fileIds) => historyStore.removeFiles(fileIds),
  };

  return { commands, historyStore };
}
