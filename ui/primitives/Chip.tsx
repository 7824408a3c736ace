import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, useColors, useLayout } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive choices. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  const colors = useColors();
  const paddingHorizontal = useLayout().isCompact ? 11 : 15;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[
        styles.chip,
        { paddingHorizontal, backgroundColor: isSelected ? colors.text : colors.surface },
      ]}
    >
      <AppText variant="caption" color={isSelected ? 'surface' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: CHIP_HEIGHT,
    marginVertical: HIT_SLOP,
    borderRadius: CHIP_HEIGHT,
  },
});
