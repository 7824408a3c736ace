import { PIN_LENGTH } from '@sidehop/core';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../../primitives';
import { useIsInert } from '../../../primitives/InertView';
import { NO_FOCUS_RING_PROPS } from '../../../primitives/TextField';
import { text } from '../../../text';
import { useColors } from '../../../theme';

const SHAKE_OFFSETS = [-12, 10, -8, 5, 0];
const SHAKE_STEP_MS = 60;

function useShakeStyle(shakeCount: number) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (shakeCount === 0) return;
    const steps = SHAKE_OFFSETS.map((target) => withTiming(target, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [shakeCount, offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}

interface PinInputProps {
  pin: string;
  onChangeText: (inputText: string) => void;
  isDisabled: boolean;
  /** The boxes shake whenever this grows. */
  rejectionCount: number;
}

/** One invisible input covers the boxes, so that typing, deleting and pasting are the system's. */
export function PinInput({ pin, onChangeText, isDisabled, rejectionCount }: PinInputProps) {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const shakeStyle = useShakeStyle(rejectionCount);
  const canType = !useIsInert() && !isDisabled;
  const activeIndex = isFocused && canType ? pin.length : null;

  useEffect(() => {
    if (canType) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [canType]);

  return (
    <Animated.View style={[styles.field, shakeStyle]}>
      <View aria-hidden style={[styles.boxes, isDisabled && styles.disabled]}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { backgroundColor: colors.surface, borderColor: colors.separator },
              index === PIN_LENGTH / 2 && styles.groupStart,
              index === activeIndex && { borderColor: colors.accent, borderWidth: 2 },
            ]}
          >
            <AppText variant="largeTitle" isTabular style={styles.digit}>
              {pin[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        ref={inputRef}
        accessibilityLabel={text.transfer.pinLabel}
        value={pin}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        editable={!isDisabled}
        aria-disabled={isDisabled}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={canType}
        caretHidden
        style={styles.input}
        {...NO_FOCUS_RING_PROPS}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center', width: '100%', maxWidth: 340, marginTop: 8 },
  boxes: { flexDirection: 'row', gap: 7 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 64,
    borderRadius: 18,
    borderWidth: 1,
  },
  groupStart: { marginLeft: 10 },
  digit: { fontSize: 28, fontWeight: '600' },
  disabled: { opacity: 0.45 },
  // iOS gives no touches to a view whose opacity is 0.01 or less.
  input: {
    ...StyleSheet.absoluteFillObject,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
