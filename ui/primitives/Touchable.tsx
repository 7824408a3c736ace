import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useColors } from '../theme';
import { useIsInert } from './InertView';
import { useFocusReturn } from './useFocusReturn';

const HOVERED_OPACITY = 0.09;
const PRESSED_OPACITY = 0.16;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It draws hover and pressed states; the host draws the focus ring. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  children,
  ...pressableProps
}: TouchableProps) {
  const colors = useColors();
  const isInert = useIsInert();
  const focusProps = useFocusReturn(isInert);
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role={role}
      aria-label={label}
      focusable={!isInert && !pressableProps.disabled}
      onPress={isInert ? undefined : onPress}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.control, style]}
      {...focusProps}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && !pressableProps.disabled && !isInert && (
            <View
              style={[
                styles.highlight,
                {
                  backgroundColor: colors.text,
                  opacity: pressed ? PRESSED_OPACITY : HOVERED_OPACITY,
                },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { overflow: 'hidden', outlineOffset: -2 },
  highlight: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
