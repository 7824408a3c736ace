import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, useLayout } from '../theme';

/** Scrolls through the page margins. In a wide window it wraps, since a mouse cannot swipe. */
export function HorizontalStrip({ children }: { children: ReactNode }) {
  if (useLayout().isWide) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_MARGIN },
  content: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
