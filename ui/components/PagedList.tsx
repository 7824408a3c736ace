import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../primitives';
import { ScrollArea } from '../primitives/page';
import { CARD_RADIUS, PAGE_MARGIN } from '../theme';
import { PAGE_ROW_COUNT, useRowWindow, type RowSource } from './useRowWindow';

/** FlashList lays out every index that it is given, so the rest wait until the user scrolls. */
const INITIAL_ROW_LIMIT = 5 * PAGE_ROW_COUNT;
/** How far beyond the viewport rows are rendered. Every update renders those rows too. */
const DRAW_DISTANCE = 200;
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface RowPosition<Row> {
  isFirst: boolean;
  isLast: boolean;
  previousRow: Row | undefined;
  nextRow: Row | undefined;
}

interface PagedListProps<Row> extends RowSource<Row> {
  renderRow: (row: Row, position: RowPosition<Row>) => ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** Fills the space below `header` when there are no rows. */
  empty?: ReactNode;
  bottomInset?: number;
}

/** A virtualized list of any length that holds only the rows near the visible ones. */
export function PagedList<Row>({
  renderRow,
  header,
  footer,
  empty,
  bottomInset = 0,
  ...source
}: PagedListProps<Row>) {
  const listRef = useRef<FlashListRef<number>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [hasLeftFirstPage, setHasLeftFirstPage] = useState(false);
  const rowWindow = useRowWindow(source, pageIndex);
  const totalCount = rowWindow?.totalCount ?? 0;
  const rowCount = hasLeftFirstPage ? totalCount : Math.min(totalCount, INITIAL_ROW_LIMIT);
  const indices = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setPageIndex(0);
    setHasLeftFirstPage(false);
  }, [source.queryKey]);

  const trackVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
      const firstIndex = viewableItems[0]?.index;
      if (typeof firstIndex !== 'number') return;
      setPageIndex(Math.floor(firstIndex / PAGE_ROW_COUNT));
      if (firstIndex >= PAGE_ROW_COUNT) setHasLeftFirstPage(true);
    },
    [],
  );

  function renderItem({ index }: { index: number }) {
    const getRow = (rowIndex: number) => rowWindow?.rows[rowIndex - rowWindow.offset];
    const row = getRow(index);
    const edges = { isFirst: index === 0, isLast: index === totalCount - 1 };
    if (row === undefined)
      return (
        <CardSegment {...edges}>
          <View style={styles.pendingRow} />
        </CardSegment>
      );
    return renderRow(row, { ...edges, previousRow: getRow(index - 1), nextRow: getRow(index + 1) });
  }

  if (rowWindow?.totalCount === 0 && empty) {
    return (
      <ScrollArea contentContainerStyle={{ paddingBottom: bottomInset }}>
        {header}
        {empty}
      </ScrollArea>
    );
  }

  // A list that ends above a footer is cut off with round corners, like a card.
  const isInset = bottomInset > 0;
  return (
    <FlashList
      ref={listRef}
      data={indices}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{footer}</>}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={trackVisibleRows}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={isInset ? undefined : styles.roundedViewport}
      contentContainerStyle={
        isInset && { paddingHorizontal: PAGE_MARGIN, paddingBottom: bottomInset }
      }
    />
  );
}

const styles = StyleSheet.create({
  pendingRow: { height: 62 },
  roundedViewport: {
    marginHorizontal: PAGE_MARGIN,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
});
