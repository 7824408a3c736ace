import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ONE_COLUMN_MAX_WIDTH,
  PAGE_MARGIN,
  SHEET_WIDTH,
  TWO_COLUMN_MAX_WIDTH,
  useLayout,
} from '../theme';
import { Footer, Page, ScrollArea, usePageInsets } from './page';
import { TitleBar } from './TitleBar';

interface FlowScreenProps {
  /** A round button in the top left corner. */
  button?: ReactNode;
  title?: string;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  /** A list, which gets `children` as its header in one column, and stands beside them in two. */
  renderList?: (header: ReactNode) => ReactNode;
  children: ReactNode;
}

/** A screen without the tab bar. */
export function FlowScreen({ button, title, footer, renderList, children }: FlowScreenProps) {
  const { isWide } = useLayout();
  const paddingBottom = usePageInsets().bottom;
  const hasTwoColumns = isWide && renderList !== undefined;

  return (
    <Page maxWidth={isWide ? TWO_COLUMN_MAX_WIDTH : ONE_COLUMN_MAX_WIDTH}>
      {Boolean(button) && <TitleBar button={button} title={title} />}
      <View style={[styles.columns, { paddingBottom }, hasTwoColumns && styles.twoColumns]}>
        <View style={[styles.column, isWide && styles.wideColumn]}>
          {renderList && !isWide ? renderList(children) : <ScrollArea>{children}</ScrollArea>}
          {Boolean(footer) && <Footer>{footer}</Footer>}
        </View>
        {hasTwoColumns && <View style={styles.column}>{renderList(null)}</View>}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  twoColumns: { gap: PAGE_MARGIN, paddingTop: 20 },
  column: { flex: 1 },
  wideColumn: { maxWidth: SHEET_WIDTH },
});
