import { getFileCategory, type PickedSource } from '@sidehop/core';
import { PermissionsAndroid, Platform } from 'react-native';

import { getEntryName } from '../adapters/sourceListing';
import { sidehopNative } from '../modules/sidehop-native';

/** Without it, Android zeroes the location bytes of the media that the app reads, from any picker. */
const PERMISSION = 'android.permission.ACCESS_MEDIA_LOCATION';

/** Android redacts camera RAW files and MP4 audio too. Their category is neither image nor video. */
const RAW_OR_MP4_AUDIO_NAME = /\.(arw|cr2|nef|nrw|orf|pef|raf|rw2|srw|3ga|m4a|m4b)$/i;

export function hasMediaLocation(): Promise<boolean> {
  return PermissionsAndroid.check(PERMISSION);
}

export async function requestMediaLocation(): Promise<boolean> {
  return (await PermissionsAndroid.request(PERMISSION)) === 'granted';
}

/** Android ends the process when the permission is revoked, so one check covers the whole send. */
export async function needsPhotoPermission(sources: PickedSource[]): Promise<boolean> {
  if (Platform.OS !== 'android' || (await hasMediaLocation())) return false;
  return containsRedactableFile(sources);
}

async function containsRedactableFile(sources: PickedSource[]): Promise<boolean> {
  if (sources.some(({ kind, name }) => kind === 'file' && isRedactable(name))) return true;
  for (const { kind, uri } of sources) {
    if (kind === 'directory' && (await containsRedactableFile(await listChildren(uri))))
      return true;
  }
  return false;
}

function isRedactable(name: string): boolean {
  return ['image', 'video'].includes(getFileCategory(name)) || RAW_OR_MP4_AUDIO_NAME.test(name);
}

/** An unreadable directory has no children here. File Select reports it when it is measured. */
async function listChildren(directoryUri: string): Promise<PickedSource[]> {
  const entries = await sidehopNative.listDirectory(directoryUri).catch(() => []);
  return entries.map((entry) => ({
    uri: entry.uri,
    kind: entry.kind === 'directory' ? 'directory' : 'file',
    name: getEntryName(entry),
  }));
}
