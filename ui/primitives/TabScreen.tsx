import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COLUMN_GAP,
  MIN_TOUCH_SIZE,
  ONE_COLUMN_MAX_WIDTH,
  PAGE_MARGIN,
  TAB_BAR_HEIGHT,
  TWO_COLUMN_MAX_WIDTH,
  useLayout,
} from '../theme';
import { AppText } from './AppText';
import { Page, ScrollArea, usePageInsets } from './page';

const HERO_COLUMN_WIDTH = 360;

/** The height of what floats above the tab bar. */
export const TabBarAccessoryHeightContext = createContext(0);

/** The bottom padding with which content scrolls clear of the floating tab bar. */
export function useTabBarInset(): number {
  const accessoryHeight = useContext(TabBarAccessoryHeightContext);
  return usePageInsets().bottom + TAB_BAR_HEIGHT + accessoryHeight + PAGE_MARGIN;
}

interface TabScreenProps {
  title: string;
  /** Round buttons beside the title. */
  actions?: ReactNode;
  banner?: ReactNode;
  /** Above `children` in one column, and to their left in two. */
  hero?: ReactNode;
  /** False for a list: `children` fill the screen, and do their own scrolling and padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function TabScreen({
  title,
  actions,
  banner,
  hero,
  isScrollable = true,
  children,
}: TabScreenProps) {
  const { isWide } = useLayout();
  const paddingBottom = useTabBarInset();
  const hasTwoColumns = isWide && Boolean(hero);
  return (
    <Page maxWidth={isWide ? TWO_COLUMN_MAX_WIDTH : ONE_COLUMN_MAX_WIDTH}>
      <View style={[styles.header, isWide && styles.wideHeader]}>
        <AppText role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
      {isScrollable ? (
        <ScrollArea contentContainerStyle={{ paddingBottom }}>
          {Boolean(banner) && <View style={styles.banner}>{banner}</View>}
          <View style={hasTwoColumns ? styles.columns : styles.column}>
            {Boolean(hero) && <View style={hasTwoColumns && styles.heroColumn}>{hero}</View>}
            <View style={hasTwoColumns ? styles.fill : styles.column}>{children}</View>
          </View>
        </ScrollArea>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: 6,
    paddingHorizontal: PAGE_MARGIN,
  },
  wideHeader: { marginTop: 6, marginBottom: 28 },
  title: { flex: 1, paddingLeft: 4 },
  banner: { marginBottom: 20 },
  column: { flexGrow: 1 },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: COLUMN_GAP },
  heroColumn: { width: HERO_COLUMN_WIDTH },
});
