import type { DevicePlatform, TransferDirection } from '@sidehop/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { DeviceArtwork } from '../../../components';
import { useLoopPhase } from '../../../primitives';
import { useEngineState } from '../../../state';
import { useColors } from '../../../theme';

const DOT_COUNT = 6;
const WAVE_PERIOD_MS = 1200;
const ARTWORK_SIZE = 84;

function Dot({ index, phase }: { index: number; phase: SharedValue<number> }) {
  const { accent } = useColors();
  const waveStyle = useAnimatedStyle(() => {
    const lag = (phase.get() + 1 - index / DOT_COUNT) % 1;
    return { opacity: interpolate(lag, [0, 0.5, 0.7, 1], [1, 0.2, 0.2, 1]) };
  });
  return <Animated.View style={[styles.dot, { backgroundColor: accent }, waveStyle]} />;
}

interface DeviceLinkProps {
  direction: TransferDirection;
  peerPlatform: DevicePlatform;
}

/** The sender on the left, the receiver on the right, and a wave of dots between them. */
export const DeviceLink = memo(function DeviceLink({ direction, peerPlatform }: DeviceLinkProps) {
  const ownPlatform = useEngineState((state) => state.profile?.platform);
  const phase = useLoopPhase(WAVE_PERIOD_MS, 0.5);
  if (!ownPlatform) return null;
  return (
    <View style={styles.link}>
      <DeviceArtwork
        platform={direction === 'send' ? ownPlatform : peerPlatform}
        size={ARTWORK_SIZE}
      />
      {Array.from({ length: DOT_COUNT }, (_, index) => (
        <Dot key={index} index={index} phase={phase} />
      ))}
      <DeviceArtwork
        platform={direction === 'send' ? peerPlatform : ownPlatform}
        size={ARTWORK_SIZE}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
