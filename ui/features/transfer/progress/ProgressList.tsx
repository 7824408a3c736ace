import type { PageRange, TransferState } from '@sidehop/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../../components';
import { CardSegment, SectionHeader, TextButton } from '../../../primitives';
import { useEngine } from '../../../state';
import { text } from '../../../text';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { TransferItemRow } from '../TransferItemRow';

const MIN_LISTED_COUNT = 4;

/**
 * Unless the user asks for all files, starts at the one that finished last. Scrolling to the active
 * file instead would move `header` out of view.
 */
export function ProgressList({ transfer, header }: { transfer: TransferState; header: ReactNode }) {
  const engine = useEngine();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const finishedCount = transfer.doneCount + transfer.failedCount + transfer.cancelledCount;
  const earlierCount = Math.max(
    Math.min(finishedCount - 1, transfer.fileCount - MIN_LISTED_COUNT),
    0,
  );
  const startIndex = isShowingAll ? 0 : earlierCount;

  async function fetchPage({ offset, limit }: PageRange) {
    const range = { offset: startIndex + offset, limit };
    const { rows, totalCount } = await engine.getTransferRows(transfer.id, 'progress', range);
    return { rows, totalCount: Math.max(totalCount - startIndex, 0) };
  }

  const toggle = (
    <View style={styles.toggle}>
      {earlierCount > 0 && (
        <TextButton
          label={isShowingAll ? text.transfer.hideFinished : text.transfer.showFinished}
          onPress={() => setIsShowingAll(!isShowingAll)}
        />
      )}
    </View>
  );

  return (
    <PagedList
      fetchPage={fetchPage}
      revision={transfer.rowRevision}
      queryKey={String(isShowingAll)}
      header={
        <>
          {header}
          <SectionHeader title={text.transfer.files} action={toggle} />
        </>
      }
      renderRow={(row, { isFirst, isLast }) => (
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <TransferItemRow row={row} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  /** Keeps the rows in place when the button appears. */
  toggle: { minHeight: MIN_TOUCH_SIZE },
});
