import type { ThumbnailProps } from '@sidehop/ui';

export function BrowserThumbnail({ file, size, url, onError }: ThumbnailProps & { url: string }) {
  const style = { width: size, height: size, objectFit: 'cover' } as const;
  return file.category === 'video' ? (
    <video src={url} preload="metadata" muted aria-hidden style={style} onError={onError} />
  ) : (
    <img src={url} alt="" draggable={false} style={style} onError={onError} />
  );
}
