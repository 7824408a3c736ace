import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../primitives';
import { useLayout, type ColorName } from '../theme';

/** Other hosts treat `ellipsizeMode="middle"` as `tail`, which hides the extension. */
const HAS_MIDDLE_ELLIPSIS = ['android', 'ios', 'macos'].includes(Platform.OS);

// The tail starts inside a word, because a space at the edge of either part would collapse.
const TAIL_PATTERN = /(?<=\S)\S{1,9}$/u;
const COMPACT_TAIL_PATTERN = /(?<=\S)\S{1,4}$/u;

/** One line, cut in the middle so that the extension shows. */
export function FileName({ name, color }: { name: string; color?: ColorName }) {
  const { isCompact } = useLayout();
  const textProps = { variant: 'label', color, numberOfLines: 1 } as const;
  if (HAS_MIDDLE_ELLIPSIS)
    return (
      <AppText {...textProps} ellipsizeMode="middle">
        {name}
      </AppText>
    );

  const tailIndex =
    (isCompact ? COMPACT_TAIL_PATTERN : TAIL_PATTERN).exec(name)?.index ?? name.length;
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
