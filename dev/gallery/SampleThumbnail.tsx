import type { ThumbnailProps } from '@sidehop/ui';
import { useEffect, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const SUNSET = { zenith: '#FF9A5A', horizon: '#8E4A8B', ground: '#3B2A4D' };
const DAYLIGHT = { zenith: '#55B4FF', horizon: '#C4E8FA', ground: '#44636F' };

/** Draws a landscape for an image. Like a computer, it cannot decode a video. */
export function SampleThumbnail({ file, size, onError }: ThumbnailProps) {
  const gradientId = useId();
  const isImage = file.category === 'image';
  const palette = /[02468]\.\w+$/.test(file.name) ? SUNSET : DAYLIGHT;

  useEffect(() => {
    if (!isImage) onError();
  }, [isImage, onError]);

  return (
    <Svg width={size} height={size} viewBox="0 0 44 44">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.zenith} />
          <Stop offset="1" stopColor={palette.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="44" height="44" fill={`url(#${gradientId})`} />
      <Circle cx="31" cy="14" r="4.5" fill="#FFFFFF" opacity="0.8" />
      <Path d="M0 29Q22 26 44 36V44H0Z" fill={palette.ground} />
    </Svg>
  );
}
