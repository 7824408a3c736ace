import fs from 'node:fs';
import { basename } from 'node:path';

import { Platform } from 'react-native';

import { androidProviders } from './androidProviders';
import { iosFiles } from './iosFiles';
import { phoneDisk } from './phoneDisk';

export const platformFiles = Platform.OS === 'android' ? androidProviders : iosFiles;

/** Grants access to `path` as a picker does, and returns the picker's URI. */
export function grantAccess(path: string) {
  phoneDisk.grantedPaths.add(path);
  const isDirectory = fs.statSync(path, { throwIfNoEntry: false })?.isDirectory();
  return platformFiles.getPickedUri(path, isDirectory);
}

function getKind(stats: fs.Stats) {
  if (stats.isFile()) return 'file';
  return stats.isDirectory() ? 'directory' : 'link';
}

export function createEntry(uri: string, path: string, stats: fs.Stats) {
  return {
    uri,
    encodedName: encodeURIComponent(basename(path)),
    kind: getKind(stats),
    size: platformFiles.getReportedSize(path, stats.size),
    modifiedAt: Math.floor(stats.mtimeMs),
  };
}
