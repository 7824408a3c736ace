import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatformServices } from '../platform/context';
import { PAGE_MARGIN, useColors, useLayout } from '../theme';

/** The inset of iOS includes room above the home indicator; Android's ends at the navigation bar. */
const NAVIGATION_BAR_GAP = Platform.OS === 'android' ? 12 : 0;

/** The safe area, with a margin on the edges where the system reserves none. */
export function usePageInsets() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const minMargin = useLayout().isWide ? 28 : PAGE_MARGIN;
  return {
    top: Math.max(top + 6, minMargin),
    bottom: Math.max(bottom + NAVIGATION_BAR_GAP, minMargin),
    left,
    right,
  };
}

/** Fills its parent, and keeps its children above the on-screen keyboard. */
export function KeyboardSafeView({ children }: { children: ReactNode }) {
  const { KeyboardAvoidingView = View } = usePlatformServices();
  return <KeyboardAvoidingView style={styles.fill}>{children}</KeyboardAvoidingView>;
}

/** Focusable, so that a keyboard can scroll content that has no control. */
export function ScrollArea({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

export function Footer({ children }: { children: ReactNode }) {
  return <View style={styles.footer}>{children}</View>;
}

/** A screen's background, and a centred column inside the top and side insets. */
export function Page({ maxWidth, children }: { maxWidth: number; children: ReactNode }) {
  const colors = useColors();
  const { top, left, right } = usePageInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardSafeView>
        <View
          style={[
            styles.column,
            { maxWidth, paddingTop: top, paddingLeft: left, paddingRight: right },
          ]}
        >
          {children}
        </View>
      </KeyboardSafeView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%' },
  scrollContent: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  footer: { gap: 10, paddingHorizontal: PAGE_MARGIN, paddingTop: 16 },
});
