import { Pressable, StyleSheet } from 'react-native';

/** Catches presses outside an overlay. Keyboards and screen readers have their own escape. */
export function Backdrop({ onPress }: { onPress?: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress?.()}
      style={styles.backdrop}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, cursor: 'auto' },
});
