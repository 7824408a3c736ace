import fs from 'node:fs';
import { basename, join, resolve } from 'node:path';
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

/** How the module's Swift code names and addresses files. */
export const iosFiles = {
  resolvePath,
  getPickedUri: (path: string, isDirectory: boolean) =>
    pathToFileURL(path).href + (isDirectory ? '/' : ''),
  getChildPath: (parentUri: string, name: string) => join(resolvePath(parentUri), name),
  getChildUri: (parentUri: string, path: string) =>
    `${parentUri.replace(/\/$/, '')}/${encodeURIComponent(basename(path))}`,
  chooseTargetPath: (_directoryUri: string, path: string) => (fs.existsSync(path) ? null : path),
  getReportedSize: (_path: string, size: number) => size,
  saveBookmark: (bookmark: string) =>
    String(bookmarkedPaths.push(Buffer.from(bookmark, 'base64').toString()) - 1),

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
