import type { DevicePlatform } from '@sidehop/core';
import { memo, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect, type RectProps } from 'react-native-svg';

import { Canvas, Gradient, useSvgId } from './canvas';

const BEZEL_COLOR = '#17171A';

function Bezel(bounds: RectProps) {
  return <Rect {...bounds} fill={BEZEL_COLOR} stroke="#77777F" strokeWidth={1} />;
}

/** A gradient, with `children` clipped to it as white highlights. */
function Display({
  colors,
  children,
  ...bounds
}: RectProps & { colors: string[]; children: ReactNode }) {
  const clipId = useSvgId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...bounds} />
        </ClipPath>
      </Defs>
      <Gradient colors={colors} isDiagonal>
        {(fill) => <Rect {...bounds} fill={fill} />}
      </Gradient>
      <G clipPath={`url(#${clipId})`} fill="#FFF">
        {children}
      </G>
    </>
  );
}

const DRAWING_BY_PLATFORM: Record<DevicePlatform, ReactNode> = {
  android: (
    <>
      <Bezel x={27.5} y={5} width={41} height={86} rx={6.5} />
      <Display
        colors={['#B6F27A', '#17C3A5', '#0A6CD6']}
        x={29.5}
        y={7}
        width={37}
        height={82}
        rx={4.5}
      >
        <Path d="M29 62c12-16 24 6 38-12v40H29z" opacity={0.16} />
        <Path d="M29 76c14-12 24 4 38-8v22H29z" opacity={0.18} />
      </Display>
      <Circle cx={48} cy={11.5} r={1.7} fill={BEZEL_COLOR} />
    </>
  ),
  ios: (
    <>
      <Bezel x={27} y={5} width={42} height={86} rx={10} />
      <Display
        colors={['#FFB35C', '#FF3D71', '#7A3CFF']}
        x={29.5}
        y={7.5}
        width={37}
        height={81}
        rx={7.5}
      >
        <Circle cx={66} cy={74} r={30} opacity={0.16} />
        <Circle cx={70} cy={82} r={20} opacity={0.18} />
      </Display>
      <Rect x={42} y={10.5} width={12} height={3.8} rx={1.9} fill={BEZEL_COLOR} />
      <Rect x={41} y={84.5} width={14} height={1.3} rx={0.65} fill="#FFF" opacity={0.85} />
    </>
  ),
  macos: (
    <>
      <Bezel x={10.5} y={20} width={75} height={52} rx={4.5} />
      <Display
        colors={['#3B1FA8', '#B23CE8', '#FF7A8A']}
        x={12.5}
        y={22}
        width={71}
        height={46}
        rx={2.5}
      >
        <Path d="M12 58c20-26 42 8 72-22v32H12z" opacity={0.14} />
        <Path d="M12 68c26-22 44 2 72-16v16z" opacity={0.18} />
      </Display>
      <Rect x={43} y={21} width={10} height={3} rx={1.2} fill={BEZEL_COLOR} />
      <Gradient colors={['#E6E7EB', '#9C9EA6']}>
        {(fill) => <Path d="M2 71h92v1.5a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4z" fill={fill} />}
      </Gradient>
      <Path d="M40 71h16a2 2 0 0 1-2 2H42a2 2 0 0 1-2-2z" fill="#8B8D95" />
    </>
  ),
  windows: (
    <>
      <Gradient colors={['#8E9098', '#D3D5DA']}>
        {(fill) => <Path d="M41 67h14l2 12H39z" fill={fill} />}
      </Gradient>
      <Rect x={31} y={78} width={34} height={3.2} rx={1.6} fill="#B4B6BD" />
      <Bezel x={6.5} y={15} width={83} height={53} rx={3.5} />
      <Display
        colors={['#8FE0FF', '#1E8BFF', '#1638C9']}
        x={8.5}
        y={17}
        width={79}
        height={48}
        rx={1.8}
      >
        <Path d="M34 65l34-48h20v48z" opacity={0.13} />
        <Path d="M56 65l32-44v44z" opacity={0.15} />
      </Display>
    </>
  ),
};

interface DeviceArtworkProps {
  platform: DevicePlatform;
  size: number;
}

export const DeviceArtwork = memo(function DeviceArtwork({ platform, size }: DeviceArtworkProps) {
  return <Canvas size={size}>{DRAWING_BY_PLATFORM[platform]}</Canvas>;
});
