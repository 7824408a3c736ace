import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  CONTROL_HEIGHT,
  getMaxFontScale,
  MIN_TOUCH_SIZE,
  useColors,
  type ColorName,
} from '../theme';
import { AppText } from './AppText';
import { Icon, Spinner } from './Icon';
import { Touchable } from './Touchable';
import { usePressLock } from './usePressLock';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const COLORS_BY_VARIANT: Record<ButtonVariant, { foreground: ColorName; fill?: ColorName }> = {
  primary: { foreground: 'onPrimary', fill: 'primary' },
  secondary: { foreground: 'text', fill: 'fill' },
  destructive: { foreground: 'danger', fill: 'dangerTint' },
  plain: { foreground: 'accent' },
};
const DISABLED_COLORS = { foreground: 'mutedText', fill: 'fill' } as const;
const MIN_ROW_BUTTON_WIDTH = 104;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const colors = useColors();
  const isLocked = usePressLock();
  const { foreground, fill } = isDisabled ? DISABLED_COLORS : COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, isLocked && styles.locked]}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={20} />
      )}
      <AppText variant="button" color={foreground} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons of equal width, which stack when large text leaves them too little room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = {
    flexGrow: 1,
    flexBasis: MIN_ROW_BUTTON_WIDTH * Math.min(fontScale, getMaxFontScale('button')),
    maxWidth: '100%',
  } as const;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** For a `label` that is ambiguous without the text around it. */
  accessibilityLabel?: string;
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'accent',
}: TextButtonProps) {
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.textButton}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  locked: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  textButton: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
