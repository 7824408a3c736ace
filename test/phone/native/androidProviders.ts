import fs from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';

import {
  assertAccessible,
  createSharedDirectory,
  getRelativePath,
  getSharedPath,
  phoneDisk,
} from './phoneDisk';

const DOCUMENTS_URI = 'content://com.android.externalstorage.documents';
const DOWNLOADS_URI = 'content://media/external_primary/downloads';
const DEFAULT_ROOT_URI = 'mediastore:/Download/Sidehop';

/** The MediaStore rows that this app owns. The index is the row's ID. */
const rowPaths: string[] = [];

const isMediaStoreUri = (uri: string) => !uri.startsWith(DOCUMENTS_URI);

function getDocumentId(path: string) {
  return encodeURIComponent(`primary:${getRelativePath(phoneDisk.sharedPath, path)}`);
}

function resolvePath(uri: string) {
  const lastSegment = decodeURIComponent(uri.split('/').at(-1));
  if (uri.startsWith(DOWNLOADS_URI)) return rowPaths[Number(lastSegment)];
  if (uri.startsWith('mediastore:')) return getSharedPath(decodeURIComponent(uri.split(':')[1]));
  if (!uri.startsWith(DOCUMENTS_URI)) throw new Error(`No content provider: ${uri}`);
  return assertAccessible(getSharedPath(lastSegment.replace('primary:', '')));
}

/** The volume ignores case. */
function findExistingPath(path: string) {
  const isSameName = (name) => name.toLowerCase() === basename(path).toLowerCase();
  const name = fs.readdirSync(dirname(path)).find(isSameName);
  return name && join(dirname(path), name);
}

function addProviderSuffix(path: string) {
  const { dir, name, ext } = parse(path);
  let freePath = path;
  for (let suffix = 1; findExistingPath(freePath); suffix++) {
    freePath = join(dir, `${name} (${suffix})${ext}`);
  }
  return freePath;
}

/** How MediaStore and the local document provider name and address files. */
export const androidProviders = {
  resolvePath,

  getPickedUri: (path: string, isDirectory: boolean) =>
    `${DOCUMENTS_URI}/${isDirectory ? 'tree' : 'document'}/${getDocumentId(path)}`,

  getChildPath(parentUri: string, name: string) {
    const isRenamed = isMediaStoreUri(parentUri) && name.startsWith('.');
    return join(resolvePath(parentUri), isRenamed ? `_${name}` : name);
  },

  getChildUri(parentUri: string, path: string) {
    if (!isMediaStoreUri(parentUri)) {
      return `${parentUri.split('/document/')[0]}/document/${getDocumentId(path)}`;
    }
    if (fs.statSync(path).isFile()) return `${DOWNLOADS_URI}/${rowPaths.push(path) - 1}`;
    return `${parentUri}/${encodeURIComponent(basename(path))}`;
  },

  /** `null` if the name is visibly taken. On Android 10, MediaStore hides other apps' files. */
  chooseTargetPath(directoryUri: string, path: string) {
    const existingPath = findExistingPath(path);
    if (!existingPath) return path;
    const isVisible = !isMediaStoreUri(directoryUri) || rowPaths.includes(existingPath);
    return isVisible ? null : addProviderSuffix(path);
  },

  getReportedSize: (path: string, size: number) =>
    size === 0 || phoneDisk.unsizedPaths.has(path)
      ? null
      : (phoneDisk.outdatedSizeByPath.get(path) ?? size),

  openRoot(downloadDir: string) {
    if (downloadDir === '') {
      createSharedDirectory('Download/Sidehop');
      return { uri: DEFAULT_ROOT_URI, label: 'Download/Sidehop' };
    }
    const path = resolvePath(downloadDir);
    fs.accessSync(path);
    const label = getRelativePath(phoneDisk.sharedPath, path);
    return { uri: `${downloadDir}/document/${getDocumentId(path)}`, label };
  },
};
