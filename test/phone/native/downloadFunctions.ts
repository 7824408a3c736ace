import fs from 'node:fs';
import { basename, join } from 'node:path';

import { listFiles } from '../../support/diskFiles';
import { assertPlainBytes, createCodedError } from './expoModules';
import { phoneDisk } from './phoneDisk';
import { createEntry, platformFiles } from './platformFiles';

const partByHandle = new Map<number, { directoryUri: string; path: string }>();
let lastHandle = 0;

function createPart(directoryUri: string, partName: string) {
  const path = platformFiles.getChildPath(directoryUri, partName);
  fs.writeFileSync(path, '', { flag: 'wx' });
  partByHandle.set(++lastHandle, { directoryUri, path });
  return lastHandle;
}

function writePart(handle: number, bytes: Uint8Array) {
  assertPlainBytes(bytes);
  if (bytes.length > phoneDisk.freeBytes) throw createCodedError('ERR_STORAGE_FULL');
  phoneDisk.freeBytes -= bytes.length;
  fs.appendFileSync(partByHandle.get(handle).path, bytes);
}

function commitPart(handle: number, name: string, modifiedAt: number | null) {
  const { directoryUri, path } = partByHandle.get(handle);
  if (modifiedAt !== null) fs.utimesSync(path, modifiedAt / 1000, modifiedAt / 1000);
  const requestedPath = platformFiles.getChildPath(directoryUri, name);
  const targetPath = platformFiles.chooseTargetPath(directoryUri, requestedPath);
  if (!targetPath) return { status: 'nameTaken' };
  fs.renameSync(path, targetPath);
  partByHandle.delete(handle);
  const uri = platformFiles.getChildUri(directoryUri, targetPath);
  return { status: 'saved', uri, encodedName: encodeURIComponent(basename(targetPath)) };
}

function abortPart(handle: number) {
  const part = partByHandle.get(handle);
  if (partByHandle.delete(handle)) fs.rmSync(part.path, { force: true });
}

function saveFile({ directoryUri, partName, name, modifiedAt }, bytes: Uint8Array) {
  let handle;
  try {
    handle = createPart(directoryUri, partName);
    writePart(handle, bytes);
    return commitPart(handle, name, modifiedAt);
  } catch (error) {
    return { status: 'failed', isStorageFull: error.code === 'ERR_STORAGE_FULL' };
  } finally {
    abortPart(handle);
  }
}

export const downloadFunctions = {
  openRoot(downloadDir) {
    const { uri, label } = platformFiles.openRoot(downloadDir);
    return { uri, encodedLabel: encodeURIComponent(label) };
  },
  getFreeBytes: () => phoneDisk.freeBytes,
  ensureDirectory(parentUri, name) {
    const path = platformFiles.getChildPath(parentUri, name);
    const stats = fs.lstatSync(path, { throwIfNoEntry: false });
    if (stats && !stats.isDirectory()) return null;
    if (!stats) fs.mkdirSync(path);
    return platformFiles.getChildUri(parentUri, path);
  },
  createPart,
  writePart,
  commitPart,
  abortPart,
  saveFiles: (files, contents) => files.map((file, index) => saveFile(file, contents[index])),
  deleteParts(rootUri, partPrefix) {
    const rootPath = platformFiles.resolvePath(rootUri);
    listFiles(rootPath)
      .filter((path) => basename(path).startsWith(partPrefix) && path.endsWith('.part'))
      .forEach((path) => fs.rmSync(join(rootPath, path)));
  },
  findEntries: (rootUri, paths) =>
    paths.map((segments) => {
      const path = join(platformFiles.resolvePath(rootUri), ...segments);
      if (!fs.existsSync(path)) return null;
      return createEntry(platformFiles.getChildUri(rootUri, path), path, fs.lstatSync(path));
    }),
  deleteFile: (uri) => fs.rmSync(platformFiles.resolvePath(uri), { recursive: true }),
};
