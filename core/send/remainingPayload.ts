import type { FileSource } from '../interfaces/fileSource';
import type { ItemList } from '../transfer/itemList';
import type { OutgoingFile, Payload } from './payload';

/** A file that is still unreadable keeps its old metadata, and fails again with its reason. */
async function measureFile(fileSource: FileSource, file: OutgoingFile): Promise<OutgoingFile> {
  if (typeof file.source !== 'string') return file;
  const listing = await fileSource.listSource(file.source).catch(() => null);
  const [currentFile] = listing?.kind === 'file' ? listing.files : [];
  return currentFile
    ? { ...file, size: currentFile.size, modifiedAt: currentFile.modifiedAt }
    : file;
}

/** What an ended transfer did not deliver, without the files that the receiver deselected. */
export async function createRemainingPayload(
  fileSource: FileSource,
  payload: Payload,
  itemList: ItemList,
): Promise<Payload> {
  const files: OutgoingFile[] = [];
  for (const { index, status, errorCode } of itemList.getSelectedItems()) {
    const file = payload.files[index];
    if (!file || status === 'done') continue;
    const hasStaleMetadata = errorCode === 'source_changed' || errorCode === 'source_unreadable';
    files.push(hasStaleMetadata ? await measureFile(fileSource, file) : file);
  }
  // The receiver creates empty directories before the first file.
  const haveDirectoriesArrived = itemList.totals.doneCount > 0 && files.length > 0;
  return { ...payload, files, directories: haveDirectoriesArrived ? [] : payload.directories };
}
