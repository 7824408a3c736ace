import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../theme';
import { useEasedValue } from './motion';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  height?: number;
}

export function ProgressBar({ fraction, label, height = 5 }: ProgressBarProps) {
  const colors = useColors();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  const easedPercentage = useEasedValue(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${easedPercentage.get()}%` }));
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percentage)}
      style={[styles.track, shape, { backgroundColor: colors.fill }]}
    >
      <Animated.View style={[shape, { backgroundColor: colors.accent }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { alignSelf: 'stretch', overflow: 'hidden' } });
