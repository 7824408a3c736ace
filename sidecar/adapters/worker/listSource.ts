import { lstatSync, readdirSync, realpathSync, statSync } from 'node:fs';
import { basename, isAbsolute, join, resolve, sep } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import type { SourceListing } from '@sidehop/core';

import { convertPathToUri, getFileMetadata } from '../fileAccess';

const SEPARATOR = Buffer.from(sep);

export async function listSource({ path }: { path: string }): Promise<SourceListing> {
  if (!isAbsolute(path)) throw new Error('The source path is not absolute');
  const stats = statSync(path);
  const name = getSourceName(resolve(path));
  const targetPath = realpathSync(path);
  const listing: SourceListing = {
    kind: stats.isDirectory() ? 'directory' : 'file',
    name,
    files: [],
    emptyDirectories: [],
    linkCount: 0,
    unreadableCount: 0,
  };
  if (stats.isDirectory()) await addDirectory(listing, Buffer.from(join(targetPath, sep)), [name]);
  else listing.files.push({ uri: targetPath, segments: [name], ...getFileMetadata(stats) });
  return listing;
}

/** The root of a volume has no base name: `E:\` is sent as `E`, and `/` as `root`. */
function getSourceName(path: string): string {
  return basename(path) || path.replace(/\W/g, '') || 'root';
}

/** `pathPrefix` ends with a separator. Paths are bytes, because a name need not be valid UTF-8. */
async function addDirectory(listing: SourceListing, pathPrefix: Buffer, segments: string[]) {
  // Lets this worker serve a running transfer during a long walk.
  await setImmediate();
  const previousEntryCount = countEntries(listing);
  for (const name of readdirSync(pathPrefix, 'buffer')) {
    try {
      await addEntry(listing, Buffer.concat([pathPrefix, name]), [...segments, name.toString()]);
    } catch {
      listing.unreadableCount++;
    }
  }
  if (countEntries(listing) === previousEntryCount) listing.emptyDirectories.push(segments);
}

async function addEntry(listing: SourceListing, path: Buffer, segments: string[]): Promise<void> {
  const stats = lstatSync(path);
  if (stats.isDirectory()) {
    await addDirectory(listing, Buffer.concat([path, SEPARATOR]), segments);
  } else if (stats.isFile()) {
    listing.files.push({ uri: convertPathToUri(path), segments, ...getFileMetadata(stats) });
  } else {
    listing.linkCount++;
  }
}

function countEntries({ files, emptyDirectories }: SourceListing): number {
  return files.length + emptyDirectories.length;
}
