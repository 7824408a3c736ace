import type { PickedSource } from '@sidehop/core';
import type { PickedPhotos } from '@sidehop/ui';
import { Platform } from 'react-native';

import { nativeHost, type PickedItem } from '../host/nativeHost';

// With the colon, the root of a drive, `E:\`, is sent as a directory named `E`.
const SEPARATOR_PATTERN = Platform.OS === 'windows' ? /[\\/:]/ : /\//;

function createPickedSource({ path, kind }: PickedItem): PickedSource {
  const name = path.split(SEPARATOR_PATTERN).filter(Boolean).at(-1) ?? path;
  return { uri: path, kind, name };
}

/** Calls `onDrop` with the items of the latest drag, unless it had none. */
export async function deliverDrop(onDrop: (sources: PickedSource[]) => void): Promise<void> {
  const items = await nativeHost.readDraggedItems();
  if (items.length > 0) onDrop(items.map(createPickedSource));
}

export async function pickFiles(): Promise<PickedSource[]> {
  return (await nativeHost.pickFiles(false)).map(createPickedSource);
}

/** The files are read in place, so there is no preparation to report. */
export async function pickPhotos(): Promise<PickedPhotos> {
  return { sources: (await nativeHost.pickFiles(true)).map(createPickedSource), failedCount: 0 };
}

export async function pickDirectories(): Promise<PickedSource[]> {
  return (await nativeHost.pickDirectories(true)).map(createPickedSource);
}

export async function pickDownloadDirectory(): Promise<string | null> {
  const [item] = await nativeHost.pickDirectories(false);
  return item?.path ?? null;
}
