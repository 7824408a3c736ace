import fs from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { assertAccessible, phoneDisk } from './phoneDisk';

/** The index is the root ID. */
const bookmarkedPaths: string[] = [];

function resolveRoot(rootId: string) {
  if (rootId !== 'documents') return bookmarkedPaths[Number(rootId)];
  const path = join(phoneDisk.containerPath, 'Documents');
  fs.mkdirSync(path, { recursive: true });
  return path;
}

function resolvePath(uri: string) {
  if (uri.startsWith('file:')) return assertAccessible(resolve(fileURLToPath(uri)));
  const [rootId, ...segments] = uri.replace('sidehop-root://', '').split('/');
  return join(resolveRoot(rootId), ...segments.map(decodeURIComponent));
}

function isNameTaken(path: string) {
  const cloudStubPath = join(dirname(path), `.${basename(path)}.icloud`);
  return fs.existsSync(path) || fs.existsSync(cloudStubPath);
}

/** How the module's Swift code names and addresses files. */
export const iosFiles = {
  resolvePath,
  getPickedUri: (path: string, isDirectory: boolean) =>
    pathToFileURL(path).href + (isDirectory ? '/' : ''),
  // The conversion to `NSString` drops a leading byte order mark.
  getChildPath: (parentUri: string, name: string) =>
    join(resolvePath(parentUri), name.replace(/^\ufeff/, '')),
  getChildUri: (parentUri: string, path: string) =>
    `${parentUri.replace(/\/$/, '')}/${encodeURIComponent(basename(path))}`,
  chooseTargetPath: (_directoryUri: string, path: string) => (isNameTaken(path) ? null : path),
  getReportedSize: (_path: string, size: number) => size,
  isReservedName: (parentUri: string, name: string) =>
    ['Inbox', '.Trash'].includes(name) && resolvePath(parentUri) === resolveRoot('documents'),

  saveBookmark(uri: string, bookmark: string | null) {
    const path = bookmark === null ? resolvePath(uri) : Buffer.from(bookmark, 'base64').toString();
    return String(bookmarkedPaths.push(path) - 1);
  },

  openRoot(downloadDir: string) {
    const rootId = downloadDir || 'documents';
    const path = resolveRoot(rootId);
    fs.accessSync(path);
    return {
      uri: `sidehop-root://${rootId}`,
      label: downloadDir ? basename(path) : 'Files/Sidehop',
    };
  },
};
