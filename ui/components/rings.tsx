import type { DevicePlatform } from '@sidehop/core';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useLoopPhase } from '../primitives';
import { applyOpacity, RAISED_SHADOW, useColors } from '../theme';
import { DeviceArtwork } from './artwork/DeviceArtwork';

const RING_SCALES = [1, 0.76, 0.52];
const CENTER_SCALE = 0.36;
const PULSE_PERIOD_MS = 2400;

function getCircleStyle(size: number): ViewStyle {
  return { width: size, height: size, borderRadius: size / 2 };
}

export function DeviceDisc({ platform, size }: { platform: DevicePlatform; size: number }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.centered,
        styles.disc,
        getCircleStyle(size),
        { backgroundColor: colors.raised },
      ]}
    >
      <DeviceArtwork platform={platform} size={size * 0.68} />
    </View>
  );
}

interface RingsProps {
  size: number;
  isActive: boolean;
}

/** Positioned absolutely: the parent must centre its children. */
export function ConcentricRings({ size, isActive }: RingsProps) {
  const colors = useColors();
  const color = isActive ? colors.accent : colors.mutedText;
  const colorStyle = {
    backgroundColor: applyOpacity(color, 0.045),
    borderColor: applyOpacity(color, 0.18),
  };
  return RING_SCALES.map((scale) => (
    <View key={scale} style={[styles.ring, getCircleStyle(size * scale), colorStyle]} />
  ));
}

function Pulse({ size }: { size: number }) {
  const { accent } = useColors();
  const phase = useLoopPhase(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => {
    const progress = phase.get() % 1;
    return {
      opacity: 1 - progress,
      transform: [{ scale: interpolate(progress, [0, 0.5, 1], [0.3, 0.76, 1]) }],
    };
  });
  const colorStyle = {
    backgroundColor: applyOpacity(accent, 0.16),
    borderColor: applyOpacity(accent, 0.5),
  };
  return <Animated.View style={[styles.ring, getCircleStyle(size), colorStyle, pulseStyle]} />;
}

export function PulseRings({
  platform,
  size,
  isActive,
}: RingsProps & { platform: DevicePlatform }) {
  return (
    <View style={[styles.centered, styles.frame, { width: size, height: size }]}>
      <ConcentricRings size={size} isActive={isActive} />
      {isActive && <Pulse size={size} />}
      <DeviceDisc platform={platform} size={size * CENTER_SCALE} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: { alignSelf: 'center' },
  disc: { boxShadow: RAISED_SHADOW },
  ring: { position: 'absolute', borderWidth: 1 },
});
