import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePlatformServices } from '../platform/context';
import { MIN_TOUCH_SIZE, useColors } from '../theme';
import { useEasedValue } from './motion';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;
const THUMB_SIZE = 28;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** Drawn here because each system's own switch has a different shape. */
export function Switch({ label, isOn, onChange, isDisabled }: SwitchProps) {
  const colors = useColors();
  const { playHaptic } = usePlatformServices();
  const position = useEasedValue(isOn ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({ opacity: position.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * (TRACK_WIDTH - TRACK_HEIGHT) }],
  }));

  function toggleValue() {
    playHaptic?.('toggle');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      hitSlop={(MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2}
      onPress={toggleValue}
      style={[styles.track, { backgroundColor: colors.separator }, isDisabled && styles.disabled]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.primary }, fillStyle]}
      />
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    borderRadius: TRACK_HEIGHT / 2,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
  disabled: { opacity: 0.5 },
});
