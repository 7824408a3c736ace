import type { ThumbnailProps } from '@sidehop/ui';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import { nativeHost } from '../host/nativeHost';

/** The system fits the longer side. This leaves a 3:2 picture sharp when cropped at 2x. */
const PIXELS_PER_POINT = 3;

/** Uses the system's thumbnails: they cover videos, and `Image` would decode a photo at full size. */
export function Thumbnail({ file, size, onError }: ThumbnailProps) {
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    nativeHost.loadThumbnail(file.localUri, size * PIXELS_PER_POINT).then(
      (dataUri) => isCurrent && setUri(dataUri),
      () => isCurrent && onError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [file.localUri, size, onError]);

  if (uri === null) return null;
  return <Image source={{ uri }} onError={onError} style={{ width: size, height: size }} />;
}
