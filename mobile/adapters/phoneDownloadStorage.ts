import {
  type CommitResult,
  concatenateChunks,
  type DownloadRoot,
  type DownloadStorage,
  type FileMetadata,
  type PartFile,
  type PartLocation,
  type SaveResult,
  SidehopError,
  type SmallFile,
} from '@sidehop/core';

import {
  type NativeCommitResult,
  type NativeSaveResult,
  sidehopNative,
} from '../modules/sidehop-native';
import { mapNativeError } from './nativeErrors';
import { getEntryName } from './sourceListing';

export function createPhoneDownloadStorage(): DownloadStorage {
  return {
    openRoot,
    getFreeBytes: (rootUri) => mapWriteError(sidehopNative.getFreeBytes(rootUri)),
    ensureDirectory: (parentUri, name) =>
      mapWriteError(sidehopNative.ensureDirectory(parentUri, name)),
    createPart,
    saveFiles,
    deleteParts: (rootUri, partPrefix) =>
      mapWriteError(sidehopNative.deleteParts(rootUri, partPrefix)),
    findFiles,
    hasFile,
    readFile,
    deleteFile,
  };
}

function mapWriteError<Result>(operation: Promise<Result>): Promise<Result> {
  return mapNativeError('write_failed', operation);
}

async function openRoot(downloadDir: string): Promise<DownloadRoot> {
  const { uri, encodedLabel } = await mapNativeError(
    'download_directory_unavailable',
    sidehopNative.openRoot(downloadDir),
  );
  return { uri, label: decodeURIComponent(encodedLabel) };
}

async function createPart({ directoryUri, partName }: PartLocation): Promise<PartFile> {
  const handle = await mapWriteError(sidehopNative.createPart(directoryUri, partName));
  return {
    write: (chunks) => mapWriteError(sidehopNative.writePart(handle, concatenateChunks(chunks))),
    commit: ({ name, modifiedAt }) =>
      mapWriteError(sidehopNative.commitPart(handle, name, modifiedAt)).then(convertCommitResult),
    abort: () => mapWriteError(sidehopNative.abortPart(handle)),
  };
}

async function saveFiles(files: SmallFile[]): Promise<SaveResult[]> {
  const records = files.map(({ directoryUri, partName, name, modifiedAt }) => ({
    directoryUri,
    partName,
    name,
    modifiedAt,
  }));
  const contents = files.map((file) => concatenateChunks(file.chunks));
  const results = await mapWriteError(sidehopNative.saveFiles(records, contents));
  return results.map(convertSaveResult);
}

function convertCommitResult(result: NativeCommitResult): CommitResult {
  if (result.status === 'nameTaken') return result;
  return { status: 'saved', uri: result.uri, name: getEntryName(result) };
}

function convertSaveResult(result: NativeSaveResult): SaveResult {
  if (result.status !== 'failed') return convertCommitResult(result);
  const errorCode = result.isStorageFull ? 'insufficient_storage' : 'write_failed';
  return { status: 'failed', errorCode };
}

async function findFiles(rootUri: string, paths: string[][]): Promise<(FileMetadata | null)[]> {
  const entries = await mapWriteError(sidehopNative.findEntries(rootUri, paths));
  return entries.map((entry) =>
    entry?.kind === 'file' ? { size: entry.size ?? 0, modifiedAt: entry.modifiedAt } : null,
  );
}

export async function hasFile(uri: string): Promise<boolean> {
  const entry = await sidehopNative.getEntry(uri);
  return entry?.kind === 'file';
}

async function readFile(uri: string, maxBytes: number): Promise<Uint8Array> {
  const [content] = await sidehopNative.readFiles([uri], [maxBytes]);
  if (!content) throw new SidehopError('file_missing', 'No file is readable at uri');
  return content.bytes;
}

async function deleteFile(uri: string): Promise<void> {
  // Android's providers refuse a missing file like a protected one, and delete a directory whole.
  const entry = await sidehopNative.getEntry(uri);
  if (!entry) return;
  if (entry.kind === 'directory') throw new SidehopError('delete_failed', 'uri is a directory');
  await mapNativeError('delete_failed', sidehopNative.deleteFile(uri));
}
