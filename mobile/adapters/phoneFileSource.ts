import { releaseSecureAccess } from '@react-native-documents/picker';
import type { FileContent, FileSource, SourceReader } from '@sidehop/core';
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

async function openFile(uri: string, offset: number): Promise<SourceReader> {
  const handle = await sidehopNative.openSource(uri, offset);
  return {
    read: (buffer) => mapReadError(sidehopNative.readSource(handle, buffer.length)),
    getMetadata: () => mapReadError(getSourceEntry(uri).then(getEntryMetadata)),
    close: () => mapReadError(sidehopNative.closeSource(handle)),
  };
}

async function readFiles(files: { uri: string; size: number }[]): Promise<(FileContent | null)[]> {
  const results = await sidehopNative.readFiles(
    files.map((file) => file.uri),
    files.map((file) => file.size),
  );
  return Promise.all(
    results.map(async (result) => {
      if (!result) return null;
      const metadata = await getEntryMetadata(result.entry).catch(() => null);
      return metadata && { bytes: result.bytes, metadata };
    }),
  );
}

/** Android's grant for a picked document ends by itself, with the activity. */
async function releaseSource(uri: string): Promise<void> {
  if (isPhotoCopy(uri)) deletePhotoCopy(Paths.basename(uri));
  else if (Platform.OS === 'ios') await releaseSecureAccess([uri]);
}
