import { getMimeType } from '../history/category';
import type { FileMetadata, SourceListing } from '../interfaces/fileSource';
import { MAX_PATH_BYTES } from '../protocol/constants';
import {
  ABSOLUTE_PATH_PREFIX,
  CONTROL_CHARACTERS,
  isWithinByteLimit,
  PARENT_SEGMENT,
  splitPath,
} from '../protocol/relativePath';
import { shortenName } from '../storage/fileName';
import type { Offer } from '../transfer/itemList';

export interface OutgoingFile extends FileMetadata {
  relativePath: string;
  /** A file's URI, or the bytes of typed text. */
  source: string | Uint8Array;
}

/** What one transfer sends. */
export interface Payload {
  files: OutgoingFile[];
  directories: string[];
  /** The picked sources that must stay accessible while `files` may be read. */
  pickedUris: string[];
}

function repairSegment(segment: string): string {
  const name = shortenName(segment.replace(CONTROL_CHARACTERS, '_').replace(/\//g, '_'));
  if (name === '' || name === '.' || name === '..') return '_';
  return PARENT_SEGMENT.test(name) ? name.replace(/\\/g, '_') : name;
}

/** Joins local names into a path that a receiver accepts, so one odd name cannot block a transfer. */
export function createRelativePath(segments: string[]): string {
  return segments
    .map(repairSegment)
    .join('/')
    .replace(ABSOLUTE_PATH_PREFIX, (prefix) => prefix.replace(/[:\\]/g, '_'));
}

/** `rootName` replaces the first segment. Entries whose path is too long to send are left out. */
export function convertListing(listing: SourceListing, rootName: string) {
  const createPath = (segments: string[]) => createRelativePath([rootName, ...segments.slice(1)]);
  const isSendable = (relativePath: string) => isWithinByteLimit(relativePath, MAX_PATH_BYTES);
  const files = listing.files.map(({ uri, segments, size, modifiedAt }) => ({
    relativePath: createPath(segments),
    source: uri,
    size,
    modifiedAt,
  }));
  return {
    files: files.filter((file) => isSendable(file.relativePath)),
    directories: listing.emptyDirectories.map(createPath).filter(isSendable),
  };
}

export function createOffer({ files, directories }: Payload): Offer {
  return {
    directories,
    files: files.map(({ relativePath, size, modifiedAt, source }, index) => ({
      id: String(index),
      relativePath,
      size,
      mime: getMimeType(splitPath(relativePath).name),
      modifiedAt,
      isText: typeof source !== 'string',
    })),
  };
}
