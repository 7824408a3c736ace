import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../../theme';

const STEP_CONFIG = { duration: 1000, easing: Easing.linear };
const LEFT_SEMICIRCLE = 'M50 99.3A49.3 49.3 0 0 1 50 0.7';

interface HalfRingProps {
  size: number;
  /** The progress at which this half starts to fill: 0 on the right, 0.5 on the left. */
  start: number;
  progress: SharedValue<number>;
}

/** A semicircle rotates into a clipped half, so that no frame has to draw the SVG again. */
function HalfRing({ size, start, progress }: HalfRingProps) {
  const { accent } = useColors();
  const left = start === 0 ? size / 2 : 0;
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > start ? 1 : 0,
    transform: [{ rotate: `${Math.min(progress.get(), start + 0.5) * 360}deg` }],
  }));
  return (
    <View aria-hidden style={[styles.clip, { left, width: size / 2, height: size }]}>
      <Animated.View style={[{ marginLeft: -left, width: size, height: size }, rotationStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={LEFT_SEMICIRCLE}
            fill="none"
            stroke={accent}
            strokeWidth={1.25}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

/** Fills clockwise from the top, and takes one second to reach each `progress`. */
export function ProgressRing({ size, progress }: { size: number; progress: number }) {
  const animatedProgress = useSharedValue(0);
  useEffect(
    () => animatedProgress.set(withTiming(progress, STEP_CONFIG)),
    [animatedProgress, progress],
  );
  return [0, 0.5].map((start) => (
    <HalfRing key={start} size={size} start={start} progress={animatedProgress} />
  ));
}

const styles = StyleSheet.create({ clip: { position: 'absolute', top: 0, overflow: 'hidden' } });
