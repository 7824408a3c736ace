import { releaseSecureAccess } from '@react-native-documents/picker';
import type { FileContent, FileMetadata, FileSource, SourceReader } from '@sidehop/core';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { sidehopNative } from '../modules/sidehop-native';
import { mapNativeError } from './nativeErrors';
import { deletePhotoCopiesExcept, deletePhotoCopy, isPhotoCopy } from './photoCopies';
import { getEntryMetadata, getSourceEntry, listSource } from './sourceListing';

/** Also deletes the photo copies of the previous launch, since no selection outlives the app. */
export function createPhoneFileSource(): FileSource {
  deletePhotoCopiesExcept(new Set());
  return {
    listSource: (uri) => mapReadError(listSource(uri)),
    openFile: (uri, offset) => mapReadError(openFile(uri, offset)),
    readFiles: (files) => mapReadError(readFiles(files)),
    releaseSource: (uri) => mapReadError(releaseSource(uri)),
  };
}

function mapReadError<Result>(operation: Promise<Result>): Promise<Result> {
  return mapNativeError('source_unreadable', operation);
}

/**
 * An Android provider can report a size from an outdated database row. A file with a byte past that
 * size counts as changed, so that it is never sent truncated.
 */
function correctSize(metadata: FileMetadata, endPosition: number, hasMoreBytes: boolean) {
  const isOutdated = hasMoreBytes && metadata.size === endPosition;
  return isOutdated ? { ...metadata, size: endPosition + 1 } : metadata;
}

async function openFile(uri: string, offset: number): Promise<SourceReader> {
  const handle = await sidehopNative.openSource(uri, offset);
  let position = offset;

  async function readBytes(maxBytes: number): Promise<Uint8Array> {
    const bytes = await sidehopNative.readSource(handle, maxBytes);
    position += bytes.length;
    return bytes;
  }

  async function getMetadata(): Promise<FileMetadata> {
    const metadata = await getEntryMetadata(await getSourceEntry(uri));
    if (position !== metadata.size) return metadata;
    const excessBytes = await sidehopNative.readSource(handle, 1);
    return correctSize(metadata, position, excessBytes.length > 0);
  }

  return {
    read: (buffer) => mapReadError(readBytes(buffer.length)),
    getMetadata: () => mapReadError(getMetadata()),
    close: () => mapReadError(sidehopNative.closeSource(handle)),
  };
}

async function readFiles(files: { uri: string; size: number }[]): Promise<(FileContent | null)[]> {
  const results = await sidehopNative.readFiles(
    files.map((file) => file.uri),
    files.map((file) => file.size + 1),
  );
  return Promise.all(
    files.map(async ({ size }, index) => {
      const result = results[index];
      const metadata = result && (await getEntryMetadata(result.entry).catch(() => null));
      if (!result || !metadata) return null;
      const { bytes } = result;
      return {
        bytes: bytes.subarray(0, size),
        metadata: correctSize(metadata, size, bytes.length > size),
      };
    }),
  );
}

/** Android's grant for a picked document ends by itself, with the activity. */
async function releaseSource(uri: string): Promise<void> {
  if (isPhotoCopy(uri)) deletePhotoCopy(Paths.basename(uri));
  else if (Platform.OS === 'ios') await releaseSecureAccess([uri]);
}
