import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import { getMimeType, type ReceivedFile, SidehopError } from '@sidehop/core';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { hasNativeCode } from '../adapters/nativeErrors';
import { hasFile } from '../adapters/phoneDownloadStorage';
import { sidehopNative } from '../modules/sidehop-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
/** expo-intent-launcher gives `ActivityNotFoundException` no code of its own. */
const NO_VIEWER_CODE =
  Platform.OS === 'ios' ? errorCodes.UNABLE_TO_OPEN_FILE_TYPE : 'ERR_UNEXPECTED';

export async function openFile(file: ReceivedFile): Promise<boolean> {
  await assertFileExists(file);
  try {
    await (Platform.OS === 'ios' ? showQuickLook(file) : startViewerActivity(file));
    return true;
  } catch (error) {
    if (hasNativeCode(error, NO_VIEWER_CODE)) return false;
    // A second tap, while the viewer of the first one starts.
    if (hasNativeCode(error, 'E_ACTIVITY_ALREADY_STARTED')) return true;
    throw error;
  }
}

export async function shareFiles(files: ReceivedFile[]): Promise<void> {
  await Promise.all(files.map(assertFileExists));
  const uris = files.map((file) => file.localUri);
  await sidehopNative.shareFiles(uris, getCommonMimeType(files));
}

async function assertFileExists(file: ReceivedFile): Promise<void> {
  if (!(await hasFile(file.localUri)))
    throw new SidehopError('file_missing', 'No file at localUri');
}

async function showQuickLook(file: ReceivedFile): Promise<void> {
  await viewDocument({ uri: await sidehopNative.getFileUrl(file.localUri) });
}

/** Resolves when the user returns from the viewer. */
async function startViewerActivity(file: ReceivedFile): Promise<void> {
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.localUri,
    type: getMimeType(file.name),
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

/** The narrowest pattern that covers every file, so that Android offers the apps that fit. */
function getCommonMimeType(files: ReceivedFile[]): string {
  const mimeTypes = files.map((file) => getMimeType(file.name));
  const wildcardTypes = mimeTypes.map((mimeType) => mimeType.replace(/\/.+/, '/*'));
  return findOnlyValue(mimeTypes) ?? findOnlyValue(wildcardTypes) ?? '*/*';
}

function findOnlyValue(values: string[]): string | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
