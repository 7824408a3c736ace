import type { FileMetadata, SourceListing } from '@sidehop/core';

import { type NativeEntry, sidehopNative } from '../modules/sidehop-native';

export async function getSourceEntry(uri: string): Promise<NativeEntry> {
  const entry = await sidehopNative.getEntry(uri);
  if (!entry) throw new Error('Nothing is accessible at uri');
  return entry;
}

export function getEntryName(entry: { encodedName: string }): string {
  return decodeURIComponent(entry.encodedName);
}

export async function getEntryMetadata(entry: NativeEntry): Promise<FileMetadata> {
  const size = entry.size ?? (await sidehopNative.measureFile(entry.uri));
  return { size, modifiedAt: entry.modifiedAt };
}

export async function listSource(uri: string): Promise<SourceListing> {
  const entry = await getSourceEntry(uri);
  const { kind } = entry;
  if (kind !== 'file' && kind !== 'directory') throw new Error(`The source's kind is ${kind}`);
  const listing: SourceListing = {
    kind,
    name: getEntryName(entry),
    files: [],
    emptyDirectories: [],
    linkCount: 0,
    unreadableCount: 0,
  };
  await addEntry(listing, entry, [listing.name]);
  return listing;
}

async function addEntry(listing: SourceListing, entry: NativeEntry, segments: string[]) {
  if (entry.kind === 'directory') await addDirectory(listing, entry.uri, segments);
  else if (entry.kind === 'link') listing.linkCount += 1;
  else if (entry.kind === 'unreadable') listing.unreadableCount += 1;
  else listing.files.push({ uri: entry.uri, segments, ...(await getEntryMetadata(entry)) });
}

async function addDirectory(listing: SourceListing, uri: string, segments: string[]) {
  const previousItemCount = countItems(listing);
  for (const child of await sidehopNative.listDirectory(uri)) {
    try {
      await addEntry(listing, child, [...segments, getEntryName(child)]);
    } catch {
      listing.unreadableCount += 1;
    }
  }
  if (countItems(listing) === previousItemCount) listing.emptyDirectories.push(segments);
}

function countItems(listing: SourceListing): number {
  return listing.files.length + listing.emptyDirectories.length;
}
