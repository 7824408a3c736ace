import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, TAB_BAR_HEIGHT, useColors, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { usePageInsets } from './page';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_BAR_WIDTH = 362;

interface BarButtonProps extends TouchableProps {
  icon: LucideIcon;
  color?: ColorName;
}

export function BarButton({ icon, color, label, style, ...touchableProps }: BarButtonProps) {
  return (
    <Touchable
      label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="tab" color={color} isCentered numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A pill of `BarButton`s at the bottom of the window, with `accessory` above it. */
export function FloatingBar({
  accessory,
  style,
  ...barProps
}: ViewProps & { accessory?: ReactNode }) {
  const colors = useColors();
  const bottom = usePageInsets().bottom - 8;
  return (
    <View style={[styles.frame, { bottom }, style]}>
      {accessory}
      <View
        style={[styles.bar, { backgroundColor: colors.raised, borderColor: colors.raisedBorder }]}
        {...barProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignSelf: 'center', width: '94%', maxWidth: MAX_BAR_WIDTH },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: 4,
    borderRadius: TAB_BAR_HEIGHT / 2,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  /** Evens out the buttons, and still lets a long label widen its own. */
  label: { minWidth: 62, paddingHorizontal: 4 },
});
