import { lstat, mkdir, statfs, unlink } from 'node:fs/promises';
import { homedir } from 'node:os';
import { isAbsolute, join, resolve, sep } from 'node:path';

import { type DownloadRoot, type DownloadStorage, SidehopError } from '@sidehop/core';

import { rethrowAs, throwWriteError } from './errorConversion';
import { createPartFile } from './partFile';
import { saveSmallFiles } from './smallFiles';
import { hasSystemCode } from './systemErrors';
import { runFileTask } from './worker/pool';

interface DownloadStorageOptions {
  /** The absolute path that an empty `downloadDir` selects. */
  defaultDirectory: string;
}

/** URIs are absolute paths. */
export function createNodeDownloadStorage(options: DownloadStorageOptions): DownloadStorage {
  return {
    openRoot: (downloadDir) => openRoot(downloadDir || options.defaultDirectory),
    getFreeBytes,
    ensureDirectory: (parentUri, name) =>
      ensureDirectory(join(parentUri, name)).catch(throwWriteError),
    createPart: ({ directoryUri, partName }) => createPartFile({ directoryUri, partName }),
    saveFiles: saveSmallFiles,
    deleteParts: (directory, partPrefix) =>
      runFileTask('deleteParts', { directory, partPrefix }).catch(throwWriteError),
    findFiles: (rootDirectory, paths) =>
      runFileTask('findFiles', { rootDirectory, paths }).catch(throwWriteError),
    hasFile: async (path) => (await lstat(path).catch(() => null))?.isFile() ?? false,
    readFile,
    deleteFile,
  };
}

async function openRoot(directory: string): Promise<DownloadRoot> {
  if (!isAbsolute(directory)) {
    throw new SidehopError('download_directory_unavailable', 'downloadDir is not an absolute path');
  }
  const path = resolve(directory);
  await runFileTask('ensureWritableDirectory', { path }).catch(
    rethrowAs('download_directory_unavailable', 'downloadDir is not a writable directory'),
  );
  return { uri: path, label: formatLabel(path) };
}

function formatLabel(path: string): string {
  const homePrefix = homedir() + sep;
  return (path.startsWith(homePrefix) ? path.slice(homePrefix.length) : path).replaceAll(sep, '/');
}

async function getFreeBytes(path: string): Promise<number | null> {
  const volume = await statfs(path).catch(() => null);
  // Some network file systems report a volume of no blocks.
  return volume && volume.blocks > 0 ? volume.bavail * volume.bsize : null;
}

async function ensureDirectory(path: string): Promise<string | null> {
  try {
    await mkdir(path);
    return path;
  } catch (error) {
    if (!hasSystemCode(error, 'EEXIST')) throw error;
    return (await lstat(path)).isDirectory() ? path : null;
  }
}

async function readFile(uri: string, maxBytes: number): Promise<Uint8Array> {
  const { contents } = await runFileTask('readFiles', { requests: [{ uri, size: maxBytes }] });
  if (!contents[0]) throw new SidehopError('file_missing', 'Cannot read the received file');
  return contents[0].bytes;
}

async function deleteFile(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (cause) {
    if (hasSystemCode(cause, 'ENOENT', 'ENOTDIR')) return;
    throw new SidehopError('delete_failed', 'Cannot delete the received file', { cause });
  }
}
