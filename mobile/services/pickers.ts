import {
  type DirectoryPickerResponseLongTerm,
  errorCodes,
  pick,
  pickDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import { getFileCategory, type PickedSource, SidehopError } from '@sidehop/core';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { hasNativeCode, mapNativeError } from '../adapters/nativeErrors';
import { getEntryName, getSourceEntry } from '../adapters/sourceListing';
import { sidehopNative } from '../modules/sidehop-native';
import { requestMediaLocation } from './mediaLocation';

export async function pickFiles(): Promise<PickedSource[]> {
  if (Platform.OS === 'ios') return pickIosDocuments();
  const sources = await pickAndroidDocuments(['*/*']);
  if (sources.some(isPhotoOrVideo)) await requestMediaLocation();
  return sources;
}

/** Both systems pick one directory at a time. */
export async function pickDirectories(): Promise<PickedSource[]> {
  const directory = await ignoreCancellation(pickDirectory({ requestLongTermAccess: false }));
  if (!directory) return [];
  if (Platform.OS === 'android') await requestMediaLocation();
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

export async function pickAndroidDocuments(mimeTypes: string[]): Promise<PickedSource[]> {
  const { assets } = await mapNativeError(
    'source_unreadable',
    getDocumentAsync({ type: mimeTypes, multiple: true, copyToCacheDirectory: false }),
  );
  return (assets ?? []).map(({ uri, name }) => ({ uri, kind: 'file', name }));
}

/** expo-document-picker would copy each file. `open` reads it in place until it is released. */
async function pickIosDocuments(): Promise<PickedSource[]> {
  const documents = await ignoreCancellation(pick({ mode: 'open', allowMultiSelection: true }));
  return (documents ?? []).map(({ uri, name }) => ({
    uri,
    kind: 'file',
    name: name ?? Paths.basename(uri),
  }));
}

function isPhotoOrVideo(source: PickedSource): boolean {
  return ['image', 'video'].includes(getFileCategory(source.name));
}

/** A second tap while the picker opens counts as a cancellation too. */
async function ignoreCancellation<Result>(picking: Promise<Result>): Promise<Result | null> {
  try {
    return await picking;
  } catch (error) {
    if (hasNativeCode(error, errorCodes.OPERATION_CANCELED)) return null;
    if (hasNativeCode(error, errorCodes.IN_PROGRESS)) return null;
    throw error;
  }
}
