import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { text } from '../text';
import { MIN_TOUCH_SIZE, useColors } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain';
}

export function IconButton({ icon, label, onPress, variant = 'raised' }: IconButtonProps) {
  const colors = useColors();
  const isRaised = variant === 'raised';
  const raisedStyle = {
    backgroundColor: colors.raised,
    borderColor: colors.raisedBorder,
    borderWidth: 1,
  };
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={[styles.button, isRaised && raisedStyle]}
    >
      <Icon icon={icon} color={isRaised ? 'text' : 'mutedText'} size={isRaised ? 20 : 22} />
    </Touchable>
  );
}

export function CloseButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon={X} label={text.common.close} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
