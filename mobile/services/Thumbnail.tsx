import type { ReceivedFile } from '@sidehop/core';
import type { ThumbnailProps } from '@sidehop/ui';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { sidehopNative } from '../modules/sidehop-native';

export function Thumbnail({ file, size, onError }: ThumbnailProps) {
  const imageUri = useImageUri(file);

  useEffect(() => {
    if (imageUri === null) onError();
  }, [imageUri, onError]);

  return (
    <Image
      source={imageUri ? { uri: imageUri } : null}
      style={{ width: size, height: size }}
      contentFit="cover"
      recyclingKey={file.id}
      // A cache is keyed by URI, and a deleted file's URI can return with another picture.
      cachePolicy="none"
      autoplay={false}
      enforceEarlyResizing
      onError={onError}
    />
  );
}

/** `undefined` while it is being resolved, and `null` if expo-image cannot show the file. */
function useImageUri({ localUri, category }: ReceivedFile): string | null | undefined {
  const [resolved, setResolved] = useState<{ localUri: string; fileUrl: string | null }>();
  // On iOS, expo-image decodes no video, and would read the whole file before it fails.
  const needsFileUrl = Platform.OS === 'ios' && category === 'image';

  useEffect(() => {
    if (!needsFileUrl) return;
    let isCurrent = true;
    void sidehopNative
      .getFileUrl(localUri)
      .catch(() => null)
      .then((fileUrl) => isCurrent && setResolved({ localUri, fileUrl }));
    return () => {
      isCurrent = false;
    };
  }, [localUri, needsFileUrl]);

  if (Platform.OS === 'android') return localUri;
  if (!needsFileUrl) return null;
  return resolved?.localUri === localUri ? resolved.fileUrl : undefined;
}
