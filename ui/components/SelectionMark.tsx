import type { SelectionStatus } from '@sidehop/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives';
import { useColors } from '../theme';

const SIZE = 22;

/** Decorative: the row that holds it is the checkbox. */
export function SelectionMark({ status }: { status: SelectionStatus }) {
  const colors = useColors();
  if (status === 'unselected') {
    return <View style={[styles.mark, styles.outline, { borderColor: colors.mutedText }]} />;
  }
  return (
    <View style={[styles.mark, { backgroundColor: colors.primary }]}>
      <Icon icon={status === 'mixed' ? Minus : Check} color="onPrimary" size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
  },
  outline: { borderWidth: 1.5 },
});
