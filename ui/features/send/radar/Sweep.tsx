import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useLoopPhase } from '../../../primitives';
import { useColors } from '../../../theme';

const TURN_MS = 2400;
const INITIAL_PHASE = 0.1;
const SWEEP_ANGLE = Math.PI / 2;
const SECTOR_COUNT = 60;
const MAX_OPACITY = 0.36;

function getEdgePoint(sectorIndex: number): string {
  const angle = (SWEEP_ANGLE * sectorIndex) / SECTOR_COUNT;
  return `${(50 + 50 * Math.sin(angle)).toFixed(3)} ${(50 - 50 * Math.cos(angle)).toFixed(3)}`;
}

// SVG has no conic gradient, so thin sectors of rising opacity make one.
const SECTORS = Array.from({ length: SECTOR_COUNT }, (_, index) => ({
  path: `M50 50L${getEdgePoint(index)}L${getEdgePoint(index + 1)}z`,
  opacity: (MAX_OPACITY * (index + 1)) / SECTOR_COUNT,
}));

export const Sweep = memo(function Sweep({ size }: { size: number }) {
  const { accent } = useColors();
  const phase = useLoopPhase(TURN_MS, INITIAL_PHASE);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${phase.get() * 360}deg` }],
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {SECTORS.map(({ path, opacity }) => (
          <Path key={path} d={path} fill={accent} fillOpacity={opacity} />
        ))}
      </Svg>
    </Animated.View>
  );
});
