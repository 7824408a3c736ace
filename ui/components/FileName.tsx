import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../primitives';
import type { ColorName } from '../theme';

/** Other hosts treat `ellipsizeMode="middle"` as `tail`, which hides the extension. */
const HAS_MIDDLE_ELLIPSIS = ['android', 'ios', 'macos'].includes(Platform.OS);

const EXTENSION_PATTERN = /\.[^\s.]{1,10}$/;

/** One line, cut in the middle so that the extension shows. */
export function FileName({ name, color }: { name: string; color?: ColorName }) {
  const textProps = { variant: 'label', color, numberOfLines: 1 } as const;
  if (HAS_MIDDLE_ELLIPSIS) {
    return (
      <AppText {...textProps} ellipsizeMode="middle">
        {name}
      </AppText>
    );
  }

  const tailIndex = EXTENSION_PATTERN.exec(name)?.index ?? name.length;
  return (
    <View style={styles.line}>
      <AppText {...textProps} style={styles.head}>
        {name.slice(0, tailIndex)}
      </AppText>
      <AppText {...textProps} style={styles.tail}>
        {name.slice(tailIndex)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0 },
});
