import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '../theme';
import { AppText } from './AppText';

/** A round button on the left, and a title centred in the whole width. */
export function TitleBar({ button, title }: { button: ReactNode; title?: string }) {
  return (
    <View style={styles.bar}>
      {button}
      {title !== undefined && (
        <AppText
          role="heading"
          variant="button"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: 4,
  },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
});
