import {
  type DirectoryPickerResponseLongTerm,
  errorCodes,
  pick,
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { type PickedSource, SidehopError } from '@sidehop/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { hasNativeCode, mapNativeError } from '../adapters/nativeErrors';
import { getEntryName, getSourceEntry } from '../adapters/sourceListing';
import { sidehopNative } from '../modules/sidehop-native';

/** A second tap while the picker opens counts as a cancellation too. The last code is Expo's. */
const CANCELLATION_CODES = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
  'ERR_PICKING_IN_PROGRESS',
];

export async function pickFiles(): Promise<PickedSource[]> {
  // On iOS, expo-document-picker would copy each file.
  if (Platform.OS === 'ios') return openDocuments();
  const picking = getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  const result = await mapNativeError('source_unreadable', ignoreCancellation(picking));
  return (result?.assets ?? []).map(({ uri, name }) => ({ uri, kind: 'file', name }));
}

/** Both systems pick one directory at a time. */
export async function pickDirectories(): Promise<PickedSource[]> {
  const directory = await ignoreCancellation(pickDirectory({ requestLongTermAccess: false }));
  if (!directory) return [];
  const entry = await mapNativeError('source_unreadable', getSourceEntry(directory.uri));
  return [{ uri: directory.uri, kind: 'directory', name: getEntryName(entry) }];
}

export async function pickDownloadDirectory(): Promise<string | null> {
  const directory = await ignoreCancellation(pickDirectory({ requestLongTermAccess: true }));
  if (!directory) return null;
  if (Platform.OS === 'ios') return saveBookmark(directory);
  if (directory.bookmarkStatus !== 'success') {
    throw new SidehopError('download_directory_unavailable', 'The provider gave no lasting access');
  }
  return directory.uri;
}

function saveBookmark(directory: DirectoryPickerResponseLongTerm): Promise<string> {
  const bookmark = directory.bookmarkStatus === 'success' ? directory.bookmark : null;
  return mapNativeError(
    'download_directory_unavailable',
    sidehopNative.saveBookmark(directory.uri, bookmark),
  ).finally(() => releaseSecureAccess([directory.uri]));
}

/** Each file is read in place. On iOS it stays accessible until it is released. */
export async function openDocuments(type?: string[]): Promise<PickedSource[]> {
  const documents = await ignoreCancellation(
    pick({ mode: 'open', type, allowMultiSelection: true }),
  );
  return (documents ?? []).map(({ uri, name }) => ({
    uri,
    kind: 'file',
    name: name ?? Paths.basename(uri),
  }));
}

async function ignoreCancellation<Result>(picking: Promise<Result>): Promise<Result | null> {
  try {
    return await picking;
  } catch (error) {
    if (CANCELLATION_CODES.some((code) => hasNativeCode(error, code))) return null;
    throw error;
  }
}
