import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import {
  CARD_RADIUS,
  CONTROL_HEIGHT,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  useColors,
  useLayout,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const BORDER_WIDTH = 1.5;
/** The fraction of the window's height that fits in a sheet above the keyboard. */
const MULTILINE_HEIGHT_SCALE = 0.18;

/** macOS draws a square ring around a focused input. React Native's typings lack this prop. */
export const NO_FOCUS_RING_PROPS = { enableFocusRing: false };

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  errorMessage?: string | null;
  hint?: string;
  icon?: LucideIcon;
  isLabelHidden?: boolean;
  /** A `TextButton` beside the label. */
  action?: ReactNode;
}

/**
 * A value that is owned outside a sheet reaches it one commit late, through the portal. A native
 * input would revert to the old value in between, which moves the cursor and breaks composition.
 */
function useMirroredValue(value: string) {
  const [mirroredValue, setMirroredValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setMirroredValue(value);
  }
  return [mirroredValue, setMirroredValue] as const;
}

export function TextField({
  label,
  value,
  onChangeText,
  errorMessage,
  hint,
  icon,
  isLabelHidden,
  action,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const multilineHeight = useLayout().height * MULTILINE_HEIGHT_SCALE;
  const [isFocused, setIsFocused] = useState(false);
  const [mirroredValue, setMirroredValue] = useMirroredValue(value);
  // An accent border would read as an error.
  const validBorderColor = isFocused ? colors.mutedText : colors.surface;
  const borderColor = errorMessage ? colors.danger : validBorderColor;
  const note = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  function changeValue(newValue: string) {
    setMirroredValue(newValue);
    onChangeText(newValue);
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={[styles.labelLine, Boolean(action) && styles.tallLabelLine]}>
          <AppText variant="caption" color="mutedText" style={[styles.inset, styles.label]}>
            {label}
          </AppText>
          {action}
        </View>
      )}
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        {icon && <Icon icon={icon} color="mutedText" size={20} />}
        <TextInput
          accessibilityLabel={label}
          value={mirroredValue}
          onChangeText={changeValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            { color: colors.text },
            inputProps.multiline && { height: multilineHeight, verticalAlign: 'top' },
          ]}
          {...NO_FOCUS_RING_PROPS}
          {...inputProps}
        />
      </View>
      {note !== undefined && (
        <AppText
          variant="detail"
          color={errorMessage ? 'danger' : 'mutedText'}
          style={styles.inset}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
  inset: { paddingHorizontal: 16 },
  labelLine: { flexDirection: 'row', alignItems: 'center' },
  tallLabelLine: { marginTop: -6, marginBottom: -7 },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16 - BORDER_WIDTH,
    borderRadius: CARD_RADIUS,
    borderWidth: BORDER_WIDTH,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontSize: TEXT_STYLES.button.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
