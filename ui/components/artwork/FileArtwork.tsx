import type { FileCategory } from '@sidehop/core';
import { memo, type ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas, Gradient } from './canvas';

export type FileKind = FileCategory | 'directory';

/** A page with a folded corner, and `children` as its white symbol. */
function PageShape({ colors, children }: { colors: string[]; children: ReactNode }) {
  return (
    <>
      <Gradient colors={colors}>
        {(fill) => (
          <Path
            d="M26 8h30l22 22v50a8 8 0 0 1-8 8H26a8 8 0 0 1-8-8V16a8 8 0 0 1 8-8z"
            fill={fill}
          />
        )}
      </Gradient>
      <G fill="#FFF" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M56 8l22 22H63a7 7 0 0 1-7-7z" opacity={0.45} />
        {children}
      </G>
    </>
  );
}

const DRAWING_BY_KIND: Record<FileKind, ReactNode> = {
  image: (
    <PageShape colors={['#FFC048', '#FF7A2E']}>
      <Circle cx={37} cy={46} r={5} />
      <Path d="M28 74l12-15 7 8 9-13 12 20z" stroke="#FFF" strokeWidth={2} />
    </PageShape>
  ),
  video: (
    <PageShape colors={['#A879FF', '#6A35E8']}>
      <Path d="M40 45v24l20-12z" stroke="#FFF" strokeWidth={4} />
    </PageShape>
  ),
  audio: (
    <PageShape colors={['#FF7FA0', '#F0245A']}>
      <Path d="M32 55v6M40 49v18M48 43v30M56 51v14M64 55v6" stroke="#FFF" strokeWidth={4.5} />
    </PageShape>
  ),
  document: (
    <PageShape colors={['#5CB8FF', '#1673F0']}>
      <Path d="M32 47h32M32 58h32M32 69h19" stroke="#FFF" strokeWidth={4.5} />
    </PageShape>
  ),
  archive: (
    <PageShape colors={['#4FD6A8', '#0E9B76']}>
      <Path d="M36 14h6M42 21h6M36 28h6M42 35h6M36 42h6" stroke="#FFF" strokeWidth={4} />
      <Rect x={35} y={51} width={14} height={19} rx={5} fill="none" stroke="#FFF" strokeWidth={4} />
    </PageShape>
  ),
  other: (
    <PageShape colors={['#B9BBC4', '#84868F']}>
      <Circle cx={35} cy={59} r={3.6} />
      <Circle cx={48} cy={59} r={3.6} />
      <Circle cx={61} cy={59} r={3.6} />
    </PageShape>
  ),
  directory: (
    <>
      <Path
        d="M15 17h20a7 7 0 0 1 5 2l5 5h36a7 7 0 0 1 7 7v20H8V24a7 7 0 0 1 7-7z"
        fill="#2490E0"
      />
      <Gradient colors={['#7FD4FF', '#3AA9F5']}>
        {(fill) => <Rect x={8} y={31} width={80} height={49} rx={7} fill={fill} />}
      </Gradient>
    </>
  ),
};

interface FileArtworkProps {
  kind: FileKind;
  size?: number;
}

export const FileArtwork = memo(function FileArtwork({ kind, size = 40 }: FileArtworkProps) {
  return <Canvas size={size}>{DRAWING_BY_KIND[kind]}</Canvas>;
});
